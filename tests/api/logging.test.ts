import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { createLogger } from '../../backend/src/logger';
import { buildNote } from '@reading-focus/domain/testing/recordBuilders';
import { NOTE, SCORE_REQUEST } from './stubs/scoreFixtures';
import { createSyncAccount } from './support/syncAccount';
import { startTestApi } from './support/testApi';

const lines: string[] = [];
const api = await startTestApi({
  logger: createLogger('trace', { write: line => lines.push(line) }),
});

beforeEach(() => {
  lines.length = 0;
});

function assertNotLogged(...secrets: string[]) {
  assert.notEqual(lines.length, 0);
  assert.deepEqual(
    lines.filter(line => secrets.some(secret => line.includes(secret))),
    [],
  );
}

test('a request is one JSON line with the id from its X-Request-Id header', async () => {
  const { headers } = await api.request('GET', '/books/search?q=dune');
  assert.deepEqual(
    lines
      .map(line => JSON.parse(line))
      .map(({ req, res }) => ({ ...req, ...res })),
    [
      {
        id: headers.get('x-request-id'),
        method: 'GET',
        path: '/books/search',
        statusCode: 200,
      },
    ],
  );
});

test('tokens are not logged', async () => {
  const { accessToken, refreshToken } = await api.signIn();
  const { body } = await api.request('POST', '/auth/refresh', {
    body: { refreshToken },
  });
  await api.request('DELETE', '/account', { accessToken });
  // Every JWT starts with this prefix.
  assertNotLogged('eyJ', refreshToken, body.refreshToken);
});

test('note text is not logged, whether the body is valid or malformed', async () => {
  await api.request('POST', '/ai/score', { body: SCORE_REQUEST });
  await api.request('POST', '/ai/summary', { rawBody: `{"note": ${NOTE}` });
  assertNotLogged('Ishmael');
});

test('a database error is logged without the row that it quotes', async context => {
  await api.pool.query(
    'ALTER TABLE notes ADD CONSTRAINT always_fails CHECK (false)',
  );
  context.after(() =>
    api.pool.query('ALTER TABLE notes DROP CONSTRAINT always_fails'),
  );
  const account = await createSyncAccount(api);
  await account.sendBody({
    since: null,
    changes: { notes: [buildNote({ text: NOTE })] },
  });
  assert.match(lines.join(), /always_fails/);
  assertNotLogged('Ishmael');
});
