import {
  CachesDirectoryPath,
  downloadFile,
  exists,
  unlink,
} from '@dr.pogodin/react-native-fs';
import { CameraRoll } from '@react-native-camera-roll/camera-roll';
import type { PhotoLibrary } from '../services/device/photoLibrary';

const DOWNLOAD_TIMEOUT_MS = 10_000;

/** Both photo libraries take the image format from the file name. */
function getImageExtension(url: string): string {
  return /\.(png|jpe?g|webp)(?:$|\?)/i.exec(url)?.[1] ?? 'jpg';
}

export const photoLibrary: PhotoLibrary = {
  async saveImage(url) {
    const path = `${CachesDirectoryPath}/lanyuan-${Date.now()}.${getImageExtension(url)}`;
    try {
      const { statusCode } = await downloadFile({
        fromUrl: url,
        toFile: path,
        connectionTimeout: DOWNLOAD_TIMEOUT_MS,
        readTimeout: DOWNLOAD_TIMEOUT_MS,
      }).promise;
      if (statusCode !== 200) {
        throw new Error(`GET ${url} returned status ${statusCode}`);
      }
      await CameraRoll.saveAsset(`file://${path}`, { type: 'photo' });
    } finally {
      if (await exists(path)) {
        await unlink(path);
      }
    }
  },
};
