import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Notice, type NoticeAction } from '@/components/notice';
import type { EndedSession } from '@/domain/session';
import { useResumeSession } from '@/features/session/hooks/use-resume-session';
import { useFormatter } from '@/hooks/use-app-state';
import { useServices } from '@/hooks/use-dependencies';
import { useLocalQuery } from '@/hooks/use-local-query';
import { useNow } from '@/hooks/use-now';
import { joinDetails } from '@/lib/format-text';

/** Reports a session that ended by itself, until the driver has seen its summary. */
export function UnreviewedSessionNotice(): ReactNode {
  const { history } = useServices();
  const { data: session } = useLocalQuery(['unreviewed-session'], () =>
    history.findUnreviewedSession(),
  );
  return session ? <EndNotice session={session} /> : null;
}

function EndNotice({ session }: { session: EndedSession }): ReactNode {
  const navigation = useNavigation();
  const formatter = useFormatter();
  const now = useNow();
  const resumeSession = useResumeSession(session);
  const openSummary = (): void => navigation.navigate('SessionSummary', { sessionId: session.id });

  if (session.endReason === 'auto_timeout') {
    return (
      <Notice
        icon="hourglass-outline"
        tone="warning"
        title="Ended after 24 hours"
        message="Check when you really left, so the cost is right."
        actions={[{ label: 'Review', onPress: openSummary }]}
      />
    );
  }

  const actions: NoticeAction[] = [{ label: 'See summary', onPress: openSummary }];
  if (resumeSession) actions.unshift({ label: 'Still parked', onPress: resumeSession });
  return (
    <Notice
      icon="car-sport-outline"
      tone="success"
      title="Ended when you drove away"
      message={joinDetails([
        session.spotName,
        formatter.formatRelativeTime(session.endedAt, now),
        formatter.formatCost(session.estimatedCost, session.currency),
      ])}
      actions={actions}
    />
  );
}
