import { createAdapter } from '@socket.io/postgres-adapter';
import type pg from 'pg';
import type { Logger } from 'pino';

import { postgresPool } from '../db/postgres';
import type { Live } from './live';

/** Carries live events between the processes on one PostgreSQL. */
export async function shareEvents(
  { io }: Live,
  databaseUrl: string,
  log: Logger,
) {
  const onError = (err: Error) =>
    log.warn({ err }, 'Live events were interrupted');
  // One connection sends, so events keep their order.
  const sender = postgresPool(databaseUrl, onError, 1);
  const listener = postgresPool(databaseUrl, onError, 1);
  let listening: Promise<pg.PoolClient> | undefined;

  async function listen() {
    const client = await listener.connect();
    // The adapter asks for a new connection without giving back the broken one.
    client.once('end', () => client.release(true));
    // Devices that reconnect fetch whatever they missed during the break.
    for (const socket of io.sockets.sockets.values()) socket.conn.close();
    return client;
  }

  const connections = {
    query: sender.query.bind(sender),
    connect: () => (listening = listen()),
  };
  io.adapter(createAdapter(connections as pg.Pool, { errorHandler: onError }));
  await listening;

  return {
    /** Call once socket.io is closed. */
    async close() {
      // This waits its turn behind the events not yet sent.
      await sender.query('select').catch(() => {});
      await Promise.all([sender.end(), listener.end()]);
    },
  };
}
