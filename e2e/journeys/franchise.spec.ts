import type { Page } from '@playwright/test';
import type { AppDriver } from '../support/AppDriver';
import {
  createPhoneNumber,
  fillJoinForm,
  findApplications,
} from '../support/applications';
import { expect, test } from '../support/fixtures';

async function openContact(
  app: AppDriver,
  page: Page,
  options?: Parameters<AppDriver['launch']>[0],
) {
  await app.launch(options);
  await page.getByTestId('catalogue-contact').click();
  await expect(page.getByTestId('contact-address')).toBeVisible();
}

async function submitApplication(app: AppDriver, page: Page) {
  const phone = createPhoneNumber();
  await app.launch();
  await page.getByTestId('catalogue-join').click();
  await fillJoinForm(page, phone);
  await page.getByTestId('join-submit').click();
  await expect(page.getByTestId('application-status')).toHaveText('Submitted');
  return phone;
}

function getOpenedUrls(app: AppDriver) {
  return app.drive(({ links }) => links.getState().openedUrls);
}

test('acceptance check 9: Join needs a phone number, then confirms the application', async ({
  app,
  page,
}) => {
  await app.launch();
  await page.getByTestId('catalogue-join').click();
  await fillJoinForm(page, '');
  await page.getByTestId('join-submit').click();
  await expect(page.getByTestId('join-phone-error')).toHaveText(
    'Enter a mobile number.',
  );
  await app.checkAccessibility();
  await page.getByTestId('join-phone').fill(createPhoneNumber());
  await page.getByTestId('join-submit').click();
  await expect(page.getByTestId('application-status')).toHaveText('Submitted');
  await app.checkAccessibility();
  await page.getByTestId('application-done').click();
  await expect(page.getByTestId('catalogue-join')).toBeVisible();
});

test('a later visit shows the current status', async ({ app, page, staff }) => {
  const [application] = await findApplications(
    staff,
    await submitApplication(app, page),
  );
  await staff.patch(`/admin/applications/${application!.id}`, {
    status: 'approved',
  });
  await app.restart();
  await page.getByTestId('catalogue-join').click();
  await expect(page.getByTestId('application-status')).toHaveText('Approved');
});

test('the form returns after staff erase the application', async ({
  app,
  page,
  staff,
}) => {
  const [application] = await findApplications(
    staff,
    await submitApplication(app, page),
  );
  await staff.delete(`/admin/applications/${application!.id}`);
  await app.restart();
  await page.getByTestId('catalogue-join').click();
  await expect(page.getByTestId('join-name')).toBeVisible();
});

test('submitting again after a lost response makes one application', async ({
  app,
  page,
  staff,
}) => {
  const phone = createPhoneNumber();
  await app.launch();
  await page.getByTestId('catalogue-join').click();
  await fillJoinForm(page, phone);
  await app.drive(({ network }) =>
    network.updateState({ shouldDropResponses: true }),
  );
  await page.getByTestId('join-submit').click();
  await expect(page.getByTestId('toast')).toBeVisible();
  await app.drive(({ network }) =>
    network.updateState({ shouldDropResponses: false }),
  );
  await app.switchAwayAndBack();
  await page.getByTestId('join-submit').click();
  await expect(page.getByTestId('application-status')).toHaveText('Submitted');
  expect(await findApplications(staff, phone)).toHaveLength(1);
});

test('leaving a filled form asks first', async ({ app, page }) => {
  await app.launch();
  await page.getByTestId('catalogue-join').click();
  await page.getByTestId('join-name').fill('陈静');
  await page.getByTestId('back').click();
  await page.getByTestId('confirm-cancel').click();
  await expect(page.getByTestId('join-name')).toHaveValue('陈静');
});

test('the phone number opens the dialler', async ({ app, page }) => {
  await openContact(app, page);
  await app.checkAccessibility();
  await page.getByTestId('contact-call').click();
  await expect.poll(() => getOpenedUrls(app)).toEqual(['tel:02000008800']);
});

test('the address is copied', async ({ app, page }) => {
  await openContact(app, page);
  await page.getByTestId('contact-copy').click();
  expect(
    await app.drive(({ sharing }) => sharing.getState().clipboardText),
  ).toContain('兰源路 18 号');
});

test('Navigate offers the installed map apps', async ({ app, page }) => {
  await openContact(app, page, {
    prepare: ({ links }) =>
      links.updateState({ installedSchemes: ['baidumap'] }),
  });
  await page.getByTestId('contact-navigate').click();
  await expect(page.getByTestId('map-app-baidu')).toBeVisible();
  await expect(page.getByTestId('map-app-amap')).toHaveCount(0);
  await page.getByTestId('map-app-baidu').click();
  await expect
    .poll(() => getOpenedUrls(app))
    .toEqual([expect.stringContaining('location=23.548600,113.581200')]);
});

test('Save QR gives its reason and then saves the image', async ({
  app,
  page,
}) => {
  await openContact(app, page, {
    prepare: ({ permissions }) =>
      permissions.setStatus('photoLibrary', 'undetermined'),
  });
  await page.getByTestId('contact-save-qr').click();
  await page.getByTestId('confirm-accept').click();
  await expect(page.getByTestId('toast')).toContainText('Saved to your photos');
  expect(
    await app.drive(({ photoLibrary }) => photoLibrary.getState().savedUrls),
  ).toEqual([expect.stringMatching(/\/media\/\w+\.jpg$/)]);
});

test('with photos denied, a toast links to the settings', async ({
  app,
  page,
}) => {
  await openContact(app, page, {
    prepare: ({ permissions }) =>
      permissions.setStatus('photoLibrary', 'blocked'),
  });
  await page.getByTestId('contact-save-qr').click();
  await page.getByTestId('toast-action').click();
  expect(
    await app.drive(
      ({ permissions }) => permissions.getState().settingsOpenCount,
    ),
  ).toBe(1);
});

test('a failed download is reported', async ({ app, page }) => {
  await openContact(app, page, {
    prepare: ({ photoLibrary }) =>
      photoLibrary.updateState({ shouldFail: true }),
  });
  await page.getByTestId('contact-save-qr').click();
  await expect(page.getByTestId('toast')).toContainText('was not saved');
});
