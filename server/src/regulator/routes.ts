import type { Route } from '../http/route';

export const regulatorRoutes: Route[] = [];
