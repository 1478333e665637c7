import type { PermissionKind } from '@/domain/permission';
import type { DetectionSource } from '@/domain/session';
import type { Settings } from '@/domain/settings';
import { findNextOccurrence, getTimeOfDay } from '@/domain/time';

export const DETECTION_SOURCES: DetectionSource[] = ['geofence', 'wifi', 'bluetooth', 'activity'];

export type Suspension = { reason: 'paused' | 'outside_hours'; resumeAt: number };

/** Lists the permissions that a detector needs, in the order to request them. */
export function listRequiredPermissions(
  source: DetectionSource,
  platform: 'ios' | 'android',
): PermissionKind[] {
  switch (source) {
    case 'geofence':
      return ['preciseLocation', 'backgroundLocation'];
    case 'wifi':
      return ['preciseLocation'];
    case 'bluetooth':
      return ['bluetooth'];
    case 'activity':
      return platform === 'ios' ? ['motion', 'preciseLocation', 'backgroundLocation'] : ['motion'];
  }
}

/** Returns why detection is off at `at` and when it resumes, or null if it is on. */
export function findSuspension(settings: Settings, at: number): Suspension | null {
  const pauseEndAt = Math.max(at, settings.pausedUntil ?? at);
  const resumeAt = isWithinTrackingHours(settings, pauseEndAt)
    ? pauseEndAt
    : findNextOccurrence(settings.trackFrom, pauseEndAt);
  if (resumeAt === at) return null;
  return { reason: pauseEndAt > at ? 'paused' : 'outside_hours', resumeAt };
}

export function isDetectorActive(
  source: DetectionSource,
  at: number,
  { settings, enabledSources }: { settings: Settings; enabledSources: DetectionSource[] },
): boolean {
  return enabledSources.includes(source) && findSuspension(settings, at) === null;
}

function isWithinTrackingHours({ trackFrom, trackTo }: Settings, at: number): boolean {
  if (trackFrom === trackTo) return true;
  const time = getTimeOfDay(at);
  return trackFrom < trackTo
    ? time >= trackFrom && time < trackTo
    : time >= trackFrom || time < trackTo;
}
