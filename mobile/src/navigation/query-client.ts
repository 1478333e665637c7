import { notifyManager, QueryCache, QueryClient } from '@tanstack/react-query';

import { LOCAL_QUERY_KEY } from '@/hooks/use-local-query';
import { POSITION_QUERY_KEY } from '@/hooks/use-position';
import type { Logger } from '@/ports/logger';
import type { Services } from '@/services/create-services';

// The default, a zero timeout, can cost a frame per query in React Native.
notifyManager.setScheduler(queueMicrotask);

export function createQueryClient(services: Services, logger: Logger): QueryClient {
  const queryClient = new QueryClient({
    queryCache: new QueryCache({ onError: (error) => logger.logError('A query failed', error) }),
    defaultOptions: {
      // gcTime 0: a reopened form must not start from the values of its previous visit.
      queries: { networkMode: 'always', retry: false, staleTime: Infinity, gcTime: 0 },
    },
  });

  services.store.changed.subscribe(async () => {
    // Invalidation alone would keep a first read that started before the change.
    await queryClient.cancelQueries({ queryKey: [LOCAL_QUERY_KEY] });
    await queryClient.invalidateQueries({ queryKey: [LOCAL_QUERY_KEY] });
  });
  // Reset, not invalidated: the phone may be far from where it was when the app was last open.
  services.foregrounded.subscribe(() =>
    queryClient.resetQueries({ queryKey: [POSITION_QUERY_KEY] }),
  );

  return queryClient;
}
