import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';

import type { EndedSession } from '@/domain/session';
import { useServices } from '@/hooks/use-dependencies';
import { LOCAL_QUERY_KEY } from '@/hooks/use-local-query';
import type { HistoryCursor } from '@/repositories/history-repository';

/** The data is every session loaded so far, newest first. */
export function useHistoryPages(): UseInfiniteQueryResult<EndedSession[]> {
  const { history } = useServices();
  return useInfiniteQuery({
    queryKey: [LOCAL_QUERY_KEY, 'history'],
    queryFn: ({ pageParam }) => history.getPage(pageParam),
    initialPageParam: null as HistoryCursor | null,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.sessions),
  });
}
