import { useIsFocused } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';

import { floorToMinute } from '@/domain/time';

import { useAdapters } from './use-dependencies';

/**
 * Returns the current time as rounded by `quantizeTime`, and re-renders only when that changes. It
 * does not tick while its screen is out of focus.
 */
export function useNow(quantizeTime: (now: number) => number = floorToMinute): number {
  const { clock } = useAdapters();
  const isFocused = useIsFocused();
  const subscribeToTicks = useCallback(
    (onTick: () => void) => (isFocused ? clock.subscribeToTicks(onTick) : () => undefined),
    [clock, isFocused],
  );
  return useSyncExternalStore(subscribeToTicks, () => quantizeTime(clock.getNow()));
}
