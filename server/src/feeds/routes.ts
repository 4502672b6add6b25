import type { Route } from '../http/route';

export const feedsRoutes: Route[] = [];
