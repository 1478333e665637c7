import type { Coordinates } from '@fivetill/contract';

import { calculateCost } from './charge-schedule';
import { pickTerms, type ParkingTerms } from './parking-terms';
import type { PaymentApp } from './payment-app';
import type { Spot } from './spot';
import { DAY_MS } from './time';

export const MAX_NOTE_LENGTH = 500;
export const MAX_BAY_NOTE_LENGTH = 40;

export type DetectionSource = 'geofence' | 'wifi' | 'bluetooth' | 'activity';
export type SessionSource = 'manual' | DetectionSource;
export type EndReason = 'user' | 'drive_away' | 'auto_timeout';

export type Session = ParkingTerms & {
  id: string;
  state: 'detected' | 'active' | 'ended' | 'discarded';
  source: SessionSource;
  spotId: string | null;
  /** Copied from the spot, like `paymentApp`, so that later edits leave History unchanged. */
  spotName: string | null;
  paymentApp: PaymentApp | null;
  lat: number | null;
  lng: number | null;
  arrivalAt: number;
  /** When the driver started or last resumed the session. */
  confirmedAt: number;
  paidAt: number | null;
  paidUntilAt: number | null;
  plannedLeaveAt: number | null;
  nextAlertAt: number | null;
  /** Whether fee alerts are off for this session. */
  isMuted: boolean;
  /** Whether the payment app was opened and the driver has not yet said if they paid. */
  isPaymentPending: boolean;
  bayNote: string | null;
  note: string | null;
  endedAt: number | null;
  endReason: EndReason | null;
  /** The cost at `endedAt`. */
  estimatedCost: number | null;
  /** The amount that the driver says was really paid. */
  paidAmount: number | null;
  /** Whether the session ended by itself and the driver has not yet seen its summary. */
  needsReview: boolean;
};

export type EndedSession = Session & {
  state: 'ended';
  endedAt: number;
  endReason: EndReason;
  estimatedCost: number;
};

export type SessionDraft = {
  terms: ParkingTerms;
  arrivalAt: number;
  spot?: Spot | null;
  source?: SessionSource;
  plannedLeaveAt?: number | null;
  paidUntilAt?: number | null;
};

export type ArrivalError = 'in_future' | 'too_old';

export function createSession(id: string, draft: SessionDraft, now: number): Session {
  const { spot } = draft;
  return {
    ...pickTerms(draft.terms),
    id,
    state: 'active',
    source: draft.source ?? 'manual',
    spotId: spot?.id ?? null,
    spotName: spot?.name ?? null,
    paymentApp: spot?.paymentApp ?? null,
    lat: spot?.lat ?? null,
    lng: spot?.lng ?? null,
    arrivalAt: draft.arrivalAt,
    confirmedAt: now,
    paidAt: null,
    paidUntilAt: draft.paidUntilAt ?? null,
    plannedLeaveAt: draft.plannedLeaveAt ?? null,
    nextAlertAt: null,
    isMuted: false,
    isPaymentPending: false,
    bayNote: null,
    note: null,
    endedAt: null,
    endReason: null,
    estimatedCost: null,
    paidAmount: null,
    needsReview: false,
  };
}

export function endSession(session: Session, at: number, endReason: EndReason): EndedSession {
  const endedAt = Math.max(at, session.arrivalAt);
  return {
    ...session,
    state: 'ended',
    endedAt,
    endReason,
    estimatedCost: calculateCost(session, endedAt),
    nextAlertAt: null,
    needsReview: endReason !== 'user',
  };
}

export function resumeSession(session: EndedSession, now: number): Session {
  return {
    ...session,
    state: 'active',
    confirmedAt: now,
    endedAt: null,
    endReason: null,
    estimatedCost: null,
    needsReview: false,
  };
}

export function isEnded(session: Session): session is EndedSession {
  return session.state === 'ended';
}

export function getTimeoutAt(session: Pick<Session, 'arrivalAt'>): number {
  return session.arrivalAt + DAY_MS;
}

export function hasTimedOut(session: Pick<Session, 'arrivalAt'>, now: number): boolean {
  return now >= getTimeoutAt(session);
}

export function getCarPosition({ lat, lng }: Session): Coordinates | null {
  return lat === null || lng === null ? null : { lat, lng };
}

export function validateArrival(arrivalAt: number, now: number): ArrivalError | null {
  if (arrivalAt > now) return 'in_future';
  return hasTimedOut({ arrivalAt }, now) ? 'too_old' : null;
}
