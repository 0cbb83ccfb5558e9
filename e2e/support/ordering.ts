import type { Page } from '@playwright/test';
import type { AppDriver } from './AppDriver';
import type { TestGrower } from './growers';

export const MARCH = '2025-03';
export const APRIL = '2025-04';
export const MAY = '2025-05';

/** ¥12.50 and ¥8.00, with March and April in common. */
export const TWO_OFFERS = [
  { priceFen: 1250, months: [MARCH, APRIL, MAY] },
  { priceFen: 800, months: [MARCH, APRIL] },
];

export const CONFLICTING_OFFERS = [
  { priceFen: 1250, months: [MARCH] },
  { priceFen: 800, months: [MAY] },
];

export function getShopRow(page: Page, grower: TestGrower, index: number) {
  return page.getByTestId(`shop-row-${grower.bindings[index].specId}`);
}

export function getCartLine(page: Page, grower: TestGrower, index: number) {
  return page.getByTestId(`cart-line-${grower.bindings[index].specId}`);
}

export async function openShop(app: AppDriver, grower: TestGrower) {
  await app.launch({ as: grower });
  await app.openTab('order');
}

/** Adds `quantities[index]` of each of the grower's bindings. */
export async function addToCart(
  page: Page,
  grower: TestGrower,
  quantities: (number | string)[],
) {
  for (const [index, quantity] of quantities.entries()) {
    const row = getShopRow(page, grower, index);
    await row.getByTestId('quantity').fill(String(quantity));
    await row.getByTestId('add-to-cart').click();
  }
}

export async function openFilledCart(
  { app, page }: { app: AppDriver; page: Page },
  grower: TestGrower,
  quantities: (number | string)[],
) {
  await openShop(app, grower);
  await addToCart(page, grower, quantities);
  await page.getByTestId('cart-bar').click();
  await page.getByTestId('cart-address').waitFor();
}

/** Submits `qty` of each of the grower's bindings through the API. */
export function createRequest(grower: TestGrower, qty = 100) {
  return grower.api.post('/requests', {
    addressId: grower.addressId,
    arrivalMonth: MARCH,
    lines: grower.bindings.map(({ specId, priceFen }) => ({
      specId,
      priceFen,
      qty,
    })),
  });
}

export function getBindingPath(grower: TestGrower, index: number) {
  return `/admin/growers/${grower.id}/bindings/${grower.bindings[index].specId}`;
}

/** Each protected screen in the stack holds a form, of which one is visible. */
export function getSignInForm(page: Page) {
  return page.getByTestId('sign-in-screen').filter({ visible: true });
}

export async function submitSignIn(
  page: Page,
  { account, password }: { account: string; password: string },
) {
  await getSignInForm(page).getByTestId('sign-in-account').fill(account);
  await getSignInForm(page).getByTestId('sign-in-password').fill(password);
  await getSignInForm(page).getByTestId('sign-in-submit').click();
}

export async function fillAddressForm(page: Page, contact: string) {
  await page.getByTestId('address-contact').fill(contact);
  await page.getByTestId('address-phone').fill('+86 １３８-0000-1111');
  await page.getByTestId('address-region').click();
  for (const name of ['山东省', '潍坊市', '青州市']) {
    await page.getByRole('radio', { name }).click();
  }
  await page.getByTestId('address-detail').fill('Gate 3');
}
