import { api } from '@dispensary/domain';

import { route } from '../http/route';
import { moveRooms, roomMoveRecords } from './moveRooms';

export const movesRoutes = [
  route(api.listRoomMoves, (work, { query }) =>
    roomMoveRecords.page(work, query),
  ),
  route(api.getRoomMove, (work, { params }) =>
    roomMoveRecords.get(work, params.id),
  ),
  route(api.createRoomMove, (work, { body }) => moveRooms(work, body)),
];
