import { and, desc, eq, sql } from 'drizzle-orm';

import {
  type api,
  idSchema,
  importPreviewSchema,
  type ParsedQueryOf,
  stockImportSchema,
} from '@dispensary/domain';

import { atLocation, badCursor, found, recordsOf, toPage } from '../db/records';
import { imports } from '../db/schema';
import type { Work } from '../work';

const previews = recordsOf(imports, importPreviewSchema, 'Import');
const outlines = recordsOf(imports, stockImportSchema, 'Import');

export async function getImport(work: Work, id: string) {
  const preview = await previews.get(work, id);
  work.requireLocation(preview.locationId);
  return preview;
}

/** Reads an import with its rows. Another change to it waits for this work. */
export async function holdImport(work: Work, id: string) {
  const { draft, fingerprint } = imports;
  const held = found(
    await work.tx
      .select({ preview: previews.columns, draft, fingerprint })
      .from(imports)
      .where(eq(imports.id, id))
      .for('update'),
    'Import',
  );
  work.requireLocation(held.preview.locationId);
  return held;
}

export async function listImports(
  work: Work,
  { locationId, limit, cursor }: ParsedQueryOf<typeof api.listImports>,
) {
  if (cursor && !idSchema.safeParse(cursor).success) throw badCursor();
  const last = cursor ? await outlines.get(work, cursor) : undefined;
  const rows = await work.tx
    .select(outlines.columns)
    .from(imports)
    .where(
      and(
        atLocation(work, imports.locationId, locationId),
        eq(imports.status, 'applied'),
        last &&
          sql`(${imports.appliedAt}, ${imports.id}) < (${last.appliedAt}, ${last.id})`,
      ),
    )
    .orderBy(desc(imports.appliedAt), desc(imports.id))
    .limit(limit + 1);
  return toPage(rows, limit);
}
