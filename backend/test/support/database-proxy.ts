import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { pipeline } from 'node:stream';

import { registerCleanup } from './cleanup';

/** Starts a loopback TCP proxy that simulates outages of the database at `databaseUrl`. */
export async function startDatabaseProxy(databaseUrl: string) {
  const target = new URL(databaseUrl);
  const sockets = new Set<Socket>();
  let isPaused = false;

  const server = createServer((socket) => {
    sockets.add(socket);
    if (isPaused) socket.cork();
    const upstream = connect(Number(target.port || 5432), target.hostname);
    pipeline(socket, upstream, socket, () => sockets.delete(socket));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address() as AddressInfo;
  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${port}`;

  const proxy = {
    url: url.href,
    /** Closes every connection and refuses new ones. */
    stop() {
      server.close();
      sockets.forEach((socket) => socket.destroy());
    },
    async restart() {
      await once(server.listen(port, '127.0.0.1'), 'listening');
    },
    /** Keeps connections open but forwards no responses. */
    pause() {
      isPaused = true;
      sockets.forEach((socket) => socket.cork());
    },
    /** Serves new connections again. Paused connections stay unresponsive. */
    resume() {
      isPaused = false;
    },
  };
  registerCleanup(proxy.stop);
  return proxy;
}
