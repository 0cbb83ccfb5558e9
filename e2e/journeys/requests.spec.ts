import { expect, test } from '../support/fixtures';
import {
  createRequest,
  getBindingPath,
  MARCH,
  openShop,
  TWO_OFFERS,
} from '../support/ordering';

test('acceptance check 6: cancelling a submitted request changes its state and removes Cancel', async ({
  app,
  page,
  createGrower,
}) => {
  const grower = await createGrower({ bindings: TWO_OFFERS });
  const request = await createRequest(grower);
  await openShop(app, grower);
  await page.getByTestId('open-requests').click();
  await page.getByTestId(`request-${request.id}`).click();

  await page.getByTestId('cancel-request').click();
  await page.getByTestId('confirm-accept').click();

  const details = page.getByTestId('request-screen');
  await expect(details.getByTestId('request-status')).toHaveText('Cancelled');
  await expect(page.getByTestId('cancel-request')).toHaveCount(0);
  await app.checkAccessibility();
  await details.getByTestId('back').click();
  await expect(page.getByTestId(`request-${request.id}`)).toContainText(
    'Cancelled',
  );
});

test('cancelling a request that staff have just moved is refused', async ({
  app,
  page,
  staff,
  createGrower,
}) => {
  const grower = await createGrower({ bindings: TWO_OFFERS });
  const request = await createRequest(grower);
  await app.launch({ as: grower, path: `/requests/${request.id}` });
  await page.getByTestId('cancel-request').click();

  await staff.post(`/admin/requests/${request.id}/review`, {});
  await page.getByTestId('confirm-accept').click();

  await expect(page.getByTestId('toast')).toContainText('no longer possible');
  await expect(page.getByTestId('request-status')).toHaveText('Reviewing');
});

test('the state filter leaves only matching requests', async ({
  app,
  page,
  createGrower,
}) => {
  const grower = await createGrower({ bindings: TWO_OFFERS });
  await createRequest(grower);
  const cancelledRequest = await createRequest(grower);
  await grower.api.post(`/requests/${cancelledRequest.id}/cancel`);
  await openShop(app, grower);
  await page.getByTestId('open-requests').click();

  await page.getByTestId('filter-cancelled').click();

  await expect(page.getByTestId('request-status')).toHaveText(['Cancelled']);
});

test('scrolling loads the oldest request', async ({
  app,
  page,
  createGrower,
}) => {
  const grower = await createGrower({ bindings: TWO_OFFERS });
  const oldestRequest = await createRequest(grower);
  await Promise.all(Array.from({ length: 45 }, () => createRequest(grower)));
  await openShop(app, grower);
  await page.getByTestId('open-requests').click();
  await page
    .getByTestId(/^request-\d/)
    .first()
    .hover();

  await expect(async () => {
    await page.mouse.wheel(0, 1500);
    await expect(
      page.getByTestId(`request-${oldestRequest.id}`),
    ).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [100] });
});

test('"Order again" uses the current price and names a withdrawn line', async ({
  app,
  page,
  staff,
  createGrower,
}) => {
  const grower = await createGrower({ bindings: TWO_OFFERS });
  const request = await createRequest(grower, 10);
  await staff.put(getBindingPath(grower, 0), {
    priceFen: 1300,
    months: [MARCH],
  });
  await staff.delete(getBindingPath(grower, 1));
  await app.launch({ as: grower, path: `/requests/${request.id}` });

  await page.getByTestId('order-again').click();
  await expect(page.getByTestId('confirm-sheet')).toContainText(
    /¥12.50 → ¥13.00[^]*is no longer offered/,
  );
  await page.getByTestId('confirm-accept').click();

  await expect(page.getByTestId('cart-total')).toHaveText('¥130.00');
});

test('a request keeps its address after the address is deleted', async ({
  app,
  page,
  createGrower,
}) => {
  const grower = await createGrower({ bindings: TWO_OFFERS });
  const request = await createRequest(grower);
  await grower.api.delete(`/addresses/${grower.addressId}`);

  await app.launch({ as: grower, path: `/requests/${request.id}` });

  await expect(page.getByTestId('request-address')).toContainText(
    '18 Huahui Road',
  );
});

test('a request that was only seen in the list opens offline after a restart', async ({
  app,
  page,
  createGrower,
}) => {
  const grower = await createGrower({ bindings: TWO_OFFERS });
  const request = await createRequest(grower);
  await openShop(app, grower);
  await page.getByTestId('open-requests').click();
  await expect(page.getByTestId(`request-${request.id}`)).toBeVisible();

  await app.setOffline(true);
  await app.restart();
  await app.openTab('order');
  await page.getByTestId('open-requests').click();
  await page.getByTestId(`request-${request.id}`).click();

  await expect(page.getByTestId('request-total')).toHaveText('¥2,050.00');
  await expect(page.getByTestId('cancel-request')).toBeDisabled();
});

for (const width of [320, 390]) {
  test(`¥40,000,000.00 stays on one line at ${width} pt`, async ({
    app,
    page,
    createGrower,
  }) => {
    const grower = await createGrower({
      bindings: [{ priceFen: 40_000, months: [MARCH] }],
    });
    const request = await createRequest(grower, 100_000);
    await page.setViewportSize({ width, height: 700 });

    await app.launch({ as: grower, path: `/requests/${request.id}` });

    const total = page.getByTestId('request-total');
    await expect(total).toHaveText('¥40,000,000.00');
    const { height, isClipped } = await total.evaluate(element => ({
      height: element.clientHeight,
      isClipped: element.scrollWidth > element.clientWidth,
    }));
    expect(isClipped).toBe(false);
    expect(height).toBeLessThan(50);
  });
}
