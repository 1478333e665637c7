import type { Unsubscribe } from '@/lib/signal';
import type { BackButton } from '@/ports/system-ui';

export class FakeBackButton implements BackButton {
  private handlers: (() => void)[] = [];

  interceptPresses(handler: () => void): Unsubscribe {
    this.handlers.push(handler);
    return () => {
      this.handlers = this.handlers.filter((registered) => registered !== handler);
    };
  }

  /** Returns whether a handler took the press. */
  sendPress(): boolean {
    const handler = this.handlers.at(-1);
    handler?.();
    return handler !== undefined;
  }
}
