import assert from 'node:assert/strict';
import { EventEmitter, once } from 'node:events';
import { describe, it, type TestContext } from 'node:test';
import { AI_TIMEOUT_MS } from '@reading-focus/domain/api/ai';
import { HttpError } from '../../backend/src/http/httpError';
import { NOTE } from './stubs/scoreFixtures';
import { startTestApi } from './support/testApi';
import { createTestClock } from './support/testClock';

const clock = createTestClock();
const api = await startTestApi({ clock });
const { languageModel } = api.dependencies;

function requestSummary(accessToken?: string, instance = api) {
  return instance.request('POST', '/ai/summary', {
    accessToken,
    body: { note: NOTE },
  });
}

async function createAccount(time = '2030-03-01T12:00:00Z') {
  clock.setTime(time);
  return (await api.signIn()).accessToken;
}

async function setTimeZone(accessToken: string, timezone: string) {
  clock.advanceTime(1);
  const settings = {
    dailyTargetMin: 20,
    timezone,
    analyticsOptIn: true,
    updatedAt: clock.getCurrentTime(),
  };
  const { body } = await api.request('POST', '/sync', {
    accessToken,
    body: { since: null, changes: { settings } },
  });
  assert.deepEqual(body.rejectedRecords, []);
}

/** Suspends the model's next rewrite until the test ends. Resolves with its signal once it starts. */
async function suspendNextSummary(context: TestContext): Promise<AbortSignal> {
  const events = new EventEmitter();
  context.after(() => events.emit('resume'));
  context.mock.method(
    languageModel,
    'summarizeNote',
    async (note, signal) => {
      events.emit('start', signal);
      await once(events, 'resume');
      return note;
    },
    { times: 1 },
  );
  const [signal] = await once(events, 'start');
  return signal;
}

describe('POST /ai/summary', () => {
  it("returns the model's rewrite", async () => {
    const { body } = await requestSummary();

    assert.deepEqual(body, {
      summary: await languageModel.summarizeNote(NOTE),
    });
  });

  it('refuses a blank note', async () => {
    const { status } = await api.request('POST', '/ai/summary', {
      body: { note: ' \n' },
    });

    assert.equal(status, 400);
  });

  it('cancels the model request when the client disconnects', async context => {
    const modelStart = suspendNextSummary(context);
    const controller = new AbortController();
    const response = fetch(`${api.baseUrl}/ai/summary`, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({ note: NOTE }),
      signal: controller.signal,
    });
    const modelSignal = await modelStart;

    controller.abort();
    await Promise.all([assert.rejects(response), once(modelSignal, 'abort')]);

    assert.equal(modelSignal.aborted, true);
  });
});

describe('daily summary quota', () => {
  it("refuses a free account's second rewrite", async () => {
    const accessToken = await createAccount();
    await requestSummary(accessToken);

    const { status, body } = await requestSummary(accessToken);

    assert.deepEqual([status, body.error.code], [429, 'summary_limit_reached']);
  });

  it('admits one of many concurrent requests across instances', async () => {
    const accessToken = await createAccount();
    const instances = [api, await api.startInstance()];

    const responses = await Promise.all(
      Array.from({ length: 20 }, (_, index) =>
        requestSummary(accessToken, instances[index % 2]),
      ),
    );

    assert.deepEqual(responses.map(({ status }) => status).sort(), [
      200,
      ...Array(19).fill(429),
    ]);
  });

  it('does not count a failed rewrite', async ({ mock }) => {
    const accessToken = await createAccount();
    mock.method(
      languageModel,
      'summarizeNote',
      () => Promise.reject(new HttpError('dependency_timeout', 'timed out')),
      { times: 1 },
    );

    const failure = await requestSummary(accessToken);
    const retry = await requestSummary(accessToken);

    assert.deepEqual([failure.status, retry.status], [504, 200]);
  });

  it('does not count a rewrite that never finishes', async context => {
    const accessToken = await createAccount();
    const modelStart = suspendNextSummary(context);
    const suspendedResponse = requestSummary(accessToken);
    context.after(() => suspendedResponse);
    await modelStart;

    clock.advanceTime(AI_TIMEOUT_MS);

    assert.equal((await requestSummary(accessToken)).status, 200);
  });

  it('does not apply to Premium', async () => {
    const accessToken = await createAccount();
    await requestSummary(accessToken);

    await api.request('PUT', '/subscription', {
      accessToken,
      body: { billingProvider: 'appStore', purchaseToken: 'dev-purchase-1' },
    });

    assert.equal((await requestSummary(accessToken)).status, 200);
  });

  it('is left to the app for a guest', async () => {
    await requestSummary();

    assert.equal((await requestSummary()).status, 200);
  });

  const MIDNIGHT_CASES = [
    ['resets at UTC midnight without settings', null, '23:59', 200],
    ["resets at the account's midnight", 'America/Los_Angeles', '07:59', 200],
    [
      'ignores UTC midnight in another zone',
      'America/Los_Angeles',
      '23:59',
      429,
    ],
    ['follows a zone name that only Intl knows', 'CTT', '15:59', 200],
  ] as const;
  for (const [name, timeZone, utcTime, expectedStatus] of MIDNIGHT_CASES) {
    it(name, async () => {
      const accessToken = await createAccount(`2030-03-01T${utcTime}:00Z`);
      if (timeZone) {
        await setTimeZone(accessToken, timeZone);
      }
      await requestSummary(accessToken);

      clock.advanceTime(60_000);

      assert.equal((await requestSummary(accessToken)).status, expectedStatus);
    });
  }

  it('does not reset on a move to a zone where it is still yesterday', async () => {
    const accessToken = await createAccount('2030-03-01T01:00:00Z');
    await requestSummary(accessToken);

    await setTimeZone(accessToken, 'America/Los_Angeles');

    assert.equal((await requestSummary(accessToken)).status, 429);
  });
});
