import { createCupCode, typeCupCode } from '../support/cupCodes';
import { getRunEnvironment } from '../support/environment';
import { expect } from '../support/fixtures';
import { defineScene, type SceneContext } from '../support/scenes';

const UNKNOWN_CODE = 'ZZ000000000000';

async function showVerify(
  { app, page }: SceneContext,
  expectedTestId: string,
  options?: Parameters<typeof app.launch>[0],
) {
  await app.launch(options);
  await app.openTab('verify');
  await expect(page.getByTestId(expectedTestId)).toBeVisible();
}

async function showResult(
  context: SceneContext,
  code: string,
  expectedTestId: string,
) {
  await showVerify(context, 'verify-code');
  await typeCupCode(context.page, code);
  await expect(context.page.getByTestId(expectedTestId)).toBeVisible();
}

defineScene('verify', async context => {
  await showVerify(context, 'viewfinder');
  await context.page.getByTestId('verify-code').fill('LY27 K8M4 X2P9 7RD3');
});

defineScene('verify-invalid-offline', async context => {
  await showResult(context, 'LY27', 'verify-code-error');
  await context.app.setOffline(true);
});

defineScene('verify-foreign-code', async context => {
  await showVerify(context, 'viewfinder');
  await context.app.drive(({ camera }) =>
    camera.emitScan('https://example.com'),
  );
});

defineScene('verify-same-code', async context => {
  const code = await createCupCode(context.staff);
  await showResult(context, code, 'verdict-genuine');
  await context.page.getByTestId('result-check-another').click();
  await expect(context.page.getByTestId('viewfinder')).toBeVisible();
  await context.app.drive(({ camera }, text) => camera.emitScan(text), code);
});

defineScene('verify-no-consent', context =>
  showVerify(context, 'camera-consent', { consent: 'declined' }),
);

defineScene('verify-camera-prompt', context =>
  showVerify(context, 'camera-prompt', {
    prepare: ({ permissions }) =>
      permissions.setStatus('camera', 'undetermined'),
  }),
);

defineScene('verify-camera-denied', context =>
  showVerify(context, 'camera-denied', {
    prepare: ({ permissions }) => permissions.setStatus('camera', 'blocked'),
  }),
);

defineScene('verify-camera-failed', context =>
  showVerify(context, 'camera-failed', {
    prepare: ({ camera }) => camera.updateState({ shouldFail: true }),
  }),
);

defineScene('result-genuine', async context =>
  showResult(context, await createCupCode(context.staff), 'verdict-genuine'),
);

defineScene('result-repeat', async context => {
  const code = await createCupCode(context.staff);
  await context.staff.get(`/verify/${code}`);
  await showResult(context, code, 'verdict-repeat');
});

defineScene('result-revoked', async context => {
  const code = await createCupCode(context.staff);
  await context.staff.post('/admin/cup-codes/revoke', { codes: [code] });
  await showResult(context, code, 'verdict-revoked');
});

defineScene('result-not-found', context =>
  showResult(context, UNKNOWN_CODE, 'verdict-notFound'),
);

defineScene('result-loading', async context => {
  await context.app.stallCalls('/verify');
  await showResult(context, UNKNOWN_CODE, 'loading');
});

defineScene('result-failed', async context => {
  await context.app.failCalls('/verify');
  await showResult(context, UNKNOWN_CODE, 'verdict-failed');
});

defineScene('result-limited', async context => {
  await context.app.failCalls('/verify', 429, 'rateLimited');
  await showResult(context, UNKNOWN_CODE, 'verdict-limited');
});

defineScene('web-page', ({ page }) =>
  page.goto(`${getRunEnvironment().apiUrl}/v/LY27K8M4X2P97RD3`),
);

defineScene('web-page-genuine', async ({ page, staff }) => {
  await page.goto(
    `${getRunEnvironment().apiUrl}/v/${await createCupCode(staff)}`,
  );
  await page.getByRole('button').click();
  await expect(page.getByText('Ink Drop')).toBeVisible();
});

defineScene('web-page-not-found', async ({ page }) => {
  await page.goto(`${getRunEnvironment().apiUrl}/v/${UNKNOWN_CODE}`);
  await page.getByRole('button').click();
  await expect(page.locator('.notFound')).toBeVisible();
});
