import { randomUUID } from 'node:crypto';

import {
  type api,
  type Package,
  type ParsedBodyOf,
  quantityProblem,
} from '@dispensary/domain';

import { found } from '../db/records';
import { invalid } from '../http/errors';
import { describePackages } from '../ledger/describePackages';
import { openPackages } from '../ledger/postEntries';
import {
  findPackage,
  getPackage,
  readPackagesById,
} from '../ledger/readPackages';
import type { Work } from '../work';
import { productRecords } from './products';
import { getActiveRoom } from './rooms';

async function checkOtherRooms(
  work: Work,
  { locationId, roomId }: Pick<Package, 'locationId' | 'roomId'>,
  otherIds: string[] = [],
) {
  for (const otherId of otherIds) {
    if (otherId === roomId)
      throw invalid('alsoInRoomIds', "cannot include the package's own room");
    await getActiveRoom(work, locationId, otherId, 'alsoInRoomIds');
  }
}

export async function createPackage(
  work: Work,
  { id, locationId, ...fields }: ParsedBodyOf<typeof api.createPackage>,
) {
  await work.lock(locationId);
  const repeated = await findPackage(work, id);
  if (repeated) return repeated;

  await getActiveRoom(work, locationId, fields.roomId);
  await checkOtherRooms(work, { locationId, ...fields }, fields.alsoInRoomIds);
  const product = await productRecords.find(work, fields.productId);
  if (!product) throw invalid('productId', 'is not a known product');
  const problem = quantityProblem(fields.quantity, product.unitOfMeasure);
  if (problem) throw invalid('quantity', problem);

  return found(
    await openPackages(work, locationId, [
      { ...fields, id: id ?? randomUUID() },
    ]),
    'Package',
  );
}

export async function updatePackage(
  work: Work,
  id: string,
  changes: ParsedBodyOf<typeof api.updatePackage>,
) {
  const { locationId } = await getPackage(work, id);
  await work.lock(locationId);
  const item = found(await readPackagesById(work, locationId, [id]), 'Package');
  await checkOtherRooms(work, item, changes.alsoInRoomIds);
  return found(
    await describePackages(work, locationId, [{ id, ...changes }]),
    'Package',
  );
}
