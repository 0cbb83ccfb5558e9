import { expect, type Locator, type Page } from '@playwright/test';
import { createDraft, type LabelDraft } from '../../domain/labels/draft';
import type { LabelFields } from '../../domain/labels/fields';
import type { PrintRecord } from '../../domain/labels/history';
import type { AppDriver } from './AppDriver';
import type { Fixtures } from './fixtures';

export const LABEL_FIELDS: LabelFields = {
  productionNo: 'P2501-0412',
  date: '2025-01-10',
  stage: '蝴蝶兰',
  employeeNo: 'E-018',
  medium: '培养基A1',
};

const PRINTER = { id: 'tspl-printer', name: 'Label printer 4F2A' };

export function createRecord(index: number): PrintRecord {
  return {
    id: `record-${index}`,
    fields: { ...LABEL_FIELDS, productionNo: `P2501-0${410 - index}` },
    copies: 24 - index,
    printerName: PRINTER.name,
    at: `2025-01-0${9 - index}T02:30:00Z`,
    result: index === 1 ? 'failed' : 'ok',
  };
}

interface LabelOptions {
  /** Null starts without a saved draft. */
  draft?: Partial<LabelDraft> | null;
  history?: PrintRecord[];
  hasPrinter?: boolean;
  prepare?: NonNullable<Parameters<AppDriver['launch']>[0]>['prepare'];
}

export async function openLabels(page: Page, app: AppDriver) {
  await app.openTab('me');
  await page.getByTestId('me-labels').click();
}

/** Signs a new grower in and opens the label screen, by default with a filled draft and a known printer. */
export async function launchLabels(
  {
    page,
    app,
    createGrower,
  }: { page: Page } & Pick<Fixtures, 'app' | 'createGrower'>,
  { draft = {}, history = [], hasPrinter = true, prepare }: LabelOptions = {},
) {
  const grower = await createGrower({ hasAddress: false });
  const labels = {
    byUserId: {
      [grower.id]: {
        draft: draft && { ...createDraft(''), fields: LABEL_FIELDS, ...draft },
        history,
      },
    },
    selectedPrinter: hasPrinter ? PRINTER : null,
  };
  await app.launch({ as: grower, stored: { labels }, prepare });
  await openLabels(page, app);
  await expect(page.getByTestId('label-canvas')).toBeVisible();
}

export async function getCentre(element: Locator) {
  const { x, y, width, height } = (await element.boundingBox())!;
  return { x: x + width / 2, y: y + height / 2 };
}

/** Leaves the pointer pressed. */
export async function startDrag(
  element: Locator,
  deltaX: number,
  deltaY: number,
) {
  const { mouse } = element.page();
  const { x, y } = await getCentre(element);
  await mouse.move(x, y);
  await mouse.down();
  await mouse.move(x + deltaX, y + deltaY, { steps: 6 });
}

export async function drag(element: Locator, deltaX: number, deltaY: number) {
  await startDrag(element, deltaX, deltaY);
  await element.page().mouse.up();
}
