import { expect, test } from '../support/fixtures';
import {
  APRIL,
  CONFLICTING_OFFERS,
  fillAddressForm,
  getBindingPath,
  getCartLine,
  MARCH,
  MAY,
  openFilledCart,
  openShop,
  TWO_OFFERS,
} from '../support/ordering';

test('acceptance check 4: 3 × ¥12.50 and 2 × ¥8.00 become a submitted request of ¥53.50', async ({
  app,
  page,
  createGrower,
}) => {
  const grower = await createGrower({ bindings: TWO_OFFERS });
  await openFilledCart({ app, page }, grower, [3, 2]);
  await page.getByTestId(`month-${MARCH}`).click();
  await app.checkAccessibility();

  await page.getByTestId('cart-submit').click();
  await page.getByTestId('request-screen').getByTestId('back').click();
  await page.getByTestId('open-requests').click();

  const requests = page.getByTestId('requests-screen');
  await expect(requests.getByTestId(/^request-\d/)).toContainText('¥53.50');
  await expect(requests.getByTestId('request-status')).toHaveText('Submitted');
  await app.checkAccessibility();
});

test('acceptance check 5: without a common month, Submit is disabled and the manager is shown', async ({
  app,
  page,
  createGrower,
}) => {
  const grower = await createGrower({ bindings: CONFLICTING_OFFERS });
  await openFilledCart({ app, page }, grower, [3, 2]);

  await expect(page.getByTestId('cart-submit')).toBeDisabled();
  await expect(page.getByTestId('month-conflict')).toContainText(
    grower.bindings[1].varietyName,
  );
  await expect(page.getByTestId('manager-contact')).toContainText(
    'Lin Wei · 139 0000 1234',
  );
  await app.checkAccessibility();
  await page.getByTestId('call-manager').click();
  expect(await app.drive(({ links }) => links.getState().openedUrls)).toEqual([
    'tel:13900001234',
  ]);
});

test('acceptance check 12: offline, Cart shows the banner and Submit is disabled', async ({
  app,
  page,
  createGrower,
}) => {
  const grower = await createGrower({ bindings: TWO_OFFERS });
  await openFilledCart({ app, page }, grower, [3]);
  await page.getByTestId(`month-${MARCH}`).click();

  await app.setOffline(true);
  await app.restart();
  await app.openTab('order');
  await page.getByTestId('cart-bar').click();

  await expect(
    page.getByTestId('cart-screen').getByTestId('offline-banner'),
  ).toBeVisible();
  await expect(page.getByTestId('cart-submit')).toBeDisabled();
  await app.setOffline(false);
  await expect(page.getByTestId('cart-submit')).toBeEnabled();
});

test('an empty cart points to Shop', async ({ app, page, createGrower }) => {
  await openShop(app, await createGrower({ bindings: TWO_OFFERS }));
  await page.getByTestId('open-cart').click();
  await expect(page.getByTestId('cart-empty')).toContainText(
    'Add varieties from Shop',
  );

  await page.getByTestId('cart-empty-action').click();

  await expect(page.getByTestId('shop-screen')).toBeVisible();
});

test('splitting by month submits that month and keeps the other line', async ({
  app,
  page,
  createGrower,
}) => {
  const grower = await createGrower({ bindings: CONFLICTING_OFFERS });
  await openFilledCart({ app, page }, grower, [3, 2]);

  await page.getByTestId('split-by-month').click();
  await page.getByTestId(`option-${MAY}`).click();
  await page.getByTestId('cart-submit').click();

  await expect(page.getByTestId('request-total')).toHaveText('¥16.00');
  await page.getByTestId('request-screen').getByTestId('back').click();
  await expect(page.getByTestId('cart-bar')).toContainText('¥37.50');
});

test('Undo restores a removed line', async ({ app, page, createGrower }) => {
  const grower = await createGrower({ bindings: TWO_OFFERS });
  await openFilledCart({ app, page }, grower, [3, 2]);

  await getCartLine(page, grower, 0).getByTestId('remove-line').click();
  await expect(page.getByTestId('cart-total')).toHaveText('¥16.00');
  await page.getByTestId('toast-action').click();

  await expect(page.getByTestId('cart-total')).toHaveText('¥53.50');
});

test('the note reaches the request', async ({ app, page, createGrower }) => {
  const grower = await createGrower({ bindings: CONFLICTING_OFFERS });
  await openFilledCart({ app, page }, grower, [3]);

  await page.getByTestId('cart-note').fill('<b>上午送达</b> & call first');
  await page.getByTestId('cart-submit').click();

  await expect(page.getByTestId('request-screen')).toContainText(
    '<b>上午送达</b> & call first',
  );
});

test('an address added from the cart is selected', async ({
  app,
  page,
  createGrower,
}) => {
  const grower = await createGrower({ bindings: TWO_OFFERS });
  await openFilledCart({ app, page }, grower, [3]);

  await page.getByTestId('cart-address').click();
  await page.getByTestId('add-address').click();
  await fillAddressForm(page, 'West greenhouse');
  await page.getByTestId('save-address').click();

  await expect(page.getByTestId('cart-address')).toContainText(
    'West greenhouse · 138 0000 1111',
  );
});

test('tapping Submit twice makes one call and one request', async ({
  app,
  page,
  createGrower,
}) => {
  const grower = await createGrower({ bindings: CONFLICTING_OFFERS });
  await openFilledCart({ app, page }, grower, [3]);
  const postedUrls: string[] = [];
  page.on(
    'request',
    request => request.method() === 'POST' && postedUrls.push(request.url()),
  );

  await page.getByTestId('cart-submit').evaluate((button: HTMLElement) => {
    button.click();
    button.click();
  });

  await expect(page.getByTestId('request-screen')).toBeVisible();
  expect(postedUrls).toHaveLength(1);
  expect((await grower.api.get('/requests')).items).toHaveLength(1);
});

test('submitting again after a lost response and a restart makes one request', async ({
  app,
  page,
  createGrower,
}) => {
  const grower = await createGrower({ bindings: CONFLICTING_OFFERS });
  await openFilledCart({ app, page }, grower, [3]);
  await app.drive(({ network }) =>
    network.updateState({ shouldDropResponses: true }),
  );
  await page.getByTestId('cart-submit').click();
  await expect(page.getByTestId('cart-pending')).toBeVisible();
  const { items: createdRequests } = await grower.api.get('/requests');

  await app.restart();
  await app.openTab('order');
  await page.getByTestId('cart-bar').click();
  await expect(page.getByTestId('remove-line')).toBeDisabled();
  await page.getByTestId('cart-submit').click();

  await expect(page.getByTestId('request-screen')).toContainText(
    createdRequests[0].number,
  );
  expect((await grower.api.get('/requests')).items).toHaveLength(1);
});

test('a changed price creates nothing until the grower confirms it', async ({
  app,
  page,
  staff,
  createGrower,
}) => {
  const grower = await createGrower({ bindings: CONFLICTING_OFFERS });
  const quote = page.waitForResponse(/\/shop\?.*specId/);
  await openFilledCart({ app, page }, grower, [2]);
  await quote;
  await staff.put(getBindingPath(grower, 0), {
    priceFen: 1300,
    months: [MARCH],
  });

  await page.getByTestId('cart-submit').click();
  await expect(page.getByTestId('cart-changes')).toContainText(
    '¥12.50 → ¥13.00',
  );
  await expect(page.getByTestId('cart-submit')).toBeDisabled();
  expect((await grower.api.get('/requests')).items).toHaveLength(0);
  await page.getByTestId('accept-changes').click();
  await page.getByTestId('cart-submit').click();

  await expect(page.getByTestId('request-total')).toHaveText('¥26.00');
});

test('opening the cart names a withdrawn line and a withdrawn month', async ({
  app,
  page,
  staff,
  createGrower,
}) => {
  const grower = await createGrower({ bindings: TWO_OFFERS });
  await openFilledCart({ app, page }, grower, [3, 2]);
  await page.getByTestId(`month-${MARCH}`).click();
  await page.getByTestId('back').click();
  await staff.put(getBindingPath(grower, 0), {
    priceFen: 1250,
    months: [APRIL],
  });
  await staff.delete(getBindingPath(grower, 1));

  await page.getByTestId('cart-bar').click();
  await expect(page.getByTestId('cart-changes')).toContainText(
    /Mar, Apr, May → Apr[^]*is no longer offered/,
  );
  await page.getByTestId('accept-changes').click();

  await expect(page.getByTestId('cart-total')).toHaveText('¥37.50');
  await expect(page.getByTestId('footer-hint')).toHaveText(
    'Choose an arrival month.',
  );
});
