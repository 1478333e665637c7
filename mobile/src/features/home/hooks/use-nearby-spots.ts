import type { Coordinates } from '@fivetill/contract';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { SpotWithDistance } from '@/domain/spot';
import { useServices } from '@/hooks/use-dependencies';
import { LOCAL_QUERY_KEY } from '@/hooks/use-local-query';

/** The data is null without a position. Each new fix keeps the previous list until it has loaded. */
export function useNearbySpots(
  position: Coordinates | null,
): UseQueryResult<SpotWithDistance[] | null> {
  const { spots } = useServices();
  return useQuery({
    queryKey: [LOCAL_QUERY_KEY, 'nearby-spots', position],
    queryFn: () => position && spots.listNearbySpots(position),
    placeholderData: keepPreviousData,
  });
}
