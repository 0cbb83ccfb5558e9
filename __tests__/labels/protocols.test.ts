import fc from 'fast-check';
import { CommandParser } from '../../dev/printer/commandParser';
import { createBitmap } from '../../domain/labels/bitmap';
import { encodeJob, encodeRecovery } from '../../domain/labels/job';
import {
  DARKNESS_LEVELS,
  DEFAULT_PRINTER_SETTINGS,
  PRINTER_LANGUAGES,
} from '../../domain/labels/printerSettings';
import { parseStatus } from '../../domain/labels/protocols';
import { PROPERTY_OPTIONS } from './support';

/** A 40 × 30 mm label with one dot at the top left. */
function encodeDot(settings, options = {}) {
  const bitmap = createBitmap({ width: 320, height: 240 });
  bitmap.data[0] = 0x80;
  const { body, trailer } = encodeJob(
    bitmap,
    { ...DEFAULT_PRINTER_SETTINGS, ...settings },
    { copies: 3, gapMm: 2, ...options },
  );
  return Buffer.concat([body, trailer]).toString('latin1');
}

test('a TSPL job has the documented bytes', () => {
  expect(encodeDot({ language: 'tspl' })).toBe(
    'SIZE 40 mm,30 mm\r\nGAP 2 mm,0 mm\r\nDIRECTION 0,0\r\nCLS\r\n' +
      `BITMAP 0,0,40,240,0,\x7f${'\xff'.repeat(9599)}\r\nPRINT 1,3\r\n`,
  );
});

test('a CPCL job has the documented bytes', () => {
  expect(encodeDot({ language: 'cpcl' })).toBe(
    '! 0 200 200 240 3\r\nPAGE-WIDTH 320\r\n' +
      `CG 40 240 0 0 \x80${'\x00'.repeat(9599)}\r\nFORM\r\nPRINT\r\n`,
  );
});

test.each([
  ['tspl', '240,0,\x80\x00'],
  ['cpcl', '0 0 \x7f\xff'],
])('an inverted %s job swaps black and white', (language, expected) => {
  expect(encodeDot({ language, isInverted: true })).toContain(expected);
});

test.each([
  ['tspl', '\r\nDENSITY 13\r\n'],
  ['cpcl', '\r\nCONTRAST 3\r\n'],
])('a dark %s job sets the darkness', (language, expected) => {
  expect(encodeDot({ language, darkness: 'dark' })).toContain(expected);
});

test('a CPCL job on continuous paper does not feed to a gap', () => {
  expect(encodeDot({ language: 'cpcl' }, { gapMm: 0 })).not.toContain('FORM');
});

test.each([0, 100, 1.5, NaN])('%d copies are refused', copies => {
  expect(() => encodeDot({}, { copies })).toThrow('from 1 to 99');
});

test.each([
  ['tspl', 0x00, null, false],
  ['tspl', 0x01, 'coverOpen', false],
  ['tspl', 0x02, 'paperJam', false],
  ['tspl', 0x04, 'paperOut', false],
  ['tspl', 0x08, 'ribbonOut', false],
  ['tspl', 0x10, 'paused', false],
  ['tspl', 0x14, 'paperOut', false],
  ['tspl', 0x20, null, true],
  ['tspl', 0x40, 'coverOpen', false],
  ['tspl', 0x80, 'overheated', false],
  ['cpcl', 0x01, null, true],
  ['cpcl', 0x02, 'paperOut', false],
  ['cpcl', 0x04, 'coverOpen', false],
  ['cpcl', 0x08, null, false],
])(
  '%s status byte %i means fault %s, busy %s',
  (language, byte, fault, isBusy) => {
    expect(parseStatus(language, byte)).toEqual({ fault, isBusy });
  },
);

describe('for any bitmap and settings', () => {
  const cases = fc
    .record({
      data: fc.uint8Array({ minLength: 32, maxLength: 32 }),
      language: fc.constantFrom(...PRINTER_LANGUAGES),
      darkness: fc.constantFrom(...DARKNESS_LEVELS),
      copies: fc.integer({ min: 1, max: 99 }),
    })
    .map(({ data, copies, ...settings }) => {
      const bitmap = { width: 16, height: 16, bytesPerRow: 2, data };
      const job = encodeJob(
        bitmap,
        { ...DEFAULT_PRINTER_SETTINGS, ...settings },
        { copies, gapMm: 2 },
      );
      return { bitmap, copies, job };
    });

  function parseLabels(language, ...parts) {
    const labels = [];
    const parser = new CommandParser(language, {
      onPrint: label => labels.push(label),
      onStatusQuery() {},
      onError() {},
    });
    Buffer.concat(parts).forEach(byte => parser.readByte(byte));
    return labels;
  }

  test('the trailer fits one packet at the smallest MTU', () => {
    fc.assert(
      fc.property(cases, ({ job }) => {
        expect(job.trailer.length).toBeLessThanOrEqual(20);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('the job after a cut at any byte and a recovery prints exactly once', () => {
    fc.assert(
      fc.property(cases, fc.nat(), ({ bitmap, copies, job }, cutIndex) => {
        const { language, body, trailer } = job;
        const labels = parseLabels(
          language,
          body.subarray(0, cutIndex % (body.length + 1)),
          encodeRecovery({ language, missingByteCount: body.length }),
          body,
          trailer,
        );
        expect(labels).toMatchObject([{ bitmap, copies }]);
      }),
      { ...PROPERTY_OPTIONS, numRuns: 300 },
    );
  });
});
