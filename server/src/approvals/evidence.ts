import { and, eq, gte, inArray, isNull, lte, ne, or, sql } from 'drizzle-orm';

import {
  CAUSE_HISTORY_DAYS,
  type Discrepancy,
  groupBy,
  indexById,
  likelyCauses,
  MOVEMENT_KINDS,
  NEARBY_SALE_MINUTES,
} from '@dispensary/domain';

import { anyOf } from '../db/bulk';
import { found } from '../db/records';
import { readMany } from '../db/rows';
import { discrepancies, ledgerEntries, packages, rooms } from '../db/schema';
import { ledgerEntryColumns } from '../ledger/history';
import type { Work } from '../work';
import { discrepancyRecords, readPending } from './discrepancyRecords';
import { earliest } from './submittedCounts';

const MAX_TIMELINE_ENTRIES = 200;

const minutesBefore = (time: string, minutes: number) =>
  new Date(Date.parse(time) - minutes * 60_000).toISOString();

/** Reads the evidence for any number of discrepancies at once. */
async function prepareCauses(
  { tx }: Work,
  locationId: string,
  subjects: Discrepancy[],
) {
  const stock = indexById(
    await readMany(
      tx,
      tx
        .select({
          id: packages.id,
          productId: packages.productId,
          tare: packages.tare,
        })
        .from(packages)
        .where(
          anyOf(
            packages.id,
            subjects.map(({ packageId }) => packageId),
          ),
        ),
    ),
  );
  const since = earliest(subjects.map(({ countedAt }) => countedAt));
  const { id, packageId, tag, auditId, transferId, countedAt } = discrepancies;
  const related = await readMany(
    tx,
    tx
      .select({
        id,
        packageId,
        tag,
        auditId,
        transferId,
        countedAt,
        delta: sql<number>`${discrepancies.delta} + ${discrepancies.reversedDelta}`,
        productId: packages.productId,
      })
      .from(discrepancies)
      .innerJoin(packages, eq(packages.id, packageId))
      .where(
        and(
          eq(discrepancies.locationId, locationId),
          anyOf(
            packages.productId,
            Array.from(stock.values(), pkg => pkg.productId),
          ),
          gte(countedAt, minutesBefore(since, CAUSE_HISTORY_DAYS * 24 * 60)),
          ne(discrepancies.status, 'rejected'),
          isNull(discrepancies.reversesId),
        ),
      ),
  );
  const sales = await readMany(
    tx,
    tx
      .select({
        packageId: ledgerEntries.packageId,
        change: ledgerEntries.change,
        occurredAt: ledgerEntries.occurredAt,
      })
      .from(ledgerEntries)
      .where(
        and(
          eq(ledgerEntries.locationId, locationId),
          anyOf(ledgerEntries.packageId, [...stock.keys()]),
          eq(ledgerEntries.kind, 'sale'),
          gte(
            ledgerEntries.occurredAt,
            minutesBefore(since, NEARBY_SALE_MINUTES),
          ),
        ),
      ),
  );
  const roomsById = indexById(
    await tx
      .select({ id: rooms.id, name: rooms.name })
      .from(rooms)
      .where(eq(rooms.locationId, locationId)),
  );
  const ofProduct = groupBy(related, ({ productId }) => productId);
  const salesOf = groupBy(sales, sale => sale.packageId);

  return (subject: Discrepancy) => {
    const { productId, tare } = found(
      [stock.get(subject.packageId)],
      'Package',
    );
    return likelyCauses(subject, {
      tare,
      ofProduct: ofProduct.get(productId) ?? [],
      sales: salesOf.get(subject.packageId) ?? [],
      roomName: roomId => roomsById.get(roomId ?? '')?.name ?? 'another room',
    });
  };
}

export async function listLikelyCauses(work: Work, locationId: string) {
  work.requireLocation(locationId);
  const pending = await readPending(work, locationId);
  const titles: Record<string, string> = {};
  if (pending.length === 0) return { titles };
  const causesOf = await prepareCauses(work, locationId, pending);
  for (const discrepancy of pending) {
    const [likeliest] = causesOf(discrepancy);
    if (likeliest) titles[discrepancy.id] = likeliest.title;
  }
  return { titles };
}

/** Movements from just before its first count until it was decided, and any reported late. */
function readEntriesAround({ tx }: Work, discrepancy: Discrepancy) {
  const {
    locationId,
    packageId,
    countedAt,
    createdAt,
    decidedAt,
    otherCounts,
  } = discrepancy;
  const { occurredAt, recordedAt } = ledgerEntries;
  const firstCount = earliest(
    [discrepancy, ...otherCounts].map(count => count.countedAt),
  );
  const query = tx
    .select(ledgerEntryColumns)
    .from(ledgerEntries)
    .where(
      and(
        eq(ledgerEntries.locationId, locationId),
        eq(ledgerEntries.packageId, packageId),
        inArray(ledgerEntries.kind, MOVEMENT_KINDS),
        ne(ledgerEntries.change, 0),
        or(
          and(
            gte(occurredAt, minutesBefore(firstCount, NEARBY_SALE_MINUTES)),
            decidedAt ? lte(occurredAt, decidedAt) : undefined,
          ),
          and(lte(occurredAt, countedAt), gte(recordedAt, createdAt)),
        ),
      ),
    )
    .orderBy(occurredAt)
    .limit(MAX_TIMELINE_ENTRIES);
  return readMany(tx, query);
}

export async function getEvidence(work: Work, id: string) {
  const discrepancy = await discrepancyRecords.get(work, id);
  const causesOf = await prepareCauses(work, discrepancy.locationId, [
    discrepancy,
  ]);
  return {
    causes: causesOf(discrepancy),
    reversals: await discrepancyRecords.where(
      work,
      and(
        eq(discrepancies.packageId, discrepancy.packageId),
        eq(discrepancies.reversesId, id),
      ),
    ),
    entries: await readEntriesAround(work, discrepancy),
  };
}
