import { expect, getDemoAccount } from '../support/fixtures';
import {
  addToCart,
  CONFLICTING_OFFERS,
  createRequest,
  getBindingPath,
  MARCH,
  openFilledCart,
  openShop,
  TWO_OFFERS,
} from '../support/ordering';
import { defineScene, type SceneContext } from '../support/scenes';

async function openDemoShop({ app }: SceneContext) {
  await app.launch({ as: getDemoAccount('qingzhou') });
  await app.openTab('order');
}

async function openCart(context: SceneContext, bindings = TWO_OFFERS) {
  const grower = await context.createGrower({ bindings });
  await openFilledCart(context, grower, [5000, 2000]);
  return grower;
}

async function createGrowerWithRequest({ createGrower }: SceneContext) {
  const grower = await createGrower({ bindings: TWO_OFFERS });
  const request = await createRequest(grower, 3500);
  return {
    grower,
    request,
    launchOptions: { as: grower, path: `/requests/${request.id}` },
  };
}

defineScene('shop', async context => {
  await openDemoShop(context);
  for (const [index, qty] of ['5000', '2000'].entries()) {
    const row = context.page.getByTestId(/^shop-row-/).nth(index);
    await row.getByTestId('quantity').fill(qty);
    await row.getByTestId('add-to-cart').click();
  }
});

defineScene('shop-rules', async ({ app, page, createGrower }) => {
  const grower = await createGrower({
    bindings: [
      {
        priceFen: 10_000_000,
        months: [MARCH, '2026-01'],
        minQty: 200,
        qtyMultiple: 50,
      },
      { priceFen: null, months: [MARCH] },
      { priceFen: 980, months: [] },
    ],
  });
  await openShop(app, grower);
  await addToCart(page, grower, [400]);
  await page.getByTestId('quantity').first().fill('430');
});

defineScene('shop-filter', async context => {
  await openDemoShop(context);
  await context.page.getByTestId('shop-filter-series').click();
});

defineScene('shop-no-match', async context => {
  await openDemoShop(context);
  await context.page.getByTestId('shop-search').fill('cactus');
  await expect(context.page.getByTestId('no-match')).toBeVisible();
});

defineScene('shop-empty', async ({ app, page, createGrower }) => {
  await openShop(app, await createGrower());
  await expect(page.getByTestId('shop-empty')).toBeVisible();
});

defineScene('shop-loading', async context => {
  await context.app.stallCalls('/shop');
  await openDemoShop(context);
});

defineScene('shop-error', async context => {
  await context.app.failCalls('/shop');
  await openDemoShop(context);
  await expect(context.page.getByTestId('error-state')).toBeVisible();
});

defineScene('shop-offline', async context => {
  await openDemoShop(context);
  await expect(context.page.getByTestId('add-to-cart').first()).toBeVisible();
  await context.app.setOffline(true);
});

defineScene('shop-denied', async ({ app, createGrower }) => {
  await openShop(app, await createGrower({ permissions: ['labels'] }));
});

defineScene('cart', async context => {
  await openCart(context);
  await context.page.getByTestId(`month-${MARCH}`).click();
});

defineScene('cart-empty', async context => {
  await openDemoShop(context);
  await context.page.getByTestId('open-cart').click();
});

defineScene('cart-no-common-month', context =>
  openCart(context, CONFLICTING_OFFERS),
);

defineScene('cart-split', async context => {
  await openCart(context, CONFLICTING_OFFERS);
  await context.page.getByTestId('split-by-month').click();
  await context.page.getByTestId(`option-${MARCH}`).click();
});

defineScene('cart-changed', async context => {
  const { page, staff } = context;
  const grower = await openCart(context);
  await page.getByTestId('back').click();
  await staff.put(getBindingPath(grower, 0), {
    priceFen: 1300,
    months: [MARCH],
  });
  await staff.delete(getBindingPath(grower, 1));
  await page.getByTestId('cart-bar').click();
  await expect(page.getByTestId('cart-changes')).toBeVisible();
});

defineScene('cart-offline-unconfirmed', async context => {
  const { app, page } = context;
  await openCart(context);
  await page.getByTestId(`month-${MARCH}`).click();
  await app.drive(({ network }) =>
    network.updateState({ shouldDropResponses: true }),
  );
  await page.getByTestId('cart-submit').click();
  await expect(page.getByTestId('cart-pending')).toBeVisible();
});

defineScene('cart-large-total-undo', async context => {
  const grower = await context.createGrower({
    hasAddress: false,
    bindings: [{ priceFen: 40_000, months: [MARCH] }, TWO_OFFERS[1]],
  });
  await openFilledCart(context, grower, [100_000, 1]);
  await context.page.getByTestId('remove-line').last().click();
});

defineScene('requests', async context => {
  await openDemoShop(context);
  await context.page.getByTestId('open-requests').click();
  await expect(
    context.page.getByTestId('request-status').first(),
  ).toBeVisible();
});

defineScene('requests-loading', async context => {
  await context.app.stallCalls('/requests');
  await openDemoShop(context);
  await context.page.getByTestId('open-requests').click();
});

defineScene('requests-empty', async ({ app, page, createGrower }) => {
  await openShop(app, await createGrower());
  await page.getByTestId('open-requests').click();
  await expect(page.getByTestId('requests-empty')).toBeVisible();
});

defineScene('requests-offline-unsaved', async context => {
  await openDemoShop(context);
  await context.app.setOffline(true);
  await context.page.getByTestId('open-requests').click();
});

defineScene('request-accepted', async context => {
  const { request, launchOptions } = await createGrowerWithRequest(context);
  await context.staff.post(`/admin/requests/${request.id}/review`, {});
  await context.staff.post(`/admin/requests/${request.id}/accept`, {
    note: 'Zhangzhou No. 2 has bench space',
  });
  await context.app.launch(launchOptions);
  await expect(context.page.getByTestId('request-total')).toBeVisible();
});

defineScene('request-rejected', async context => {
  const { request, launchOptions } = await createGrowerWithRequest(context);
  await context.staff.post(`/admin/requests/${request.id}/reject`, {
    note: '三月苗床已满，建议改订四月到货。',
  });
  await context.app.launch(launchOptions);
  await expect(context.page.getByTestId('request-total')).toBeVisible();
});

defineScene('request-cancel', async context => {
  await context.app.launch(
    (await createGrowerWithRequest(context)).launchOptions,
  );
  await context.page.getByTestId('cancel-request').click();
});

defineScene('request-order-again', async context => {
  const { grower, launchOptions } = await createGrowerWithRequest(context);
  await context.staff.delete(getBindingPath(grower, 1));
  await context.app.launch(launchOptions);
  await context.page.getByTestId('order-again').click();
  await expect(context.page.getByTestId('confirm-sheet')).toBeVisible();
});

defineScene('request-loading', async ({ app }) => {
  await app.stallCalls('/requests');
  await app.launch({ as: getDemoAccount('qingzhou'), path: '/requests/1' });
});

defineScene('request-not-found', async ({ app, page }) => {
  await app.launch({
    as: getDemoAccount('qingzhou'),
    path: '/requests/999999',
  });
  await expect(page.getByTestId('error-state')).toBeVisible();
});

const LONG_NAME = '大花型深紫红绒面双梗耐寒年宵花专用蝴蝶兰'.repeat(2);

async function openShopWithLongNames(context: SceneContext) {
  await context.page.route('**/shop?*', async route => {
    const { items } = await (await route.fetch()).json();
    await route.fulfill({
      json: {
        items: items.map((item: object) => ({
          ...item,
          varietyName: LONG_NAME,
        })),
      },
    });
  });
  const grower = await context.createGrower({ bindings: TWO_OFFERS });
  await openShop(context.app, grower);
  await addToCart(context.page, grower, [100_000]);
}

defineScene('shop-long-names', openShopWithLongNames);

defineScene('cart-long-names', async context => {
  await openShopWithLongNames(context);
  await context.page.getByTestId('cart-bar').click();
  await expect(context.page.getByTestId('cart-address')).toBeVisible();
});

defineScene('crash', async context => {
  await context.page.route('**/requests', route =>
    route.fulfill({ json: { items: [{ id: '1' }] } }),
  );
  await openDemoShop(context);
  await context.page.getByTestId('open-requests').click();
  await expect(context.page.getByTestId('crash-screen')).toBeVisible();
});
