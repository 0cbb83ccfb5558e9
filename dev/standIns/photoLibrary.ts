import type { PhotoLibrary } from '../../services/device/photoLibrary';
import { createObservable } from './observable';

export function createPhotoLibraryStandIn() {
  const state = createObservable({
    savedUrls: [] as string[],
    shouldFail: false,
  });

  const photoLibrary: PhotoLibrary = {
    async saveImage(url) {
      const { savedUrls, shouldFail } = state.getState();
      if (shouldFail) {
        throw new Error(`Simulated failure while saving ${url}`);
      }
      state.updateState({ savedUrls: [...savedUrls, url] });
    },
  };

  return { ...photoLibrary, ...state };
}
