import { setImmediate } from 'node:timers/promises';

import { createAdapter } from '@socket.io/postgres-adapter';
import type pg from 'pg';
import type { Logger } from 'pino';

import { postgresPool } from '../db/postgres';
import type { Live } from './live';

/** Carries live events between the processes on one PostgreSQL. */
export async function shareEvents(
  { io, tellOtherProcesses }: Live,
  databaseUrl: string,
  log: Logger,
) {
  const onError = (err: Error) =>
    log.warn({ err }, 'Live events were interrupted');
  const sender = postgresPool(databaseUrl, onError, 1);
  const listener = postgresPool(databaseUrl, onError, 1);
  let listening: Promise<pg.PoolClient> | undefined;
  let isListening = false;
  let latestQuery: Promise<unknown> | undefined;

  // During a break we would miss changes, and losses of access. Devices come back and catch up.
  function dropDevicesIfDeaf() {
    if (isListening) return;
    for (const socket of io.sockets.sockets.values()) socket.conn.close();
  }
  io.on('connection', dropDevicesIfDeaf);

  async function listen() {
    const client = await listener.connect();
    isListening = true;
    client.once('end', () => {
      isListening = false;
      dropDevicesIfDeaf();
      // The adapter asks for a new connection without giving back the broken one.
      client.release(true);
    });
    return client;
  }

  const connections = {
    query: (text: string, values?: unknown[]) =>
      (latestQuery = sender.query(text, values)),
    connect: () => (listening = listen()),
  };
  io.adapter(createAdapter(connections as pg.Pool, { errorHandler: onError }));
  await listening;

  return {
    /** Call once socket.io is closed. */
    async close() {
      await listener.end();
      // The last write may not be announced yet, and a long announcement takes two queries.
      let awaited;
      do {
        awaited = latestQuery;
        await awaited?.catch(() => {});
        await setImmediate();
        tellOtherProcesses();
      } while (awaited !== latestQuery);
      await sender.end();
    },
  };
}
