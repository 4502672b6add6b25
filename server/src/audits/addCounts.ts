import dayjs from 'dayjs';
import { eq, sql } from 'drizzle-orm';

import {
  type Audit,
  type CountEntry,
  indexById,
  type NewCount,
} from '@dispensary/domain';

import { anyOf, columnsOf } from '../db/bulk';
import { prepared } from '../db/prepared';
import { readerOf } from '../db/rows';
import { countEntries } from '../db/schema';
import { together } from '../db/together';
import { invalid } from '../http/errors';
import type { Work } from '../work';
import { lockAudit, peekAudit } from './auditRecords';
import { auditForLateEntries } from './followUp';
import { resolveCounts } from './resolveCounts';
import { saveEntries, toEntries } from './saveEntries';

const OLDEST_COUNT_DAYS = 90;

type Gist = Pick<CountEntry, 'id' | 'code' | 'quantity'>;

const gist = columnsOf(countEntries, 'id', 'code', 'quantity');

const readGists = readerOf(builder => builder.select(gist).from(countEntries));

const gistById = prepared(db =>
  db
    .select(gist)
    .from(countEntries)
    .where(eq(countEntries.id, sql.placeholder('id')))
    .prepare('gist_by_id'),
);

function readStored({ tx }: Work, counts: NewCount[]): Promise<Gist[]> {
  const ids = counts.map(count => count.id);
  return ids.length === 1
    ? gistById(tx).execute({ id: ids[0] })
    : readGists(tx, anyOf(countEntries.id, ids));
}

/** C1: an entry counts once, whether it is sent again or twice in one batch. */
function freshEntries(work: Work, entries: CountEntry[], stored: Gist[]) {
  const known = indexById(stored);
  const oldest = dayjs(work.now)
    .subtract(OLDEST_COUNT_DAYS, 'day')
    .toISOString();
  return entries.filter((entry, index) => {
    const first = known.get(entry.id);
    if (first?.code === entry.code && first.quantity === entry.quantity)
      return false;
    if (first)
      throw invalid(
        `counts[${index}].id`,
        'was used for another code or quantity',
      );
    // Every sale since would be taken off the count.
    if (entry.countedAt < oldest)
      throw invalid(
        `counts[${index}].countedAt`,
        `is over ${OLDEST_COUNT_DAYS} days ago. Check the device's clock, and count again`,
      );
    known.set(entry.id, entry);
    return true;
  });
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
