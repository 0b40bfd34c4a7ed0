import { once } from 'node:events';
import {
  createServer,
  type RequestListener,
  type ServerResponse,
} from 'node:http';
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
  const pendingResponses = new Set<ServerResponse>();

  // `server.close` alone also waits for each connection that is open without a complete request.
  function closeConnectionsIfDrained(): void {
    if (!server.listening && pendingResponses.size === 0) {
      server.closeAllConnections();
    }
  }

  server.prependListener('request', (_request, response) => {
    pendingResponses.add(response);
    response.once('close', () => {
      pendingResponses.delete(response);
      closeConnectionsIfDrained();
    });
  });

  await once(server.listen(address), 'listening');
  return {
    port: (server.address() as AddressInfo).port,
    async close() {
      const closed = once(server.close(), 'close');
      // A busy proxy would otherwise keep sending requests on its open connections.
      for (const response of pendingResponses) {
        if (!response.headersSent) {
          response.setHeader('Connection', 'close');
        }
      }
      closeConnectionsIfDrained();
      await closed;
    },
  };
}
