import { and, eq } from 'drizzle-orm';

import {
  type FedPackage,
  type FeedMovement,
  feedMovementSchema,
  indexBy,
  indexById,
  inOrderOfTime,
  type MovementsResult,
  oversold,
  signedChangeOf,
  triageMovement,
  unique,
} from '@dispensary/domain';

import { postMovements } from '../approvals/lateMovements';
import { anyOf, readMany } from '../db/bulk';
import { recordsOf } from '../db/records';
import { movements, packages, products } from '../db/schema';
import type { Work } from '../work';

export const movementRecords = recordsOf(
  movements,
  feedMovementSchema,
  'Movement',
);

export type PackagesByTag = Map<string, FedPackage>;

export async function readPackagesByTag(
  { tx }: Work,
  locationId: string,
  named: { tag: string }[],
): Promise<PackagesByTag> {
  const { id, tag, status, checkpointAt } = packages;
  const query = tx
    .select({
      id,
      tag,
      status,
      checkpointAt,
      unitOfMeasure: products.unitOfMeasure,
    })
    .from(packages)
    .innerJoin(products, eq(products.id, packages.productId))
    .where(
      and(
        eq(packages.locationId, locationId),
        anyOf(tag, unique(named.map(item => item.tag))),
      ),
    );
  return indexBy(await readMany(tx, query), item => item.tag);
}

/** L4: posts the movements that the book can take, and gives each one its status. The caller stores them. */
export async function settleMovements(
  work: Work,
  locationId: string,
  unsettled: FeedMovement[],
  targets: PackagesByTag,
): Promise<FeedMovement[]> {
  const triaged = inOrderOfTime(unsettled).map(movement => ({
    movement,
    outcome: triageMovement(movement, targets.get(movement.tag)),
  }));
  const { refused } = await postMovements(
    work,
    locationId,
    triaged.flatMap(({ movement, outcome }) =>
      outcome.status === 'applied'
        ? {
            id: movement.id,
            packageId: outcome.target.id,
            kind: movement.kind,
            change: signedChangeOf(movement),
            at: movement.at,
          }
        : [],
    ),
  );
  const refusals = indexById(refused);
  return triaged.map(({ movement, outcome }) => {
    const refusal = refusals.get(movement.id);
    if (outcome.status !== 'applied') return { ...movement, ...outcome };
    return refusal
      ? { ...movement, ...oversold(refusal.available, outcome.target) }
      : { ...movement, status: outcome.status };
  });
}

export function tallyMovements(
  settled: FeedMovement[],
  repeated: number,
): MovementsResult {
  const withStatus = (wanted: FeedMovement['status']) =>
    settled.filter(({ status }) => status === wanted);
  return {
    applied: withStatus('applied').length,
    included: withStatus('included').length,
    repeated,
    needsAttention: withStatus('needsAttention').map(
      ({ externalId, tag, reason }) => ({
        id: externalId,
        tag,
        reason: reason ?? '',
      }),
    ),
  };
}
