import { useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Camera, type CameraRef } from 'react-native-vision-camera';
import type { ScannerProps } from '../../services/device/scanner';
import { useCodeOutput } from './useCodeOutput';

export function Scanner({
  isActive,
  isTorchOn,
  onScan,
  onError,
}: ScannerProps) {
  const cameraRef = useRef<CameraRef>(null);
  const [isRunning, setIsRunning] = useState(false);
  const codeOutput = useCodeOutput({ onScan, onError });

  // The `torchMode` prop would report a stopped camera or a missing torch to `onError`,
  // although scanning still works.
  useEffect(() => {
    if (isRunning) {
      cameraRef.current?.controller
        ?.setTorchMode(isTorchOn ? 'on' : 'off')
        .catch(console.warn);
    }
  }, [isRunning, isTorchOn]);

  return (
    <Camera
      ref={cameraRef}
      style={StyleSheet.absoluteFill}
      device="back"
      isActive={isActive}
      outputs={[codeOutput]}
      // A SurfaceView ignores the parent's rounded corners on Android.
      implementationMode="compatible"
      enableNativeTapToFocusGesture
      enableNativeZoomGesture
      onStarted={() => setIsRunning(true)}
      onStopped={() => setIsRunning(false)}
      onError={onError}
    />
  );
}
