import { z } from 'zod';

import { endpoint } from '../endpoint';
import { locationQuerySchema } from '../fields';
import { changesSchema } from './records';

export const syncApi = {
  getChanges: endpoint({
    method: 'GET',
    path: '/sync',
    summary:
      "A location's records that changed after a version; all of them after 0",
    access: 'member',
    query: locationQuerySchema.extend({
      since: z.coerce.number<number>().int().min(0).default(0),
    }),
    response: changesSchema.extend({
      /** 0 when these are all the records, to replace what the caller holds: also after a restore. */
      since: z.number(),
      version: z.number(),
    }),
  }),
};
