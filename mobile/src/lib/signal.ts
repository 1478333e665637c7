export type Unsubscribe = () => void;

/** A synchronous event with one payload type. */
export class Signal<Payload = void> {
  private readonly listeners = new Set<(payload: Payload) => void>();

  subscribe(listener: (payload: Payload) => void): Unsubscribe {
    this.listeners.add(listener);
    return () => {
      this.listeners.delete(listener);
    };
  }

  emit(payload: Payload): void {
    for (const listener of [...this.listeners]) listener(payload);
  }
}
