import { and, eq } from 'drizzle-orm';

import { anyOf, insertMany } from '../db/bulk';
import { packageDepartures, packages } from '../db/schema';
import type { Work } from '../work';
import { postEntries, type Posting } from './postEntries';

/** Hands packages in transit over to another location, with the entries of their arrival. */
export async function relocatePackages(
  work: Work,
  fromLocationId: string,
  toLocationId: string,
  arrivals: readonly Posting[],
) {
  const { tx } = work;
  const ids = arrivals.map(arrival => arrival.packageId);
  const version = await work.lock(fromLocationId);

  await tx
    .update(packages)
    .set({ locationId: toLocationId, alsoInRoomIds: [] })
    .where(anyOf(packages.id, ids));
  await tx
    .delete(packageDepartures)
    .where(
      and(
        eq(packageDepartures.locationId, toLocationId),
        anyOf(packageDepartures.packageId, ids),
      ),
    );
  await insertMany(
    tx,
    packageDepartures,
    ids.map(packageId => ({ locationId: fromLocationId, packageId, version })),
  );
  work.publish(fromLocationId, {
    departures: ids.map(id => ({ id, version })),
  });
  return postEntries(work, toLocationId, arrivals);
}
