import { randomUUID } from 'node:crypto';

import dayjs from 'dayjs';
import { and, between, eq } from 'drizzle-orm';

import {
  type api,
  type FeedMovement,
  groupBy,
  type ParsedBodyOf,
  type ReportedMovement,
  screenMovements,
  splitTwins,
  unique,
  wasReportedEarly,
} from '@dispensary/domain';

import { anyOf, insertMany } from '../db/bulk';
import { movements } from '../db/schema';
import { invalid } from '../http/errors';
import type { Work } from '../work';
import { readKept, saveKept } from './keptMovements';
import {
  movementRecords,
  type PackagesByTag,
  readFedPackages,
  settleMovements,
  tallyMovements,
} from './settleMovements';

/** Locks the location, and sorts a batch into the new, the repeated and the faulty. */
export async function openBatch<Item extends ReportedMovement>(
  work: Work,
  locationId: string,
  reported: Item[],
) {
  await work.lock(locationId);
  const targets = await readFedPackages(work, locationId, reported);
  const recorded = await movementRecords.where(
    work,
    and(
      eq(movements.locationId, locationId),
      anyOf(
        movements.externalId,
        reported.map(({ id }) => id),
      ),
    ),
  );
  return { targets, ...screenMovements(reported, recorded, targets, work.now) };
}

async function readOvertaken(
  work: Work,
  locationId: string,
  fresh: ReportedMovement[],
) {
  const arrivals = groupBy(
    fresh.filter(({ kind }) => kind !== 'sale'),
    ({ tag }) => tag,
  );
  if (arrivals.size === 0) return [];
  const kept = await readKept(
    work,
    locationId,
    anyOf(movements.tag, [...arrivals.keys()]),
  );
  return kept.filter(movement =>
    wasReportedEarly(movement, arrivals.get(movement.tag) ?? []),
  );
}

async function readOfSameMinutes(
  work: Work,
  locationId: string,
  fresh: ReportedMovement[],
) {
  const times = fresh.map(({ at }) => at).sort();
  return movementRecords.where(
    work,
    and(
      eq(movements.locationId, locationId),
      between(
        movements.at,
        dayjs(times[0]).startOf('minute').toISOString(),
        dayjs(times.at(-1)).endOf('minute').toISOString(),
      ),
      anyOf(movements.tag, unique(fresh.map(({ tag }) => tag))),
    ),
  );
}

/** Stores new movements and applies those that fit. */
export async function recordBatch(
  work: Work,
  locationId: string,
  { fresh, targets }: { fresh: ReportedMovement[]; targets: PackagesByTag },
  source: FeedMovement['source'],
) {
  const overtaken = await readOvertaken(work, locationId, fresh);
  const received = fresh.map(
    ({ id, tag, kind, quantity, at }): FeedMovement => ({
      id: randomUUID(),
      locationId,
      externalId: id,
      source,
      tag,
      kind,
      quantity,
      at,
      receivedAt: work.now,
      status: 'needsAttention',
      reason: null,
      resolvedBy: null,
      resolvedAt: null,
    }),
  );
  const { firsts, twins } = splitTwins(
    received,
    await readOfSameMinutes(work, locationId, fresh),
  );
  const settled = await settleMovements(
    work,
    locationId,
    [...overtaken, ...firsts],
    targets,
  );
  const storedIds = new Set(overtaken.map(({ id }) => id));
  const added = [...twins, ...settled.filter(({ id }) => !storedIds.has(id))];
  await insertMany(work.tx, movements, added);
  await saveKept(
    work,
    settled.filter(({ id }) => storedIds.has(id)),
  );
  return added;
}

export async function reportMovements(
  work: Work,
  { locationId, movements: reported }: ParsedBodyOf<typeof api.reportMovements>,
) {
  const batch = await openBatch(work, locationId, reported);
  const [fault] = batch.faults;
  if (fault)
    throw invalid(
      `movements[${reported.indexOf(fault.movement)}].${fault.field}`,
      fault.message,
    );
  return tallyMovements(
    await recordBatch(work, locationId, batch, 'api'),
    batch.repeated,
  );
}
