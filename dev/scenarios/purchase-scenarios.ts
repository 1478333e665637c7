import type { Scenario } from './scenario';

export const PURCHASE_SCENARIOS: Scenario[] = [];
