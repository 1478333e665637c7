import type { Scenario } from './scenario';

export const AUDIO_SCENARIOS: Scenario[] = [];
