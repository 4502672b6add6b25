import { z } from 'zod';

import { endpoint, readEndpoints } from '../endpoint';
import {
  batchOf,
  flagSchema,
  idSchema,
  listQuerySchema,
  locationQuerySchema,
  noteSchema,
  pageOf,
  pageQuerySchema,
} from '../fields';
import { ledgerEntrySchema } from '../ledger/records';
import { likelyCauseSchema } from './causes';
import { rulesOutcomeSchema } from './preview';
import {
  discrepancySchema,
  discrepancyStatusSchema,
  noticeOutcomeSchema,
} from './records';
import {
  approvalRulesSchema,
  ruleChangeSchema,
  rulesEditSchema,
} from './settings';

const optionSchema = z.boolean('must be true or false').optional();
const approvalSchema = z.object({ push: optionSchema });
export const rejectionSchema = z.object({
  comment: noteSchema.min(1, 'is required'),
  recount: optionSchema,
});
const selectionSchema = z.object({
  ids: batchOf(idSchema).min(1, 'must have at least 1 item'),
});

const decisionResultSchema = z.object({
  id: idSchema,
  /** Null when the row was refused. */
  status: discrepancyStatusSchema.nullable(),
  error: z.object({ code: z.string(), message: z.string() }).nullable(),
});
export type DecisionResult = z.infer<typeof decisionResultSchema>;
const resultsSchema = z.object({ results: z.array(decisionResultSchema) });

const discrepancies = readEndpoints(
  '/discrepancies',
  'discrepancies',
  discrepancySchema,
);

export const approvalsApi = {
  listDiscrepancies: endpoint({
    ...discrepancies.list,
    query: listQuerySchema.extend({
      status: discrepancyStatusSchema.optional(),
      auditId: idSchema.optional(),
      transferId: idSchema.optional(),
      packageId: idSchema.optional(),
    }),
  }),
  getDiscrepancy: discrepancies.get,
  getDiscrepancyEvidence: endpoint({
    method: 'GET',
    path: '/discrepancies/:id/evidence',
    summary:
      "A discrepancy's likely causes, its reversals and the ledger entries around it",
    access: 'member',
    response: z.object({
      causes: z.array(likelyCauseSchema),
      reversals: z.array(discrepancySchema),
      entries: z.array(ledgerEntrySchema),
    }),
  }),
  listLikelyCauses: endpoint({
    method: 'GET',
    path: '/likely-causes',
    summary:
      'The title of the likeliest cause of each pending discrepancy that has one, by id',
    access: 'approver',
    query: locationQuerySchema,
    response: z.object({ titles: z.record(z.string(), z.string()) }),
  }),
  approveDiscrepancy: endpoint({
    method: 'POST',
    path: '/discrepancies/:id/approve',
    summary: 'Approve a discrepancy, and optionally push it',
    access: 'approver',
    body: approvalSchema.extend({
      /** The delta that the approver saw. If it has changed since, nothing is approved. */
      seenDelta: z.number('must be a number').optional(),
    }),
    response: discrepancySchema,
  }),
  rejectDiscrepancy: endpoint({
    method: 'POST',
    path: '/discrepancies/:id/reject',
    summary: 'Reject a discrepancy, and optionally ask for a recount',
    access: 'approver',
    body: rejectionSchema,
    response: discrepancySchema,
  }),
  chooseCount: endpoint({
    method: 'POST',
    path: '/discrepancies/:id/choose',
    summary: 'Choose which of the counts that disagree stands',
    access: 'approver',
    body: z.object({ countId: idSchema }),
    response: discrepancySchema,
  }),
  dateImport: endpoint({
    method: 'POST',
    path: '/discrepancies/:id/date-import',
    summary: "Say whether a later import's change happened before the count",
    access: 'approver',
    body: z.object({ beforeCount: flagSchema }),
    response: discrepancySchema,
  }),
  approveDiscrepancies: endpoint({
    method: 'POST',
    path: '/discrepancies/approve',
    summary: 'Approve many discrepancies, with a result for each',
    access: 'approver',
    body: selectionSchema.extend({
      ...approvalSchema.shape,
      seenDeltas: z.record(idSchema, z.number('must be a number')).optional(),
    }),
    response: resultsSchema,
  }),
  rejectDiscrepancies: endpoint({
    method: 'POST',
    path: '/discrepancies/reject',
    summary: 'Reject many discrepancies, with a result for each',
    access: 'approver',
    body: selectionSchema.extend(rejectionSchema.shape),
    response: resultsSchema,
  }),
  requestRecount: endpoint({
    method: 'POST',
    path: '/discrepancies/recount',
    summary: "Open an audit of these discrepancies' packages",
    access: 'approver',
    body: selectionSchema,
    response: resultsSchema,
  }),
  closeNotices: endpoint({
    method: 'POST',
    path: '/discrepancies/close-notices',
    summary: 'Record that notice was given, or was not needed',
    access: 'approver',
    body: selectionSchema.extend({
      outcome: noticeOutcomeSchema,
      note: noteSchema.default(''),
    }),
    response: resultsSchema,
  }),
  getApprovalRules: endpoint({
    method: 'GET',
    path: '/approval-rules',
    summary: "The organization's approval rules",
    access: 'member',
    response: approvalRulesSchema,
  }),
  updateApprovalRules: endpoint({
    method: 'PATCH',
    path: '/approval-rules',
    summary: 'Change the approval rules, on the record',
    access: 'admin',
    body: rulesEditSchema,
    response: approvalRulesSchema,
  }),
  previewApprovalRules: endpoint({
    method: 'POST',
    path: '/approval-rules/preview',
    summary:
      'What the current and the changed rules would have done over the last 30 days',
    access: 'admin',
    body: rulesEditSchema,
    response: z.object({
      current: rulesOutcomeSchema,
      proposed: rulesOutcomeSchema,
    }),
  }),
  listRuleChanges: endpoint({
    method: 'GET',
    path: '/approval-rules/changes',
    summary: 'Changes to the approval rules, newest first',
    access: 'admin',
    query: pageQuerySchema,
    response: pageOf(ruleChangeSchema),
  }),
};
