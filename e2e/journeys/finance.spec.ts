import { expect, test } from '../support/fixtures';
import { MARCH } from '../support/ordering';
import { createOrder, openSection } from '../support/orders';

const BINDINGS = [{ priceFen: 1250, months: [MARCH] }];

test('My account names the order that holds the escrow', async ({
  app,
  page,
  staff,
  createGrower,
}) => {
  const grower = await createGrower({ bindings: BINDINGS });
  const order = await createOrder(staff, grower, { depositFen: 30_000 });
  await staff.post(`/admin/growers/${grower.id}/prepayments`, {
    amountFen: 50_000,
  });
  await staff.post(`/admin/orders/${order.id}/payments`, {
    type: 'deposit',
    amountFen: 30_000,
  });

  await openSection({ app, page }, grower, 'account');

  const screen = page.getByTestId('account-screen');
  await expect(screen.getByTestId('account-balance')).toContainText('¥800.00');
  await expect(screen.getByTestId('account-escrow')).toContainText('¥300.00');
  await expect(screen.getByTestId('account-available')).toContainText(
    '¥500.00',
  );
  await expect(screen.getByTestId('escrow-orders')).toContainText(order.number);
  await app.checkAccessibility();
});

test("a month's total covers entries on pages that are not loaded", async ({
  app,
  page,
  staff,
  createGrower,
}) => {
  const grower = await createGrower();
  for (let count = 0; count < 60; count += 1) {
    await staff.post(`/admin/growers/${grower.id}/prepayments`, {
      amountFen: 100,
    });
  }
  await page.route(/\/ledger\?.*cursor=/, () => {});

  await openSection({ app, page }, grower, 'ledger');

  await expect(page.getByTestId('ledger-month-2025-01')).toContainText(
    'In ¥60.00',
  );
});

test('the type filter narrows the entries and the totals', async ({
  app,
  page,
  staff,
  createGrower,
}) => {
  const grower = await createGrower();
  await staff.post(`/admin/growers/${grower.id}/prepayments`, {
    amountFen: 50_000,
  });
  await staff.post(`/admin/growers/${grower.id}/refunds`, { amountFen: 1_200 });
  await openSection({ app, page }, grower, 'ledger');
  await expect(page.getByTestId('ledger-entry')).toHaveCount(2);
  await app.checkAccessibility();

  await page.getByTestId('filter-refund').click();

  await expect(page.getByTestId('ledger-entry')).toHaveText([/Refund−¥12\.00/]);
  await expect(page.getByTestId('ledger-month-2025-01')).toHaveText(
    'January 2025Out ¥12.00',
  );
});

test('a payment from the available amount shows as a move into escrow and opens its order', async ({
  app,
  page,
  staff,
  createGrower,
}) => {
  const grower = await createGrower({ bindings: BINDINGS });
  const order = await createOrder(staff, grower, { depositFen: 30_000 });
  await staff.post(`/admin/growers/${grower.id}/prepayments`, {
    amountFen: 50_000,
  });
  await staff.post(`/admin/orders/${order.id}/payments`, {
    type: 'deposit',
    amountFen: 30_000,
    source: 'available',
  });
  await openSection({ app, page }, grower, 'ledger');

  await page.getByRole('button', { name: /¥\s?300\.00.*Into escrow/ }).click();

  await expect(page.getByTestId('order-screen')).toContainText(order.number);
});

test('a monthly statement reaches the share sheet with one byte order mark', async ({
  app,
  page,
  staff,
  createGrower,
}) => {
  const grower = await createGrower();
  await staff.post(`/admin/growers/${grower.id}/prepayments`, {
    amountFen: 123_456,
  });
  await openSection({ app, page }, grower, 'ledger');

  await page.getByTestId('share-statement').click();
  await page.getByTestId('option-2025-01').click();

  await expect
    .poll(() => app.drive(({ sharing }) => sharing.getState().sharedFiles))
    .toEqual([
      {
        fileName: 'Lanyuan-statement-2025-01.csv',
        mimeType: 'text/csv',
        text: expect.stringMatching(
          /^\uFEFF"Time",.*"Prepayment","",1234\.56/s,
        ),
      },
    ]);
});

test('a statement that cannot be shared says so', async ({
  app,
  page,
  createGrower,
}) => {
  await openSection({ app, page }, await createGrower(), 'ledger');
  await app.drive(({ sharing }) => sharing.updateState({ shouldFail: true }));

  await page.getByTestId('share-statement').click();
  await page.getByTestId('option-2024-12').click();

  await expect(page.getByTestId('toast')).toContainText('could not be shared');
});
