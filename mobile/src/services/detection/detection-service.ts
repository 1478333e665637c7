import { Mutex } from 'async-mutex';

import { isDetectorActive } from '@/domain/detection/availability';
import { buildPrompt, getBackdatedArrivalAt, type Prompt } from '@/domain/detection/candidate';
import type { DetectionEvent } from '@/domain/detection/reducer';
import type { DetectionSignal } from '@/domain/detection/signal';
import { isEnded, type DetectionSource } from '@/domain/session';
import type { Spot } from '@/domain/spot';
import type { Adapters } from '@/ports/adapters';
import type { WifiState } from '@/ports/network';
import type { NotificationResponse } from '@/ports/notifications';
import type { Repositories } from '@/repositories/create-repositories';
import type { Destination, SessionPrefill } from '@/services/destination';
import type { SessionService } from '@/services/session-service';
import type { Store } from '@/services/store';

import { DetectionStore, type DetectionSnapshot } from './detection-store';
import { SensorController } from './sensor-controller';
import { SignalLocator } from './signal-locator';

export type PromptWithSpot = Prompt & { spot: Spot | null };

export type DetectionStatus = {
  /** Also set during the dwell, before `promptAt`. */
  prompt: PromptWithSpot | null;
  /** When the active session ends if the driving continues. */
  driveAwayDeadlineAt: number | null;
  failedSources: DetectionSource[];
};

/** Feeds sensor signals, wakes and the driver's answers to the reducer, with or without a screen. */
export class DetectionService {
  private readonly detectionStore: DetectionStore;
  private readonly sensors: SensorController;
  private readonly locator: SignalLocator;
  /** Keeps signals in order while one of them waits for a position. */
  private readonly signalMutex = new Mutex();
  private hasUnhandledChange = false;
  private isHandlingChanges = false;

  constructor(
    private readonly adapters: Adapters,
    private readonly repositories: Repositories,
    store: Store,
    private readonly sessions: SessionService,
  ) {
    this.detectionStore = new DetectionStore(adapters, repositories, store);
    this.sensors = new SensorController(adapters, repositories.detection, this.detectionStore);
    this.locator = new SignalLocator(adapters.location, repositories);
  }

  connectToDevice(): void {
    const { detectors, lifecycle, network } = this.adapters;
    for (const detector of [detectors.geofence, detectors.bluetooth, detectors.motion]) {
      detector.setSignalHandler((signal) => this.logFailure(this.handleSignal(signal)));
    }
    lifecycle.setBackgroundHandler(() => this.logFailure(this.handleBackground()));
    network.subscribeToState(({ wifi }) => this.logFailure(this.handleWifiChange(wifi)));
    this.detectionStore.subscribeToOtherChanges(() => this.logFailure(this.handleStoreChange()));
  }

  async handleWake(): Promise<void> {
    if (this.adapters.lifecycle.isInForeground()) this.sensors.requestRenewal();
    await this.reconcileDetection('wake');
  }

  /** Call when a deadline of `getStatus` passes with the app on screen. Never rejects. */
  handleDeadline(): Promise<void> {
    return this.logFailure(this.detectionStore.commitIfChanged([]));
  }

  async getStatus(): Promise<DetectionStatus> {
    const { candidate, autoEnd } = await this.repositories.detection.getState();
    const prompt = buildPrompt(candidate);
    const spot = prompt?.spotId ? await this.repositories.spots.findById(prompt.spotId) : null;
    return {
      prompt: prompt && { ...prompt, spot },
      driveAwayDeadlineAt: autoEnd && !autoEnd.isApplied ? autoEnd.reportAt : null,
      failedSources: [...this.sensors.failedSources],
    };
  }

  /** Resolves to the values for Session Start, which are empty if the prompt has expired. */
  async acceptPrompt(sessionId: string, isBackdated: boolean): Promise<SessionPrefill> {
    await this.detectionStore.commitEvents([{ kind: 'prompt_accepted', sessionId }]);
    const { prompt } = await this.getStatus();
    if (prompt?.sessionId !== sessionId) return {};

    const now = this.adapters.clock.getNow();
    const arrivalAt = isBackdated ? getBackdatedArrivalAt(prompt, now) : prompt.arrivalAt;
    return { spotId: prompt.spot?.id, detection: { sessionId, source: prompt.source, arrivalAt } };
  }

  declinePrompt(sessionId: string): Promise<void> {
    return this.detectionStore.commitEvents([{ kind: 'prompt_declined', sessionId }]);
  }

  async handleNotificationResponse(response: NotificationResponse): Promise<Destination | null> {
    const { kind, action, sessionId } = response;
    if (kind === 'auto_end') {
      if (action === 'resume') await this.sessions.resumeSession(sessionId);
      const session = await this.repositories.sessions.findById(sessionId);
      return session && isEnded(session) ? { kind: 'summary', sessionId } : { kind: 'home' };
    }
    if (action === 'dismiss') {
      await this.declinePrompt(sessionId);
      return null;
    }
    const prefill = await this.acceptPrompt(sessionId, action === 'confirm_backdated');
    const activeSession = await this.sessions.findActiveSession();
    return activeSession ? { kind: 'home' } : { kind: 'session_start', prefill };
  }

  async eraseData(): Promise<void> {
    await this.sensors.stopSensors();
    await this.detectionStore.deleteState();
  }

  private async handleSignal(signal: DetectionSignal): Promise<void> {
    await this.signalMutex.runExclusive(async () => {
      const snapshot = await this.detectionStore.loadSnapshot();
      const event = await this.buildEvent(signal, snapshot);
      const events = [event, ...(await this.readWifiEvents(snapshot))];
      // Each foreground replays up to 20 geofences, which must not each refresh the screens. A
      // background wake always commits, because that also reconciles the alerts.
      if (snapshot.context.isInForeground) await this.detectionStore.commitIfChanged(events);
      else await this.detectionStore.commitEvents(events);
    });
    await this.sensors.reconcileMotion();
  }

  private handleWifiChange(wifi: WifiState): Promise<void> {
    const at = this.adapters.clock.getNow();
    return this.signalMutex.runExclusive(async () => {
      const events = await this.buildWifiEvents(wifi, at, await this.detectionStore.loadSnapshot());
      await this.detectionStore.commitIfChanged(events);
    });
  }

  private async handleBackground(): Promise<void> {
    if (this.detectionStore.hasUnappliedEnd) await this.detectionStore.commitEvents([]);
  }

  /** Merges a burst of changes. A failure ends the loop, since a failed commit is a change too. */
  private async handleStoreChange(): Promise<void> {
    this.hasUnhandledChange = true;
    if (this.isHandlingChanges) return;
    this.isHandlingChanges = true;
    try {
      while (this.hasUnhandledChange) {
        this.hasUnhandledChange = false;
        await this.reconcileDetection('change');
      }
    } finally {
      this.isHandlingChanges = false;
    }
  }

  private async reconcileDetection(cause: 'wake' | 'change'): Promise<void> {
    await this.signalMutex.runExclusive(async () => {
      await this.detectionStore.refreshPermissions();
      const snapshot = await this.detectionStore.loadSnapshot();
      const shouldReadWifi = cause === 'wake' || snapshot.model.wifi === null;
      const events = shouldReadWifi ? await this.readWifiEvents(snapshot) : [];
      await this.detectionStore.commitIfChanged(events);
    });
    await this.sensors.reconcileSensors();
  }

  /** Joining a network wakes nothing, so every wake reads the SSID. */
  private async readWifiEvents(snapshot: DetectionSnapshot): Promise<DetectionEvent[]> {
    const { context } = snapshot;
    if (!isDetectorActive('wifi', context.now, context)) return [];
    try {
      const { wifi } = await this.adapters.network.getState();
      return await this.buildWifiEvents(wifi, context.now, snapshot);
    } catch (error) {
      this.adapters.logger.logError('Reading the Wi-Fi state failed', error);
      return [];
    }
  }

  private async buildWifiEvents(
    wifi: WifiState,
    at: number,
    snapshot: DetectionSnapshot,
  ): Promise<DetectionEvent[]> {
    if (wifi.status === 'unknown') return [];
    const ssid = wifi.status === 'connected' ? wifi.ssid : null;
    return [await this.buildEvent({ source: 'wifi', at, ssid }, snapshot)];
  }

  private async buildEvent(
    signal: DetectionSignal,
    snapshot: DetectionSnapshot,
  ): Promise<DetectionEvent> {
    const location = await this.locator.locateSignal(signal, snapshot);
    return { kind: 'signal', signal: { ...signal, ...location } };
  }

  private logFailure(work: Promise<void>): Promise<void> {
    return work.catch((error: unknown) => this.adapters.logger.logError('Detection failed', error));
  }
}
