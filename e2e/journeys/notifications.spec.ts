import { expect, test } from '../support/fixtures';
import {
  createOrderInProduction,
  openFromMe,
  waitForLiveSocket,
  WITH_BINDING,
} from '../support/messaging';
import { createRequest } from '../support/ordering';

test('a staff state change appears on the open screen', async ({
  app,
  page,
  staff,
  createGrower,
}) => {
  const grower = await createGrower(WITH_BINDING);
  const { id } = await createRequest(grower);
  await waitForLiveSocket(
    page,
    app.launch({ as: grower, path: `/requests/${id}` }),
  );
  const screen = page.getByTestId('request-screen');
  await expect(screen).toContainText('Submitted');

  await staff.post(`/admin/requests/${id}/accept`, {
    note: 'Bench space is reserved',
  });

  await expect(screen).toContainText('Bench space is reserved');
});

test('a tap on a notification opens its record and marks it read', async ({
  app,
  page,
  staff,
  createGrower,
}) => {
  const grower = await createGrower(WITH_BINDING);
  const { id, number } = await createRequest(grower);
  await waitForLiveSocket(page, app.launch({ as: grower }));

  await staff.post(`/admin/requests/${id}/accept`);
  await expect(page.getByTestId('tab-me-badge')).toHaveText('1');
  const [shown] = await app.drive(
    ({ notifications }) => notifications.getState().shown,
  );
  expect(shown).toMatchObject({ title: 'Request accepted' });
  await app.drive(
    ({ notifications }, shownId) => notifications.pressNotification(shownId),
    shown!.id,
  );

  await expect(page.getByTestId('request-screen')).toContainText(number);
  await page.getByTestId('back').click();
  await expect(page.getByTestId('tab-me-badge')).toBeHidden();
});

test('without the notification permission a toast opens the record', async ({
  app,
  page,
  staff,
  createGrower,
}) => {
  const grower = await createGrower();
  await waitForLiveSocket(
    page,
    app.launch({
      as: grower,
      prepare: ({ permissions }) =>
        permissions.setStatus('notifications', 'blocked'),
    }),
  );

  await staff.post(`/admin/growers/${grower.id}/prepayments`, {
    amountFen: 123_450,
  });
  await expect(page.getByTestId('toast')).toContainText('¥1,234.50');
  await page.getByTestId('toast-action').click();

  await expect(page.getByTestId('ledger-screen')).toContainText('1,234.50');
});

test('Back from a ledger notification returns to the inbox', async ({
  app,
  page,
  staff,
  createGrower,
}) => {
  const grower = await createGrower();
  await staff.post(`/admin/growers/${grower.id}/prepayments`, {
    amountFen: 123_450,
  });
  await app.launch({ as: grower });
  await openFromMe(app, page, 'me-notifications');
  await page.getByTestId('notifications-list').getByText('¥1,234.50').click();

  await page.getByTestId('ledger-screen').getByTestId('back').click();

  await expect(page.getByTestId('notifications-screen')).toBeVisible();
});

test('changes made while offline are in the inbox on reconnection', async ({
  app,
  page,
  staff,
  createGrower,
}) => {
  const grower = await createGrower(WITH_BINDING);
  const { id, number } = await createRequest(grower);
  await app.launch({ as: grower });
  await openFromMe(app, page, 'me-notifications');
  await expect(page.getByTestId('notifications-empty')).toBeVisible();

  await app.setOffline(true);
  await staff.post(`/admin/requests/${id}/review`);
  await app.setOffline(false);

  await expect(page.getByTestId('notifications-list')).toContainText(number);
});

test('Mark all read clears the badge', async ({
  app,
  page,
  staff,
  createGrower,
}) => {
  const grower = await createGrower(WITH_BINDING);
  await createOrderInProduction(staff, grower);
  await app.launch({ as: grower });
  await expect(page.getByTestId('tab-me-badge')).toBeVisible();
  await openFromMe(app, page, 'me-notifications');
  await expect(page.getByText('Deposit recorded')).toBeVisible();
  await app.checkAccessibility();

  await page.getByTestId('notifications-mark-all-read').click();

  await expect(page.getByText('Nothing unread')).toBeVisible();
  await page.getByTestId('back').click();
  await expect(page.getByTestId('tab-me-badge')).toBeHidden();
});

test('a password change on another phone signs this one out at once', async ({
  app,
  page,
  createGrower,
}) => {
  const grower = await createGrower();
  await waitForLiveSocket(page, app.launch({ as: grower }));

  await grower.api.post('/me/password', {
    currentPassword: grower.password,
    newPassword: 'another password',
  });

  await expect(page.getByTestId('sign-in-screen')).toBeVisible();
});
