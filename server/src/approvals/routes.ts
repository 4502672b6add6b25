import type { Route } from '../http/route';

export const approvalsRoutes: Route[] = [];
