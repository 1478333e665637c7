import type { UiAdapters } from '@/ports/ui-adapters';

import { DrawnPinMap } from './drawn-pin-map';
import { FakeBackButton } from './fake-back-button';
import { FakeDialogs } from './fake-dialogs';
import { PlaceholderAdSlot } from './placeholder-ad-slot';
import { TypedTimePicker } from './typed-time-picker';

export type FakeUi = UiAdapters & { dialogs: FakeDialogs; backButton: FakeBackButton };

export function createFakeUi(): FakeUi {
  return {
    dialogs: new FakeDialogs(),
    backButton: new FakeBackButton(),
    haptics: { playLightImpact: () => undefined },
    setSystemTheme: () => undefined,
    TimePicker: TypedTimePicker,
    PinMap: DrawnPinMap,
    AdSlot: PlaceholderAdSlot,
  };
}
