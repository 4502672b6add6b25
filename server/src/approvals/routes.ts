import { api, type DecisionResult, unique } from '@dispensary/domain';

import { conflict, notFound } from '../http/errors';
import { route } from '../http/route';
import {
  approveDiscrepancies,
  chooseCount,
  closeNotices,
  type Outcomes,
  rejectDiscrepancies,
  requestRecount,
} from './decisions';
import { discrepancyRecords, listDiscrepancies } from './discrepancyRecords';
import { getEvidence, listLikelyCauses } from './evidence';
import { dateImport } from './importedChanges';
import { listRuleChanges, previewRules, readRules, updateRules } from './rules';

function recordOf(id: string, outcomes: Outcomes) {
  const outcome = outcomes.get(id);
  if (!outcome) throw notFound('Discrepancy');
  if ('code' in outcome) throw conflict(outcome.code, outcome.message);
  return outcome;
}

function resultsOf(ids: string[], outcomes: Outcomes) {
  const unknown = notFound('Discrepancy').body;
  return {
    results: unique(ids).map((id): DecisionResult => {
      const outcome = outcomes.get(id) ?? unknown;
      return 'code' in outcome
        ? { id, status: null, error: outcome }
        : { id, status: outcome.status, error: null };
    }),
  };
}

export const approvalsRoutes = [
  route(api.listDiscrepancies, (work, { query }) =>
    listDiscrepancies(work, query),
  ),
  route(api.getDiscrepancy, (work, { params }) =>
    discrepancyRecords.get(work, params.id),
  ),
  route(api.getDiscrepancyEvidence, (work, { params }) =>
    getEvidence(work, params.id),
  ),
  route(api.listLikelyCauses, (work, { query }) =>
    listLikelyCauses(work, query.locationId),
  ),

  route(
    api.approveDiscrepancy,
    async (work, { params: { id }, body: { push, seenDelta } }) =>
      recordOf(
        id,
        await approveDiscrepancies(work, [id], {
          push,
          seenDeltas: { [id]: seenDelta },
        }),
      ),
  ),
  route(api.rejectDiscrepancy, async (work, { params: { id }, body }) =>
    recordOf(id, await rejectDiscrepancies(work, [id], body)),
  ),
  route(api.chooseCount, async (work, { params: { id }, body }) =>
    recordOf(id, await chooseCount(work, id, body.countId)),
  ),
  route(api.dateImport, (work, { params, body }) =>
    dateImport(work, params.id, body.beforeCount),
  ),

  route(api.approveDiscrepancies, async (work, { body }) =>
    resultsOf(body.ids, await approveDiscrepancies(work, body.ids, body)),
  ),
  route(api.rejectDiscrepancies, async (work, { body }) =>
    resultsOf(body.ids, await rejectDiscrepancies(work, body.ids, body)),
  ),
  route(api.requestRecount, async (work, { body }) =>
    resultsOf(body.ids, await requestRecount(work, body.ids)),
  ),
  route(api.closeNotices, async (work, { body }) =>
    resultsOf(body.ids, await closeNotices(work, body.ids, body)),
  ),

  route(api.getApprovalRules, readRules),
  route(api.updateApprovalRules, (work, { body }) => updateRules(work, body)),
  route(api.previewApprovalRules, (work, { body }) => previewRules(work, body)),
  route(api.listRuleChanges, (work, { query }) => listRuleChanges(work, query)),
];
