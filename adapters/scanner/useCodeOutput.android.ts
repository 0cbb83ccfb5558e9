import type { CameraOutput } from 'react-native-vision-camera';
import {
  useBarcodeScannerOutput,
  type TargetBarcodeFormat,
} from 'react-native-vision-camera-barcode-scanner';
import type { CodeOutputOptions } from './useCodeOutput';

// A new array would reconfigure the camera session.
const BARCODE_FORMATS: TargetBarcodeFormat[] = ['qr-code', 'code-128'];

export function useCodeOutput({
  onScan,
  onError,
}: CodeOutputOptions): CameraOutput {
  return useBarcodeScannerOutput({
    barcodeFormats: BARCODE_FORMATS,
    onBarcodeScanned(barcodes) {
      const text = barcodes.map(barcode => barcode.rawValue).find(Boolean);
      if (text) {
        onScan(text);
      }
    },
    onError,
  });
}
