import { randomUUID } from 'node:crypto';

import { type SQL, sql } from 'drizzle-orm';

import type { PushAttempt } from '@dispensary/domain';

import { anyOf } from '../../db/bulk';
import type { Db } from '../../db/connect';
import { pushAttempts } from '../../db/schema';
import { attemptRecords } from '../attempts';

export const LEASE_MS = 10_000;

export const fromNow = (ms: number) => new Date(Date.now() + ms).toISOString();

/** Attempts of one location, requester and state, which one worker holds. */
export interface Claim {
  lease: string;
  orgId: string;
  locationId: string;
  requestedBy: string;
  state: PushAttempt['state'];
  attempts: PushAttempt[];
}

const unlocked = (columns: SQL, filter: SQL, limit: number | null = null) =>
  sql`select ${columns} from push_attempts where state in ('queued', 'sent') and ${filter}
    order by sequence limit ${limit} for update skip locked`;

export async function claimAttempts(
  db: Db,
  limit: number,
  busyLocationIds: string[],
): Promise<Claim | undefined> {
  // P4: only the oldest open attempt of a package can run.
  const ready = sql`due_at <= ${fromNow(0)} and not ${anyOf(pushAttempts.locationId, busyLocationIds)}
    and not exists (
      select from push_attempts earlier
      where earlier.package_id = push_attempts.package_id
        and earlier.sequence < push_attempts.sequence and earlier.state in ('queued', 'sent'))`;
  const group = sql`location_id, requested_by, state`;
  const likeTheOldest = sql`${ready} and (${group}) = (${unlocked(group, ready, 1)})`;

  const lease = randomUUID();
  const claimed = await db
    .update(pushAttempts)
    .set({ lease, dueAt: fromNow(LEASE_MS) })
    .where(sql`id = any(array(${unlocked(sql`id`, likeTheOldest, limit)}))`)
    .returning({ ...attemptRecords.columns, orgId: pushAttempts.orgId });
  if (!claimed[0]) return undefined;
  const { orgId, locationId, requestedBy, state } = claimed[0];
  return { lease, orgId, locationId, requestedBy, state, attempts: claimed };
}

/** Rows being saved just now are skipped, since waiting for them could deadlock. */
export async function extendLease(db: Db, { lease }: Claim, ms: number) {
  await db
    .update(pushAttempts)
    .set({ dueAt: fromNow(ms) })
    .where(sql`id = any(array(${unlocked(sql`id`, sql`lease = ${lease}`)}))`);
}
