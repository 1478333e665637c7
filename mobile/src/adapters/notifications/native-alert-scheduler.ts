import * as Notifications from 'expo-notifications';

import { SECOND_MS } from '@/domain/time';
import type { AlertScheduler, NotificationKind } from '@/ports/notifications';

import {
  ALERT_CHANNEL_ID,
  DETECTION_CHANNEL_ID,
  registerNotificationTypes,
} from './notification-types';

/** iOS truncates a trigger date to seconds and rejects a past one; Android drops it. */
const MIN_TRIGGER_DELAY_MS = 2 * SECOND_MS;
const DEADLINE_KINDS: NotificationKind[] = ['pre_charge', 'plan_leave', 'time_limit'];

export function createNativeAlertScheduler(): AlertScheduler {
  let areTypesRegistered = false;

  return {
    async schedule(id, at, title, body, data) {
      if (!areTypesRegistered) await registerNotificationTypes();
      areTypesRegistered = true;

      const hasDeadline = DEADLINE_KINDS.includes(data.kind);
      const channelId = hasDeadline ? ALERT_CHANNEL_ID : DETECTION_CHANNEL_ID;
      const dateTrigger: Notifications.DateTriggerInput = {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: at,
        channelId,
        delivery: hasDeadline ? 'alarmClock' : 'bestEffort',
      };
      const isDue = at - Date.now() < MIN_TRIGGER_DELAY_MS;
      // On Android an immediate notification does not replace a pending alarm with the same ID.
      if (isDue) await Notifications.cancelScheduledNotificationAsync(id);

      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: {
          title,
          body,
          data,
          sound: true,
          categoryIdentifier: data.kind,
          interruptionLevel: hasDeadline ? 'timeSensitive' : 'active',
        },
        trigger: isDue ? { channelId } : dateTrigger,
      });
    },

    async cancel(id) {
      await Notifications.cancelScheduledNotificationAsync(id);
      await Notifications.dismissNotificationAsync(id);
    },

    async cancelAll() {
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
    },

    async listIds() {
      const pendingRequests = await Notifications.getAllScheduledNotificationsAsync();
      const displayedNotifications = await Notifications.getPresentedNotificationsAsync();
      const displayedRequests = displayedNotifications.map((notification) => notification.request);
      return [...pendingRequests, ...displayedRequests].map((request) => request.identifier);
    },
  };
}
