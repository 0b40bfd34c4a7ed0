import { randomUUID } from 'node:crypto';
import type {
  AuthProvider,
  AuthResponse,
} from '@reading-focus/domain/api/auth';
import { signAccessToken } from '../../backend/src/services/auth/accessToken';
import type { DevServer } from './devServer';

/** Signs in to a dev API. Without `subject` it creates a new account. */
export async function signIn(
  server: DevServer,
  subject: string = randomUUID(),
  provider: AuthProvider = 'google',
): Promise<AuthResponse> {
  const { rows } = await server.dependencies.pool.query(
    `INSERT INTO users (auth_provider, subject) VALUES ($1, $2)
     ON CONFLICT (auth_provider, subject) DO UPDATE SET subject = $2 RETURNING id`,
    [provider, subject],
  );
  const accessToken = await signAccessToken(server.dependencies, rows[0].id);
  return { accessToken, refreshToken: accessToken, user: rows[0] };
}
