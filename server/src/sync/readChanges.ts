import { and, eq, gt, inArray } from 'drizzle-orm';

import type { Changes } from '@dispensary/domain';

import { discrepancyRecords } from '../approvals/discrepancyRecords';
import { auditRecords, countRecords } from '../audits/auditRecords';
import { stockChangesSince } from '../audits/stockChanges';
import { roomRecords } from '../catalog/rooms';
import { found } from '../db/records';
import {
  audits,
  countEntries,
  locations,
  packageDepartures,
  packages,
} from '../db/schema';
import { readPackages } from '../ledger/readPackages';
import { roomMoveRecords } from '../moves/moveRooms';
import { transfersChangedSince } from '../transfers/transferRecords';
import type { Work } from '../work';

async function recordsChangedSince(
  work: Work,
  locationId: string,
  since: number,
): Promise<Changes> {
  const { tx } = work;
  const openAudits = tx
    .select({ id: audits.id })
    .from(audits)
    .where(and(eq(audits.locationId, locationId), eq(audits.status, 'open')));

  const records = {
    rooms: await roomRecords.changedSince(work, locationId, since),
    packages: await readPackages(
      work,
      and(eq(packages.locationId, locationId), gt(packages.version, since)),
    ),
    departures: await tx
      .select({
        id: packageDepartures.packageId,
        version: packageDepartures.version,
      })
      .from(packageDepartures)
      .where(
        and(
          eq(packageDepartures.locationId, locationId),
          gt(packageDepartures.version, since),
        ),
      ),
    audits: await auditRecords.changedSince(work, locationId, since),
    counts: await countRecords.where(
      work,
      and(
        inArray(countEntries.auditId, openAudits),
        gt(countEntries.version, since),
      ),
    ),
    discrepancies: await discrepancyRecords.changedSince(
      work,
      locationId,
      since,
    ),
    transfers: await transfersChangedSince(work, locationId, since),
    roomMoves:
      since === 0
        ? []
        : await roomMoveRecords.changedSince(work, locationId, since),
  };
  return {
    ...records,
    stockChanges:
      records.packages.length + records.audits.length > 0
        ? await stockChangesSince(work, locationId, since)
        : [],
  };
}

const NO_CHANGES: Changes = {
  rooms: [],
  packages: [],
  departures: [],
  audits: [],
  counts: [],
  stockChanges: [],
  discrepancies: [],
  transfers: [],
  roomMoves: [],
};

/** Needs one snapshot, so that the records are exactly those up to the version. */
export async function readChanges(
  work: Work,
  locationId: string,
  heldVersion: number,
) {
  work.requireLocation(locationId);
  const { version, restoredAtVersion } = found(
    await work.tx
      .select({
        version: locations.version,
        restoredAtVersion: locations.restoredAtVersion,
      })
      .from(locations)
      .where(eq(locations.id, locationId)),
    'Location',
  );
  // A device from before a restore may hold records that no longer exist.
  const since =
    heldVersion < restoredAtVersion || heldVersion > version ? 0 : heldVersion;
  const changes =
    since > 0 && since === version
      ? NO_CHANGES
      : await recordsChangedSince(work, locationId, since);
  return { since, version, ...changes };
}
