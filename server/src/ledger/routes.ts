import { api } from '@dispensary/domain';

import { route } from '../http/route';
import { pageHistory } from './history';

export const ledgerRoutes = [
  route(api.getPackageHistory, (work, { params, query }) =>
    pageHistory(work, params.id, query),
  ),
];
