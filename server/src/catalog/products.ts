import { and, eq, inArray, type SQL, sql } from 'drizzle-orm';

import {
  type api,
  groupBy,
  type ParsedBodyOf,
  type ParsedQueryOf,
  productSchema,
  type UnitOfMeasure,
} from '@dispensary/domain';

import { anyOf } from '../db/bulk';
import { checkCursor, found, recordsOf, toPage } from '../db/records';
import { readMany } from '../db/rows';
import { discrepancies, packages, products } from '../db/schema';
import { invalid } from '../http/errors';
import { describePackages } from '../ledger/describePackages';
import type { Work } from '../work';
import { locationRecords, lockAnyLocation } from './locations';

export const productRecords = recordsOf(products, productSchema, 'Product');

/** Products whose name, SKU or category holds every word. */
const productsMatching = (search = '') =>
  and(
    ...(search.match(/\S+/g) ?? []).map(
      word =>
        sql`strpos(lower(concat_ws(' ', ${products.name}, ${products.sku}, ${products.category})), lower(${word})) > 0`,
    ),
  );

/** By name, so that the first page is the start of the alphabet. */
export async function listProducts(
  { tx }: Work,
  { search, limit, cursor }: ParsedQueryOf<typeof api.listProducts>,
) {
  const order = sql`lower(name), id`;
  const after =
    cursor &&
    sql`(${order}) > (select ${order} from ${products} where id = ${checkCursor(cursor)})`;
  const query = tx
    .select(productRecords.columns)
    .from(products)
    .where(and(productsMatching(search), after || undefined))
    .orderBy(order)
    .limit(limit + 1);
  return toPage(await readMany(tx, query), limit);
}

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

/** A wrongly guessed unit can be corrected until something has been decided or reported in it. */
async function checkUnitChange(
  { tx }: Work,
  productId: string,
  unit: UnitOfMeasure,
) {
  const has = async (condition: SQL) =>
    (await tx.$count(
      packages,
      and(eq(packages.productId, productId), condition),
    )) > 0;
  if (
    unit === 'each' &&
    (await has(
      sql`(${packages.quantity} % 1 <> 0 or ${packages.regulatorUnit} is not null)`,
    ))
  )
    throw invalid(
      'unitOfMeasure',
      'cannot be units while a package holds a weight',
    );
  if (
    await has(
      inArray(
        packages.id,
        tx.select({ id: discrepancies.packageId }).from(discrepancies),
      ),
    )
  )
    throw invalid(
      'unitOfMeasure',
      'cannot change once a package has had a discrepancy',
    );
}

export async function updateProduct(
  work: Work,
  id: string,
  changes: ParsedBodyOf<typeof api.updateProduct>,
) {
  await lockEveryLocation(work);
  const { unitOfMeasure } = await productRecords.get(work, id);
  if (changes.unitOfMeasure && changes.unitOfMeasure !== unitOfMeasure)
    await checkUnitChange(work, id, changes.unitOfMeasure);
  await work.tx
    .update(products)
    .set({ id, ...changes })
    .where(eq(products.id, id));
  await resendPackagesOf(work, [id]);
  return productRecords.get(work, id);
}
