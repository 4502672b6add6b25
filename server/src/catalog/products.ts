import { type api, type ParsedBodyOf, productSchema } from '@dispensary/domain';

import { found, recordsOf } from '../db/records';
import { products } from '../db/schema';
import type { Work } from '../work';

export const productRecords = recordsOf(products, productSchema, 'Product');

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
