import type { PrintJob } from '../../domain/labels/job';
import { PrinterError, type PrinterErrorCode } from '../device/printer';
import { findBluetoothProblem, type BluetoothDevice } from './bluetoothAccess';
import { openPrinterLink, type PrinterLink } from './printerLink';
import {
  runJob,
  type JobContext,
  type JobOutcome,
  type JobProgress,
} from './runJob';

export interface PrinterSessionState {
  connectedPrinterId: string | null;
  connectingPrinterId: string | null;
  /** Null while no job runs. */
  progress: JobProgress | null;
}

export type PrintOutcome =
  | JobOutcome
  | { result: 'error'; code: PrinterErrorCode }
  /** The link dropped after the printer received the whole job, so any number of copies may exist. */
  | { result: 'disconnectedWhilePrinting' }
  /** Another job was running, and this one was not sent. */
  | { result: 'busy' };

/** Holds the app's one printer connection, and runs connects, disconnects and jobs one at a time. */
export class PrinterSession {
  private state: PrinterSessionState = {
    connectedPrinterId: null,
    connectingPrinterId: null,
    progress: null,
  };
  private readonly listeners = new Set<() => void>();
  private link: PrinterLink | null = null;
  /** True from `connect` to `disconnect`. Otherwise a job closes its link, since a printer accepts one phone. */
  private shouldKeepLink = false;
  private jobController: AbortController | null = null;
  private queue: Promise<unknown> = Promise.resolve();

  constructor(private readonly device: BluetoothDevice) {}

  getState = (): PrinterSessionState => this.state;

  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Resolves to the reason for a failure, or to null once connected. */
  connect(printerId: string): Promise<PrinterErrorCode | null> {
    this.shouldKeepLink = true;
    return this.enqueueTask(() => this.openLink(printerId)).then(
      () => null,
      getErrorCode,
    );
  }

  /** Waits for a running job. */
  disconnect(): Promise<void> {
    this.shouldKeepLink = false;
    return this.enqueueTask(() => this.closeLink());
  }

  /** Connects first when needed. */
  async print(
    printerId: string,
    job: PrintJob,
    recovery: Pick<JobContext, 'interruptedJob' | 'saveInterruptedJob'>,
  ): Promise<PrintOutcome> {
    if (this.jobController) {
      return { result: 'busy' };
    }
    this.jobController = new AbortController();
    const context: JobContext = {
      ...recovery,
      signal: this.jobController.signal,
      onProgress: progress => this.updateState({ progress }),
    };
    this.updateState({ progress: { phase: 'preparing' } });
    try {
      return await this.connectAndRunJob(printerId, job, context);
    } catch (error) {
      // A write can fail on a link that stays open; the next job starts from a new one.
      await this.enqueueTask(() => this.closeLink());
      if (this.state.progress?.phase === 'printing') {
        return { result: 'disconnectedWhilePrinting' };
      }
      return context.signal.aborted
        ? { result: 'cancelled' }
        : { result: 'error', code: getErrorCode(error) };
    } finally {
      if (!this.shouldKeepLink) {
        this.disconnect();
      }
      this.jobController = null;
      this.updateState({ progress: null });
    }
  }

  /** Has no effect once the printer holds the whole job. */
  cancelJob(): void {
    if (this.jobController && this.state.progress?.phase !== 'printing') {
      this.jobController.abort();
      this.updateState({ progress: { phase: 'cancelling' } });
    }
  }

  /** A cancellation does not wait for a connection attempt, which takes 10 s when the printer is off. */
  private connectAndRunJob(
    printerId: string,
    job: PrintJob,
    context: JobContext,
  ): Promise<JobOutcome> {
    return new Promise((resolve, reject) => {
      const resolveAsCancelled = (): void => resolve({ result: 'cancelled' });
      context.signal.addEventListener('abort', resolveAsCancelled);
      this.enqueueTask(async () => {
        const link = await this.openLink(printerId);
        context.signal.removeEventListener('abort', resolveAsCancelled);
        if (!context.signal.aborted) {
          resolve(await runJob(link, job, context));
        }
      }).catch(reject);
    });
  }

  private enqueueTask<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = this.queue.then(task, task);
    this.queue = result;
    return result;
  }

  private async openLink(printerId: string): Promise<PrinterLink> {
    if (this.link && this.state.connectedPrinterId === printerId) {
      return this.link;
    }
    await this.closeLink();
    this.updateState({ connectingPrinterId: printerId });
    try {
      const problem = await findBluetoothProblem(this.device);
      if (problem) {
        throw new PrinterError(problem, `Bluetooth is unusable: ${problem}`);
      }
      this.link = await openPrinterLink(this.device.printer, printerId, () =>
        this.clearLink(),
      );
      this.updateState({ connectedPrinterId: printerId });
      return this.link;
    } finally {
      this.updateState({ connectingPrinterId: null });
    }
  }

  private async closeLink(): Promise<void> {
    await this.link?.connection.disconnect();
    this.clearLink();
  }

  private clearLink(): void {
    this.link = null;
    this.updateState({ connectedPrinterId: null });
  }

  private updateState(changes: Partial<PrinterSessionState>): void {
    this.state = { ...this.state, ...changes };
    this.listeners.forEach(listener => listener());
  }
}

/** Rethrows anything but a `PrinterError`. */
function getErrorCode(error: unknown): PrinterErrorCode {
  if (error instanceof PrinterError) {
    return error.code;
  }
  throw error;
}

const sessions = new WeakMap<BluetoothDevice, PrinterSession>();

export function getPrinterSession(device: BluetoothDevice): PrinterSession {
  const session = sessions.get(device) ?? new PrinterSession(device);
  sessions.set(device, session);
  return session;
}
