import type { Room } from '@dispensary/domain';

import { useCopyState, useLocation, useRecords } from '@/data';
import { navigate } from '@/navigation';

import { RecordList } from '../components/RecordList';

const nameOf = (room: Room) => room.name;

const toRow = (room: Room) => ({
  onPress: () => navigate('RoomForm', { roomId: room.id }),
});

export function ManageRoomsScreen() {
  return (
    <RecordList
      title="Rooms"
      subtitle={useLocation().name}
      icon="room"
      query={useCopyState()}
      items={useRecords('rooms')}
      nameOf={nameOf}
      toRow={toRow}
      add={{ label: 'Add room', onPress: () => navigate('RoomForm') }}
      emptyMessage="Every package is kept in a room."
    />
  );
}
