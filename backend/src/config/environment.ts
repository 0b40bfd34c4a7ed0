import { Client } from 'pg';
import { z } from 'zod';
import { getErrorMessage } from '../runCommand';

export const databaseUrlSchema = z
  .string()
  .regex(/^postgres(ql)?:\/\//, 'must be a postgres:// URL')
  .superRefine((url, context) => {
    try {
      // Parses `url` without connecting. A pool would not parse it until the first request.
      new Client(url);
    } catch (error) {
      context.addIssue(
        `${getErrorMessage(error)} (percent-encode any #, / or ? in the password)`,
      );
    }
  });

export const httpUrlSchema = z.url({
  protocol: /^https?$/,
  error: ({ input }) =>
    input ? 'must be an http:// or https:// URL' : undefined,
});

/** Trims each value and drops the empty ones, such as those left blank in a copy of `.env.example`. */
export function normalizeEnvironment(
  environment: NodeJS.ProcessEnv,
): NodeJS.ProcessEnv {
  return Object.fromEntries(
    Object.entries(environment)
      .map(([name, value]) => [name, value?.trim()])
      .filter(([, value]) => value),
  );
}

/** Throws an error that names every invalid variable and none of their values. */
export function parseEnvironment<T>(
  schema: z.ZodType<T>,
  environment: NodeJS.ProcessEnv = process.env,
): T {
  const result = schema.safeParse(normalizeEnvironment(environment), {
    error: issue => (issue.input === undefined ? 'is required' : undefined),
  });
  if (!result.success) {
    const lines = result.error.issues.map(
      ({ path, message }) => `  ${path.join('.')}: ${message}`,
    );
    throw new Error(['Invalid configuration:', ...lines].join('\n'));
  }
  return result.data;
}

/** Returns null if no variable starts with `prefix`; otherwise all of `schema` must be valid. */
export function parseOptionalGroup<T>(
  prefix: string,
  schema: z.ZodType<T>,
  environment: NodeJS.ProcessEnv,
): T | null {
  const names = Object.keys(normalizeEnvironment(environment));
  return names.some(name => name.startsWith(prefix))
    ? parseEnvironment(schema, environment)
    : null;
}
