import { api } from '@dispensary/domain';

import { route } from '../http/route';
import { readChanges } from './readChanges';

export const syncRoutes = [
  route(api.getChanges, (work, { query }) =>
    readChanges(work, query.locationId, query.since),
  ),
];
