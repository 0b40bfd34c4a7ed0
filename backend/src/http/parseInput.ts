import type { z } from 'zod';
import { HttpError } from './httpError';

const MAX_REPORTED_ISSUE_COUNT = 3;

function formatIssue({ path, message }: z.core.$ZodIssue): string {
  return path.length > 0 ? `${path.join('.')}: ${message}` : message;
}

/** Validates a request's body, query or parameters; throws a 400 that names the invalid fields. */
export function parseInput<T>(schema: z.ZodType<T>, input: unknown): T {
  // Express leaves `request.body` undefined unless it parsed one.
  if (input === undefined) {
    throw new HttpError(
      'invalid_request',
      'the request must have a body with Content-Type: application/json',
    );
  }
  const result = schema.safeParse(input);
  if (!result.success) {
    const issues = result.error.issues.slice(0, MAX_REPORTED_ISSUE_COUNT);
    throw new HttpError('invalid_request', issues.map(formatIssue).join('; '));
  }
  return result.data;
}
