import { createStore } from 'zustand/vanilla';

import type { Clock } from '@/ports/clock';
import type {
  AlertScheduler,
  NotificationAction,
  NotificationData,
  NotificationEvents,
  NotificationResponse,
} from '@/ports/notifications';

import type { DeviceStore } from './device-state';

export type FakeNotification = {
  id: string;
  at: number;
  title: string;
  body: string;
  data: NotificationData;
};

type ResponseHandler = Parameters<NotificationEvents['setResponseHandler']>[0];
type ForegroundHandler = Parameters<NotificationEvents['setForegroundHandler']>[0];

/** The OS notification center: delivers each pending notification when the clock reaches it. */
export class FakeNotifications implements AlertScheduler, NotificationEvents {
  readonly displayed = createStore<FakeNotification[]>(() => []);
  /** Every delivery so far, oldest first. */
  readonly delivered: FakeNotification[] = [];
  /** The deliveries that played the notification sound. */
  readonly deliveredWithSound: FakeNotification[] = [];
  private readonly pending = new Map<string, FakeNotification>();
  private responseHandler: ResponseHandler | null = null;
  private foregroundHandler: ForegroundHandler | null = null;
  private launchResponse: NotificationResponse | null = null;

  constructor(
    private readonly state: DeviceStore,
    private readonly clock: Clock,
  ) {
    clock.subscribeToTicks(() => this.deliverDueNotifications());
  }

  async schedule(
    id: string,
    at: number,
    title: string,
    body: string,
    data: NotificationData,
  ): Promise<void> {
    if (this.state.getState().isSchedulerFailing) throw new Error('Simulated scheduler failure');
    this.pending.set(id, { id, at, title, body, data });
    if (at <= this.clock.getNow()) this.deliverDueNotifications();
  }

  async cancel(id: string): Promise<void> {
    this.pending.delete(id);
    this.dismissNotification(id);
  }

  async cancelAll(): Promise<void> {
    this.pending.clear();
    this.displayed.setState([], true);
  }

  async listIds(): Promise<string[]> {
    return [...this.pending.keys(), ...this.displayed.getState().map(({ id }) => id)];
  }

  setResponseHandler(handler: ResponseHandler): void {
    this.responseHandler = handler;
    if (this.launchResponse) void handler(this.launchResponse);
    this.launchResponse = null;
  }

  setForegroundHandler(handler: ForegroundHandler): void {
    this.foregroundHandler = handler;
  }

  listPending(): FakeNotification[] {
    return [...this.pending.values()].sort((first, second) => first.at - second.at);
  }

  dismissNotification(id: string): void {
    this.displayed.setState(
      (notifications) => notifications.filter((entry) => entry.id !== id),
      true,
    );
  }

  /** Taps `notification`, or one of its buttons, while the app is running. */
  async sendResponse(notification: FakeNotification, action: NotificationAction): Promise<void> {
    this.dismissNotification(notification.id);
    await this.responseHandler?.({ ...notification.data, action });
  }

  /** Taps `notification` while the app is not running. The next launch receives the response. */
  queueLaunchResponse(notification: FakeNotification, action: NotificationAction): void {
    this.dismissNotification(notification.id);
    this.launchResponse = { ...notification.data, action };
  }

  private deliverDueNotifications(): void {
    const now = this.clock.getNow();
    for (const notification of this.listPending().filter(({ at }) => at <= now)) {
      this.pending.delete(notification.id);
      this.delivered.push(notification);
      this.dismissNotification(notification.id);
      this.displayed.setState((notifications) => [...notifications, notification], true);
      void this.playSound(notification);
    }
  }

  private async playSound(notification: FakeNotification): Promise<void> {
    const handler = this.state.getState().isInForeground ? this.foregroundHandler : null;
    const behavior = await handler?.(notification.data);
    if (behavior?.shouldPlaySound ?? true) this.deliveredWithSound.push(notification);
  }
}
