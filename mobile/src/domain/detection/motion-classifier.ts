import { calculateDistanceM, type Coordinates } from '@fivetill/contract';

import { SECOND_MS } from '@/domain/time';

import type { Activity } from './signal';

export const MOTION_WINDOW_MS = 30 * SECOND_MS;
const MIN_WALKING_STEP_COUNT = 20;
/** 18 km/h. */
const MIN_DRIVING_SPEED_M_PER_S = 5;

export type PositionFix = Coordinates & {
  at: number;
  uncertaintyM: number;
  /** Null for a fix from Wi-Fi or cell towers. */
  speedMPerS: number | null;
};

/** `stepCount` covers the 30 seconds before `fix`. Steps take priority, since a fix can jump. */
export function classifyActivity(
  previousFix: PositionFix | null,
  fix: PositionFix,
  stepCount: number,
): Activity {
  if (stepCount >= MIN_WALKING_STEP_COUNT) return 'walking';
  const speedMPerS = fix.speedMPerS ?? (previousFix ? estimateSpeed(previousFix, fix) : 0);
  return speedMPerS >= MIN_DRIVING_SPEED_M_PER_S ? 'driving' : 'still';
}

/** Counts only the distance that the uncertainty of the fixes cannot explain. */
function estimateSpeed(previousFix: PositionFix, fix: PositionFix): number {
  const uncertaintyM = Math.max(previousFix.uncertaintyM, fix.uncertaintyM);
  const distanceM = calculateDistanceM(previousFix, fix) - uncertaintyM;
  return distanceM / ((fix.at - previousFix.at) / SECOND_MS);
}
