import assert from 'node:assert/strict';
import { describe, it, type TestContext } from 'node:test';
import { serializeError } from '../../backend/src/logger';
import {
  createChatCompletionsModel,
  type ChatCompletionsOptions,
} from '../../backend/src/services/ai/chatCompletionsModel';
import { NOTE, SCORE, SCORE_REQUEST } from './stubs/scoreFixtures';
import {
  ignoreRequest,
  respondWithCompletion,
  respondWithJson,
  startStubServer,
  type Responder,
} from './stubs/stubServer';

const SCORE_JSON = JSON.stringify(SCORE);

function respondWithScore(fields = {}) {
  return respondWithCompletion(JSON.stringify({ ...SCORE, ...fields }));
}

async function startModel(
  context: TestContext,
  respond: Responder,
  options: Partial<ChatCompletionsOptions> = {},
) {
  const { url, requests } = await startStubServer(context, respond);
  const model = createChatCompletionsModel({
    baseUrl: `${url}/v1`,
    model: 'test-model',
    ...options,
  });
  return { model, requests };
}

async function captureScoreRequest(context: TestContext, options = {}) {
  const { model, requests } = await startModel(
    context,
    respondWithScore(),
    options,
  );
  await model.scoreNote(SCORE_REQUEST);
  return { ...requests[0], body: JSON.parse(requests[0].body) };
}

function setEnvironment(
  context: TestContext,
  variables: Record<string, string>,
) {
  const originalEnvironment = process.env;
  process.env = { ...originalEnvironment, ...variables };
  context.after(() => {
    process.env = originalEnvironment;
  });
}

describe('chat-completions request', () => {
  it('goes to the configured server and model', async context => {
    const { url, body } = await captureScoreRequest(context);

    assert.deepEqual([url, body.model], ['/v1/chat/completions', 'test-model']);
  });

  it('constrains the reply with a JSON schema', async context => {
    const { body } = await captureScoreRequest(context);

    assert.deepEqual(body.response_format.json_schema.schema.properties, {
      focus: { type: 'integer', minimum: 0, maximum: 100 },
      comprehension: { type: 'integer', minimum: 0, maximum: 100 },
      feedback: { type: 'string', minLength: 1 },
    });
  });

  it('turns thinking off by default', async context => {
    const { body } = await captureScoreRequest(context);

    assert.equal(body.reasoning_effort, 'none');
  });

  it('replaces that default with requestFields', async context => {
    const { body } = await captureScoreRequest(context, {
      requestFields: { top_k: 20 },
    });

    assert.deepEqual([body.top_k, body.reasoning_effort], [20, undefined]);
  });

  it('carries the configured API key', async context => {
    const { headers } = await captureScoreRequest(context, {
      apiKey: 'test-key',
    });

    assert.equal(headers.authorization, 'Bearer test-key');
  });

  it('has no Authorization header without an API key', async context => {
    const { headers } = await captureScoreRequest(context);

    assert.equal(headers.authorization, undefined);
  });

  it('takes no header from OPENAI_* variables', async context => {
    setEnvironment(context, {
      OPENAI_API_KEY: 'ambient',
      OPENAI_ADMIN_KEY: 'ambient',
      OPENAI_ORG_ID: 'ambient',
      OPENAI_PROJECT_ID: 'ambient',
      OPENAI_CUSTOM_HEADERS: 'X-Secret: ambient',
    });

    const { headers } = await captureScoreRequest(context);

    assert.doesNotMatch(JSON.stringify(headers), /ambient/);
  });

  it('ignores OPENAI_BASE_URL', async context => {
    const ambientServer = await startStubServer(context, respondWithScore());
    setEnvironment(context, { OPENAI_BASE_URL: ambientServer.url });

    await captureScoreRequest(context);

    assert.deepEqual(ambientServer.requests, []);
  });

  it('is not printed under OPENAI_LOG=debug', async context => {
    setEnvironment(context, { OPENAI_LOG: 'debug' });
    const debug = context.mock.method(console, 'debug');

    await captureScoreRequest(context);

    assert.equal(debug.mock.callCount(), 0);
  });

  it('has no default server for an empty baseUrl', () => {
    assert.throws(
      () => createChatCompletionsModel({ baseUrl: '', model: 'test-model' }),
      { code: 'ERR_INVALID_URL' },
    );
  });

  it('is not retried', async context => {
    const { model, requests } = await startModel(
      context,
      respondWithJson({}, 503),
    );

    await assert.rejects(model.scoreNote(SCORE_REQUEST));

    assert.equal(requests.length, 1);
  });

  it('is cancelled by the signal', async context => {
    const controller = new AbortController();
    const { model } = await startModel(context, () => controller.abort());

    await assert.rejects(model.scoreNote(SCORE_REQUEST, controller.signal), {
      code: 'dependency_unavailable',
    });
  });
});

describe('chat-completions reply', () => {
  const USABLE_CONTENTS = {
    'as plain JSON': SCORE_JSON,
    'after a think block': `<think>\n{"focus": 1}\n</think>\n${SCORE_JSON}`,
    'in a code fence': `\`\`\`json\n${SCORE_JSON}\n\`\`\`\n`,
    'with an extra field': JSON.stringify({ ...SCORE, confidence: 1 }),
  };
  for (const [name, content] of Object.entries(USABLE_CONTENTS)) {
    it(`yields a score ${name}`, async context => {
      const { model } = await startModel(
        context,
        respondWithCompletion(content),
      );

      assert.deepEqual(await model.scoreNote(SCORE_REQUEST), SCORE);
    });
  }

  it('keeps its scores when the feedback is too long', async context => {
    const { model } = await startModel(
      context,
      respondWithScore({ feedback: '📖'.repeat(1_500) }),
    );

    assert.deepEqual(await model.scoreNote(SCORE_REQUEST), {
      ...SCORE,
      feedback: `${'📖'.repeat(999)}…`,
    });
  });

  it('yields a summary', async context => {
    const { model } = await startModel(
      context,
      respondWithCompletion('{"summary": " They share a bed. "}'),
    );

    assert.equal(await model.summarizeNote(NOTE), 'They share a bed.');
  });

  it('is a 502 with a blank summary', async context => {
    const { model } = await startModel(
      context,
      respondWithCompletion('{"summary": " "}'),
    );

    await assert.rejects(model.summarizeNote(NOTE), { status: 502 });
  });

  const FAILURES: [string, number, Responder][] = [
    ['invalid JSON', 502, respondWithCompletion('Focus: 88')],
    ['no content', 502, respondWithCompletion(null)],
    ['a score above 100', 502, respondWithScore({ focus: 101 })],
    ['a negative score', 502, respondWithScore({ comprehension: -1 })],
    ['a fractional score', 502, respondWithScore({ focus: 0.88 })],
    ['blank feedback', 502, respondWithScore({ feedback: ' ' })],
    ['truncated content', 502, respondWithCompletion(SCORE_JSON, 'length')],
    ['no choices', 502, respondWithJson({ choices: [] })],
    ['an HTML body', 502, response => response.end('<html></html>')],
    ['status 503', 503, respondWithJson({ error: 'Loading model' }, 503)],
    ['status 401', 503, respondWithJson({ error: 'Invalid key' }, 401)],
    ['a dropped connection', 503, response => response.destroy()],
  ];
  for (const [name, status, respond] of FAILURES) {
    it(`is a ${status} with ${name}`, async context => {
      const { model } = await startModel(context, respond);

      await assert.rejects(model.scoreNote(SCORE_REQUEST), { status });
    });
  }

  const STALLS: Record<string, Responder> = {
    'never starts': ignoreRequest,
    'stalls after its headers': response => response.write('{"choices":'),
  };
  for (const [name, respond] of Object.entries(STALLS)) {
    it(`is a 504 when it ${name}`, async context => {
      const { model } = await startModel(context, respond, { timeoutMs: 100 });

      await assert.rejects(model.scoreNote(SCORE_REQUEST), { status: 504 });
    });
  }

  const QUOTATIONS = {
    'an error response': respondWithJson({ error: { message: NOTE } }, 400),
    'invalid content': respondWithCompletion(NOTE),
  };
  for (const [name, respond] of Object.entries(QUOTATIONS)) {
    it(`leaves a note quoted in ${name} out of the logged error`, async context => {
      const { model } = await startModel(context, respond);

      await assert.rejects(
        model.scoreNote(SCORE_REQUEST),
        error => !JSON.stringify(serializeError(error)).includes('Ishmael'),
      );
    });
  }
});
