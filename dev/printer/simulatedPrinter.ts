import type { PrinterLanguage } from '../../domain/labels/printerSettings';
import {
  PrinterError,
  type DiscoveredPrinter,
  type PrinterConnection,
  type PrinterConnectionListeners,
} from '../../services/device/printer';
import { delay } from '../../services/printing/sendBytes';
import { CommandParser, type PrintedLabel } from './commandParser';

export interface SimulatedPrinterOptions extends DiscoveredPrinter {
  language: PrinterLanguage;
  mtu: number;
  acknowledgesWrites: boolean;
  answersStatus: boolean;
  bufferSize: number;
  /** The rate at which the buffer drains. */
  bytesPerMs: number;
  isInRange: boolean;
  isCoverOpen: boolean;
  remainingLabelCount: number;
  /** The link drops instead of delivering this chunk, counted from 1 since the option was set. */
  disconnectAtChunk: number | null;
}

const DEFAULT_OPTIONS: SimulatedPrinterOptions = {
  id: 'tspl-printer',
  name: 'Label printer 4F2A',
  rssi: -52,
  language: 'tspl',
  mtu: 185,
  acknowledgesWrites: true,
  answersStatus: true,
  bufferSize: 512,
  bytesPerMs: 12,
  isInRange: true,
  isCoverOpen: false,
  remainingLabelCount: Infinity,
  disconnectAtChunk: null,
};

const PRINT_DURATION_PER_COPY_MS = 20;
const STATUS_MASKS = {
  tspl: { coverOpen: 0x01, paperOut: 0x04, busy: 0x20 },
  cpcl: { coverOpen: 0x04, paperOut: 0x02, busy: 0x01 },
};

/** A strict printer: it refuses oversized packets, loses what overflows its buffer and keeps its parser state across connections. */
export class SimulatedPrinter {
  readonly options: SimulatedPrinterOptions;
  readonly labels: PrintedLabel[] = [];
  readonly errors: string[] = [];
  readonly receivedBytes: number[] = [];

  private parser: CommandParser;
  private listeners: PrinterConnectionListeners | null = null;
  private bufferEmptyAt = 0;
  private idleAt = 0;

  constructor(
    options: Partial<SimulatedPrinterOptions> = {},
    private readonly onChange: () => void = () => {},
  ) {
    this.options = { ...DEFAULT_OPTIONS, ...options };
    this.parser = this.createParser();
  }

  get isConnected(): boolean {
    return this.listeners !== null;
  }

  configure(changes: Partial<SimulatedPrinterOptions>): void {
    Object.assign(this.options, changes);
    this.onChange();
  }

  connect(listeners: PrinterConnectionListeners): PrinterConnection {
    if (!this.options.isInRange || this.isConnected) {
      throw new PrinterError(
        'connectionFailed',
        `Printer ${this.options.id} is out of range or already connected`,
      );
    }
    this.setListeners(listeners);
    return {
      mtu: this.options.mtu,
      acknowledgesWrites: this.options.acknowledgesWrites,
      write: bytes => this.receiveChunk(bytes, listeners),
      disconnect: async () => {
        if (this.listeners === listeners) {
          this.setListeners(null);
        }
      },
    };
  }

  dropConnection(): void {
    const { listeners } = this;
    this.setListeners(null);
    listeners?.onDisconnect();
  }

  /** Switches the printer off and on, which discards a partly received job. */
  restart(): void {
    this.parser = this.createParser();
    this.dropConnection();
  }

  private setListeners(listeners: PrinterConnectionListeners | null): void {
    this.listeners = listeners;
    this.onChange();
  }

  private createParser(): CommandParser {
    return new CommandParser(this.options.language, {
      onStatusQuery: () => this.sendStatus(),
      onPrint: label => this.printLabel(label),
      onError: message => this.reportError(message),
    });
  }

  private async receiveChunk(
    bytes: Uint8Array,
    sender: PrinterConnectionListeners,
  ): Promise<void> {
    const { options } = this;
    if (bytes.length > Math.min(options.mtu - 3, 512)) {
      throw new RangeError(
        `A chunk of ${bytes.length} bytes exceeds the MTU of ${options.mtu}`,
      );
    }
    if (options.disconnectAtChunk === 1) {
      options.disconnectAtChunk = null;
      this.dropConnection();
    } else if (options.disconnectAtChunk !== null) {
      options.disconnectAtChunk -= 1;
    }

    const bufferedByteCount =
      Math.max(0, this.bufferEmptyAt - Date.now()) * options.bytesPerMs;
    const excessByteCount = Math.ceil(
      bufferedByteCount + bytes.length - options.bufferSize,
    );
    let acceptedBytes = bytes;
    if (excessByteCount > 0 && options.acknowledgesWrites) {
      await delay(Math.ceil(excessByteCount / options.bytesPerMs));
    } else if (excessByteCount > 0) {
      acceptedBytes = bytes.subarray(0, -excessByteCount);
      this.reportError(`Buffer overflow: ${excessByteCount} bytes lost`);
    }
    if (this.listeners !== sender) {
      throw new PrinterError('disconnected', `${options.id} is not connected`);
    }

    this.bufferEmptyAt =
      Math.max(this.bufferEmptyAt, Date.now()) +
      acceptedBytes.length / options.bytesPerMs;
    for (const byte of acceptedBytes) {
      this.receivedBytes.push(byte);
      this.parser.readByte(byte);
    }
  }

  private sendStatus(): void {
    const { language, answersStatus, isCoverOpen, remainingLabelCount } =
      this.options;
    const masks = STATUS_MASKS[language];
    const statusByte =
      (isCoverOpen ? masks.coverOpen : 0) +
      (remainingLabelCount === 0 ? masks.paperOut : 0) +
      (Date.now() < this.idleAt ? masks.busy : 0);
    if (answersStatus) {
      this.listeners?.onData(Uint8Array.of(statusByte));
    }
  }

  private printLabel(label: PrintedLabel): void {
    const { isCoverOpen, remainingLabelCount } = this.options;
    const copies = isCoverOpen
      ? 0
      : Math.min(label.copies, remainingLabelCount);
    if (copies > 0) {
      this.labels.push({ ...label, copies });
    }
    this.idleAt = Date.now() + copies * PRINT_DURATION_PER_COPY_MS;
    this.configure({ remainingLabelCount: remainingLabelCount - copies });
  }

  private reportError(message: string): void {
    this.errors.push(message);
    this.onChange();
  }
}
