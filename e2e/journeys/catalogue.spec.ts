import type { Page } from '@playwright/test';
import { findVariety } from '../support/cupCodes';
import { expect, getDemoAccount, test } from '../support/fixtures';

async function openInkDrop(page: Page) {
  await page.getByTestId('series-card').filter({ hasText: 'Carnival' }).click();
  await page
    .getByTestId('variety-card')
    .filter({ hasText: 'Ink Drop' })
    .click();
  await expect(page.getByTestId('variety-name')).toHaveText('Ink Drop 墨点');
}

async function openArticle(page: Page) {
  await page.getByTestId('catalogue-articles').click();
  await page.getByTestId('articles-screen').getByText('Timing spikes').click();
  const article = page.getByTestId('article-frame').contentFrame();
  await expect(
    article.getByRole('heading', { name: 'Count back from the sale' }),
  ).toBeVisible();
}

test('acceptance check 1: a visitor opens a series and a variety without signing in', async ({
  app,
  page,
}) => {
  await app.launch({ consent: 'undecided' });
  await page.getByTestId('consent-agree').click();
  await openInkDrop(page);
  const variety = page.getByTestId('variety-screen');
  await expect(variety.getByTestId('variety-specs')).toContainText(
    '2.5″ · Seedling',
  );
  await expect(variety).toContainText('Cultivation notes');
  await expect(variety).not.toContainText('¥');
  await expect(page.getByTestId('sign-in-screen')).toHaveCount(0);
});

test('the catalogue screens are accessible', async ({ app, page }) => {
  await app.launch();
  await expect(page.getByTestId('article-card').first()).toBeVisible();
  await app.checkAccessibility();
  await page.getByTestId('series-card').first().click();
  await expect(page.getByTestId('variety-card').first()).toBeVisible();
  await app.checkAccessibility();
  await page.getByTestId('variety-card').first().click();
  await expect(page.getByTestId('variety-name')).toBeVisible();
  await app.checkAccessibility();
  await page.getByTestId('gallery-picture-0').click();
  await app.checkAccessibility();
});

test('search finds a variety by its Chinese name', async ({ app, page }) => {
  await app.launch();
  await page.getByTestId('catalogue-search').fill('墨点');
  await expect(page.getByTestId('variety-card')).toHaveText([/墨点/]);
});

test('a search without a match can be cleared', async ({ app, page }) => {
  await app.launch();
  await page.getByTestId('catalogue-search').fill('cactus');
  await page.getByTestId('no-match-action').click();
  await expect(page.getByTestId('series-card').first()).toBeVisible();
});

test('the gallery keeps its position in and out of full screen', async ({
  app,
  page,
}) => {
  await app.launch();
  await openInkDrop(page);
  await page.getByTestId('gallery-picture-0').hover();
  await page.mouse.wheel(page.viewportSize()!.width, 0);
  await expect(page.getByTestId('gallery-position')).toHaveText('2 / 3');
  await page.getByTestId('gallery-picture-1').click();
  await expect(page.getByTestId('full-screen-position')).toHaveText('2 / 3');
  await page.getByTestId('gallery-next').click();
  await page.getByTestId('gallery-close').click();
  await expect(page.getByTestId('gallery-picture-2')).toBeInViewport({
    ratio: 0.9,
  });
});

test('a patented variety leads to Verify', async ({ app, page }) => {
  await app.launch();
  await openInkDrop(page);
  await page.getByTestId('variety-verify').click();
  await expect(page.getByTestId('verify-code')).toBeVisible();
});

test('a variety without a patent has no Verify button', async ({
  app,
  page,
  staff,
}) => {
  await app.launch({
    path: `/varieties/${(await findVariety(staff, 'Sunset Silk')).id}`,
  });
  await expect(page.getByTestId('variety-order')).toBeVisible();
  await expect(page.getByTestId('variety-verify')).toHaveCount(0);
});

test('Order opens Shop for that variety', async ({ app, page }) => {
  await app.launch({ as: getDemoAccount('qingzhou') });
  await openInkDrop(page);
  await page.getByTestId('variety-order').click();
  await expect(page.getByTestId('shop-screen')).toContainText('No quote');
  await expect(page.getByTestId('shop-screen')).not.toContainText(
    'Crimson Festival',
  );
});

test('a variety that was seen opens offline after a restart', async ({
  app,
  page,
}) => {
  await app.launch();
  await openInkDrop(page);
  await app.setOffline(true);
  await app.restart();
  await openInkDrop(page);
  await expect(
    page.getByTestId('variety-screen').getByTestId('offline-banner'),
  ).toContainText('saved at');
});

test('an article that was read opens offline after a restart', async ({
  app,
  page,
}) => {
  await app.launch();
  await openArticle(page);
  await app.setOffline(true);
  await app.restart();
  await openArticle(page);
});

for (const [name, path, openPage] of [
  ['variety', '/varieties/', openInkDrop],
  ['article', '/articles/', openArticle],
] as const) {
  test(`a deleted ${name} replaces its saved copy`, async ({ app, page }) => {
    await app.launch();
    await openPage(page);

    await app.failCalls(path, 404, 'notFound');
    await app.switchAwayAndBack();

    await expect(page.getByTestId('error-state')).toContainText('Not found');
  });
}

test('a failed catalogue loads on Retry', async ({ app, page }) => {
  await app.failCalls('/series');
  await app.launch();
  await expect(page.getByTestId('error-state')).toBeVisible();
  await app.restoreCalls();
  await page.getByTestId('retry').click();
  await expect(page.getByTestId('series-card').first()).toBeVisible();
});
