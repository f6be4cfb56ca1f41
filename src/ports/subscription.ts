export type Unsubscribe = () => void;

/** A set of listeners for one event, for the `subscribeTo…` methods of ports and services. */
export class ListenerSet<Payload = void> {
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
