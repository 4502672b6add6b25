import { and, eq, gt, gte, inArray, type SQL, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';

import {
  type api,
  localDate,
  localDateTime,
  type OutboundChange,
  type ParsedQueryOf,
} from '@dispensary/domain';

import { getLocation } from '../catalog/locations';
import { atLocation } from '../db/records';
import { readMany } from '../db/rows';
import {
  discrepancies,
  ledgerEntries,
  packages,
  products,
  rooms,
} from '../db/schema';
import { renderReport, tableOf } from '../reports/render';
import type { Work } from '../work';

const fromRooms = alias(rooms, 'from_rooms');

/** Joins an adjustment's entry to its discrepancy. Other entries' causes need not be UUIDs. */
export const discrepancyOfEntry = sql`${discrepancies.id} = case when ${ledgerEntries.kind} = 'adjustment' then ${ledgerEntries.causeId}::uuid end`;

// A location's entries commit in the order of their ids, so a cursor never skips one.
const selectChanges = (
  work: Work,
  locationId: string,
  filter: SQL | undefined,
) =>
  work.tx
    .select({
      id: sql<string>`${ledgerEntries.id}::text`,
      kind: sql<OutboundChange['kind']>`${ledgerEntries.kind}`,
      at: ledgerEntries.recordedAt,
      tag: packages.tag,
      sku: products.sku,
      productName: products.name,
      unitOfMeasure: products.unitOfMeasure,
      change: ledgerEntries.change,
      balance: ledgerEntries.balance,
      fromRoom: fromRooms.name,
      room: rooms.name,
      reason: discrepancies.reason,
      by: ledgerEntries.actorName,
    })
    .from(ledgerEntries)
    .innerJoin(packages, eq(packages.id, ledgerEntries.packageId))
    .innerJoin(products, eq(products.id, packages.productId))
    .leftJoin(rooms, eq(rooms.id, ledgerEntries.roomId))
    .leftJoin(
      fromRooms,
      and(
        eq(ledgerEntries.kind, 'move'),
        eq(fromRooms.id, ledgerEntries.fromRoomId),
      ),
    )
    .leftJoin(discrepancies, discrepancyOfEntry)
    .where(
      and(
        atLocation(work, ledgerEntries.locationId, locationId),
        inArray(ledgerEntries.kind, ['adjustment', 'move']),
        filter,
      ),
    )
    .orderBy(ledgerEntries.id);

export async function listOutboundChanges(
  work: Work,
  { locationId, cursor, limit }: ParsedQueryOf<typeof api.listOutboundChanges>,
) {
  const changes = await readMany(
    work.tx,
    selectChanges(work, locationId, gt(ledgerEntries.id, Number(cursor))).limit(
      limit + 1,
    ),
  );
  const items = changes.slice(0, limit);
  return {
    items,
    nextCursor: items.at(-1)?.id ?? cursor,
    hasMore: changes.length > limit,
  };
}

export async function getOutboundFile(
  work: Work,
  { locationId, since, format }: ParsedQueryOf<typeof api.getOutboundFile>,
) {
  const { name, timeZone } = await getLocation(work, locationId);
  const changes = await readMany(
    work.tx,
    selectChanges(
      work,
      locationId,
      since ? gte(ledgerEntries.recordedAt, since) : undefined,
    ),
  );
  const title = 'Adjustments and moves';
  const table = tableOf(title, changes, [
    { header: 'Id', width: 10, cell: row => row.id },
    {
      header: `Time (${timeZone})`,
      width: 24,
      cell: row => localDateTime(row.at, timeZone),
    },
    { header: 'Kind', width: 12, cell: row => row.kind },
    { header: 'Tag', width: 28, kind: 'code', cell: row => row.tag },
    { header: 'SKU', width: 16, kind: 'code', cell: row => row.sku },
    { header: 'Product', width: 36, cell: row => row.productName },
    { header: 'Change', width: 10, kind: 'change', cell: row => row.change },
    {
      header: 'Balance',
      width: 10,
      kind: 'quantity',
      cell: row => row.balance,
    },
    { header: 'Unit', width: 8, cell: row => row.unitOfMeasure },
    { header: 'From room', width: 16, cell: row => row.fromRoom },
    { header: 'Room', width: 16, cell: row => row.room },
    { header: 'Reason', width: 12, cell: row => row.reason },
    { header: 'By', width: 20, cell: row => row.by },
  ]);
  const filename = `${name} adjustments and moves ${localDate(work.now, timeZone)}`;
  return renderReport({ title, filename, facts: [], tables: [table] }, format);
}
