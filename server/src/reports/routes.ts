import type { Route } from '../http/route';

export const reportsRoutes: Route[] = [];
