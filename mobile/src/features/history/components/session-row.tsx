import { useNavigation } from '@react-navigation/native';
import { isSameDay } from 'date-fns/isSameDay';
import type { ReactNode } from 'react';

import { IconBox } from '@/components/icon-box';
import { ListRow } from '@/components/list-row';
import type { EndedSession } from '@/domain/session';
import { SESSION_SOURCES } from '@/features/history/session-sources';
import { getSessionTitle } from '@/features/session/session-title';
import { useFormatter } from '@/hooks/use-app-state';
import { formatElapsed } from '@/lib/format-duration';
import { joinDetails } from '@/lib/format-text';

export function SessionRow({ session }: { session: EndedSession }): ReactNode {
  const navigation = useNavigation();
  const formatter = useFormatter();
  const { arrivalAt, endedAt } = session;
  const amount = session.paidAmount ?? session.estimatedCost;
  const daySuffix = isSameDay(arrivalAt, endedAt) ? '' : ' next day';

  return (
    <ListRow
      leading={<IconBox icon={SESSION_SOURCES[session.source].icon} />}
      title={getSessionTitle(session)}
      subtitle={joinDetails([
        `${formatter.formatTime(arrivalAt)} – ${formatter.formatTime(endedAt)}${daySuffix}`,
        session.note ?? formatElapsed(endedAt - arrivalAt),
      ])}
      maxSubtitleLines={2}
      value={formatter.formatCost(amount, session.currency)}
      valueVariant="strong"
      valueColor={amount === 0 ? 'success' : undefined}
      hasChevron={false}
      onPress={() => navigation.navigate('SessionDetails', { sessionId: session.id })}
    />
  );
}
