import type { SharedFile, SharingService } from '../../services/device/sharing';
import { createObservable } from './observable';

export function createSharingStandIn() {
  const state = createObservable({
    clipboardText: '',
    sharedFiles: [] as SharedFile[],
    shouldFail: false,
  });

  const sharing: SharingService = {
    copyText(clipboardText) {
      state.updateState({ clipboardText });
    },
    async shareFile(file) {
      const { sharedFiles, shouldFail } = state.getState();
      if (shouldFail) {
        throw new Error(`Simulated failure while sharing ${file.fileName}`);
      }
      state.updateState({ sharedFiles: [...sharedFiles, file] });
    },
  };

  return { ...sharing, ...state };
}
