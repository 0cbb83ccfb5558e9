import type { Page } from '@playwright/test';
import { expect, test } from '../support/fixtures';
import { MARCH } from '../support/ordering';
import {
  convertRequest,
  getVisible,
  planProduction,
  type MeSection,
} from '../support/orders';

async function visitSection(
  page: Page,
  section: MeSection,
  check: () => Promise<void>,
) {
  await page.getByTestId(`me-${section}`).click();
  await check();
  while (!(await page.getByTestId('me-name').isVisible())) {
    await getVisible(page, 'back').click();
  }
}

function expectOrder(
  page: Page,
  status: string,
  { paid, dueNow }: Record<string, string>,
) {
  return visitSection(page, 'orders', async () => {
    await page.getByTestId('order-card').click();
    await expect(getVisible(page, 'order-status')).toHaveText(status);
    await expect(page.getByTestId('order-total')).toHaveText('¥12,500.00');
    await expect(page.getByTestId('order-deposit')).toContainText('¥3,750.00');
    await expect(page.getByTestId('order-balance')).toContainText('¥8,750.00');
    await expect(page.getByTestId('order-paid')).toContainText(paid);
    await expect(page.getByTestId('order-dueNow')).toContainText(dueNow);
  });
}

function expectAccount(
  page: Page,
  amounts: Record<'balance' | 'escrow' | 'available', string>,
) {
  return visitSection(page, 'account', async () => {
    for (const [name, amount] of Object.entries(amounts)) {
      await expect(getVisible(page, `account-${name}`)).toContainText(amount);
    }
  });
}

function expectProduction(page: Page, status: string, nurseryName: string) {
  return visitSection(page, 'production-orders', async () => {
    await page.getByTestId('production-card').click();
    await expect(getVisible(page, 'production-status')).toHaveText(status);
    await expect(page.getByTestId('production-nursery')).toContainText(
      nurseryName,
    );
  });
}

test('from price list to settlement, the app shows the right figures at each step', async ({
  app,
  page,
  staff,
  createGrower,
}) => {
  test.slow();
  const grower = await createGrower();

  await test.step('staff import a price list', async () => {
    const rows = [
      'account,variety,size,stage,price,months',
      `${grower.account},Crimson Festival 红韵,2.5,seedling,¥12.50,2025年3月`,
    ];
    await staff.post('/admin/imports/bindings', Buffer.from(rows.join('\r\n')));
  });

  await test.step('the grower submits a request', async () => {
    await app.launch({ as: grower });
    await app.openTab('order');
    await page.getByTestId('quantity').fill('1000');
    await page.getByTestId('add-to-cart').click();
    await page.getByTestId('cart-bar').click();
    await page.getByTestId(`month-${MARCH}`).click();
    await page.getByTestId('cart-submit').click();
    await expect(page.getByTestId('request-total')).toHaveText('¥12,500.00');
    await getVisible(page, 'back').click();
    await app.openTab('me');
  });

  const order = await test.step('staff convert it', async () => {
    const { items } = await grower.api.get('/requests');
    const converted = await convertRequest(staff, items[0].id, 375_000);
    await expect(page.getByTestId('me-orders')).toContainText('1 deposit due');
    await expectOrder(page, 'Awaiting deposit', {
      paid: '¥0.00',
      dueNow: '¥3,750.00',
    });
    return converted;
  });
  const orderPath = `/admin/orders/${order.id}`;

  await test.step('the deposit goes into escrow', async () => {
    await staff.post(`${orderPath}/payments`, {
      type: 'deposit',
      amountFen: 375_000,
    });
    await expectOrder(page, 'In production', {
      paid: '¥3,750.00',
      dueNow: '¥0.00',
    });
    await expectAccount(page, {
      balance: '¥3,750.00',
      escrow: '¥3,750.00',
      available: '¥0.00',
    });
  });

  await test.step('the plants grow and move to another nursery', async () => {
    const production = await planProduction(staff, order, {
      labName: 'Foshan Lab',
      nurseryName: 'Zhangzhou',
    });
    const productionPath = `/admin/production-orders/${production.id}`;
    await staff.post(`${productionPath}/start`, {});
    await expectProduction(page, 'Growing', 'Zhangzhou');
    await staff.post(`${productionPath}/transfer`, { nurseryName: 'Kunming' });
    await expectProduction(page, 'Transferred', 'Kunming');
    await staff.post(`${productionPath}/finish`, {});
  });

  await test.step('the balance falls due and is paid', async () => {
    await staff.post(`${orderPath}/ready`, {});
    await expectOrder(page, 'Ready to ship', {
      paid: '¥3,750.00',
      dueNow: '¥8,750.00',
    });
    await staff.post(`${orderPath}/payments`, {
      type: 'balance',
      amountFen: 875_000,
    });
    await expectAccount(page, {
      balance: '¥12,500.00',
      escrow: '¥12,500.00',
      available: '¥0.00',
    });
  });

  await test.step('the order ships', async () => {
    await staff.post(`${orderPath}/ship`, {});
    await expectOrder(page, 'Shipped', { paid: '¥12,500.00', dueNow: '¥0.00' });
  });

  await test.step('settlement empties the escrow', async () => {
    await staff.post(`${orderPath}/settle`, {
      shares: [
        { party: 'lab', name: 'Foshan Lab', amountFen: 300_000 },
        { party: 'nursery', name: 'Kunming', amountFen: 800_000 },
        { party: 'platform', name: 'Lanyuan', amountFen: 150_000 },
      ],
    });
    await expectOrder(page, 'Settled', { paid: '¥12,500.00', dueNow: '¥0.00' });
    await expectAccount(page, {
      balance: '¥0.00',
      escrow: '¥0.00',
      available: '¥0.00',
    });
    await page.getByTestId('me-ledger').click();
    await expect(page.getByTestId('ledger-entry')).toContainText([
      'Settlement−¥12,500.00',
      'Balance payment+¥8,750.00',
      'Deposit+¥3,750.00',
    ]);
    await expect(page.getByTestId('ledger-month-2025-01')).toContainText(
      'In ¥12,500.00 · Out ¥12,500.00',
    );
  });
});
