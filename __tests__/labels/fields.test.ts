import fc from 'fast-check';
import {
  LABEL_FIELD_NAMES,
  normalizeField,
  validateField,
} from '../../domain/labels/fields';
import { addRecord, getRecentValues } from '../../domain/labels/history';
import { FIELDS, getFont, PROPERTY_OPTIONS } from './support';

describe('normalizeField', () => {
  test.each([
    '2027-1-9',
    '2027/01/09',
    '2027.1.9',
    '20270109',
    '2027年1月9日',
    '２０２７－０１－０９',
    ' 2027 1 9 ',
  ])('reads the date %s', input => {
    expect(normalizeField('date', input)).toBe('2027-01-09');
  });

  test('converts a full-width production number', () => {
    expect(normalizeField('productionNo', 'Ｐ２７０１－１')).toBe('P2701-1');
  });

  test('keeps Chinese punctuation in free text', () => {
    expect(normalizeField('medium', '水苔（25℃）')).toBe('水苔（25℃）');
  });

  test('cleans pasted line breaks and zero-width spaces', () => {
    expect(normalizeField('stage', '\u200b中苗\r\n A\t')).toBe('中苗 A');
  });

  test('is idempotent', () => {
    fc.assert(
      fc.property(
        fc.constantFrom(...LABEL_FIELD_NAMES),
        fc.string({ unit: 'grapheme' }),
        (name, input) => {
          const text = normalizeField(name, input);
          expect(normalizeField(name, text)).toBe(text);
        },
      ),
      PROPERTY_OPTIONS,
    );
  });
});

describe('validateField', () => {
  test('requires only the production number', () => {
    const requiredNames = LABEL_FIELD_NAMES.filter(name =>
      validateField(name, ' ', getFont()),
    );
    expect(requiredNames).toEqual(['productionNo']);
  });

  test.each(['2027-02-29', '2027-13-01', '10/01/2027', '2027119', 'today'])(
    'refuses the date %s',
    input => {
      expect(validateField('date', input, getFont())).toEqual({
        code: 'invalidDate',
      });
    },
  );

  test('accepts every calendar date', () => {
    const dates = fc.date({
      min: new Date('1990-01-01'),
      max: new Date('2100-01-01'),
      noInvalidDate: true,
    });
    fc.assert(
      fc.property(dates, date => {
        const input = date.toISOString().slice(0, 10);
        expect(validateField('date', input, getFont())).toBeNull();
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('refuses 33 characters and names the limit', () => {
    expect(validateField('medium', '苔'.repeat(33), getFont())).toEqual({
      code: 'tooLong',
      maxLength: 32,
    });
  });

  test('names each character that the font lacks, once', () => {
    expect(validateField('stage', '蘭🌸苗🌸', getFont())).toEqual({
      code: 'unsupportedCharacters',
      characters: '蘭🌸',
    });
  });
});

test('the label font covers Latin-1 and the 6,763 characters of GB2312', () => {
  const bytes = [];
  for (let row = 0xb0; row <= 0xf7; row += 1) {
    for (let cell = 0xa1; cell <= (row === 0xd7 ? 0xf9 : 0xfe); cell += 1) {
      bytes.push(row, cell);
    }
  }
  const chinese = [...new TextDecoder('gbk').decode(Uint8Array.from(bytes))];
  const latin = Array.from({ length: 256 }, (_, code) =>
    String.fromCharCode(code),
  ).filter(character => !/\p{Cc}/u.test(character));

  expect(chinese).toHaveLength(6763);
  expect([...latin, ...chinese].filter(c => !getFont().getGlyph(c))).toEqual(
    [],
  );
});

describe('history', () => {
  test('keeps the latest 200 records, newest first', () => {
    const records = Array.from({ length: 205 }, (_, id) => ({ id }));
    const history = records.reduce(addRecord, []);
    expect(history).toEqual(records.slice(5).reverse());
  });

  test('offers distinct recent values without blanks', () => {
    const history = ['树皮', '', '水苔', '树皮'].map(medium => ({
      fields: { ...FIELDS, medium },
    }));
    expect(getRecentValues(history, 'medium')).toEqual(['树皮', '水苔']);
  });
});
