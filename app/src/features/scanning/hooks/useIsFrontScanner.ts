import { useEffect, useId, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

let scanners: string[] = [];
const listeners = new Set<() => void>();

function setScanners(next: string[]) {
  scanners = next;
  listeners.forEach(listener => listener());
}

function subscribe(listener: () => void) {
  listeners.add(listener);
  const appState = AppState.addEventListener('change', listener);
  return () => {
    listeners.delete(listener);
    appState.remove();
  };
}

/**
 * Only the scanner shown last may listen. Otherwise a look-up opened over an
 * audit would also count what it reads.
 */
export function useIsFrontScanner(visible: boolean) {
  const id = useId();
  useEffect(() => {
    if (!visible) return;
    setScanners([...scanners, id]);
    return () => setScanners(scanners.filter(other => other !== id));
  }, [visible, id]);
  return useSyncExternalStore(
    subscribe,
    () => scanners.at(-1) === id && AppState.currentState !== 'background',
  );
}
