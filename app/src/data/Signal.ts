export type Unsubscribe = () => void;

/** One kind of event, delivered synchronously. */
export class Signal<Value = void> {
  private readonly listeners = new Set<(value: Value) => void>();

  readonly subscribe = (listener: (value: Value) => void): Unsubscribe => {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  };

  emit(value: Value) {
    for (const listener of [...this.listeners]) listener(value);
  }
}
