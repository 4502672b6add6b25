import { useState } from 'react';

import { Screen } from '@/components';
import type { RouteParams } from '@/navigation';

import { MoveFromRoom } from '../components/MoveFromRoom';
import { RoomList } from '../components/RoomList';
import { useRoomStock } from '../hooks/useRoomStock';

export function RoomMoveScreen({ fromRoomId }: RouteParams['RoomMove']) {
  const rooms = useRoomStock();
  const [sourceId, setSourceId] = useState(fromRoomId);
  const source = rooms.find(room => room.id === sourceId);

  return source ? (
    <Screen
      title={`Move from ${source.name}`}
      width="wide"
      scroll={false}
      compact
    >
      <MoveFromRoom
        source={source}
        destinations={rooms.filter(room => room.active && room !== source)}
        onChangeSource={() => setSourceId(undefined)}
      />
    </Screen>
  ) : (
    <Screen title="Move packages" scroll={false} compact>
      <RoomList
        caption="From which room?"
        rooms={rooms}
        onPick={room => setSourceId(room.id)}
      />
    </Screen>
  );
}
