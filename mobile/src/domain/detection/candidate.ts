import type { Coordinates } from '@fivetill/contract';

import type { DetectionSource } from '@/domain/session';
import { MINUTE_MS, SECOND_MS } from '@/domain/time';

export const DWELL_MS = 3 * MINUTE_MS;
/** A Bluetooth link that returns sooner than this only dropped out. */
export const DROPOUT_MS = 30 * SECOND_MS;
export const DUPLICATE_WINDOW_MS = 10 * MINUTE_MS;
const PROMPT_LIFETIME_MS = 30 * MINUTE_MS;
const BACKDATE_MS = 10 * MINUTE_MS;

const PROMPT_DELAYS_MS: Record<DetectionSource, number> = {
  geofence: DWELL_MS,
  wifi: DWELL_MS,
  bluetooth: DROPOUT_MS,
  activity: 0,
};

/** A signal that suggests parking. */
export type Trigger = {
  source: DetectionSource;
  /** The spot ID, SSID or device ID that the canceling signal must match. Null for `activity`. */
  key: string | null;
  at: number;
  spotId: string | null;
  /** Where the car stopped, for the sources that report on the car. */
  position?: Coordinates | null;
};

/** The triggers of one detected session, oldest first. */
export type Candidate = {
  sessionId: string;
  triggers: Trigger[];
  promptAt: number;
  /** Whether the driver answered Yes. The session starts only from Session Start. */
  isAccepted: boolean;
};

export type Prompt = Omit<Candidate, 'triggers'> & {
  source: DetectionSource;
  spotId: string | null;
  position: Coordinates | null;
  arrivalAt: number;
  expiresAt: number;
};

/** The prompt is due when the first delay ends, but not before `now`. Null without triggers. */
export function buildCandidate(
  sessionId: string,
  triggers: Trigger[],
  now: number,
): Candidate | null {
  if (triggers.length === 0) return null;
  const dueAt = Math.min(...triggers.map(({ source, at }) => at + PROMPT_DELAYS_MS[source]));
  return {
    sessionId,
    triggers: [...triggers].sort((first, second) => first.at - second.at),
    promptAt: Math.max(dueAt, now),
    isAccepted: false,
  };
}

/** The first trigger gives the arrival. The last gives the spot, being the closest to the bay. */
export function buildPrompt(candidate: Candidate | null): Prompt | null {
  const firstTrigger = candidate?.triggers[0];
  if (!candidate || !firstTrigger) return null;
  const { triggers, ...fields } = candidate;
  return {
    ...fields,
    source: firstTrigger.source,
    spotId: triggers.findLast(({ spotId }) => spotId !== null)?.spotId ?? null,
    position: triggers.find(({ position }) => position)?.position ?? null,
    arrivalAt: firstTrigger.at,
    expiresAt: candidate.promptAt + PROMPT_LIFETIME_MS,
  };
}

/** The arrival for "Yes, 10 min ago". */
export function getBackdatedArrivalAt({ arrivalAt }: Prompt, now: number): number {
  return Math.min(arrivalAt, now - BACKDATE_MS);
}
