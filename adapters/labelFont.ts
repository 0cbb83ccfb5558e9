import {
  MainBundlePath,
  readFile,
  readFileAssets,
} from '@dr.pogodin/react-native-fs';
import { byteLength, toByteArray } from 'base64-js';
import { Platform } from 'react-native';

const FILE_NAME = 'NotoSansSC-Medium.ttf';
/** In base64 characters. A multiple of 4, so that each chunk decodes by itself. */
const CHUNK_LENGTH = 256 * 1024;

/** Yields between chunks, because decoding 2 MB at once delays touches and the screen's first frames. */
async function decodeBase64(base64: string): Promise<ArrayBuffer> {
  const bytes = new Uint8Array(byteLength(base64));
  for (let start = 0; start < base64.length; start += CHUNK_LENGTH) {
    const chunk = base64.slice(start, start + CHUNK_LENGTH);
    bytes.set(toByteArray(chunk), (start / 4) * 3);
    await new Promise<void>(resolve => setTimeout(resolve, 0));
  }
  return bytes.buffer;
}

export async function loadLabelFont(): Promise<ArrayBuffer> {
  const base64 = await (Platform.OS === 'android'
    ? readFileAssets(`labels/${FILE_NAME}`, 'base64')
    : readFile(`${MainBundlePath}/${FILE_NAME}`, 'base64'));
  return decodeBase64(base64);
}
