import { and, eq, getTableColumns, type SQL, sql } from 'drizzle-orm';

import type { api, Package, ParsedQueryOf } from '@dispensary/domain';

import { anyOf } from '../db/bulk';
import { prepared } from '../db/prepared';
import { afterCursor, atLocation, found, toPage } from '../db/records';
import { readerOf } from '../db/rows';
import { packageDepartures, packages, products } from '../db/schema';
import type { Work } from '../work';

const {
  orgId: _orgId,
  regulatorUnit: _regulatorUnit,
  checkpointAt: _checkpointAt,
  ...ownColumns
} = getTableColumns(packages);

export const packageRecordColumns = {
  ...ownColumns,
  productName: products.name,
  sku: products.sku,
  unitOfMeasure: products.unitOfMeasure,
  category: products.category,
  barcodes: products.barcodes,
  unitCost: sql`coalesce(${packages.unitCost}, ${products.unitCost})`.mapWith(
    packages.unitCost,
  ) as SQL<number | null>,
};

const withProduct = eq(products.id, packages.productId);

const read = readerOf(builder =>
  builder
    .select(packageRecordColumns)
    .from(packages)
    .innerJoin(products, withProduct),
);

/** The filter may name columns of packages and of products. */
export const readPackages = (
  work: Work,
  filter: SQL | undefined,
): Promise<Package[]> => read(work.tx, filter);

function packageReaderBy(key: 'id' | 'tag') {
  // A scan or a sale names one package, which takes less time to read than to plan for.
  const one = prepared(db =>
    db
      .select(packageRecordColumns)
      .from(packages)
      .innerJoin(products, withProduct)
      .where(eq(packages[key], sql.placeholder('value')))
      .prepare(`package_by_${key}`),
  );
  return async (
    work: Work,
    locationId: string,
    values: readonly string[],
  ): Promise<Package[]> => {
    if (values.length === 0) return [];
    const named = await (values.length === 1
      ? one(work.tx).execute({ value: values[0] })
      : readPackages(work, anyOf(packages[key], values)));
    return named.filter(pkg => pkg.locationId === locationId);
  };
}

export const readPackagesById = packageReaderBy('id');
export const readPackagesByTag = packageReaderBy('tag');

export async function findPackage(work: Work, id: string | undefined) {
  const [item] = id ? await readPackages(work, eq(packages.id, id)) : [];
  if (item) work.requireLocation(item.locationId);
  return item;
}

export const getPackage = async (work: Work, id: string) =>
  found([await findPackage(work, id)], 'Package');

export async function listPackages(
  work: Work,
  {
    locationId,
    roomId,
    tag,
    limit,
    cursor,
  }: ParsedQueryOf<typeof api.listPackages>,
) {
  const filter = and(
    atLocation(work, packages.locationId, locationId),
    roomId ? eq(packages.roomId, roomId) : undefined,
    tag ? eq(packages.tag, tag) : undefined,
    afterCursor(packages.id, cursor),
  );
  return toPage(
    await read(work.tx, filter, { by: packages.id, limit: limit + 1 }),
    limit,
  );
}

/** Narrows a filter to packages that are at the location, or were sent from it. */
export const everHeldAt = (locationId: string, filter: SQL) =>
  sql`${filter} and (${packages.locationId} = ${locationId} or exists (
    select from ${packageDepartures}
    where ${packageDepartures.locationId} = ${locationId} and ${packageDepartures.packageId} = ${packages.id}))`;
