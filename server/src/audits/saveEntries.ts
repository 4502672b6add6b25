import {
  type Audit,
  type CountEntry,
  countingSince,
  type ResolvedCount,
  toCountEntry,
} from '@dispensary/domain';

import { insertMany } from '../db/bulk';
import { countEntries } from '../db/schema';
import type { Work } from '../work';
import { updateAudit } from './auditRecords';
import { readChangesBeforeStart } from './stockChanges';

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
    if (entry.asOf && entry.asOf > work.now) entry.asOf = work.now;
    return entry;
  });
}

/** A count that is older than its audit, as in a follow-up, is carried forward from further back. */
async function reachBack(work: Work, audit: Audit, since: string) {
  const stockChanges = await readChangesBeforeStart(work, audit, since);
  if (stockChanges.length === 0) return;
  work.publish(audit.locationId, { stockChanges });
  // Devices that are away get these along with a changed audit.
  await updateAudit(work, audit, {});
}

export async function saveEntries(
  work: Work,
  audit: Audit,
  entries: CountEntry[],
) {
  await insertMany(work.tx, countEntries, entries);
  work.publish(audit.locationId, { counts: entries });
  const since = countingSince(audit, entries);
  if (audit.status === 'open' && since < audit.startedAt)
    await reachBack(work, audit, since);
  return entries;
}
