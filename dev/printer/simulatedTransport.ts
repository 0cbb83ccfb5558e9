import {
  PrinterError,
  type BluetoothState,
  type PrinterTransport,
} from '../../services/device/printer';
import { delay } from '../../services/printing/sendBytes';
import {
  SimulatedPrinter,
  type SimulatedPrinterOptions,
} from './simulatedPrinter';

const RADIO_LATENCY_MS = 150;

const NEARBY_PRINTERS: Partial<SimulatedPrinterOptions>[] = [
  {},
  {
    id: 'cpcl-printer',
    name: 'Mobile printer 91C7 (CPCL)',
    rssi: -74,
    language: 'cpcl',
    mtu: 23,
    acknowledgesWrites: false,
  },
];

export interface SimulatedTransport extends PrinterTransport {
  printers: SimulatedPrinter[];
  /** The system settings pages that the app has opened. */
  openedSettingsPages: string[];
  getState(): BluetoothState;
  setState(state: BluetoothState): void;
  /** Reports every change of the transport or a printer. Returns the unsubscribe function. */
  subscribe(listener: () => void): () => void;
}

export function createSimulatedTransport(
  printerOptions = NEARBY_PRINTERS,
): SimulatedTransport {
  let state: BluetoothState = 'on';
  const changeListeners = new Set<() => void>();
  const stateListeners = new Set<(state: BluetoothState) => void>();
  const notifyChange = () => changeListeners.forEach(listener => listener());
  const printers = printerOptions.map(
    options => new SimulatedPrinter(options, notifyChange),
  );
  const openedSettingsPages: string[] = [];
  const createOffError = () =>
    new PrinterError('bluetoothOff', `Bluetooth state is "${state}"`);

  return {
    printers,
    openedSettingsPages,
    getState: () => state,

    setState(nextState) {
      state = nextState;
      if (state !== 'on') {
        printers.forEach(printer => printer.dropConnection());
      }
      stateListeners.forEach(listener => listener(state));
      notifyChange();
    },

    subscribe(listener) {
      changeListeners.add(listener);
      return () => changeListeners.delete(listener);
    },

    subscribeToState(listener) {
      stateListeners.add(listener);
      // Like the native module, reports the current state asynchronously.
      Promise.resolve().then(
        () => stateListeners.has(listener) && listener(state),
      );
      return () => stateListeners.delete(listener);
    },

    startScan(onPrinter, onError) {
      const timer = setInterval(() => {
        if (state !== 'on') {
          clearInterval(timer);
          onError(createOffError());
          return;
        }
        for (const { options, isConnected } of printers) {
          if (options.isInRange && !isConnected) {
            onPrinter({
              id: options.id,
              name: options.name,
              rssi: options.rssi,
            });
          }
        }
      }, RADIO_LATENCY_MS);
      return () => clearInterval(timer);
    },

    async connect(printerId, listeners) {
      await delay(RADIO_LATENCY_MS);
      if (state !== 'on') {
        throw createOffError();
      }
      const printer = printers.find(({ options }) => options.id === printerId);
      if (!printer) {
        throw new PrinterError('connectionFailed', `No printer ${printerId}`);
      }
      return printer.connect(listeners);
    },

    async openSystemSettings(page) {
      openedSettingsPages.push(page);
      notifyChange();
    },
  };
}
