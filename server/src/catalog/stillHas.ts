import type { SQL } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';

import { countOf } from '@dispensary/domain';

import type { Work } from '../work';

/** "it has 2 open audits", or nothing when no row matches. */
export async function stillHas(
  { tx }: Work,
  what: string,
  table: PgTable,
  filter: SQL | undefined,
) {
  const count = await tx.$count(table, filter);
  return count > 0 ? `it has ${countOf(count, what)}` : undefined;
}
