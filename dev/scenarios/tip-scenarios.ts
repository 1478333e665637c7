import type { Scenario } from './scenario';

export const TIP_SCENARIOS: Scenario[] = [];
