import { z } from 'zod';

import { accountsApi } from './accounts/api';
import { approvalsApi } from './approvals/api';
import { auditsApi } from './audits/api';
import { catalogApi } from './catalog/api';
import { endpoint } from './endpoint';
import { feedsApi } from './feeds/api';
import { importsApi } from './imports/api';
import { ledgerApi } from './ledger/api';
import { movesApi } from './moves/api';
import { regulatorApi } from './regulator/api';
import { reportsApi } from './reports/api';
import { syncApi } from './sync/api';
import { transfersApi } from './transfers/api';

/** Every endpoint, by name. */
export const api = {
  ...accountsApi,
  ...approvalsApi,
  ...auditsApi,
  ...catalogApi,
  ...feedsApi,
  ...importsApi,
  ...ledgerApi,
  ...movesApi,
  ...regulatorApi,
  ...reportsApi,
  ...syncApi,
  ...transfersApi,
  getOpenApi: endpoint({
    method: 'GET',
    path: '/openapi.json',
    summary: 'This API as an OpenAPI 3.1 document',
    access: 'public',
    response: z.object({ openapi: z.string() }),
  }),
};
