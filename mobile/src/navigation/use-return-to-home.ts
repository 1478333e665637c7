import type { NavigationContainerRef } from '@react-navigation/native';
import { useEffect } from 'react';

import { MINUTE_MS } from '@/domain/time';
import { useAdapters, useServices } from '@/hooks/use-dependencies';

const IDLE_TIMEOUT_MS = 5 * MINUTE_MS;

/** Summary leaves the driver on History, but a driver who reopens the app later is parking again. */
export function useReturnToHome(
  navigation: NavigationContainerRef<ReactNavigation.RootParamList>,
): void {
  const { clock } = useAdapters();
  const { foregrounded } = useServices();

  useEffect(() => {
    let navigatedAt = clock.getNow();
    const unsubscribeFromState = navigation.addListener('state', () => {
      navigatedAt = clock.getNow();
    });
    const unsubscribeFromForeground = foregrounded.subscribe(() => {
      const isIdle = clock.getNow() - navigatedAt >= IDLE_TIMEOUT_MS;
      if (isIdle && navigation.getCurrentRoute()?.name === 'History')
        navigation.navigate('Tabs', { screen: 'Home' });
    });
    return () => {
      unsubscribeFromState();
      unsubscribeFromForeground();
    };
  }, [clock, foregrounded, navigation]);
}
