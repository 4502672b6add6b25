import type { Route } from '../http/route';

export const auditsRoutes: Route[] = [];
