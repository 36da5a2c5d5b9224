import { alertSchema } from '@swathline/domain/schemas/alerts';
import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { Notifications } from '../platform';

const targetSchema = alertSchema.pick({ eventId: true, robotId: true });

/** Android 13 prompts for permission only once a channel exists. */
async function createChannels(): Promise<void> {
  if (Platform.OS !== 'android') return;
  const { MAX, HIGH, DEFAULT } = ExpoNotifications.AndroidImportance;
  await ExpoNotifications.setNotificationChannelAsync('critical', {
    name: 'Critical alarms',
    importance: MAX,
  });
  await ExpoNotifications.setNotificationChannelAsync('warning', {
    name: 'Warnings',
    importance: HIGH,
  });
  await ExpoNotifications.setNotificationChannelAsync('info', {
    name: 'Status',
    importance: DEFAULT,
  });
}

async function isCriticalChannelBlocked(): Promise<boolean> {
  if (Platform.OS !== 'android') return false;
  const channel = await ExpoNotifications.getNotificationChannelAsync('critical');
  return channel?.importance === ExpoNotifications.AndroidImportance.NONE;
}

export function createNotifications(): Notifications {
  // The system drops a foreground notification when JavaScript is busy for 3 s.
  const unshownRequests = new Map<string, ExpoNotifications.NotificationRequestInput>();
  ExpoNotifications.setNotificationHandler({
    handleSuccess: (id) => unshownRequests.delete(id),
    handleError(id) {
      const request = unshownRequests.get(id);
      unshownRequests.delete(id);
      if (request) void ExpoNotifications.scheduleNotificationAsync(request);
    },
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
  });

  return {
    async hasPermission(shouldPrompt) {
      await createChannels();
      const { status } = await (shouldPrompt
        ? ExpoNotifications.requestPermissionsAsync()
        : ExpoNotifications.getPermissionsAsync());
      return (
        status === ExpoNotifications.PermissionStatus.GRANTED && !(await isCriticalChannelBlocked())
      );
    },

    async showAlert({ id, title, body, severity, eventId, robotId }) {
      const request: ExpoNotifications.NotificationRequestInput = {
        identifier: id,
        content: {
          title,
          body,
          sound: true,
          data: { eventId, robotId },
          interruptionLevel: severity === 'critical' ? 'timeSensitive' : 'active',
        },
        trigger: Platform.OS === 'android' ? { channelId: severity } : null,
      };
      unshownRequests.set(id, request);
      await ExpoNotifications.scheduleNotificationAsync(request);
    },

    onOpen(listener) {
      function handleResponse(response: ExpoNotifications.NotificationResponse | null): void {
        if (!response) return;
        ExpoNotifications.clearLastNotificationResponse();
        // The platforms may omit a null field.
        const target = targetSchema.safeParse({
          eventId: null,
          robotId: null,
          ...response.notification.request.content.data,
        });
        if (target.success) listener(target.data);
      }
      const subscription =
        ExpoNotifications.addNotificationResponseReceivedListener(handleResponse);
      handleResponse(ExpoNotifications.getLastNotificationResponse());
      return () => subscription.remove();
    },
  };
}
