import type { Page } from '@playwright/test';
import { getRunEnvironment } from './environment';

/** Answers the API calls under `path` with `json`, for a state that the shared database cannot be in. */
export function replyWith(page: Page, path: string, json: object) {
  const { apiUrl } = getRunEnvironment();
  return page.route(
    url => url.href.startsWith(apiUrl + path),
    route => route.fulfill({ json }),
  );
}
