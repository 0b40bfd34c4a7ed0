import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

/** Above the 60 s that proxies commonly keep an idle connection, so that the proxy closes first. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;

interface HttpServer {
  port: number;
  /** Stops accepting connections and resolves once the requests in flight are answered. */
  close(): Promise<void>;
}

export async function startHttpServer(
  app: RequestListener,
  address: { port: number; host?: string },
): Promise<HttpServer> {
  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }, app);
  let pendingRequestCount = 0;

  // `server.close` alone waits for the keep-alive timeout of each connection that was busy.
  function closeConnectionsIfDrained(): void {
    if (!server.listening && pendingRequestCount === 0) {
      server.closeAllConnections();
    }
  }

  server.prependListener('request', (_request, response) => {
    pendingRequestCount += 1;
    response.once('close', () => {
      pendingRequestCount -= 1;
      closeConnectionsIfDrained();
    });
  });

  await once(server.listen(address), 'listening');
  return {
    port: (server.address() as AddressInfo).port,
    async close() {
      const closed = once(server.close(), 'close');
      closeConnectionsIfDrained();
      await closed;
    },
  };
}
