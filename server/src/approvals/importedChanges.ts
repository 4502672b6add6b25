import { and, eq, gte, sql } from 'drizzle-orm';

import {
  addQuantity,
  type Discrepancy,
  groupBy,
  importOverlap,
  subtractQuantity,
  sumQuantities,
  upTo,
  withEvent,
} from '@dispensary/domain';

import { anyOf } from '../db/bulk';
import { readMany } from '../db/rows';
import { imports, ledgerEntries } from '../db/schema';
import { conflict, refuseProblems } from '../http/errors';
import type { Work } from '../work';
import { discrepancyRecords, readPending } from './discrepancyRecords';
import { type IncomingMovement, postMovements } from './lateMovements';
import { saveDiscrepancies } from './saveDiscrepancies';
import { signatureOf } from './signature';
import { earliest } from './submittedCounts';

// I2. An import's change is dated at the export, but happened at some time
// before it. If that was before a count, the count found the same change.

/** Posts imported changes, and notes them on the pending counts that they follow. */
export async function postImported(
  work: Work,
  locationId: string,
  movements: readonly IncomingMovement[],
) {
  if (movements.length === 0) return;
  const imported = groupBy(
    movements.filter(({ kind }) => kind === 'import'),
    ({ packageId }) => packageId,
  );
  const pending = await readPending(work, locationId);
  const noted = pending.flatMap(item => {
    const later =
      imported.get(item.packageId)?.filter(({ at }) => at > item.countedAt) ??
      [];
    const importedSince = sumQuantities([
      item.importedSince,
      ...later.map(({ change }) => change),
    ]);
    return later.length > 0 ? { ...item, importedSince } : [];
  });
  await saveDiscrepancies(work, locationId, pending, noted);

  const { refused } = await postMovements(work, locationId, movements);
  refuseProblems(
    'bad_balance',
    'Nothing was changed',
    refused.map(({ id }) => `${id} would go below zero`),
  );
}

/** By package, the net imported change at each time since then, oldest first. */
async function readImported({ tx }: Work, packageIds: string[], since: string) {
  const { packageId, kind, change, occurredAt } = ledgerEntries;
  const query = tx
    .select({ packageId, at: occurredAt, change: sql<number>`sum(${change})` })
    .from(ledgerEntries)
    .where(
      and(
        anyOf(packageId, packageIds),
        eq(kind, 'import'),
        gte(occurredAt, since),
      ),
    )
    .groupBy(packageId, occurredAt)
    .orderBy(occurredAt);
  return groupBy(await readMany(tx, query), row => row.packageId);
}

/** Books a movement at its own time and takes it out of an import, the gain first. */
const takenOutOf = (
  exportedAt: string,
  movement: IncomingMovement,
): IncomingMovement[] =>
  [
    movement,
    {
      ...movement,
      kind: 'import' as const,
      change: -movement.change,
      at: exportedAt,
      note: 'Now booked at its own time',
    },
  ].sort((a, b) => b.change - a.change);

/** A3 for sales that an export already included. The quantity changes only by a reversal. */
export async function dateIncludedSales(
  work: Work,
  locationId: string,
  sales: readonly IncomingMovement[],
) {
  if (sales.length === 0) return;
  const since = earliest(sales.map(({ at }) => at));
  const imported = await readImported(
    work,
    sales.map(({ packageId }) => packageId),
    since,
  );
  const exports = await work.tx
    .select({ at: imports.exportedAt })
    .from(imports)
    .where(
      and(
        eq(imports.locationId, locationId),
        eq(imports.status, 'applied'),
        gte(imports.exportedAt, since),
      ),
    )
    .orderBy(imports.exportedAt);

  const movements = sales.flatMap(sale => {
    const exportedAt = exports.find(({ at }) => at >= sale.at)?.at;
    const held = imported
      .get(sale.packageId)
      ?.find(({ at }) => at === exportedAt);
    if (!held || held.change > sale.change) return [];
    held.change = subtractQuantity(held.change, sale.change);
    return takenOutOf(held.at, sale);
  });
  await postImported(work, locationId, movements);
}

async function dateBeforeCount(work: Work, discrepancy: Discrepancy) {
  const { id: causeId, tag, packageId, countedAt, locationId } = discrepancy;
  const imported =
    (await readImported(work, [packageId], countedAt)).get(packageId) ?? [];
  let moved = 0;
  const movements = imported
    .filter(({ at }) => at > countedAt)
    .flatMap(held => {
      const change = upTo(
        held.change,
        subtractQuantity(importOverlap(discrepancy), moved),
      );
      moved = addQuantity(moved, change);
      return change === 0
        ? []
        : takenOutOf(held.at, {
            id: tag,
            causeId,
            packageId,
            kind: 'import',
            change,
            at: countedAt,
            note: 'Happened before the count',
          });
    });
  await postImported(work, locationId, movements);
}

/** An approver's answer to whether an import has booked a pending difference already. */
export async function dateImport(work: Work, id: string, beforeCount: boolean) {
  await work.lock((await discrepancyRecords.get(work, id)).locationId);
  const stored = await discrepancyRecords.get(work, id);
  if (importOverlap(stored) === 0)
    throw conflict('no_such_choice', 'No import overlaps this difference.');

  const answered = withEvent(
    { ...stored, importedSince: beforeCount ? importOverlap(stored) : 0 },
    {
      ...signatureOf(work),
      kind: beforeCount ? 'importBeforeCount' : 'importAfterCount',
    },
  );
  await saveDiscrepancies(work, stored.locationId, [stored], [answered]);
  if (beforeCount) await dateBeforeCount(work, stored);
  return discrepancyRecords.get(work, id);
}
