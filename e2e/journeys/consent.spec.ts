import { createCupCode, typeCupCode } from '../support/cupCodes';
import { expect, test } from '../support/fixtures';

test('the policy can be read before deciding', async ({ app, page }) => {
  await app.launch({ consent: 'undecided' });
  await app.checkAccessibility();
  await page.getByTestId('consent-privacy').click();
  await expect(page.getByTestId('consent-document')).toContainText(
    'Google ML Kit',
  );
  await page.getByTestId('consent-back').click();
  await expect(page.getByTestId('consent-agree')).toBeVisible();
});

test('declining allows typed verification and keeps the camera off', async ({
  app,
  page,
  staff,
}) => {
  await app.launch({ consent: 'undecided' });
  await page.getByTestId('consent-decline').click();
  await app.openTab('verify');
  await expect(page.getByTestId('camera-consent')).toBeVisible();
  expect(await app.drive(({ camera }) => camera.getState().isActive)).toBe(
    false,
  );
  await typeCupCode(page, await createCupCode(staff));
  await expect(page.getByTestId('verdict-genuine')).toBeVisible();
});

test('a decision is not asked for again after a restart', async ({
  app,
  page,
}) => {
  await app.launch({ consent: 'undecided' });
  await page.getByTestId('consent-decline').click();
  await app.restart();
  await expect(page.getByTestId('series-card').first()).toBeVisible();
  await expect(page.getByTestId('consent-sheet')).toHaveCount(0);
});

test('the map starts only after consent', async ({ app, page }) => {
  await app.launch({ consent: 'declined' });
  await page.getByTestId('catalogue-contact').click();
  await page.getByTestId('contact-show-map').click();
  await expect(page.getByTestId('contact-map')).toHaveCount(0);
  await page.getByTestId('consent-agree').click();
  await expect(page.getByTestId('contact-map')).toBeVisible();
});

test('withdrawing consent turns the camera off', async ({ app, page }) => {
  await app.launch();
  await app.openTab('order');
  await page.getByTestId('sign-in-privacy').click();
  await page.getByTestId('consent-withdraw').click();
  await page.getByTestId('privacy-screen').getByTestId('back').click();
  await app.openTab('verify');
  await expect(page.getByTestId('camera-consent')).toBeVisible();
});

test('the terms read offline', async ({ app, page }) => {
  await app.launch({
    prepare: ({ network }) => network.updateState({ isConnected: false }),
  });
  await app.openTab('order');
  await page.getByTestId('sign-in-terms').click();
  await expect(page.getByTestId('terms-screen')).toContainText(
    'Variety rights',
  );
  await app.checkAccessibility();
});
