import { getPrinterSession } from '../../services/printing/printerSession';
import { printLabel } from '../../store/labelPrinting';
import {
  draftSaved,
  printRecorded,
  selectLabelDraft,
  selectPrintHistory,
} from '../../store/labels';
import { accountErased, sessionStarted } from '../../store/session';
import { saveSlice } from '../../store/storageStatus';
import { createSession, createTestPhone } from '../support/phone';
import { decodeQr } from './decodeQr';
import { buildDraft, FIELDS } from './support';

const PRINTER = { id: 'tspl-printer', name: 'Label printer 4F2A' };
const REQUEST = { content: buildDraft(), copies: 2 };

async function setUp() {
  const phone = createTestPhone();
  const [printer] = phone.standIns.printer.printers;
  printer.configure({ bytesPerMs: 1000 });
  const { store } = await phone.startStore(createSession({ id: '1' }));
  return { phone, printer, store };
}

function saveDraftAndRecord(store) {
  store.dispatch(draftSaved({ userId: '1', draft: buildDraft() }));
  store.dispatch(printRecorded({ userId: '1', record: { id: 'a' } }));
}

test('another account sees neither the draft nor the history', async () => {
  const { store } = await setUp();
  saveDraftAndRecord(store);
  store.dispatch(sessionStarted(createSession({ id: '2' })));
  expect(selectLabelDraft(store.getState())).toBeNull();
  expect(selectPrintHistory(store.getState())).toEqual([]);
});

test('deleting the account erases its draft and history', async () => {
  const { store } = await setUp();
  saveDraftAndRecord(store);
  store.dispatch(accountErased({ userId: '1' }));
  expect(store.getState().labels.byUserId).toEqual({});
});

test('two prints at once send one job and leave one record', async () => {
  const { store, printer } = await setUp();
  await Promise.all([
    store.dispatch(printLabel(PRINTER, REQUEST)),
    store.dispatch(printLabel(PRINTER, REQUEST)),
  ]);
  expect(printer.labels).toHaveLength(1);
  expect(selectPrintHistory(store.getState())).toMatchObject([
    { fields: FIELDS, copies: 2, printerName: PRINTER.name, result: 'ok' },
  ]);
});

test('a test label leaves no record', async () => {
  const { store } = await setUp();
  await store.dispatch(printLabel(PRINTER, { ...REQUEST, isTest: true }));
  expect(selectPrintHistory(store.getState())).toEqual([]);
});

describe('after an app restart', () => {
  /** Starts a job and resolves while its bitmap is being sent. */
  async function startJob({ phone, store }) {
    const session = getPrinterSession(phone.device);
    const outcome = store.dispatch(printLabel(PRINTER, REQUEST));
    await new Promise(resolve =>
      session.subscribe(
        () => session.getState().progress?.phase === 'sending' && resolve(),
      ),
    );
    return { session, outcome };
  }

  async function getRestoredResults({ phone, store }) {
    await store.dispatch(saveSlice('labels'));
    const { store: restartedStore } = await phone.startStore();
    const history = selectPrintHistory(restartedStore.getState());
    return history.map(record => record.result);
  }

  test('a job that was still running is recorded as failed', async () => {
    const app = await setUp();
    const { outcome } = await startJob(app);
    expect(await getRestoredResults(app)).toEqual(['failed']);
    await outcome;
  });

  test('a finished job has one record', async () => {
    const app = await setUp();
    await app.store.dispatch(printLabel(PRINTER, REQUEST));
    expect(await getRestoredResults(app)).toEqual(['ok']);
  });

  test('a cancelled job has no record', async () => {
    const app = await setUp();
    const { session, outcome } = await startJob(app);
    session.cancelJob();
    await outcome;
    expect(await getRestoredResults(app)).toEqual([]);
  });
});

test('a job cut off inside the bitmap is recovered after an app restart', async () => {
  const { phone, store, printer } = await setUp();
  printer.configure({ disconnectAtChunk: 5 });
  await store.dispatch(printLabel(PRINTER, REQUEST));
  await store.dispatch(saveSlice('labels'));

  const { store: restartedStore } = await phone.startStore();
  await restartedStore.dispatch(printLabel(PRINTER, REQUEST));
  expect(printer.errors).toEqual([]);
  expect(printer.labels.map(label => decodeQr(label.bitmap))).toEqual([
    FIELDS.productionNo,
  ]);
});
