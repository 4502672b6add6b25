import { weakMapMemoize } from '@reduxjs/toolkit';

import {
  groupBy,
  type Package,
  type Room,
  sortByName,
} from '@dispensary/domain';

import { useRecords } from '@/data';
import {
  onShelvesOf,
  useSortedStock,
} from '@/features/stock/hooks/useSortedStock';

const roomStockOf = weakMapMemoize(
  (rooms: readonly Room[], onShelves: Package[]) => {
    const byRoom = groupBy(onShelves, item => item.roomId);
    const spread = onShelves.filter(item => item.alsoInRoomIds.length > 0);
    return (
      sortByName(rooms, room => room.name)
        .map(room => ({
          ...room,
          packages: byRoom.get(room.id) ?? [],
          alsoKept: spread.filter(
            item =>
              item.roomId !== room.id && item.alsoInRoomIds.includes(room.id),
          ),
        }))
        // A return can revive a package in a room that has since been deactivated.
        .filter(room => room.active || room.packages.length > 0)
    );
  },
);

/** The rooms by name, each with the packages on its shelves. */
export const useRoomStock = () =>
  roomStockOf(useRecords('rooms'), onShelvesOf(useSortedStock()));

export type RoomStock = ReturnType<typeof useRoomStock>[number];
