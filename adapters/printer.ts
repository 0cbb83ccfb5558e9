import { fromByteArray, toByteArray } from 'base64-js';
import { Linking, Platform } from 'react-native';
import {
  BleErrorCode,
  BleManager,
  State,
  type BleError,
  type Device,
} from 'react-native-ble-plx';
import {
  PrinterError,
  type BluetoothState,
  type PrinterConnection,
  type PrinterConnectionListeners,
  type PrinterErrorCode,
  type PrinterTransport,
} from '../services/device/printer';
import { selectPrinterCharacteristics } from './printerCharacteristics';

const CONNECT_TIMEOUT_MS = 10_000;
/** Android only; iOS negotiates the MTU by itself. */
const REQUESTED_MTU = 517;

/** `Unknown` and `Resetting` are transient, and another state always follows. */
const BLUETOOTH_STATES: Partial<Record<State, BluetoothState>> = {
  [State.PoweredOn]: 'on',
  [State.PoweredOff]: 'off',
  [State.Unauthorized]: 'unauthorized',
  [State.Unsupported]: 'unsupported',
};

const ERROR_CODES: Partial<Record<BleErrorCode, PrinterErrorCode>> = {
  [BleErrorCode.BluetoothPoweredOff]: 'bluetoothOff',
  [BleErrorCode.BluetoothUnauthorized]: 'bluetoothDenied',
  [BleErrorCode.BluetoothUnsupported]: 'bluetoothUnsupported',
  [BleErrorCode.LocationServicesDisabled]: 'locationOff',
};

const ANDROID_SETTINGS_ACTIONS = {
  bluetooth: 'android.settings.BLUETOOTH_SETTINGS',
  location: 'android.settings.LOCATION_SOURCE_SETTINGS',
};

function toPrinterError(
  error: unknown,
  defaultCode: PrinterErrorCode,
): PrinterError {
  if (error instanceof PrinterError) {
    return error;
  }
  const { errorCode, message } = error as BleError;
  return new PrinterError(ERROR_CODES[errorCode] ?? defaultCode, message);
}

async function closeDevice(device: Device): Promise<void> {
  // Rejects when the link has already dropped, which is the state that was asked for.
  await device.cancelConnection().catch(() => {});
}

async function openConnection(
  connectedDevice: Device,
  { onData, onDisconnect }: PrinterConnectionListeners,
): Promise<PrinterConnection> {
  // Read the MTU from this result: on iOS, negotiation ends after the connection is reported.
  const device = await connectedDevice.discoverAllServicesAndCharacteristics();
  const services = await device.services();
  const characteristics = await Promise.all(
    services.map(service => service.characteristics()),
  );
  const selection = selectPrinterCharacteristics(characteristics.flat());
  if (!selection) {
    throw new PrinterError(
      'notAPrinter',
      `Device ${device.id} has no writable vendor characteristic`,
    );
  }
  const { writer, notifier } = selection;

  const dataSubscription = notifier?.monitor((_error, characteristic) => {
    if (characteristic?.value) {
      onData(toByteArray(characteristic.value));
    }
  });
  const disconnectSubscription = device.onDisconnected(() => {
    removeSubscriptions();
    onDisconnect();
  });
  function removeSubscriptions(): void {
    disconnectSubscription.remove();
    dataSubscription?.remove();
  }

  return {
    mtu: device.mtu,
    acknowledgesWrites: writer.isWritableWithResponse,
    async write(bytes) {
      const value = fromByteArray(bytes);
      try {
        await (writer.isWritableWithResponse
          ? writer.writeWithResponse(value)
          : writer.writeWithoutResponse(value));
      } catch (error) {
        throw toPrinterError(error, 'disconnected');
      }
    },
    disconnect() {
      // Android reports a deliberate disconnect like a dropped link, so stop listening first.
      removeSubscriptions();
      return closeDevice(device);
    },
  };
}

export function createBlePrinterTransport(
  createManager: () => BleManager = () => new BleManager(),
): PrinterTransport {
  let manager: BleManager | undefined;
  // Creating the manager shows the iOS permission prompt, so it waits for the first use.
  const getManager = (): BleManager => (manager ??= createManager());

  return {
    subscribeToState(listener) {
      const subscription = getManager().onStateChange(nativeState => {
        const state = BLUETOOTH_STATES[nativeState];
        if (state) {
          listener(state);
        }
      }, true);
      return () => subscription.remove();
    },

    startScan(onPrinter, onError) {
      const reportError = (error: unknown) =>
        onError(toPrinterError(error, 'scanFailed'));
      // No service filter: some printers advertise none.
      getManager()
        .startDeviceScan(null, null, (error, device) => {
          const name = device?.localName || device?.name;
          if (error) {
            reportError(error);
          } else if (device && name && device.rssi !== null) {
            onPrinter({ id: device.id, name, rssi: device.rssi });
          }
        })
        .catch(reportError);
      return () => {
        getManager().stopDeviceScan().catch(reportError);
      };
    },

    async connect(printerId, listeners) {
      let device: Device | undefined;
      try {
        device = await getManager().connectToDevice(printerId, {
          requestMTU: REQUESTED_MTU,
          timeout: CONNECT_TIMEOUT_MS,
        });
        return await openConnection(device, listeners);
      } catch (error) {
        if (device) {
          await closeDevice(device);
        }
        throw toPrinterError(error, 'connectionFailed');
      }
    },

    openSystemSettings: page =>
      Platform.OS === 'android'
        ? Linking.sendIntent(ANDROID_SETTINGS_ACTIONS[page])
        : Linking.openSettings(),
  };
}
