import { useMemo } from 'react';
import { Platform, View } from 'react-native';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { useFocused } from '@/hooks/useFocused';
import { useIsDesk } from '@/theme';

import { tabRoute } from './actions';
import { screensByStage } from './registry';
import { Stack, stackScreens, withoutHeader } from './ScreenStack';
import { TabBar } from './TabBar';
import { type TabName, TABS } from './types';

const Tab = createBottomTabNavigator();

// Every tab can push every screen, so Back always returns to where the user was.
const pushedScreens = stackScreens(
  screensByStage.inLocation.filter(screen => screen.presentation !== 'modal'),
  { isInTab: true },
);

function TabStack({ tab }: { tab: TabName }) {
  const stack = useMemo(
    () => (
      <Stack.Navigator initialRouteName={tab} screenOptions={withoutHeader}>
        {pushedScreens}
      </Stack.Navigator>
    ),
    [tab],
  );
  // A browser leaves the other tabs in the page, within reach of the keyboard.
  const isCovered = !useFocused() && Platform.OS === 'web';
  return (
    <View
      aria-hidden={isCovered}
      style={{ flex: 1, display: isCovered ? 'none' : 'flex' }}
    >
      {stack}
    </View>
  );
}

export function Tabs() {
  const tabBarPosition = useIsDesk() ? 'left' : 'bottom';
  return (
    <Tab.Navigator
      backBehavior="fullHistory"
      tabBar={props => <TabBar {...props} />}
      screenOptions={{ ...withoutHeader, tabBarPosition }}
    >
      {TABS.map(tab => (
        <Tab.Screen key={tab} name={tabRoute(tab)}>
          {() => <TabStack tab={tab} />}
        </Tab.Screen>
      ))}
    </Tab.Navigator>
  );
}
