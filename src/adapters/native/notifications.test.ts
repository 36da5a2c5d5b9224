import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';
import { createNotifications } from './notifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { NONE: 2, MAX: 7 },
  getNotificationChannelAsync: async () => ({ importance: 7 }),
  PermissionStatus: { GRANTED: 'granted' },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  // Android 13 reports `denied` before its first prompt.
  getPermissionsAsync: async () => ({ status: 'denied' }),
  requestPermissionsAsync: async () => ({ status: 'granted' }),
  scheduleNotificationAsync: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
}));

const EVENT_ID = '5b1f3c52-7e0a-4d54-9d0e-6f1d2a7c8b09';

test.each([true, false])('prompts only when shouldPrompt is true: %s', async (shouldPrompt) => {
  expect(await createNotifications().hasPermission(shouldPrompt)).toBe(shouldPrompt);
});

test('shows banners while the app is in the foreground', async () => {
  createNotifications();
  expect(
    await ExpoNotifications.setNotificationHandler.mock.lastCall[0].handleNotification(),
  ).toMatchObject({ shouldShowBanner: true, shouldShowList: true });
});

test('shows a critical alert at once, as time-sensitive', async () => {
  await createNotifications().showAlert({ severity: 'critical' });
  expect(ExpoNotifications.scheduleNotificationAsync.mock.lastCall[0]).toMatchObject({
    content: { interruptionLevel: 'timeSensitive' },
    trigger: Platform.OS === 'android' ? { channelId: 'critical' } : null,
  });
});

test('shows an alert again when the system dropped it', async () => {
  await createNotifications().showAlert({ id: 'alert' });
  ExpoNotifications.scheduleNotificationAsync.mockClear();
  ExpoNotifications.setNotificationHandler.mock.lastCall[0].handleError('alert');
  expect(ExpoNotifications.scheduleNotificationAsync.mock.calls).toMatchObject([
    [{ identifier: 'alert' }],
  ]);
});

test('reports the notification that launched the app', () => {
  ExpoNotifications.getLastNotificationResponse.mockReturnValue({
    notification: { request: { content: { data: { eventId: EVENT_ID } } } },
  });
  const listener = jest.fn();
  createNotifications().onOpen(listener);
  expect(listener).toHaveBeenCalledWith({ eventId: EVENT_ID, robotId: null });
});
