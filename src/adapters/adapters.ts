import type { Clock } from '@swathline/domain/time';
import type { ComponentType } from 'react';
import type { ApiClient } from '@/lib/api/apiClient';
import type { Billing } from './billing';
import type { BleTransport } from './bleTransport';
import type { MapViewProps } from './mapView';
import type {
  DayPickerProps,
  KeyValueStorage,
  Notifications,
  OpenStream,
  PhoneLocation,
  SecureStorage,
  Sharing,
  Unsubscribe,
} from './platform';

/** Everything that an entry point hands to the app. */
export interface Adapters {
  serverUrl: string;
  platformName: string;
  clock: Clock;
  createId: () => string;
  storage: KeyValueStorage;
  secureStorage: SecureStorage;
  /** Calls `listener` when the network returns, or the app returns to the foreground. */
  onReconnect: (listener: () => void) => Unsubscribe;
  openStream: OpenStream;
  bleTransport: BleTransport;
  notifications: Notifications;
  createBilling: (api: ApiClient) => Billing;
  sharing: Sharing;
  location: PhoneLocation;
  openSystemSettings: (page: 'app' | 'bluetooth' | 'location') => Promise<void>;
  vibrate: () => void;
  /** Returns a function that lets the screen lock again. */
  keepAwake: () => () => void;
  MapView: ComponentType<MapViewProps>;
  DayPicker: ComponentType<DayPickerProps>;
}
