import { useContext, useLayoutEffect, useReducer } from 'react';
import { NavigationContext } from '@react-navigation/native';

/**
 * Follows a store only while the screen shows, so that hidden screens do not slow a scan.
 * Unlike useSyncExternalStore, it lets a scan's line and its feedback share one render.
 */
export function useWhileFocused<Value>(
  subscribe: (listener: () => void) => () => void,
  read: () => Value,
) {
  const navigation = useContext(NavigationContext);
  const [, render] = useReducer(renders => renders + 1, 0);
  useLayoutEffect(() => {
    let isBehind = false;
    function catchUp() {
      isBehind = navigation?.isFocused() === false;
      if (!isBehind) render();
    }
    const stops = [
      subscribe(catchUp),
      navigation?.addListener('focus', () => isBehind && catchUp()),
    ];
    return () => stops.forEach(stop => stop?.());
  }, [navigation, subscribe]);
  return read();
}
