import { expect, test } from '../support/fixtures';
import {
  createRequest,
  getCartLine,
  getSignInForm,
  openFilledCart,
  openShop,
  submitSignIn,
  TWO_OFFERS,
} from '../support/ordering';

const WRONG_PASSWORD = 'not-the-password';

test('acceptance check 2: Order asks for sign-in and then opens Shop', async ({
  app,
  page,
  createGrower,
}) => {
  const grower = await createGrower({ bindings: TWO_OFFERS });
  await app.launch();

  await app.openTab('order');
  await expect(getSignInForm(page)).toBeVisible();
  await app.checkAccessibility();
  await submitSignIn(page, grower);

  await expect(page.getByTestId('shop-screen')).toContainText('¥12.50');
});

test('signing in from a link opens the linked request', async ({
  app,
  page,
  createGrower,
}) => {
  const grower = await createGrower({ bindings: TWO_OFFERS });
  const request = await createRequest(grower);
  await app.launch({ path: `/requests/${request.id}` });

  await submitSignIn(page, grower);

  await expect(page.getByTestId('request-screen')).toContainText(
    request.number,
  );
});

test('a wrong password is explained and keeps what was typed', async ({
  app,
  page,
  createGrower,
}) => {
  const { account } = await createGrower();
  await app.launch();
  await app.openTab('order');

  await submitSignIn(page, { account, password: WRONG_PASSWORD });

  await expect(page.getByTestId('sign-in-error')).toContainText(
    'The account or password is not correct.',
  );
  await expect(page.getByTestId('sign-in-account')).toHaveValue(account);
});

test('the fifth wrong password locks sign-in with a countdown', async ({
  app,
  page,
  createGrower,
}) => {
  const { account } = await createGrower();
  await app.launch();
  await app.openTab('order');

  for (let attempt = 1; attempt <= 5; attempt++) {
    const response = page.waitForResponse('**/auth/login');
    await submitSignIn(page, { account, password: WRONG_PASSWORD });
    await response;
  }

  await expect(page.getByTestId('sign-in-lock')).toContainText(/in 1[45] min/);
  await expect(page.getByTestId('sign-in-submit')).toBeDisabled();
  await page.clock.fastForward('10:00');
  await expect(page.getByTestId('sign-in-lock')).toContainText(/in [45] min/);
  await page.clock.fastForward('05:10');
  await expect(page.getByTestId('sign-in-submit')).toBeEnabled();
});

test('the session survives a restart', async ({ app, page, createGrower }) => {
  const grower = await createGrower({ bindings: TWO_OFFERS });
  await app.launch();
  await app.openTab('order');
  await submitSignIn(page, grower);
  await expect(page.getByTestId('shop-screen')).toBeVisible();

  await app.restart();
  await app.openTab('order');

  await expect(page.getByTestId('shop-screen')).toContainText('¥12.50');
});

test('a 401 keeps the cart for that account alone', async ({
  app,
  page,
  staff,
  createGrower,
}) => {
  const owner = await createGrower({ bindings: TWO_OFFERS });
  const otherGrower = await createGrower();
  const newPassword = 'a-new-password-1';
  const revokeTokens = async (userId: string) => {
    await staff.patch(`/admin/growers/${userId}`, { password: newPassword });
    await app.switchAwayAndBack();
    await expect(getSignInForm(page)).toContainText('Your session has ended');
  };
  await openFilledCart({ app, page }, owner, [3]);

  await revokeTokens(owner.id);
  await submitSignIn(page, otherGrower);
  await expect(page.getByTestId('cart-empty')).toBeVisible();
  await revokeTokens(otherGrower.id);
  await submitSignIn(page, { ...owner, password: newPassword });

  await expect(getCartLine(page, owner, 0).getByTestId('quantity')).toHaveValue(
    '3',
  );
});

test('a 401 on a public screen opens Sign in and then returns there', async ({
  app,
  page,
  staff,
  createGrower,
}) => {
  const grower = await createGrower();
  const password = 'a-new-password-1';
  await app.launch({ as: grower });

  await staff.patch(`/admin/growers/${grower.id}`, { password });
  await app.switchAwayAndBack();
  await submitSignIn(page, { ...grower, password });

  await expect(page.getByTestId('catalogue-screen')).toBeVisible();
});

test('Order tells a grower without the shop permission to ask the manager', async ({
  app,
  page,
  createGrower,
}) => {
  await openShop(app, await createGrower({ permissions: ['labels'] }));

  await expect(page.getByTestId('forbidden-screen')).toContainText(
    'Ask your franchise manager',
  );
});

test('reading the privacy policy keeps the typed account and clears the password', async ({
  app,
  page,
}) => {
  await app.launch();
  await app.openTab('order');
  await page.getByTestId('sign-in-account').fill('grower');
  await page.getByTestId('sign-in-password').fill(WRONG_PASSWORD);

  await page.getByTestId('sign-in-privacy').click();
  await page.getByTestId('back').click();

  await expect(page.getByTestId('sign-in-account')).toHaveValue('grower');
  await expect(page.getByTestId('sign-in-password')).toHaveValue('');
});

test('an open confirmation closes when the session ends', async ({
  app,
  page,
  staff,
  createGrower,
}) => {
  const grower = await createGrower({ bindings: TWO_OFFERS });
  const request = await createRequest(grower);
  await app.launch({ as: grower, path: `/requests/${request.id}` });
  await page.getByTestId('cancel-request').click();

  await staff.patch(`/admin/growers/${grower.id}`, {
    password: 'a-new-password-1',
  });
  await app.switchAwayAndBack();

  await expect(getSignInForm(page)).toBeVisible();
  await expect(page.getByTestId('confirm-sheet')).toHaveCount(0);
});
