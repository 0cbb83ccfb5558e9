import { MARGIN_MM, type Range } from './draft';

export const PRINTER_LANGUAGES = ['tspl', 'cpcl'] as const;
export type PrinterLanguage = (typeof PRINTER_LANGUAGES)[number];

/** `default` sends no command and keeps the printer's own setting. */
export const DARKNESS_LEVELS = ['default', 'light', 'medium', 'dark'] as const;
export type Darkness = (typeof DARKNESS_LEVELS)[number];

/** Bounded by the margin, so that an offset cannot push an element off the bitmap. */
export const OFFSET_MM_RANGE: Range = { min: -MARGIN_MM, max: MARGIN_MM };

export interface PrinterSettings {
  language: PrinterLanguage;
  /** For firmware that swaps the meaning of black and white bits. */
  isInverted: boolean;
  darkness: Darkness;
  /** Positive values move the print to the right. */
  offsetXMm: number;
  /** Positive values move the print down. */
  offsetYMm: number;
}

export const DEFAULT_PRINTER_SETTINGS: PrinterSettings = {
  language: 'tspl',
  isInverted: false,
  darkness: 'default',
  offsetXMm: 0,
  offsetYMm: 0,
};
