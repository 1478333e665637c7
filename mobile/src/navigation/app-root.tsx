import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import type { ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ToastHost } from '@/components/toast';
import { FONT_ASSETS } from '@/constants/typography';
import { useAdapters } from '@/hooks/use-dependencies';

import { AppStateProvider } from './app-state-provider';
import { FailureScreen } from './failure-screen';
import { RootNavigator } from './root-navigator';

export function AppRoot(): ReactNode {
  const { logger } = useAdapters();
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_ASSETS, ...Ionicons.font });
  if (!areFontsLoaded && !fontError) return null;

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ErrorBoundary
            onError={(error) => logger.logError('Rendering failed', error)}
            fallbackRender={({ resetErrorBoundary }) => (
              <FailureScreen
                title="Something went wrong"
                message="Your session is saved, and its alerts will still arrive."
                onRetry={resetErrorBoundary}
              />
            )}
          >
            <AppStateProvider>
              <RootNavigator />
              <ToastHost />
            </AppStateProvider>
          </ErrorBoundary>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
