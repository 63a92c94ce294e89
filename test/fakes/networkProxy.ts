import { once } from 'node:events';
import http from 'node:http';
import type { AddressInfo } from 'node:net';
import { pipeline } from 'node:stream';

/** A loopback HTTP proxy to `targetHost` (`host:port`) whose connections a test can cut. */
export async function startNetworkProxy(targetHost: string) {
  const forwardedPaths: string[] = [];
  const pathsToDrop = new Set<string>();
  let isOnline = true;

  const server = http.createServer((request, response) => {
    if (!isOnline) {
      response.destroy();
      return;
    }

    const { url: path = '/', method, headers } = request;
    const shouldDropResponse = pathsToDrop.delete(path);
    forwardedPaths.push(path);

    const upstream = http.request(`http://${targetHost}`, { path, method, headers, agent: false });
    upstream.on('response', (upstreamResponse) => {
      if (shouldDropResponse) {
        response.destroy();
        return;
      }
      response.writeHead(upstreamResponse.statusCode ?? 502, upstreamResponse.headers);
      pipeline(upstreamResponse, response, () => upstream.destroy());
    });
    upstream.on('error', () => response.destroy());
    response.on('close', () => upstream.destroy());
    request.pipe(upstream);
  });
  // An idle timeout could close a connection just as the client reuses it.
  server.keepAliveTimeout = 0;
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { address, port } = server.address() as AddressInfo;

  return {
    hostname: address,
    port,
    url: `http://${address}:${port}`,
    /** Going offline also ends the requests in flight, such as a Firestore listener's. */
    setOnline(online: boolean) {
      isOnline = online;
      if (!online) {
        server.closeAllConnections();
      }
    },
    /** The target handles the next request for `path`, and the client gets a network error. */
    dropNextResponse(path: string) {
      pathsToDrop.add(path);
    },
    getRequestCount(path: string) {
      return forwardedPaths.filter((forwardedPath) => forwardedPath === path).length;
    },
    async close() {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}
