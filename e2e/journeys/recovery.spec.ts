import type { Page } from '@playwright/test';
import { expect, test } from '../support/fixtures';
import { getSignInForm } from '../support/ordering';
import { openFromMe, receiveSmsCode } from '../support/messaging';

const NEW_PASSWORD = '蝴蝶兰 2025 new';

async function submitPassword(page: Page, password: string) {
  await getSignInForm(page).getByTestId('sign-in-password').fill(password);
  await Promise.all([
    page.waitForResponse(
      response =>
        response.url().endsWith('/auth/login') &&
        response.request().method() === 'POST',
    ),
    getSignInForm(page).getByTestId('sign-in-submit').click(),
  ]);
}

async function resetPassword(page: Page, phone: string) {
  await page.getByTestId('sign-in-reset-password').click();
  const { code } = await receiveSmsCode(page, phone);
  await page.getByTestId('recovery-code-0').fill(code);
  await page.getByTestId('reset-password-new').fill(NEW_PASSWORD);
  await page.getByTestId('reset-password-submit').click();
  await expect(page.getByTestId('toast')).toContainText('Password reset');
}

test('a grower resets the password and reaches the screen they came for', async ({
  app,
  page,
  createGrower,
}) => {
  const grower = await createGrower();
  await app.launch();
  await app.openTab('order');

  await resetPassword(page, grower.phone);
  await expect(getSignInForm(page).getByTestId('sign-in-account')).toHaveValue(
    grower.account,
  );
  await submitPassword(page, NEW_PASSWORD);

  await expect(page.getByTestId('shop-screen')).toBeVisible();
});

test('a reset lifts the sign-in lock', async ({ app, page, createGrower }) => {
  const grower = await createGrower();
  await app.launch();
  await openFromMe(app, page, 'me-sign-in');
  await getSignInForm(page).getByTestId('sign-in-account').fill(grower.account);
  for (let attempt = 0; attempt < 5; attempt += 1) {
    await submitPassword(page, 'wrong');
  }
  await expect(getSignInForm(page).getByTestId('sign-in-lock')).toBeVisible();

  await resetPassword(page, grower.phone);
  await submitPassword(page, NEW_PASSWORD);

  await expect(page.getByTestId('me-name')).toHaveText(grower.displayName);
});

test('a grower recovers the account name by pasting the whole SMS', async ({
  app,
  page,
  createGrower,
}) => {
  const grower = await createGrower();
  await app.launch();
  await app.openTab('order');
  await page.getByTestId('sign-in-recover-account').click();

  const { text } = await receiveSmsCode(page, grower.phone);
  await page.getByTestId('recovery-code-0').fill(text);
  await page.getByTestId('recover-account-submit').click();

  await expect(page.getByTestId('recovered-account')).toHaveText(
    grower.account,
  );
  await app.checkAccessibility();
  await page.getByTestId('recovered-sign-in').click();
  await expect(getSignInForm(page).getByTestId('sign-in-account')).toHaveValue(
    grower.account,
  );
});

test('a wrong code is explained and the form keeps its input', async ({
  app,
  page,
  createGrower,
}) => {
  const grower = await createGrower();
  await app.launch();
  await app.openTab('order');
  await page.getByTestId('sign-in-reset-password').click();
  const { code } = await receiveSmsCode(page, grower.phone);

  await page
    .getByTestId('recovery-code-0')
    .fill(code === '000000' ? '000001' : '000000');
  await page.getByTestId('reset-password-new').fill(NEW_PASSWORD);
  await page.getByTestId('reset-password-submit').click();

  await expect(page.getByTestId('recovery-code-error')).toContainText('wrong');
  await expect(page.getByTestId('reset-password-new')).toHaveValue(
    NEW_PASSWORD,
  );
  await app.checkAccessibility();
});

test('the code can be sent again after a 60-second countdown', async ({
  app,
  page,
  createGrower,
}) => {
  const grower = await createGrower();
  await app.launch();
  await app.openTab('order');
  await page.getByTestId('sign-in-reset-password').click();
  const sendButton = page.getByTestId('recovery-send-code');

  await page.getByTestId('recovery-phone').fill(grower.phone);
  await sendButton.click();
  await expect(page.getByTestId('recovery-countdown')).toHaveText(
    /Resend in (60|5\d)s/,
  );
  await expect(sendButton).toBeHidden();
  await page.clock.fastForward(60_000);

  await expect(sendButton).toHaveText('Send again');
  await expect(sendButton).toBeEnabled();
});
