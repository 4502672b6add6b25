import { z } from 'zod';

import { reasonSchema } from '../approvals/records';
import { locationSchema, packageSchema } from '../catalog/records';
import { endpoint, readEndpoints } from '../endpoint';
import {
  batchOf,
  emptySchema,
  idSchema,
  noteSchema,
  tagSchema,
  textSchema,
} from '../fields';
import { positiveQuantitySchema, quantitySchema } from '../quantity';
import { transferSchema } from './records';

const MAX_TRANSFER_LINES = 2000;

const linesOf = <Line extends z.ZodType<{ packageId: string }>>(line: Line) =>
  batchOf(line, MAX_TRANSFER_LINES)
    .min(1, 'needs at least one package')
    .refine(
      lines =>
        new Set(lines.map(({ packageId }) => packageId)).size === lines.length,
      'names a package twice',
    );

const transferFields = z.object({
  toLocationId: idSchema,
  lines: linesOf(
    z.object({
      packageId: idSchema,
      sentQty: positiveQuantitySchema,
      newTag: tagSchema.nullish(),
    }),
  ),
  note: noteSchema.optional(),
  manifestNumber: textSchema(50).optional(),
});

const transfers = readEndpoints('/transfers', 'transfers', transferSchema);

export const transfersApi = {
  listTransfers: transfers.list,
  getTransfer: transfers.get,
  listDestinations: endpoint({
    method: 'GET',
    path: '/transfers/destinations',
    summary: 'List the locations that stock can be sent to',
    access: 'manager',
    response: z.array(locationSchema),
  }),
  createTransfer: endpoint({
    method: 'POST',
    path: '/transfers',
    summary: 'Send packages to another location, or save that as a draft',
    access: 'manager',
    body: transferFields.extend({
      id: idSchema.optional(),
      fromLocationId: idSchema,
      draft: z.boolean().optional(),
    }),
    response: transferSchema,
  }),
  updateTransfer: endpoint({
    method: 'PATCH',
    path: '/transfers/:id',
    summary: "Change a draft, or any transfer's note and manifest number",
    access: 'manager',
    body: transferFields.partial(),
    response: transferSchema,
  }),
  sendTransfer: endpoint({
    method: 'POST',
    path: '/transfers/:id/send',
    summary: 'Send a draft',
    access: 'manager',
    body: emptySchema,
    response: transferSchema,
  }),
  receiveTransfer: endpoint({
    method: 'POST',
    path: '/transfers/:id/receive',
    summary:
      'Count a transfer into a room; each difference becomes a discrepancy',
    access: 'member',
    body: z.object({
      roomId: idSchema,
      lines: linesOf(
        z.object({
          packageId: idSchema,
          receivedQty: quantitySchema,
          reason: reasonSchema.optional(),
          note: noteSchema.optional(),
        }),
      ),
    }),
    response: transferSchema,
  }),
  cancelTransfer: endpoint({
    method: 'POST',
    path: '/transfers/:id/cancel',
    summary: 'Cancel a transfer from the sending location, restoring its stock',
    access: 'manager',
    body: emptySchema,
    response: transferSchema,
  }),
  replaceProvisionalTag: endpoint({
    method: 'PUT',
    path: '/packages/:id/tag',
    summary: "Replace a split package's provisional tag with its real one",
    access: 'manager',
    body: z.object({ tag: tagSchema }),
    response: packageSchema,
  }),
};
