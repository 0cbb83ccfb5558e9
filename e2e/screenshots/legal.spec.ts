import { expect } from '../support/fixtures';
import { defineScene } from '../support/scenes';

defineScene('consent', async ({ app, page }) => {
  await app.launch({ consent: 'undecided' });
  await expect(page.getByTestId('consent-sheet')).toBeVisible();
});

defineScene('consent-policy', async ({ app, page }) => {
  await app.launch({ consent: 'undecided' });
  await page.getByTestId('consent-privacy').click();
});

for (const name of ['privacy', 'terms']) {
  defineScene(name, async ({ app, page }) => {
    await app.launch();
    await app.openTab('order');
    await page.getByTestId(`sign-in-${name}`).click();
    await expect(page.getByTestId(`${name}-screen`)).toBeVisible();
  });
}
