import { v4 as newId } from 'uuid';

import { useOutbox, useServerNow } from '@/data';
import { useRoomName } from '@/features/stock/hooks/useRoomName';

import { roomMoveOperation } from '../operations';

/** Queues a move, which shows at once and works offline. */
export function useMovePackages() {
  const outbox = useOutbox();
  const now = useServerNow();
  const roomName = useRoomName();
  return (move: {
    packageIds: string[];
    fromRoomId: string;
    toRoomId: string;
  }) =>
    outbox.enqueue(roomMoveOperation, {
      move: { ...move, id: newId(), at: now() },
      toRoomName: roomName(move.toRoomId),
    });
}
