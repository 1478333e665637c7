import { DETECTION_SOURCES, listRequiredPermissions } from '@/domain/detection/availability';
import { DUPLICATE_WINDOW_MS } from '@/domain/detection/candidate';
import { reduceDetection, type DetectionEvent } from '@/domain/detection/reducer';
import type { DetectionContext, DetectionModel } from '@/domain/detection/state';
import type { PermissionKind } from '@/domain/permission';
import type { DetectionSource } from '@/domain/session';
import type { Adapters } from '@/ports/adapters';
import type { Repositories } from '@/repositories/create-repositories';
import type { Store } from '@/services/store';

import { EffectRunner } from './effect-runner';

export type DetectionSnapshot = { model: DetectionModel; context: DetectionContext };

/** Runs the reducer on the stored state and commits its result. */
export class DetectionStore {
  /** Whether a drive is about to end the session that is on screen. */
  hasUnappliedEnd = false;
  private readonly effectRunner: EffectRunner;
  private permittedSources: DetectionSource[] | null = null;
  private isOwnChange = false;

  constructor(
    private readonly adapters: Adapters,
    private readonly repositories: Repositories,
    private readonly store: Store,
  ) {
    this.effectRunner = new EffectRunner(adapters, repositories);
  }

  /** Calls `listener` after each change that `commitEvents` did not make. */
  subscribeToOtherChanges(listener: () => void): void {
    this.store.changed.subscribe(() => {
      if (!this.isOwnChange) listener();
      this.isOwnChange = false;
    });
  }

  /** Permissions change only through a prompt or outside the app, so signals reuse this result. */
  async refreshPermissions(): Promise<DetectionSource[]> {
    const { permissions, platform } = this.adapters;
    const kinds = DETECTION_SOURCES.flatMap((source) => listRequiredPermissions(source, platform));
    const grantedKinds = new Set<PermissionKind>();
    for (const kind of new Set(kinds)) {
      if ((await permissions.getStatus(kind)) === 'granted') grantedKinds.add(kind);
    }
    this.permittedSources = DETECTION_SOURCES.filter((source) =>
      listRequiredPermissions(source, platform).every((kind) => grantedKinds.has(kind)),
    );
    return this.permittedSources;
  }

  async loadSnapshot(): Promise<DetectionSnapshot> {
    const { detection, sessions, spots } = this.repositories;
    const permittedSources = this.permittedSources ?? (await this.refreshPermissions());
    const settings = await this.repositories.settings.getSettings();
    const state = await detection.getState();
    const session =
      (await sessions.findActive()) ??
      (state.autoEnd?.isApplied ? await sessions.findById(state.autoEnd.sessionId) : null);
    const now = this.adapters.clock.getNow();

    const context: DetectionContext = {
      now,
      settings,
      isInForeground: this.adapters.lifecycle.isInForeground(),
      enabledSources: permittedSources.filter((source) => settings.detectors[source]),
      hasWifiSpots: await detection.hasWifiSpots(),
      sessionSpot: session?.spotId ? await spots.findById(session.spotId) : null,
      recentlyEndedSpotIds: await detection.listSpotIdsEndedAfter(now - DUPLICATE_WINDOW_MS),
      newSessionId: this.adapters.generateId(),
    };
    return { model: { ...state, session }, context };
  }

  /** Like every commit, this also reconciles the session's alerts. */
  commitEvents(events: DetectionEvent[]): Promise<void> {
    return this.commitOwnChange(async () => {
      const { model, context } = await this.loadSnapshot();
      const { state, effects } = reduceDetection(model, events, context);
      await this.repositories.detection.saveState(state);
      await this.effectRunner.runEffects(effects);
      this.hasUnappliedEnd = state.autoEnd?.isApplied === false;
    });
  }

  /** Skips the commit, which makes every screen read again, if it would change nothing. */
  async commitIfChanged(events: DetectionEvent[]): Promise<void> {
    const { model, context } = await this.loadSnapshot();
    const { state } = reduceDetection(model, events, context);
    const hasChanged = JSON.stringify({ ...model, ...state }) !== JSON.stringify(model);
    if (hasChanged) await this.commitEvents(events);
    else this.hasUnappliedEnd ||= state.autoEnd?.isApplied === false;
  }

  deleteState(): Promise<void> {
    return this.commitOwnChange(() => this.repositories.detection.deleteAll());
  }

  private commitOwnChange(write: () => Promise<void>): Promise<void> {
    return this.store.commitChange(() => {
      // Commits run one at a time, so the next `changed` belongs to this one.
      this.isOwnChange = true;
      return write();
    });
  }
}
