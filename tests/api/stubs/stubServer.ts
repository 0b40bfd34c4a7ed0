import type { IncomingHttpHeaders, ServerResponse } from 'node:http';
import { text } from 'node:stream/consumers';
import type { TestContext } from 'node:test';
import { startHttpServer } from '../../../backend/src/http/server';

interface RecordedRequest {
  url: string;
  headers: IncomingHttpHeaders;
  body: string;
}

export type Responder = (
  response: ServerResponse,
  request: RecordedRequest,
) => void;

export function respondWithJson(body: unknown, status = 200): Responder {
  return response => {
    response
      .writeHead(status, { 'Content-Type': 'application/json' })
      .end(JSON.stringify(body));
  };
}

export function respondWithCompletion(
  content: string | null,
  finishReason = 'stop',
): Responder {
  return respondWithJson({
    choices: [
      { finish_reason: finishReason, message: { role: 'assistant', content } },
    ],
  });
}

export function ignoreRequest() {}

/** Starts a loopback server that records its requests and stops when the test ends. */
export async function startStubServer(
  context: TestContext,
  respond: Responder,
) {
  const host = '127.0.0.1';
  const requests: RecordedRequest[] = [];
  const server = await startHttpServer(
    async (message, response) => {
      const request = {
        url: message.url ?? '',
        headers: message.headers,
        body: await text(message),
      };
      requests.push(request);
      respond(response, request);
    },
    { host, port: 0 },
  );
  context.after(server.close);
  return { url: `http://${host}:${server.port}`, requests };
}
