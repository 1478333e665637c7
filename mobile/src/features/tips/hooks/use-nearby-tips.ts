import { useIsFocused } from '@react-navigation/native';
import { skipToken, useQuery } from '@tanstack/react-query';

import { MINUTE_MS } from '@/domain/time';
import { selectNearbyTips, type NearbyTip } from '@/domain/tips/nearby-tips';
import { useSettings } from '@/hooks/use-app-state';
import { useServices } from '@/hooks/use-dependencies';
import { useLocalQuery } from '@/hooks/use-local-query';

import { useIsOnline } from './use-is-online';
import { useOutboxSummary } from './use-outbox-summary';
import { useSearchArea } from './use-search-area';

const STALE_TIME_MS = 5 * MINUTE_MS;

export type NearbyTipsStatus =
  | 'no_server'
  | 'offline'
  | 'no_permission'
  | 'no_fix'
  | 'not_requested'
  | 'loading'
  | 'failed'
  | 'loaded';

export type NearbyTips = {
  status: NearbyTipsStatus;
  /** Nearest first. While `offline` or `failed`, these come from the last successful read. */
  tips: NearbyTip[];
  /** Whether distances are measured from an earlier fix, because the phone has none now. */
  isPositionStale: boolean;
  /** Reads the server once, opted in or not. Never rejects. */
  requestTips: () => Promise<void>;
};

/** Home and Tips share one read. It starts by itself only after opt-in, on the focused screen. */
export function useNearbyTips(): NearbyTips {
  const { tips: tipService } = useServices();
  const { communityOptIn } = useSettings();
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const { area, positionStatus } = useSearchArea();
  const outboxQuery = useOutboxSummary();
  const hiddenQuery = useLocalQuery(['hidden-tip-ids'], () => tipService.listHiddenTipIds());

  const canRequest = tipService.hasServer() && isOnline === true && area !== null;
  const serverQuery = useQuery({
    queryKey: ['tips', area?.geohash6],
    queryFn: area ? () => tipService.fetchTips(area.geohash6) : skipToken,
    enabled: canRequest && communityOptIn && isFocused && positionStatus === 'found',
    staleTime: STALE_TIME_MS,
  });
  // Without the local data, a reported tip would appear for a moment.
  const isLocalDataRead = outboxQuery.isFetched && hiddenQuery.isFetched;

  function getStatus(): NearbyTipsStatus {
    if (!tipService.hasServer()) return 'no_server';
    if (isOnline === false) return 'offline';
    if (positionStatus === 'no_permission') return 'no_permission';
    if (isOnline === null || !isLocalDataRead || serverQuery.isLoading) return 'loading';
    if (serverQuery.isError) return 'failed';
    if (serverQuery.isSuccess) return 'loaded';
    if (area && !communityOptIn) return 'not_requested';
    return positionStatus === 'no_fix' ? 'no_fix' : 'loading';
  }

  function listTips(): NearbyTip[] {
    if (!area || !serverQuery.data || !isLocalDataRead) return [];
    const { newlyPostedTips = [], pendingTipIds = [] } = outboxQuery.data ?? {};
    const excludedTipIds = [...pendingTipIds, ...(hiddenQuery.data ?? [])];
    const knownTips = [...serverQuery.data, ...newlyPostedTips];
    return selectNearbyTips(knownTips, area.position, excludedTipIds);
  }

  async function requestTips(): Promise<void> {
    if (canRequest) await serverQuery.refetch({ cancelRefetch: false });
  }

  const isPositionStale = area !== null && positionStatus === 'no_fix';
  return { status: getStatus(), tips: listTips(), isPositionStale, requestTips };
}
