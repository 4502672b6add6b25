import { and, eq, inArray, lt, ne, sql } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';

import { costOf, totalsOf } from '@dispensary/domain';

import { readMany } from '../db/rows';
import {
  ledgerEntries,
  packageDepartures,
  packages,
  products,
} from '../db/schema';
import { packageRecordColumns } from '../ledger/readPackages';
import type { Work } from '../work';
import { byProduct, describeTotals, packageColumns } from './columns';
import { readLetterhead } from './letterhead';
import { type Report, tableOf } from './render';

// A late sale carries the room of the day it arrived, so only entries that moved a package say where it was.
const atLastMove = <Value>(column: PgColumn) =>
  sql<Value>`(array_agg(${column} order by ${ledgerEntries.id} desc)
    filter (where ${ledgerEntries.fromRoomId} is null and ${ledgerEntries.kind} = 'split'
      or ${ledgerEntries.roomId} is distinct from ${ledgerEntries.fromRoomId}))[1]`;

/** By when things happened, not by when they were reported. */
function readStockBefore({ tx }: Work, locationId: string, time: string) {
  const everHere = tx
    .select({ id: packages.id })
    .from(packages)
    .where(eq(packages.locationId, locationId))
    .unionAll(
      tx
        .select({ id: packageDepartures.packageId })
        .from(packageDepartures)
        .where(eq(packageDepartures.locationId, locationId)),
    );
  const held = tx
    .select({
      packageId: ledgerEntries.packageId,
      quantity: sql<number>`sum(${ledgerEntries.change})`.as('held_quantity'),
      locationId: atLastMove<string>(ledgerEntries.locationId).as('held_at'),
      roomId: atLastMove<string | null>(ledgerEntries.roomId).as('held_in'),
    })
    .from(ledgerEntries)
    .where(
      and(
        inArray(ledgerEntries.packageId, everHere),
        lt(ledgerEntries.occurredAt, time),
      ),
    )
    .groupBy(ledgerEntries.packageId)
    .as('held');

  const { tag, productName, sku, category, unitOfMeasure, unitCost } =
    packageRecordColumns;
  return readMany(
    tx,
    tx
      .select({
        tag,
        productName,
        sku,
        category,
        unitOfMeasure,
        unitCost,
        quantity: held.quantity,
        roomId: held.roomId,
      })
      .from(held)
      .innerJoin(packages, eq(packages.id, held.packageId))
      .innerJoin(products, eq(products.id, packages.productId))
      .where(and(eq(held.locationId, locationId), ne(held.quantity, 0))),
  );
}

export async function stockReport(
  work: Work,
  locationId: string,
  date: string,
): Promise<Report> {
  const head = await readLetterhead(work, locationId);
  const stock = (
    await readStockBefore(work, locationId, head.endOf(date))
  ).sort(byProduct);
  const moment =
    date < head.date(work.now) ? `the end of ${date}` : head.time(work.now);

  return {
    title: `Stock at ${moment}`,
    filename: `Stock ${head.location.name} ${date}`,
    facts: [
      ...head.facts,
      ['Total', describeTotals(totalsOf(stock, item => item.quantity))],
    ],
    tables: [
      tableOf('Packages', stock, [
        ...packageColumns,
        {
          header: 'Quantity',
          width: 12,
          kind: 'quantity',
          cell: item => item.quantity,
        },
        {
          header: 'Cost',
          width: 13,
          kind: 'cost',
          cell: item => costOf(item.quantity, item.unitCost),
        },
        {
          header: 'Room',
          width: 16,
          cell: item => head.roomName(item.roomId) || 'In transit',
        },
        { header: 'SKU', width: 20, cell: item => item.sku },
        { header: 'Category', width: 16, cell: item => item.category },
      ]),
    ],
  };
}
