import { and, eq, gte, lte, min, not, sql } from 'drizzle-orm';

import { type Audit, StockIndex, Tally } from '@dispensary/domain';

import { anyOf, readMany } from '../db/bulk';
import { countEntries, ledgerEntries, packages } from '../db/schema';
import { together } from '../db/together';
import { readPackages } from '../ledger/readPackages';
import type { Work } from '../work';
import { readEntries } from './auditRecords';

const { id, packageId, kind, change, occurredAt, recordedAt } = ledgerEntries;

/** Stock that is entered after it was counted has not arrived a second time. */
const opensPackage = sql`(${ledgerEntries.fromRoomId} is null and ${ledgerEntries.balance} = ${change})`;

/** C2: what happened to the location's stock while the audit was open. */
export function readStockChanges({ tx }: Work, audit: Audit) {
  const firstCountedAt = tx
    .select({ countedAt: min(countEntries.countedAt) })
    .from(countEntries)
    .where(eq(countEntries.auditId, audit.id));
  const during = and(
    eq(ledgerEntries.locationId, audit.locationId),
    gte(occurredAt, sql`least(${audit.startedAt}, ${firstCountedAt})`),
    audit.finishedAt ? lte(recordedAt, audit.finishedAt) : undefined,
    not(opensPackage),
  );
  return readMany(
    tx,
    tx
      .select({ id, packageId, kind, change, occurredAt })
      .from(ledgerEntries)
      .where(during)
      .orderBy(occurredAt, id),
  );
}

/** A room or a list of packages spares reading the rest of the location. */
function mayHaveLine({ id: auditId, roomId, packageIds }: Audit) {
  if (!roomId && !packageIds) return undefined;
  const inScope = packageIds
    ? anyOf(packages.id, packageIds)
    : sql`${packages.roomId} = ${roomId} or ${roomId} = any(${packages.alsoInRoomIds})`;
  return sql`(${inScope} or ${packages.id} in (
    select ${countEntries.packageId} from ${countEntries} where ${countEntries.auditId} = ${auditId}))`;
}

/** An open audit's lines, against the book as it is now. */
export async function readTally(work: Work, audit: Audit) {
  const [stock, entries, changes] = await together(
    readPackages(
      work,
      and(eq(packages.locationId, audit.locationId), mayHaveLine(audit)),
    ).then(found => new StockIndex(found)),
    readEntries(work, audit.id),
    readStockChanges(work, audit),
  );
  return new Tally({ audit, stock, entries, changes });
}
