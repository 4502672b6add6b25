import type { Audit, CountEntry, NewCount } from '@dispensary/domain';

import { anyOf, readMany } from '../db/bulk';
import { countEntries } from '../db/schema';
import { together } from '../db/together';
import type { Work } from '../work';
import { lockAudit } from './auditRecords';
import { auditForLateEntries } from './followUp';
import { resolveCounts } from './resolveCounts';
import { saveEntries, toEntries } from './saveEntries';

async function readStoredIds({ tx }: Work, counts: NewCount[]) {
  const { id } = countEntries;
  const sentIds = counts.map(count => count.id);
  const stored = await readMany(
    tx,
    tx.select({ id }).from(countEntries).where(anyOf(id, sentIds)),
  );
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
  const audit = await lockAudit(work, auditId);
  const [entries, knownIds] = await together(
    resolveCounts(work, audit, counts).then(resolved =>
      toEntries(work, audit, resolved),
    ),
    readStoredIds(work, counts),
  );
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
