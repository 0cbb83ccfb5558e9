import { createCameraStandIn } from './camera';
import { createLinksStandIn } from './links';
import { createMapStandIn } from './map';
import { createNotificationsStandIn } from './notifications';
import { createPermissionsStandIn } from './permissions';
import { createPhotoLibraryStandIn } from './photoLibrary';
import { createSharingStandIn } from './sharing';

export type PhoneStandIns = ReturnType<typeof createPhoneStandIns>;

/** The stand-ins for the phone's system services. They use no DOM API, so Jest can run them. */
export function createPhoneStandIns() {
  return {
    permissions: createPermissionsStandIn(),
    camera: createCameraStandIn(),
    map: createMapStandIn(),
    photoLibrary: createPhotoLibraryStandIn(),
    links: createLinksStandIn(),
    sharing: createSharingStandIn(),
    notifications: createNotificationsStandIn(),
  };
}
