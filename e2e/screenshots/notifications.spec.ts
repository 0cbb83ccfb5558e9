import { expect, getDemoAccount } from '../support/fixtures';
import {
  createOrderInProduction,
  openFromMe,
  waitForLiveSocket,
  WITH_BINDING,
} from '../support/messaging';
import { defineScene, type SceneContext } from '../support/scenes';

async function openInbox(
  { app, page }: SceneContext,
  options: Parameters<typeof app.launch>[0] = {},
) {
  await app.launch({ as: getDemoAccount('qingzhou'), ...options });
  await openFromMe(app, page, 'me-notifications');
}

async function waitForEntries({ page }: SceneContext) {
  await expect(page.getByTestId('notifications-unread-count')).toBeVisible();
}

defineScene('inbox', async scene => {
  await openInbox(scene);
  await waitForEntries(scene);
});

defineScene('inbox-read-large-amount', async scene => {
  const grower = await scene.createGrower(WITH_BINDING);
  await createOrderInProduction(scene.staff, grower);
  await openInbox(scene, { as: grower });
  await scene.page.getByTestId('notifications-mark-all-read').click();
  await expect(
    scene.page.getByText(scene.t('notifications.allRead')),
  ).toBeVisible();
});

defineScene('inbox-empty', async scene => {
  await openInbox(scene, { as: await scene.createGrower() });
  await expect(scene.page.getByTestId('notifications-empty')).toBeVisible();
});

defineScene('inbox-denied', async scene => {
  await openInbox(scene, {
    prepare: ({ permissions }) =>
      permissions.setStatus('notifications', 'denied'),
  });
  await waitForEntries(scene);
});

defineScene('inbox-loading', async scene => {
  await scene.app.stallCalls('/notifications');
  await openInbox(scene);
});

defineScene('inbox-error', async scene => {
  await scene.app.failCalls('/notifications');
  await openInbox(scene);
  await expect(
    scene.page.getByText(scene.t('states.errorTitle')),
  ).toBeVisible();
});

defineScene('inbox-offline', async scene => {
  await openInbox(scene);
  await waitForEntries(scene);
  await scene.app.setOffline(true);
});

defineScene('toast', async ({ app, page, staff, createGrower }) => {
  const grower = await createGrower();
  await waitForLiveSocket(
    page,
    app.launch({
      as: grower,
      prepare: ({ permissions }) =>
        permissions.setStatus('notifications', 'blocked'),
    }),
  );
  await app.openTab('me');
  await staff.post(`/admin/growers/${grower.id}/prepayments`, {
    amountFen: 2_355_000,
  });
  await expect(page.getByTestId('toast')).toBeVisible();
});
