import { and, eq, sql } from 'drizzle-orm';

import {
  type api,
  groupBy,
  type ParsedBodyOf,
  productSchema,
} from '@dispensary/domain';

import { anyOf } from '../db/bulk';
import { found, recordsOf } from '../db/records';
import { packages, products } from '../db/schema';
import { invalid } from '../http/errors';
import { describePackages } from '../ledger/describePackages';
import type { Work } from '../work';
import { locationRecords, lockAnyLocation } from './locations';

export const productRecords = recordsOf(products, productSchema, 'Product');

/** Products whose name, SKU or category holds every word. */
export const productsMatching = (search = '') =>
  and(
    ...(search.match(/\S+/g) ?? []).map(
      word =>
        sql`strpos(lower(concat_ws(' ', ${products.name}, ${products.sku}, ${products.category})), lower(${word})) > 0`,
    ),
  );

export const createProduct = async (
  work: Work,
  fields: ParsedBodyOf<typeof api.createProduct>,
) =>
  (await productRecords.find(work, fields.id)) ??
  found(
    await work.tx
      .insert(products)
      .values(fields)
      .returning(productRecords.columns),
    'Product',
  );

/** Before a product changes: any location could be adding a package of it, with the old details. */
export async function lockEveryLocation(work: Work) {
  const locations = await locationRecords.where(work);
  for (const locationId of locations.map(location => location.id).sort())
    await lockAnyLocation(work, locationId);
}

/** Packages carry their product's details on the devices. */
export async function resendPackagesOf(work: Work, productIds: string[]) {
  const held = await work.tx
    .select({ id: packages.id, locationId: packages.locationId })
    .from(packages)
    .where(anyOf(packages.productId, productIds));
  for (const [locationId, items] of groupBy(held, item => item.locationId))
    await describePackages(
      work,
      locationId,
      items.map(item => ({ id: item.id })),
    );
}

export async function updateProduct(
  work: Work,
  id: string,
  changes: ParsedBodyOf<typeof api.updateProduct>,
) {
  await lockEveryLocation(work);
  const { unitOfMeasure } = await productRecords.get(work, id);
  const held = await work.tx.$count(packages, eq(packages.productId, id));
  if (held > 0 && (changes.unitOfMeasure ?? unitOfMeasure) !== unitOfMeasure)
    throw invalid(
      'unitOfMeasure',
      'cannot change once the product has packages',
    );

  await work.tx
    .update(products)
    .set({ id, ...changes })
    .where(eq(products.id, id));
  await resendPackagesOf(work, [id]);
  return productRecords.get(work, id);
}
