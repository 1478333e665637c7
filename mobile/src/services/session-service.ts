import { assertValidTerms, type ParkingTerms } from '@/domain/parking-terms';
import {
  createSession,
  endSession,
  getCarPosition,
  hasTimedOut,
  isEnded,
  resumeSession,
  validateArrival,
  type Session,
  type SessionDraft,
} from '@/domain/session';
import { MINUTE_MS } from '@/domain/time';
import type { Adapters } from '@/ports/adapters';
import type { Repositories } from '@/repositories/create-repositories';

import type { Store } from './store';

/** Later after the arrival, the phone's position no longer says where the car is. */
const MAX_POSITION_DELAY_MS = 4 * MINUTE_MS;

export type ActiveSessionChanges = Partial<
  Pick<
    Session,
    | 'arrivalAt'
    | 'plannedLeaveAt'
    | 'paidAt'
    | 'paidUntilAt'
    | keyof ParkingTerms
    | 'paymentApp'
    | 'isMuted'
    | 'isPaymentPending'
    | 'bayNote'
    | 'lat'
    | 'lng'
  >
>;

/** Starts, edits, ends and resumes the active session. */
export class SessionService {
  constructor(
    private readonly adapters: Adapters,
    private readonly repositories: Repositories,
    private readonly store: Store,
  ) {}

  /** A session past its 24 hours is not active, even before a wake has stored its end. */
  async findActiveSession(): Promise<Session | null> {
    const session = await this.repositories.sessions.findActive();
    return session && !hasTimedOut(session, this.adapters.clock.getNow()) ? session : null;
  }

  findLatestBayNote(spotId: string): Promise<string | null> {
    return this.repositories.sessions.findLatestBayNote(spotId);
  }

  /**
   * Returns the active session unchanged if there is one, so a double tap starts one session.
   * Pass the `id` of a detected session to confirm it.
   */
  async startSession(draft: SessionDraft, id = this.adapters.generateId()): Promise<Session> {
    const { sessions } = this.repositories;
    const session = await this.store.commitChange(async () => {
      const activeSession = await sessions.findActive();
      if (activeSession) return activeSession;

      const detectedSession = await sessions.findById(id);
      const newSession = {
        ...createSession(id, draft, this.adapters.clock.getNow()),
        // Detection recorded where the car stopped; the driver may have walked away since.
        ...(detectedSession && !draft.spot && getCarPosition(detectedSession)),
      };
      assertValidTerms(newSession);
      this.assertValidArrival(newSession.arrivalAt);
      await sessions.saveSession(newSession);
      await sessions.markDriveAwaysReviewed();
      await this.recordUsage(newSession);
      return newSession;
    });
    const hasJustArrived = session.confirmedAt - session.arrivalAt <= MAX_POSITION_DELAY_MS;
    if (session.lat === null && hasJustArrived) void this.attachPosition(session.id);
    return session;
  }

  /** Does nothing unless the session with this `id` is active. */
  updateSession(id: string, changes: ActiveSessionChanges): Promise<void> {
    return this.replaceActiveSession(id, (session) => {
      const updatedSession = { ...session, ...changes };
      assertValidTerms(updatedSession);
      if (changes.arrivalAt !== undefined) this.assertValidArrival(changes.arrivalAt);
      return updatedSession;
    });
  }

  markPaid(id: string): Promise<void> {
    const paidAt = this.adapters.clock.getNow();
    return this.updateSession(id, { paidAt, isPaymentPending: false });
  }

  /** Does nothing unless the session with this `id` is active. */
  endSession(id: string): Promise<void> {
    const endedAt = this.adapters.clock.getNow();
    return this.replaceActiveSession(id, (session) => endSession(session, endedAt, 'user'));
  }

  /** A session can resume within its 24 hours, unless another one has started since. */
  async canResumeSession(session: Session): Promise<boolean> {
    if (hasTimedOut(session, this.adapters.clock.getNow())) return false;
    return !(await this.repositories.sessions.hasSuccessor(session));
  }

  /** Resolves to whether the session resumed. */
  resumeSession(id: string): Promise<boolean> {
    const { sessions } = this.repositories;
    return this.store.commitChange(async () => {
      const session = await sessions.findById(id);
      if (!session || !isEnded(session) || !(await this.canResumeSession(session))) return false;
      await sessions.saveSession(resumeSession(session, this.adapters.clock.getNow()));
      return true;
    });
  }

  private replaceActiveSession(id: string, update: (session: Session) => Session): Promise<void> {
    const { sessions } = this.repositories;
    return this.store.commitChange(async () => {
      const session = await sessions.findActive();
      if (session?.id === id) await sessions.saveSession(update(session));
    });
  }

  /** Records the spot as recently used, or an ad hoc session's rates for the next one. */
  private async recordUsage({ spotId, tariff, currency, confirmedAt }: Session): Promise<void> {
    const { spots, settings } = this.repositories;
    const spot = spotId === null ? null : await spots.findById(spotId);
    if (spot) {
      await spots.saveSpot({ ...spot, lastUsedAt: confirmedAt });
    } else if (tariff.kind === 'hourly') {
      const { hourlyRate, firstHourRate } = tariff;
      await settings.updateSettings({ rememberedRates: { hourlyRate, firstHourRate, currency } });
    }
  }

  private async attachPosition(id: string): Promise<void> {
    try {
      const position = await this.adapters.location.getPosition();
      if (position) await this.updateSession(id, { lat: position.lat, lng: position.lng });
    } catch (error) {
      this.adapters.logger.logError('Storing the session position failed', error);
    }
  }

  private assertValidArrival(arrivalAt: number): void {
    const now = this.adapters.clock.getNow();
    if (validateArrival(arrivalAt, now) === null) return;
    throw new RangeError(`arrivalAt must be in the 24 hours before ${now}, received ${arrivalAt}`);
  }
}
