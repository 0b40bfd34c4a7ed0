import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { parseEnv } from 'node:util';
import { loadProductionConfig } from '../../backend/src/config/productionConfig';
import { PRODUCTION_ENVIRONMENT } from './support/productionEnvironment';

const { APPLE_PRIVATE_KEY } = PRODUCTION_ENVIRONMENT;

function loadConfig(variables = {}) {
  return loadProductionConfig({ ...PRODUCTION_ENVIRONMENT, ...variables });
}

test('the error names each variable that .env.example leaves empty, and no other', () => {
  const environment = parseEnv(readFileSync('.env.example', 'utf8'));
  assert.throws(
    () => loadProductionConfig(environment),
    ({ message }) => {
      assert.deepEqual(
        message.match(/\w+(?=: is required)/g).sort(),
        Object.keys(environment).sort(),
      );
      return true;
    },
  );
});

for (const [name, value] of [
  ['DATABASE_URL', 'localhost:5432'],
  ['PORT', 'eighty'],
  ['GOOGLE_CLIENT_IDS', ','],
  ['RATE_LIMIT_PER_MINUTE', '0'],
  ['TRUSTED_PROXY_COUNT', 'true'],
  ['TOKEN_SIGNING_SECRET', 'dev-only'],
  ['LLM_BASE_URL', 'model.invalid:11434'],
  ['LLM_REQUEST_FIELDS', '{'],
  ['COVER_URL_TEMPLATE', 'https://covers.invalid/1.jpg'],
  ['APPLE_PRIVATE_KEY', 'AuthKey.p8'],
]) {
  test(`an invalid ${name} is named without its value`, () => {
    assert.throws(
      () => loadConfig({ [name]: value }),
      ({ message }) => message.includes(name) && !message.includes(value),
    );
  });
}

test('a database password that needs percent-encoding is reported without its value', () => {
  assert.throws(
    () =>
      loadConfig({
        DATABASE_URL: 'postgres://api:secret#1@database.invalid/name',
      }),
    ({ message }) =>
      /DATABASE_URL.*percent-encode/.test(message) &&
      !message.includes('secret'),
  );
});

test("the backend declares the domain's dependencies, which its bundle imports", () => {
  const [backend, domain] = ['backend', 'domain'].map(
    name => JSON.parse(readFileSync(`${name}/package.json`)).dependencies,
  );
  assert.deepEqual(backend, { ...backend, ...domain });
});

test('an empty variable takes its default', () => {
  assert.equal(loadConfig({ PORT: ' ' }).PORT, 3001);
});

test('GOOGLE_CLIENT_IDS is split at commas and trimmed', () => {
  assert.deepEqual(loadConfig().GOOGLE_CLIENT_IDS, [
    'web-client',
    'ios-client',
  ]);
});

test('a private key may have escaped line breaks', () => {
  const config = loadConfig({
    APPLE_PRIVATE_KEY: APPLE_PRIVATE_KEY.replaceAll('\n', '\\n'),
  });
  assert.equal(config.APPLE_PRIVATE_KEY, APPLE_PRIVATE_KEY);
});

test('only a store with variables is enabled', () => {
  const { stores } = loadConfig({
    PREMIUM_PRODUCT_ID: 'premium',
    APP_STORE_ISSUER_ID: 'issuer',
    APP_STORE_KEY_ID: 'key',
    APP_STORE_PRIVATE_KEY: APPLE_PRIVATE_KEY,
  });
  assert.equal(stores.appStore.productId, 'premium');
  assert.equal(stores.playStore, null);
});

test('a partly configured store names its missing variables', () => {
  assert.throws(
    () => loadConfig({ PLAY_STORE_PACKAGE_NAME: 'package' }),
    /PLAY_STORE_PRIVATE_KEY: is required/,
  );
});
