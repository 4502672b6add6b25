import { and, eq, notExists } from 'drizzle-orm';

import {
  type Discrepancy,
  discrepancySchema,
  indexById,
  REASON_LABELS,
  rejectedCountIds,
  SYSTEM,
  unique,
} from '@dispensary/domain';

import { completeDecidedAudits } from '../audits/completion';
import { systemActor } from '../auth/actor';
import { anyOf, insertMany, updateMany } from '../db/bulk';
import { discrepancies, submittedCounts } from '../db/schema';
import { postEntries, type Posting } from '../ledger/postEntries';
import type { Work } from '../work';

const FIELDS = discrepancySchema.keyof().options;

interface Edit {
  was: Discrepancy;
  now: Discrepancy;
}

function writeChangedFields({ tx }: Work, edits: Edit[]) {
  const fields = FIELDS.filter(field =>
    edits.some(({ was, now }) => was[field] !== now[field]),
  );
  return updateMany(
    tx,
    discrepancies,
    edits.map(({ now }) => ({
      ...Object.fromEntries(fields.map(field => [field, now[field]])),
      id: now.id,
      version: now.version,
    })),
  );
}

async function markRejectedCounts({ tx }: Work, saved: Discrepancy[]) {
  const ids = saved.flatMap(rejectedCountIds);
  if (ids.length === 0) return;
  const packageIds = saved.map(({ packageId }) => packageId);
  // A count stays in force while an earlier difference of its own is approved.
  const approved = tx
    .select({ id: discrepancies.id })
    .from(discrepancies)
    .where(
      and(
        eq(discrepancies.packageId, submittedCounts.packageId),
        eq(discrepancies.countId, submittedCounts.id),
        eq(discrepancies.status, 'approved'),
      ),
    );
  await tx
    .update(submittedCounts)
    .set({ rejected: true })
    .where(
      and(
        anyOf(submittedCounts.packageId, packageIds),
        anyOf(submittedCounts.id, ids),
        notExists(approved),
      ),
    );
}

const adjustmentFor = (work: Work, approved: Discrepancy) =>
  ({
    packageId: approved.packageId,
    kind: 'adjustment',
    change: approved.delta,
    causeId: approved.id,
    note: [REASON_LABELS[approved.reason], approved.note]
      .filter(Boolean)
      .join(': '),
    actor:
      approved.decidedBy === SYSTEM
        ? systemActor(work.actor.orgId)
        : work.actor,
  }) satisfies Posting;

/**
 * Stores what the rules made of the `stored` discrepancies, with all that
 * follows from it: adjustments in the ledger, ignored counts, completed audits.
 * `movements` are posted together with the adjustments (A3).
 */
export async function saveDiscrepancies(
  work: Work,
  locationId: string,
  stored: readonly Discrepancy[],
  changed: readonly Discrepancy[],
  movements: readonly Posting[] = [],
) {
  const version = await work.lock(locationId);
  const before = indexById(stored);
  const saved = changed.map(discrepancy => ({ ...discrepancy, version }));
  const decided = saved.filter(
    ({ id, status }) => status !== (before.get(id)?.status ?? 'pending'),
  );

  const adjustments = decided
    .filter(({ status }) => status === 'approved')
    .map(approved => adjustmentFor(work, approved));
  // Gains go first and losses last, so that no balance dips below zero on the way.
  await postEntries(work, locationId, [
    ...adjustments.filter(({ change }) => change > 0),
    ...movements,
    ...adjustments.filter(({ change }) => change < 0),
  ]);
  if (saved.length === 0) return saved;

  // A replaced discrepancy must close before its package gets another pending one.
  await writeChangedFields(
    work,
    saved.flatMap(now => {
      const was = before.get(now.id);
      return was ? { was, now } : [];
    }),
  );
  await insertMany(
    work.tx,
    discrepancies,
    saved.filter(({ id }) => !before.has(id)),
  );
  await markRejectedCounts(work, saved);
  work.publish(locationId, { discrepancies: saved });

  const auditIds = unique(
    decided.flatMap(({ id, auditId }) => (before.has(id) && auditId) || []),
  );
  if (auditIds.length > 0)
    await completeDecidedAudits(work, locationId, auditIds);
  return saved;
}
