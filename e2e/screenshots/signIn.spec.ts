import { randomUUID } from 'node:crypto';
import { expect } from '../support/fixtures';
import { submitSignIn } from '../support/ordering';
import { defineScene, type SceneContext } from '../support/scenes';

async function failSignIn({ app, page }: SceneContext, attemptCount: number) {
  const credentials = {
    account: randomUUID().slice(0, 8),
    password: 'not-the-password',
  };
  await app.launch();
  await app.openTab('order');
  for (let attempt = 0; attempt < attemptCount; attempt++) {
    const response = page.waitForResponse('**/auth/login');
    await submitSignIn(page, credentials);
    await response;
  }
}

defineScene('sign-in', context => failSignIn(context, 0));
defineScene('wrong-password', context => failSignIn(context, 1));
defineScene('locked', context => failSignIn(context, 5));

defineScene('invalid-offline', async context => {
  await failSignIn(context, 0);
  await context.page.getByTestId('sign-in-submit').click();
  await expect(context.page.getByTestId('sign-in-account-error')).toBeVisible();
  await context.app.setOffline(true);
});
