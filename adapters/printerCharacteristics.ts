import type { Characteristic } from 'react-native-ble-plx';

const BLUETOOTH_BASE_UUID_SUFFIX = '-0000-1000-8000-00805f9b34fb';

function expandUuid(shortUuid: string): string {
  return `0000${shortUuid}${BLUETOOTH_BASE_UUID_SUFFIX}`;
}

/** The serial services of common printer modules. ble-plx reports UUIDs in lower case and in full. */
const KNOWN_PROFILES = [
  {
    service: expandUuid('18f0'),
    write: expandUuid('2af1'),
    notify: expandUuid('2af0'),
  },
  {
    service: '49535343-fe7d-4ae5-8fa9-9fafd205e455',
    write: '49535343-8841-43f4-a8d4-ecbe34729bb3',
    notify: '49535343-1e4d-4bd9-ba61-23c647249616',
  },
  {
    service: expandUuid('ff00'),
    write: expandUuid('ff02'),
    notify: expandUuid('ff01'),
  },
  {
    service: 'e7810a71-73ae-499d-8c15-faa9aef0c3f2',
    write: 'bef8d6c9-9c21-4c9e-b632-bd58c1009f9f',
    notify: 'bef8d6c9-9c21-4c9e-b632-bd58c1009f9f',
  },
];

interface PrinterCharacteristics {
  writer: Characteristic;
  notifier: Characteristic | undefined;
}

/** The Bluetooth SIG's own services, such as Generic Access with its writable device name, are 0x18xx. */
function isStandardService(uuid: string): boolean {
  return uuid.startsWith('000018') && uuid.endsWith(BLUETOOTH_BASE_UUID_SUFFIX);
}

/** Prefers a known profile, then any writable vendor characteristic. Returns null when there is neither. */
export function selectPrinterCharacteristics(
  characteristics: Characteristic[],
): PrinterCharacteristics | null {
  const writers = characteristics.filter(
    item => item.isWritableWithResponse || item.isWritableWithoutResponse,
  );
  const notifiers = characteristics.filter(
    item => item.isNotifiable || item.isIndicatable,
  );

  for (const { service, write, notify } of KNOWN_PROFILES) {
    const findByUuid = (items: Characteristic[], uuid: string) =>
      items.find(item => item.serviceUUID === service && item.uuid === uuid);
    const writer = findByUuid(writers, write);
    if (writer) {
      return { writer, notifier: findByUuid(notifiers, notify) };
    }
  }

  const writer = writers.find(item => !isStandardService(item.serviceUUID));
  if (!writer) {
    return null;
  }
  return {
    writer,
    notifier: notifiers.find(item => item.serviceUUID === writer.serviceUUID),
  };
}
