import { useEffect } from 'react';
import type { ScannerProps } from '../../services/device/scanner';
import { CameraScene } from './CameraScene';
import { createObservable, useObservable } from './observable';

export type CameraStandIn = ReturnType<typeof createCameraStandIn>;

export function createCameraStandIn() {
  const state = createObservable({
    isActive: false,
    isTorchOn: false,
    shouldFail: false,
  });
  const scanListeners = new Set<ScannerProps['onScan']>();

  /** Reports `text` once per frame. An inactive camera reports nothing. */
  function emitScan(text: string, frameCount = 1): void {
    for (let frameIndex = 0; frameIndex < frameCount; frameIndex++) {
      scanListeners.forEach(listener => listener(text));
    }
  }

  function Scanner({ isActive, isTorchOn, onScan, onError }: ScannerProps) {
    const { shouldFail } = useObservable(state);

    useEffect(() => {
      state.updateState({ isActive, isTorchOn: isActive && isTorchOn });
      return () => state.updateState({ isActive: false, isTorchOn: false });
    }, [isActive, isTorchOn]);

    useEffect(() => {
      if (isActive) {
        scanListeners.add(onScan);
      }
      return () => {
        scanListeners.delete(onScan);
      };
    }, [isActive, onScan]);

    useEffect(() => {
      if (shouldFail) {
        onError(new Error('Simulated camera failure'));
      }
    }, [shouldFail, onError]);

    return <CameraScene isTorchOn={isActive && isTorchOn} />;
  }

  return { ...state, Scanner, emitScan };
}
