import { hasAccess } from '@dispensary/domain';

import { Button, Screen } from '@/components';
import { useUser } from '@/data';
import { navigate } from '@/navigation';

import { ADD_ROOM, RoomList } from '../components/RoomList';
import { useRoomStock } from '../hooks/useRoomStock';

export function RoomsScreen() {
  const rooms = useRoomStock();
  const canAdd = hasAccess(useUser(), 'admin') && rooms.length > 0;
  const hasStock = rooms.some(room => room.packages.length > 0);
  return (
    <Screen
      title="Rooms"
      scroll={false}
      actions={canAdd ? [ADD_ROOM] : []}
      footer={
        hasStock && (
          <Button
            icon="move"
            label="Move packages"
            onPress={() => navigate('RoomMove', {})}
          />
        )
      }
    >
      <RoomList
        rooms={rooms}
        onPick={room => navigate('Room', { roomId: room.id })}
      />
    </Screen>
  );
}
