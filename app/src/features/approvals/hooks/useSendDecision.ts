import { api, type DecisionResult, type Discrepancy } from '@dispensary/domain';

import { type Result, useApiMutation, useLocation } from '@/data';

import type { Decision } from '../decisions';

export type RowResult = Pick<DecisionResult, 'id' | 'error'> &
  Partial<DecisionResult>;

export const awaitsSecondApprover = (decision: Decision, result?: RowResult) =>
  decision !== 'recount' && result?.status === 'pending';

/** Sends one decision for any number of discrepancies, and gives a result for each. */
export function useSendDecision() {
  const locationId = useLocation().id;
  const approve = useApiMutation(api.approveDiscrepancies);
  const reject = useApiMutation(api.rejectDiscrepancies);
  const recount = useApiMutation(api.requestRecount);
  const push = useApiMutation(api.pushDiscrepancies);

  return (
    decision: Decision,
    rows: readonly Discrepancy[],
    rejection: { comment: string; recount?: boolean } = { comment: '' },
  ): Promise<Result<{ results: RowResult[] }>> => {
    const ids = rows.map(row => row.id);
    switch (decision) {
      case 'approve':
      case 'approveAndPush': {
        const seenDeltas = Object.fromEntries(
          rows.map(row => [row.id, row.delta]),
        );
        return approve.run({
          body: { ids, seenDeltas, push: decision === 'approveAndPush' },
        });
      }
      case 'reject':
        return reject.run({ body: { ids, ...rejection } });
      case 'recount':
        return recount.run({ body: { ids } });
      case 'push':
        return push.run({ body: { locationId, ids } });
    }
  };
}
