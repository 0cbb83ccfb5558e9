import { Platform } from 'react-native';
import * as system from 'react-native-permissions';
import { permissions } from '../../adapters/permissions';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

const { ANDROID, IOS } = system.PERMISSIONS;

function setPlatform(os, version) {
  jest.replaceProperty(Platform, 'OS', os);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
}

function setStatuses(method, statuses) {
  jest
    .mocked(method)
    .mockImplementation(async names =>
      Object.fromEntries(
        names.map(name => [name, statuses[name] ?? 'unavailable']),
      ),
    );
}

afterEach(() => jest.restoreAllMocks());

test.each([
  ['ios', 18, 'camera', [IOS.CAMERA]],
  ['ios', 18, 'photoLibrary', [IOS.PHOTO_LIBRARY]],
  ['android', 35, 'camera', [ANDROID.CAMERA]],
  [
    'android',
    31,
    'bluetooth',
    [ANDROID.BLUETOOTH_SCAN, ANDROID.BLUETOOTH_CONNECT],
  ],
  ['android', 30, 'bluetooth', [ANDROID.ACCESS_FINE_LOCATION]],
  ['android', 28, 'photoLibrary', [ANDROID.WRITE_EXTERNAL_STORAGE]],
])('on %s %d, %s requests %j', async (os, version, name, expected) => {
  setPlatform(os, version);
  setStatuses(system.requestMultiple, {});

  await permissions.requestPermission(name);

  expect(system.requestMultiple).toHaveBeenLastCalledWith(expected);
});

test('saving an image needs no permission from Android 10', async () => {
  setPlatform('android', 29);
  setStatuses(system.checkMultiple, {});

  expect(await permissions.checkPermission('photoLibrary')).toBe('granted');
});

test.each([
  ['granted', 'granted', 'granted'],
  ['granted', 'denied', 'denied'],
  ['denied', 'blocked', 'blocked'],
])(
  'Bluetooth with scan %s and connect %s is %s',
  async (scan, connect, expected) => {
    setPlatform('android', 34);
    setStatuses(system.requestMultiple, {
      [ANDROID.BLUETOOTH_SCAN]: scan,
      [ANDROID.BLUETOOTH_CONNECT]: connect,
    });

    expect(await permissions.requestPermission('bluetooth')).toBe(expected);
  },
);

test('limited photo access counts as granted', async () => {
  setPlatform('ios', 18);
  setStatuses(system.requestMultiple, { [IOS.PHOTO_LIBRARY]: 'limited' });

  expect(await permissions.requestPermission('photoLibrary')).toBe('granted');
});

test('Bluetooth allowed on iOS while the radio is off is granted', async () => {
  setPlatform('ios', 18);
  setStatuses(system.requestMultiple, { [IOS.BLUETOOTH]: 'unavailable' });
  setStatuses(system.checkMultiple, { [IOS.BLUETOOTH]: 'granted' });

  expect(await permissions.requestPermission('bluetooth')).toBe('granted');
});

test('notifications turned off in the settings are blocked', async () => {
  jest
    .mocked(system.requestNotifications)
    .mockResolvedValue({ status: 'blocked', settings: {} });

  expect(await permissions.requestPermission('notifications')).toBe('blocked');
});
