/** A value that the device changes by itself, shaped for `useSyncExternalStore`. */
export interface Signal<Value> {
  get(): Value;
  subscribe(onChange: () => void): () => void;
}

/** `watch` runs once, and reports for as long as the app lives. */
export function createSignal<Value>(
  initial: Value,
  watch: (report: (value: Value) => void) => void,
): Signal<Value> {
  let current = initial;
  const listeners = new Set<() => void>();

  watch(value => {
    current = value;
    listeners.forEach(listener => listener());
  });

  return {
    get: () => current,
    subscribe(onChange) {
      listeners.add(onChange);
      return () => listeners.delete(onChange);
    },
  };
}
