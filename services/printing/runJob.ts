import {
  encodeRecovery,
  type InterruptedJob,
  type PrintJob,
} from '../../domain/labels/job';
import type { PrinterLanguage } from '../../domain/labels/printerSettings';
import type { PrinterFault } from '../../domain/labels/protocols';
import type { PrinterLink } from './printerLink';
import { delay, sendBytes } from './sendBytes';

const STATUS_POLL_INTERVAL_MS = 300;
/** Two minutes, in which a slow printer finishes 99 labels. */
const MAX_STATUS_POLL_COUNT = 400;

export type JobProgress =
  | { phase: 'preparing' | 'cancelling' | 'printing' }
  | { phase: 'sending'; percent: number };

export type JobOutcome =
  | { result: 'printed' | 'cancelled' }
  /** `hasStarted` is true when the printer holds the whole job and may resume it once the fault is cleared. */
  | { result: 'fault'; fault: PrinterFault; hasStarted: boolean };

export interface JobContext {
  signal: AbortSignal;
  /** What an earlier job left unfinished on this printer. */
  interruptedJob: InterruptedJob | null;
  /** Awaited before the first byte of a body, so that recovery survives the app being killed. */
  saveInterruptedJob(job: InterruptedJob | null): Promise<void>;
  onProgress(progress: JobProgress): void;
}

async function waitUntilIdle(
  link: PrinterLink,
  language: PrinterLanguage,
): Promise<PrinterFault | null> {
  for (let pollCount = 0; pollCount < MAX_STATUS_POLL_COUNT; pollCount += 1) {
    const status = await link.queryStatus(language);
    if (!status?.isBusy || status.fault) {
      return status?.fault ?? null;
    }
    await delay(STATUS_POLL_INTERVAL_MS);
  }
  return null;
}

/** Rejects with a `PrinterError` when the link drops. */
export async function runJob(
  link: PrinterLink,
  { language, body, trailer }: PrintJob,
  { signal, interruptedJob, saveInterruptedJob, onProgress }: JobContext,
): Promise<JobOutcome> {
  async function discardJob(job: InterruptedJob): Promise<void> {
    await sendBytes(link.connection, encodeRecovery(job));
    await saveInterruptedJob(null);
  }

  if (interruptedJob) {
    await discardJob(interruptedJob);
  }
  const status = await link.queryStatus(language);
  if (signal.aborted) {
    return { result: 'cancelled' };
  }
  if (status?.fault) {
    return { result: 'fault', fault: status.fault, hasStarted: false };
  }

  // After a disconnect it is unknown how many of the written bytes arrived, so assume none.
  await saveInterruptedJob({ language, missingByteCount: body.length });
  const sentByteCount = await sendBytes(link.connection, body, {
    signal,
    onProgress: byteCount =>
      onProgress({
        phase: 'sending',
        percent: Math.floor((100 * byteCount) / body.length),
      }),
  });
  if (signal.aborted) {
    await discardJob({
      language,
      missingByteCount: body.length - sentByteCount,
    });
    return { result: 'cancelled' };
  }

  onProgress({ phase: 'printing' });
  await link.connection.write(trailer);
  // Lets the trailer leave the phone and the printer start, before a status query or a disconnect.
  await delay(STATUS_POLL_INTERVAL_MS);
  await saveInterruptedJob(null);
  const fault = status ? await waitUntilIdle(link, language) : null;
  return fault
    ? { result: 'fault', fault, hasStarted: true }
    : { result: 'printed' };
}
