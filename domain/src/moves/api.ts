import { z } from 'zod';

import { endpoint, readEndpoints } from '../endpoint';
import { batchOf, idSchema, timeSchema } from '../fields';
import { roomMoveSchema } from './records';

const roomMoves = readEndpoints('/room-moves', 'room moves', roomMoveSchema);

export const movesApi = {
  listRoomMoves: roomMoves.list,
  getRoomMove: roomMoves.get,
  createRoomMove: endpoint({
    method: 'POST',
    path: '/room-moves',
    summary: 'Move packages from one room to another',
    access: 'member',
    body: z
      .object({
        id: idSchema.optional(),
        packageIds: batchOf(idSchema).min(1, 'needs at least one package'),
        fromRoomId: idSchema,
        toRoomId: idSchema,
        /** When a move that waited on a device was made. */
        at: timeSchema.optional(),
      })
      .refine(move => move.fromRoomId !== move.toRoomId, {
        path: ['toRoomId'],
        error: 'must differ from the source room',
      }),
    response: roomMoveSchema,
  }),
};
