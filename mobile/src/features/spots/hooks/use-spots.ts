import type { UseQueryResult } from '@tanstack/react-query';

import type { Spot } from '@/domain/spot';
import { useServices } from '@/hooks/use-dependencies';
import { useLocalQuery } from '@/hooks/use-local-query';

export function useSpots(): UseQueryResult<Spot[]> {
  const { spots } = useServices();
  return useLocalQuery(['spots'], () => spots.listSpots());
}

/** The data is null without an `id`, and for a spot that was deleted. */
export function useSpot(id: string | null | undefined): UseQueryResult<Spot | null> {
  const { spots } = useServices();
  return useLocalQuery(['spot', id], () => (id ? spots.findSpot(id) : null));
}
