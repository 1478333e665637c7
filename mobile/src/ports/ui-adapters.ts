import type { ComponentType } from 'react';

import type { PinMapProps } from './map';
import type { Dialogs, Haptics, TimePickerProps } from './system-ui';

/** The ports that only screens use. An entry point supplies them. */
export type UiAdapters = {
  dialogs: Dialogs;
  haptics: Haptics;
  TimePicker: ComponentType<TimePickerProps>;
  /** Null in a build without a map key. */
  PinMap: ComponentType<PinMapProps> | null;
};
