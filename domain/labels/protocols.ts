import type { Bitmap } from './bitmap';
import { DOTS_PER_MM } from './draft';
import type { Darkness, PrinterLanguage } from './printerSettings';

export type PrinterFault =
  'paperOut' | 'coverOpen' | 'paperJam' | 'ribbonOut' | 'paused' | 'overheated';

export interface JobOptions {
  copies: number;
  gapMm: number;
  darkness: Darkness;
}

interface PrinterProtocol {
  blackBit: 0 | 1;
  /** The commands up to the first bitmap byte. */
  formatHeader(bitmap: Bitmap, options: JobOptions): string;
  /** The commands after the last bitmap byte, which start the print. */
  formatTrailer(options: JobOptions): string;
  /** Ends an interrupted job without printing it. */
  abortCommand: string;
  statusQuery: number[];
  busyBitIndex: number;
  /** In order of precedence. */
  faultBits: { bitIndex: number; fault: PrinterFault }[];
}

const CRLF = '\r\n';
const TSPL_DENSITY = { light: 4, medium: 8, dark: 13 };
const CPCL_CONTRAST = { light: 0, medium: 1, dark: 3 };

const tspl: PrinterProtocol = {
  blackBit: 0,
  formatHeader: ({ width, height, bytesPerRow }, { gapMm, darkness }) =>
    [
      `SIZE ${width / DOTS_PER_MM} mm,${height / DOTS_PER_MM} mm`,
      `GAP ${gapMm} mm,0 mm`,
      ...(darkness === 'default' ? [] : [`DENSITY ${TSPL_DENSITY[darkness]}`]),
      'DIRECTION 0,0',
      'CLS',
      `BITMAP 0,0,${bytesPerRow},${height},0,`,
    ].join(CRLF),
  formatTrailer: ({ copies }) => `${CRLF}PRINT 1,${copies}${CRLF}`,
  abortCommand: `${CRLF}CLS${CRLF}`,
  statusQuery: [0x1b, 0x21, 0x3f],
  busyBitIndex: 5,
  faultBits: [
    { bitIndex: 0, fault: 'coverOpen' },
    { bitIndex: 6, fault: 'coverOpen' },
    { bitIndex: 2, fault: 'paperOut' },
    { bitIndex: 1, fault: 'paperJam' },
    { bitIndex: 3, fault: 'ribbonOut' },
    { bitIndex: 7, fault: 'overheated' },
    { bitIndex: 4, fault: 'paused' },
  ],
};

const cpcl: PrinterProtocol = {
  blackBit: 1,
  formatHeader: ({ width, height, bytesPerRow }, { copies, darkness }) =>
    [
      `! 0 200 200 ${height} ${copies}`,
      `PAGE-WIDTH ${width}`,
      ...(darkness === 'default'
        ? []
        : [`CONTRAST ${CPCL_CONTRAST[darkness]}`]),
      `CG ${bytesPerRow} ${height} 0 0 `,
    ].join(CRLF),
  // FORM feeds to the next gap, which continuous paper does not have.
  formatTrailer: ({ gapMm }) =>
    `${CRLF}${gapMm > 0 ? `FORM${CRLF}` : ''}PRINT${CRLF}`,
  abortCommand: `${CRLF}ABORT${CRLF}`,
  statusQuery: [0x1b, 0x68],
  busyBitIndex: 0,
  faultBits: [
    { bitIndex: 2, fault: 'coverOpen' },
    { bitIndex: 1, fault: 'paperOut' },
  ],
};

export const PROTOCOLS: Record<PrinterLanguage, PrinterProtocol> = {
  tspl,
  cpcl,
};

export interface PrinterStatus {
  fault: PrinterFault | null;
  isBusy: boolean;
}

export function parseStatus(
  language: PrinterLanguage,
  statusByte: number,
): PrinterStatus {
  const { faultBits, busyBitIndex } = PROTOCOLS[language];
  // eslint-disable-next-line no-bitwise
  const isSet = (bitIndex: number) => (statusByte & (1 << bitIndex)) !== 0;
  return {
    fault: faultBits.find(({ bitIndex }) => isSet(bitIndex))?.fault ?? null,
    isBusy: isSet(busyBitIndex),
  };
}
