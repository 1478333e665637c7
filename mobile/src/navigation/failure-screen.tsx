import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type ComponentProps, type ReactNode } from 'react';

import { ErrorState } from '@/components/error-state';
import { Screen, ScreenScroll } from '@/components/screen';
import { ThemeProvider } from '@/components/theme-provider';

/** Replaces the whole app when it cannot start or render. */
export function FailureScreen(props: ComponentProps<typeof ErrorState>): ReactNode {
  useEffect(() => {
    hideSplashScreen();
  }, []);

  return (
    <ThemeProvider choice="system">
      <Screen>
        <ScreenScroll>
          <ErrorState {...props} />
        </ScreenScroll>
      </Screen>
    </ThemeProvider>
  );
}
