import Constants from 'expo-constants';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { Appearance, BackHandler, Platform } from 'react-native';

import type { UiAdapters } from '@/ports/ui-adapters';

import { HouseAdSlot } from './ads/house-ad-slot';
import { GooglePinMap } from './google-pin-map';
import { nativeDialogs } from './native-dialogs';
import { AndroidTimePicker } from './time-picker/android-time-picker';
import { IosTimePicker } from './time-picker/ios-time-picker';

export function createNativeUiAdapters(): UiAdapters {
  // Mounting a Google map without a key crashes the app.
  const hasMapKey: boolean = Constants.expoConfig?.extra?.hasMapKey[Platform.OS];

  return {
    dialogs: nativeDialogs,
    haptics: { playLightImpact: () => void impactAsync(ImpactFeedbackStyle.Light) },
    backButton: {
      interceptPresses(handler) {
        const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
          handler();
          return true;
        });
        return () => subscription.remove();
      },
    },
    setSystemTheme: (choice) => Appearance.setColorScheme(choice === 'system' ? 'auto' : choice),
    TimePicker: Platform.OS === 'ios' ? IosTimePicker : AndroidTimePicker,
    PinMap: hasMapKey ? GooglePinMap : null,
    AdSlot: HouseAdSlot,
  };
}
