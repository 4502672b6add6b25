import { api, type BodyOf, countOf } from '@dispensary/domain';

import { defineOperation, patch } from '@/data/outbox/operation';

export const roomMoveOperation = defineOperation<{
  move: Required<BodyOf<typeof api.createRoomMove>>;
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
  send: (call, [{ move }]) => call(api.createRoomMove, { body: move }),
});
