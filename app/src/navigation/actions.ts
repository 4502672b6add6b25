import {
  CommonActions,
  createNavigationContainerRef,
  type ParamListBase,
  StackActions,
} from '@react-navigation/native';
import { shallowEqual } from 'react-redux';

import { type Destination, type TabName, TABS } from './types';

export const navigationRef = createNavigationContainerRef<ParamListBase>();

/** The root stack holds this route, with any open modals above it. */
export const TABS_ROUTE = 'Tabs';

export const tabRoute = (tab: TabName) => `${tab}Tab`;

export const isTab = (name: string): name is TabName =>
  TABS.some(tab => tab === name);

const opensAboveTabs = (name: string) =>
  navigationRef.getRootState()?.routeNames.includes(name);

const isModalOpen = () => (navigationRef.getRootState()?.index ?? 0) > 0;

/** How many screens lie above this one in the current tab; -1 if it is not open. */
function depthInTab(...[name, params]: Destination) {
  const tabs = navigationRef.getRootState()?.routes[0]?.state;
  const stack = tabs?.routes[tabs.index ?? 0]?.state?.routes ?? [];
  return [...stack]
    .reverse()
    .findIndex(
      route =>
        route.name === name && shallowEqual(route.params ?? {}, params ?? {}),
    );
}

/** Opens a screen, or goes back to it if it is already open underneath. */
export function navigate(...destination: Destination) {
  const [name, params] = destination;
  if (!navigationRef.isReady()) return;
  if (opensAboveTabs(name)) {
    navigationRef.dispatch(CommonActions.navigate(name, params, { pop: true }));
    return;
  }
  if (isModalOpen()) navigationRef.dispatch(StackActions.popToTop());
  if (isTab(name)) {
    navigationRef.navigate(TABS_ROUTE, {
      screen: tabRoute(name),
      params: { screen: name, params, pop: true },
    });
    return;
  }
  const tabs = navigationRef.getRootState()?.routes[0]?.state;
  const target = tabs?.routes[tabs.index ?? 0]?.state?.key;
  const depth = depthInTab(...destination);
  if (depth === 0) return;
  navigationRef.dispatch({
    ...(depth > 0 ? StackActions.pop(depth) : StackActions.push(name, params)),
    target,
  });
}

/** Opens a screen in place of the current one, which Back then skips. */
export function replace(...destination: Destination) {
  const current = navigationRef.isReady() && navigationRef.getCurrentRoute();
  if (current && !isTab(current.name)) goBack();
  navigate(...destination);
}

export function goBack() {
  if (navigationRef.isReady()) navigationRef.dispatch(StackActions.pop());
}

/** Where the navigator opens the next time that it mounts. */
export const start: {
  hasReadUrl: boolean;
  route?: { name: string; params?: object };
} = { hasReadUrl: false };

/** Call before signing in or picking a location, to land on another screen than the first. */
export function continueAt(...[name, params]: Destination) {
  start.route = { name, params };
}
