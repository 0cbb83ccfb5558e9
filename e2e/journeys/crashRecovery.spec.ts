import { expect, test } from '../support/fixtures';
import { openFilledCart, TWO_OFFERS } from '../support/ordering';

test('a render error shows the recovery screen, and reloading keeps the cart', async ({
  app,
  page,
  createGrower,
}) => {
  await openFilledCart(
    { app, page },
    await createGrower({ bindings: TWO_OFFERS }),
    [3],
  );
  await page.getByTestId('back').click();
  await page.route('**/requests', route =>
    route.fulfill({ json: { items: [{ id: '1' }] } }),
  );

  await page.getByTestId('open-requests').click();
  await expect(page.getByTestId('crash-screen')).toContainText(
    'Something went wrong',
  );
  await app.checkAccessibility();
  await page.getByTestId('crash-action').click();

  await app.openTab('order');
  await expect(page.getByTestId('cart-bar')).toContainText('¥37.50');
});
