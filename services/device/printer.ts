export type BluetoothState = 'on' | 'off' | 'unauthorized' | 'unsupported';

export type PrinterErrorCode =
  | 'bluetoothOff'
  | 'bluetoothDenied'
  | 'bluetoothUnsupported'
  /** Android 11 and older scan only while the location switch is on. */
  | 'locationOff'
  | 'scanFailed'
  | 'connectionFailed'
  /** The device has no characteristic that accepts print data. */
  | 'notAPrinter'
  | 'disconnected';

/** The only error type that a `PrinterTransport` reports. */
export class PrinterError extends Error {
  constructor(
    readonly code: PrinterErrorCode,
    message: string,
  ) {
    super(message);
    this.name = 'PrinterError';
  }
}

export interface DiscoveredPrinter {
  id: string;
  name: string;
  /** Signal strength in dBm. */
  rssi: number;
}

export interface PrinterConnectionListeners {
  onData(bytes: Uint8Array): void;
  /** Called when the link drops, and never as a result of `disconnect`. */
  onDisconnect(): void;
}

export interface PrinterConnection {
  /** The negotiated ATT MTU in bytes, including the 3-byte header. */
  mtu: number;
  /** False when the printer only accepts writes without response, which have no flow control. */
  acknowledgesWrites: boolean;
  /** Sends one packet. The caller keeps `bytes` within the MTU and awaits each write. */
  write(bytes: Uint8Array): Promise<void>;
  disconnect(): Promise<void>;
}

/** Bluetooth LE access to label printers. The first call can show the iOS permission prompt. */
export interface PrinterTransport {
  /** Reports the current state, once known, and each change. Returns the unsubscribe function. */
  subscribeToState(listener: (state: BluetoothState) => void): () => void;
  /** Reports named devices, possibly more than once each. Returns the function that stops the scan. */
  startScan(
    onPrinter: (printer: DiscoveredPrinter) => void,
    onError: (error: PrinterError) => void,
  ): () => void;
  connect(
    printerId: string,
    listeners: PrinterConnectionListeners,
  ): Promise<PrinterConnection>;
  /** Opens the system page with the Bluetooth or location switch, or the app's settings on iOS. */
  openSystemSettings(page: 'bluetooth' | 'location'): Promise<void>;
}
