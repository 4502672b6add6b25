import { api } from '@dispensary/domain';

import { atLocation } from '../db/records';
import { locations } from '../db/schema';
import { route } from '../http/route';
import { getPackage, listPackages } from '../ledger/readPackages';
import {
  createLocation,
  getLocation,
  locationRecords,
  updateLocation,
} from './locations';
import { createPackage, updatePackage } from './packages';
import {
  createProduct,
  listProducts,
  productRecords,
  updateProduct,
} from './products';
import { createRoom, roomRecords, updateRoom } from './rooms';

export const catalogRoutes = [
  route(api.listLocations, (work, { query }) =>
    locationRecords.page(
      work,
      query,
      atLocation(work, locations.id, query.locationId),
    ),
  ),
  route(api.getLocation, (work, { params }) => getLocation(work, params.id)),
  route(api.createLocation, (work, { body }) => createLocation(work, body)),
  route(api.updateLocation, (work, { params, body }) =>
    updateLocation(work, params.id, body),
  ),

  route(api.listRooms, (work, { query }) => roomRecords.page(work, query)),
  route(api.getRoom, (work, { params }) => roomRecords.get(work, params.id)),
  route(api.createRoom, (work, { body }) => createRoom(work, body)),
  route(api.updateRoom, (work, { params, body }) =>
    updateRoom(work, params.id, body),
  ),

  route(api.listProducts, (work, { query }) => listProducts(work, query)),
  route(api.getProduct, (work, { params }) =>
    productRecords.get(work, params.id),
  ),
  route(api.createProduct, (work, { body }) => createProduct(work, body)),
  route(api.updateProduct, (work, { params, body }) =>
    updateProduct(work, params.id, body),
  ),

  route(api.listPackages, (work, { query }) => listPackages(work, query)),
  route(api.getPackage, (work, { params }) => getPackage(work, params.id)),
  route(api.createPackage, (work, { body }) => createPackage(work, body)),
  route(api.updatePackage, (work, { params, body }) =>
    updatePackage(work, params.id, body),
  ),
];
