import type { DetectionSource, Session } from '@/domain/session';
import type { Settings } from '@/domain/settings';
import type { Spot } from '@/domain/spot';

import type { Candidate } from './candidate';
import type { Drive } from './drive';
import type { MonitoredGeofence } from './geofence';

export type AutoEnd = {
  sessionId: string;
  source: 'activity' | 'bluetooth';
  endedAt: number;
  /** When the end becomes final and the driver is notified. */
  reportAt: number;
  /** Whether the session is stored as ended. */
  isApplied: boolean;
  /** The device whose early disconnection resumes the session. Null once the car has moved. */
  deviceId: string | null;
};

/** Everything that detection keeps between signals. It holds current values and no history. */
export type DetectionState = {
  geofences: MonitoredGeofence[];
  /** Null is unknown, and a null `ssid` is no connection. */
  wifi: { ssid: string | null; spotId: string | null } | null;
  /** Whether each chosen device is connected, by ID. */
  connections: Record<string, boolean>;
  /** Kept for as long as a reconnection would be a dropout. */
  lastDisconnectAt: number | null;
  drive: Drive | null;
  candidate: Candidate | null;
  /** When the last unconfirmed prompt appeared. Kept for the duplicate window. */
  lastPromptAt: number | null;
  /** The spot of the last unconfirmed prompt. Kept until the phone has left it. */
  declinedSpot: { spotId: string; leftAt: number | null } | null;
  autoEnd: AutoEnd | null;
};

/** What the rules transform. `session` is the active session, or the one that `autoEnd` ended. */
export type DetectionModel = DetectionState & { session: Session | null };

/** What the rules read and never change. */
export type DetectionContext = {
  now: number;
  isInForeground: boolean;
  settings: Settings;
  /** The detectors that are switched on and have their permissions. */
  enabledSources: DetectionSource[];
  hasWifiSpots: boolean;
  sessionSpot: Spot | null;
  /** The spots where a session ended within the duplicate window. */
  recentlyEndedSpotIds: string[];
  /** The ID to give a new detected session. */
  newSessionId: string;
};

export const INITIAL_DETECTION_STATE: DetectionState = {
  geofences: [],
  wifi: null,
  connections: {},
  lastDisconnectAt: null,
  drive: null,
  candidate: null,
  lastPromptAt: null,
  declinedSpot: null,
  autoEnd: null,
};

/** Lists the spots whose Wi-Fi the phone is on or whose geofence it is inside, Wi-Fi first. */
export function listCurrentSpotIds({ wifi, geofences }: DetectionState): string[] {
  const insideSpotIds = geofences.filter(({ isInside }) => isInside).map(({ spotId }) => spotId);
  return wifi?.spotId ? [wifi.spotId, ...insideSpotIds] : insideSpotIds;
}
