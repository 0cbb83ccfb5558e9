import { getDemoAccount } from '../support/fixtures';
import { MARCH } from '../support/ordering';
import {
  createOrder,
  getVisible,
  openSection,
  planProduction,
} from '../support/orders';
import { defineScene, type SceneContext } from '../support/scenes';
import { defineSectionScenes } from '../support/sectionScenes';

const GROWER = getDemoAccount('qingzhou');
const LONG_NAME = '福建漳州南靖兰源蝴蝶兰标准化育苗示范基地'.repeat(2);

async function openOrder(context: SceneContext, status: string) {
  await openSection(context, GROWER, 'orders');
  await context.page
    .getByTestId('order-card')
    .filter({ hasText: status })
    .first()
    .click();
}

async function openProduction(context: SceneContext, status: string) {
  await openSection(context, GROWER, 'production-orders');
  await context.page
    .getByTestId('production-card')
    .filter({ hasText: status })
    .first()
    .click();
  await context.page.getByTestId('production-timeline').waitFor();
}

defineSectionScenes('orders', 'order-card');
defineSectionScenes('production-orders', 'production-card');

defineScene('orders-no-match', async context => {
  await openSection(context, getDemoAccount('partial'), 'orders');
  await context.page.getByTestId('filter-settled').click();
  await getVisible(context.page, 'no-match').waitFor();
});

for (const status of [
  'awaitingDeposit',
  'ready',
  'settled',
  'cancelled',
] as const) {
  defineScene(`order-${status}`, async context => {
    await openOrder(context, context.t(`orders.status.${status}`));
    await context.page.getByTestId('order-total').waitFor();
  });
}

defineScene('order-progress', async context => {
  await openOrder(context, context.t('orders.status.inProduction'));
  await context.page.getByTestId('open-request').scrollIntoViewIfNeeded();
});

defineScene('order-loading', async context => {
  await context.app.stallCalls('/orders/');
  await openOrder(context, context.t('orders.status.ready'));
});

defineScene('order-long-values', async context => {
  const grower = await context.createGrower({
    bindings: [{ priceFen: 40_000, months: [MARCH] }],
  });
  await createOrder(context.staff, grower, {
    qty: 100_000,
    depositFen: 1_200_000_000,
  });
  await openSection(context, grower, 'orders');
  await context.page.getByTestId('order-card').click();
  await context.page.getByTestId('order-total').waitFor();
});

defineScene('production-order-transferred', context =>
  openProduction(context, context.t('orders.production.status.transferred')),
);

defineScene('production-order-frozen', context =>
  openProduction(context, context.t('orders.production.frozen')),
);

defineScene('production-order-long-values', async context => {
  const grower = await context.createGrower({
    bindings: [{ priceFen: 800, months: [MARCH] }],
  });
  const order = await createOrder(context.staff, grower, { qty: 100_000 });
  await planProduction(context.staff, order, {
    labName: LONG_NAME,
    nurseryName: LONG_NAME,
  });
  await openSection(context, grower, 'production-orders');
  await context.page.getByTestId('production-card').click();
  await context.page.getByTestId('production-timeline').waitFor();
});
