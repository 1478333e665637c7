import { useQuery, type UseQueryResult } from '@tanstack/react-query';

/** Every query whose key starts with this is invalidated by the store's change signal. */
export const LOCAL_QUERY_KEY = 'local';

/** Reads from a service, and again after every change. `key` must include each input of `read`. */
export function useLocalQuery<Data>(
  key: readonly unknown[],
  read: () => Promise<Data> | Data,
): UseQueryResult<Data> {
  return useQuery({ queryKey: [LOCAL_QUERY_KEY, ...key], queryFn: read });
}
