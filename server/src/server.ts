import type { Config } from './config';
import { createApp } from './http/app';
import { createListener } from './http/listener';
import type { Route } from './http/route';
import { routes } from './routes';
import { openServices, type Services } from './services';
import { admitDevices } from './sync/admitDevices';

/** `prepare` runs before the first request or push. */
export async function startServer(
  config: Config,
  extraRoutes: Route[] = [],
  prepare?: (services: Services) => Promise<void>,
) {
  const { services, close: closeServices } = await openServices(config);
  await prepare?.(services).catch(async error => {
    await closeServices();
    throw error;
  });

  const listener = createListener(
    config,
    createApp(services, [...routes, ...extraRoutes]),
  );
  services.live.io.attach(listener.http);
  admitDevices(services);
  const url = await listener.listen();
  services.pushWorker.start(services);

  return {
    services,
    url,
    async close() {
      await listener.drain();
      await closeServices();
    },
  };
}

export type RunningServer = Awaited<ReturnType<typeof startServer>>;
