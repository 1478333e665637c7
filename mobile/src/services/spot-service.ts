import type { Coordinates } from '@fivetill/contract';

import { pickTerms } from '@/domain/parking-terms';
import { getCarPosition } from '@/domain/session';
import {
  assertValidSpot,
  sortSpotsByDistance,
  type Spot,
  type SpotDraft,
  type SpotWithDistance,
} from '@/domain/spot';
import type { Adapters } from '@/ports/adapters';
import type { Repositories } from '@/repositories/create-repositories';

import type { Store } from './store';

export const NEARBY_DISTANCE_M = 300;
const SUGGESTION_COUNT = 3;

export class SpotService {
  constructor(
    private readonly adapters: Adapters,
    private readonly repositories: Repositories,
    private readonly store: Store,
  ) {}

  findSpot(id: string): Promise<Spot | null> {
    return this.repositories.spots.findById(id);
  }

  listSpots(): Promise<Spot[]> {
    return this.repositories.spots.listSpots();
  }

  /** Lists up to 3 spots within 300 m, nearest first. */
  async listNearbySpots(position: Coordinates): Promise<SpotWithDistance[]> {
    const candidates = await this.repositories.spots.listInBoundingBox(position, NEARBY_DISTANCE_M);
    return sortSpotsByDistance(candidates, position)
      .filter(({ distanceM }) => distanceM <= NEARBY_DISTANCE_M)
      .slice(0, SUGGESTION_COUNT);
  }

  listRecentSpots(): Promise<Spot[]> {
    return this.repositories.spots.listRecentlyUsed(SUGGESTION_COUNT);
  }

  /** With `sessionId`, also links that session to the new spot. */
  createSpot(draft: SpotDraft, sessionId?: string): Promise<Spot> {
    return this.store.commitChange(async () => {
      assertValidSpot(draft);
      const now = this.adapters.clock.getNow();
      const id = this.adapters.generateId();
      const spot = { ...draft, id, createdAt: now, updatedAt: now, lastUsedAt: now };
      await this.repositories.spots.saveSpot(spot);
      if (sessionId !== undefined) await this.linkSession(sessionId, spot);
      return spot;
    });
  }

  updateSpot(id: string, draft: SpotDraft): Promise<void> {
    return this.store.commitChange(async () => {
      assertValidSpot(draft);
      const spot = await this.findSpot(id);
      if (!spot) throw new Error(`No spot has id ${id}`);
      const updatedAt = this.adapters.clock.getNow();
      await this.repositories.spots.saveSpot({ ...spot, ...draft, updatedAt });
    });
  }

  deleteSpot(id: string): Promise<void> {
    return this.store.commitChange(() => this.repositories.spots.deleteSpot(id));
  }

  private async linkSession(sessionId: string, spot: Spot): Promise<void> {
    const session = await this.repositories.sessions.findById(sessionId);
    if (session?.state !== 'active') return;
    const { lat, lng } = getCarPosition(session) ?? spot;
    // The editor opened with the session's terms, so a difference is a correction to them.
    await this.repositories.sessions.saveSession({
      ...session,
      ...pickTerms(spot),
      spotId: spot.id,
      spotName: spot.name,
      paymentApp: spot.paymentApp,
      lat,
      lng,
    });
  }
}
