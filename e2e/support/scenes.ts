import path from 'node:path';
import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { i18n, type Language } from '../../i18n';
import { SCREENSHOT_DIRECTORY } from './contactSheets';
import { expect, test, type Fixtures } from './fixtures';
import { findLayoutFaults } from './layoutChecks';

const PHONE = { width: 390, height: 844 };
const NARROW_PHONE = { width: 320, height: 640 };
const TABLET = { width: 1024, height: 768 };
const SETTLE_DELAY_MS = 400;

/** A scene is set up once per pass. Theme and window size change while it is on screen. */
const PASSES = [
  {
    language: 'en',
    fontScale: 1,
    variants: [
      { name: 'light-en', colorScheme: 'light', viewport: PHONE },
      { name: 'dark-en', colorScheme: 'dark', viewport: PHONE },
      { name: 'narrow-en', colorScheme: 'light', viewport: NARROW_PHONE },
      { name: 'tablet-en', colorScheme: 'light', viewport: TABLET },
    ],
  },
  {
    language: 'zh',
    fontScale: 1,
    variants: [
      { name: 'light-zh', colorScheme: 'light', viewport: PHONE },
      { name: 'dark-zh', colorScheme: 'dark', viewport: PHONE },
    ],
  },
  {
    language: 'en',
    fontScale: 2,
    variants: [
      { name: 'large-text-en', colorScheme: 'light', viewport: PHONE },
    ],
  },
] as const;

export interface SceneContext extends Omit<Fixtures, 'fontScale'> {
  page: Page;
  language: Language;
  /** The app's text in the pass's language. */
  t: TFunction;
}

function isSelected({ name }: { name: string }) {
  return process.env.VARIANTS?.split(',').includes(name) ?? true;
}

async function waitForPaint(page: Page) {
  await page.waitForTimeout(SETTLE_DELAY_MS);
  await page.evaluate(() =>
    Promise.allSettled([
      document.fonts.ready,
      ...Array.from(document.images, image => image.decode()),
    ]),
  );
}

/** Captures the screen that `setUp` leaves, as screenshots/AREA/VARIANT/NAME.png. AREA is the spec file's name. */
export function defineScene(
  name: string,
  setUp: (context: SceneContext) => Promise<unknown>,
) {
  for (const { language, fontScale, variants: allVariants } of PASSES) {
    const variants = [...allVariants].filter(isSelected);
    if (variants.length === 0) {
      continue;
    }
    test.describe(() => {
      test.use({ locale: `${language}-CN`, fontScale });
      test(`${name} (${language}, text ×${fontScale})`, async ({
        page,
        app,
        staff,
        createGrower,
      }, { titlePath }) => {
        await setUp({
          page,
          app,
          staff,
          createGrower,
          language,
          t: i18n.getFixedT(language),
        });
        await page.mouse.move(0, 0);
        const area = path.basename(titlePath[0]!, '.spec.ts');
        for (const variant of variants) {
          await page.emulateMedia({ colorScheme: variant.colorScheme });
          await page.setViewportSize(variant.viewport);
          await waitForPaint(page);
          await page.screenshot({
            path: path.join(
              SCREENSHOT_DIRECTORY,
              area,
              variant.name,
              `${name}.png`,
            ),
          });
          expect.soft(await findLayoutFaults(page), variant.name).toEqual([]);
        }
      });
    });
  }
}
