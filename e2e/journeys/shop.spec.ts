import { expect, getDemoAccount, test } from '../support/fixtures';
import {
  addToCart,
  getShopRow,
  MARCH,
  openShop,
  TWO_OFFERS,
} from '../support/ordering';

const ROW_ID = /^shop-row-/;

test('acceptance check 3: a spec without a price shows "No quote" and cannot be added', async ({
  app,
  page,
  createGrower,
}) => {
  const grower = await createGrower({
    bindings: [{ priceFen: null, months: [MARCH] }, ...TWO_OFFERS],
  });
  await openShop(app, grower);

  const row = getShopRow(page, grower, 0);
  await expect(row).toContainText('No quote');
  await expect(row.getByTestId('add-to-cart')).toBeDisabled();
  await app.checkAccessibility();
});

test('a grower without bindings is told to ask the manager', async ({
  app,
  page,
  createGrower,
}) => {
  await openShop(app, await createGrower());

  await expect(page.getByTestId('shop-empty')).toContainText(
    'Ask your manager to enable varieties',
  );
});

test('full-width and grouped digits are read as a quantity', async ({
  app,
  page,
  createGrower,
}) => {
  const grower = await createGrower({ bindings: TWO_OFFERS });
  await openShop(app, grower);

  await addToCart(page, grower, ['５０００', '5,000']);

  await expect(page.getByTestId('cart-bar')).toContainText('¥102,500.00');
});

test('the stepper starts at the minimum and moves by trays', async ({
  app,
  page,
  createGrower,
}) => {
  const grower = await createGrower({
    bindings: [
      { priceFen: 500, months: [MARCH], minQty: 200, qtyMultiple: 50 },
    ],
  });
  await openShop(app, grower);
  const row = getShopRow(page, grower, 0);

  await expect(row.getByTestId('quantity-decrease')).toBeDisabled();
  await row.getByTestId('quantity-increase').click();

  await expect(row.getByTestId('quantity')).toHaveValue('250');
});

for (const [text, expectedMessage] of [
  ['100', 'The minimum is 200.'],
  ['230', 'Order whole trays of 50.'],
  ['100050', 'The maximum is 100,000.'],
  ['2.5', 'Enter a whole number.'],
]) {
  test(`the quantity ${text} is explained and cannot be added`, async ({
    app,
    page,
    createGrower,
  }) => {
    const grower = await createGrower({
      bindings: [
        { priceFen: 500, months: [MARCH], minQty: 200, qtyMultiple: 50 },
      ],
    });
    await openShop(app, grower);

    await page.getByTestId('quantity').fill(text);

    await expect(page.getByTestId('quantity-error')).toHaveText(
      expectedMessage,
    );
    await expect(page.getByTestId('add-to-cart')).toBeDisabled();
  });
}

test.describe('with the demo shop', () => {
  test.beforeEach(async ({ app }) => {
    await app.launch({ as: getDemoAccount('qingzhou') });
    await app.openTab('order');
  });

  for (const [filter, option, expectedText] of [
    ['size', '3.5', '3.5″'],
    ['stage', 'flask', 'Flask'],
    ['month', '2025-08', 'Aug'],
  ]) {
    test(`the ${filter} filter leaves only matching rows`, async ({ page }) => {
      await page.getByTestId(`shop-filter-${filter}`).click();
      await page.getByTestId(`option-${option}`).click();

      await expect(page.getByTestId(ROW_ID).first()).toContainText(
        expectedText,
      );
      await expect(
        page.getByTestId(ROW_ID).filter({ hasNotText: expectedText }),
      ).toHaveCount(0);
    });
  }

  test('the series filter leaves only that series', async ({ page }) => {
    await page.getByTestId('shop-filter-series').click();
    await page.getByRole('radio', { name: /Snow/ }).click();

    await expect(page.getByTestId('shop-list')).toContainText('Snow Ruby');
    await expect(page.getByTestId('shop-list')).not.toContainText(
      'Crimson Festival',
    );
  });

  test('search finds a variety by name', async ({ page }) => {
    await page.getByTestId('shop-search').fill(' snow RUBY ');

    await expect(page.getByTestId(ROW_ID).first()).toContainText('Snow Ruby');
    await expect(
      page.getByTestId(ROW_ID).filter({ hasNotText: 'Snow Ruby' }),
    ).toHaveCount(0);
  });

  test('a search without a match offers to show everything', async ({
    page,
  }) => {
    await page.getByTestId('shop-search').fill('cactus');
    await page.getByTestId('no-match-action').click();

    await expect(page.getByTestId('shop-search')).toHaveValue('');
    await expect(page.getByTestId(ROW_ID).first()).toBeVisible();
  });
});

test('Shop is readable offline after a restart', async ({
  app,
  page,
  createGrower,
}) => {
  const grower = await createGrower({ bindings: TWO_OFFERS });
  await openShop(app, grower);
  await expect(getShopRow(page, grower, 0)).toBeVisible();

  await app.setOffline(true);
  await app.restart();
  await app.openTab('order');

  await expect(getShopRow(page, grower, 0)).toContainText('¥12.50');
  await expect(
    page.getByTestId('shop-screen').getByTestId('offline-banner'),
  ).toContainText('saved at');
});

test('a failed load offers Retry', async ({ app, page, createGrower }) => {
  const grower = await createGrower({ bindings: TWO_OFFERS });
  await app.failCalls('/shop');
  await openShop(app, grower);
  await expect(page.getByTestId('error-state')).toBeVisible();

  await app.restoreCalls();
  await page.getByTestId('retry').click();

  await expect(getShopRow(page, grower, 0)).toBeVisible();
});
