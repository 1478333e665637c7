import type { ReactNode } from 'react';

import { EmptyState } from '@/components/empty-state';
import { QueryContent } from '@/components/query-content';
import { StackScreen } from '@/components/stack-screen';
import type { EndedSession } from '@/domain/session';
import { useServices } from '@/hooks/use-dependencies';
import { useLocalQuery } from '@/hooks/use-local-query';

export type EndedSessionParams = { sessionId: string };

type Props = EndedSessionParams & { title: string; children: (session: EndedSession) => ReactNode };

/** Renders a page about one ended session, or that page's loading, error and missing states. */
export function EndedSessionLoader({ sessionId, title, children }: Props): ReactNode {
  const { history } = useServices();
  const sessionQuery = useLocalQuery(['ended-session', sessionId], () =>
    history.findSession(sessionId),
  );

  if (sessionQuery.data) return children(sessionQuery.data);
  return (
    <StackScreen title={title}>
      <QueryContent query={sessionQuery}>
        {() => (
          <EmptyState
            icon="time-outline"
            title="No longer in History"
            message="This session was resumed or deleted."
          />
        )}
      </QueryContent>
    </StackScreen>
  );
}
