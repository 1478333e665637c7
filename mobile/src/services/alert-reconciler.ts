import { buildAlertId, isDuplicateAlert, isSessionAlertId } from '@/domain/alert-log';
import { planAlerts, type PlannedAlert } from '@/domain/alert-plan';
import type { Session } from '@/domain/session';
import { buildAlertMessage, type MessageContext } from '@/lib/alert-message';
import { Formatter } from '@/lib/formatter';
import type { Adapters } from '@/ports/adapters';
import type { Repositories } from '@/repositories/create-repositories';

/** Makes the OS's notifications match the active session's alert plan. */
export class AlertReconciler {
  /** Whether the last reconciliation left an alert unscheduled. */
  hasFailed = false;

  /**
   * The time and text that this process last scheduled, by ID. It starts empty, so each launch
   * schedules every pending alert again: a force-stop on Android clears alarms without a trace.
   */
  private readonly scheduledContent = new Map<string, string>();
  private permissionKey = '';

  constructor(
    private readonly adapters: Adapters,
    private readonly repositories: Repositories,
  ) {}

  /** Idempotent. Reports a failure through `hasFailed` and never rejects. */
  async reconcileAlerts(): Promise<void> {
    this.hasFailed = false;
    await this.recordFailure(async () => {
      const session = await this.repositories.sessions.findActive();
      await (session ? this.reconcileSession(session) : this.cancelAlertsExcept([]));
    });
  }

  private async reconcileSession(session: Session): Promise<void> {
    const { settings, alertLogs, sessions } = this.repositories;
    await this.clearContentOnPermissionChange();
    const { leadMin } = await settings.getSettings();
    const now = this.adapters.clock.getNow();
    const deliveredLogs = await alertLogs.listDelivered(session.id, now);
    const alerts = planAlerts(session, leadMin, now).filter(
      (alert) => !isDuplicateAlert(alert, deliveredLogs),
    );

    await this.cancelAlertsExcept([
      ...deliveredLogs.map((log) => log.id),
      ...alerts.map((alert) => buildAlertId(session.id, alert)),
    ]);
    const formatter = new Formatter(this.adapters.getLocale());
    for (const alert of alerts) {
      const context = { session, formatter, deliveryAt: Math.max(alert.triggerAt, now) };
      await this.recordFailure(() => this.scheduleAlert(alert, context));
    }

    const nextAlertAt = alerts.find((alert) => alert.triggerAt > now)?.triggerAt ?? null;
    if (nextAlertAt !== session.nextAlertAt)
      await sessions.saveSession({ ...session, nextAlertAt });
  }

  private async scheduleAlert(alert: PlannedAlert, context: MessageContext): Promise<void> {
    const { session, deliveryAt } = context;
    const id = buildAlertId(session.id, alert);
    const { title, body } = buildAlertMessage(alert, context);
    const content = JSON.stringify([deliveryAt, title, body]);
    if (this.scheduledContent.get(id) === content) return;

    const data = { kind: alert.kind, sessionId: session.id };
    try {
      await this.adapters.alertScheduler.schedule(id, deliveryAt, title, body, data);
    } catch (error) {
      await this.deleteLogIfDropped(id);
      throw error;
    }
    const boundaryAt = alert.charge?.boundaryAt ?? null;
    await this.repositories.alertLogs.saveLog({ ...data, id, firedAt: deliveryAt, boundaryAt });
    this.scheduledContent.set(id, content);
  }

  /** The row of an alert that the OS dropped would later count as delivered and prevent a retry. */
  private async deleteLogIfDropped(id: string): Promise<void> {
    const { alertScheduler, clock } = this.adapters;
    if ((await alertScheduler.listIds()).includes(id)) return;
    await this.repositories.alertLogs.deleteIfPending(id, clock.getNow());
  }

  private async cancelAlertsExcept(retainedIds: string[]): Promise<void> {
    const { alertScheduler, clock } = this.adapters;
    const { alertLogs } = this.repositories;
    const now = clock.getNow();
    const pendingLogs = await alertLogs.listPending(now);
    const ids = new Set([...(await alertScheduler.listIds()), ...pendingLogs.map((log) => log.id)]);

    for (const id of ids) {
      if (!isSessionAlertId(id) || retainedIds.includes(id)) continue;
      this.scheduledContent.delete(id);
      await this.recordFailure(async () => {
        await alertScheduler.cancel(id);
        await alertLogs.deleteIfPending(id, now);
      });
    }
  }

  /** An alarm keeps the precision that it was scheduled with, so a grant requires rescheduling. */
  private async clearContentOnPermissionChange(): Promise<void> {
    const { permissions } = this.adapters;
    const statuses = await Promise.all([
      permissions.getStatus('notifications'),
      permissions.getStatus('exactAlarms'),
    ]);
    const permissionKey = statuses.join();
    if (permissionKey !== this.permissionKey) this.scheduledContent.clear();
    this.permissionKey = permissionKey;
  }

  private async recordFailure(operation: () => Promise<void>): Promise<void> {
    try {
      await operation();
    } catch (error) {
      this.hasFailed = true;
      this.adapters.logger.logError('Alert reconciliation failed', error);
    }
  }
}
