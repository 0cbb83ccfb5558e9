const MOBILE_PATTERN = /^(?:\+86|0086|86)?(1[3-9]\d{9})$/;
/** Spaces, hyphens, and the direction marks that a number copied from Contacts carries. */
const SEPARATOR_PATTERN = /[\s\-\u2010-\u2015\u200b-\u200f\u202a-\u202e]/g;

/** The 11 digits of a mainland mobile number as people type it; null for anything else. */
export function parseMobileNumber(text: string): string | null {
  const compactText = text.normalize('NFKC').replace(SEPARATOR_PATTERN, '');
  return MOBILE_PATTERN.exec(compactText)?.[1] ?? null;
}

/** Groups a mobile number as 3-4-4, with no-break spaces, and returns other text unchanged. */
export function formatPhoneNumber(phone: string): string {
  return phone.replace(/^(1\d{2})(\d{4})(\d{4})$/, '$1\u00a0$2\u00a0$3');
}

/** Dials the first number in `phoneText`, which may also hold opening hours or a second number. */
export function buildDialUrl(phoneText: string): string {
  const firstNumber =
    /\+?\d[\d\s()-]{3,}\d(?![\d:])/.exec(phoneText.normalize('NFKC'))?.[0] ??
    '';
  return `tel:${firstNumber.replace(/[^\d+]/g, '')}`;
}
