import type { Services } from '@/services/create-services';

import type { FakeDevice } from '../fakes/fake-device';
import type { FakeUi } from '../fakes/ui/fake-ui';

export type ScenarioContext = { device: FakeDevice; ui: FakeUi; services: Services };

export type ScenarioAction = (context: ScenarioContext) => Promise<unknown> | void;

/** A string taps the control whose label is that text, or starts with it before a comma. */
export type UserInput = string | { fill: string; text: string } | { scrollTo: string };

/** One state of one screen. It starts after onboarding, with every permission, at 10:00. */
export type Scenario = {
  name: string;
  /** Run in order before the app launches. */
  setup?: ScenarioAction[];
  /** Run in order after the app has launched. */
  steps?: (UserInput | ScenarioAction)[];
  /** `small` is 320 × 568. `large-text` is 390 × 844 with text at 200%. */
  display?: 'small' | 'large-text';
};
