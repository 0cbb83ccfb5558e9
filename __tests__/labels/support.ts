import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { createSimulatedTransport } from '../../dev/printer/simulatedTransport';
import { createDraft, updateSettings } from '../../domain/labels/draft';
import { parseLabelFont } from '../../domain/labels/font';
import { createPrintJob } from '../../domain/labels/job';
import { DEFAULT_PRINTER_SETTINGS } from '../../domain/labels/printerSettings';
import { PrinterSession } from '../../services/printing/printerSession';

export const PROPERTY_OPTIONS = { numRuns: 60 };

export const FIELDS = {
  productionNo: 'P2701-0412',
  date: '2027-01-10',
  stage: '蝴蝶兰',
  employeeNo: 'E-018',
  medium: '培养基A1',
};

function readFontFile() {
  const path = join(__dirname, '../../assets/labels/NotoSansSC-Medium.ttf');
  return new Uint8Array(readFileSync(path)).buffer;
}

export async function readLabelFontFile() {
  return readFontFile();
}

let font;

export function getFont() {
  return (font ??= parseLabelFont(readFontFile()));
}

export function buildDraft({ fields = {}, settings = {}, layout = {} } = {}) {
  const draft = updateSettings(createDraft(''), settings);
  return {
    ...draft,
    fields: { ...FIELDS, ...fields },
    layout: draft.layout.map(position => ({
      ...position,
      ...layout[position.element],
    })),
  };
}

/** Drives the session's timers, so the calling test must use fake timers. */
export function setUpPrinter(
  printerOptions = {},
  permissionStatus = 'granted',
) {
  const transport = createSimulatedTransport([printerOptions]);
  const [printer] = transport.printers;
  const session = new PrinterSession({
    printer: transport,
    permissions: { checkPermission: async () => permissionStatus },
  });
  let interruptedJob = null;

  function startPrint(draft = buildDraft(), copies = 1, settings = {}) {
    const { id, language } = printer.options;
    const job = createPrintJob(
      draft,
      getFont(),
      { ...DEFAULT_PRINTER_SETTINGS, language, ...settings },
      copies,
    );
    return session.print(id, job, {
      interruptedJob,
      saveInterruptedJob: async value => {
        interruptedJob = value;
      },
    });
  }

  return {
    transport,
    printer,
    session,
    startPrint,
    print: (...args) => runTimersUntilSettled(startPrint(...args)),
  };
}

export async function runTimersUntilSettled(promise) {
  let isSettled = false;
  const markSettled = () => (isSettled = true);
  promise.then(markSettled, markSettled);
  while (!isSettled) {
    await jest.advanceTimersByTimeAsync(500);
  }
  return promise;
}
