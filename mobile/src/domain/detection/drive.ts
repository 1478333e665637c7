import { DAY_MS, MINUTE_MS } from '@/domain/time';

export const MIN_DRIVE_MS = 2 * MINUTE_MS;
/** A longer stop ends the drive. Walking within it means that the driver parked. */
export const MAX_STOP_MS = 5 * MINUTE_MS;

/** One trip. Stops at lights and barriers divide it into segments. */
export type Drive = {
  startAt: number;
  segmentStartAt: number;
  /** The driving time of the earlier segments. */
  earlierDurationMs: number;
  /** Null while the vehicle is moving. */
  stoppedAt: number | null;
  /** Whether it began near the car of a confirmed session. */
  canEndSession: boolean;
};

export function startDrive(at: number, canEndSession: boolean): Drive {
  return { startAt: at, segmentStartAt: at, earlierDurationMs: 0, stoppedAt: null, canEndSession };
}

export function continueDrive(drive: Drive, at: number): Drive {
  const segmentMs = (drive.stoppedAt ?? at) - drive.segmentStartAt;
  const earlierDurationMs = drive.earlierDurationMs + segmentMs;
  return { ...drive, segmentStartAt: at, earlierDurationMs, stoppedAt: null };
}

/** Returns when the driving time reaches 2 minutes, provided that the current segment continues. */
export function getSustainedAt({ segmentStartAt, earlierDurationMs }: Drive): number {
  return segmentStartAt + MIN_DRIVE_MS - earlierDurationMs;
}

export function isSustained(drive: Drive, at: number): boolean {
  return (drive.stoppedAt ?? at) >= getSustainedAt(drive);
}

export function isMoving(drive: Drive | null): boolean {
  return drive?.stoppedAt === null;
}

/** A segment that lasts a day has lost its stop signal. */
export function isDriveOver({ segmentStartAt, stoppedAt }: Drive, at: number): boolean {
  return stoppedAt === null ? at - segmentStartAt > DAY_MS : at - stoppedAt > MAX_STOP_MS;
}
