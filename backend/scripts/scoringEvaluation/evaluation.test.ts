import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { scoreRequestSchema } from '@reading-focus/domain/api/ai';
import { HttpError } from '../../src/http/httpError';
import { isOnlyRepetition } from '../../src/services/ai/repetition';
import { evaluateCategory } from './evaluation';
import { NOTE_CATEGORIES } from './labelledNotes';
import { formatTableRow } from './report';

const LABELLED_NOTES = NOTE_CATEGORIES.flatMap(category => category.notes);

async function evaluateNote(scoreNote) {
  const [result] = await evaluateCategory(
    { scoreNote, summarizeNote: async note => note },
    {
      name: 'specific',
      expectedBand: { min: 60, max: 100 },
      notes: LABELLED_NOTES.slice(0, 1),
    },
  );
  return result;
}

describe('labelled notes', () => {
  it('are valid score requests', () => {
    const invalidNotes = LABELLED_NOTES.filter(
      ({ passage, note }) =>
        !scoreRequestSchema.safeParse({ ...passage, note }).success,
    );

    assert.deepEqual(invalidNotes, []);
  });

  it('all reach the model', () => {
    assert.deepEqual(
      LABELLED_NOTES.filter(({ note }) => isOnlyRepetition(note)),
      [],
    );
  });
});

describe('evaluateCategory', () => {
  it('passes scores on the edges of the band', async () => {
    const result = await evaluateNote(async () => ({
      focus: 60,
      comprehension: 100,
    }));

    assert.equal(result.failure, null);
  });

  it('fails a note with one score outside the band', async () => {
    const result = await evaluateNote(async () => ({
      focus: 90,
      comprehension: 59,
    }));

    assert.equal(result.failure, 'focus 90, comprehension 59, expected 60-100');
  });

  it('fails a note with an unusable reply', async () => {
    const result = await evaluateNote(() =>
      Promise.reject(new HttpError('invalid_model_reply', 'not JSON')),
    );

    assert.equal(result.failure, 'not JSON');
  });

  it('stops when the model server is unavailable', async () => {
    const error = new HttpError('dependency_unavailable', 'status 503');

    await assert.rejects(
      evaluateNote(() => Promise.reject(error)),
      error,
    );
  });
});

describe('formatTableRow', () => {
  it('gives the share in band and the latencies', () => {
    const row = formatTableRow('all', [
      { latencyMs: 900, failure: null },
      { latencyMs: 1_200, failure: 'not JSON' },
      { latencyMs: 80, failure: null },
    ]);

    assert.equal(row, '| all | 2/3 (67%) | 900 ms | 1200 ms |');
  });
});
