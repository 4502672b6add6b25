import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { rooms } from './catalog';
import { id, orgId, time, version } from './columns';

export const roomMoves = pgTable(
  'room_moves',
  {
    id: id(),
    orgId: orgId(),
    locationId: uuid().notNull(),
    packageIds: uuid().array().notNull(),
    fromRoomId: uuid()
      .notNull()
      .references(() => rooms.id),
    toRoomId: uuid()
      .notNull()
      .references(() => rooms.id),
    by: text().notNull(),
    at: time().notNull(),
    version: version(),
  },
  table => [index('room_moves_location').on(table.locationId, table.version)],
);
