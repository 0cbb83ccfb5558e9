import type { PrintRecord } from '../domain/labels/history';
import { createPrintJob } from '../domain/labels/job';
import type { LabelContent } from '../domain/labels/layout';
import { getLabelFont } from '../services/printing/labelFont';
import {
  getPrinterSession,
  type PrintOutcome,
} from '../services/printing/printerSession';
import {
  printCancelled,
  printerProfileChanged,
  printRecorded,
  printStarted,
  selectPrinterProfile,
  type SelectedPrinter,
} from './labels';
import { selectUserId } from './session';
import { saveSlice } from './storageStatus';
import type { AppThunk } from './types';

export interface PrintRequest {
  content: LabelContent;
  copies: number;
  /** A test label leaves no record in the history. */
  isTest?: boolean;
}

/** Prints with the printer's own settings and records the result. A cancelled job printed nothing and leaves no record. */
export const printLabel =
  (
    printer: SelectedPrinter,
    { content, copies, isTest = false }: PrintRequest,
  ): AppThunk<Promise<PrintOutcome | { result: 'fontUnreadable' }>> =>
  async (dispatch, getState, { device }) => {
    const userId = selectUserId(getState());
    const font = await getLabelFont(device).catch(() => null);
    if (!font) {
      return { result: 'fontUnreadable' };
    }
    const hasRecord = userId !== null && !isTest;
    const record: PrintRecord = {
      id: device.createUuid(),
      fields: content.fields,
      copies,
      printerName: printer.name,
      at: new Date().toISOString(),
      result: 'failed',
    };
    const profile = selectPrinterProfile(getState(), printer.id);
    const outcome = await getPrinterSession(device).print(
      printer.id,
      createPrintJob(content, font, profile.settings, copies),
      {
        interruptedJob: profile.interruptedJob,
        async saveInterruptedJob(interruptedJob) {
          if (hasRecord) {
            dispatch(printStarted({ userId, record }));
          }
          dispatch(
            printerProfileChanged({ printerId: printer.id, interruptedJob }),
          );
          await dispatch(saveSlice('labels'));
        },
      },
    );

    if (hasRecord && outcome.result === 'cancelled') {
      dispatch(printCancelled({ userId }));
    } else if (hasRecord && outcome.result !== 'busy') {
      const result = outcome.result === 'printed' ? 'ok' : 'failed';
      dispatch(printRecorded({ userId, record: { ...record, result } }));
    }
    return outcome;
  };
