import type { Screens } from '@/navigation';

import { RoomMoveScreen } from './screens/RoomMoveScreen';
import { RoomScreen } from './screens/RoomScreen';
import { RoomsScreen } from './screens/RoomsScreen';

declare module '@/navigation/types' {
  interface RouteParams {
    Rooms: undefined;
    Room: { roomId: string };
    RoomMove: { fromRoomId?: string };
  }
}

export const screens: Screens = {
  Rooms: { component: RoomsScreen, path: 'rooms' },
  RoomMove: {
    component: RoomMoveScreen,
    path: 'rooms/move',
    presentation: 'fullScreen',
  },
  Room: { component: RoomScreen, path: 'rooms/:roomId' },
};
