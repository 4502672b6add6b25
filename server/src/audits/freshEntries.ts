import dayjs from 'dayjs';
import { eq, sql } from 'drizzle-orm';

import { type CountEntry, indexById, type NewCount } from '@dispensary/domain';

import { anyOf, columnsOf } from '../db/bulk';
import { prepared } from '../db/prepared';
import { readerOf } from '../db/rows';
import { countEntries } from '../db/schema';
import { invalid } from '../http/errors';
import type { Work } from '../work';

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

export function readStored({ tx }: Work, counts: NewCount[]): Promise<Gist[]> {
  const ids = counts.map(count => count.id);
  return ids.length === 1
    ? gistById(tx).execute({ id: ids[0] })
    : readGists(tx, anyOf(countEntries.id, ids));
}

/** C1: an entry counts once, whether it is sent again or twice in one batch. */
export function freshEntries(
  work: Work,
  entries: CountEntry[],
  stored: Gist[],
) {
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
