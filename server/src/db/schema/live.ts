import { sql } from 'drizzle-orm';
import { bigint, customType, pgTable } from 'drizzle-orm/pg-core';

import { time } from './columns';

const bytes = customType<{ data: Buffer }>({ dataType: () => 'bytea' });

/** Where socket.io passes other processes an event too large for NOTIFY. */
export const socketIoAttachments = pgTable('socket_io_attachments', {
  id: bigint({ mode: 'number' }).primaryKey().generatedByDefaultAsIdentity(),
  createdAt: time().default(sql`now()`),
  payload: bytes(),
});
