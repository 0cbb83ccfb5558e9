import { createSession } from '../support/api';
import { expect, test } from '../support/fixtures';
import { openFromMe, WITH_BINDING } from '../support/messaging';
import { createRequest } from '../support/ordering';

test('a visitor chooses theme and language, which survive a restart', async ({
  app,
  page,
}) => {
  await app.launch();
  await openFromMe(app, page, 'me-settings');
  await app.checkAccessibility();

  await page.getByTestId('settings-theme-dark').click();
  await page.getByTestId('settings-language-zh').click();
  await app.restart();
  await openFromMe(app, page, 'me-settings');

  const screen = page.getByTestId('settings-screen');
  await expect(screen).toContainText('外观');
  await expect(screen).toHaveCSS('background-color', 'rgb(18, 16, 19)');
});

test('consent is withdrawn after a confirmation', async ({ app, page }) => {
  await app.launch();
  await openFromMe(app, page, 'me-settings');
  const consentSwitch = page.getByTestId('settings-consent');

  await consentSwitch.click();
  await expect(consentSwitch).toBeChecked();
  await page.getByTestId('confirm-accept').click();

  await expect(consentSwitch).not.toBeChecked();
});

test('a grower changes the password after mistyping the current one', async ({
  app,
  page,
  createGrower,
}) => {
  const grower = await createGrower();
  await app.launch({ as: grower });
  await openFromMe(app, page, 'me-settings');
  await page.getByTestId('settings-change-password').click();
  await page.getByTestId('change-password-current').fill('mistyped');
  await page.getByTestId('change-password-new').fill('another password');
  await page.getByTestId('change-password-submit').click();
  await expect(page.getByTestId('change-password-current-error')).toBeVisible();
  await app.checkAccessibility();

  await page.getByTestId('change-password-current').fill(grower.password);
  await page.getByTestId('change-password-submit').click();

  await expect(page.getByTestId('toast')).toContainText('Password changed');
  await expect(page.getByTestId('settings-change-password')).toBeVisible();
  const session = createSession({ ...grower, password: 'another password' });
  await expect(session).resolves.toHaveProperty('token');
});

test('deletion explains what blocks it until that is resolved', async ({
  app,
  page,
  createGrower,
}) => {
  const grower = await createGrower(WITH_BINDING);
  const request = await createRequest(grower);
  await app.launch({ as: grower });
  await openFromMe(app, page, 'me-settings');
  await page.getByTestId('settings-delete-account').click();
  await expect(page.getByText('1 request in progress')).toBeVisible();
  await expect(page.getByTestId('delete-account-submit')).toBeHidden();
  await app.checkAccessibility();

  await grower.api.post(`/requests/${request.id}/cancel`);

  await expect(page.getByTestId('delete-account-submit')).toBeVisible();
});

test('deletion erases the account on the server and on the phone', async ({
  app,
  page,
  createGrower,
}) => {
  const grower = await createGrower(WITH_BINDING);
  const readStorage = () => page.evaluate(() => JSON.stringify(localStorage));
  await app.launch({ as: grower });
  await app.openTab('order');
  await page.getByTestId('add-to-cart').click();
  await expect.poll(readStorage).toContain('priceFen');
  await openFromMe(app, page, 'me-settings');
  await page.getByTestId('settings-delete-account').click();

  await page.getByTestId('delete-account-password').fill(grower.password);
  await app.checkAccessibility();
  await page.getByTestId('delete-account-submit').click();
  await page.getByTestId('confirm-accept').click();

  await expect(page.getByTestId('me-sign-in')).toBeVisible();
  await expect(createSession(grower)).rejects.toThrow('401');
  await expect
    .poll(readStorage)
    .not.toMatch(new RegExp(`${grower.account}|${grower.phone}|priceFen`));
});
