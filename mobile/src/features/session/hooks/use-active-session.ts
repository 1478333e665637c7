import type { UseQueryResult } from '@tanstack/react-query';

import type { Session } from '@/domain/session';
import { useServices } from '@/hooks/use-dependencies';
import { useLocalQuery } from '@/hooks/use-local-query';

export function useActiveSession(): UseQueryResult<Session | null> {
  const { sessions } = useServices();
  return useLocalQuery(['active-session'], () => sessions.findActiveSession());
}
