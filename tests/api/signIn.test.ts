import assert from 'node:assert/strict';
import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { createRemoteJWKSet, decodeJwt, SignJWT, UnsecuredJWT } from 'jose';
import {
  createIdentityProviders,
  verifyIdentityToken,
} from '../../backend/src/services/auth/identityToken';
import {
  devIdentityProviders,
  signIdentityToken,
} from '../../dev/api/devIdentity';
import { respondWithJson, startStubServer } from './stubs/stubServer';
import { startTestApi } from './support/testApi';

const api = await startTestApi();
const foreignKeyPair = generateKeyPairSync('rsa', { modulusLength: 2048 });

function sendToken(provider, identityToken, fields = {}) {
  return api.request('POST', `/auth/${provider}`, {
    body: { identityToken, ...fields },
  });
}

for (const provider of ['google', 'apple'] as const) {
  const signToken = claims =>
    signIdentityToken(provider, { sub: 'subject', ...claims });
  const getValidClaims = async () => decodeJwt(await signToken({}));

  test(`${provider}: the same subject reaches the same account`, async () => {
    const first = await api.signIn('returning', provider);
    const second = await api.signIn('returning', provider);
    assert.equal(second.user.id, first.user.id);
    assert.equal(second.user.authProvider, provider);
  });

  const invalidTokens = {
    'another audience': () => signToken({ aud: 'another-app' }),
    'another issuer': () => signToken({ iss: 'https://issuer.invalid' }),
    'a past expiry': () => signToken({ exp: 1 }),
    'no expiry': () => signToken({ exp: undefined }),
    'no subject': () => signToken({ sub: undefined }),
    'no signature': async () =>
      new UnsecuredJWT(await getValidClaims()).encode(),
    "another key's signature": async () =>
      new SignJWT(await getValidClaims())
        .setProtectedHeader({ alg: 'RS256' })
        .sign(foreignKeyPair.privateKey),
    'an HMAC signature': async () =>
      new SignJWT(await getValidClaims())
        .setProtectedHeader({ alg: 'HS256' })
        .sign(Buffer.from('secret')),
    'no JWT structure': () => 'malformed',
  };

  for (const [defect, createToken] of Object.entries(invalidTokens)) {
    test(`${provider}: a token with ${defect} is a 401`, async () => {
      const { status } = await sendToken(provider, await createToken());
      assert.equal(status, 401);
    });
  }
}

test('one subject at two providers is two accounts', async () => {
  const google = await api.signIn('shared', 'google');
  const apple = await api.signIn('shared', 'apple');
  assert.notEqual(google.user.id, apple.user.id);
});

test('a Google token does not sign in at /auth/apple', async () => {
  const token = await signIdentityToken('google', { sub: 'subject' });
  assert.equal((await sendToken('apple', token)).status, 401);
});

test("Google's issuer is accepted without its scheme", async () => {
  const token = await signIdentityToken('google', {
    sub: 'subject',
    iss: 'accounts.google.com',
  });
  assert.equal((await sendToken('google', token)).status, 200);
});

test('concurrent first sign-ins create one account', async () => {
  const subject = randomUUID();
  const responses = await Promise.all(
    Array.from({ length: 8 }, () => api.signIn(subject)),
  );
  assert.equal(new Set(responses.map(({ user }) => user.id)).size, 1);
});

test("the display name comes from Google's name claim", async () => {
  const token = await signIdentityToken('google', {
    sub: 'named',
    name: 'Zoë O’Neil',
  });
  const { body } = await sendToken('google', token);
  assert.equal(body.user.displayName, 'Zoë O’Neil');
});

test("the name from Apple's first consent survives later sign-ins", async () => {
  const token = await signIdentityToken('apple', { sub: 'named' });
  await sendToken('apple', token, { displayName: 'Ada' });
  const { body } = await sendToken('apple', token, { displayName: '' });
  assert.equal(body.user.displayName, 'Ada');
});

test('an unavailable key set is a 503, not a 401', async context => {
  const keyServer = await startStubServer(context, respondWithJson({}, 500));
  const google = {
    ...devIdentityProviders.google,
    keySet: createRemoteJWKSet(new URL(keyServer.url)),
  };
  const instance = await api.startInstance({
    identityProviders: { ...devIdentityProviders, google },
  });
  await assert.rejects(instance.signIn(), /status 503/);
});

test('the production providers reject a dev identity token', async context => {
  context.mock.method(globalThis, 'fetch', async () =>
    Response.json({
      keys: [foreignKeyPair.publicKey.export({ format: 'jwk' })],
    }),
  );
  const { clientIds } = devIdentityProviders.google;
  const providers = createIdentityProviders({
    google: clientIds,
    apple: clientIds,
  });
  const token = await signIdentityToken('google', { sub: 'subject' });
  await assert.rejects(
    verifyIdentityToken(providers, 'google', token, new Date()),
    /signature verification failed/,
  );
});

test("Apple's form post is answered without content", async () => {
  const { status } = await api.request('POST', '/auth/apple/callback', {
    rawBody: 'state=1&code=2&id_token=3',
    headers: { 'content-type': 'application/x-www-form-urlencoded' },
  });
  assert.equal(status, 204);
});
