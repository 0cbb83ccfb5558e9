import type { Page } from '@playwright/test';
import type { AppDriver } from '../support/AppDriver';
import { createCupCode, getQueryCount, typeCupCode } from '../support/cupCodes';
import { getRunEnvironment } from '../support/environment';
import { expect, test } from '../support/fixtures';

async function openVerify(
  app: AppDriver,
  options?: Parameters<AppDriver['launch']>[0],
) {
  await app.launch(options);
  await app.openTab('verify');
}

async function scanText(app: AppDriver, page: Page, text: string) {
  await expect(page.getByTestId('viewfinder')).toBeVisible();
  await app.drive(({ camera }, scanned) => camera.emitScan(scanned, 30), text);
}

async function dropResponses(app: AppDriver, shouldDrop: boolean) {
  await app.drive(
    ({ network }, shouldDropResponses) =>
      network.updateState({ shouldDropResponses }),
    shouldDrop,
  );
}

test('acceptance check 7: a new code is genuine, and a second query warns', async ({
  app,
  page,
  staff,
}) => {
  const code = await createCupCode(staff);
  await openVerify(app);
  await app.checkAccessibility();
  await typeCupCode(page, code);
  await expect(page.getByTestId('verdict-genuine')).toBeVisible();
  await expect(page.getByTestId('result-timesChecked')).toHaveText(
    'Times checked1',
  );
  await app.checkAccessibility();

  await page.getByTestId('result-check-another').click();
  await expect(page.getByTestId('verify-code')).toHaveValue('');
  await typeCupCode(page, code.toLowerCase());
  await expect(page.getByTestId('verdict-repeat')).toContainText(
    'checked 2 times, first on 10 Jan 2025',
  );
  await expect(page.getByTestId('result-nursery')).toContainText(
    'Zhangzhou No. 2',
  );
});

test('acceptance check 8: an unknown code is not found', async ({
  app,
  page,
}) => {
  await openVerify(app);
  await typeCupCode(page, 'ZZ000000000000');
  await expect(page.getByTestId('verdict-notFound')).toContainText(
    'Code not found',
  );
});

test('a revoked code is reported as withdrawn', async ({
  app,
  page,
  staff,
}) => {
  const code = await createCupCode(staff);
  await staff.post('/admin/cup-codes/revoke', { codes: [code] });
  await openVerify(app);
  await typeCupCode(page, code);
  await expect(page.getByTestId('verdict-revoked')).toBeVisible();
});

test('a short code gets a field error', async ({ app, page }) => {
  await openVerify(app);
  await typeCupCode(page, 'LY27');
  await expect(page.getByTestId('verify-code-error')).toContainText(
    'Too short',
  );
});

test('30 camera frames of one link make one query', async ({
  app,
  page,
  staff,
}) => {
  const code = await createCupCode(staff);
  await openVerify(app);
  await scanText(app, page, `${getRunEnvironment().apiUrl}/v/${code}`);
  await expect(page.getByTestId('verdict-genuine')).toBeVisible();
  await app.switchAwayAndBack();
  expect(await getQueryCount(staff, code)).toBe(1);
});

test('a cup that is still in view is counted again only on request', async ({
  app,
  page,
  staff,
}) => {
  const code = await createCupCode(staff);
  await openVerify(app);
  await scanText(app, page, code);
  await page.getByTestId('result-check-another').click();
  await scanText(app, page, code);
  await page.getByTestId('check-again').click();
  await expect(page.getByTestId('verdict-repeat')).toContainText(
    'checked 2 times',
  );
});

test('another QR code gets an explanation', async ({ app, page }) => {
  await openVerify(app);
  await scanText(app, page, 'https://forged.example/v/LY27K8M4X2P97RD3');
  await expect(page.getByTestId('foreign-code')).toBeVisible();
});

test('the camera and its torch stop when another tab opens', async ({
  app,
  page,
}) => {
  const getCameraState = () => app.drive(({ camera }) => camera.getState());
  await openVerify(app);
  await page.getByTestId('torch').click();
  await expect
    .poll(getCameraState)
    .toMatchObject({ isActive: true, isTorchOn: true });
  await app.openTab('catalogue');
  await expect
    .poll(getCameraState)
    .toMatchObject({ isActive: false, isTorchOn: false });
});

test('Retry after a lost response keeps the query count at 1', async ({
  app,
  page,
  staff,
}) => {
  const code = await createCupCode(staff);
  await openVerify(app);
  await dropResponses(app, true);
  await typeCupCode(page, code);
  await expect(page.getByTestId('verdict-failed')).toBeVisible();
  expect(await getQueryCount(staff, code)).toBe(1);
  await dropResponses(app, false);
  await page.getByTestId('result-retry').click();
  await expect(page.getByTestId('verdict-genuine')).toBeVisible();
  expect(await getQueryCount(staff, code)).toBe(1);
});

test('submitting the code again after a lost response keeps it genuine', async ({
  app,
  page,
  staff,
}) => {
  const code = await createCupCode(staff);
  await openVerify(app);
  await dropResponses(app, true);
  await typeCupCode(page, code);
  await expect(page.getByTestId('verdict-failed')).toBeVisible();
  await dropResponses(app, false);
  await page.getByTestId('verify-result-screen').getByTestId('back').click();
  await app.switchAwayAndBack();
  await page.getByTestId('verify-submit').click();
  await expect(page.getByTestId('verdict-genuine')).toBeVisible();
});

test('a rate limit is not shown as an unknown code', async ({ app, page }) => {
  await app.failCalls('/verify', 429, 'rateLimited');
  await openVerify(app);
  await typeCupCode(page, 'ZZ000000000000');
  await expect(page.getByTestId('verdict-limited')).toBeVisible();
});

test('a link fills the field and counts nothing', async ({
  app,
  page,
  staff,
}) => {
  const code = await createCupCode(staff);
  await app.launch({ path: `/v/${code}` });
  await expect(page.getByTestId('verify-code')).toHaveValue(
    code.match(/.{4}/g)!.join(' '),
  );
  expect(await getQueryCount(staff, code)).toBe(0);
});

test('the camera is requested only after its reason is shown', async ({
  app,
  page,
}) => {
  await openVerify(app, {
    prepare: ({ permissions }) =>
      permissions.setStatus('camera', 'undetermined'),
  });
  await expect(page.getByTestId('camera-prompt')).toBeVisible();
  expect(
    await app.drive(({ permissions }) => permissions.getState().requestedNames),
  ).toEqual([]);
  await page.getByTestId('camera-action').click();
  await expect(page.getByTestId('viewfinder')).toBeVisible();
});

test('with the camera denied, a settings link appears and typing works', async ({
  app,
  page,
  staff,
}) => {
  await openVerify(app, {
    prepare: ({ permissions }) => permissions.setStatus('camera', 'denied'),
  });
  await page.getByTestId('camera-action').click();
  await page.getByRole('button', { name: 'Open settings' }).click();
  expect(
    await app.drive(
      ({ permissions }) => permissions.getState().settingsOpenCount,
    ),
  ).toBe(1);
  await typeCupCode(page, await createCupCode(staff));
  await expect(page.getByTestId('verdict-genuine')).toBeVisible();
});

test('the camera starts on return from Settings', async ({ app, page }) => {
  await openVerify(app, {
    prepare: ({ permissions }) => permissions.setStatus('camera', 'blocked'),
  });
  await expect(page.getByTestId('camera-denied')).toBeVisible();
  await app.drive(({ permissions }) =>
    permissions.setStatus('camera', 'granted'),
  );
  await app.switchAwayAndBack();
  await expect(page.getByTestId('viewfinder')).toBeVisible();
});

test.describe('the verification page', () => {
  test.use({ javaScriptEnabled: false });

  test('counts once for its button, a reload and a change of language', async ({
    page,
    staff,
  }) => {
    const code = await createCupCode(staff);
    await page.goto(`${getRunEnvironment().apiUrl}/v/${code}`);
    expect(await getQueryCount(staff, code)).toBe(0);
    await page.getByRole('button', { name: 'Check this code' }).click();
    await expect(
      page.getByRole('heading', { name: 'Genuine plant' }),
    ).toBeVisible();
    await page.reload();
    await page.getByRole('button', { name: '中文' }).click();
    await expect(page.getByRole('heading', { name: '正品种苗' })).toBeVisible();
    expect(await getQueryCount(staff, code)).toBe(1);
  });

  test('is styled under its content security policy', async ({ page }) => {
    await page.goto(`${getRunEnvironment().apiUrl}/v/ZZ000000000000`);
    await expect(page.getByRole('button')).toHaveCSS(
      'background-color',
      'rgb(107, 36, 86)',
    );
  });
});
