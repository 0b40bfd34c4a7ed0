import type { ErrorRequestHandler } from 'express';
import {
  isDatabaseUnavailable,
  isMissingUser,
  isStatementTimeout,
} from '../database/errors';
import { HttpError } from '../http/httpError';

function convertToHttpError(
  error: Error & { status?: number; limit?: number; expose?: boolean },
): HttpError {
  const options = { cause: error };
  if (error instanceof HttpError) {
    return error;
  }
  if (error instanceof URIError) {
    return new HttpError(
      'invalid_request',
      'the path has invalid percent-encoding',
    );
  }
  // body-parser sets `expose` on the errors that the client caused.
  if (error.expose) {
    return error.status === 413
      ? new HttpError(
          'payload_too_large',
          `the body must have at most ${error.limit} bytes`,
        )
      : new HttpError(
          'invalid_request',
          `the body is not valid JSON: ${error.message}`,
        );
  }
  if (isMissingUser(error)) {
    return new HttpError('unauthorized', 'the account was deleted');
  }
  if (isStatementTimeout(error)) {
    return new HttpError(
      'dependency_timeout',
      'the database query timed out',
      options,
    );
  }
  if (isDatabaseUnavailable(error)) {
    return new HttpError(
      'dependency_unavailable',
      'the database is unavailable',
      options,
    );
  }
  return new HttpError('internal_error', 'internal server error', options);
}

export const handleError: ErrorRequestHandler = (
  error,
  _request,
  response,
  next,
) => {
  if (response.headersSent) {
    next(error);
    return;
  }
  const httpError = convertToHttpError(error);
  const { status, code, message } = httpError;
  if (status >= 500) {
    // pino-http adds `err` to the request's log line. A 4xx is left out, as it may quote the input.
    response.err = httpError;
  }
  response.status(status).json({ error: { code, message } });
};
