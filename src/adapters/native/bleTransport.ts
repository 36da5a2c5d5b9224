import { MAX_FRAME_BYTES, MIN_FRAME_BYTES } from '@swathline/domain/ble/frames';
import {
  REQUEST_CHARACTERISTIC_UUID,
  RESPONSE_CHARACTERISTIC_UUID,
  SERVICE_UUID,
} from '@swathline/domain/ble/gatt';
import { fromByteArray, toByteArray } from 'base64-js';
import {
  BleError as NativeBleError,
  BleErrorCode,
  BleManager,
  type Device,
  ScanMode,
} from 'react-native-ble-plx';
import {
  type BleConnection,
  BleError,
  type BleFailure,
  type BleTransport,
  type ConnectionListeners,
} from '../bleTransport';
import { requestBlePermissions, waitUntilPoweredOn } from './bleAccess';

const REQUESTED_MTU = 247;
const ATT_HEADER_BYTES = 3;
const CONNECT_TIMEOUT_MS = 15_000;

const FAILURES: Partial<Record<BleErrorCode, BleFailure>> = {
  [BleErrorCode.OperationCancelled]: 'timeout',
  [BleErrorCode.OperationTimedOut]: 'timeout',
  [BleErrorCode.BluetoothUnsupported]: 'unsupported',
  [BleErrorCode.BluetoothUnauthorized]: 'permissionDenied',
  [BleErrorCode.BluetoothPoweredOff]: 'poweredOff',
  [BleErrorCode.LocationServicesDisabled]: 'locationOff',
};

function toBleError(error: unknown): BleError {
  const failure = error instanceof NativeBleError ? FAILURES[error.errorCode] : undefined;
  return new BleError(failure ?? 'disconnected', String(error));
}

/** Rejects when the device is already disconnected, which is the intended state. */
function cancelConnection(manager: BleManager, peripheralId: string): void {
  manager.cancelDeviceConnection(peripheralId).catch(() => {});
}

function openConnection(
  manager: BleManager,
  device: Device,
  { onFrame, onDisconnect }: ConnectionListeners,
): BleConnection {
  let isOpen = true;

  function disconnect(): void {
    if (!isOpen) return;
    isOpen = false;
    subscriptions.forEach((subscription) => subscription.remove());
    cancelConnection(manager, device.id);
  }

  function handleLinkLoss(): void {
    // Removing the monitor and cancelling the connection both report a loss too.
    if (!isOpen) return;
    disconnect();
    onDisconnect();
  }

  const subscriptions = [
    device.onDisconnected(handleLinkLoss),
    device.monitorCharacteristicForService(
      SERVICE_UUID,
      RESPONSE_CHARACTERISTIC_UUID,
      (error, characteristic) => {
        if (error) handleLinkLoss();
        else if (characteristic?.value) onFrame(toByteArray(characteristic.value));
      },
    ),
  ];

  return {
    maxFrameBytes: Math.min(
      MAX_FRAME_BYTES,
      Math.max(MIN_FRAME_BYTES, device.mtu - ATT_HEADER_BYTES),
    ),
    async writeFrame(frame) {
      try {
        await device.writeCharacteristicWithResponseForService(
          SERVICE_UUID,
          REQUEST_CHARACTERISTIC_UUID,
          fromByteArray(frame),
        );
      } catch (error) {
        throw toBleError(error);
      }
    },
    disconnect,
  };
}

/** `BleManager` is a singleton that prompts on iOS when first constructed, so each call constructs it. */
export const bleTransport: BleTransport = {
  async startScan(onAdvertisement, onError) {
    await requestBlePermissions();
    const manager = new BleManager();
    await waitUntilPoweredOn(manager);
    const options = { scanMode: ScanMode.LowLatency, allowDuplicates: true };
    await manager
      .startDeviceScan([SERVICE_UUID], options, (error, device) => {
        if (!device) return onError(toBleError(error));
        const manufacturerData = device.manufacturerData
          ? toByteArray(device.manufacturerData)
          : null;
        onAdvertisement({ peripheralId: device.id, manufacturerData, rssi: device.rssi });
      })
      .catch((error: unknown) => Promise.reject(toBleError(error)));
    return () => void manager.stopDeviceScan().catch(() => {});
  },

  async connect(peripheralId, listeners) {
    const manager = new BleManager();
    try {
      const device = await manager.connectToDevice(peripheralId, {
        requestMTU: REQUESTED_MTU,
        timeout: CONNECT_TIMEOUT_MS,
      });
      return openConnection(
        manager,
        await device.discoverAllServicesAndCharacteristics(),
        listeners,
      );
    } catch (error) {
      cancelConnection(manager, peripheralId);
      throw toBleError(error);
    }
  },
};
