import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { ReminderAudioPage } from '@/features/audio/pages/reminder-audio-page';
import { DetectionPrompt } from '@/features/detection/components/detection-prompt';
import { HistoryPage } from '@/features/history/pages/history-page';
import { SessionCorrectionPage } from '@/features/history/pages/session-correction-page';
import { SessionDetailsPage } from '@/features/history/pages/session-details-page';
import { SessionSummaryPage } from '@/features/history/pages/session-summary-page';
import { HomePage } from '@/features/home/pages/home-page';
import { OnboardingPage } from '@/features/onboarding/pages/onboarding-page';
import { SessionRatesPage } from '@/features/session/pages/session-rates-page';
import { SessionStartPage } from '@/features/session-start/pages/session-start-page';
import { CurrencyPage } from '@/features/settings/pages/currency-page';
import { SettingsPage } from '@/features/settings/pages/settings-page';
import { SpotEditorPage } from '@/features/spots/pages/spot-editor-page';
import { SpotListPage } from '@/features/spots/pages/spot-list-page';
import { AddTipPage } from '@/features/tips/pages/add-tip-page';
import { TipsPage } from '@/features/tips/pages/tips-page';
import { useSettings } from '@/hooks/use-app-state';

import { TabBar } from './tab-bar';

/** Not a native modal, which on iOS would cover the app's sheets and toasts. */
const SLIDE_UP = { animation: 'slide_from_bottom', animationDuration: 280 } as const;

const Tabs = createBottomTabNavigator({
  tabBar: (props) => <TabBar {...props} />,
  screenOptions: { headerShown: false },
  screens: {
    Home: HomePage,
    Spots: SpotListPage,
    Tips: TipsPage,
    History: HistoryPage,
    Settings: SettingsPage,
  },
});

export const RootStack = createNativeStackNavigator({
  // Inside the navigation container, so that the content of a sheet can navigate.
  layout: ({ children }) => (
    <BottomSheetModalProvider>
      {children}
      <DetectionPrompt />
    </BottomSheetModalProvider>
  ),
  screenOptions: { headerShown: false },
  groups: {
    FirstRun: {
      if: useIsFirstRun,
      screens: { Onboarding: OnboardingPage },
    },
    Main: {
      if: useIsOnboardingComplete,
      screens: {
        Tabs,
        SessionStart: { screen: SessionStartPage, options: SLIDE_UP },
        SessionRates: SessionRatesPage,
        SessionSummary: { screen: SessionSummaryPage, options: SLIDE_UP },
        SessionDetails: SessionDetailsPage,
        SessionCorrection: SessionCorrectionPage,
        SpotEditor: SpotEditorPage,
        AddTip: { screen: AddTipPage, options: SLIDE_UP },
        ReminderAudio: ReminderAudioPage,
        Currency: CurrencyPage,
      },
    },
  },
});

function useIsOnboardingComplete(): boolean {
  return useSettings().isOnboardingComplete;
}

function useIsFirstRun(): boolean {
  return !useIsOnboardingComplete();
}

type RootStackType = typeof RootStack;

declare module '@react-navigation/core' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging types useNavigation.
  interface RootNavigator extends RootStackType {}
}
