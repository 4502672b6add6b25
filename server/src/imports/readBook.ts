import { and, eq, gt, lte, max, ne, notInArray, sum } from 'drizzle-orm';

import {
  addQuantity,
  type BookSinceExport,
  type ImportBook,
  type StockFileRows,
  type StockImport,
} from '@dispensary/domain';

import { productRecords } from '../catalog/products';
import { roomRecords } from '../catalog/rooms';
import { anyOf, columnsOf } from '../db/bulk';
import { readMany } from '../db/rows';
import {
  discrepancies,
  imports,
  ledgerEntries,
  packageDepartures,
  packages,
  products,
  rooms,
} from '../db/schema';
import { discrepancyOfEntry } from '../feeds/outbound';
import type { Work } from '../work';

type Export = Pick<StockImport, 'locationId' | 'layout' | 'exportedAt'>;

/** The time up to which this kind of export was last said to have every adjustment. */
async function readInStepUntil(
  { tx }: Work,
  { locationId, layout, exportedAt }: Export,
) {
  const [last] = await tx
    .select({ at: max(imports.exportedAt) })
    .from(imports)
    .where(
      and(
        eq(imports.locationId, locationId),
        eq(imports.layout, layout),
        eq(imports.status, 'applied'),
        eq(imports.sourceHas, 'all'),
        lte(imports.exportedAt, exportedAt),
      ),
    );
  return last?.at;
}

async function readSinceExport(work: Work, source: Export) {
  const { tx } = work;
  const { locationId, exportedAt } = source;
  const { packageId, change, kind, occurredAt, recordedAt } = ledgerEntries;
  const here = eq(ledgerEntries.locationId, locationId);

  const moved = await tx
    .select({ packageId, later: sum(change).mapWith(Number) })
    .from(ledgerEntries)
    .where(
      and(
        here,
        gt(occurredAt, exportedAt),
        notInArray(kind, ['opening', 'adjustment']),
      ),
    )
    .groupBy(packageId);
  const inStepUntil = await readInStepUntil(work, source);
  const adjustments = await readMany(
    tx,
    tx
      .select({
        packageId,
        change,
        recordedAt,
        pushedAt: discrepancies.pushedAt,
        countedAt: discrepancies.countedAt,
      })
      .from(ledgerEntries)
      .leftJoin(discrepancies, discrepancyOfEntry)
      .where(
        and(
          here,
          eq(kind, 'adjustment'),
          inStepUntil ? gt(recordedAt, inStepUntil) : undefined,
        ),
      ),
  );

  const since = new Map<string, BookSinceExport>(
    moved.map(row => [
      row.packageId,
      { later: row.later, adjustments: [], counted: [] },
    ]),
  );
  for (const entry of adjustments) {
    const known = since.get(entry.packageId) ?? {
      later: 0,
      adjustments: [],
      counted: [],
    };
    since.set(entry.packageId, known);
    const { countedAt } = entry;
    if (countedAt && countedAt < exportedAt)
      known.counted.push({ change: entry.change, countedAt });
    const pushed = entry.pushedAt !== null && entry.pushedAt <= exportedAt;
    if (entry.recordedAt > exportedAt)
      known.later = addQuantity(known.later, entry.change);
    else known.adjustments.push({ change: entry.change, pushed });
  }
  return since;
}

/** T2: the source of a file hears of a split only once someone enters it there. */
async function readPartlySent({ tx }: Work, locationId: string) {
  const { parentId, quantity } = packages;
  const inTransit = tx
    .select({ parentId })
    .from(packages)
    .where(
      and(
        eq(packages.locationId, locationId),
        eq(packages.status, 'inTransit'),
      ),
    );
  const untagged = tx
    .select({ parentId })
    .from(packageDepartures)
    .innerJoin(packages, eq(packages.id, packageDepartures.packageId))
    .where(
      and(
        eq(packageDepartures.locationId, locationId),
        packages.provisionalTag,
        gt(quantity, 0),
      ),
    );
  const splits = await inTransit.union(untagged);
  return new Set(splits.flatMap(split => split.parentId ?? []));
}

/** All that a file is compared with. */
export async function readBook(
  work: Work,
  source: Export,
  file: StockFileRows,
): Promise<ImportBook> {
  const { tx } = work;
  const { locationId } = source;
  const { tag, productId } = packages;
  const held = await readMany(
    tx,
    tx
      .select({
        ...columnsOf(
          packages,
          'id',
          'tag',
          'productId',
          'roomId',
          'quantity',
          'unitCost',
          'sourceTags',
          'alsoInRoomIds',
          'checkpointAt',
        ),
        productName: products.name,
        unitOfMeasure: products.unitOfMeasure,
      })
      .from(packages)
      .innerJoin(products, eq(products.id, productId))
      .where(eq(packages.locationId, locationId)),
  );
  const heldTags = new Set(held.map(item => item.tag));
  const otherTags = file.rows
    .map(row => row.tag)
    .filter(other => !heldTags.has(other));
  const elsewhere = await tx
    .select({ tag })
    .from(packages)
    .where(and(ne(packages.locationId, locationId), anyOf(tag, otherTags)));
  const pending = await tx
    .select({ packageId: discrepancies.packageId })
    .from(discrepancies)
    .where(
      and(
        eq(discrepancies.locationId, locationId),
        eq(discrepancies.status, 'pending'),
      ),
    );
  return {
    rooms: await roomRecords.where(work, eq(rooms.locationId, locationId)),
    products: await productRecords.where(work),
    packages: held,
    tagsElsewhere: new Set(elsewhere.map(item => item.tag)),
    awaitingApproval: new Set(pending.map(item => item.packageId)),
    partlySent: await readPartlySent(work, locationId),
    sinceExport: await readSinceExport(work, source),
  };
}
