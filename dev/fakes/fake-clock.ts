import { Signal, type Unsubscribe } from '@/lib/signal';
import type { Clock } from '@/ports/clock';

import type { DeviceStore } from './device-state';

/** Adds an adjustable offset to `getBaseTime`, and ticks only when told to. */
export class FakeClock implements Clock {
  readonly ticked = new Signal();

  constructor(
    private readonly state: DeviceStore,
    private readonly getBaseTime: () => number,
  ) {}

  getNow(): number {
    return this.getBaseTime() + this.state.getState().clockOffsetMs;
  }

  subscribeToTicks(listener: () => void): Unsubscribe {
    return this.ticked.subscribe(listener);
  }

  setNow(at: number): void {
    this.state.setState({ clockOffsetMs: at - this.getBaseTime() });
    this.ticked.emit();
  }

  advanceBy(durationMs: number): void {
    this.setNow(this.getNow() + durationMs);
  }
}
