import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import type { PreviewOptions } from '../../dev/preview/handle';
import type { StandIns } from '../../dev/standIns';
import {
  getStorageKey,
  PERSIST_POLICIES,
  type PersistKey,
} from '../../store/persistence/policies';
import type { Consent } from '../../store/preferences';
import type { Credentials } from './accounts';
import { createSession } from './api';
import { getRunEnvironment } from './environment';

interface StartOptions {
  /** A link path to open, such as `/varieties/1`. */
  path?: string;
  /** Runs in the page before the app starts, so it cannot use the test's variables. */
  prepare?(standIns: StandIns): unknown;
}

interface LaunchOptions extends StartOptions {
  /** Starts signed in. */
  as?: Credentials;
  consent?: Consent;
  /** Slices to find in storage. */
  stored?: Partial<Record<PersistKey, object>>;
}

/** Launches the app in the preview and drives its stand-ins. */
export class AppDriver {
  private isOffline = false;

  constructor(private readonly page: Page) {}

  async install(options: PreviewOptions) {
    const { apiUrl } = getRunEnvironment();
    await this.page.addInitScript(
      previewOptions => Object.assign(window, { previewOptions }),
      { ...options, apiUrl, isManualStart: true },
    );
  }

  async launch({
    as,
    consent = 'granted',
    stored,
    ...options
  }: LaunchOptions = {}) {
    await this.start(options, {
      preferences: { consent },
      ...(as && { session: { current: await createSession(as) } }),
      ...stored,
    });
  }

  /** Sends the app to the background and starts it again. Storage and airplane mode carry over; other stand-ins are new. */
  async restart(options: StartOptions = {}) {
    await this.setVisibility('hidden');
    await this.start(options, {});
  }

  /** Sends the app to the background and brings it back. */
  async switchAwayAndBack() {
    await this.setVisibility('hidden');
    await this.setVisibility('visible');
  }

  /** Runs `callback` in the page. Pass what it needs from the test as `argument`. */
  async drive<Result, Argument = undefined>(
    callback: (standIns: StandIns, argument: Argument) => Result,
    argument?: Argument,
  ): Promise<Awaited<Result>> {
    const standIns = await this.page.evaluateHandle(
      () => window.preview.standIns,
    );
    return standIns.evaluate<any, any>(callback, argument);
  }

  async setOffline(isOffline: boolean) {
    this.isOffline = isOffline;
    await this.drive(
      ({ network }, isConnected) => network.updateState({ isConnected }),
      !isOffline,
    );
  }

  async openTab(name: 'catalogue' | 'verify' | 'order' | 'me') {
    await this.page.getByTestId(`tab-${name}`).click();
  }

  /** Leaves the matching API calls unanswered, to show a loading state. */
  async stallCalls(path: string) {
    await this.routeCalls(path, () => {});
  }

  async failCalls(path: string, status = 500, code = 'internalError') {
    await this.routeCalls(path, route =>
      route.fulfill({ status, json: { code, message: code } }),
    );
  }

  /** Removes `stallCalls` and `failCalls`. */
  async restoreCalls() {
    await this.page.unrouteAll();
  }

  /** Fails on any serious or critical axe finding on the current screen. */
  async checkAccessibility() {
    // Retried, because a fading sheet or toast has no final contrast yet.
    await expect(async () => {
      const { violations } = await new AxeBuilder({ page: this.page })
        .setLegacyMode()
        .exclude('.status-bar')
        .options({ iframes: false })
        .analyze();
      const findings = violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
      expect(findings).toEqual([]);
    }).toPass({ timeout: 15_000 });
  }

  private routeCalls(path: string, handler: Parameters<Page['route']>[1]) {
    const { apiUrl } = getRunEnvironment();
    return this.page.route(url => url.href.startsWith(apiUrl + path), handler);
  }

  private async setVisibility(state: 'hidden' | 'visible') {
    await this.page.evaluate(value => {
      Object.defineProperty(document, 'visibilityState', {
        value,
        configurable: true,
      });
      document.dispatchEvent(new Event('visibilitychange'));
    }, state);
  }

  private async start({ path = '/', prepare }: StartOptions, slices: object) {
    await this.page.goto(getRunEnvironment().previewUrl + path);
    await this.page.waitForFunction(() => window.preview);
    const entries = Object.entries(slices).map(([name, members]) => {
      const key = name as PersistKey;
      const { version } = PERSIST_POLICIES[key];
      return [
        getStorageKey(key),
        JSON.stringify({ ...members, _persist: { version } }),
      ] as const;
    });
    await this.drive(
      ({ storage }, values) =>
        Promise.all(values.map(([key, value]) => storage.setItem(key, value))),
      entries,
    );
    await this.setOffline(this.isOffline);
    if (prepare) {
      await this.drive(prepare);
    }
    await this.page.evaluate(() => window.preview.startApp());
  }
}
