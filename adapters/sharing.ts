import {
  CachesDirectoryPath,
  exists,
  mkdir,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import Clipboard from '@react-native-clipboard/clipboard';
import Share from 'react-native-share';
import type { SharingService } from '../services/device/sharing';

export const sharing: SharingService = {
  copyText: text => Clipboard.setString(text),

  async shareFile({ fileName, mimeType, text }) {
    // On Android the receiving app reads the file after the sheet closes, so the next share deletes it.
    const directory = `${CachesDirectoryPath}/shared`;
    if (await exists(directory)) {
      await unlink(directory);
    }
    await mkdir(directory);
    await writeFile(`${directory}/${fileName}`, text, 'utf8');
    await Share.open({
      url: `file://${directory}/${encodeURIComponent(fileName)}`,
      type: mimeType,
      failOnCancel: false,
    });
  },
};
