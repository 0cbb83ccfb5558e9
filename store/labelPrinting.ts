import { createPrintJob } from '../domain/labels/job';
import type { LabelContent } from '../domain/labels/layout';
import { getLabelFont } from '../services/printing/labelFont';
import {
  getPrinterSession,
  type PrintOutcome,
} from '../services/printing/printerSession';
import {
  printerProfileChanged,
  printRecorded,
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
    const profile = selectPrinterProfile(getState(), printer.id);
    const outcome = await getPrinterSession(device).print(
      printer.id,
      createPrintJob(content, font, profile.settings, copies),
      {
        interruptedJob: profile.interruptedJob,
        async saveInterruptedJob(interruptedJob) {
          dispatch(
            printerProfileChanged({ printerId: printer.id, interruptedJob }),
          );
          await dispatch(saveSlice('labels'));
        },
      },
    );

    const { result } = outcome;
    if (userId && !isTest && result !== 'busy' && result !== 'cancelled') {
      const record = {
        id: device.createUuid(),
        fields: content.fields,
        copies,
        printerName: printer.name,
        at: new Date().toISOString(),
        result: result === 'printed' ? ('ok' as const) : ('failed' as const),
      };
      dispatch(printRecorded({ userId, record }));
    }
    return outcome;
  };
