import {
  findRegulatorUnit,
  fromRegulatorUnit,
  indexBy,
  type Package,
  type RegulatorHolding,
} from '@dispensary/domain';
import type { MetrcClient, MetrcPackage } from '@dispensary/metrc';

import type { Actor } from '../auth/actor';
import { getLocation } from '../catalog/locations';
import { conflict } from '../http/errors';
import { getPackage } from '../ledger/readPackages';
import type { Services } from '../services';
import { transact } from '../work';
import { openRegulator, refuseAsRegulator } from './connection';

export async function readHolding(
  client: MetrcClient,
  license: string,
  item: Package,
): Promise<RegulatorHolding> {
  if (item.provisionalTag) {
    throw conflict(
      'provisional_tag',
      'Metrc does not know this provisional tag. Enter the package’s real tag first.',
    );
  }
  const { Quantity, UnitOfMeasureName } = await client.package(
    license,
    item.tag,
  );
  const unit = findRegulatorUnit(UnitOfMeasureName);
  if (unit?.measures !== item.unitOfMeasure) {
    const ours = item.unitOfMeasure === 'gram' ? 'grams' : 'units';
    throw conflict(
      'unit_mismatch',
      `Metrc measures this package in ${UnitOfMeasureName}, and the book in ${ours}.`,
    );
  }
  return { unit, held: Quantity, quantity: fromRegulatorUnit(Quantity, unit) };
}

export async function readRegulatorQuantity(
  services: Services,
  actor: Actor,
  packageId: string,
) {
  const { item, location, client } = await transact(
    services,
    actor,
    async work => {
      const item = await getPackage(work, packageId);
      return {
        item,
        location: await getLocation(work, item.locationId),
        client: await openRegulator(work),
      };
    },
  );
  const { quantity } = await readHolding(
    client,
    location.licenseNumber,
    item,
  ).catch(refuseAsRegulator);
  return { quantity, standIn: Boolean(client.answeredByStandIn) };
}

function inOurUnits({
  Label,
  Item,
  Quantity,
  UnitOfMeasureName,
}: MetrcPackage) {
  const unit = findRegulatorUnit(UnitOfMeasureName);
  return {
    tag: Label,
    productName: Item?.Name ?? '',
    /** Null for a volume, whose quantity stays in `regulatorUnit`. */
    unitOfMeasure: unit?.measures ?? null,
    regulatorUnit: UnitOfMeasureName,
    quantity: unit ? fromRegulatorUnit(Quantity, unit) : Quantity,
  };
}

/** Every active package under a location's licence, known to the book or not. Call it outside a transaction. */
export async function readRegulatorQuantities(
  services: Services,
  actor: Actor,
  locationId: string,
) {
  const { location, client } = await transact(services, actor, async work => ({
    location: await getLocation(work, locationId),
    client: await openRegulator(work),
  }));
  const listed = await client
    .activePackages(location.licenseNumber)
    .catch(refuseAsRegulator);
  return {
    byTag: indexBy(listed.map(inOurUnits), item => item.tag),
    standIn: Boolean(client.answeredByStandIn),
  };
}
