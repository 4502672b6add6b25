import { and, eq } from 'drizzle-orm';

import {
  type FedPackage,
  type FeedMovement,
  feedMovementSchema,
  happenedAt,
  indexBy,
  indexById,
  inOrderOfTime,
  type MovementsResult,
  oversold,
  signedChangeOf,
  triageMovement,
  unique,
} from '@dispensary/domain';

import { dateIncludedSales } from '../approvals/importedChanges';
import { postMovements } from '../approvals/lateMovements';
import { anyOf } from '../db/bulk';
import { recordsOf } from '../db/records';
import { readMany } from '../db/rows';
import { locations, movements, packages, products } from '../db/schema';
import { everHeldAt } from '../ledger/readPackages';
import type { Work } from '../work';

export const movementRecords = recordsOf(
  movements,
  feedMovementSchema,
  'Movement',
);

export type PackagesByTag = Map<string, FedPackage>;

export async function readFedPackages(
  { tx }: Work,
  locationId: string,
  named: { tag: string }[],
): Promise<PackagesByTag> {
  const { id, tag, status, checkpointAt, lastCountedAt } = packages;
  const query = tx
    .select({
      id,
      tag,
      status,
      checkpointAt,
      lastCountedAt,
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

/** By tag, where the packages that were transferred from this location are now. */
async function readDestinations(
  { tx }: Work,
  locationId: string,
  named: { tag: string }[],
) {
  const rows =
    named.length === 0
      ? []
      : await tx
          .select({ tag: packages.tag, name: locations.name })
          .from(packages)
          .innerJoin(locations, eq(locations.id, packages.locationId))
          .where(
            everHeldAt(
              locationId,
              anyOf(
                packages.tag,
                named.map(({ tag }) => tag),
              ),
            ),
          );
  return new Map(rows.map(({ tag, name }) => [tag, name]));
}

/** L4: posts the movements that the book can take, and gives each one its status. The caller stores them. */
export async function settleMovements(
  work: Work,
  locationId: string,
  unsettled: FeedMovement[],
  targets: PackagesByTag,
): Promise<FeedMovement[]> {
  const sentTo = await readDestinations(
    work,
    locationId,
    unsettled.filter(({ tag }) => !targets.has(tag)),
  );
  const triaged = inOrderOfTime(unsettled).map(movement => {
    const { id, kind, tag } = movement;
    const target = targets.get(tag);
    const at = happenedAt(movement);
    return {
      movement,
      outcome: triageMovement({ ...movement, at }, target, sentTo.get(tag)),
      incoming: target
        ? [
            {
              id,
              packageId: target.id,
              kind,
              change: signedChangeOf(movement),
              at,
            },
          ]
        : [],
      isSaleBeforeCount: kind === 'sale' && at <= (target?.lastCountedAt ?? ''),
    };
  });
  await dateIncludedSales(
    work,
    locationId,
    triaged.flatMap(item =>
      item.outcome.status === 'included' && item.isSaleBeforeCount
        ? item.incoming
        : [],
    ),
  );
  const { refused } = await postMovements(
    work,
    locationId,
    triaged.flatMap(item =>
      item.outcome.status === 'applied' ? item.incoming : [],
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
