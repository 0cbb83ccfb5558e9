import fc from 'fast-check';
import { extractSmsCode, findPasswordError } from '../../domain/credentials';

const codes = fc.stringMatching(/^[0-9]{6}$/);

test('a code is found in a pasted SMS that holds other numbers', () => {
  fc.assert(
    fc.property(codes, code => {
      const sms = `10690000123 【兰源】您的验证码是 ${code}，5 分钟内有效。`;
      expect(extractSmsCode(sms)).toBe(code);
    }),
  );
});

test('any text gives at most six ASCII digits', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), text => {
      expect(extractSmsCode(text)).toMatch(/^[0-9]{0,6}$/);
    }),
  );
});

test.each([
  ['１２３４５６', '123456'],
  ['123 456', '123456'],
  ['1234567', '123456'],
  ['12', '12'],
])('%s is read as %s', (text, expectedCode) => {
  expect(extractSmsCode(text)).toBe(expectedCode);
});

test.each([
  [7, 'tooShort'],
  [8, null],
  [128, null],
  [129, 'tooLong'],
])('a password of %i astral characters gives %s', (length, expectedError) => {
  expect(findPasswordError('🌸'.repeat(length))).toBe(expectedError);
});
