import dayjs from 'dayjs';
import {
  and,
  eq,
  gt,
  gte,
  lt,
  lte,
  min,
  not,
  or,
  type SQL,
  sql,
} from 'drizzle-orm';

import type { Audit, StockChange } from '@dispensary/domain';

import { readMany } from '../db/rows';
import { audits, countEntries, ledgerEntries } from '../db/schema';
import type { Work } from '../work';

/** A device that has been away this long may hold an audit that we have not heard of. */
const OFFLINE_HOURS = 12;

const { id, packageId, kind, change, occurredAt, recordedAt, version } =
  ledgerEntries;

/** Stock that is entered after it was counted has not arrived a second time. */
const opensPackage = sql`(${ledgerEntries.fromRoomId} is null and ${ledgerEntries.balance} = ${change})`;

const readWhere = (
  { tx }: Work,
  locationId: string,
  ...filters: (SQL | undefined)[]
): Promise<StockChange[]> =>
  readMany(
    tx,
    tx
      .select({
        id: sql<string>`${id}::text`,
        packageId,
        kind,
        change,
        occurredAt,
        version,
      })
      .from(ledgerEntries)
      .where(
        and(
          eq(ledgerEntries.locationId, locationId),
          not(opensPackage),
          ...filters,
        ),
      )
      .orderBy(occurredAt, id),
  );

/** The earliest start or count of these audits. */
function countingSince({ tx }: Work, filter: SQL | undefined) {
  const firstCount = tx
    .select({ countedAt: min(countEntries.countedAt) })
    .from(countEntries)
    .where(eq(countEntries.auditId, audits.id));
  return sql`(select min(least(${audits.startedAt}, ${firstCount})) from ${audits} where ${filter})`;
}

/** C2: what happened to the location's stock while the audit was open. */
export const readStockChanges = (work: Work, audit: Audit) =>
  readWhere(
    work,
    audit.locationId,
    gte(occurredAt, countingSince(work, eq(audits.id, audit.id))),
    audit.finishedAt ? lte(recordedAt, audit.finishedAt) : undefined,
  );

/** Devices may have dropped these, as no audit needed them. */
export const readChangesBeforeStart = (
  work: Work,
  audit: Audit,
  from: string,
) =>
  readWhere(
    work,
    audit.locationId,
    gte(occurredAt, from),
    lt(occurredAt, audit.startedAt),
  );

/** What a device at that version lacks for the audits that are open. */
export function stockChangesSince(
  work: Work,
  locationId: string,
  since: number,
) {
  const isOpen = and(
    eq(audits.locationId, locationId),
    eq(audits.status, 'open'),
  );
  const recently =
    since > 0
      ? dayjs(work.now).subtract(OFFLINE_HOURS, 'hour').toISOString()
      : null;
  return readWhere(
    work,
    locationId,
    gte(occurredAt, sql`least(${countingSince(work, isOpen)}, ${recently})`),
    or(
      gt(version, since),
      gte(
        occurredAt,
        countingSince(work, and(isOpen, gt(audits.version, since))),
      ),
    ),
  );
}
