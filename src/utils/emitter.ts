export type Unsubscribe = () => void;

/** A set of listeners for one kind of value. */
export class Emitter<Value = void> {
  private readonly listeners = new Set<(value: Value) => void>();

  readonly subscribe = (listener: (value: Value) => void): Unsubscribe => {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  };

  emit(value: Value): void {
    [...this.listeners].forEach(listener => listener(value));
  }
}

/** A current value with change listeners. It fits `useSyncExternalStore`. */
export class ObservableValue<Value> {
  private readonly changes = new Emitter<Value>();

  constructor(private value: Value) {}

  readonly subscribe = this.changes.subscribe;

  readonly get = (): Value => this.value;

  set(value: Value): void {
    if (value !== this.value) {
      this.value = value;
      this.changes.emit(value);
    }
  }
}

export type ReadonlyValue<Value> = Pick<
  ObservableValue<Value>,
  'get' | 'subscribe'
>;

/** Returns one function that ends all of `subscriptions`. */
export function combineSubscriptions(
  ...subscriptions: Unsubscribe[]
): Unsubscribe {
  return () => subscriptions.forEach(unsubscribe => unsubscribe());
}
