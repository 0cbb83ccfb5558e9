import type { Bitmap } from '../../domain/labels/bitmap';
import type { PrinterLanguage } from '../../domain/labels/printerSettings';

export interface PrintedLabel {
  bitmap: Bitmap;
  copies: number;
  /** Null for CPCL, whose printers sense the gap. */
  gapMm: number | null;
  /** The argument of DENSITY or CONTRAST, or null when the job has neither. */
  darkness: number | null;
}

interface ParserListeners {
  onStatusQuery(): void;
  onPrint(label: PrintedLabel): void;
  onError(message: string): void;
}

interface PendingJob {
  width?: number;
  height?: number;
  bitmap?: Bitmap;
  copies?: number;
  gapMm?: number;
  darkness?: number;
}

type Command = [pattern: RegExp, run: (first: number, second: number) => void];

const DIALECTS = {
  tspl: {
    statusQuery: '\x1b!?',
    bitmapHeader: /^BITMAP 0,0,(\d+),(\d+),0,$/,
    isZeroBlack: true,
  },
  cpcl: {
    statusQuery: '\x1bh',
    bitmapHeader: /^CG (\d+) (\d+) 0 0 $/,
    isZeroBlack: false,
  },
};

/** Interprets a printer's input byte by byte. It shares no code with the app's encoders, so that it can check them. */
export class CommandParser {
  private line = '';
  private job: PendingJob = {};
  private bitmapByteIndex = 0;

  private readonly commands: Record<PrinterLanguage, Command[]> = {
    tspl: [
      [
        /^SIZE (\d+) mm,(\d+) mm$/,
        (width, height) =>
          this.update({ width: width * 8, height: height * 8 }),
      ],
      [/^GAP (\d+) mm,0 mm$/, gapMm => this.update({ gapMm })],
      [/^DENSITY (\d|1[0-5])$/, darkness => this.update({ darkness })],
      [/^DIRECTION 0,0$/, () => {}],
      [/^CLS$/, () => this.update({ bitmap: undefined })],
      [/^PRINT 1,(\d+)$/, copies => this.print(copies)],
    ],
    cpcl: [
      [/^! 0 200 200 (\d+) (\d+)$/, (...args) => this.startSession(...args)],
      [/^PAGE-WIDTH (\d+)$/, width => this.update({ width })],
      [/^CONTRAST ([0-3])$/, darkness => this.update({ darkness })],
      [/^FORM$/, () => {}],
      [/^ABORT$/, () => (this.job = {})],
      [/^PRINT$/, () => this.print(this.job.copies)],
    ],
  };

  constructor(
    private readonly language: PrinterLanguage,
    private readonly listeners: ParserListeners,
  ) {}

  readByte(byte: number): void {
    const { statusQuery, bitmapHeader, isZeroBlack } = DIALECTS[this.language];
    const { bitmap } = this.job;
    if (bitmap && this.bitmapByteIndex < bitmap.data.length) {
      bitmap.data[this.bitmapByteIndex] = isZeroBlack ? 0xff - byte : byte;
      this.bitmapByteIndex += 1;
      return;
    }
    if (byte === 0) {
      return;
    }

    this.line += String.fromCharCode(byte);
    const header = bitmapHeader.exec(this.line);
    if (header) {
      this.startBitmap(Number(header[1]), Number(header[2]));
    } else if (this.line === statusQuery) {
      this.listeners.onStatusQuery();
    } else if (this.line.endsWith('\r\n')) {
      this.runCommand(this.line.slice(0, -2));
    } else {
      return;
    }
    this.line = '';
  }

  private update(changes: PendingJob): void {
    this.job = { ...this.job, ...changes };
  }

  private startSession(height: number, copies: number): void {
    if (this.job.copies !== undefined) {
      this.listeners.onError('A session started inside another session');
      return;
    }
    this.job = { height, copies };
  }

  private startBitmap(bytesPerRow: number, height: number): void {
    const data = new Uint8Array(bytesPerRow * height);
    this.update({
      bitmap: { width: bytesPerRow * 8, height, bytesPerRow, data },
    });
    this.bitmapByteIndex = 0;
  }

  private runCommand(line: string): void {
    for (const [pattern, run] of this.commands[this.language]) {
      const match = pattern.exec(line);
      if (match) {
        run(Number(match[1]), Number(match[2]));
        return;
      }
    }
    if (line !== '') {
      const excerpt = JSON.stringify(line.slice(0, 32));
      this.listeners.onError(`Unknown ${this.language} command ${excerpt}`);
    }
  }

  private print(copies: number | undefined): void {
    const { bitmap, width, height, gapMm = null, darkness = null } = this.job;
    this.job = {};
    if (
      copies &&
      bitmap &&
      bitmap.width === width &&
      bitmap.height === height
    ) {
      this.listeners.onPrint({ bitmap, copies, gapMm, darkness });
    } else {
      this.listeners.onError(
        `PRINT needs copies and a bitmap of ${width}×${height} dots`,
      );
    }
  }
}
