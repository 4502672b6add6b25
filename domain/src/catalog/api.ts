import { z } from 'zod';

import { endpoint, readEndpoints } from '../endpoint';
import {
  batchOf,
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
    body: z.object({
      id: idSchema.optional(),
      name: nameSchema,
      licenseNumber: textSchema(100).default(''),
      timeZone: textSchema(100)
        .refine(isTimeZone, 'must be a time zone such as America/Denver')
        .optional(),
    }),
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
  listProducts: products.list,
  getProduct: products.get,
  createProduct: endpoint({
    method: 'POST',
    path: '/products',
    summary: 'Add a product',
    access: 'manager',
    body: z.object({
      id: idSchema.optional(),
      sku: textSchema(100).default(''),
      name: nameSchema,
      unitOfMeasure: unitOfMeasureSchema,
      category: textSchema(200).default(''),
      barcodes: batchOf(textSchema(100).min(1, 'is required'), 100).optional(),
      unitCost: unitCostSchema.nullish(),
    }),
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
      alsoInRoomIds: batchOf(idSchema, 100).optional(),
    }),
    response: packageSchema,
  }),
};
