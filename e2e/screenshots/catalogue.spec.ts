import { findVariety } from '../support/cupCodes';
import { expect } from '../support/fixtures';
import { replyWith } from '../support/replies';
import { defineScene, type SceneContext } from '../support/scenes';

const EMPTY_PAGE = { items: [], nextCursor: null };
const LONG_NAME = '大花型深紫红绒面双梗耐寒年宵花专用蝴蝶兰'.repeat(2);

/** Launches the app, taps each testID in turn and waits for `expectedTestId`. */
async function tapThrough(
  { app, page }: SceneContext,
  testIds: string[],
  expectedTestId: string,
) {
  await app.launch();
  for (const testId of testIds) {
    await page.getByTestId(testId).filter({ visible: true }).first().click();
  }
  await expect(
    page.getByTestId(expectedTestId).filter({ visible: true }).first(),
  ).toBeVisible();
}

const SCREENS = [
  {
    name: 'catalogue',
    path: '/series',
    taps: [],
    content: 'series-card',
    empty: 'catalogue-empty',
  },
  {
    name: 'series',
    path: '/series/',
    taps: ['series-card'],
    content: 'variety-card',
    empty: 'series-empty',
  },
  {
    name: 'variety',
    path: '/varieties/',
    taps: ['series-card', 'variety-card'],
    content: 'variety-name',
  },
  {
    name: 'articles',
    path: '/articles',
    taps: ['catalogue-articles'],
    content: 'article-card',
    empty: 'articles-empty',
  },
  {
    name: 'article',
    path: '/articles/',
    taps: ['article-card'],
    content: 'article-frame',
  },
];

for (const { name, path, taps, content, empty } of SCREENS) {
  defineScene(name, context => tapThrough(context, taps, content));

  defineScene(`${name}-loading`, async context => {
    await context.app.stallCalls(path);
    await tapThrough(context, taps, 'loading');
  });

  defineScene(`${name}-error`, async context => {
    await context.app.failCalls(path);
    await tapThrough(context, taps, 'error-state');
  });

  if (empty) {
    defineScene(`${name}-empty`, async context => {
      await replyWith(context.page, path, EMPTY_PAGE);
      await tapThrough(context, taps, empty);
    });
  }
}

defineScene('catalogue-end', async context => {
  await tapThrough(context, [], 'article-card');
  await context.page
    .getByTestId('catalogue-contact-row')
    .scrollIntoViewIfNeeded();
});

defineScene('catalogue-offline', async context => {
  await tapThrough(context, [], 'article-card');
  await context.app.setOffline(true);
});

defineScene('catalogue-offline-unsaved', async ({ app, page }) => {
  await app.launch({
    prepare: ({ network }) => network.updateState({ isConnected: false }),
  });
  await expect(page.getByTestId('offline-state')).toBeVisible();
});

defineScene('search', async ({ app, page }) => {
  await app.launch();
  await page.getByTestId('catalogue-search').fill('white');
  await expect(page.getByTestId('variety-card').first()).toBeVisible();
});

defineScene('search-no-match', async ({ app, page }) => {
  await app.launch();
  await page.getByTestId('catalogue-search').fill('cactus');
  await expect(page.getByTestId('no-match')).toBeVisible();
});

defineScene('variety-full-screen', context =>
  tapThrough(
    context,
    ['series-card', 'variety-card', 'gallery-picture-0'],
    'full-screen-gallery',
  ),
);

defineScene('variety-long-name-no-pictures', async ({ app, page, staff }) => {
  const variety = await staff.get(
    `/varieties/${(await findVariety(staff, 'Ink Drop')).id}`,
  );
  await replyWith(page, '/varieties/', {
    ...variety,
    name: LONG_NAME,
    images: [],
    specs: [],
  });
  await app.launch({ path: `/varieties/${variety.id}` });
  await expect(page.getByTestId('variety-name')).toBeVisible();
});

defineScene('series-long-names', async context => {
  const variety = await findVariety(context.staff, 'Ink Drop');
  const items = [
    { ...variety, id: '1', name: LONG_NAME, seriesName: LONG_NAME },
    { ...variety, id: '2', thumbnailUrl: '/media/missing.jpg' },
    { ...variety, id: '3', thumbnailUrl: null, colour: '' },
  ];
  await replyWith(context.page, '/series/', { items, nextCursor: null });
  await tapThrough(context, ['series-card'], 'variety-card');
});

defineScene('article-table', async ({ app, page }) => {
  await app.launch();
  await page.getByTestId('article-card').nth(1).click();
  await page
    .getByTestId('article-frame')
    .contentFrame()
    .locator('blockquote')
    .scrollIntoViewIfNeeded();
});
