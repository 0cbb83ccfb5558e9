import fc from 'fast-check';
import {
  formatCupCode,
  parseCupCode,
  parseCupCodeOrLink,
} from '../../domain/cupCode';

const SERVER_URL = 'https://api.lanyuan.example';
const CODE = 'LY27K8M4X2P97RD3';
const codes = fc.stringMatching(/^[A-Z0-9]{12,20}$/);

function convertToFullWidth(character) {
  return String.fromCharCode(character.charCodeAt(0) + 0xfee0);
}

describe('parseCupCode', () => {
  it('ignores case, width and separators', () => {
    const keystroke = fc.record({
      isLowerCase: fc.boolean(),
      isFullWidth: fc.boolean(),
      separator: fc.constantFrom(
        '',
        ' ',
        '-',
        '\u3000',
        '－',
        '—',
        '\u200B',
        '\n',
      ),
    });
    fc.assert(
      fc.property(
        codes,
        fc.array(keystroke, { minLength: 20, maxLength: 20 }),
        (code, keystrokes) => {
          const typed = [...code].map((character, index) => {
            const { isLowerCase, isFullWidth, separator } = keystrokes[index];
            const cased = isLowerCase ? character.toLowerCase() : character;
            return (
              (isFullWidth ? convertToFullWidth(cased) : cased) + separator
            );
          });
          expect(parseCupCode(typed.join(''))).toEqual({ code });
        },
      ),
    );
  });

  it('reads back a formatted code', () => {
    fc.assert(
      fc.property(codes, code => {
        expect(parseCupCode(formatCupCode(code))).toEqual({ code });
      }),
    );
  });

  it.each([
    [' - ', 'empty'],
    ['A'.repeat(11), 'tooShort'],
    ['A'.repeat(21), 'tooLong'],
    ['LY27K8M4X2P9蝴蝶', 'invalidCharacter'],
    ['LY27K8M4X2P9ß', 'invalidCharacter'],
  ])('rejects %j as %s', (text, error) => {
    expect(parseCupCode(text)).toEqual({ error });
  });
});

describe('parseCupCodeOrLink', () => {
  it('reads the code of any verification link', () => {
    fc.assert(
      fc.property(
        codes,
        fc.constantFrom('', '/', '?lang=zh', '#top'),
        (code, suffix) => {
          expect(
            parseCupCodeOrLink(`${SERVER_URL}/v/${code}${suffix}`, SERVER_URL),
          ).toEqual({ code });
        },
      ),
    );
  });

  it('reads a bare code', () => {
    expect(parseCupCodeOrLink(CODE, SERVER_URL)).toEqual({ code: CODE });
  });

  it.each([
    `https://api.lanyuan.example.forged.example/v/${CODE}`,
    `https://api.lanyuan.example@forged.example/v/${CODE}`,
    `https://forged.example/?next=${SERVER_URL}/v/${CODE}`,
    `${SERVER_URL}/varieties/${CODE}`,
    'WIFI:S:greenhouse;T:WPA;P:orchid;;',
  ])('rejects %s', text => {
    expect(parseCupCodeOrLink(text, SERVER_URL)).toHaveProperty('error');
  });
});

it('formats a code in groups of four', () => {
  expect(formatCupCode('ZZ000000000000')).toBe('ZZ00 0000 0000 00');
});
