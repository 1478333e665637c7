import type { ComponentType } from 'react';

import type { ThemeChoice } from '@/domain/settings';

import type { AdSlot } from './ad-slot';
import type { PinMapProps } from './map';
import type { BackButton, Dialogs, Haptics, TimePickerProps } from './system-ui';

/** The ports that only screens use. An entry point supplies them. */
export type UiAdapters = {
  dialogs: Dialogs;
  haptics: Haptics;
  backButton: BackButton;
  /** Applies the theme to what the OS draws: dialogs, pickers and the keyboard. */
  setSystemTheme: (choice: ThemeChoice) => void;
  TimePicker: ComponentType<TimePickerProps>;
  /** Null in a build without a map key. */
  PinMap: ComponentType<PinMapProps> | null;
  AdSlot: AdSlot;
};
