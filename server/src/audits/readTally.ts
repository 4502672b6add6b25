import { and, eq, gte, lte, min, not, sql } from 'drizzle-orm';

import { type Audit, StockIndex, Tally } from '@dispensary/domain';

import { anyOf, readMany } from '../db/bulk';
import { countEntries, ledgerEntries, packages } from '../db/schema';
import { readPackages } from '../ledger/readPackages';
import type { Work } from '../work';
import { readEntries } from './auditRecords';

const { id, packageId, kind, change, occurredAt, recordedAt } = ledgerEntries;

/** Stock that is entered after it was counted has not arrived a second time. */
const opensPackage = sql`(${ledgerEntries.fromRoomId} is null and ${ledgerEntries.balance} = ${change})`;

/** C2: what happened to the location's stock while the audit was open. */
export async function readStockChanges({ tx }: Work, audit: Audit) {
  const [first] = await tx
    .select({ countedAt: min(countEntries.countedAt) })
    .from(countEntries)
    .where(eq(countEntries.auditId, audit.id));
  const since =
    first?.countedAt && first.countedAt < audit.startedAt
      ? first.countedAt
      : audit.startedAt;
  const during = and(
    eq(ledgerEntries.locationId, audit.locationId),
    gte(occurredAt, since),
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
  const stock = await readPackages(
    work,
    and(eq(packages.locationId, audit.locationId), mayHaveLine(audit)),
  );
  return new Tally({
    audit,
    stock: new StockIndex(stock),
    entries: await readEntries(work, audit.id),
    changes: await readStockChanges(work, audit),
  });
}
