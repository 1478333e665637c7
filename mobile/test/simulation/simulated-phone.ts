import type { FakeDevice } from '@fivetill/dev/fakes/fake-device';

import { buildAlertId, isSessionAlertId } from '@/domain/alert-log';
import { planAlerts, type PlannedAlert } from '@/domain/alert-plan';
import { getTimeoutAt } from '@/domain/session';
import type { Services } from '@/services/create-services';

import { flushPromises, launchServices } from '../support/test-device';

/** Runs the real services on a fake device, and audits the deliveries whenever time passes. */
export class SimulatedPhone {
  readonly missedAlertIds: string[] = [];
  readonly endedSessionAlertIds: string[] = [];
  restartCount = 0;
  failedReconciliationCount = 0;
  /** Alerts after a planned leave time are due only from the wake that follows its alert. */
  private lastWakeAt = 0;
  /** The boundaries that a planned-leave alert has warned of, as `sessionId:boundaryAt`. */
  private readonly warnedBoundaries = new Set<string>();

  constructor(
    readonly device: FakeDevice,
    public services: Services,
  ) {
    this.trackWakes();
  }

  getNow() {
    return this.device.clock.getNow();
  }

  listDeliveredAlertIds() {
    return this.device.notifications.delivered.map(({ id }) => id).filter(isSessionAlertId);
  }

  /** A force-stop also clears the OS's alarms. */
  async restartApp(isForceStop: boolean) {
    await flushPromises();
    if (isForceStop) await this.device.notifications.cancelAll();
    this.services = (await launchServices(this.device)).services;
    this.trackWakes();
    this.restartCount += 1;
  }

  /** Lets time pass with the app suspended, so only what is already scheduled can arrive. */
  async advanceBy(durationMs: number) {
    const { clock, lifecycle, notifications } = this.device;
    lifecycle.enterBackground();
    await flushPromises();
    const session = await this.services.sessions.findActiveSession();
    const { leadMin } = await this.services.settings.getSettings();
    const startAt = this.getNow();
    const earlierDeliveryCount = notifications.delivered.length;

    clock.advanceBy(durationMs);

    for (const { id, at, data } of notifications.delivered.slice(earlierDeliveryCount)) {
      const isSessionActive = data.sessionId === session?.id && at < getTimeoutAt(session);
      if (isSessionAlertId(id) && !isSessionActive) this.endedSessionAlertIds.push(id);
    }
    // Session reports a failed schedule call. The audit resumes with the wake that retries it.
    if (this.services.alertReconciler.hasFailed) {
      this.failedReconciliationCount += 1;
    } else if (session) {
      for (const alert of planAlerts(session, leadMin, this.lastWakeAt)) {
        if (alert.triggerAt <= this.getNow()) this.auditAlert(session.id, alert, startAt);
      }
    }
  }

  private trackWakes() {
    this.lastWakeAt = this.getNow();
    this.services.store.changed.subscribe(() => {
      this.lastWakeAt = this.getNow();
    });
  }

  private auditAlert(sessionId: string, alert: PlannedAlert, startAt: number) {
    const id = buildAlertId(sessionId, alert);
    const boundaryKey = `${sessionId}:${alert.charge?.boundaryAt}`;
    const delivery = this.device.notifications.delivered.findLast((entry) => entry.id === id);
    const isOnTime = delivery !== undefined && delivery.at <= Math.max(alert.triggerAt, startAt);

    if (isOnTime && alert.kind === 'plan_leave') this.warnedBoundaries.add(boundaryKey);
    const isCoveredByPlan = alert.kind === 'pre_charge' && this.warnedBoundaries.has(boundaryKey);
    if (!isOnTime && !isCoveredByPlan) this.missedAlertIds.push(id);
  }
}
