import { EventEmitter, once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import { createServer as createTlsServer } from 'node:https';
import { type AddressInfo, isIPv6, type Socket } from 'node:net';

import type { Config } from '../config';

const DRAIN_MS = 20_000;

// Longer than the idle time of common proxies, so that they hang up first.
const keepAliveTimeout = 125_000;

export function createListener(
  { host, port, tls }: Config,
  app: RequestListener,
) {
  const activity = new EventEmitter();
  let underWay = 0;

  const answer: RequestListener = (request, response) => {
    underWay++;
    response.on('close', () => --underWay === 0 && activity.emit('idle'));
    if (!http.listening) response.setHeader('Connection', 'close');
    app(request, response);
  };
  const http = tls
    ? createTlsServer({ ...tls, keepAliveTimeout }, answer)
    : createServer({ keepAliveTimeout }, answer);
  // Node's own closeAllConnections leaves WebSockets, and a silent one takes 30 seconds to close.
  const connections = new Set<Socket>();
  http.on('connection', (socket: Socket) => {
    connections.add(socket.on('close', () => connections.delete(socket)));
  });

  return {
    http,
    /** Resolves to the address to open. */
    async listen() {
      await once(http.listen(port, host), 'listening');
      const name = isIPv6(host) ? `[${host}]` : host;
      return `${tls ? 'https' : 'http'}://${name}:${(http.address() as AddressInfo).port}`;
    },
    /** Takes no new connections, and lets the requests under way finish. */
    async drain() {
      http.close();
      if (underWay > 0) {
        await once(activity, 'idle', {
          signal: AbortSignal.timeout(DRAIN_MS),
        }).catch(() => {});
      }
      for (const socket of connections) socket.destroy();
    },
  };
}
