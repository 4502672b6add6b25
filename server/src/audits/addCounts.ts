import type { Audit, CountEntry, NewCount } from '@dispensary/domain';

import { together } from '../db/together';
import type { Work } from '../work';
import { lockAudit, peekAudit } from './auditRecords';
import { auditForLateEntries } from './followUp';
import { freshEntries, readStored } from './freshEntries';
import { resolveCounts } from './resolveCounts';
import { saveEntries, toEntries } from './saveEntries';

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
  const [audit, resolved, stored] = await together(
    lockAudit(work, peeked),
    resolveCounts(work, peeked.audit, counts),
    readStored(work, counts),
  );
  const entries = await toEntries(work, audit, resolved);
  const fresh = freshEntries(work, entries, stored);
  const save = audit.status === 'open' ? saveEntries : saveLate;
  const added = await save(work, audit, fresh);
  return {
    auditId: added[0]?.auditId ?? auditId,
    added: added.length,
    repeated: entries.length - added.length,
  };
}
