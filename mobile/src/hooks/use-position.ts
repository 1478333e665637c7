import type { Coordinates } from '@fivetill/contract';
import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';

import { SECOND_MS } from '@/domain/time';

import { usePermissions } from './use-app-state';
import { useAdapters } from './use-dependencies';

export const POSITION_QUERY_KEY = 'position';
const REFRESH_INTERVAL_MS = 30 * SECOND_MS;

export type PositionState =
  | { status: 'found'; position: Coordinates }
  | { status: 'locating' | 'no_fix' | 'no_permission'; position: null };

/** Reads the phone's position, and refreshes it while the screen is in focus. */
export function usePosition(): PositionState {
  const { location, lifecycle } = useAdapters();
  const hasPermission = usePermissions().location === 'granted';
  const isFocused = useIsFocused();
  const { data: position, isPending } = useQuery({
    queryKey: [POSITION_QUERY_KEY],
    queryFn: () => location.getPosition(),
    enabled: hasPermission && isFocused,
    staleTime: REFRESH_INTERVAL_MS,
    refetchInterval: () => lifecycle.isInForeground() && REFRESH_INTERVAL_MS,
  });

  if (!hasPermission) return { status: 'no_permission', position: null };
  if (position) return { status: 'found', position };
  return { status: isPending ? 'locating' : 'no_fix', position: null };
}
