import {
  findFocusedRoute,
  getPathFromState,
  getStateFromPath,
  type InitialState,
} from '@react-navigation/native';

import { isTab, tabRoute, TABS_ROUTE } from './actions';
import type { NamedScreen, RouteName, SessionStage } from './types';

export const firstScreens = {
  signedOut: 'SignIn',
  signedIn: 'LocationPicker',
  inLocation: 'Home',
} as const satisfies Record<SessionStage, RouteName>;

interface Route {
  name: string;
  params?: object;
}

/**
 * A URL names only the screen on top, whichever tab it was opened in. Reading
 * one puts a first screen beneath it, so that Back works after a reload.
 */
export function createLinks(stage: SessionStage, screens: NamedScreen[]) {
  const config = {
    screens: Object.fromEntries(screens.map(({ name, path }) => [name, path])),
  };

  function stateFor({ name, params }: Route = { name: firstScreens[stage] }) {
    const route = { name, params };
    const above = (first: string) =>
      name === first
        ? { index: 0, routes: [route] }
        : { index: 1, routes: [{ name: first }, route] };
    if (stage !== 'inLocation') return above(firstScreens[stage]);

    const screen = screens.find(candidate => candidate.name === name);
    const tab = isTab(name) ? name : (screen?.tab ?? 'Home');
    const inTab = (state: { routes: Route[] }) => ({
      name: TABS_ROUTE,
      state: { routes: [{ name: tabRoute(tab), state }] },
    });
    return screen?.presentation === 'modal'
      ? { index: 1, routes: [inTab({ routes: [{ name: tab }] }), route] }
      : { routes: [inTab(above(tab))] };
  }

  return {
    stateFor,
    getStateFromPath: (path: string) =>
      stateFor(getStateFromPath(path, config)?.routes[0]),
    getPathFromState(state: InitialState) {
      const focused = findFocusedRoute(state);
      // A tab that has pushed nothing yet has no stack in the state.
      const screen = screens.find(
        ({ name }) =>
          name === focused?.name ||
          (isTab(name) && tabRoute(name) === focused?.name),
      );
      if (!screen) return '/';
      const given = Object.entries(
        (screen.name === focused?.name && focused.params) || {},
      );
      const params = Object.fromEntries(
        given.filter(([, value]) => value !== undefined),
      );
      return getPathFromState(
        { routes: [{ name: screen.name, params }] },
        config,
      );
    },
  };
}
