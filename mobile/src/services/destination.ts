import type { DetectionSource } from '@/domain/session';

/** The values that Session Start opens with. */
export type SessionPrefill = {
  spotId?: string;
  /** The detected session that starting will confirm. */
  detection?: { sessionId: string; source: DetectionSource; arrivalAt: number };
};

/** Where the app goes after a notification response. `action_failed` is Home with an error. */
export type Destination =
  | { kind: 'home' | 'payment' | 'action_failed' }
  | { kind: 'summary'; sessionId: string }
  | { kind: 'session_start'; prefill: SessionPrefill };
