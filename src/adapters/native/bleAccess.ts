import { PermissionsAndroid, Platform } from 'react-native';
import { type BleManager, State } from 'react-native-ble-plx';
import { BleError, type BleFailure } from '../bleTransport';

const ANDROID_12_API_LEVEL = 31;
/** iOS reports the state `Unknown` until the user answers its permission prompt. */
const STATE_TIMEOUT_MS = 60_000;

const STATE_FAILURES: Partial<Record<State, BleFailure>> = {
  [State.PoweredOff]: 'poweredOff',
  [State.Unauthorized]: 'permissionDenied',
  [State.Unsupported]: 'unsupported',
};

export async function requestBlePermissions(): Promise<void> {
  if (Platform.OS !== 'android') return;
  const { BLUETOOTH_SCAN, BLUETOOTH_CONNECT, ACCESS_FINE_LOCATION } =
    PermissionsAndroid.PERMISSIONS;
  const results = await PermissionsAndroid.requestMultiple(
    Platform.Version >= ANDROID_12_API_LEVEL
      ? [BLUETOOTH_SCAN, BLUETOOTH_CONNECT]
      : [ACCESS_FINE_LOCATION],
  );
  if (Object.values(results).some((result) => result !== 'granted'))
    throw new BleError('permissionDenied');
}

export function waitUntilPoweredOn(manager: BleManager): Promise<void> {
  return new Promise((resolve, reject) => {
    function settlePromise(failure: BleFailure | undefined): void {
      clearTimeout(timer);
      subscription.remove();
      if (failure) reject(new BleError(failure));
      else resolve();
    }
    const timer = setTimeout(() => settlePromise('timeout'), STATE_TIMEOUT_MS);
    const subscription = manager.onStateChange((state) => {
      if (state === State.PoweredOn || STATE_FAILURES[state]) settlePromise(STATE_FAILURES[state]);
    }, true);
  });
}
