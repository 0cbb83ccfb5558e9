import {
  MainBundlePath,
  readFile,
  readFileAssets,
} from '@dr.pogodin/react-native-fs';
import { toByteArray } from 'base64-js';
import { Platform } from 'react-native';

const FILE_NAME = 'NotoSansSC-Medium.ttf';

export async function loadLabelFont(): Promise<ArrayBuffer> {
  const base64 = await (Platform.OS === 'android'
    ? readFileAssets(`labels/${FILE_NAME}`, 'base64')
    : readFile(`${MainBundlePath}/${FILE_NAME}`, 'base64'));
  return toByteArray(base64).buffer as ArrayBuffer;
}
