import { fillJoinForm } from '../support/applications';
import { expect } from '../support/fixtures';
import { replyWith } from '../support/replies';
import { defineScene, type SceneContext } from '../support/scenes';

type LaunchOptions = Parameters<SceneContext['app']['launch']>[0];

async function showContact(
  { app, page }: SceneContext,
  expectedTestId: string,
  options?: LaunchOptions,
) {
  await app.launch(options);
  await page.getByTestId('catalogue-contact').click();
  await expect(
    page.getByTestId('contact-screen').getByTestId(expectedTestId),
  ).toBeVisible();
}

async function showJoin({ app, page }: SceneContext, options?: LaunchOptions) {
  await app.launch(options);
  await page.getByTestId('catalogue-join').click();
}

defineScene('contact', context => showContact(context, 'contact-map'));

defineScene('contact-no-map-token', context =>
  showContact(context, 'contact-address', {
    prepare: ({ map }) => map.updateState({ hasToken: false }),
  }),
);

defineScene('contact-no-consent', context =>
  showContact(context, 'contact-show-map', { consent: 'declined' }),
);

defineScene('contact-navigate', async context => {
  await showContact(context, 'contact-map');
  await context.page.getByTestId('contact-navigate').click();
});

defineScene('contact-photos-denied', async context => {
  await showContact(context, 'contact-map', {
    prepare: ({ permissions }) =>
      permissions.setStatus('photoLibrary', 'blocked'),
  });
  await context.page.getByTestId('contact-save-qr').click();
});

defineScene('contact-loading', async context => {
  await context.app.stallCalls('/contact');
  await showContact(context, 'loading');
});

defineScene('contact-empty', async context => {
  await context.app.failCalls('/contact', 404, 'notFound');
  await showContact(context, 'contact-empty');
});

defineScene('contact-error', async context => {
  await context.app.failCalls('/contact');
  await showContact(context, 'error-state');
});

defineScene('join', context => showJoin(context));

defineScene('join-errors', async context => {
  await showJoin(context);
  await context.page.getByTestId('join-submit').click();
});

defineScene('join-offline', async context => {
  await showJoin(context);
  await fillJoinForm(context.page, '136 0000 0000');
  await context.app.setOffline(true);
});

for (const status of ['submitted', 'contacted', 'approved', 'rejected']) {
  defineScene(`join-${status}`, async context => {
    const current = {
      receipt: 'receipt',
      status,
      createdAt: '2025-01-08T01:41:00Z',
    };
    await replyWith(context.page, '/applications/', current);
    await showJoin(context, { stored: { application: { current } } });
    await expect(context.page.getByTestId('application-status')).toBeVisible();
  });
}
