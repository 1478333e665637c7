import { planAlerts } from '@/domain/alert-plan';
import type { Session } from '@/domain/session';

import { formatTime, parseTime } from './time';

/** Plans with a lead time of 5 minutes and formats each alert as "10:55 pre_charge". */
export function listAlerts(session: Session, time: string) {
  return planAlerts(session, 5, parseTime(time)).map(
    (alert) => `${formatTime(alert.triggerAt)} ${alert.kind}`,
  );
}
