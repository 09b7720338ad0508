import { once } from 'node:events';
import net from 'node:net';

/** A TCP proxy in front of `databaseUrl` that can fail as a stopped or failed-over server does. */
export async function startDatabaseProxy(databaseUrl) {
  const { hostname, port } = new URL(databaseUrl);
  const sockets = [];
  let isRefusing = false;
  const proxy = net.createServer((client) => {
    if (isRefusing) return client.resetAndDestroy();
    const upstream = net.connect(Number(port || 5432), hostname);
    for (const socket of [client, upstream]) sockets.push(socket.on('error', () => {}));
    return client.pipe(upstream).pipe(client);
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');

  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${proxy.address().port}`;
  const destroySockets = () => sockets.forEach((socket) => socket.destroy());
  return {
    url: url.href,
    /** The open connections stay open and carry nothing. New ones work. */
    freezeConnections: () => sockets.forEach((socket) => socket.unpipe()),
    refuseConnections() {
      isRefusing = true;
      destroySockets();
    },
    close() {
      destroySockets();
      proxy.close();
    },
  };
}
