import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/app-text';
import { Row } from '@/components/flex';
import { ListGroup } from '@/components/list-group';
import { SPACING } from '@/constants/layout';
import { countBilledUnits } from '@/domain/charge-schedule';
import type { EndedSession } from '@/domain/session';
import { useFormatter } from '@/hooks/use-app-state';
import { useNow } from '@/hooks/use-now';
import { formatElapsed } from '@/lib/format-duration';
import type { Formatter } from '@/lib/formatter';

/** Values by label, in display order. A null value is left out. */
type Facts = Record<string, string | null>;

export function FactList({ facts }: { facts: Facts }): ReactNode {
  return (
    <ListGroup>
      {Object.entries(facts)
        .filter(([, value]) => value !== null)
        .map(([label, value]) => (
          <Row
            key={label}
            accessible
            aria-label={`${label}: ${value}`}
            canWrap
            gap="xxs"
            justify="space-between"
            style={styles.fact}
          >
            <AppText color="textSecondary">{label}</AppText>
            <AppText variant="bodyStrong">{value}</AppText>
          </Row>
        ))}
    </ListGroup>
  );
}

export function SessionFacts({ session }: { session: EndedSession }): ReactNode {
  const formatter = useFormatter();
  const now = useNow();
  return (
    <FactList
      facts={{
        Arrived: formatter.formatDayAndTime(session.arrivalAt, now),
        Left: formatter.formatDayAndTime(session.endedAt, now),
        Duration: formatElapsed(session.endedAt - session.arrivalAt),
        'Billed hours': describeBilledHours(session, formatter),
      }}
    />
  );
}

/** "2 × $3.00" where that product is the estimate, otherwise the count alone. */
function describeBilledHours(session: EndedSession, formatter: Formatter): string | null {
  const { tariff, currency, estimatedCost } = session;
  if (tariff.kind !== 'hourly') return null;
  const hourCount = countBilledUnits(session, session.endedAt);
  const isProduct = estimatedCost > 0 && estimatedCost === hourCount * tariff.hourlyRate;
  return isProduct
    ? `${hourCount} × ${formatter.formatMoney(tariff.hourlyRate, currency)}`
    : String(hourCount);
}

const styles = StyleSheet.create({
  fact: { columnGap: SPACING.md, paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
});
