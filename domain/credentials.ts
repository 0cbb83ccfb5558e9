export const SMS_CODE_LENGTH = 6;
export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 128;

const STANDALONE_CODE_PATTERN = new RegExp(
  `(?:^|\\D)(\\d{${SMS_CODE_LENGTH}})(?!\\d)`,
);

/** The digits of a code that was typed, or pasted alone or with the whole SMS around it. */
export function extractSmsCode(text: string): string {
  const normalizedText = text.normalize('NFKC');
  return (
    STANDALONE_CODE_PATTERN.exec(normalizedText)?.[1] ??
    normalizedText.replace(/\D/g, '').slice(0, SMS_CODE_LENGTH)
  );
}

/** Counts code points, as the server does. */
export function findPasswordError(
  password: string,
): 'tooShort' | 'tooLong' | null {
  const { length } = Array.from(password);
  if (length < MIN_PASSWORD_LENGTH) {
    return 'tooShort';
  }
  return length > MAX_PASSWORD_LENGTH ? 'tooLong' : null;
}
