import type { Activity, ActivitySignal } from '@/domain/detection/signal';
import type { Clock } from '@/ports/clock';
import type { MotionDetector, MotionMode } from '@/ports/detection';

import { FakeDetector } from './fake-detector';

/** Reports transitions only, as Android does: nothing follows "driving" until the next change. */
export class FakeMotionDetector extends FakeDetector<ActivitySignal> implements MotionDetector {
  mode: MotionMode = 'off';

  constructor(private readonly clock: Clock) {
    super();
  }

  async setActivity(activity: Activity): Promise<void> {
    if (this.mode === 'off') return;
    await this.sendSignal({ source: 'activity', at: this.clock.getNow(), activity });
  }

  async setMode(mode: MotionMode): Promise<void> {
    this.assertWorking();
    this.mode = mode;
  }
}
