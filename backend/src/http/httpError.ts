import type { ErrorCode } from '@reading-focus/domain/api/error';

const STATUS_BY_CODE: Record<ErrorCode, number> = {
  invalid_request: 400,
  unauthorized: 401,
  not_found: 404,
  cursor_expired: 409,
  purchase_already_bound: 409,
  payload_too_large: 413,
  rate_limited: 429,
  summary_limit_reached: 429,
  internal_error: 500,
  invalid_model_reply: 502,
  dependency_unavailable: 503,
  dependency_timeout: 504,
};

/** `code` and `message` go to the client. `cause` is only logged, and only for a 5xx. */
export class HttpError extends Error {
  readonly code: ErrorCode;
  readonly status: number;

  constructor(code: ErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'HttpError';
    this.code = code;
    this.status = STATUS_BY_CODE[code];
  }
}
