import {
  createStaticNavigation,
  DarkTheme,
  DefaultTheme,
  useNavigationContainerRef,
  type NavigationContainerRef,
} from '@react-navigation/native';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactNode } from 'react';

import { showErrorToast } from '@/components/toast';
import { SAVE_FAILED_MESSAGE } from '@/hooks/use-action';
import { useServices } from '@/hooks/use-dependencies';
import { useTheme } from '@/hooks/use-theme';
import type { Destination } from '@/services/destination';

import { RootStack } from './routes';
import { useReturnToHome } from './use-return-to-home';

const Navigation = createStaticNavigation(RootStack);

export function RootNavigator(): ReactNode {
  const { notificationRouter } = useServices();
  const { colors, scheme } = useTheme();
  const navigationRef = useNavigationContainerRef();
  const [isReady, setIsReady] = useState(false);
  const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
  useReturnToHome(navigationRef);

  useEffect(() => {
    if (!isReady) return;
    function openQueuedDestination(): void {
      const destination = notificationRouter.takeDestination();
      if (destination) openDestination(navigationRef, destination);
    }
    openQueuedDestination();
    hideSplashScreen();
    return notificationRouter.destinationQueued.subscribe(openQueuedDestination);
  }, [isReady, navigationRef, notificationRouter]);

  return (
    <>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <Navigation
        ref={navigationRef}
        theme={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } }}
        onReady={() => setIsReady(true)}
      />
    </>
  );
}

function openDestination(
  navigation: NavigationContainerRef<ReactNavigation.RootParamList>,
  destination: Destination,
): void {
  const params = { shouldOpenPayment: destination.kind === 'payment' };
  navigation.navigate('Tabs', { screen: 'Home', params }, { pop: true });

  if (destination.kind === 'summary') {
    navigation.navigate('SessionSummary', { sessionId: destination.sessionId });
  } else if (destination.kind === 'session_start') {
    navigation.navigate('SessionStart', destination.prefill);
  } else if (destination.kind === 'action_failed') {
    showErrorToast(SAVE_FAILED_MESSAGE);
  }
}
