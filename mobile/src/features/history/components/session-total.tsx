import type { ReactNode } from 'react';

import { AppText } from '@/components/app-text';
import { Badge } from '@/components/badge';
import { Column } from '@/components/flex';
import type { EndedSession } from '@/domain/session';
import { findAvoidedCharge } from '@/domain/session-correction';
import { countMinutes } from '@/domain/time';
import { getSessionTitle } from '@/features/session/session-title';
import { useFormatter } from '@/hooks/use-app-state';
import type { Formatter } from '@/lib/formatter';

export function SessionTotal({ session }: { session: EndedSession }): ReactNode {
  const formatter = useFormatter();
  const { paidAmount, estimatedCost, currency, tariff } = session;
  const avoidedChargeText = describeAvoidedCharge(session, formatter);

  return (
    <Column gap="xs" align="center">
      <Column accessible gap="xxs" align="center">
        <AppText variant="overline" color="textTertiary">
          {paidAmount === null ? 'Estimated total' : 'You paid'}
        </AppText>
        <AppText variant="display" numberOfLines={1} adjustsFontSizeToFit>
          {formatter.formatCost(paidAmount ?? estimatedCost, currency)}
        </AppText>
        <AppText color="textSecondary" align="center">
          {getSessionTitle(session)}
        </AppText>
      </Column>
      {avoidedChargeText !== null && <Badge tone="success" label={avoidedChargeText} />}
      {estimatedCost === tariff.dailyMax && <Badge tone="accent" label="Daily maximum reached" />}
    </Column>
  );
}

function describeAvoidedCharge(session: EndedSession, formatter: Formatter): string | null {
  const charge = findAvoidedCharge(session);
  if (!charge) return null;
  const marginMin = countMinutes(session.endedAt, charge.boundaryAt);
  const margin = marginMin === 0 ? 'just' : `${marginMin} min`;
  return `Left ${margin} before the next ${formatter.formatMoney(charge.amount, session.currency)}`;
}
