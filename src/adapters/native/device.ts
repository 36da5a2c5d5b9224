import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { openSettings } from 'expo-linking';
import { Platform, Vibration } from 'react-native';
import type { Adapters } from '../adapters';

const ANDROID_SETTINGS_ACTIONS = {
  bluetooth: ActivityAction.BLUETOOTH_SETTINGS,
  location: ActivityAction.LOCATION_SOURCE_SETTINGS,
};

/** iOS lets an app open only its own settings page. */
export const openSystemSettings: Adapters['openSystemSettings'] = async (page) => {
  if (Platform.OS === 'android' && page !== 'app')
    await startActivityAsync(ANDROID_SETTINGS_ACTIONS[page]);
  else await openSettings();
};

export function vibrate(): void {
  Vibration.vibrate();
}

export function keepAwake(): () => void {
  void activateKeepAwakeAsync();
  return () => void deactivateKeepAwake();
}
