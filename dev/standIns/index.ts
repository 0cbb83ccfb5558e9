import type { Device } from '../../services/device';
import type { PushService } from '../../services/device/push';
import { createSimulatedTransport } from '../printer/simulatedTransport';
import { createFakePushService } from '../push/fakePushService';
import { createNetworkStandIn } from './network';
import { createPhoneStandIns } from './phone';
import { createStorageStandIn, type StorageBackend } from './storage';

interface StandInOptions {
  storageBackend?: StorageBackend;
  upstreamPush?: PushService;
}

export type StandIns = ReturnType<typeof createStandIns>;

/** Every stand-in with its controls, for the preview, the journeys and Jest. */
export function createStandIns({
  storageBackend,
  upstreamPush,
}: StandInOptions = {}) {
  return {
    ...createPhoneStandIns(),
    network: createNetworkStandIn(),
    storage: createStorageStandIn(storageBackend),
    secureStorage: createStorageStandIn(storageBackend),
    printer: createSimulatedTransport(),
    push: createFakePushService(upstreamPush),
  };
}

/** The members that differ between the browser and Node. */
type HostMembers = Pick<
  Device,
  'apiUrl' | 'getLanguageTags' | 'createUuid' | 'loadLabelFont' | 'ArticleView'
>;

export function createStandInDevice(
  { network, camera, map, ...services }: StandIns,
  hostMembers: HostMembers,
): Device {
  return {
    ...services,
    ...hostMembers,
    appVersion: '1.0.0',
    platform: 'android',
    network: network.monitor,
    Scanner: camera.Scanner,
    MapPreview: map.getMapPreview(),
  };
}
