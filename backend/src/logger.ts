import { pino, type DestinationStream, type Logger } from 'pino';

/** An allowlist, because pg errors quote rows in `detail` and body-parser errors carry `body`. */
export function serializeError(error: unknown): object {
  if (!(error instanceof Error)) {
    return { type: typeof error };
  }
  return {
    type: error.constructor.name,
    message: error.message,
    code: 'code' in error ? error.code : undefined,
    stack: error.stack,
    cause: error.cause ? serializeError(error.cause) : undefined,
  };
}

/** Writes JSON lines to `destination`, or to stdout without one. Log an error under `err`. */
export function createLogger(
  level: string,
  destination?: DestinationStream,
): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
