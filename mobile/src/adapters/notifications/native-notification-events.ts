import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { showToast } from '@/components/toast';
import type {
  NotificationAction,
  NotificationData,
  NotificationEvents,
} from '@/ports/notifications';

export const nativeNotificationEvents: NotificationEvents = {
  setResponseHandler(handler) {
    // The response that launched the app can arrive through both the listener and the getter.
    const handledKeys = new Set<string>();

    async function handleResponse(response: Notifications.NotificationResponse): Promise<void> {
      const { notification, actionIdentifier } = response;
      const key = [notification.request.identifier, notification.date, actionIdentifier].join();
      if (handledKeys.has(key)) return;
      handledKeys.add(key);
      Notifications.clearLastNotificationResponse();

      const isTap = actionIdentifier === Notifications.DEFAULT_ACTION_IDENTIFIER;
      const action = isTap ? 'open' : (actionIdentifier as NotificationAction);
      await handler({ ...readData(notification), action });
      // Android keeps a notification displayed after one of its buttons is pressed.
      await Notifications.dismissNotificationAsync(notification.request.identifier);
    }

    Notifications.addNotificationResponseReceivedListener(handleResponse);
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) void handleResponse(launchResponse);
  },

  setForegroundHandler(handler) {
    Notifications.setNotificationHandler({
      async handleNotification(notification) {
        const data = readData(notification);
        const { shouldPlaySound } = await handler(data);
        // In the foreground, a sheet shows the prompt.
        const shouldShowBanner = data.kind !== 'park_prompt';
        // Android shows no banner for a notification without sound.
        if (shouldShowBanner && !shouldPlaySound && Platform.OS === 'android') {
          const { title, body } = notification.request.content;
          showToast(`${title}\n${body}`, 'info');
        }
        return {
          shouldPlaySound,
          shouldShowBanner,
          shouldShowList: true,
          shouldSetBadge: false,
        };
      },
    });
  },
};

function readData(notification: Notifications.Notification): NotificationData {
  const { kind, sessionId } = notification.request.content.data as NotificationData;
  return { kind, sessionId };
}
