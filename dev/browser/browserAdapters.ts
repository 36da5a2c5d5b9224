import AsyncStorage from '@react-native-async-storage/async-storage';
import { systemClock } from '@swathline/domain/time';
import type { Adapters } from '@/adapters/adapters';
import type { AlertTarget, Notifications, SecureStorage } from '@/adapters/platform';
import { toPosition } from '../airfield/layout';
import { noticeStore, showNotice } from '../client/notices';
import { SERVER_URL, simulatorAdapters } from '../client/simulatorAdapters';
import { BrowserDayPicker } from './BrowserDayPicker';
import { browserSharing } from './browserSharing';
import { FakeMapView } from './FakeMapView';

const PHONE_POSITION = toPosition([300, -122]);

function createOverlayNotifications(): Notifications {
  const listeners = new Set<(target: AlertTarget) => void>();
  return {
    hasPermission: async () => true,
    showAlert: async (alert) =>
      showNotice({
        source: 'Swathline push',
        title: alert.title,
        body: alert.body,
        onOpen: () => listeners.forEach((listener) => listener(alert)),
      }),
    onOpen(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

const secureStorage: SecureStorage = {
  ...AsyncStorage,
  async setItem(key, value) {
    // A stored session means that the sign-in mail on the screen has been used.
    if (key.endsWith('authSession')) noticeStore.setState([], true);
    await AsyncStorage.setItem(key, value);
  },
};

export const browserAdapters: Adapters = {
  ...simulatorAdapters,
  serverUrl: SERVER_URL,
  platformName: 'browser',
  clock: systemClock,
  createId: () => crypto.randomUUID(),
  storage: AsyncStorage,
  secureStorage,
  onReconnect(listener) {
    window.addEventListener('online', listener);
    return () => window.removeEventListener('online', listener);
  },
  openStream(url, token, { onMessage, onClose }) {
    const socket = new WebSocket(url, token);
    socket.onmessage = ({ data }: MessageEvent<string>) => onMessage(data);
    socket.onclose = onClose;
    return () => socket.close();
  },
  notifications: createOverlayNotifications(),
  sharing: browserSharing,
  location: { getPosition: async () => PHONE_POSITION },
  openSystemSettings: async (page) =>
    showNotice({ source: 'System', title: `A phone would open its ${page} settings` }),
  vibrate: () => {},
  keepAwake: () => () => {},
  MapView: FakeMapView,
  DayPicker: BrowserDayPicker,
};
