import { BleErrorCode, State } from 'react-native-ble-plx';
import { createBlePrinterTransport } from '../../adapters/printer';

const expandUuid = uuid => `0000${uuid}-0000-1000-8000-00805f9b34fb`;

function createCharacteristic(serviceUuid, uuid, properties) {
  return {
    serviceUUID: expandUuid(serviceUuid),
    uuid: expandUuid(uuid),
    isWritableWithResponse: false,
    isWritableWithoutResponse: false,
    writeWithResponse: jest.fn(async () => {}),
    writeWithoutResponse: jest.fn(async () => {}),
    monitor: jest.fn(() => ({ remove() {} })),
    ...properties,
  };
}

const createKnownWriter = () =>
  createCharacteristic('18f0', '2af1', {
    isWritableWithResponse: true,
    isWritableWithoutResponse: true,
  });
const createVendorWriter = () =>
  createCharacteristic('ae30', 'ae01', { isWritableWithoutResponse: true });
const createDeviceName = () =>
  createCharacteristic('1800', '2a00', { isWritableWithResponse: true });

function setUp(characteristics = [createKnownWriter()]) {
  const disconnectListeners = new Set();
  const dropLink = () =>
    disconnectListeners.forEach(listener => listener(null));
  const device = {
    id: 'AA:BB',
    mtu: 23,
    discoverAllServicesAndCharacteristics: async () => ({
      ...device,
      mtu: 185,
    }),
    services: async () => [{ characteristics: async () => characteristics }],
    cancelConnection: jest.fn(async () => dropLink()),
    onDisconnected(listener) {
      disconnectListeners.add(listener);
      return { remove: () => disconnectListeners.delete(listener) };
    },
  };
  const manager = {
    connectToDevice: jest.fn(async () => device),
    startDeviceScan: jest.fn(async () => {}),
    onStateChange: jest.fn(() => ({ remove() {} })),
  };
  const createManager = jest.fn(() => manager);
  const transport = createBlePrinterTransport(createManager);
  const listeners = { onData: jest.fn(), onDisconnect: jest.fn() };
  const connect = () => transport.connect(device.id, listeners);
  return {
    transport,
    createManager,
    manager,
    device,
    listeners,
    connect,
    dropLink,
  };
}

test('the manager is not created before the first use', () => {
  expect(setUp().createManager).not.toHaveBeenCalled();
});

test('transient Bluetooth states are not reported', () => {
  const { transport, manager } = setUp();
  const states = [];
  transport.subscribeToState(state => states.push(state));
  [
    State.Unknown,
    State.Unauthorized,
    State.Resetting,
    State.PoweredOff,
    State.PoweredOn,
  ].forEach(manager.onStateChange.mock.calls[0][0]);
  expect(states).toEqual(['unauthorized', 'off', 'on']);
});

describe('a scan', () => {
  test('reports named devices only', () => {
    const { transport, manager } = setUp();
    const onPrinter = jest.fn();
    transport.startScan(onPrinter, jest.fn());
    const listener = manager.startDeviceScan.mock.calls[0][2];
    listener(null, { id: '1', name: null, localName: null, rssi: -40 });
    listener(null, { id: '2', name: null, localName: 'GP-M322', rssi: -60 });
    expect(onPrinter.mock.calls).toEqual([
      [{ id: '2', name: 'GP-M322', rssi: -60 }],
    ]);
  });

  test.each([
    ['bluetoothOff', BleErrorCode.BluetoothPoweredOff],
    ['bluetoothDenied', BleErrorCode.BluetoothUnauthorized],
    ['locationOff', BleErrorCode.LocationServicesDisabled],
    ['scanFailed', BleErrorCode.ScanStartFailed],
  ])('reports %s', (expected, errorCode) => {
    const { transport, manager } = setUp();
    const onError = jest.fn();
    transport.startScan(jest.fn(), onError);
    manager.startDeviceScan.mock.calls[0][2]({ errorCode }, null);
    expect(onError.mock.calls[0][0].code).toBe(expected);
  });
});

describe('a connection', () => {
  test('has the MTU as of the end of service discovery', async () => {
    expect((await setUp().connect()).mtu).toBe(185);
  });

  test('prefers a known profile and writes base64 with response', async () => {
    const writer = createKnownWriter();
    const connection = await setUp([createVendorWriter(), writer]).connect();
    await connection.write(Uint8Array.of(0, 0x1b, 0x68, 0).subarray(1, 3));
    expect(writer.writeWithResponse.mock.calls).toEqual([['G2g=']]);
  });

  test('falls back to a vendor characteristic, not the device name', async () => {
    const writer = createVendorWriter();
    const connection = await setUp([createDeviceName(), writer]).connect();
    await connection.write(Uint8Array.of(1));
    expect(connection.acknowledgesWrites).toBe(false);
    expect(writer.writeWithoutResponse).toHaveBeenCalledTimes(1);
  });

  test('to a device that is not a printer is refused and closed', async () => {
    const { connect, device } = setUp([createDeviceName()]);
    await expect(connect()).rejects.toMatchObject({ code: 'notAPrinter' });
    expect(device.cancelConnection).toHaveBeenCalled();
  });

  test('that times out is reported as connectionFailed', async () => {
    const { connect, manager } = setUp();
    manager.connectToDevice.mockRejectedValue({
      errorCode: BleErrorCode.OperationCancelled,
    });
    await expect(connect()).rejects.toMatchObject({ code: 'connectionFailed' });
  });

  test('decodes notifications', async () => {
    const notifier = createCharacteristic('18f0', '2af0', {
      isNotifiable: true,
    });
    const { connect, listeners } = setUp([createKnownWriter(), notifier]);
    await connect();
    notifier.monitor.mock.calls[0][0](null, { value: 'BA==' });
    expect([...listeners.onData.mock.calls[0][0]]).toEqual([4]);
  });

  test('reports a failed write as disconnected', async () => {
    const writer = createKnownWriter();
    writer.writeWithResponse.mockRejectedValue({
      errorCode: BleErrorCode.DeviceNotConnected,
    });
    const connection = await setUp([writer]).connect();
    await expect(connection.write(Uint8Array.of(1))).rejects.toMatchObject({
      code: 'disconnected',
    });
  });

  test('reports a dropped link once', async () => {
    const { connect, listeners, dropLink } = setUp();
    await connect();
    dropLink();
    dropLink();
    expect(listeners.onDisconnect).toHaveBeenCalledTimes(1);
  });

  test('does not report a deliberate disconnect', async () => {
    const { connect, listeners } = setUp();
    await (await connect()).disconnect();
    expect(listeners.onDisconnect).not.toHaveBeenCalled();
  });
});
