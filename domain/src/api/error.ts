import { z } from 'zod';

export type ErrorCode =
  | 'invalid_request'
  | 'unauthorized'
  | 'not_found'
  | 'cursor_expired'
  | 'purchase_already_bound'
  | 'payload_too_large'
  | 'rate_limited'
  | 'summary_limit_reached'
  | 'invalid_model_reply'
  | 'dependency_unavailable'
  | 'dependency_timeout'
  | 'internal_error';

export const errorResponseSchema = z.object({
  error: z.object({ code: z.string(), message: z.string() }),
});
