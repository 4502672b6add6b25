import { z } from 'zod';

import { unique } from '../collections';
import { endpoint, readEndpoints } from '../endpoint';
import {
  batchOf,
  flagSchema,
  idSchema,
  listQuerySchema,
  nameSchema,
  tagSchema,
  textSchema,
} from '../fields';
import { isTimeZone } from '../localTime';
import { quantitySchema, unitOfMeasureSchema } from '../quantity';
import {
  locationSchema,
  packageSchema,
  productSchema,
  roomSchema,
} from './records';

export const unitCostSchema = z
  .number('must be a number')
  .min(0, 'cannot be negative')
  .max(1_000_000, 'cannot be more than 1,000,000');

export const locationFieldsSchema = z.object({
  name: nameSchema,
  licenseNumber: textSchema(100),
  timeZone: textSchema(100).refine(
    isTimeZone,
    'must be a time zone such as America/Denver',
  ),
  countEveryDays: z
    .int('must be a whole number of days')
    .min(1, 'must be at least 1 day')
    .max(366, 'can be at most 366 days'),
});

export const roomFieldsSchema = z.object({ name: nameSchema });

export const productFieldsSchema = z.object({
  sku: textSchema(100),
  name: nameSchema,
  unitOfMeasure: unitOfMeasureSchema,
  category: textSchema(200),
  barcodes: batchOf(textSchema(100).min(1, 'is required'), 100).overwrite(
    unique,
  ),
  unitCost: unitCostSchema.nullable(),
});

const alsoInRoomIdsSchema = batchOf(idSchema, 100).overwrite(unique);

const locations = readEndpoints('/locations', 'locations', locationSchema);
const rooms = readEndpoints('/rooms', 'rooms', roomSchema);
const products = readEndpoints('/products', 'products', productSchema);
const packages = readEndpoints('/packages', 'packages', packageSchema);

export const catalogApi = {
  listLocations: locations.list,
  getLocation: locations.get,
  createLocation: endpoint({
    method: 'POST',
    path: '/locations',
    summary: 'Add a location',
    access: 'admin',
    body: locationFieldsSchema
      .partial({ timeZone: true, countEveryDays: true })
      .extend({
        id: idSchema.optional(),
        licenseNumber: locationFieldsSchema.shape.licenseNumber.default(''),
      }),
    response: locationSchema,
  }),
  updateLocation: endpoint({
    method: 'PATCH',
    path: '/locations/:id',
    summary: 'Change a location, or deactivate one with no stock or open work',
    access: 'admin',
    body: locationFieldsSchema.extend({ active: flagSchema }).partial(),
    response: locationSchema,
  }),
  listRooms: rooms.list,
  getRoom: rooms.get,
  createRoom: endpoint({
    method: 'POST',
    path: '/rooms',
    summary: 'Add a room',
    access: 'admin',
    body: z.object({
      id: idSchema.optional(),
      locationId: idSchema,
      name: nameSchema,
    }),
    response: roomSchema,
  }),
  updateRoom: endpoint({
    method: 'PATCH',
    path: '/rooms/:id',
    summary: 'Rename a room, or deactivate an empty one',
    access: 'admin',
    body: roomFieldsSchema.extend({ active: flagSchema }).partial(),
    response: roomSchema,
  }),
  listProducts: endpoint({
    ...products.list,
    query: listQuerySchema.extend({ search: textSchema(200).optional() }),
  }),
  getProduct: products.get,
  createProduct: endpoint({
    method: 'POST',
    path: '/products',
    summary: 'Add a product',
    access: 'manager',
    body: productFieldsSchema
      .partial({ barcodes: true, unitCost: true })
      .extend({
        id: idSchema.optional(),
        sku: productFieldsSchema.shape.sku.default(''),
        category: productFieldsSchema.shape.category.default(''),
      }),
    response: productSchema,
  }),
  updateProduct: endpoint({
    method: 'PATCH',
    path: '/products/:id',
    summary: 'Change a product; its unit only while it has no packages',
    access: 'manager',
    body: productFieldsSchema.partial(),
    response: productSchema,
  }),
  listPackages: endpoint({
    ...packages.list,
    query: listQuerySchema.extend({
      roomId: idSchema.optional(),
      tag: tagSchema.optional(),
    }),
  }),
  getPackage: packages.get,
  createPackage: endpoint({
    method: 'POST',
    path: '/packages',
    summary: 'Add a package, with its opening entry in the ledger',
    access: 'manager',
    body: z.object({
      id: idSchema.optional(),
      locationId: idSchema,
      roomId: idSchema,
      productId: idSchema,
      tag: tagSchema,
      quantity: quantitySchema,
      sourceTags: batchOf(tagSchema, 100).optional(),
      alsoInRoomIds: alsoInRoomIdsSchema.optional(),
    }),
    response: packageSchema,
  }),
  updatePackage: endpoint({
    method: 'PATCH',
    path: '/packages/:id',
    summary: "Change a package's cost, or the other rooms that it is kept in",
    access: 'manager',
    body: z
      .strictObject(
        {
          alsoInRoomIds: alsoInRoomIdsSchema,
          unitCost: unitCostSchema.nullable(),
        },
        {
          error: issue =>
            issue.code === 'unrecognized_keys'
              ? `cannot edit ${issue.keys[0]}: stock changes only by a count, a movement or a move`
              : undefined,
        },
      )
      .partial(),
    response: packageSchema,
  }),
};
