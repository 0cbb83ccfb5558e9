import type { Device } from '../device';
import type { BluetoothState, PrinterErrorCode } from '../device/printer';

export type BluetoothDevice = Pick<Device, 'printer' | 'permissions'>;

const STATE_PROBLEMS: Record<BluetoothState, PrinterErrorCode | null> = {
  on: null,
  off: 'bluetoothOff',
  unauthorized: 'bluetoothDenied',
  unsupported: 'bluetoothUnsupported',
};

/**
 * Reports why Bluetooth is unusable, or null when it is usable, and then each change.
 * Never prompts for the permission. Returns the unsubscribe function.
 */
export function subscribeToBluetoothProblem(
  { printer, permissions }: BluetoothDevice,
  listener: (problem: PrinterErrorCode | null) => void,
): () => void {
  let isSubscribed = true;
  let unsubscribeFromState = (): void => {};
  permissions.checkPermission('bluetooth').then(status => {
    if (!isSubscribed) {
      return;
    }
    if (status === 'granted') {
      unsubscribeFromState = printer.subscribeToState(state =>
        listener(STATE_PROBLEMS[state]),
      );
    } else {
      listener(
        status === 'unavailable' ? 'bluetoothUnsupported' : 'bluetoothDenied',
      );
    }
  });
  return () => {
    isSubscribed = false;
    unsubscribeFromState();
  };
}

export function findBluetoothProblem(
  device: BluetoothDevice,
): Promise<PrinterErrorCode | null> {
  return new Promise(resolve => {
    const unsubscribe = subscribeToBluetoothProblem(device, problem => {
      unsubscribe();
      resolve(problem);
    });
  });
}

/** Returns the function that opens the settings page that solves `problem`, or null when no page does. */
export function getSettingsOpener(
  { printer, permissions }: BluetoothDevice,
  problem: PrinterErrorCode,
): (() => Promise<void>) | null {
  switch (problem) {
    case 'bluetoothDenied':
      return () => permissions.openSettings();
    case 'bluetoothOff':
      return () => printer.openSystemSettings('bluetooth');
    case 'locationOff':
      return () => printer.openSystemSettings('location');
    default:
      return null;
  }
}
