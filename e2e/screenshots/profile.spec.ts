import { expect, getDemoAccount } from '../support/fixtures';
import { openMe } from '../support/orders';
import { defineScene } from '../support/scenes';

const GROWER = getDemoAccount('qingzhou');

defineScene('signed-out', async ({ app }) => {
  await app.launch();
  await app.openTab('me');
});

defineScene('full', async ({ app, page }) => {
  await openMe(app, GROWER);
  await expect(page.getByTestId('account-available')).toContainText('¥');
});

defineScene('full-end', async ({ app, page }) => {
  await openMe(app, GROWER);
  await page.getByTestId('me-sign-out').scrollIntoViewIfNeeded();
});

defineScene('labels-only', ({ app }) =>
  openMe(app, getDemoAccount('labelsonly')),
);

defineScene('loading', async ({ app }) => {
  await app.stallCalls('/summary');
  await openMe(app, GROWER);
});

defineScene('error', async ({ app, page }) => {
  await app.failCalls('/summary');
  await openMe(app, GROWER);
  await expect(page.getByTestId('account-available')).toContainText('—');
});

defineScene('offline', async ({ app, page }) => {
  await openMe(app, GROWER);
  await expect(page.getByTestId('account-available')).toContainText('¥');
  await app.setOffline(true);
});

defineScene('access-disabled', async ({ app, page }) => {
  await app.failCalls('/summary', 403, 'appAccessDisabled');
  await openMe(app, GROWER);
  await page.getByTestId('access-disabled').waitFor();
});

defineScene('long-values', async ({ app, page, staff, createGrower }) => {
  const grower = await createGrower({
    displayName: '云南嵩明高原蝴蝶兰种植专业合作社分场'.repeat(3).slice(0, 40),
  });
  await staff.post(`/admin/growers/${grower.id}/prepayments`, {
    amountFen: 4_000_000_000,
  });
  await openMe(app, grower);
  await expect(page.getByTestId('account-available')).toContainText(
    '¥40,000,000.00',
  );
});

defineScene('sign-out', async ({ app, page }) => {
  await openMe(app, GROWER);
  await page.getByTestId('me-sign-out').click();
});
