import { PermissionsAndroid, Platform } from 'react-native';
import { BleError, BleManager } from 'react-native-ble-plx';
import { bleTransport } from './bleTransport';

jest.mock('react-native-ble-plx', () => ({
  ...jest.requireActual('react-native-ble-plx'),
  BleManager: jest.fn(),
}));

function createNativeError(errorCode) {
  return new BleError({ errorCode }, {});
}

/** Like the library, it reports a removed monitor as an error and a cancelled connection as a loss. */
function installLibraryDouble({ state = 'PoweredOn', mtu = 185, permission = 'granted' } = {}) {
  const listeners = {};
  const device = {
    id: 'peripheral',
    mtu,
    onDisconnected: (listener) => (listeners.disconnect = listener) && { remove() {} },
    monitorCharacteristicForService: (_service, _characteristic, listener) =>
      (listeners.monitor = listener) && { remove: () => listener(createNativeError(2)) },
    writeCharacteristicWithResponseForService: jest.fn(),
  };
  const manager = {
    onStateChange(listener) {
      for (const nextState of ['Unknown', state]) Promise.resolve(nextState).then(listener);
      return { remove() {} };
    },
    startDeviceScan: async (_services, _options, listener) => (listeners.scan = listener),
    connectToDevice: async () => ({
      mtu: 23,
      discoverAllServicesAndCharacteristics: async () => device,
    }),
    cancelDeviceConnection: async () => listeners.disconnect(null),
  };
  BleManager.mockImplementation(() => manager);
  const requestMultiple = jest.spyOn(PermissionsAndroid, 'requestMultiple').mockClear();
  requestMultiple.mockImplementation(async (names) =>
    Object.fromEntries(names.map((name) => [name, permission])),
  );
  return { listeners, device, requestMultiple };
}

test.each([
  [30, ['ACCESS_FINE_LOCATION']],
  [31, ['BLUETOOTH_SCAN', 'BLUETOOTH_CONNECT']],
])('at API level %i requests %j, on Android only', async (apiLevel, names) => {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
  const { requestMultiple } = installLibraryDouble();
  await bleTransport.startScan();
  expect(requestMultiple.mock.calls.flat(2)).toEqual(
    Platform.OS === 'android' ? names.map((name) => `android.permission.${name}`) : [],
  );
});

test('reports a denied permission', async () => {
  installLibraryDouble(
    Platform.OS === 'android' ? { permission: 'never_ask_again' } : { state: 'Unauthorized' },
  );
  await expect(bleTransport.startScan()).rejects.toMatchObject({ failure: 'permissionDenied' });
});

test('reports that Bluetooth is off', async () => {
  installLibraryDouble({ state: 'PoweredOff' });
  await expect(bleTransport.startScan()).rejects.toMatchObject({ failure: 'poweredOff' });
});

test('reports that location is off during a scan', async () => {
  const { listeners } = installLibraryDouble();
  const onError = jest.fn();
  await bleTransport.startScan(jest.fn(), onError);
  listeners.scan(createNativeError(601), null);
  expect(onError.mock.calls).toMatchObject([[{ failure: 'locationOff' }]]);
});

test.each([
  [23, 20],
  [185, 182],
  [517, 512],
])('derives from an MTU of %i after discovery a frame size of %i', async (mtu, expectedBytes) => {
  installLibraryDouble({ mtu });
  expect((await bleTransport.connect('peripheral', {})).maxFrameBytes).toBe(expectedBytes);
});

test('writes a frame as base64', async () => {
  const { device } = installLibraryDouble();
  await (await bleTransport.connect('peripheral', {})).writeFrame(Uint8Array.of(0xc0, 0xff));
  expect(device.writeCharacteristicWithResponseForService.mock.calls[0][2]).toBe('wP8=');
});

test('decodes a notification from base64', async () => {
  const { listeners } = installLibraryDouble();
  const onFrame = jest.fn();
  await bleTransport.connect('peripheral', { onFrame });
  listeners.monitor(null, { value: 'wP8=' });
  expect(onFrame).toHaveBeenCalledWith(Uint8Array.of(0xc0, 0xff));
});

test('reports a lost link once', async () => {
  const { listeners } = installLibraryDouble();
  const onDisconnect = jest.fn();
  await bleTransport.connect('peripheral', { onDisconnect });
  listeners.disconnect(null);
  expect(onDisconnect).toHaveBeenCalledTimes(1);
});

test('does not report its own disconnect', async () => {
  installLibraryDouble();
  const onDisconnect = jest.fn();
  (await bleTransport.connect('peripheral', { onDisconnect })).disconnect();
  expect(onDisconnect).not.toHaveBeenCalled();
});
