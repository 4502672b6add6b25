import { eq } from 'drizzle-orm';

import { effectiveReasonMapping, type ReasonMapping } from '@dispensary/domain';

import type { Actor } from '../auth/actor';
import { getLocation } from '../catalog/locations';
import { regulatorReasons } from '../db/schema';
import { invalid } from '../http/errors';
import type { Services } from '../services';
import { transact, type Work } from '../work';
import { openRegulator, refuseAsRegulator } from './connection';

export async function findChosenReasons({ tx }: Work, locationId: string) {
  const [chosen] = await tx
    .select()
    .from(regulatorReasons)
    .where(eq(regulatorReasons.locationId, locationId));
  return chosen?.mapping;
}

export async function readReasons(
  services: Services,
  actor: Actor,
  locationId: string,
) {
  const { location, client, chosen } = await transact(
    services,
    actor,
    async work => ({
      location: await getLocation(work, locationId),
      client: await openRegulator(work),
      chosen: await findChosenReasons(work, locationId),
    }),
  );
  const available = await client
    .adjustmentReasons(location.licenseNumber)
    .catch(refuseAsRegulator);
  return {
    available,
    mapping: effectiveReasonMapping(available, chosen),
    standIn: Boolean(client.answeredByStandIn),
  };
}

export async function chooseReasons(
  services: Services,
  actor: Actor,
  locationId: string,
  mapping: ReasonMapping,
) {
  const { available, standIn } = await readReasons(services, actor, locationId);
  for (const [reason, name] of Object.entries(mapping)) {
    if (name !== null && !available.includes(name)) {
      throw invalid(
        `mapping.${reason}`,
        'is not one of this licence’s reasons',
      );
    }
  }
  await transact(services, actor, ({ tx }) =>
    tx
      .insert(regulatorReasons)
      .values({ locationId, mapping })
      .onConflictDoUpdate({
        target: regulatorReasons.locationId,
        set: { mapping },
      }),
  );
  return {
    available,
    mapping: effectiveReasonMapping(available, mapping),
    standIn,
  };
}
