import { and, eq, type SQL } from 'drizzle-orm';

import {
  type api,
  type FeedMovement,
  type ParsedBodyOf,
  unique,
} from '@dispensary/domain';

import { anyOf, updateMany } from '../db/bulk';
import { movements } from '../db/schema';
import type { Work } from '../work';
import {
  movementRecords,
  readFedPackages,
  settleMovements,
  tallyMovements,
} from './settleMovements';

type Selection = ParsedBodyOf<typeof api.retryMovements>;

export const needingAttention = (locationId: string, filter?: SQL) =>
  and(
    eq(movements.locationId, locationId),
    eq(movements.status, 'needsAttention'),
    filter,
  );

export const readKept = (work: Work, locationId: string, filter?: SQL) =>
  movementRecords.where(work, needingAttention(locationId, filter));

export const saveKept = (work: Work, settled: FeedMovement[]) =>
  updateMany(
    work.tx,
    movements,
    settled.map(({ id, status, reason }) => {
      const resolved = status !== 'needsAttention';
      return {
        id,
        status,
        reason,
        resolvedBy: resolved ? work.actor.id : null,
        resolvedAt: resolved ? work.now : null,
      };
    }),
  );

/** Tries kept movements again, on the book as it is now. */
export async function retryKept(
  work: Work,
  locationId: string,
  kept: FeedMovement[],
) {
  if (kept.length === 0) return [];
  const targets = await readFedPackages(work, locationId, kept);
  const settled = await settleMovements(work, locationId, kept, targets);
  await saveKept(work, settled);
  return settled;
}

async function readSelected(work: Work, { locationId, ids }: Selection) {
  await work.lock(locationId);
  return readKept(work, locationId, anyOf(movements.id, ids));
}

export async function retryMovements(work: Work, selection: Selection) {
  const kept = await readSelected(work, selection);
  const settled = await retryKept(work, selection.locationId, kept);
  return tallyMovements(settled, unique(selection.ids).length - kept.length);
}

export async function dismissMovements(work: Work, selection: Selection) {
  const kept = await readSelected(work, selection);
  await saveKept(
    work,
    kept.map(movement => ({ ...movement, status: 'dismissed' })),
  );
  return { dismissed: kept.length };
}
