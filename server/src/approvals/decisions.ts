import { and, eq } from 'drizzle-orm';

import {
  alreadyDecided,
  approvalProblem,
  changedSinceSeen,
  type DecisionProblem,
  type Discrepancy,
  hasConflict,
  hasOpenNotice,
  indexById,
  type NoticeOutcome,
  type Package,
  rulesAt,
  standingCounts,
  withApproval,
  withChosenCount,
  withNoticeClosed,
  withRejection,
} from '@dispensary/domain';

import { anyOf } from '../db/bulk';
import { found } from '../db/records';
import { discrepancies } from '../db/schema';
import { together } from '../db/together';
import { readPackagesById } from '../ledger/readPackages';
import { queuePushes } from '../regulator/queue';
import type { Work } from '../work';
import { discrepancyRecords } from './discrepancyRecords';
import { withRecount } from './recounts';
import { readRules } from './rules';
import { saveDiscrepancies } from './saveDiscrepancies';
import { signatureOf } from './signature';

/** By id, the record as it now is, or why it was refused. Unknown ids are left out. */
export type Outcomes = Map<string, Discrepancy | DecisionProblem>;

interface Action {
  /** What becomes of one discrepancy. */
  decide(discrepancy: Discrepancy): Discrepancy | DecisionProblem;
  recount?: boolean;
  push?: boolean;
  stock?: Map<string, Package>;
}

/** Acts on discrepancies one location at a time. A refused one does not stop the others. */
async function actOn(
  work: Work,
  ids: readonly string[],
  prepare: (
    locationId: string,
    stored: Discrepancy[],
  ) => Action | Promise<Action>,
) {
  const selected = anyOf(discrepancies.id, ids);
  const places = await work.tx
    .selectDistinct({ id: discrepancies.locationId })
    .from(discrepancies)
    .where(selected)
    .orderBy(discrepancies.locationId);
  const outcomes: Outcomes = new Map();

  for (const { id: locationId } of places) {
    await work.lock(locationId);
    const stored = await discrepancyRecords.where(
      work,
      and(selected, eq(discrepancies.locationId, locationId)),
    );
    const { decide, recount, push, stock } = await prepare(locationId, stored);
    const changed = stored.flatMap(discrepancy => {
      const outcome = decide(discrepancy);
      outcomes.set(discrepancy.id, outcome);
      return 'code' in outcome ? [] : outcome;
    });
    const saved = await saveDiscrepancies(
      work,
      locationId,
      stored,
      recount ? await withRecount(work, locationId, changed) : changed,
      { stock },
    );
    const approvedIds = saved
      .filter(({ status }) => status === 'approved')
      .map(({ id }) => id);
    const queued = push ? await queuePushes(work, locationId, approvedIds) : [];
    for (const discrepancy of [...saved, ...queued])
      outcomes.set(discrepancy.id, discrepancy);
  }
  return outcomes;
}

export const approveDiscrepancies = (
  work: Work,
  ids: readonly string[],
  {
    push,
    seenDeltas,
  }: { push?: boolean; seenDeltas?: Record<string, number | undefined> } = {},
) =>
  actOn(work, ids, async (locationId, stored) => {
    const packageIds = stored.map(({ packageId }) => packageId);
    const [allRules, held] = await together(
      readRules(work),
      readPackagesById(work, locationId, packageIds),
    );
    const rules = rulesAt(allRules, locationId);
    const stock = indexById(held);
    return {
      stock,
      push: push || rules.pushRequired,
      decide: discrepancy =>
        alreadyDecided(discrepancy) ??
        approvalProblem(
          discrepancy,
          found([stock.get(discrepancy.packageId)], 'Package').quantity,
          work.actor.id,
          rules,
        ) ??
        changedSinceSeen(discrepancy, seenDeltas?.[discrepancy.id]) ??
        withApproval(discrepancy, signatureOf(work), rules),
    };
  });

export const rejectDiscrepancies = (
  work: Work,
  ids: readonly string[],
  { comment, recount }: { comment: string; recount?: boolean },
) =>
  actOn(work, ids, () => ({
    recount,
    decide: discrepancy =>
      alreadyDecided(discrepancy) ??
      withRejection(discrepancy, comment, signatureOf(work)),
  }));

export const requestRecount = (work: Work, ids: readonly string[]) =>
  actOn(work, ids, () => ({
    recount: true,
    decide: discrepancy => discrepancy,
  }));

export const chooseCount = (work: Work, id: string, countId: string) =>
  actOn(work, [id], () => ({
    decide(discrepancy) {
      const chosen = standingCounts(discrepancy).find(
        count => count.countId === countId,
      );
      return (
        alreadyDecided(discrepancy) ??
        (chosen && hasConflict(discrepancy)
          ? withChosenCount(discrepancy, chosen, signatureOf(work))
          : {
              code: 'no_such_choice',
              message: 'That count is not one to choose from.',
            })
      );
    },
  }));

export const closeNotices = (
  work: Work,
  ids: readonly string[],
  { outcome, note }: { outcome: NoticeOutcome; note: string },
) =>
  actOn(work, ids, () => ({
    decide: discrepancy =>
      hasOpenNotice(discrepancy)
        ? withNoticeClosed(discrepancy, outcome, note, signatureOf(work))
        : { code: 'no_open_notice', message: 'This has no open alert.' },
  }));
