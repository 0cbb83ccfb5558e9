import { expect, getDemoAccount, test } from '../support/fixtures';
import { MARCH } from '../support/ordering';
import {
  createOrder,
  getVisible,
  openMe,
  openSection,
  planProduction,
} from '../support/orders';

const BINDINGS = [{ priceFen: 1250, months: [MARCH] }];

test('the state filter narrows My orders', async ({ app, page }) => {
  await openSection({ app, page }, getDemoAccount('qingzhou'), 'orders');
  await expect(page.getByTestId('order-card').first()).toBeVisible();
  await app.checkAccessibility();

  await page.getByTestId('filter-cancelled').click();

  await expect(page.getByTestId('order-status')).toHaveText(['Cancelled']);
});

test('the state filter narrows My production orders', async ({
  app,
  page,
  staff,
  createGrower,
}) => {
  const grower = await createGrower({ bindings: BINDINGS });
  await planProduction(staff, await createOrder(staff, grower));
  await openSection({ app, page }, grower, 'production-orders');
  await expect(page.getByTestId('production-status')).toHaveText(['Planned']);
  await app.checkAccessibility();

  await page.getByTestId('filter-done').click();

  await expect(page.getByTestId('no-match')).toBeVisible();
});

test('a production order links to its order, and the order to its request', async ({
  app,
  page,
  staff,
  createGrower,
}) => {
  const grower = await createGrower({ bindings: BINDINGS });
  const order = await createOrder(staff, grower);
  await planProduction(staff, order);
  await openSection({ app, page }, grower, 'production-orders');

  await page.getByTestId('production-card').click();
  await page.getByTestId('open-order').waitFor();
  await app.checkAccessibility();
  await page.getByTestId('open-order').click();
  await expect(page.getByTestId('order-screen')).toContainText(
    order.requestNumber,
  );
  await app.checkAccessibility();
  await getVisible(page, 'open-request').click();

  await expect(page.getByTestId('request-screen')).toContainText(
    order.requestNumber,
  );
});

test('Print labels fills in the production number', async ({
  app,
  page,
  staff,
  createGrower,
}) => {
  const grower = await createGrower({ bindings: BINDINGS });
  const production = await planProduction(
    staff,
    await createOrder(staff, grower),
  );
  await openSection({ app, page }, grower, 'production-orders');

  await page.getByTestId('production-card').click();
  await page.getByTestId('print-labels').click();

  await expect(
    page.getByRole('textbox', { name: 'Production number' }),
  ).toHaveValue(production.number);
});

test('the production of a cancelled order says that it is frozen', async ({
  app,
  page,
  staff,
  createGrower,
}) => {
  const grower = await createGrower({ bindings: BINDINGS });
  const order = await createOrder(staff, grower);
  await planProduction(staff, order);
  await staff.post(`/admin/orders/${order.id}/cancel`, {
    note: 'Ordered twice',
  });
  await openSection({ app, page }, grower, 'production-orders');

  await page.getByTestId('production-card').click();

  await expect(page.getByTestId('frozen-notice')).toContainText(order.number);
  await expect(page.getByTestId('print-labels')).toBeHidden();
});

test('offline, a production order that was never opened can print its labels', async ({
  app,
  page,
}) => {
  await openSection(
    { app, page },
    getDemoAccount('qingzhou'),
    'production-orders',
  );
  await page.getByTestId('production-card').first().waitFor();
  await app.setOffline(true);

  await page.getByTestId('production-card').first().click();

  await expect(page.getByTestId('production-timeline')).toContainText(
    'Planned at',
  );
  await expect(page.getByTestId('print-labels')).toBeEnabled();
});

test('offline, an order that was never opened shows what is due', async ({
  app,
  page,
}) => {
  await openSection({ app, page }, getDemoAccount('qingzhou'), 'orders');
  await page.getByTestId('order-card').first().waitFor();
  await app.setOffline(true);

  await page.getByTestId('order-card').first().click();

  await expect(page.getByTestId('order-dueNow')).toContainText('¥32,340.00');
});

test('every section is readable after an offline restart', async ({
  app,
  page,
}) => {
  async function visitSections() {
    for (const [section, contentTestId] of [
      ['orders', 'order-card'],
      ['production-orders', 'production-card'],
      ['account', 'escrow-orders'],
      ['ledger', 'ledger-entry'],
    ]) {
      await page.getByTestId(`me-${section}`).click();
      await expect(page.getByTestId(contentTestId).first()).toBeVisible();
      await getVisible(page, 'back').click();
    }
  }
  await openMe(app, getDemoAccount('qingzhou'));
  await visitSections();

  await app.setOffline(true);
  await app.restart();
  await app.openTab('me');

  await expect(page.getByTestId('account-available')).toContainText('¥');
  await visitSections();
});
