import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import { pino } from 'pino';

import type { Config } from './config';
import { openDatabase } from './db/connect';
import { createApp } from './http/app';
import type { Route } from './http/route';
import { routes } from './routes';
import type { Services } from './services';
import { admitDevices } from './sync/admitDevices';
import { createLive } from './sync/live';

export async function startServer(config: Config, extraRoutes: Route[] = []) {
  const log = pino({ level: config.logLevel });
  const database = await openDatabase(config);
  database.pool.on('error', err =>
    log.warn({ err }, 'An idle database connection broke'),
  );
  const services: Services = { config, database, log, live: createLive() };

  const http = createServer(createApp(services, [...routes, ...extraRoutes]));
  services.live.io.attach(http);
  admitDevices(services);
  await once(http.listen(config.port, config.host), 'listening');

  return {
    services,
    url: `http://${config.host}:${(http.address() as AddressInfo).port}`,
    async close() {
      const closed = services.live.io.close();
      http.closeAllConnections();
      await closed;
      await database.close();
    },
  };
}

export type RunningServer = Awaited<ReturnType<typeof startServer>>;
