import { eq } from 'drizzle-orm';

import { api } from '@dispensary/domain';

import { locationRecords } from '../catalog/locations';
import { locations } from '../db/schema';
import { route } from '../http/route';
import { cancelTransfer } from './cancelTransfer';
import { receiveTransfer } from './receiveTransfer';
import { replaceProvisionalTag } from './replaceTag';
import { createTransfer, sendTransfer, updateTransfer } from './sendTransfer';
import { getTransfer, listTransfers } from './transferRecords';

export const transfersRoutes = [
  route(api.listTransfers, (work, { query }) => listTransfers(work, query)),
  route(api.getTransfer, (work, { params }) => getTransfer(work, params.id)),
  route(api.listDestinations, work =>
    locationRecords.where(work, eq(locations.active, true)),
  ),
  route(api.createTransfer, (work, { body }) => createTransfer(work, body)),
  route(api.updateTransfer, (work, { params, body }) =>
    updateTransfer(work, params.id, body),
  ),
  route(api.sendTransfer, (work, { params }) => sendTransfer(work, params.id)),
  route(api.receiveTransfer, (work, { params, body }) =>
    receiveTransfer(work, params.id, body),
  ),
  route(api.cancelTransfer, (work, { params }) =>
    cancelTransfer(work, params.id),
  ),
  route(api.replaceProvisionalTag, (work, { params, body }) =>
    replaceProvisionalTag(work, params.id, body.tag),
  ),
];
