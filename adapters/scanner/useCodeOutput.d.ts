import type { CameraOutput } from 'react-native-vision-camera';
import type { ScannerProps } from '../../services/device/scanner';

export type CodeOutputOptions = Pick<ScannerProps, 'onScan' | 'onError'>;

/** Returns the camera output that decodes QR and Code 128. Metro picks the platform's file. */
export function useCodeOutput(options: CodeOutputOptions): CameraOutput;
