import { sumQuantities } from '../quantity';

/** How many times one request is sent before a person has to ask again. */
export const MAX_SENDS_PER_REQUEST = 3;

export interface UnansweredSend {
  sent: number;
  referenceFound: boolean;
  /** Whether the settling time has passed. */
  settled: boolean;
  regulatorBefore: number;
  regulatorNow: number;
  /** Signed movements that the regulator may have heard of since the send. */
  movements: readonly number[];
}

export type SendVerdict = 'applied' | 'wait' | 'notApplied' | 'undetermined';

/** P3: what became of a send whose answer never came. Only `notApplied` allows a resend. */
export function judgeUnansweredSend(send: UnansweredSend): SendVerdict {
  if (send.referenceFound) return 'applied';
  if (!send.settled) return 'wait';
  if (send.regulatorNow !== send.regulatorBefore) return 'undetermined';

  // +2 applied and 2 sold also leave the quantity where it was.
  const opposite = sumQuantities(
    send.movements.filter(change => change * send.sent < 0),
  );
  return Math.abs(opposite) >= Math.abs(send.sent)
    ? 'undetermined'
    : 'notApplied';
}
