import { and, count, desc, eq, isNull, not, sql } from 'drizzle-orm';

import {
  type api,
  auditTitle,
  type DateRange,
  type ParsedQueryOf,
  summariseInsights,
  toLoss,
} from '@dispensary/domain';

import { columnsOf } from '../db/bulk';
import { readMany } from '../db/rows';
import { audits, discrepancies, submittedCounts } from '../db/schema';
import type { Work } from '../work';
import { type Letterhead, readLetterhead } from './letterhead';

async function readLosses({ tx }: Work, head: Letterhead, range: DateRange) {
  const { delta, reversedDelta, countedAt } = discrepancies;
  const query = tx
    .select({
      delta,
      reversedDelta,
      countedAt,
      ...columnsOf(
        discrepancies,
        'id',
        'tag',
        'productName',
        'unitOfMeasure',
        'unitCost',
        'reason',
        'roomId',
        'countedBy',
        'countedByName',
      ),
    })
    .from(discrepancies)
    .where(
      and(
        eq(discrepancies.locationId, head.location.id),
        eq(discrepancies.status, 'approved'),
        isNull(discrepancies.reversesId),
        sql`${delta} + ${reversedDelta} < 0`,
        head.within(countedAt, range),
      ),
    )
    .orderBy(desc(countedAt), discrepancies.tag);
  return (await readMany(tx, query)).map(row =>
    toLoss(
      { ...row, roomName: head.roomName(row.roomId) || null },
      head.location.timeZone,
    ),
  );
}

async function readAuditAccuracy(
  { tx }: Work,
  head: Letterhead,
  range: DateRange,
) {
  const { id: auditId, kind, category, roomId, finishedAt } = audits;
  const query = tx
    .select({
      auditId,
      kind,
      category,
      roomId,
      finishedAt,
      counted: count(),
      matched: sql<number>`count(*) filter (where ${submittedCounts.countedQty} = ${submittedCounts.expectedQty})`,
    })
    .from(audits)
    .innerJoin(submittedCounts, eq(submittedCounts.auditId, auditId))
    .where(
      and(
        eq(audits.locationId, head.location.id),
        not(submittedCounts.outdated),
        head.within(finishedAt, range),
      ),
    )
    .groupBy(auditId)
    .orderBy(desc(finishedAt));
  return (await readMany(tx, query)).map(
    ({ kind, category, roomId, finishedAt, ...accuracy }) => ({
      ...accuracy,
      title: auditTitle({ kind, category }, head.roomName(roomId)),
      date: head.date(finishedAt ?? ''),
    }),
  );
}

export async function readInsights(
  work: Work,
  { locationId, ...range }: ParsedQueryOf<typeof api.getInsights>,
) {
  const head = await readLetterhead(work, locationId);
  return summariseInsights(
    range,
    await readLosses(work, head, range),
    await readAuditAccuracy(work, head, range),
  );
}

export async function listLosses(
  work: Work,
  { locationId, by, key, ...range }: ParsedQueryOf<typeof api.listLosses>,
) {
  const losses = await readLosses(
    work,
    await readLetterhead(work, locationId),
    range,
  );
  return by ? losses.filter(loss => loss.groups[by].key === key) : losses;
}
