import type { Page } from '@playwright/test';
import { decodeQr, isBlack } from '../../__tests__/labels/decodeQr';
import type { AppDriver } from '../support/AppDriver';
import { expect, test as base } from '../support/fixtures';
import {
  createRecord,
  drag,
  getCentre,
  LABEL_FIELDS,
  launchLabels,
  openLabels,
  startDrag,
} from '../support/labels';

const test = base.extend<{
  launch(options?: Parameters<typeof launchLabels>[1]): Promise<void>;
}>({
  launch: ({ page, app, createGrower }, provide) =>
    provide(options => launchLabels({ page, app, createGrower }, options)),
});

const DEFAULT_QR_POSITION = 'QR code, 31 mm from the left, 10 mm from the top';

function getPrintedLabels(app: AppDriver, printerIndex = 0) {
  return app.drive(
    ({ printer }, index) => printer.printers[index]!.labels,
    printerIndex,
  );
}

async function waitUntilConnected(page: Page) {
  await expect(page.getByTestId('printer-status')).toHaveText('Connected');
}

async function waitUntilPrinted(page: Page) {
  await expect(page.getByTestId('toast')).toContainText('sent to the printer', {
    timeout: 30_000,
  });
}

/** Returns the brightness of each pixel of the canvas, row by row. */
async function readCanvasPixels(page: Page) {
  const canvas = page.getByTestId('label-canvas');
  const screenshot = await canvas.screenshot({ scale: 'css' });
  return page.evaluate(async base64 => {
    const image = new Image();
    image.src = `data:image/png;base64,${base64}`;
    await image.decode();
    const context = new OffscreenCanvas(400, 240).getContext('2d')!;
    context.drawImage(image, 0, 0);
    const { data } = context.getImageData(0, 0, 400, 240);
    return data.filter((_, index) => index % 4 === 0);
  }, screenshot.toString('base64'));
}

test.describe('the layout', () => {
  test('acceptance check 10: a locked layout ignores a drag, and a moved element stays after a restart', async ({
    page,
    app,
    launch,
  }) => {
    await launch({ draft: null });
    const qr = page.getByTestId('label-element-qr');
    const start = await getCentre(qr);

    await page.getByRole('button', { name: 'Lock', exact: true }).click();
    await startDrag(qr, -60, 20);
    expect(await getCentre(qr)).toEqual(start);
    await page.mouse.up();
    await expect(qr).toHaveAccessibleName(DEFAULT_QR_POSITION);

    await page.getByRole('button', { name: 'Unlock' }).click();
    await drag(qr, -60, 20);
    const movedPosition = 'QR code, 21 mm from the left, 6 mm from the top';
    await expect(qr).toHaveAccessibleName(movedPosition);

    await app.restart();
    await openLabels(page, app);
    await expect(qr).toHaveAccessibleName(movedPosition);
    expect((await getCentre(qr)).x).toBeCloseTo(start.x - 60, 0);
  });

  test('a dragged element grows to 1.1, floats 40 pt above the finger and drops where it is shown', async ({
    page,
    launch,
  }) => {
    await launch();
    const qr = page.getByTestId('label-element-qr');
    const getWidth = async () => (await qr.boundingBox())!.width;
    const start = await getCentre(qr);
    const startWidth = await getWidth();

    await startDrag(qr, -30, 10);
    await expect.poll(getWidth).toBeCloseTo(startWidth * 1.1, 1);
    const shown = await getCentre(qr);
    expect(shown.y).toBeCloseTo(start.y + 10 - 40, 0);

    await page.mouse.up();
    await expect.poll(getWidth).toBeCloseTo(startWidth, 1);
    expect((await getCentre(qr)).y).toBeCloseTo(shown.y, 1);
  });

  test('an element stops at the edge, an overlap is named and Reset restores the defaults', async ({
    page,
    launch,
  }) => {
    await launch();
    const qr = page.getByTestId('label-element-qr');
    await drag(qr, -260, -200);
    await expect(qr).toHaveAccessibleName(
      'QR code, 2 mm from the left, 2 mm from the top',
    );
    await expect(page.getByTestId('label-overlap')).toContainText(
      'Production number, Date, Stage, Employee number, QR code',
    );

    await page.getByTestId('label-reset').click();
    await expect(qr).toHaveAccessibleName(DEFAULT_QR_POSITION);
    await expect(page.getByTestId('label-overlap')).toBeHidden();
  });

  test('an element moves by 0.5 mm with the position buttons', async ({
    page,
    app,
    launch,
  }) => {
    await launch();
    await page.getByRole('button', { name: 'Adjust' }).click();
    await page.getByTestId('label-position-element-qr').click();
    await page.getByTestId('label-position-y-decrease').click();
    await expect(page.getByTestId('label-element-qr')).toHaveAccessibleName(
      'QR code, 31 mm from the left, 9 mm from the top',
    );
    await app.checkAccessibility();
  });

  test('the printed bitmap matches the canvas', async ({
    page,
    app,
    launch,
  }) => {
    // At this window width and a preview width of 100%, a pixel is a dot.
    await page.setViewportSize({ width: 456, height: 900 });
    await launch();
    await page.getByTestId('label-settings').click();
    await page.getByTestId('label-preview-width-increase').click();
    await page.getByTestId('label-qr-caption').click();
    await page.getByTestId('label-border').click();
    await app.checkAccessibility();
    await page.getByTestId('label-settings-done').click();
    await drag(page.getByTestId('label-element-medium'), 40, 40);
    await page.getByTestId('print').click();
    await waitUntilPrinted(page);

    const [{ bitmap }] = await getPrintedLabels(app);
    const differences = (await readCanvasPixels(page)).filter(
      (brightness, index) => {
        const isInk = isBlack(bitmap, index % 400, Math.floor(index / 400));
        return isInk ? brightness > 200 : brightness < 55;
      },
    );
    // A gap narrower than a dot is white in the bitmap and dark when antialiased.
    // There are a few of those; a shift by one dot differs in over a thousand pixels.
    expect(differences.length).toBeLessThan(20);
  });
});

test.describe('printing', () => {
  test('a grower fills the form, connects a printer and prints 24 labels', async ({
    page,
    app,
    launch,
  }) => {
    await launch({ draft: null, hasPrinter: false });
    await page.getByTestId('print').click();
    await expect(
      page.getByTestId('label-field-productionNo-error'),
    ).toBeVisible();
    await page.getByTestId('label-field-productionNo').fill('Ｐ2501-0412 ');
    await page.getByTestId('label-field-stage').click();
    await page.getByRole('radio', { name: 'Seedling' }).click();
    await app.checkAccessibility();

    await page.getByTestId('print').click();
    await expect(page.getByTestId('printer-tspl-printer')).toContainText(
      'Strong signal',
    );
    await page.getByTestId('printer-tspl-printer').click();
    await expect(page.getByTestId('selected-printer-status')).toHaveText(
      'Connected',
    );
    await app.checkAccessibility();
    await page.getByTestId('printers-done').click();

    await page.getByTestId('print-copies').fill('24');
    await page.getByRole('button', { name: 'Print 24 labels' }).dblclick();
    await waitUntilPrinted(page);
    const labels = await getPrintedLabels(app);
    expect(labels.map(label => label.copies)).toEqual([24]);
    expect(decodeQr(labels[0].bitmap)).toBe('P2501-0412');

    await page.getByTestId('open-print-history').click();
    await expect(page.getByTestId(/^print-record-/)).toHaveText([
      /P2501-0412Printed24 labels · Seedling/,
    ]);
  });

  test('a character that the font lacks is named at its field and stops the print', async ({
    page,
    app,
    launch,
  }) => {
    await launch();
    await page.getByTestId('label-field-medium').fill('水苔🌱');
    await expect(page.getByTestId('label-field-medium-error')).toHaveText(
      'These cannot be printed: 🌱',
    );
    await page.getByTestId('print').click();
    await expect(page.getByTestId('label-field-medium')).toBeFocused();
    expect(await getPrintedLabels(app)).toEqual([]);
  });

  test('0 and 100 copies are refused with the reason', async ({
    page,
    launch,
  }) => {
    await launch();
    for (const copies of ['0', '100']) {
      await page.getByTestId('print-copies').fill(copies);
      await expect(page.getByTestId('print')).toBeDisabled();
      await expect(page.getByTestId('footer-hint')).toHaveText(
        'Enter 1 to 99 copies.',
      );
    }
  });

  test('a disconnect marks the record failed, and Retry prints a correct label', async ({
    page,
    app,
    launch,
  }) => {
    await launch({
      prepare: ({ printer }) =>
        printer.printers[0].configure({ disconnectAtChunk: 5 }),
    });
    await page.getByTestId('print').click();
    await expect(page.getByTestId('toast')).toContainText('disconnected');
    await page.getByRole('button', { name: 'Retry' }).click();
    await waitUntilPrinted(page);

    const labels = await getPrintedLabels(app);
    expect(labels.map(label => decodeQr(label.bitmap))).toEqual([
      LABEL_FIELDS.productionNo,
    ]);
    await page.getByTestId('open-print-history').click();
    await expect(page.getByTestId(/^print-record-/)).toHaveText([
      /Printed/,
      /Failed/,
    ]);
  });

  test('Cancel stops a job, prints nothing and leaves no record', async ({
    page,
    app,
    launch,
  }) => {
    await launch({
      prepare: ({ printer }) =>
        printer.printers[0].configure({ bytesPerMs: 0.3 }),
    });
    await page.getByTestId('print').click();
    await expect(page.getByTestId('print-progress')).toContainText('Sending');
    await page.getByTestId('print-cancel').click();
    await app.checkAccessibility();
    await app.drive(({ printer }) =>
      printer.printers[0].configure({ bytesPerMs: 12 }),
    );

    await expect(page.getByTestId('toast')).toContainText(
      'Nothing was printed',
      { timeout: 30_000 },
    );
    expect(await getPrintedLabels(app)).toEqual([]);
    await page.getByTestId('open-print-history').click();
    await expect(page.getByTestId('history-empty')).toBeVisible();
  });

  test('an empty roll is reported', async ({ page, launch }) => {
    await launch({
      prepare: ({ printer }) =>
        printer.printers[0].configure({ remainingLabelCount: 0 }),
    });
    await page.getByTestId('print').click();
    await expect(page.getByTestId('toast')).toContainText('out of paper');
  });

  test('labels print offline after the token has expired', async ({
    page,
    app,
    launch,
  }) => {
    await launch();
    await app.setOffline(true);
    await page.clock.setSystemTime('2025-02-01T02:00:00Z');
    await app.restart();
    await openLabels(page, app);
    await expect(
      page.getByTestId('labels-screen').getByTestId('offline-banner'),
    ).toBeVisible();
    expect(await page.evaluate(() => new Date().toISOString())).toContain(
      '2025-02-01',
    );

    await page.getByTestId('print').click();
    await waitUntilPrinted(page);
    expect(await getPrintedLabels(app)).toHaveLength(1);
  });
});

test.describe('printers', () => {
  test('a CPCL printer keeps its settings and is reconnected after a restart', async ({
    page,
    app,
    launch,
  }) => {
    await launch({ hasPrinter: false });
    await page.getByTestId('open-printers').click();
    await page.getByTestId('printer-cpcl-printer').click();
    await page.getByTestId('printer-settings').click();
    await page.getByTestId('printer-language-cpcl').click();
    await page.getByTestId('printer-darkness-dark').click();
    await app.checkAccessibility();

    await app.restart();
    await openLabels(page, app);
    await waitUntilConnected(page);
    await page.getByTestId('open-printers').click();
    await page.getByTestId('print-test-label').click();
    await waitUntilPrinted(page);
    const [label] = await getPrintedLabels(app, 1);
    expect([decodeQr(label.bitmap), label.darkness]).toEqual([
      'LANYUAN TEST',
      3,
    ]);
  });

  for (const [action, testIds] of [
    ['Disconnect', ['open-printers', 'disconnect-printer']],
    ['leaving the screen', ['back']],
  ] as const) {
    test(`${action} frees the printer for other phones`, async ({
      page,
      app,
      launch,
    }) => {
      await launch();
      await waitUntilConnected(page);
      for (const testId of testIds) {
        await page.getByTestId(testId).click();
      }
      await expect
        .poll(() => app.drive(({ printer }) => printer.printers[0].isConnected))
        .toBe(false);
    });
  }

  test('Bluetooth denied links to the settings, and the scan starts on return', async ({
    page,
    app,
    launch,
  }) => {
    await launch({
      hasPrinter: false,
      prepare: ({ permissions }) =>
        permissions.setStatus('bluetooth', 'blocked'),
    });
    await page.getByTestId('open-printers').click();
    await expect(page.getByTestId('bluetooth-problem')).toContainText(
      'not allowed',
    );
    await page.getByTestId('bluetooth-settings').click();
    expect(
      await app.drive(
        ({ permissions }) => permissions.getState().settingsOpenCount,
      ),
    ).toBe(1);

    await app.drive(({ permissions }) =>
      permissions.setStatus('bluetooth', 'granted'),
    );
    await app.switchAwayAndBack();
    await expect(page.getByTestId('printer-tspl-printer')).toBeVisible();
  });

  test('the first scan gives its reason before the permission prompt', async ({
    page,
    launch,
  }) => {
    await launch({
      hasPrinter: false,
      prepare: ({ permissions }) =>
        permissions.setStatus('bluetooth', 'undetermined'),
    });
    await page.getByTestId('open-printers').click();
    await expect(page.getByTestId('confirm-sheet')).toContainText(
      'Use Bluetooth?',
    );
    await page.getByTestId('confirm-accept').click();
    await expect(page.getByTestId('printer-tspl-printer')).toBeVisible();
  });

  test('Bluetooth off prompts with a settings link on Print', async ({
    page,
    app,
    launch,
  }) => {
    await launch({ prepare: ({ printer }) => printer.setState('off') });
    await page.getByTestId('print').click();
    await expect(page.getByTestId('confirm-sheet')).toContainText(
      'Bluetooth is off',
    );
    await page.getByRole('button', { name: 'Open settings' }).click();
    expect(
      await app.drive(({ printer }) => printer.openedSettingsPages),
    ).toEqual(['bluetooth']);
  });

  test('the scan starts when Bluetooth is switched on', async ({
    page,
    app,
    launch,
  }) => {
    await launch({
      hasPrinter: false,
      prepare: ({ printer }) => printer.setState('off'),
    });
    await page.getByTestId('open-printers').click();
    await expect(page.getByTestId('bluetooth-problem')).toContainText(
      'Bluetooth is off',
    );
    await app.drive(({ printer }) => printer.setState('on'));
    await expect(page.getByTestId('printer-tspl-printer')).toBeVisible();
  });
});

test.describe('the history', () => {
  const history = [0, 1, 2].map(createRecord);

  test('acceptance check 11: Clear and a confirmation empty a history of 3 records', async ({
    page,
    app,
    launch,
  }) => {
    await launch({ history });
    await page.getByTestId('open-print-history').click();
    const records = page.getByTestId(/^print-record-/);
    await app.checkAccessibility();
    await page.getByTestId('clear-history').click();
    await page.getByTestId('confirm-cancel').click();
    await expect(records).toHaveCount(3);

    await page.getByTestId('clear-history').click();
    await page.getByTestId('confirm-accept').click();
    await expect(records).toHaveCount(0);
    await expect(page.getByTestId('history-empty')).toBeVisible();
  });

  test('a record prints again with its own text and copies', async ({
    page,
    app,
    launch,
  }) => {
    await launch({ history });
    await page.getByTestId('open-print-history').click();
    await page.getByTestId('print-record-2').click();
    await page.getByTestId('reprint').click();
    await waitUntilPrinted(page);
    const [label] = await getPrintedLabels(app);
    expect([decodeQr(label.bitmap), label.copies]).toEqual(['P2501-0408', 22]);
  });

  test('recent values are offered at a field', async ({ page, launch }) => {
    await launch({ history });
    await page.getByTestId('label-field-productionNo').click();
    await page.getByRole('radio', { name: 'P2501-0409' }).click();
    await expect(page.getByTestId('label-field-productionNo')).toHaveValue(
      'P2501-0409',
    );
  });
});
