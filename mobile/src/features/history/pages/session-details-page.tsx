import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Button } from '@/components/button';
import { StackScreen } from '@/components/stack-screen';
import { showToast } from '@/components/toast';
import type { EndedSession, EndReason } from '@/domain/session';
import {
  EndedSessionLoader,
  type EndedSessionParams,
} from '@/features/history/components/ended-session-loader';
import { FactList, SessionFacts } from '@/features/history/components/session-facts';
import { SessionTotal } from '@/features/history/components/session-total';
import { TimeoutNotice } from '@/features/history/components/timeout-notice';
import { SESSION_SOURCES } from '@/features/history/session-sources';
import { useSpot } from '@/features/spots/hooks/use-spots';
import { useAction } from '@/hooks/use-action';
import { useFormatter } from '@/hooks/use-app-state';
import { useServices, useUiAdapters } from '@/hooks/use-dependencies';
import { describeTariff } from '@/lib/describe-tariff';
import { formatMinutes } from '@/lib/format-duration';

const TITLE = 'Session details';
const END_REASON_LABELS: Record<EndReason, string> = {
  user: 'By you',
  drive_away: 'When you drove away',
  auto_timeout: 'After 24 hours',
};

export function SessionDetailsPage({ route }: StaticScreenProps<EndedSessionParams>): ReactNode {
  return (
    <EndedSessionLoader sessionId={route.params.sessionId} title={TITLE}>
      {(session) => <SessionDetails session={session} />}
    </EndedSessionLoader>
  );
}

function SessionDetails({ session }: { session: EndedSession }): ReactNode {
  const navigation = useNavigation();
  const formatter = useFormatter();
  const { history } = useServices();
  const { dialogs } = useUiAdapters();
  const { data: spot } = useSpot(session.spotId);
  const { paidAmount, paidAt, graceMin, estimatedCost, currency } = session;

  const deleteAction = useAction(async () => {
    const isConfirmed = await dialogs.requestConfirmation({
      title: 'Delete this session?',
      message: 'It leaves your History and your totals. This can’t be undone.',
      confirmLabel: 'Delete',
      cancelLabel: 'Keep',
    });
    if (!isConfirmed) return;
    await history.deleteSession(session.id);
    navigation.goBack();
    showToast('Session deleted');
  });

  return (
    <StackScreen
      title={TITLE}
      footer={
        <Button
          label="Edit times, amount or note"
          icon="create-outline"
          onPress={() => navigation.navigate('SessionCorrection', { sessionId: session.id })}
        />
      }
    >
      <SessionTotal session={session} />
      <TimeoutNotice session={session} />
      <SessionFacts session={session} />
      <FactList
        facts={{
          Note: session.note,
          Rate: describeTariff(session, formatter),
          Grace: graceMin > 0 ? formatMinutes(graceMin) : null,
          Estimate: paidAmount === null ? null : formatter.formatCost(estimatedCost, currency),
          'Marked paid': paidAt === null ? null : formatter.formatTime(paidAt),
          'Level or bay': session.bayNote,
          Spot: session.spotId !== null && spot === null ? 'No longer saved' : null,
          Started: SESSION_SOURCES[session.source].label,
          Ended: END_REASON_LABELS[session.endReason],
        }}
      />
      <Button
        label="Delete session"
        icon="trash-outline"
        variant="danger"
        onPress={deleteAction.run}
      />
    </StackScreen>
  );
}
