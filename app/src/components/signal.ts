import { useSyncExternalStore } from 'react';

/** A value that plain functions set and components watch. */
export function createSignal<Value>(value: Value) {
  const listeners = new Set<() => void>();
  return {
    get: () => value,
    set(next: Value) {
      value = next;
      listeners.forEach(listener => listener());
    },
    subscribe(listener: () => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}

export const useSignal = <Value>(
  signal: ReturnType<typeof createSignal<Value>>,
) => useSyncExternalStore(signal.subscribe, signal.get);
