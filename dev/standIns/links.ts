import type { LinkOpener } from '../../services/device/links';
import { createObservable } from './observable';

const SYSTEM_SCHEMES = ['http', 'https', 'tel', 'mailto'];

export const MAP_APP_SCHEMES = ['amapuri', 'iosamap', 'baidumap', 'geo'];

export function createLinksStandIn() {
  const state = createObservable({
    installedSchemes: MAP_APP_SCHEMES,
    openedUrls: [] as string[],
  });

  const links: LinkOpener = {
    async canOpenUrl(url) {
      return [...SYSTEM_SCHEMES, ...state.getState().installedSchemes].some(
        scheme => url.startsWith(`${scheme}:`),
      );
    },
    async openUrl(url) {
      if (!(await links.canOpenUrl(url))) {
        throw new Error(`No installed app handles ${url}`);
      }
      state.updateState({ openedUrls: [...state.getState().openedUrls, url] });
    },
  };

  return { ...links, ...state };
}
