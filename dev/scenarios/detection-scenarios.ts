import type { Scenario } from './scenario';

export const DETECTION_SCENARIOS: Scenario[] = [];
