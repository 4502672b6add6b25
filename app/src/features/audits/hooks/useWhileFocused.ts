import { useLayoutEffect, useReducer } from 'react';

import { useFocused } from '@/hooks/useFocused';

/**
 * Follows a store only while the screen shows, so that hidden screens do not slow a scan.
 * Unlike useSyncExternalStore, it lets a scan's line and its feedback share one render.
 */
export function useWhileFocused<Value>(
  subscribe: (listener: () => void) => () => void,
  read: () => Value,
) {
  const isFocused = useFocused();
  const [, render] = useReducer(renders => renders + 1, 0);
  useLayoutEffect(
    () => (isFocused ? subscribe(render) : undefined),
    [isFocused, subscribe],
  );
  return read();
}
