import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { ErrorState } from './error-state';
import { ListSkeleton } from './list-skeleton';

type FallbackProps = { query: Pick<UseQueryResult, 'isError'> & { refetch: () => unknown } };

/** What a query without data shows: a skeleton, or the storage error with a retry button. */
export function QueryFallback({ query }: FallbackProps): ReactNode {
  return query.isError ? <ErrorState onRetry={query.refetch} /> : <ListSkeleton rowCount={3} />;
}

type ContentProps<Data> = { query: UseQueryResult<Data>; children: (data: Data) => ReactNode };

export function QueryContent<Data>({ query, children }: ContentProps<Data>): ReactNode {
  return query.data === undefined ? <QueryFallback query={query} /> : children(query.data);
}
