import AsyncStorage from '@react-native-async-storage/async-storage';
import { systemClock } from '@swathline/domain/time';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';
import { createServerBilling } from '@/lib/api/serverBilling';
import type { Adapters } from '../adapters';
import { bleTransport } from './bleTransport';
import { DayPicker } from './DayPicker';
import { keepAwake, openSystemSettings, vibrate } from './device';
import { GoogleMapView } from './GoogleMapView';
import { location } from './location';
import { createReconnectSource, openStream } from './network';
import { createNotifications } from './notifications';
import { secureStorage } from './secureStorage';
import { sharing } from './sharing';

/** `KeylessMapView` replaces the map in a build without a Google Maps key for this platform. */
export function createNativeAdapters(
  serverAddress: string,
  KeylessMapView: Adapters['MapView'],
): Adapters {
  const serverUrl = serverAddress.trim().replace(/\/+$/, '');
  const hasMapKey =
    Constants.expoConfig?.extra?.[Platform.OS === 'ios' ? 'hasIosMapKey' : 'hasAndroidMapKey'] ===
    true;
  return {
    serverUrl,
    platformName: Platform.OS,
    clock: systemClock,
    createId: randomUUID,
    storage: AsyncStorage,
    secureStorage,
    onReconnect: createReconnectSource(serverUrl),
    openStream,
    bleTransport,
    notifications: createNotifications(),
    createBilling: createServerBilling,
    sharing,
    location,
    openSystemSettings,
    vibrate,
    keepAwake,
    MapView: hasMapKey ? GoogleMapView : KeylessMapView,
    DayPicker,
  };
}
