import { and, desc, eq, getTableColumns, lt } from 'drizzle-orm';

import type { PageQuery } from '@dispensary/domain';

import { badCursor, toPage } from '../db/records';
import { readMany } from '../db/rows';
import { ledgerEntries } from '../db/schema';
import type { Work } from '../work';
import { getPackage } from './readPackages';

const {
  orgId: _orgId,
  version: _version,
  ...columns
} = getTableColumns(ledgerEntries);
export const ledgerEntryColumns = columns;

export async function pageHistory(
  work: Work,
  packageId: string,
  { limit, cursor }: PageQuery,
) {
  await getPackage(work, packageId);
  if (cursor && !Number.isSafeInteger(Number(cursor))) throw badCursor();
  const query = work.tx
    .select(ledgerEntryColumns)
    .from(ledgerEntries)
    .where(
      and(
        eq(ledgerEntries.packageId, packageId),
        cursor ? lt(ledgerEntries.id, Number(cursor)) : undefined,
      ),
    )
    .orderBy(desc(ledgerEntries.id))
    .limit(limit + 1);
  return toPage(await readMany(work.tx, query), limit);
}
