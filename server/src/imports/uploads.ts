import {
  type api,
  type ColumnMapping,
  countOf,
  type FileKind,
  type ImportSummary,
  type ParsedQueryOf,
} from '@dispensary/domain';

import type { Actor } from '../auth/actor';
import { getLocation } from '../catalog/locations';
import { columnMappings } from '../db/schema';
import { ApiError, conflict } from '../http/errors';
import type { Services } from '../services';
import { transact, type Work } from '../work';
import { readFile } from './readFile';
import type { FileContents } from './readJob';

export type UploadQuery = ParsedQueryOf<typeof api.uploadImport>;

async function readMappings({ tx }: Work) {
  const rows = await tx.select().from(columnMappings);
  return Object.fromEntries(rows.map(row => [row.signature, row.mapping]));
}

export const rememberMapping = (
  { tx }: Work,
  signature: string,
  mapping: ColumnMapping,
) =>
  tx
    .insert(columnMappings)
    .values({ signature, mapping })
    .onConflictDoUpdate({
      target: [columnMappings.orgId, columnMappings.signature],
      set: { mapping },
    });

/** Reads an uploaded file, holding no database connection meanwhile. */
export async function readUpload<Kind extends FileKind>(
  services: Services,
  actor: Actor,
  kind: Kind,
  { locationId, filename, mapping }: UploadQuery,
  bytes: Uint8Array,
) {
  const { location, remembered, receivedAt } = await transact(
    services,
    actor,
    async work => ({
      location: await getLocation(work, locationId),
      remembered: await readMappings(work),
      receivedAt: work.now,
    }),
    { readOnly: true },
  );
  const options = {
    filename,
    mapping,
    remembered,
    timeZone: location.timeZone,
  };
  const outcome = await readFile({ kind, bytes, options });
  if ('refusal' in outcome)
    throw new ApiError(
      outcome.refusal.code === 'too_large' ? 413 : 400,
      outcome.refusal,
    );
  return { location, receivedAt, file: outcome.file as FileContents[Kind] };
}

/** I1: rows that cannot be used are left out only once the user agrees. */
export function requireProblemsAgreed(
  { count, items: [first] }: ImportSummary['problems'],
  agreed = false,
) {
  if (!first || agreed) return;
  throw conflict(
    'rows_unusable',
    `Nothing was changed: ${countOf(count, 'row')} cannot be used. Row ${first.row}: ${first.message}. Correct the file, or agree to leave such rows out.`,
  );
}
