import { z } from 'zod';

import { idSchema, timeSchema } from '../fields';

export const roomMoveSchema = z.object({
  id: idSchema,
  locationId: idSchema,
  packageIds: z.array(idSchema),
  fromRoomId: idSchema,
  toRoomId: idSchema,
  by: z.string(),
  at: timeSchema,
  version: z.number(),
});
