import { eq } from 'drizzle-orm';

import { api } from '@dispensary/domain';

import { found } from '../db/records';
import { countEntries } from '../db/schema';
import { route } from '../http/route';
import { addCounts } from './addCounts';
import { auditRecords, countRecords } from './auditRecords';
import { createAudit } from './createAudit';
import { listAuditLines, readAuditLines } from './readAuditLines';
import { abandonAudit, submitAudit } from './submitAudit';

export const auditsRoutes = [
  route(api.listAudits, (work, { query }) => auditRecords.page(work, query)),
  route(api.getAudit, (work, { params }) => auditRecords.get(work, params.id)),
  route(api.createAudit, (work, { body }) => createAudit(work, body)),
  route(api.addCounts, (work, { params, body }) =>
    addCounts(work, params.id, body.counts),
  ),
  route(api.listCounts, async (work, { params, query }) => {
    const audit = await auditRecords.get(work, params.id);
    return countRecords.page(work, query, eq(countEntries.auditId, audit.id));
  }),
  route(api.listAuditLines, async (work, { params, query }) =>
    listAuditLines(work, await auditRecords.get(work, params.id), query),
  ),
  route(api.getAuditLine, async (work, { params }) => {
    const lines = await readAuditLines(
      work,
      await auditRecords.get(work, params.id),
    );
    return found(
      lines.filter(line => line.packageId === params.packageId),
      'Audit line',
    );
  }),
  route(api.submitAudit, (work, { params, body }) =>
    submitAudit(work, params.id, body),
  ),
  route(api.abandonAudit, (work, { params, body }) =>
    abandonAudit(work, params.id, body.note),
  ),
];
