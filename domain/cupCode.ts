export const CUP_CODE_MIN_LENGTH = 12;
export const CUP_CODE_MAX_LENGTH = 20;

/** Whitespace, zero-width characters and the dashes that keyboards and chat apps produce. */
const SEPARATORS = /[\s\u200B-\u200D\u2060\u00AD\u2010-\u2015\u2212-]/g;
const VERIFICATION_URL = /^https?:\/\/([^?#]+)\/v\/([^/?#]+)\/?(?:[?#].*)?$/i;

export type CupCodeError =
  'empty' | 'invalidCharacter' | 'tooShort' | 'tooLong';
export type ParsedCupCode = { code: string } | { error: CupCodeError };

/** Parses a typed code, ignoring case, separators and full-width forms. */
export function parseCupCode(text: string): ParsedCupCode {
  const characters = text.normalize('NFKC').replace(SEPARATORS, '');
  if (characters === '') {
    return { error: 'empty' };
  }
  // Checked before upper-casing, which maps some non-ASCII letters to ASCII ones (ß to SS).
  if (/[^A-Za-z0-9]/.test(characters)) {
    return { error: 'invalidCharacter' };
  }
  if (characters.length < CUP_CODE_MIN_LENGTH) {
    return { error: 'tooShort' };
  }
  if (characters.length > CUP_CODE_MAX_LENGTH) {
    return { error: 'tooLong' };
  }
  return { code: characters.toUpperCase() };
}

/**
 * Parses a bare code or a link to the verification page of the server at `serverUrl`.
 * A link to any other server is rejected, because forged cups link to look-alike sites.
 */
export function parseCupCodeOrLink(
  text: string,
  serverUrl: string,
): ParsedCupCode {
  const [, linkedServer, linkedCode] = VERIFICATION_URL.exec(text.trim()) ?? [];
  const ownServer = serverUrl.replace(/^https?:\/\/|\/+$/gi, '');
  const isOwnLink = linkedServer?.toLowerCase() === ownServer.toLowerCase();
  return parseCupCode(isOwnLink && linkedCode ? linkedCode : text);
}

/** Splits a normalised code into groups of four, as printed on the cup. */
export function formatCupCode(code: string): string {
  return code.replace(/(.{4})(?=.)/g, '$1 ');
}
