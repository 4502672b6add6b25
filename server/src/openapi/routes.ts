import { api } from '@dispensary/domain';

import { routeWithoutTransaction } from '../http/route';

export const openApiRoutes = [
  routeWithoutTransaction(
    api.getOpenApi,
    async () => (await import('./document')).openApiDocument,
  ),
];
