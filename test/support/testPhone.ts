import { randomUUID } from 'node:crypto';
import { BleError } from '@/adapters/bleTransport';
import { createFakeBleTransport } from '../../dev/robot/fakeBleTransport';
import { FakeCloudModule } from '../../dev/robot/FakeCloudModule';
import { FakePeripheral } from '../../dev/robot/FakePeripheral';
import { FakeRobot } from '../../dev/robot/FakeRobot';
import { createFakeBilling } from '../fakes/fakeBilling';
import { parsePath, toPosition } from './geometry';
import { createMemoryStorage } from './memoryStorage';
import { openSocket } from './streamClient';
import { startTcpProxy } from './tcpProxy';

/** Lets Node's HTTP agent discard the keep-alive sockets that the proxy destroyed. */
const RECONNECT_DELAY_MS = 50;

function addListener(listeners, listener) {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

function openStream(url, token, { onMessage, onClose }) {
  const socket = openSocket(url, token);
  socket
    .on('message', (data) => onMessage(String(data)))
    .on('close', onClose)
    .on('error', () => {});
  return () => socket.terminate();
}

/** A phone's adapters, with switches for its network and permissions. With `user`, it is signed in. */
export async function createTestPhone(server, user) {
  const network = await startTcpProxy(server.url);
  const peripherals = [];
  const transport = createFakeBleTransport(peripherals);
  const reconnectListeners = new Set();
  const openListeners = new Set();

  const phone = {
    hasNotificationPermission: true,
    bleFailure: null,
    storeBehaviour: 'granted',
    launchNotification: null,
    notifications: [],
    sharedItems: [],
    openedSettings: [],
    vibrationCount: 0,
    isKeptAwake: false,
    dispose: network.stop,
    tapNotification: (alert) => openListeners.forEach((listener) => listener(alert)),
    setOnline(isOnline) {
      network.setOnline(isOnline);
      if (isOnline)
        setTimeout(() => reconnectListeners.forEach((listener) => listener()), RECONNECT_DELAY_MS);
    },
    /** Puts a fake robot with these credentials in Bluetooth range. */
    addMower(device) {
      const firmware = new FakeRobot(device, toPosition([50, 50]));
      const peripheral = new FakePeripheral(firmware);
      peripherals.push(peripheral);
      return {
        firmware,
        peripheral,
        cloudModule: new FakeCloudModule(firmware, server.url, server.clock),
        /** Sends a Bluetooth fix at each point of a path such as "0,0 4,0". */
        drivePath(pathText, fixType = 'fixed') {
          for (const [lat, lon] of parsePath(pathText)) {
            firmware.updateReading({ lat, lon, fixType });
            peripheral.notifyFix();
          }
        },
      };
    },
    adapters: {
      serverUrl: network.url,
      platformName: 'test',
      clock: server.clock,
      createId: () => randomUUID(),
      storage: createMemoryStorage([['v1.installed', 'true']]),
      secureStorage: createMemoryStorage(
        user ? [['v1.authSession', JSON.stringify(user.authSession)]] : [],
      ),
      onReconnect: (listener) => addListener(reconnectListeners, listener),
      openStream,
      bleTransport: {
        ...transport,
        startScan: (...listeners) =>
          phone.bleFailure
            ? Promise.reject(new BleError(phone.bleFailure))
            : transport.startScan(...listeners),
      },
      notifications: {
        hasPermission: async () => phone.hasNotificationPermission,
        showAlert: async (alert) => phone.notifications.push(alert),
        onOpen(listener) {
          if (phone.launchNotification) listener(phone.launchNotification);
          return addListener(openListeners, listener);
        },
      },
      createBilling: (api) => createFakeBilling(api, async () => phone.storeBehaviour),
      sharing: {
        shareText: async (text) => phone.sharedItems.push(text),
        sharePdf: async (html) => phone.sharedItems.push(html),
      },
      location: { getPosition: async () => toPosition([50, 1250]) },
      openSystemSettings: async (page) => phone.openedSettings.push(page),
      vibrate: () => phone.vibrationCount++,
      keepAwake() {
        phone.isKeptAwake = true;
        return () => void (phone.isKeptAwake = false);
      },
    },
  };
  return phone;
}
