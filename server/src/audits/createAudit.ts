import { randomUUID } from 'node:crypto';

import { indexById, type NewAudit, startedAudit } from '@dispensary/domain';

import { roomRecords } from '../catalog/rooms';
import { anyOf } from '../db/bulk';
import { packages } from '../db/schema';
import { invalid } from '../http/errors';
import { everHeldAt, readPackages } from '../ledger/readPackages';
import type { Work } from '../work';
import { auditRecords, insertAudit } from './auditRecords';

/** A room since deactivated, or a package since sent away, passes: the audit may have begun offline. */
async function checkScope(
  work: Work,
  { locationId, roomId, packageIds }: NewAudit,
) {
  if (
    roomId &&
    (await roomRecords.find(work, roomId))?.locationId !== locationId
  ) {
    throw invalid('roomId', 'is not a room at this location');
  }
  if (!packageIds) return;
  const known = indexById(
    await readPackages(
      work,
      everHeldAt(locationId, anyOf(packages.id, packageIds)),
    ),
  );
  const stranger = packageIds.findIndex(id => !known.has(id));
  if (stranger >= 0)
    throw invalid(
      `packageIds[${stranger}]`,
      'is not a package at this location',
    );
}

export async function createAudit(work: Work, request: NewAudit) {
  await work.lock(request.locationId);
  const repeated = await auditRecords.find(work, request.id);
  if (repeated) return repeated;
  await checkScope(work, request);

  const { id = randomUUID(), startedAt = work.now } = request;
  return insertAudit(
    work,
    startedAudit(
      {
        ...request,
        id,
        startedAt: startedAt < work.now ? startedAt : work.now,
      },
      { id: work.actor.id, name: work.actor.displayName },
    ),
  );
}
