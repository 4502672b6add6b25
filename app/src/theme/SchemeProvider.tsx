import { useColorScheme } from 'react-native';
import type { PropsWithChildren } from 'react';

import { DarkContext } from './colors';

/** One subscription to the system's scheme, in place of one for each text on screen. */
export function SchemeProvider({ children }: PropsWithChildren) {
  return (
    <DarkContext value={useColorScheme() === 'dark'}>{children}</DarkContext>
  );
}
