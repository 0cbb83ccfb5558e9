import { expect, test } from '../support/fixtures';
import { fillAddressForm } from '../support/ordering';

const CARD_ID = /^address-\d/;

test.beforeEach(async ({ app, page, createGrower }) => {
  await app.launch({ as: await createGrower() });
  await app.openTab('me');
  await page.getByTestId('me-addresses').click();
});

test('a new default address replaces the previous default', async ({
  app,
  page,
}) => {
  await page.getByTestId('add-address').click();
  await fillAddressForm(page, 'West greenhouse');
  await page.getByTestId('address-default').click();
  await app.checkAccessibility();
  await page.getByTestId('save-address').click();

  await expect(
    page.getByTestId(CARD_ID).filter({ hasText: 'Default' }),
  ).toHaveText([/West greenhouse.*山东省 潍坊市 青州市 · Gate 3/]);
  await app.checkAccessibility();
});

test('an edit shows in the list', async ({ page }) => {
  await page.getByTestId(CARD_ID).click();
  await page.getByTestId('address-detail').fill('Gate 9');
  await page.getByTestId('save-address').click();

  await expect(page.getByTestId(CARD_ID)).toContainText('Gate 9');
});

test('deleting the last address shows the empty state', async ({ page }) => {
  await page.getByTestId(CARD_ID).click();
  await page.getByTestId('delete-address').click();
  await page.getByTestId('confirm-accept').click();

  await expect(page.getByTestId('addresses-empty')).toBeVisible();
});

test('an invalid phone is explained at its field', async ({ page }) => {
  await page.getByTestId(CARD_ID).click();
  await page.getByTestId('address-phone').fill('1234');
  await page.getByTestId('save-address').click();

  await expect(page.getByTestId('address-phone-error')).toHaveText(
    'Enter an 11-digit mainland mobile number.',
  );
});

test("the server's 422 shows at its field and keeps what was typed", async ({
  page,
}) => {
  await page.getByTestId('add-address').click();
  await fillAddressForm(page, 'West\0greenhouse');
  await page.getByTestId('save-address').click();

  await expect(page.getByTestId('address-contact-error')).toHaveText(
    'This is not valid.',
  );
  await expect(page.getByTestId('address-detail')).toHaveValue('Gate 3');
});

test('saving again after a lost response makes one address', async ({
  app,
  page,
}) => {
  await page.getByTestId('add-address').click();
  await fillAddressForm(page, 'West greenhouse');
  await app.drive(({ network }) =>
    network.updateState({ shouldDropResponses: true }),
  );
  await page.getByTestId('save-address').click();
  await expect(page.getByTestId('toast')).toContainText('could not be reached');

  await app.drive(({ network }) =>
    network.updateState({ shouldDropResponses: false }),
  );
  await page.getByTestId('save-address').click();

  await expect(page.getByTestId('addresses-screen')).toBeVisible();
  await expect(page.getByTestId(CARD_ID)).toHaveCount(2);
});

test('leaving with unsaved text asks first', async ({ page }) => {
  await page.getByTestId('add-address').click();
  await page.getByTestId('address-contact').fill('West');

  await page.getByTestId('address-form-screen').getByTestId('back').click();
  await page.getByTestId('confirm-cancel').click();

  await expect(page.getByTestId('address-contact')).toHaveValue('West');
});
