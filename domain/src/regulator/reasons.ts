import type { Reason } from '../approvals/records';
import type { ReasonMapping } from './records';

// Best match first. States word their lists differently.
const WORDINGS: Record<Reason, RegExp[]> = {
  damaged: [/damage/i, /spoil/i],
  theft: [/theft/i, /stolen/i],
  miscount: [/incorrect quantity/i, /miscount/i, /audit/i, /entry error/i],
  sample: [/trade sample/i, /sample/i],
  other: [/^other/i],
};

/**
 * P2: our reasons as names from a licence's own list: an admin's choice, or
 * else a match by wording. The state reads these, so a reason with no plain
 * counterpart, or whose choice has left the list, stays null.
 */
export function effectiveReasonMapping(
  available: readonly string[],
  chosen?: ReasonMapping,
): ReasonMapping {
  function nameFor(reason: Reason) {
    const matches = chosen?.[reason]
      ? available.filter(name => name === chosen[reason])
      : WORDINGS[reason].flatMap(wording =>
          available.filter(name => wording.test(name)),
        );
    return matches[0] ?? null;
  }
  return {
    damaged: nameFor('damaged'),
    theft: nameFor('theft'),
    miscount: nameFor('miscount'),
    sample: nameFor('sample'),
    other: nameFor('other'),
  };
}
