import { once } from 'node:events';
import { connect, createServer } from 'node:net';

/**
 * A way to the server that can be cut. Unlike the browser's offline switch, it
 * also stops service workers and open sockets, and the browser is not told.
 */
export async function openLink(serverUrl) {
  const { hostname, port } = new URL(serverUrl);
  const sockets = new Set();
  let isCut = false;

  const relay = createServer(device => {
    if (isCut) return device.destroy();
    const server = connect(Number(port), hostname);
    for (const [from, to] of [
      [device, server],
      [server, device],
    ]) {
      sockets.add(from);
      from.on('error', () => to.destroy()).pipe(to);
    }
  });
  await once(relay.listen(0, hostname), 'listening');

  function cut() {
    isCut = true;
    for (const socket of sockets) socket.destroy();
  }
  return {
    url: `http://${hostname}:${relay.address().port}`,
    cut,
    mend: () => (isCut = false),
    close() {
      cut();
      relay.close();
    },
  };
}
