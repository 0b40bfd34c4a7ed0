import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { HttpError } from '../../backend/src/http/httpError';
import { SCORE, SCORE_REQUEST } from './stubs/scoreFixtures';
import { startTestApi } from './support/testApi';

const api = await startTestApi();
const { languageModel } = api.dependencies;

function requestScore(fields = {}) {
  return api.request('POST', '/ai/score', {
    body: { ...SCORE_REQUEST, ...fields },
  });
}

describe('POST /ai/score', () => {
  it("returns the model's score to a guest", async ({ mock }) => {
    mock.method(languageModel, 'scoreNote', async () => SCORE);

    assert.deepEqual((await requestScore()).body, SCORE);
  });

  it('caps focus at 30 without progress', async ({ mock }) => {
    mock.method(languageModel, 'scoreNote', async () => SCORE);

    const { body } = await requestScore({ pageFrom: 40, pageTo: 40 });

    assert.deepEqual(body, { ...SCORE, focus: 30 });
  });

  it('keeps a focus below the cap without progress', async ({ mock }) => {
    mock.method(languageModel, 'scoreNote', async () => ({
      ...SCORE,
      focus: 12,
    }));

    const { body } = await requestScore({ pageFrom: 40, pageTo: 40 });

    assert.equal(body.focus, 12);
  });

  it('scores repetition below 20 without calling the model', async ({
    mock,
  }) => {
    const scoreNote = mock.method(languageModel, 'scoreNote');

    const { body } = await requestScore({ note: 'book '.repeat(20) });

    assert.ok(body.focus < 20 && body.comprehension < 20);
    assert.equal(scoreNote.mock.callCount(), 0);
  });

  it("reports the model's failure", async ({ mock }) => {
    mock.method(languageModel, 'scoreNote', async () => {
      throw new HttpError('invalid_model_reply', 'unusable');
    });

    const { status, body } = await requestScore();

    assert.deepEqual([status, body.error.code], [502, 'invalid_model_reply']);
  });

  const INVALID_REQUESTS = [
    [
      { note: `too short${' '.repeat(30)}` },
      'note: must have at least 30 characters',
    ],
    [{ note: 'n'.repeat(2_001) }, 'note: must have at most 2000 characters'],
    [{ pageTo: 5 }, 'pageTo (5) must be >= pageFrom (10)'],
  ];
  for (const [fields, message] of INVALID_REQUESTS) {
    it(`answers 400 with "${message}"`, async () => {
      const { status, body } = await requestScore(fields);

      assert.deepEqual([status, body.error.message], [400, message]);
    });
  }
});
