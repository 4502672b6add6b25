import type { ComponentType } from 'react';

/**
 * Every screen and its parameters; each feature adds its own in `routes.ts`.
 * Parameters are strings, so that they survive in a URL.
 */
export interface RouteParams {
  Home: undefined;
}

export type RouteName = keyof RouteParams;

export const TABS = ['Home', 'Audits', 'Stock', 'Settings'] as const;
export type TabName = (typeof TABS)[number];

export type SessionStage = 'signedOut' | 'signedIn' | 'inLocation';

export interface ScreenDefinition<Props = object> {
  /** Receives the route's parameters as props. */
  component: ComponentType<Props>;
  path: string;
  /** Others who open its URL are told whom it is for. */
  access?: 'manager' | 'approver' | 'admin';
  /** `fullScreen` hides the tab bar on phones. */
  presentation?: 'modal' | 'fullScreen';
  /** The tab that a link or a reload opens it in; Home by default. */
  tab?: TabName;
  /** `signedIn` screens open with or without a location. */
  stage?: Exclude<SessionStage, 'inLocation'>;
}

type PropsOf<Params> = [Params] extends [undefined]
  ? object
  : NonNullable<Params>;

export type Screens = {
  [Name in RouteName]?: ScreenDefinition<PropsOf<RouteParams[Name]>>;
};

/** A screen's name, followed by its parameters if it needs any. */
export type Destination = {
  [Name in RouteName]: object extends PropsOf<RouteParams[Name]>
    ? [name: Name, params?: RouteParams[Name]]
    : [name: Name, params: RouteParams[Name]];
}[RouteName];

export interface NamedScreen extends ScreenDefinition {
  name: string;
}
