import assert from 'node:assert/strict';
import { test } from 'node:test';
import { z } from 'zod';
import { createHttpTransport } from '../../frontend/src/services/api/httpTransport';
import { buildNote } from '@reading-focus/domain/testing/recordBuilders';
import { NOTE, SCORE_REQUEST } from './stubs/scoreFixtures';
import { ignoreRequest, startStubServer } from './stubs/stubServer';
import { startInterceptedClient } from './support/interceptedClient';
import { startTestApi } from './support/testApi';

const api = await startTestApi();
const PULL = { since: null, changes: {} };

const startClient = context =>
  startInterceptedClient(context, api.dependencies);

test('linked records come back in a sync', async context => {
  const { client, signIn } = await startClient(context);
  const userId = await signIn();
  await client.linkGuestChanges(userId, {
    since: null,
    changes: { notes: [buildNote({ text: NOTE })] },
  });
  const { changes } = await client.syncChanges(userId, PULL);
  assert.equal(changes.notes[0].text, NOTE);
});

test('a guest can score a note', async context => {
  const { client } = await startClient(context);
  assert.deepEqual(
    await client.scoreNote(SCORE_REQUEST),
    await api.dependencies.languageModel.scoreNote(SCORE_REQUEST),
  );
});

test("a refusal carries the API's error code", async context => {
  const { client, signIn } = await startClient(context);
  await signIn();
  await client.summarizeNote(NOTE);
  await assert.rejects(client.summarizeNote(NOTE), {
    code: 'summary_limit_reached',
  });
});

test('a mirrored purchase makes the account premium', async context => {
  const { client, signIn } = await startClient(context);
  const proof = {
    billingProvider: 'playStore',
    purchaseToken: 'dev-purchase-1',
  };
  assert.deepEqual(await client.mirrorSubscription(await signIn(), proof), {
    isPremium: true,
  });
});

test('a search query keeps its reserved characters and drops a lone surrogate', async context => {
  const { client, interceptNextRequest } = await startClient(context);
  let receivedQuery;
  interceptNextRequest('/books/search', (request, _response, next) => {
    receivedQuery = request.query.q;
    next();
  });
  await client.searchBooks('C++ & 100% #1?\ud83d');
  assert.equal(receivedQuery, 'C++ & 100% #1?');
});

test('an unknown ISBN resolves with null', async context => {
  const { client } = await startClient(context);
  assert.equal(await client.lookUpIsbn('978 0-14-143954-9'), null);
});

test('the legal URL is a page of the API', async context => {
  const { client } = await startClient(context);
  const response = await fetch(client.getLegalUrl('privacy'));
  assert.match(await response.text(), /Privacy Policy/i);
});

test("a signed-in user's event carries no token", async context => {
  const { client, signIn, listRequests } = await startClient(context);
  await signIn();
  await client.sendEvent({
    name: 'screen_viewed',
    screen: 'Home',
    ts: new Date().toISOString(),
  });
  assert.equal(listRequests('/events')[0].authorization, undefined);
});

test("one account's request is never sent with another account's token", async context => {
  const { client, signIn, listRequests } = await startClient(context);
  const previousUserId = await signIn();
  await signIn();
  await assert.rejects(client.deleteAccount(previousUserId), {
    code: 'session_expired',
  });
  assert.deepEqual(listRequests('/account'), []);
});

test('sign-out revokes the refresh token', async context => {
  const { client, signIn, credentialStore } = await startClient(context);
  await signIn();
  const { refreshToken } = await credentialStore.load();
  await client.signOut();
  const { status } = await api.request('POST', '/auth/refresh', {
    body: { refreshToken },
  });
  assert.equal(status, 401);
});

test('sign-out clears the credentials while the server is unreachable', async context => {
  const { client, signIn, credentialStore, interceptNextRequest } =
    await startClient(context);
  await signIn();
  interceptNextRequest('/auth/logout', request => request.socket.destroy());
  await client.signOut();
  assert.equal(await credentialStore.load(), null);
});

test("a captive portal's 200 is not taken for a deleted account", async context => {
  const { client, signIn, interceptNextRequest } = await startClient(context);
  interceptNextRequest('/account', (_request, response) =>
    response.send('<html>'),
  );
  await assert.rejects(client.deleteAccount(await signIn()), {
    code: 'invalid_response',
  });
});

test('a server that never answers is a request_timeout', async context => {
  const server = await startStubServer(context, ignoreRequest);
  const sendRequest = createHttpTransport(server.url);
  await assert.rejects(
    sendRequest({
      method: 'GET',
      path: '/',
      responseSchema: z.void(),
      timeoutMs: 50,
    }),
    { code: 'request_timeout' },
  );
});
