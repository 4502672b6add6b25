import { accountsRoutes } from './accounts/routes';
import { approvalsRoutes } from './approvals/routes';
import { auditsRoutes } from './audits/routes';
import { authRoutes } from './auth/routes';
import { catalogRoutes } from './catalog/routes';
import { feedsRoutes } from './feeds/routes';
import { importsRoutes } from './imports/routes';
import { ledgerRoutes } from './ledger/routes';
import { movesRoutes } from './moves/routes';
import { openApiRoutes } from './openapi/routes';
import { regulatorRoutes } from './regulator/routes';
import { reportsRoutes } from './reports/routes';
import { syncRoutes } from './sync/routes';
import { transfersRoutes } from './transfers/routes';

export const routes = [
  ...accountsRoutes,
  ...approvalsRoutes,
  ...auditsRoutes,
  ...authRoutes,
  ...catalogRoutes,
  ...feedsRoutes,
  ...importsRoutes,
  ...ledgerRoutes,
  ...movesRoutes,
  ...openApiRoutes,
  ...regulatorRoutes,
  ...reportsRoutes,
  ...syncRoutes,
  ...transfersRoutes,
];
