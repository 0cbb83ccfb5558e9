import { execFileSync } from 'node:child_process';
import { defineConfig } from '@playwright/test';

function findChromium(): string {
  try {
    return execFileSync('sh', [
      '-c',
      // The headless shell takes less CPU per page than the full browser.
      'command -v chromium-headless-shell || command -v chromium || command -v chromium-browser || command -v google-chrome',
    ])
      .toString()
      .trim();
  } catch {
    throw new Error(
      'Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.',
    );
  }
}

export default defineConfig({
  globalSetup: './e2e/support/globalSetup.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'Asia/Shanghai',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? findChromium(),
      // Phones do not snap glyphs to the pixel grid.
      args: ['--font-render-hinting=none'],
    },
  },
  projects: [
    { name: 'journeys', testDir: 'e2e/journeys' },
    { name: 'screenshots', testDir: 'e2e/screenshots' },
    { name: 'benchmarks', testDir: 'e2e/benchmarks', timeout: 20 * 60_000 },
  ],
});
