import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { NOTIFICATION_BUTTONS } from '@/ports/notifications';

/** Android fixes a channel's sound and importance at creation. To change them, use a new ID. */
export const ALERT_CHANNEL_ID = 'fee-alerts';
export const DETECTION_CHANNEL_ID = 'parking-detection';

/** Creates the Android channels and one category of buttons per notification kind. Idempotent. */
export async function registerNotificationTypes(): Promise<void> {
  if (Platform.OS === 'android') await createChannels();

  for (const [kind, buttons] of Object.entries(NOTIFICATION_BUTTONS)) {
    const actions = buttons.map(({ action, title }) => ({
      identifier: action,
      buttonTitle: title,
      // Buttons open the app, because a registered notification task would also run for Pay and
      // End, and its headless instance can disable the foreground app's other background tasks.
      // iOS removes a dismissed prompt without running JavaScript.
      options: { opensAppToForeground: !(Platform.OS === 'ios' && action === 'dismiss') },
    }));
    await Notifications.setNotificationCategoryAsync(kind, actions);
  }
}

async function createChannels(): Promise<void> {
  await Notifications.setNotificationChannelAsync(ALERT_CHANNEL_ID, {
    name: 'Fee and time limit alerts',
    importance: Notifications.AndroidImportance.HIGH,
  });
  await Notifications.setNotificationChannelAsync(DETECTION_CHANNEL_ID, {
    name: 'Parking detection',
    importance: Notifications.AndroidImportance.HIGH,
  });
}
