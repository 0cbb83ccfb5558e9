/** The camera preview, which fills its parent. */
export interface ScannerProps {
  isActive: boolean;
  isTorchOn: boolean;
  /** Called for every frame that holds a code, so one code is reported many times. */
  onScan(text: string): void;
  /** Called when the phone has no back camera or the camera fails. */
  onError(error: Error): void;
}
