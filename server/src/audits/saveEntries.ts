import {
  type Audit,
  type CountEntry,
  type ResolvedCount,
  toCountEntry,
} from '@dispensary/domain';

import { insertMany } from '../db/bulk';
import { countEntries } from '../db/schema';
import type { Work } from '../work';

/** The actor's entries for an audit. None can have been made later than it arrived. */
export async function toEntries(
  work: Work,
  audit: Audit,
  counts: ResolvedCount[],
) {
  const version = await work.lock(audit.locationId);
  const { id: countedBy, displayName: countedByName } = work.actor;
  return counts.map((count, position) => {
    const entry = toCountEntry(count, {
      auditId: audit.id,
      countedBy,
      countedByName,
      version,
      position,
    });
    entry.roomId ??= audit.roomId;
    if (entry.countedAt > work.now) entry.countedAt = work.now;
    return entry;
  });
}

export async function saveEntries(
  work: Work,
  audit: Audit,
  entries: CountEntry[],
) {
  await insertMany(work.tx, countEntries, entries);
  work.publish(audit.locationId, { counts: entries });
  return entries;
}
