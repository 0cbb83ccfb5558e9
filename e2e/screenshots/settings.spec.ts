import { expect, getDemoAccount } from '../support/fixtures';
import { openFromMe } from '../support/messaging';
import { defineScene, type SceneContext } from '../support/scenes';

async function openSettings(
  { app, page }: SceneContext,
  account = getDemoAccount('qingzhou'),
) {
  await app.launch({ as: account });
  await openFromMe(app, page, 'me-settings');
}

defineScene('settings', scene => openSettings(scene));

defineScene('settings-visitor', async ({ app, page }) => {
  await app.launch({ consent: 'declined' });
  await openFromMe(app, page, 'me-settings');
});

defineScene('withdraw-consent', async scene => {
  await openSettings(scene);
  await scene.page.getByTestId('settings-consent').click();
});

defineScene('change-password', async scene => {
  await openSettings(scene);
  await scene.page.getByTestId('settings-change-password').click();
});

defineScene('change-password-invalid', async scene => {
  await openSettings(scene);
  await scene.page.getByTestId('settings-change-password').click();
  await scene.page.getByTestId('change-password-new').fill('short');
  await scene.page.getByTestId('change-password-submit').click();
});

defineScene('delete', async scene => {
  await openSettings(scene, getDemoAccount('newgrower'));
  await scene.page.getByTestId('settings-delete-account').click();
  await expect(scene.page.getByTestId('deletion-consequences')).toBeVisible();
});

defineScene('delete-confirm', async scene => {
  await openSettings(scene, getDemoAccount('newgrower'));
  await scene.page.getByTestId('settings-delete-account').click();
  await scene.page.getByTestId('delete-account-password').fill('a password');
  await scene.page.getByTestId('delete-account-submit').click();
});

defineScene('delete-blocked', async scene => {
  await openSettings(scene);
  await scene.page.getByTestId('settings-delete-account').click();
  await expect(scene.page.getByTestId('deletion-blocked')).toBeVisible();
});

defineScene('delete-loading', async scene => {
  await scene.app.stallCalls('/me/deletion');
  await openSettings(scene);
  await scene.page.getByTestId('settings-delete-account').click();
});

defineScene('delete-error', async scene => {
  await scene.app.failCalls('/me/deletion');
  await openSettings(scene);
  await scene.page.getByTestId('settings-delete-account').click();
  await expect(
    scene.page.getByText(scene.t('states.errorTitle')),
  ).toBeVisible();
});
