import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { test } from 'node:test';
import { PRODUCTION_ENVIRONMENT } from './support/productionEnvironment';
import { sendRequest } from './support/request';
import { lockTable } from './support/tableLock';
import { startTestApi } from './support/testApi';

const devApi = await startTestApi();

async function startProductionServer(context) {
  const child = spawn(
    process.execPath,
    ['--import=tsx', 'backend/src/main.ts'],
    {
      env: {
        ...PRODUCTION_ENVIRONMENT,
        DATABASE_URL: devApi.databaseUrl,
        HOST: '127.0.0.1',
        PORT: '0',
      },
      stdio: ['ignore', 'pipe', 'inherit'],
    },
  );
  const exited = once(child, 'exit');
  context.after(() => child.kill('SIGKILL'));
  const lines = createInterface(child.stdout)[Symbol.asyncIterator]();

  async function waitForLogEntry(message) {
    const { value, done } = await lines.next();
    assert.ok(!done, `the server exited before it logged "${message}"`);
    const entry = JSON.parse(value);
    return entry.msg === message ? entry : waitForLogEntry(message);
  }

  const { port } = await waitForLogEntry('listening');
  return {
    child,
    exited,
    waitForLogEntry,
    request: (method, path, options?) =>
      sendRequest(method, `http://127.0.0.1:${port}${path}`, options),
  };
}

async function getAllowedOrigin(server, origin) {
  const { headers } = await server.request('GET', '/health', {
    headers: { origin },
  });
  return headers.get('access-control-allow-origin');
}

test('the production server', async context => {
  const server = await startProductionServer(context);

  await context.test('has no test login', async () => {
    const { status } = await server.request('POST', '/dev/identity-token', {
      body: { provider: 'google', subject: 'subject' },
    });
    assert.equal(status, 404);
  });

  await context.test("rejects the dev API's access tokens", async () => {
    const { accessToken } = await devApi.signIn();
    const { status } = await server.request('DELETE', '/account', {
      accessToken,
    });
    assert.equal(status, 401);
  });

  await context.test('allows no browser origin', async () => {
    assert.equal(await getAllowedOrigin(server, 'http://localhost:8081'), null);
  });
});

test('the dev API allows loopback origins only', async () => {
  assert.equal(
    await getAllowedOrigin(devApi, 'http://localhost:4321'),
    'http://localhost:4321',
  );
  assert.equal(
    await getAllowedOrigin(devApi, 'http://localhost.invalid'),
    null,
  );
});

async function sendSigtermDuringRequest(context) {
  const server = await startProductionServer(context);
  const lock = await lockTable(context, devApi.databaseUrl, 'rate_limits');
  const search = server.request('GET', '/books/search?q=dune');
  await lock.waitForBlockedQuery();
  server.child.kill('SIGTERM');
  await server.waitForLogEntry('shutting down');
  await lock.release();
  return { response: await search, exit: await server.exited };
}

test('SIGTERM during a request', async context => {
  const { response, exit } = await sendSigtermDuringRequest(context);

  await context.test('lets the request finish', () => {
    assert.equal(response.status, 200);
  });

  await context.test('ends keep-alive on its connection', () => {
    assert.equal(response.headers.get('connection'), 'close');
  });

  await context.test('ends the process with code 0', () => {
    assert.deepEqual(exit, [0, null]);
  });
});
