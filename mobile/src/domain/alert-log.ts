import type { PlannedAlert, SessionAlertKind } from './alert-plan';

/** A notification that was handed to the OS. It counts as delivered once `firedAt` has passed. */
export type AlertLog = {
  /** Also the notification's identifier. */
  id: string;
  sessionId: string;
  kind: SessionAlertKind | 'park_prompt';
  firedAt: number;
  /** The boundary that the alert warns of, if any. */
  boundaryAt: number | null;
};

const SESSION_ALERT_PREFIX = 'alert:';

/** The same target always gives the same ID, so scheduling it again replaces the notification. */
export function buildAlertId(sessionId: string, alert: PlannedAlert): string {
  return `${SESSION_ALERT_PREFIX}${sessionId}:${alert.kind}:${alert.targetAt}`;
}

export function isSessionAlertId(id: string): boolean {
  return id.startsWith(SESSION_ALERT_PREFIX);
}

/** A pre-charge alert also duplicates a planned-leave alert that warned of the same boundary. */
export function isDuplicateAlert(alert: PlannedAlert, deliveredLogs: AlertLog[]): boolean {
  return deliveredLogs.some((log) =>
    alert.kind === 'pre_charge'
      ? log.boundaryAt === alert.targetAt
      : log.id === buildAlertId(log.sessionId, alert),
  );
}
