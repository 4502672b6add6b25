import { api, type BodyOf, countOf } from '@dispensary/domain';

import { defineOperation, patch } from '@/data/outbox/operation';

export const roomMoveOperation = defineOperation<{
  move: BodyOf<typeof api.createRoomMove> & { id: string };
  toRoomName: string;
}>({
  kind: 'roomMove',
  subject: ({ move }) => move.id,
  describe: ({ move, toRoomName }) =>
    `Move of ${countOf(move.packageIds.length, 'package')} to ${toRoomName}`,
  // T1: a package that has left the source room will be refused, so it stays put.
  overlay: ({ move }) =>
    move.packageIds.map(id =>
      patch('packages', id, saved =>
        saved?.roomId === move.fromRoomId
          ? { ...saved, roomId: move.toRoomId }
          : saved,
      ),
    ),
  // Dated now, or it would be refused again as overtaken.
  retried: payload => ({
    ...payload,
    move: { ...payload.move, at: undefined },
  }),
  send: (call, [{ move }]) => call(api.createRoomMove, { body: move }),
});
