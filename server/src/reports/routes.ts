import { api, type ReportFormat } from '@dispensary/domain';

import type { Actor } from '../auth/actor';
import { route, routeWithoutTransaction } from '../http/route';
import type { Services } from '../services';
import { transact, type Work } from '../work';
import { adjustmentReport } from './adjustmentReport';
import { auditReport } from './auditReport';
import { comparisonReport } from './comparisonReport';
import { listLosses, readInsights } from './insights';
import { packageReport } from './packageReport';
import { renderReport, type Report } from './render';
import { stockReport } from './stockReport';

interface ReportCall {
  services: Services;
  actor: Actor;
  query: { format: ReportFormat };
}

/** The file is drawn after the transaction has given its connection back. */
const answerWith = async (
  { services, actor, query }: ReportCall,
  read: (work: Work) => Promise<Report>,
) =>
  renderReport(
    await transact(services, actor, read, { readOnly: true }),
    query.format,
  );

export const reportsRoutes = [
  routeWithoutTransaction(api.getAuditReport, call =>
    answerWith(call, work => auditReport(work, call.params.id)),
  ),
  routeWithoutTransaction(api.getPackageReport, call =>
    answerWith(call, work => packageReport(work, call.params.id)),
  ),
  routeWithoutTransaction(api.getStockReport, call =>
    answerWith(call, work =>
      stockReport(work, call.query.locationId, call.query.date),
    ),
  ),
  routeWithoutTransaction(api.getAdjustmentReport, call =>
    answerWith(call, work =>
      adjustmentReport(work, call.query.locationId, call.query),
    ),
  ),
  routeWithoutTransaction(
    api.getComparisonReport,
    async ({ services, actor, query }) =>
      renderReport(
        await comparisonReport(services, actor, query.locationId),
        query.format,
      ),
  ),
  route(api.getInsights, (work, { query }) => readInsights(work, query)),
  route(api.listLosses, (work, { query }) => listLosses(work, query)),
];
