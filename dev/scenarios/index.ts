import { AUDIO_SCENARIOS } from './audio-scenarios';
import { DETECTION_SCENARIOS } from './detection-scenarios';
import { HISTORY_SCENARIOS } from './history-scenarios';
import { LAYOUT_SCENARIOS } from './layout-scenarios';
import { PURCHASE_SCENARIOS } from './purchase-scenarios';
import type { Scenario } from './scenario';
import { SESSION_SCENARIOS } from './session-scenarios';
import { SETTINGS_SCENARIOS } from './settings-scenarios';
import { SPOT_SCENARIOS } from './spot-scenarios';
import { START_SCENARIOS } from './start-scenarios';
import { TIP_SCENARIOS } from './tip-scenarios';

export const SCENARIOS: Scenario[] = [
  ...START_SCENARIOS,
  ...SESSION_SCENARIOS,
  ...HISTORY_SCENARIOS,
  ...SPOT_SCENARIOS,
  ...SETTINGS_SCENARIOS,
  ...DETECTION_SCENARIOS,
  ...TIP_SCENARIOS,
  ...AUDIO_SCENARIOS,
  ...PURCHASE_SCENARIOS,
  ...LAYOUT_SCENARIOS,
];
