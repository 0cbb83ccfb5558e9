import { expect } from '../support/fixtures';
import { defineScene, type SceneContext } from '../support/scenes';

async function openAddresses(
  { app, page, createGrower }: SceneContext,
  hasAddress = true,
) {
  const grower = await createGrower({ hasAddress });
  if (hasAddress) {
    await grower.api.post('/addresses', {
      contact:
        '青州市黄楼街道东方花卉蝴蝶兰种植专业合作社第三生产基地智能温室收货负责人王建国',
      phone: '13800001111',
      region: '山东省 潍坊市 青州市',
      detail: '黄楼街道花卉大道 88 号，东门进第三栋温室',
    });
  }
  await app.launch({ as: grower });
  await app.openTab('me');
  await page.getByTestId('me-addresses').click();
}

defineScene('list', async context => {
  await openAddresses(context);
  await expect(context.page.getByTestId(/^address-\d/)).toHaveCount(2);
});

defineScene('empty', async context => {
  await openAddresses(context, false);
  await expect(context.page.getByTestId('addresses-empty')).toBeVisible();
});

defineScene('loading', async context => {
  await context.app.stallCalls('/addresses');
  await openAddresses(context);
});

defineScene('error', async context => {
  await context.app.failCalls('/addresses');
  await openAddresses(context);
  await expect(context.page.getByTestId('error-state')).toBeVisible();
});

defineScene('edit', async context => {
  await openAddresses(context);
  await context.page
    .getByTestId(/^address-\d/)
    .first()
    .click();
});

defineScene('form-invalid', async context => {
  await openAddresses(context);
  await context.page.getByTestId('add-address').click();
  await context.page.getByTestId('save-address').click();
});

defineScene('region', async context => {
  await openAddresses(context);
  await context.page.getByTestId('add-address').click();
  await context.page.getByTestId('address-region').click();
  await context.page.getByRole('radio', { name: '山东省' }).click();
});
