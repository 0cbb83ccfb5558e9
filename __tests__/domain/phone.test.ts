import fc from 'fast-check';
import {
  buildDialUrl,
  formatPhoneNumber,
  parseMobileNumber,
} from '../../domain/phone';

test.each([
  '+86 138-0000-1111',
  '１３８００００１１１１',
  '008613800001111',
  '\u202d138 0000 1111\u202c',
])('"%s" is read as 13800001111', text => {
  expect(parseMobileNumber(text)).toBe('13800001111');
});

test.each(['', '12800001111', '1380000111', '138000011112', '+1 13800001111'])(
  '"%s" is not a mobile number',
  text => {
    expect(parseMobileNumber(text)).toBeNull();
  },
);

test('a displayed mobile number is read back unchanged', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^1[3-9]\d{9}$/), phone => {
      expect(parseMobileNumber(formatPhoneNumber(phone))).toBe(phone);
    }),
  );
});

test.each([
  ['400-820-1234', 'tel:4008201234'],
  ['+86 20 8123 4567', 'tel:+862081234567'],
  ['020-8123 4567 (8:30-17:30)', 'tel:02081234567'],
  ['020-8123 4567 08:30-17:30', 'tel:02081234567'],
  ['电话：０２０-８１２３４５６７ / 13800001111', 'tel:02081234567'],
])('"%s" dials %s', (text, expected) => {
  expect(buildDialUrl(text)).toBe(expected);
});
