import type { Room } from '@dispensary/domain';

import { useDerived } from '@/data';

function namerOf(rooms: readonly Room[]) {
  const names = new Map(rooms.map(room => [room.id, room.name]));
  return (roomId: string | null) =>
    roomId === null ? 'In transit' : (names.get(roomId) ?? 'Another location');
}

/** Gives a function that says where a package's `roomId` is. */
export const useRoomName = () => useDerived('rooms', namerOf);
