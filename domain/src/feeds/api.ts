import { z } from 'zod';

import { endpoint, readEndpoints } from '../endpoint';
import {
  batchOf,
  emptySchema,
  idSchema,
  listQuerySchema,
  locationQuerySchema,
  nameSchema,
  pageQuerySchema,
  timeSchema,
} from '../fields';
import { uploadQuerySchema } from '../imports/api';
import {
  feedKeySchema,
  feedMovementSchema,
  feedStatusSchema,
  movementsResultSchema,
  movementStatusSchema,
  outboundChangeSchema,
  reportedMovementSchema,
  salesFileSchema,
} from './records';

const movements = readEndpoints('/movements', 'movements', feedMovementSchema);
const feedKeys = readEndpoints('/feed-keys', 'feed keys', feedKeySchema);

const keptMovementsSchema = locationQuerySchema.extend({
  ids: batchOf(idSchema),
});
const flagSchema = z.stringbool('must be true or false').default(false);

export const feedsApi = {
  reportMovements: endpoint({
    method: 'POST',
    path: '/movements',
    summary:
      'Report sales, returns and deliveries; safe to repeat, in any order',
    access: 'feed',
    body: locationQuerySchema.extend({
      movements: batchOf(reportedMovementSchema),
    }),
    response: movementsResultSchema,
  }),
  listMovements: endpoint({
    ...movements.list,
    access: 'manager',
    query: listQuerySchema.extend({ status: movementStatusSchema.optional() }),
  }),
  getMovement: endpoint({ ...movements.get, access: 'manager' }),
  retryMovements: endpoint({
    method: 'POST',
    path: '/movements/apply',
    summary: 'Try again to apply movements that need attention',
    access: 'manager',
    body: keptMovementsSchema,
    response: movementsResultSchema,
  }),
  dismissMovements: endpoint({
    method: 'POST',
    path: '/movements/dismiss',
    summary: 'Dismiss movements that need attention',
    access: 'manager',
    body: keptMovementsSchema,
    response: z.object({ dismissed: z.number() }),
  }),
  uploadSalesFile: endpoint({
    method: 'POST',
    path: '/sales-files',
    summary: 'Preview a file of sales or, with apply=true, record them',
    access: 'manager',
    query: uploadQuerySchema.extend({
      apply: flagSchema,
      leaveOutProblems: flagSchema,
    }),
    body: 'file',
    response: salesFileSchema,
  }),
  getFeedStatus: endpoint({
    method: 'GET',
    path: '/feed-status',
    summary: 'How fresh the stock figures are, and what needs attention',
    access: 'member',
    query: locationQuerySchema,
    response: feedStatusSchema,
  }),
  listFeedKeys: endpoint({ ...feedKeys.list, access: 'manager' }),
  getFeedKey: endpoint({ ...feedKeys.get, access: 'manager' }),
  createFeedKey: endpoint({
    method: 'POST',
    path: '/feed-keys',
    summary: 'Make a feed key for one location; the key is shown only here',
    access: 'manager',
    body: locationQuerySchema.extend({ name: nameSchema }),
    response: feedKeySchema.extend({ key: z.string() }),
  }),
  revokeFeedKey: endpoint({
    method: 'POST',
    path: '/feed-keys/:id/revoke',
    summary: 'Revoke a feed key',
    access: 'manager',
    body: emptySchema,
    response: feedKeySchema,
  }),
  listOutboundChanges: endpoint({
    method: 'GET',
    path: '/outbound',
    summary: 'Approved adjustments and room moves after a cursor, oldest first',
    access: 'feed',
    query: locationQuerySchema.extend({
      limit: pageQuerySchema.shape.limit,
      cursor: z
        .string()
        .regex(/^\d{1,15}$/, 'is not a cursor from this list')
        .default('0'),
    }),
    response: z.object({
      items: z.array(outboundChangeSchema),
      /** Always given: keep it, and ask with it next time. */
      nextCursor: z.string(),
      hasMore: z.boolean(),
    }),
  }),
  getOutboundFile: endpoint({
    method: 'GET',
    path: '/outbound/file',
    summary: 'Approved adjustments and room moves as a spreadsheet',
    access: 'feed',
    query: locationQuerySchema.extend({
      since: timeSchema.optional(),
      format: z.enum(['csv', 'xlsx'], 'must be csv or xlsx').default('csv'),
    }),
    response: 'file',
  }),
};
