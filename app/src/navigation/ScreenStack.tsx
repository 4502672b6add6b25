import { useContext, useMemo } from 'react';
import {
  type ParamListBase,
  useNavigationState,
} from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
  type NativeStackScreenProps,
} from '@react-navigation/native-stack';

import { ScreenChromeContext } from '@/components';
import { host } from '@/modules/host';
import { useIsDesk } from '@/theme';

import { AccessGate } from './AccessGate';
import { goBack } from './actions';
import { CrashBoundary } from './CrashBoundary';
import type { NamedScreen } from './types';

export const Stack = createNativeStackNavigator();

/** The scaffolds draw their own headers. */
export const withoutHeader = { headerShown: false };

// The route only holds the modal's place in history; the kit's Modal draws it.
const modalOptions: NativeStackNavigationOptions = {
  presentation: 'containedTransparentModal',
  animation: 'none',
  contentStyle: { backgroundColor: 'transparent' },
};

interface RoutedScreenProps extends NativeStackScreenProps<ParamListBase> {
  screen: NamedScreen;
  isInTab: boolean;
}

function RoutedScreen({
  screen,
  isInTab,
  route,
  navigation,
}: RoutedScreenProps) {
  const appChrome = useContext(ScreenChromeContext);
  const isFirst = useNavigationState(
    state => state.routes[0]?.key === route.key,
  );
  const isAboveTabBar = !useIsDesk() && isInTab && !screen.presentation;
  const chrome = useMemo(
    () => ({
      ...appChrome,
      isAboveTabBar,
      onBack: isFirst ? undefined : goBack,
      onTitle(title: string) {
        const show = () => host.showTitle?.(title);
        if (navigation.isFocused()) show();
        return navigation.addListener('focus', show);
      },
    }),
    [appChrome, isAboveTabBar, isFirst, navigation],
  );
  const content = useMemo(
    () => <screen.component {...route.params} />,
    [screen, route.params],
  );
  return (
    <ScreenChromeContext value={chrome}>
      <CrashBoundary>
        {screen.access ? (
          <AccessGate access={screen.access}>{content}</AccessGate>
        ) : (
          content
        )}
      </CrashBoundary>
    </ScreenChromeContext>
  );
}

export const stackScreens = (
  screens: NamedScreen[],
  { isInTab = false } = {},
) =>
  screens.map(screen => (
    <Stack.Screen
      key={screen.name}
      name={screen.name}
      options={screen.presentation === 'modal' ? modalOptions : undefined}
    >
      {props => <RoutedScreen {...props} screen={screen} isInTab={isInTab} />}
    </Stack.Screen>
  ));
