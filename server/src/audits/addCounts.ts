import {
  type Audit,
  type CountEntry,
  indexById,
  type NewCount,
} from '@dispensary/domain';

import { anyOf } from '../db/bulk';
import { countEntries } from '../db/schema';
import type { Work } from '../work';
import { countRecords, lockAudit } from './auditRecords';
import { auditForLateEntries } from './followUp';
import { resolveCounts } from './resolveCounts';
import { saveEntries, toEntries } from './saveEntries';

async function saveLate(work: Work, closed: Audit, entries: CountEntry[]) {
  const ids = entries.map(entry => entry.id);
  const stored = indexById(
    await countRecords.where(work, anyOf(countEntries.id, ids)),
  );
  const late = entries.filter(entry => !stored.has(entry.id));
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
  const entries = await toEntries(
    work,
    audit,
    await resolveCounts(work, audit, counts),
  );
  const save = audit.status === 'open' ? saveEntries : saveLate;
  const added = await save(work, audit, entries);
  return {
    auditId: added[0]?.auditId ?? auditId,
    added: added.length,
    repeated: entries.length - added.length,
  };
}
