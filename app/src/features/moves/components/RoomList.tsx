import { countOf, hasAccess } from '@dispensary/domain';

import { GroupedList, Row } from '@/components';
import { useCopyState, useUser } from '@/data';
import { QueryState } from '@/features/sync';
import { navigate } from '@/navigation';

import type { RoomStock } from '../hooks/useRoomStock';

export const ADD_ROOM = {
  icon: 'add',
  label: 'Add room',
  onPress: () => navigate('RoomForm', {}),
} as const;

interface Props {
  rooms: RoomStock[];
  caption?: string;
  emptyTitle?: string;
  onPick: (room: RoomStock) => unknown;
}

export function RoomList({
  rooms,
  caption,
  emptyTitle = 'No rooms yet',
  onPick,
}: Props) {
  const copy = useCopyState();
  const isAdmin = hasAccess(useUser(), 'admin');
  return (
    <QueryState query={copy}>
      <GroupedList
        sections={[{ key: 'rooms', caption, data: rooms }]}
        keyOf={room => room.id}
        renderRow={room => (
          <Row
            icon="room"
            label={room.name}
            value={countOf(room.packages.length, 'package')}
            badge={
              room.active
                ? undefined
                : { label: 'Deactivated', tone: 'warning' }
            }
            onPress={() => onPick(room)}
          />
        )}
        empty={{
          icon: 'room',
          title: emptyTitle,
          message: `${isAdmin ? 'Add' : 'An admin can add'} the places where stock is kept, such as the vault and the sales floor.`,
          action: isAdmin
            ? ADD_ROOM
            : { label: 'Check again', onPress: copy.refetch },
        }}
      />
    </QueryState>
  );
}
