import { useState } from 'react';

import { api, type Discrepancy } from '@dispensary/domain';

import { toast } from '@/components';
import { useApiQuery, useConnection } from '@/data';

import { type Decision, DECISIONS } from '../decisions';
import { awaitsSecondApprover, useSendDecision } from './useSendDecision';

/** A decided row gives its place to the next, which the second half of a double tap must not hit. */
const DOUBLE_TAP_MS = 400;

export interface Review {
  decision: Decision;
  rows: readonly Discrepancy[];
}

/** The state of deciding, shared by every button of one screen. */
export function useDecider() {
  const send = useSendDecision();
  const { offlineReason } = useConnection();
  const pushRequired = useApiQuery(api.getApprovalRules).data?.pushRequired;
  const hasNoRegulator = useApiQuery(api.getRegulator).data?.address === null;
  const [running, setRunning] = useState<{ id: string; decision: Decision }>();
  const [refusal, setRefusal] = useState<{ id: string; message: string }>();
  const [review, setReview] = useState<Review>();

  async function decide(decision: Decision, row: Discrepancy) {
    setRefusal(undefined);
    if (decision === 'reject') return setReview({ decision, rows: [row] });

    setRunning({ id: row.id, decision });
    const pause = new Promise<void>(resolve =>
      setTimeout(resolve, DOUBLE_TAP_MS),
    );
    const answer = await send(decision, [row]);
    const result = answer.data?.results[0];
    const error = answer.error ?? result?.error;
    const isPushed =
      decision === 'push' ||
      (decision === 'approveAndPush' && result?.status === 'approved');
    if (!error && isPushed && hasNoRegulator) {
      toast('Approved, but not pushed: Metrc is not connected', {
        tone: 'warning',
      });
    } else if (!error) {
      const done = awaitsSecondApprover(decision, result)
        ? 'Waiting for a second approver'
        : DECISIONS[decision].done;
      toast(`${done}: ${row.productName}`, { tone: 'success' });
    } else if (error.code === 'already_decided') {
      // Its row has gone, so there is nowhere to say this inline.
      toast(error.message, { tone: 'warning' });
    } else {
      setRefusal({ id: row.id, message: error.message });
    }
    await pause;
    setRunning(undefined);
  }

  /** Where every approval is pushed, a plain "Approve" would mislead. */
  const offered = (decisions: readonly Decision[]) =>
    decisions.filter(decision => !(pushRequired && decision === 'approve'));

  return {
    decide,
    offered,
    running,
    refusal,
    review,
    setReview,
    offlineReason,
  };
}

export type Decider = ReturnType<typeof useDecider>;
