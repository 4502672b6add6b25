export { continueAt, goBack, navigate, replace } from './actions';
export type {
  Destination,
  RouteName,
  RouteParams,
  Screens,
  SessionStage,
} from './types';
