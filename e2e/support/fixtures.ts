import { test as base, expect } from '@playwright/test';
import { getDemoAccount } from './accounts';
import { signInStaff, type HttpClient } from './api';
import { AppDriver } from './AppDriver';
import { getServerTime } from './environment';
import { createGrower, type GrowerOptions, type TestGrower } from './growers';

export { expect, getDemoAccount };

export interface Fixtures {
  fontScale: number;
  app: AppDriver;
  staff: HttpClient;
  createGrower(options?: GrowerOptions): Promise<TestGrower>;
}

export const test = base.extend<Fixtures & { hasServerClock: boolean }>({
  hasServerClock: [true, { option: true }],
  fontScale: [1, { option: true }],

  app: async ({ page, fontScale, hasServerClock }, provide) => {
    const uncaughtErrors: Error[] = [];
    page.on('pageerror', error => uncaughtErrors.push(error));
    if (hasServerClock) {
      await page.clock.install({ time: getServerTime() });
    }
    const app = new AppDriver(page);
    await app.install({ fontScale, hasSystemBars: true });
    await provide(app);
    expect(uncaughtErrors).toEqual([]);
  },

  staff: async ({}, provide) => {
    await provide(await signInStaff(getDemoAccount('staff')));
  },

  createGrower: async ({ staff }, provide) => {
    await provide(options => createGrower(staff, options));
  },
});
