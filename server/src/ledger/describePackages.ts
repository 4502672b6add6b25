import { updateMany } from '../db/bulk';
import { packages } from '../db/schema';
import type { Work } from '../work';
import type { NewPackage } from './postEntries';
import { readPackagesById } from './readPackages';

type Details = Partial<Omit<NewPackage, 'quantity' | 'roomId'>> & {
  id: string;
};

/**
 * Changes what the ledger does not govern (tare, cost, other rooms) and tells
 * the devices. Every row needs the same keys; ids alone resend the packages.
 */
export async function describePackages(
  work: Work,
  locationId: string,
  details: readonly Details[],
) {
  if (details.length === 0) return [];
  const version = await work.lock(locationId);
  await updateMany(
    work.tx,
    packages,
    details.map(row => ({ ...row, version, updatedAt: work.now })),
  );
  const changed = await readPackagesById(
    work,
    locationId,
    details.map(row => row.id),
  );
  work.publish(locationId, { packages: changed });
  return changed;
}
