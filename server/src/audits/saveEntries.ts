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

/** C1: stores the entries that are not stored yet, and answers with those. */
export async function saveEntries(
  work: Work,
  audit: Audit,
  entries: CountEntry[],
) {
  const rows = await insertMany(
    work.tx,
    countEntries,
    entries,
    'on conflict do nothing returning id',
  );
  const newIds = new Set(rows.map(row => row.id));
  // Deleting keeps only the first of an id that is given twice, as the insert does.
  const added = entries.filter(entry => newIds.delete(entry.id));
  work.publish(audit.locationId, { counts: added });
  return added;
}
