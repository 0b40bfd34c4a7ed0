import { randomUUID } from 'node:crypto';
import {
  authResponseSchema,
  type AuthProvider,
  type AuthResponse,
} from '@reading-focus/domain/api/auth';

async function postJson(url: string, body: unknown): Promise<unknown> {
  const response = await fetch(url, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(body),
  });
  if (!response.ok) {
    throw new Error(
      `POST ${url} failed with status ${response.status}: ${await response.text()}`,
    );
  }
  return response.json();
}

/** Signs in to a dev API. Without `subject` it creates a new account. */
export async function signIn(
  { baseUrl }: { baseUrl: string },
  subject: string = randomUUID(),
  provider: AuthProvider = 'google',
): Promise<AuthResponse> {
  const signInRequest = await postJson(`${baseUrl}/dev/identity-token`, {
    provider,
    subject,
  });
  return authResponseSchema.parse(
    await postJson(`${baseUrl}/auth/${provider}`, signInRequest),
  );
}
