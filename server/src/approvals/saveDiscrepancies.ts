import {
  type Discrepancy,
  discrepancySchema,
  indexById,
  type Package,
  REASON_LABELS,
  SYSTEM,
  unique,
} from '@dispensary/domain';

import { completeDecidedAudits } from '../audits/completion';
import { systemActor } from '../auth/actor';
import { insertMany, updateMany } from '../db/bulk';
import { discrepancies } from '../db/schema';
import { together } from '../db/together';
import { postEntries, type Posting } from '../ledger/postEntries';
import type { Work } from '../work';
import { ignoreRejectedCounts } from './submittedCounts';

const FIELDS = discrepancySchema.keyof().options;

interface Edit {
  was: Discrepancy;
  now: Discrepancy;
}

async function writeChangedFields({ tx }: Work, edits: Edit[]) {
  const fields = FIELDS.filter(
    field =>
      field === 'version' ||
      edits.some(({ was, now }) => was[field] !== now[field]),
  );
  return updateMany(
    tx,
    discrepancies,
    edits.map(({ now }) => now),
    fields,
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

interface Posted {
  /** Posted together with the adjustments (A3). */
  movements?: readonly Posting[];
  /** The packages concerned, as read under the lock. */
  stock?: ReadonlyMap<string, Package>;
}

/**
 * Stores what the rules made of the `stored` discrepancies, with all that
 * follows from it: adjustments in the ledger, ignored counts, completed audits.
 */
export async function saveDiscrepancies(
  work: Work,
  locationId: string,
  stored: readonly Discrepancy[],
  changed: readonly Discrepancy[],
  { movements = [], stock }: Posted = {},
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
  await together(
    // Gains go first and losses last, so that no balance dips below zero on the way.
    postEntries(
      work,
      locationId,
      [
        ...adjustments.filter(({ change }) => change > 0),
        ...movements,
        ...adjustments.filter(({ change }) => change < 0),
      ],
      stock,
    ),
    writeChangedFields(
      work,
      saved.flatMap(now => {
        const was = before.get(now.id);
        return was ? { was, now } : [];
      }),
    ),
  );
  // A replaced discrepancy must close before its package gets another pending one.
  await insertMany(
    work.tx,
    discrepancies,
    saved.filter(({ id }) => !before.has(id)),
  );
  await ignoreRejectedCounts(work, locationId, saved);
  work.publish(locationId, { discrepancies: saved });

  const auditIds = unique(
    decided.flatMap(({ id, auditId }) => (before.has(id) && auditId) || []),
  );
  if (auditIds.length > 0)
    await completeDecidedAudits(work, locationId, auditIds);
  return saved;
}
