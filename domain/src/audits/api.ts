import { z } from 'zod';

import { endpoint, readEndpoints } from '../endpoint';
import { batchOf, idSchema, pageOf, pageQuerySchema } from '../fields';
import { unitOfMeasureSchema } from '../quantity';
import { auditLineSchema, auditSchema, countEntrySchema } from './records';
import {
  abandonmentSchema,
  newAuditSchema,
  newCountSchema,
  submissionSchema,
} from './requests';

/** A line that names its package, which may since have left the location. */
export const listedLineSchema = auditLineSchema.extend({
  /** Null, like `state`, in a blind audit until the caller has finished counting. */
  expectedQty: z.number().nullable(),
  state: auditLineSchema.shape.state.nullable(),
  tag: z.string().nullable(),
  productName: z.string().nullable(),
  unitOfMeasure: unitOfMeasureSchema.nullable(),
  unitCost: z.number().nullable(),
});
export type ListedLine = z.infer<typeof listedLineSchema>;

const audits = readEndpoints('/audits', 'audits', auditSchema);

export const auditsApi = {
  listAudits: audits.list,
  getAudit: audits.get,
  createAudit: endpoint({
    method: 'POST',
    path: '/audits',
    summary: 'Start an audit of a location, room, category or chosen packages',
    access: 'member',
    body: newAuditSchema,
    response: auditSchema,
  }),
  addCounts: endpoint({
    method: 'POST',
    path: '/audits/:id/counts',
    summary: 'Add scans, totals and decisions to an audit',
    access: 'member',
    body: z.object({ counts: batchOf(newCountSchema) }),
    response: z.object({
      /** A follow-up audit's id, if this one was already closed. */
      auditId: idSchema,
      added: z.number(),
      repeated: z.number(),
    }),
  }),
  listCounts: endpoint({
    method: 'GET',
    path: '/audits/:id/counts',
    summary: 'List every entry of an audit, withdrawn ones included',
    access: 'member',
    query: pageQuerySchema,
    response: pageOf(countEntrySchema),
  }),
  listAuditLines: endpoint({
    method: 'GET',
    path: '/audits/:id/lines',
    summary: 'List the lines of an audit',
    access: 'member',
    query: pageQuerySchema.extend({
      /** Also list packages that nobody scanned. */
      include: z.literal('uncounted', 'must be uncounted').optional(),
    }),
    response: pageOf(listedLineSchema),
  }),
  getAuditLine: endpoint({
    method: 'GET',
    path: '/audits/:id/lines/:packageId',
    summary: "Get one package's line of an audit",
    access: 'member',
    response: listedLineSchema,
  }),
  submitAudit: endpoint({
    method: 'POST',
    path: '/audits/:id/submit',
    summary: 'Submit an audit; 409 while a reason or choice is owed',
    access: 'member',
    body: submissionSchema,
    response: auditSchema,
  }),
  abandonAudit: endpoint({
    method: 'POST',
    path: '/audits/:id/abandon',
    summary: 'Close an audit without using its counts; it stays on record',
    access: 'member',
    body: abandonmentSchema,
    response: auditSchema,
  }),
};
