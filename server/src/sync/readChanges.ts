import { and, eq, gt, inArray } from 'drizzle-orm';

import {
  auditSchema,
  countEntrySchema,
  discrepancySchema,
} from '@dispensary/domain';

import { roomRecords } from '../catalog/rooms';
import { found, locationRecordsOf, recordsOf } from '../db/records';
import {
  audits,
  countEntries,
  discrepancies,
  locations,
  packageDepartures,
  packages,
} from '../db/schema';
import { readPackages } from '../ledger/readPackages';
import { roomMoveRecords } from '../moves/moveRooms';
import { transfersChangedSince } from '../transfers/transferRecords';
import type { Work } from '../work';

const auditRecords = locationRecordsOf(audits, auditSchema, 'Audit');
const countRecords = recordsOf(countEntries, countEntrySchema, 'Count');
const discrepancyRecords = locationRecordsOf(
  discrepancies,
  discrepancySchema,
  'Discrepancy',
);

/** Needs one snapshot, so that the records are exactly those up to the version. */
export async function readChanges(
  work: Work,
  locationId: string,
  since: number,
) {
  work.requireLocation(locationId);
  const { tx } = work;
  const { version } = found(
    await tx
      .select({ version: locations.version })
      .from(locations)
      .where(eq(locations.id, locationId)),
    'Location',
  );
  const openAudits = tx
    .select({ id: audits.id })
    .from(audits)
    .where(and(eq(audits.locationId, locationId), eq(audits.status, 'open')));

  return {
    version,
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
}
