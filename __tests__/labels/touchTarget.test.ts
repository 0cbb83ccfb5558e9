import fc from 'fast-check';
import { getTouchPadding } from '../../domain/labels/touchTarget';
import { PROPERTY_OPTIONS } from './support';

const MIN_SIDE = 60;
const createRow = (y, height = 30) => ({ x: 16, y, width: 100, height });

test('a row with free space gets a full target', () => {
  expect(getTouchPadding(createRow(100), [createRow(0)], MIN_SIDE)).toBe(15);
});

test('an element beside a row does not limit its target', () => {
  const otherBox = { ...createRow(100), x: 200 };
  expect(getTouchPadding(createRow(100), [otherBox], MIN_SIDE)).toBe(15);
});

test('the targets of two separate rows never overlap', () => {
  const lengths = fc.integer({ min: 0, max: 80 });
  fc.assert(
    fc.property(lengths, lengths, (height, gap) => {
      const upperRow = createRow(0, height);
      const lowerRow = createRow(height + gap);
      expect(
        getTouchPadding(upperRow, [lowerRow], MIN_SIDE) +
          getTouchPadding(lowerRow, [upperRow], MIN_SIDE),
      ).toBeLessThanOrEqual(gap);
    }),
    PROPERTY_OPTIONS,
  );
});
