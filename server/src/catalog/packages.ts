import { randomUUID } from 'node:crypto';

import {
  type api,
  type ParsedBodyOf,
  quantityProblem,
} from '@dispensary/domain';

import { found } from '../db/records';
import { invalid } from '../http/errors';
import { openPackages } from '../ledger/postEntries';
import { findPackage } from '../ledger/readPackages';
import type { Work } from '../work';
import { productRecords } from './products';
import { getActiveRoom } from './rooms';

export async function createPackage(
  work: Work,
  { id, locationId, ...fields }: ParsedBodyOf<typeof api.createPackage>,
) {
  await work.lock(locationId);
  const repeated = await findPackage(work, id);
  if (repeated) return repeated;

  await getActiveRoom(work, locationId, fields.roomId);
  for (const roomId of fields.alsoInRoomIds ?? [])
    await getActiveRoom(work, locationId, roomId, 'alsoInRoomIds');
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
