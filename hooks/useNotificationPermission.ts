import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import type { PermissionStatus } from '../services/device/permissions';
import { useDevice } from './useDevice';
import { useRequestPermission } from './useRequestPermission';

interface NotificationPermission {
  /** Undefined until the first check completes. */
  status: PermissionStatus | undefined;
  /** Prompts if the system still allows that, and otherwise opens its settings. */
  changePermission(): Promise<void>;
}

export function useNotificationPermission(): NotificationPermission {
  const { permissions } = useDevice();
  const requestPermission = useRequestPermission('notifications');
  const [status, setStatus] = useState<PermissionStatus>();

  useEffect(() => {
    const checkStatus = async (): Promise<void> => {
      const checkedStatus = await permissions.checkPermission('notifications');
      // Android's check reports a blocked permission as denied.
      setStatus(previousStatus =>
        previousStatus === 'blocked' && checkedStatus === 'denied'
          ? 'blocked'
          : checkedStatus,
      );
    };
    checkStatus();
    const subscription = AppState.addEventListener('change', checkStatus);
    return () => subscription.remove();
  }, [permissions]);

  const changePermission = async (): Promise<void> => {
    if (status !== 'denied') {
      return permissions.openSettings();
    }
    const result = await requestPermission();
    if (result !== 'cancelled') {
      setStatus(result);
    }
  };

  return { status, changePermission };
}
