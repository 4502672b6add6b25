import { useMemo } from 'react';

import { groupBy, roomsHolding } from '@dispensary/domain';

import { useRecords } from '@/data';
import { useSortedStock } from '@/features/stock/hooks/useSortedStock';

/** The rooms by name, each with the packages on its shelves. */
export function useRoomStock() {
  const rooms = useRecords('rooms');
  const stock = useSortedStock();
  return useMemo(() => {
    const onShelves = stock.filter(item => item.status === 'active');
    const byRoom = groupBy(onShelves, item => item.roomId);
    const spread = onShelves.filter(item => roomsHolding(item).length > 1);
    return (
      rooms
        .map(room => ({
          ...room,
          packages: byRoom.get(room.id) ?? [],
          alsoKept: spread.filter(item => item.alsoInRoomIds.includes(room.id)),
        }))
        // A return can revive a package in a room that has since been deactivated.
        .filter(room => room.active || room.packages.length > 0)
        .sort((a, b) => a.name.localeCompare(b.name))
    );
  }, [rooms, stock]);
}

export type RoomStock = ReturnType<typeof useRoomStock>[number];
