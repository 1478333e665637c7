import type { SessionAlertKind } from '@/domain/alert-plan';

export type NotificationKind = SessionAlertKind | 'park_prompt' | 'auto_end';

export type NotificationData = { kind: NotificationKind; sessionId: string };

/** `open` is a tap on the notification itself; the others are its buttons. */
export type NotificationAction =
  'open' | 'pay' | 'end' | 'stay_longer' | 'confirm' | 'confirm_backdated' | 'dismiss' | 'resume';

export type NotificationResponse = NotificationData & { action: NotificationAction };

export type NotificationButton = { action: NotificationAction; title: string };

const PAY_BUTTON: NotificationButton = { action: 'pay', title: 'Pay' };
const END_BUTTON: NotificationButton = { action: 'end', title: 'End' };

export const NOTIFICATION_BUTTONS: Record<NotificationKind, NotificationButton[]> = {
  pre_charge: [PAY_BUTTON, END_BUTTON],
  time_limit: [PAY_BUTTON, END_BUTTON],
  plan_leave: [PAY_BUTTON, { action: 'stay_longer', title: 'Staying longer' }],
  park_prompt: [
    { action: 'confirm', title: 'Yes' },
    { action: 'confirm_backdated', title: 'Yes, 10 min ago' },
    { action: 'dismiss', title: 'Not now' },
  ],
  auto_end: [{ action: 'resume', title: 'Still parked' }],
};

export type AlertScheduler = {
  /** Replaces any pending notification with this `id`. An `at` in the past delivers it now. */
  schedule(
    id: string,
    at: number,
    title: string,
    body: string,
    data: NotificationData,
  ): Promise<void>;
  /** Cancels the notification if it is pending and dismisses it if it is displayed. */
  cancel(id: string): Promise<void>;
  cancelAll(): Promise<void>;
  /** Lists the IDs of pending and displayed notifications. */
  listIds(): Promise<string[]>;
};

export type NotificationEvents = {
  /** Calls `handler` once per response, including the one that launched the app. */
  setResponseHandler(handler: (response: NotificationResponse) => Promise<void>): void;
  /** Calls `handler` for a delivery in the foreground. It must resolve within 3 seconds. */
  setForegroundHandler(
    handler: (data: NotificationData) => Promise<{ shouldPlaySound: boolean }>,
  ): void;
};
