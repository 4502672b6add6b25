import { type PropsWithChildren, useMemo, useState } from 'react';
import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';

import { useColors, useIsDark } from '@/theme';

import { navigationRef, start, TABS_ROUTE } from './actions';
import { createLinks, firstScreens } from './links';
import { screensByStage } from './registry';
import { Stack, stackScreens, withoutHeader } from './ScreenStack';
import { Tabs } from './Tabs';
import type { SessionStage } from './types';

// Each screen names itself. Doing so through its options would render every navigator again.
const documentTitle = { enabled: false };

/** Mounted afresh for each stage, user and location. */
export function Navigation({
  stage,
  children,
}: PropsWithChildren<{ stage: SessionStage }>) {
  const screens = screensByStage[stage];
  const [{ linking, initialState }] = useState(() => {
    const { stateFor, ...links } = createLinks(stage, screens);
    return {
      linking: { prefixes: [], ...links },
      // The URL is read once: later it names a screen of the previous session.
      initialState: start.hasReadUrl ? stateFor(start.route) : undefined,
    };
  });

  const base = useIsDark() ? DarkTheme : DefaultTheme;
  const { page } = useColors();
  const theme = useMemo(
    () => ({ ...base, colors: { ...base.colors, background: page } }),
    [base, page],
  );

  const hasTabs = stage === 'inLocation';
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      linking={linking}
      initialState={initialState}
      documentTitle={documentTitle}
      onReady={() =>
        Object.assign(start, { hasReadUrl: true, route: undefined })
      }
    >
      <Stack.Navigator
        initialRouteName={hasTabs ? TABS_ROUTE : firstScreens[stage]}
        screenOptions={withoutHeader}
      >
        {hasTabs && <Stack.Screen name={TABS_ROUTE} component={Tabs} />}
        {stackScreens(
          screens.filter(screen => !hasTabs || screen.presentation === 'modal'),
        )}
      </Stack.Navigator>
      {children}
    </NavigationContainer>
  );
}
