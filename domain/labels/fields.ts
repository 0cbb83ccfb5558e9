import { isExists } from 'date-fns/isExists';
import type { LabelFont } from './font';

export const LABEL_FIELD_NAMES = [
  'productionNo',
  'date',
  'stage',
  'employeeNo',
  'medium',
] as const;
export type LabelFieldName = (typeof LABEL_FIELD_NAMES)[number];
export type LabelFields = Record<LabelFieldName, string>;

/** At the smallest text size this many characters fit on two lines of the narrowest paper. */
export const MAX_FIELD_LENGTH = 32;

export type FieldError =
  | { code: 'required' | 'invalidDate' }
  | { code: 'tooLong'; maxLength: number }
  | { code: 'unsupportedCharacters'; characters: string };

const INVISIBLE_CHARACTERS = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060\ufeff]/g;
const SEPARATED_DATE =
  /^(\d{4}) ?[-/.年 ] ?(\d{1,2}) ?[-/.月 ] ?(\d{1,2}) ?日?$/;
const COMPACT_DATE = /^(\d{4})(\d{2})(\d{2})$/;

/** Returns `YYYY-MM-DD`, or null when `text` is not a year-first calendar date. */
function parseDate(text: string): string | null {
  const [, year, month, day] =
    SEPARATED_DATE.exec(text) ?? COMPACT_DATE.exec(text) ?? [];
  return year &&
    month &&
    day &&
    isExists(Number(year), Number(month) - 1, Number(day))
    ? `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`
    : null;
}

/** Returns the text as it is printed. Identifiers and dates lose full-width forms; free text keeps them. */
export function normalizeField(name: LabelFieldName, input: string): string {
  const isFreeText = name === 'stage' || name === 'medium';
  const text = input
    .replace(INVISIBLE_CHARACTERS, '')
    .normalize(isFreeText ? 'NFC' : 'NFKC')
    .replace(/\s+/g, ' ')
    .trim();
  return name === 'date' ? (parseDate(text) ?? text) : text;
}

export function mapFields(
  getValue: (name: LabelFieldName) => string,
): LabelFields {
  return {
    productionNo: getValue('productionNo'),
    date: getValue('date'),
    stage: getValue('stage'),
    employeeNo: getValue('employeeNo'),
    medium: getValue('medium'),
  };
}

export function normalizeFields(fields: LabelFields): LabelFields {
  return mapFields(name => normalizeField(name, fields[name]));
}

export function validateField(
  name: LabelFieldName,
  input: string,
  font: LabelFont,
): FieldError | null {
  const text = normalizeField(name, input);
  if (text === '') {
    return name === 'productionNo' ? { code: 'required' } : null;
  }
  if (name === 'date' && parseDate(text) === null) {
    return { code: 'invalidDate' };
  }
  const characters = Array.from(text);
  if (characters.length > MAX_FIELD_LENGTH) {
    return { code: 'tooLong', maxLength: MAX_FIELD_LENGTH };
  }
  const unsupported = new Set(
    characters.filter(character => font.getGlyph(character) === null),
  );
  return unsupported.size > 0
    ? { code: 'unsupportedCharacters', characters: [...unsupported].join('') }
    : null;
}
