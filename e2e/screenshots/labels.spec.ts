import { createDraft, updateSettings } from '../../domain/labels/draft';
import { expect } from '../support/fixtures';
import {
  createRecord,
  LABEL_FIELDS,
  launchLabels,
  openLabels,
  startDrag,
} from '../support/labels';
import { defineScene, type SceneContext } from '../support/scenes';

const LONG_TEXT = '大花红唇蝴蝶兰优选组培苗第二批次云南嵩明基地三号温室东区甲';
const history = [0, 1, 2, 3].map(createRecord);

/** Opens the label screen, presses the `taps` in turn and waits for `until`; all are testIDs. */
function defineLabelScene(
  name: string,
  options: Parameters<typeof launchLabels>[1],
  taps: string[],
  until: string,
  finish?: (context: SceneContext) => Promise<unknown>,
) {
  defineScene(name, async context => {
    await launchLabels(context, options);
    for (const testId of taps) {
      await context.page.getByTestId(testId).click();
    }
    await expect(context.page.getByTestId(until)).toBeVisible();
    await finish?.(context);
  });
}

defineLabelScene('editor', {}, [], 'label-canvas', async ({ page }) => {
  await page.getByTestId('print-copies').fill('24');
  await page.getByTestId('print-copies').blur();
});
defineLabelScene(
  'editor-empty',
  { draft: null, hasPrinter: false },
  [],
  'label-canvas',
);
defineLabelScene('position', {}, ['label-position'], 'label-position-controls');
defineLabelScene(
  'editor-dragging',
  {},
  [],
  'label-canvas',
  async ({ page }) => {
    await startDrag(page.getByTestId('label-element-qr'), -20, 30);
    // The scene runner parks the pointer in a corner, which would move the element.
    await page.evaluate(() =>
      window.addEventListener(
        'pointermove',
        event => event.stopPropagation(),
        true,
      ),
    );
  },
);
defineLabelScene(
  'editor-locked-offline',
  {
    draft: {
      ...updateSettings(createDraft(''), {
        paper: '60x40',
        border: true,
        showQrCaption: true,
      }),
      fields: LABEL_FIELDS,
      locked: true,
    },
  },
  [],
  'label-canvas',
  ({ app }) => app.setOffline(true),
);
defineLabelScene(
  'editor-overlap',
  { draft: { fields: { ...LABEL_FIELDS, medium: LONG_TEXT } } },
  [],
  'label-overlap',
);
defineLabelScene(
  'editor-errors',
  {
    draft: {
      fields: {
        ...LABEL_FIELDS,
        productionNo: '',
        date: '2025-02-30',
        stage: '蘭花',
      },
    },
    history,
  },
  ['print'],
  'label-field-date-error',
  async ({ page }) => {
    await page.getByTestId('print-copies').fill('100');
    await page.getByTestId('label-field-medium').scrollIntoViewIfNeeded();
  },
);
defineLabelScene(
  'editor-settings',
  {},
  ['label-settings'],
  'label-settings-sheet',
);
defineLabelScene(
  'editor-save-failed',
  { prepare: ({ storage }) => storage.updateState({ shouldFailWrites: true }) },
  ['label-lock'],
  'label-save-failed',
);

for (const [name, until] of [
  ['editor-loading', 'loading'],
  ['editor-error', 'label-font-error'],
]) {
  defineScene(name, async ({ page, app, createGrower }) => {
    await app.launch({ as: await createGrower() });
    await page.route('**/NotoSansSC*', route =>
      until === 'loading' ? undefined : route.abort(),
    );
    await openLabels(page, app);
    await expect(
      page.getByTestId('labels-screen').getByTestId(until),
    ).toBeVisible();
  });
}

defineLabelScene(
  'print-progress',
  {
    prepare: ({ printer }) =>
      printer.printers[0].configure({ bytesPerMs: 0.3 }),
  },
  ['print'],
  'print-progress',
);
defineLabelScene(
  'print-disconnected',
  {
    prepare: ({ printer }) =>
      printer.printers[0].configure({ disconnectAtChunk: 5 }),
  },
  ['print'],
  'toast-action',
);
defineLabelScene(
  'print-bluetooth-off',
  { prepare: ({ printer }) => printer.setState('off') },
  ['print'],
  'confirm-sheet',
);

defineLabelScene(
  'printers-found',
  { hasPrinter: false },
  ['open-printers'],
  'printer-tspl-printer',
);
defineLabelScene(
  'printers-connected',
  {},
  ['open-printers'],
  'printer-cpcl-printer',
);
defineLabelScene(
  'printers-settings',
  {},
  ['open-printers', 'printer-settings'],
  'printer-settings-sheet',
);

const noPrinterInRange: Parameters<typeof launchLabels>[1] = {
  hasPrinter: false,
  prepare: ({ printer }) =>
    printer.printers.forEach(item => item.configure({ isInRange: false })),
};
defineLabelScene(
  'printers-searching',
  noPrinterInRange,
  ['open-printers'],
  'scan-printers',
);
defineLabelScene(
  'printers-none',
  noPrinterInRange,
  ['open-printers'],
  'scan-printers',
  async ({ page }) => {
    await page.clock.runFor(11_000);
    await expect(page.getByTestId('no-printers')).toBeVisible();
  },
);
defineLabelScene(
  'printers-denied',
  {
    prepare: ({ permissions }) => permissions.setStatus('bluetooth', 'blocked'),
  },
  ['open-printers'],
  'bluetooth-problem',
);

defineLabelScene(
  'history',
  {
    history: [
      ...history,
      {
        ...createRecord(4),
        fields: { ...LABEL_FIELDS, productionNo: LONG_TEXT, medium: LONG_TEXT },
      },
    ],
  },
  ['open-print-history'],
  'print-record-0',
);
defineLabelScene('history-empty', {}, ['open-print-history'], 'history-empty');
defineLabelScene(
  'history-reprint',
  { history },
  ['open-print-history', 'print-record-0'],
  'reprint-sheet',
);
defineLabelScene(
  'history-clear',
  { history },
  ['open-print-history', 'clear-history'],
  'confirm-sheet',
);
