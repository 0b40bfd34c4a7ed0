import assert from 'node:assert/strict';
import { createPublicKey, randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { jwtVerify, UnsecuredJWT } from 'jose';
import { hasUser } from '../../backend/src/services/account/account.repository';
import { createAppleTokenClient } from '../../backend/src/services/auth/appleTokenClient';
import {
  devIdentityProviders,
  signIdentityToken,
} from '../../dev/api/devIdentity';
import {
  ignoreRequest,
  respondWithJson,
  startStubServer,
} from './stubs/stubServer';
import { PRODUCTION_ENVIRONMENT } from './support/productionEnvironment';
import { startTestApi } from './support/testApi';

const api = await startTestApi();

const BUNDLE_ID = 'bundle-id';
const OPTIONS = {
  teamId: 'team-id',
  keyId: 'key-id',
  privateKey: PRODUCTION_ENVIRONMENT.APPLE_PRIVATE_KEY,
  servicesId: 'services-id',
  redirectUri: 'https://api.invalid/auth/apple/callback',
};

/** Starts an API instance and a stub of Apple's server that knows one subject. */
async function startWithAppleStub(context, responderOverrides = {}) {
  const subject = randomUUID();
  const responders = {
    '/auth/token': respondWithJson({
      refresh_token: 'apple-token',
      id_token: new UnsecuredJWT({ sub: subject }).encode(),
    }),
    '/auth/revoke': response => response.end(),
    ...responderOverrides,
  };
  const apple = await startStubServer(context, (response, { url }) =>
    responders[url](response),
  );
  const instance = await api.startInstance({
    identityProviders: {
      ...devIdentityProviders,
      apple: {
        ...devIdentityProviders.apple,
        clientIds: [BUNDLE_ID, OPTIONS.servicesId],
      },
    },
    appleTokenClient: createAppleTokenClient({
      ...OPTIONS,
      baseUrl: apple.url,
    }),
  });

  return {
    async signIn(clientId = BUNDLE_ID) {
      const identityToken = await signIdentityToken('apple', {
        sub: subject,
        aud: clientId,
      });
      const { body } = await instance.request('POST', '/auth/apple', {
        body: { identityToken, authorizationCode: 'code' },
      });
      return body;
    },
    deleteAccount: ({ accessToken }) =>
      instance.request('DELETE', '/account', { accessToken }),
    listForms: path =>
      apple.requests
        .filter(({ url }) => url === path)
        .map(({ body }) => Object.fromEntries(new URLSearchParams(body))),
  };
}

test('an iOS code is exchanged under the bundle id, without a redirect URI', async context => {
  const { signIn, listForms } = await startWithAppleStub(context);
  await signIn();
  const [form] = listForms('/auth/token');
  assert.deepEqual(form, {
    client_id: BUNDLE_ID,
    client_secret: form.client_secret,
    grant_type: 'authorization_code',
    code: 'code',
  });
});

test('a web flow code is exchanged under the Services ID, with the redirect URI', async context => {
  const { signIn, listForms } = await startWithAppleStub(context);
  await signIn(OPTIONS.servicesId);
  const [form] = listForms('/auth/token');
  assert.equal(form.client_id, OPTIONS.servicesId);
  assert.equal(form.redirect_uri, OPTIONS.redirectUri);
});

test('the client secret is an ES256 JWT with the claims that Apple requires', async context => {
  const { signIn, listForms } = await startWithAppleStub(context);
  await signIn();
  const { protectedHeader } = await jwtVerify(
    listForms('/auth/token')[0].client_secret,
    createPublicKey(OPTIONS.privateKey),
    {
      issuer: OPTIONS.teamId,
      subject: BUNDLE_ID,
      audience: 'https://appleid.apple.com',
      requiredClaims: ['iat', 'exp'],
    },
  );
  assert.deepEqual(protectedHeader, { alg: 'ES256', kid: OPTIONS.keyId });
});

test('deletion revokes the grant of each client id', async context => {
  const { signIn, deleteAccount, listForms } =
    await startWithAppleStub(context);
  await signIn(OPTIONS.servicesId);
  await deleteAccount(await signIn(BUNDLE_ID));
  assert.deepEqual(
    listForms('/auth/revoke')
      .map(form => [form.client_id, form.token, form.token_type_hint])
      .sort(),
    [
      [BUNDLE_ID, 'apple-token', 'refresh_token'],
      [OPTIONS.servicesId, 'apple-token', 'refresh_token'],
    ],
  );
});

test('a refused code does not fail the sign-in', async context => {
  const { signIn } = await startWithAppleStub(context, {
    '/auth/token': respondWithJson({ error: 'invalid_grant' }, 400),
  });
  assert.equal((await signIn()).user.authProvider, 'apple');
});

test("another subject's grant is never revoked", async context => {
  const { signIn, deleteAccount, listForms } = await startWithAppleStub(
    context,
    {
      '/auth/token': respondWithJson({
        refresh_token: 'foreign-token',
        id_token: new UnsecuredJWT({ sub: 'another' }).encode(),
      }),
    },
  );
  await deleteAccount(await signIn());
  assert.deepEqual(listForms('/auth/revoke'), []);
});

test('a failed revocation does not stop the erasure', async context => {
  const { signIn, deleteAccount } = await startWithAppleStub(context, {
    '/auth/revoke': respondWithJson({}, 503),
  });
  const account = await signIn();
  assert.equal((await deleteAccount(account)).status, 204);
  assert.equal(await hasUser(api.pool, account.user.id), false);
});

test('a request that Apple never answers times out', async context => {
  const apple = await startStubServer(context, ignoreRequest);
  const client = createAppleTokenClient({
    ...OPTIONS,
    baseUrl: apple.url,
    timeoutMs: 50,
  });
  await assert.rejects(
    client.revokeGrant({ clientId: BUNDLE_ID, refreshToken: 'apple-token' }),
    { name: 'TimeoutError' },
  );
});
