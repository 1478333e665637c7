import type { ReactNode } from 'react';

import { Row } from '@/components/flex';
import { MetricTile } from '@/components/metric-tile';
import { calculateCost, countBilledUnits } from '@/domain/charge-schedule';
import type { Session } from '@/domain/session';
import { useFormatter } from '@/hooks/use-app-state';
import { formatElapsed } from '@/lib/format-duration';
import { formatCount } from '@/lib/format-text';
import type { Formatter } from '@/lib/formatter';

type Props = { session: Session; now: number };

export function SessionMetrics({ session, now }: Props): ReactNode {
  const formatter = useFormatter();
  const cost = calculateCost(session, now);
  const durationCaption =
    session.tariff.kind === 'hourly' && cost > 0
      ? `${formatCount(countBilledUnits(session, now), 'hour')} billed`
      : `Since ${formatter.formatTime(session.arrivalAt)}`;

  return (
    <Row align="stretch">
      <MetricTile
        label="Parked for"
        value={formatElapsed(now - session.arrivalAt)}
        caption={durationCaption}
      />
      <MetricTile
        label="Estimated cost"
        value={formatter.formatMoney(cost, session.currency)}
        caption={describeCostOutlook(session, now, formatter)}
      />
    </Row>
  );
}

function describeCostOutlook(session: Session, now: number, formatter: Formatter): string {
  const { tariff, currency, plannedLeaveAt } = session;
  if (plannedLeaveAt !== null && plannedLeaveAt > now) {
    const plannedCost = formatter.formatMoney(calculateCost(session, plannedLeaveAt), currency);
    return `${plannedCost} at ${formatter.formatTime(plannedLeaveAt)}`;
  }
  if (tariff.dailyMax !== null)
    return `Daily max ${formatter.formatMoney(tariff.dailyMax, currency)}`;
  return tariff.kind === 'hourly'
    ? `${formatter.formatMoney(tariff.hourlyRate, currency)} an hour`
    : 'By the sign’s rates';
}
