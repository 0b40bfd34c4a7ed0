import type { ErrorCode } from '@reading-focus/domain/api/error';

export type ApiErrorCode =
  | ErrorCode
  | 'network_unreachable'
  | 'request_timeout'
  | 'invalid_response'
  /** `/auth/refresh` answered 401, so the user must sign in again. */
  | 'session_expired';

export class ApiError extends Error {
  readonly code: ApiErrorCode;

  constructor(code: ApiErrorCode, message: string) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
  }
}

export function hasErrorCode(error: unknown, code: ApiErrorCode): boolean {
  return error instanceof Error && 'code' in error && error.code === code;
}
