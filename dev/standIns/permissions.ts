import type {
  PermissionName,
  PermissionService,
  PermissionStatus,
} from '../../services/device/permissions';
import { createObservable } from './observable';

/** `undetermined` is granted at the first request; `denied` is refused at every request. */
export type SimulatedStatus = PermissionStatus | 'undetermined';

export function createPermissionsStandIn() {
  const statuses = createObservable<Record<PermissionName, SimulatedStatus>>({
    camera: 'granted',
    bluetooth: 'granted',
    photoLibrary: 'granted',
    notifications: 'granted',
  });
  const activity = createObservable({
    requestedNames: [] as PermissionName[],
    settingsOpenCount: 0,
  });

  function setStatus(name: PermissionName, status: SimulatedStatus): void {
    statuses.updateState({ [name]: status });
  }

  const service: PermissionService = {
    async checkPermission(name) {
      const status = statuses.getState()[name];
      return status === 'undetermined' ? 'denied' : status;
    },
    async requestPermission(name) {
      activity.updateState({
        requestedNames: [...activity.getState().requestedNames, name],
      });
      if (statuses.getState()[name] === 'undetermined') {
        setStatus(name, 'granted');
      }
      return service.checkPermission(name);
    },
    async openSettings() {
      activity.updateState({
        settingsOpenCount: activity.getState().settingsOpenCount + 1,
      });
    },
  };

  return { ...service, statuses, setStatus, ...activity };
}
