import { createHttpClient } from '../support/api';
import { expect, getDemoAccount, test } from '../support/fixtures';
import { openMe } from '../support/orders';

test('signed out, Me offers Sign in, Join, Contact and the legal pages', async ({
  app,
  page,
}) => {
  await app.launch();
  await app.openTab('me');

  for (const name of ['sign-in', 'join', 'contact', 'privacy', 'terms']) {
    await expect(page.getByTestId(`me-${name}`)).toBeVisible();
  }
  await expect(page.getByTestId('me-orders')).toBeHidden();
  await app.checkAccessibility();
});

test('Me shows the grower and the manager', async ({
  app,
  page,
  createGrower,
}) => {
  await openMe(
    app,
    await createGrower({
      displayName: 'East Greenhouse',
      managerName: 'Chen Jing',
    }),
  );

  await expect(page.getByTestId('me-name')).toHaveText('East Greenhouse');
  await expect(page.getByTestId('manager-contact')).toContainText('Chen Jing');
  await app.checkAccessibility();
});

test('Back from My requests returns to Me', async ({
  app,
  page,
  createGrower,
}) => {
  await openMe(app, await createGrower());
  await page.getByTestId('me-requests').click();

  await page.getByTestId('requests-screen').getByTestId('back').click();

  await expect(page.getByTestId('me-name')).toBeVisible();
});

test('Me hides the sections that the permissions do not allow', async ({
  app,
  page,
}) => {
  await openMe(app, getDemoAccount('partial'));

  await expect(page.getByTestId('me-orders')).toBeVisible();
  for (const testId of [
    'me-production-orders',
    'me-account',
    'me-ledger',
    'me-labels',
    'balance-card',
  ]) {
    await expect(page.getByTestId(testId)).toBeHidden();
  }
});

test('a permission change takes effect without signing in again', async ({
  app,
  page,
  staff,
  createGrower,
}) => {
  const grower = await createGrower({ permissions: ['ledger'] });
  await openMe(app, grower);
  await expect(page.getByTestId('me-ledger')).toBeVisible();

  await staff.patch(`/admin/growers/${grower.id}`, {
    permissions: ['account'],
  });
  await app.openTab('catalogue');
  await app.openTab('me');

  await expect(page.getByTestId('account-available')).toContainText('¥0.00');
  await expect(page.getByTestId('me-ledger')).toBeHidden();
});

test('signing out revokes the token', async ({ app, page, createGrower }) => {
  await openMe(app, await createGrower());
  const storedSession = await app.drive(({ secureStorage }) =>
    secureStorage.getItem('lanyuan.session'),
  );
  const client = createHttpClient(JSON.parse(storedSession!).current.token);

  await page.getByTestId('me-sign-out').click();
  await page.getByTestId('confirm-accept').click();

  await expect(page.getByTestId('me-sign-in')).toBeVisible();
  await expect(() => expect(client.get('/me')).rejects.toThrow('401')).toPass();
});
