import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ACCESS_TOKEN_LIFETIME_MS } from '../../backend/src/services/auth/accessToken';
import { SCORE_REQUEST } from './stubs/scoreFixtures';
import { startInterceptedClient } from './support/interceptedClient';
import { startTestApi } from './support/testApi';
import { createTestClock } from './support/testClock';

const clock = createTestClock();
const api = await startTestApi({ clock });

async function startWithExpiredToken(context) {
  const fixture = await startInterceptedClient(context, api.dependencies);
  const userId = await fixture.signIn();
  clock.advanceTime(ACCESS_TOKEN_LIFETIME_MS);
  return {
    ...fixture,
    userId,
    pullChanges: () =>
      fixture.client.syncChanges(userId, { since: null, changes: {} }),
  };
}

test('concurrent 401s share one refresh', async context => {
  const { pullChanges, listRequests } = await startWithExpiredToken(context);
  await Promise.all(Array.from({ length: 5 }, pullChanges));
  assert.equal(listRequests('/auth/refresh').length, 1);
});

test('a 401 that arrives after a refresh reuses the new token', async context => {
  const { pullChanges, pauseNextRequest, listRequests } =
    await startWithExpiredToken(context);
  const delayedPull = pullChanges();
  const resumeRequest = await pauseNextRequest('/sync');
  await pullChanges();
  resumeRequest();
  await delayedPull;
  assert.equal(listRequests('/auth/refresh').length, 1);
});

test('a refused refresh is session_expired and clears the credentials', async context => {
  const { client, userId, pullChanges, credentialStore } =
    await startWithExpiredToken(context);
  await client.deleteAccount(userId);
  await assert.rejects(pullChanges(), { code: 'session_expired' });
  assert.equal(await credentialStore.load(), null);
});

test('after session_expired a note is scored as a guest', async context => {
  const { client, userId, listRequests } = await startWithExpiredToken(context);
  await client.deleteAccount(userId);
  await assert.rejects(client.scoreNote(SCORE_REQUEST), {
    code: 'session_expired',
  });
  await client.scoreNote(SCORE_REQUEST);
  assert.equal(listRequests('/ai/score').at(-1).authorization, undefined);
});

const REFRESH_FAILURES = [
  [
    'a dropped connection',
    'network_unreachable',
    request => request.socket.destroy(),
  ],
  [
    'a lost response',
    'network_unreachable',
    (request, response, next) => {
      response.end = () => request.socket.destroy();
      next();
    },
  ],
  [
    "a proxy's 502",
    'dependency_unavailable',
    (_request, response) => response.sendStatus(502),
  ],
  [
    "a captive portal's 401",
    'invalid_response',
    (_request, response) => response.sendStatus(401),
  ],
  [
    'a rate limit',
    'rate_limited',
    (_request, response) =>
      response
        .status(429)
        .json({ error: { code: 'rate_limited', message: '' } }),
  ],
];

for (const [failure, code, interceptor] of REFRESH_FAILURES) {
  test(`${failure} during a refresh signs nobody out`, async context => {
    const { pullChanges, interceptNextRequest } =
      await startWithExpiredToken(context);
    interceptNextRequest('/auth/refresh', interceptor);
    await assert.rejects(pullChanges(), { code });
    await assert.doesNotReject(pullChanges());
  });
}

test('a failed keychain write during a refresh signs nobody out', async context => {
  const { pullChanges, credentialStore } = await startWithExpiredToken(context);
  context.mock.method(
    credentialStore,
    'save',
    () => Promise.reject(new Error('locked')),
    { times: 1 },
  );
  await assert.rejects(pullChanges(), { code: 'internal_error' });
  await assert.doesNotReject(pullChanges());
});

test('a refresh that completes after sign-out stores nothing', async context => {
  const fixture = await startWithExpiredToken(context);
  const pull = fixture.pullChanges();
  const resumeRefresh = await fixture.pauseNextRequest('/auth/refresh');
  // Without the revocation, the refresh succeeds on the server.
  fixture.interceptNextRequest('/auth/logout', request =>
    request.socket.destroy(),
  );
  await fixture.client.signOut();
  resumeRefresh();
  await assert.rejects(pull, { code: 'session_expired' });
  assert.equal(await fixture.credentialStore.load(), null);
});

test('a refresh that completes after another sign-in stores nothing', async context => {
  const fixture = await startWithExpiredToken(context);
  const pull = fixture.pullChanges();
  const resumeRefresh = await fixture.pauseNextRequest('/auth/refresh');
  const nextUserId = await fixture.signIn();
  resumeRefresh();
  await assert.rejects(pull, { code: 'session_expired' });
  assert.equal((await fixture.credentialStore.load()).userId, nextUserId);
});
