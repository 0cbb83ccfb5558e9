import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useDevice } from '../../hooks/useDevice';
import type { PermissionStatus } from '../../services/device/permissions';
import { useAppSelector } from '../../store/hooks';
import { selectConsent } from '../../store/preferences';

type CameraAccess =
  | 'needsConsent'
  | 'checking'
  | 'needsRequest'
  | 'refused'
  | 'unavailable'
  | 'granted';

interface CameraAccessState {
  access: CameraAccess;
  /** The screen is focused and the app is in the foreground. */
  isVisible: boolean;
  requestAccess(): Promise<void>;
}

function subscribeToAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

function getAccess(
  status: PermissionStatus | undefined,
  wasRequested: boolean,
): CameraAccess {
  switch (status) {
    case undefined:
      return 'checking';
    case 'denied':
      return wasRequested ? 'refused' : 'needsRequest';
    case 'blocked':
      return 'refused';
    default:
      return status;
  }
}

/** Checks the permission again whenever the screen reappears, as after a visit to Settings. */
export function useCameraAccess(): CameraAccessState {
  const { permissions } = useDevice();
  const hasConsent = useAppSelector(selectConsent) === 'granted';
  const isForeground = useSyncExternalStore(
    subscribeToAppState,
    () => AppState.currentState !== 'background',
  );
  const isVisible = useIsFocused() && isForeground;
  const [status, setStatus] = useState<PermissionStatus>();
  const [wasRequested, setWasRequested] = useState(false);

  useEffect(() => {
    if (hasConsent && isVisible) {
      permissions.checkPermission('camera').then(setStatus);
    }
  }, [hasConsent, isVisible, permissions]);

  return {
    access: hasConsent ? getAccess(status, wasRequested) : 'needsConsent',
    isVisible,
    async requestAccess() {
      setStatus(await permissions.requestPermission('camera'));
      setWasRequested(true);
    },
  };
}
