export type Listener<Value> = (value: Value) => void;
export type Unsubscribe = () => void;

/** One typed event. */
export class Emitter<Value = void> {
  private readonly listeners = new Set<Listener<Value>>();

  get listenerCount(): number {
    return this.listeners.size;
  }

  readonly subscribe = (listener: Listener<Value>): Unsubscribe => {
    this.listeners.add(listener);
    return () => {
      this.listeners.delete(listener);
    };
  };

  readonly emit = (value: Value): void => {
    this.listeners.forEach(listener => listener(value));
  };
}
