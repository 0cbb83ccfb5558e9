import {
  isScannedCode,
  useObjectOutput,
  type CameraOutput,
  type ScannedObjectType,
} from 'react-native-vision-camera';
import type { CodeOutputOptions } from './useCodeOutput';

// A new array would reconfigure the camera session.
const OBJECT_TYPES: ScannedObjectType[] = ['qr', 'code-128'];

export function useCodeOutput({ onScan }: CodeOutputOptions): CameraOutput {
  return useObjectOutput({
    types: OBJECT_TYPES,
    onObjectsScanned(objects) {
      const text = objects
        .filter(isScannedCode)
        .map(code => code.value)
        .find(Boolean);
      if (text) {
        onScan(text);
      }
    },
  });
}
