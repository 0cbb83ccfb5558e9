import { findQuantityError, type QuantityRule } from '../quantity';
import { rasterizeLabel, type Bitmap } from './bitmap';
import { DOTS_PER_MM } from './draft';
import type { LabelFont } from './font';
import { layoutLabel, type LabelContent } from './layout';
import type { PrinterLanguage, PrinterSettings } from './printerSettings';
import { PROTOCOLS } from './protocols';

export const COPIES_RULE: QuantityRule = { min: 1, max: 99, multiple: 1 };

export interface PrintJob {
  language: PrinterLanguage;
  /** The header and the bitmap. Nothing prints until `trailer` follows. */
  body: Uint8Array;
  /** Fits the smallest BLE packet, so that it cannot arrive in part. */
  trailer: Uint8Array;
}

/** A job whose body a printer may still be reading. */
export interface InterruptedJob {
  language: PrinterLanguage;
  /** An upper bound of the number of bytes that the printer still expects. */
  missingByteCount: number;
}

function encodeAscii(text: string): Uint8Array {
  return Uint8Array.from(text, character => character.charCodeAt(0));
}

function concatenateBytes(first: Uint8Array, second: Uint8Array): Uint8Array {
  const bytes = new Uint8Array(first.length + second.length);
  bytes.set(first);
  bytes.set(second, first.length);
  return bytes;
}

export function encodeJob(
  bitmap: Bitmap,
  { language, isInverted, darkness }: PrinterSettings,
  { copies, gapMm }: { copies: number; gapMm: number },
): PrintJob {
  if (findQuantityError(copies, COPIES_RULE) !== null) {
    throw new RangeError(
      `copies must be an integer from ${COPIES_RULE.min} to ${COPIES_RULE.max}, received ${copies}`,
    );
  }
  const protocol = PROTOCOLS[language];
  const options = { copies, gapMm, darkness };
  const blackBit = isInverted ? 1 - protocol.blackBit : protocol.blackBit;
  const pixels =
    blackBit === 1 ? bitmap.data : bitmap.data.map(byte => 0xff - byte);
  const header = encodeAscii(protocol.formatHeader(bitmap, options));
  return {
    language,
    body: concatenateBytes(header, pixels),
    trailer: encodeAscii(protocol.formatTrailer(options)),
  };
}

export function createPrintJob(
  content: LabelContent,
  font: LabelFont,
  printerSettings: PrinterSettings,
  copies: number,
): PrintJob {
  const bitmap = rasterizeLabel(layoutLabel(content, font), {
    x: printerSettings.offsetXMm * DOTS_PER_MM,
    y: printerSettings.offsetYMm * DOTS_PER_MM,
  });
  const { gapMm } = content.settings;
  return encodeJob(bitmap, printerSettings, { copies, gapMm });
}

/**
 * A printer that was cut off inside a bitmap reads the next job's header as pixels.
 * These bytes complete the bitmap with NULs, which are not commands, and discard the job.
 */
export function encodeRecovery(job: InterruptedJob): Uint8Array {
  return concatenateBytes(
    new Uint8Array(job.missingByteCount),
    encodeAscii(PROTOCOLS[job.language].abortCommand),
  );
}
