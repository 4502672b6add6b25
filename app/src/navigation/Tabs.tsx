import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { useIsDesk } from '@/theme';

import { tabRoute } from './actions';
import { screensByStage } from './registry';
import { Stack, stackScreens, withoutHeader } from './ScreenStack';
import { TabBar } from './TabBar';
import { TABS } from './types';

const Tab = createBottomTabNavigator();

// Every tab can push every screen, so Back always returns to where the user was.
const pushedScreens = stackScreens(
  screensByStage.inLocation.filter(screen => screen.presentation !== 'modal'),
  { isInTab: true },
);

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
          {() => (
            <Stack.Navigator
              initialRouteName={tab}
              screenOptions={withoutHeader}
            >
              {pushedScreens}
            </Stack.Navigator>
          )}
        </Tab.Screen>
      ))}
    </Tab.Navigator>
  );
}
