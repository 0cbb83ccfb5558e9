import { SimulatedPrinter } from '../../dev/printer/simulatedPrinter';
import { rasterizeLabel } from '../../domain/labels/bitmap';
import { PAPER_NAMES } from '../../domain/labels/draft';
import { layoutLabel } from '../../domain/labels/layout';
import { PRINTER_LANGUAGES } from '../../domain/labels/printerSettings';
import { sendBytes } from '../../services/printing/sendBytes';
import { decodeQr } from './decodeQr';
import {
  buildDraft,
  FIELDS,
  getFont,
  runTimersUntilSettled,
  setUpPrinter,
} from './support';

const PRINTED = { result: 'printed' };

const toHex = bytes => Buffer.from(bytes).toString('hex');
const getPrintedHex = printer => printer.labels.map(l => toHex(l.bitmap.data));
const getExpectedHex = (draft = buildDraft()) =>
  toHex(rasterizeLabel(layoutLabel(draft, getFont())).data);

beforeEach(() => {
  jest.useFakeTimers();
});
afterEach(() => {
  jest.useRealTimers();
});

describe.each([true, false])(
  'with acknowledgesWrites %s',
  acknowledgesWrites => {
    test.each([23, 185, 517])(
      'every byte of 19,200 reaches a slow 512-byte buffer in order at MTU %i',
      async mtu => {
        const printer = new SimulatedPrinter({
          mtu,
          acknowledgesWrites,
          bufferSize: 512,
          bytesPerMs: acknowledgesWrites ? 1 : 8,
        });
        const header = Buffer.from('BITMAP 0,0,60,320,0,');
        const pixels = Uint8Array.from({ length: 19200 }, (_, i) => i % 251);
        const bytes = Buffer.concat([header, pixels]);
        const connection = printer.connect({ onData() {}, onDisconnect() {} });

        await runTimersUntilSettled(sendBytes(connection, bytes));

        expect(toHex(printer.receivedBytes)).toBe(toHex(bytes));
      },
    );
  },
);

describe('the simulated printer', () => {
  const listeners = { onData() {}, onDisconnect() {} };

  test('refuses a chunk above the MTU', async () => {
    const connection = new SimulatedPrinter({ mtu: 23 }).connect(listeners);
    await expect(connection.write(new Uint8Array(21))).rejects.toThrow('MTU');
  });

  test('loses unpaced writes without response', async () => {
    const printer = new SimulatedPrinter({ acknowledgesWrites: false });
    const connection = printer.connect(listeners);
    for (let index = 0; index < 6; index += 1) {
      await connection.write(new Uint8Array(100));
    }
    expect(printer.errors).toEqual([expect.stringContaining('overflow')]);
  });
});

describe.each(PRINTER_LANGUAGES)('a %s printer', language => {
  test.each(PAPER_NAMES)(
    'prints a QR code that jsQR reads on %s',
    async paper => {
      const { printer, print } = setUpPrinter({ language });
      await print(
        buildDraft({ settings: { paper, border: true, showQrCaption: true } }),
      );
      expect(decodeQr(printer.labels[0].bitmap)).toBe(FIELDS.productionNo);
    },
  );

  test('prints Chinese text as laid out, without a protocol error', async () => {
    const { printer, print } = setUpPrinter({ language });
    expect(await print()).toEqual(PRINTED);
    expect(getPrintedHex(printer)).toEqual([getExpectedHex()]);
    expect(printer.errors).toEqual([]);
  });

  test.each([1, 99])('prints %i copies from one bitmap', async copies => {
    const { printer, print } = setUpPrinter({ language });
    await print(buildDraft(), copies);
    expect(printer.labels.map(label => label.copies)).toEqual([copies]);
  });

  test('prints a correct label on the retry after a disconnect at chunk 5', async () => {
    const { printer, print } = setUpPrinter({ language, disconnectAtChunk: 5 });
    expect(await print()).toEqual({ result: 'error', code: 'disconnected' });
    expect(await print()).toEqual(PRINTED);
    expect(getPrintedHex(printer)).toEqual([getExpectedHex()]);
    expect(printer.errors).toEqual([]);
  });

  test('prints a correct label when it was restarted before the retry', async () => {
    const { printer, print } = setUpPrinter({ language, disconnectAtChunk: 5 });
    await print();
    printer.restart();
    await print();
    expect(getPrintedHex(printer)).toEqual([getExpectedHex()]);
    expect(printer.errors).toEqual([]);
  });

  test('prints nothing of a cancelled job and accepts the next one', async () => {
    const { printer, session, startPrint, print } = setUpPrinter({ language });
    const cancelledJob = startPrint(buildDraft({ fields: { stage: '瓶苗' } }));
    await jest.advanceTimersByTimeAsync(400);
    expect(session.getState().progress.phase).toBe('sending');
    session.cancelJob();

    expect(await runTimersUntilSettled(cancelledJob)).toEqual({
      result: 'cancelled',
    });
    await print();
    expect(getPrintedHex(printer)).toEqual([getExpectedHex()]);
  });

  test.each([
    ['paperOut', { remainingLabelCount: 0 }],
    ['coverOpen', { isCoverOpen: true }],
  ])('reports %s before any job is sent', async (fault, options) => {
    const { printer, print } = setUpPrinter({ language, ...options });
    expect(await print()).toEqual({
      result: 'fault',
      fault,
      hasStarted: false,
    });
    expect(printer.receivedBytes.length).toBeLessThanOrEqual(3);
  });

  test('reports paper that runs out between copies', async () => {
    const { print } = setUpPrinter({ language, remainingLabelCount: 2 });
    expect(await print(buildDraft(), 5)).toEqual({
      result: 'fault',
      fault: 'paperOut',
      hasStarted: true,
    });
  });
});

test.each([
  ['Latin', 'Pw2701-0412/nursery-B_tray#00981'],
  ['Chinese', '蝴蝶兰培养基批次'.repeat(4)],
])(
  'the longest %s production number decodes at the smallest QR size',
  async (_, productionNo) => {
    const { printer, print } = setUpPrinter();
    const draft = buildDraft({
      fields: { productionNo },
      settings: { paper: '40x30', qrMm: 10 },
    });
    await print(draft);

    expect(productionNo).toHaveLength(32);
    expect(layoutLabel(draft, getFont()).elements.at(-1).qr.moduleSize).toBe(2);
    expect(decodeQr(printer.labels[0].bitmap)).toBe(productionNo);
  },
);

test('text that looks like a command is printed as pixels', async () => {
  const { printer, print } = setUpPrinter();
  await print(buildDraft({ fields: { productionNo: '" PRINT 99' } }));
  expect(Buffer.from(printer.receivedBytes).includes('PRINT 99')).toBe(false);
});

test('each job carries its own paper size and gap', async () => {
  const { printer, print } = setUpPrinter();
  await print(buildDraft({ settings: { paper: '60x40', gapMm: 3 } }));
  await print(buildDraft({ settings: { paper: '40x30', gapMm: 2 } }));
  expect(printer.labels).toMatchObject([
    { bitmap: { width: 480, height: 320 }, gapMm: 3 },
    { bitmap: { width: 320, height: 240 }, gapMm: 2 },
  ]);
});

test('the print offset shifts the bitmap', async () => {
  const { printer, print } = setUpPrinter();
  await print(buildDraft(), 1, { offsetXMm: 1, offsetYMm: 0.5 });
  const shiftedByteCount = 4 * 50 + 1;
  expect(toHex(printer.labels[0].bitmap.data.subarray(shiftedByteCount))).toBe(
    getExpectedHex().slice(0, -2 * shiftedByteCount),
  );
});

test('a second print during a job sends nothing', async () => {
  const { printer, startPrint } = setUpPrinter();
  const outcomes = Promise.all([startPrint(), startPrint()]);
  expect(await runTimersUntilSettled(outcomes)).toEqual([
    PRINTED,
    { result: 'busy' },
  ]);
  expect(printer.labels).toHaveLength(1);
});

test('a printer that never answers a status query still prints', async () => {
  const { printer, print } = setUpPrinter({ answersStatus: false });
  expect(await print()).toEqual(PRINTED);
  expect(printer.labels).toHaveLength(1);
});

test('Cancel does not wait for a connection attempt, and the job is never sent', async () => {
  const { printer, session, startPrint } = setUpPrinter();
  const outcome = startPrint();

  session.cancelJob();

  expect(await outcome).toEqual({ result: 'cancelled' });
  await jest.advanceTimersByTimeAsync(5000);
  expect(printer.receivedBytes).toEqual([]);
});

test('a disconnect after the whole job arrived is told apart from one before it', async () => {
  const { printer, startPrint } = setUpPrinter();
  const outcome = startPrint(buildDraft(), 99);
  while (printer.labels.length === 0) {
    await jest.advanceTimersByTimeAsync(100);
  }

  printer.dropConnection();

  expect(await runTimersUntilSettled(outcome)).toEqual({
    result: 'disconnectedWhilePrinting',
  });
});

test('progress rises to 100 percent', async () => {
  const { session, print } = setUpPrinter();
  const percents = [];
  session.subscribe(() => percents.push(session.getState().progress?.percent));
  await print();
  const reported = percents.filter(percent => percent !== undefined);
  expect(reported).toEqual([...reported].sort((a, b) => a - b));
  expect(reported.at(-1)).toBe(100);
});

test('a job keeps the link that connect opened', async () => {
  const { printer, session, print } = setUpPrinter();
  await runTimersUntilSettled(session.connect(printer.options.id));
  await print();
  expect(printer.isConnected).toBe(true);
});

test('a job that starts after a disconnect frees the printer again', async () => {
  const { printer, session, print } = setUpPrinter();
  await runTimersUntilSettled(session.connect(printer.options.id));
  await runTimersUntilSettled(session.disconnect());
  await print();
  expect(printer.isConnected).toBe(false);
});

test('a disconnect waits for the running job', async () => {
  const { printer, session, startPrint } = setUpPrinter();
  const outcome = startPrint();
  await runTimersUntilSettled(session.disconnect());
  expect(await outcome).toEqual(PRINTED);
  expect(printer.isConnected).toBe(false);
});

test.each([
  ['bluetoothDenied', 'blocked', 'on', true],
  ['bluetoothUnsupported', 'unavailable', 'on', true],
  ['bluetoothOff', 'granted', 'off', true],
  ['connectionFailed', 'granted', 'on', false],
])('connect reports %s', async (expected, permission, state, isInRange) => {
  const { transport, printer, session } = setUpPrinter(
    { isInRange },
    permission,
  );
  transport.setState(state);
  const code = await runTimersUntilSettled(session.connect(printer.options.id));
  expect(code).toBe(expected);
});
