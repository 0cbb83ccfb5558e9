import { Platform } from 'react-native';
import {
  checkMultiple,
  checkNotifications,
  openSettings,
  PERMISSIONS,
  requestMultiple,
  requestNotifications,
  type Permission,
  type PermissionStatus as SystemStatus,
} from 'react-native-permissions';
import type {
  PermissionName,
  PermissionService,
  PermissionStatus,
} from '../services/device/permissions';

const ANDROID_10_API_LEVEL = 29;
const ANDROID_12_API_LEVEL = 31;

const REFUSALS_BY_PRECEDENCE = ['unavailable', 'blocked', 'denied'] as const;

function getSystemPermissions(
  name: Exclude<PermissionName, 'notifications'>,
): Permission[] {
  const { ANDROID, IOS } = PERMISSIONS;
  if (Platform.OS !== 'android') {
    return {
      camera: [IOS.CAMERA],
      bluetooth: [IOS.BLUETOOTH],
      // CameraRoll reads the saved asset back, so it rejects under add-only access.
      photoLibrary: [IOS.PHOTO_LIBRARY],
    }[name];
  }
  return {
    camera: [ANDROID.CAMERA],
    bluetooth:
      Platform.Version >= ANDROID_12_API_LEVEL
        ? [ANDROID.BLUETOOTH_SCAN, ANDROID.BLUETOOTH_CONNECT]
        : [ANDROID.ACCESS_FINE_LOCATION],
    photoLibrary:
      Platform.Version >= ANDROID_10_API_LEVEL
        ? []
        : [ANDROID.WRITE_EXTERNAL_STORAGE],
  }[name];
}

/** `limited` photo access and provisional notifications count as granted. */
function combineStatuses(statuses: SystemStatus[]): PermissionStatus {
  return (
    REFUSALS_BY_PRECEDENCE.find(refusal => statuses.includes(refusal)) ??
    'granted'
  );
}

async function checkPermission(
  name: PermissionName,
): Promise<PermissionStatus> {
  if (name === 'notifications') {
    return combineStatuses([(await checkNotifications()).status]);
  }
  return combineStatuses(
    Object.values(await checkMultiple(getSystemPermissions(name))),
  );
}

async function requestPermission(
  name: PermissionName,
): Promise<PermissionStatus> {
  if (name === 'notifications') {
    const { status } = await requestNotifications(['alert', 'sound']);
    return combineStatuses([status]);
  }
  const statuses = await requestMultiple(getSystemPermissions(name));
  if (name === 'bluetooth' && Platform.OS === 'ios') {
    // The request reports `unavailable` while the radio is off; the check reports the user's answer.
    return checkPermission(name);
  }
  return combineStatuses(Object.values(statuses));
}

export const permissions: PermissionService = {
  checkPermission,
  requestPermission,
  openSettings: () => openSettings('application'),
};
