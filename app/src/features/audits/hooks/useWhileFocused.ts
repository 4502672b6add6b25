import { useSyncExternalStore } from 'react';
import { useIsFocused } from '@react-navigation/native';

const neverChanges = () => () => {};

/** Follows a store only while the screen shows, so that hidden screens do not slow a scan. */
export function useWhileFocused<Value>(
  subscribe: (listener: () => void) => () => void,
  read: () => Value,
) {
  return useSyncExternalStore(useIsFocused() ? subscribe : neverChanges, read);
}
