import { expect } from '../support/fixtures';
import { receiveSmsCode } from '../support/messaging';
import { defineScene, type SceneContext } from '../support/scenes';

async function openFromSignIn({ app, page }: SceneContext, testId: string) {
  await app.launch();
  await app.openTab('order');
  await page.getByTestId(testId).click();
}

defineScene('reset', scene => openFromSignIn(scene, 'sign-in-reset-password'));

defineScene('reset-invalid', async scene => {
  await openFromSignIn(scene, 'sign-in-reset-password');
  await scene.page.getByTestId('reset-password-submit').click();
  await expect(scene.page.getByTestId('recovery-code-error')).toBeVisible();
});

defineScene('reset-code-sent', async scene => {
  const { phone } = await scene.createGrower();
  await openFromSignIn(scene, 'sign-in-reset-password');
  await scene.page.getByTestId('recovery-phone').fill(phone);
  await scene.page.getByTestId('recovery-send-code').click();
  await expect(scene.page.getByTestId('recovery-countdown')).toBeVisible();
});

defineScene('reset-code-refused', async scene => {
  const { page, createGrower } = scene;
  const { phone } = await createGrower();
  await openFromSignIn(scene, 'sign-in-reset-password');
  await page.getByTestId('recovery-phone').fill(phone);
  await page.getByTestId('recovery-send-code').click();
  await expect(page.getByTestId('recovery-code-status')).toBeVisible();
  await page.getByTestId('recovery-code-0').fill('482913');
  await page.getByTestId('reset-password-new').fill('a new password');
  await page.getByTestId('reset-password-submit').click();
  await expect(page.getByTestId('recovery-code-error')).toBeVisible();
});

defineScene('reset-offline', async scene => {
  await openFromSignIn(scene, 'sign-in-reset-password');
  await scene.app.setOffline(true);
});

defineScene('recover', scene =>
  openFromSignIn(scene, 'sign-in-recover-account'),
);

defineScene('recover-daily-limit', async scene => {
  const { page } = scene;
  await openFromSignIn(scene, 'sign-in-recover-account');
  await page.route('**/auth/reset-code', route =>
    route.fulfill({
      status: 429,
      headers: {
        'Retry-After': '50000',
        'Access-Control-Allow-Origin': '*',
        'Access-Control-Expose-Headers': 'Retry-After',
      },
      json: { code: 'rateLimited' },
    }),
  );
  await page.getByTestId('recovery-phone').fill('138 0000 0000');
  await page.getByTestId('recovery-send-code').click();
  await expect(page.getByTestId('recovery-code-status')).toBeVisible();
});

defineScene('recover-result', async scene => {
  const { page, createGrower } = scene;
  const { phone } = await createGrower();
  await openFromSignIn(scene, 'sign-in-recover-account');
  const { code } = await receiveSmsCode(page, phone);
  await page.getByTestId('recovery-code-0').fill(code);
  await page.getByTestId('recover-account-submit').click();
  await expect(page.getByTestId('recovered-account')).toBeVisible();
});
