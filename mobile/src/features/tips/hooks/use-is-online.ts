import { useEffect, useState } from 'react';

import { useAdapters, useServices } from '@/hooks/use-dependencies';
import type { NetworkState } from '@/ports/network';

/**
 * Returns null until the OS has answered. A change in the background takes effect on the next
 * foreground, so that a reconnect starts no read while the app is out of sight.
 */
export function useIsOnline(): boolean | null {
  const { network, lifecycle, logger } = useAdapters();
  const { foregrounded } = useServices();
  const [isOnline, setIsOnline] = useState<boolean | null>(null);

  useEffect(() => {
    function applyState(state: NetworkState): void {
      setIsOnline(state.isOnline);
    }

    function refreshState(): void {
      network.getState().then(applyState, (error) => {
        logger.logError('Reading the network state failed', error);
        setIsOnline(false);
      });
    }

    refreshState();
    const subscriptions = [
      network.subscribeToState((state) => {
        if (lifecycle.isInForeground()) applyState(state);
      }),
      foregrounded.subscribe(refreshState),
    ];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [foregrounded, lifecycle, logger, network]);

  return isOnline;
}
