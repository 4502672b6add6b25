import { and, eq, sql } from 'drizzle-orm';

import { type Audit, StockIndex, Tally } from '@dispensary/domain';

import { anyOf } from '../db/bulk';
import { countEntries, packages } from '../db/schema';
import { together } from '../db/together';
import { readPackages } from '../ledger/readPackages';
import type { Work } from '../work';
import { readEntries } from './auditRecords';
import { readStockChanges } from './stockChanges';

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
