import { existsSync, readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { chromium, type LaunchOptions } from '@playwright/test';
import { ROOT_DIRECTORY } from '../../scripts/support/paths';

export const SCREENSHOT_DIRECTORY = path.join(ROOT_DIRECTORY, 'screenshots');

const SCENES_PER_SHEET = 10;
const SHEET_STYLE = `
  body { display: inline-grid; grid-template-columns: repeat(5, auto); gap: 10px; margin: 0; padding: 10px; background: #888; color: #fff; font: 15px sans-serif; }
  figure { margin: 0; }
  img { display: block; max-width: 390px; }`;

/** Groups the screenshots written after `since` by their AREA/VARIANT directory. */
function findNewScreenshots(since: number) {
  const filesByDirectory = new Map<string, string[]>();
  const names = existsSync(SCREENSHOT_DIRECTORY)
    ? readdirSync(SCREENSHOT_DIRECTORY, { recursive: true, encoding: 'utf8' })
    : [];
  for (const name of names.sort()) {
    const file = path.join(SCREENSHOT_DIRECTORY, name);
    if (name.endsWith('.png') && statSync(file).mtimeMs >= since) {
      const directory = path.dirname(file);
      filesByDirectory.set(directory, [
        ...(filesByDirectory.get(directory) ?? []),
        file,
      ]);
    }
  }
  return filesByDirectory;
}

function renderFigure(file: string) {
  const source = `data:image/png;base64,${readFileSync(file, 'base64')}`;
  return `<figure><figcaption>${path.basename(file, '.png')}</figcaption><img src="${source}"></figure>`;
}

/** Writes screenshots/AREA/VARIANT-N.png, an overview of the scenes that this run captured. */
export async function writeContactSheets(
  since: number,
  launchOptions?: LaunchOptions,
) {
  const filesByDirectory = findNewScreenshots(since);
  if (filesByDirectory.size === 0) {
    return;
  }
  const browser = await chromium.launch(launchOptions);
  const page = await browser.newPage({
    viewport: { width: 2020, height: 900 },
  });
  for (const [directory, files] of filesByDirectory) {
    for (let index = 0; index * SCENES_PER_SHEET < files.length; index += 1) {
      const figures = files
        .slice(index * SCENES_PER_SHEET, (index + 1) * SCENES_PER_SHEET)
        .map(renderFigure);
      await page.setContent(
        `<!doctype html><style>${SHEET_STYLE}</style>${figures.join('')}`,
      );
      await page
        .locator('body')
        .screenshot({ path: `${directory}-${index + 1}.png` });
    }
  }
  await browser.close();
}
