import type { ReactNode } from 'react';

import { AppText } from '@/components/app-text';
import { planAlerts } from '@/domain/alert-plan';
import { calculateCost, listUpcomingCharges } from '@/domain/charge-schedule';
import { useDraftSession } from '@/features/session-start/hooks/use-draft-session';
import { useFormatter, useSettings } from '@/hooks/use-app-state';
import { joinDetails } from '@/lib/format-text';

/** One line with the cost so far, the next charge and the first alert. */
export function StartPreview(): ReactNode {
  const formatter = useFormatter();
  const { leadMin } = useSettings();
  const session = useDraftSession();
  if (!session) {
    return (
      <AppText variant="caption" color="textTertiary" align="center">
        Enter the rate to see your next charge and alert.
      </AppText>
    );
  }

  const now = session.confirmedAt;
  const [charge] = listUpcomingCharges(session, now);
  const [alert] = planAlerts(session, leadMin, now);
  const isAlertDue = alert !== undefined && alert.triggerAt <= now;
  const laterAlert = alert
    ? `alert at ${formatter.formatRelativeTime(alert.triggerAt, now)}`
    : 'no alert';

  return (
    <AppText variant="caption" color={isAlertDue ? 'warning' : 'textTertiary'} align="center">
      {joinDetails([
        `${formatter.formatCost(calculateCost(session, now), session.currency)} now`,
        charge
          ? `next charge ${formatter.formatRelativeTime(charge.boundaryAt, now)}`
          : 'no further charge',
        isAlertDue ? 'alert right away' : laterAlert,
      ])}
    </AppText>
  );
}
