import type { Audit, CountEntry, NewCount } from '@dispensary/domain';

import { anyOf } from '../db/bulk';
import { readerOf } from '../db/rows';
import { countEntries } from '../db/schema';
import { together } from '../db/together';
import type { Work } from '../work';
import { lockAudit, peekAudit } from './auditRecords';
import { auditForLateEntries } from './followUp';
import { resolveCounts } from './resolveCounts';
import { saveEntries, toEntries } from './saveEntries';

const readIds = readerOf(builder =>
  builder.select({ id: countEntries.id }).from(countEntries),
);

async function readStoredIds({ tx }: Work, counts: NewCount[]) {
  const sentIds = counts.map(count => count.id);
  const stored = await readIds(tx, anyOf(countEntries.id, sentIds));
  return new Set(stored.map(entry => entry.id));
}

async function saveLate(work: Work, closed: Audit, late: CountEntry[]) {
  const audit = await auditForLateEntries(work, closed, late);
  return saveEntries(
    work,
    audit,
    late.map(entry => ({ ...entry, auditId: audit.id })),
  );
}

export async function addCounts(
  work: Work,
  auditId: string,
  counts: NewCount[],
) {
  const peeked = await peekAudit(work, auditId);
  // The lock is sent first, so the database makes both reads under it.
  const [audit, resolved, knownIds] = await together(
    lockAudit(work, peeked),
    resolveCounts(work, peeked.audit, counts),
    readStoredIds(work, counts),
  );
  const entries = await toEntries(work, audit, resolved);
  // C1: an entry counts once, whether it is sent again or twice in one batch.
  const fresh = entries.filter(
    ({ id }) => !knownIds.has(id) && knownIds.add(id),
  );
  const save = audit.status === 'open' ? saveEntries : saveLate;
  const added = await save(work, audit, fresh);
  return {
    auditId: added[0]?.auditId ?? auditId,
    added: added.length,
    repeated: entries.length - added.length,
  };
}
