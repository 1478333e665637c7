import * as Location from 'expo-location';
import { Pedometer } from 'expo-sensors';

import { MAX_STOP_MS } from '@/domain/detection/drive';
import {
  classifyActivity,
  MOTION_WINDOW_MS,
  type PositionFix,
} from '@/domain/detection/motion-classifier';
import type { ActivitySignal } from '@/domain/detection/signal';
import { MINUTE_MS, SECOND_MS } from '@/domain/time';
import type { MotionDetector, MotionMode, SignalHandler } from '@/ports/detection';

import { defineBackgroundTask, stopBackgroundTask } from './background-task';

const TASK_NAME = 'motion-fixes';
const FIX_TIMEOUT_MS = 45 * SECOND_MS;
/** An unchanged activity is repeated this often, so that the mode can follow the tracking hours. */
const REPEAT_INTERVAL_MS = 5 * MINUTE_MS;

const UPDATE_OPTIONS = {
  // iOS suspends a background app that combines 100 m accuracy with a distance filter.
  active: { accuracy: Location.Accuracy.Balanced, deferredUpdatesInterval: MOTION_WINDOW_MS },
  standby: { accuracy: Location.Accuracy.Lowest, distanceInterval: 500 },
} satisfies Record<string, Location.LocationTaskOptions>;

/** Derives the activity from coarse background fixes and the step history. */
export class IosMotionDetector implements MotionDetector {
  private handler: SignalHandler<ActivitySignal> | null = null;
  private lastFix: PositionFix | null = null;
  private lastSignal: ActivitySignal | null = null;
  private lastDrivingAt = -Infinity;
  private fixTimer: ReturnType<typeof setTimeout> | undefined;

  setSignalHandler(handler: SignalHandler<ActivitySignal>): void {
    this.handler = handler;
    defineBackgroundTask<{ locations: Location.LocationObject[] }>(TASK_NAME, async (data) => {
      const location = data.locations.at(-1);
      if (location) await this.handleFix(convertLocation(location));
    });
  }

  setMode(mode: MotionMode): Promise<void> {
    if (mode !== 'off') return Location.startLocationUpdatesAsync(TASK_NAME, UPDATE_OPTIONS[mode]);
    clearTimeout(this.fixTimer);
    return stopBackgroundTask(TASK_NAME);
  }

  private async handleFix(fix: PositionFix): Promise<void> {
    const previousFix = this.lastFix;
    const windowStartAt = fix.at - MOTION_WINDOW_MS;
    if (previousFix && previousFix.at > windowStartAt) return;
    this.lastFix = fix;

    const { steps } = await Pedometer.getStepCountAsync(new Date(windowStartAt), new Date(fix.at));
    const activity = classifyActivity(previousFix, fix, steps);
    if (activity === 'driving') this.lastDrivingAt = fix.at;
    this.restartFixTimer(fix);

    const { lat, lng } = previousFix && fix.at - previousFix.at <= MAX_STOP_MS ? previousFix : fix;
    const at = activity === 'driving' ? windowStartAt : fix.at;
    await this.reportActivity({ source: 'activity', at, activity, origin: { lat, lng } });
  }

  /** Fixes stop in a garage, where the stop and the walk that follow a drive must still be seen. */
  private restartFixTimer(fix: PositionFix): void {
    clearTimeout(this.fixTimer);
    if (fix.at - this.lastDrivingAt > MAX_STOP_MS) return;
    this.fixTimer = setTimeout(() => {
      this.handleFix({ ...fix, at: Date.now(), speedMPerS: 0 }).catch((error: unknown) =>
        console.error('Reading the step history failed', error),
      );
    }, FIX_TIMEOUT_MS);
  }

  private async reportActivity(signal: ActivitySignal): Promise<void> {
    const { lastSignal } = this;
    const isUnchanged = lastSignal?.activity === signal.activity;
    if (isUnchanged && signal.at - lastSignal.at < REPEAT_INTERVAL_MS) return;
    this.lastSignal = signal;
    await this.handler?.(signal);
  }
}

function convertLocation({ coords, timestamp }: Location.LocationObject): PositionFix {
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    at: Math.round(timestamp),
    uncertaintyM: coords.accuracy ?? 0,
    // iOS reports an unknown speed as -1.
    speedMPerS: coords.speed !== null && coords.speed >= 0 ? coords.speed : null,
  };
}
