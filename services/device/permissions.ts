export type PermissionName =
  'camera' | 'bluetooth' | 'photoLibrary' | 'notifications';

/** `denied` can be requested again; `blocked` can only be changed in the system settings. */
export type PermissionStatus = 'granted' | 'denied' | 'blocked' | 'unavailable';

export interface PermissionService {
  /** Never prompts. Android reports `blocked` only from `requestPermission`. */
  checkPermission(name: PermissionName): Promise<PermissionStatus>;
  requestPermission(name: PermissionName): Promise<PermissionStatus>;
  openSettings(): Promise<void>;
}
