import { startActivityAsync } from 'expo-intent-launcher';
import { openSettings } from 'expo-linking';
import { Platform } from 'react-native';
import { openSystemSettings } from './device';

jest.mock('expo-linking', () => ({ openSettings: jest.fn() }));
jest.mock('expo-intent-launcher', () => ({ ActivityAction: {}, startActivityAsync: jest.fn() }));

test("opens Bluetooth settings by intent on Android, and the app's page on iOS", async () => {
  await openSystemSettings('bluetooth');
  expect(Platform.OS === 'android' ? startActivityAsync : openSettings).toHaveBeenCalled();
});
