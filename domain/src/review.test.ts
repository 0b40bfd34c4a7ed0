import assert from 'node:assert/strict';
import { test } from 'node:test';
import type { Note } from './records';
import { getRecallCue, listDueTakeaways, recordReview } from './review';
import { buildNote } from './testing/fixedRecords';
import { addDays } from './time';

process.env.TZ = 'America/Los_Angeles';

function indexNotes(notes: Note[]) {
  return new Map(notes.map(note => [note.id, note]));
}

/** The days between reviews of a takeaway that is written at 11 pm and answered whenever it is due, over a year. */
function listIntervals(forgottenReviewNumber?: number) {
  const notes = indexNotes([
    buildNote({ createdAt: new Date('2025-03-01T23:00').toISOString() }),
  ]);
  const reviews = new Map();
  const intervals = [];
  let previousDay = 0;
  for (let day = 0; day < 365; day += 1) {
    const today = addDays('2025-03-01', day);
    for (const { id } of listDueTakeaways(notes, reviews, today)) {
      intervals.push(day - previousDay);
      previousDay = day;
      const answer =
        intervals.length === forgottenReviewNumber ? 'forgot' : 'remembered';
      reviews.set(
        id,
        recordReview(id, reviews.get(id), answer, new Date(`${today}T23:00`)),
      );
    }
  }
  return intervals;
}

const backlog = indexNotes(
  [7, 6, 5, 4, 3, 2, 1].map(day =>
    buildNote({ id: String(day), createdAt: `2025-01-0${day}T12:00:00.000Z` }),
  ),
);

test('a takeaway comes back after 1, 3, 7, 21 and 60 days, and then no more', () => {
  assert.deepEqual(listIntervals(), [1, 3, 7, 21, 60]);
});

test('forgetting restarts the schedule', () => {
  assert.deepEqual(listIntervals(3), [1, 3, 7, 1, 3, 7, 21, 60]);
});

test('a day offers the five most overdue takeaways', () => {
  assert.deepEqual(
    listDueTakeaways(backlog, new Map(), '2025-03-01').map(({ id }) => id),
    ['1', '2', '3', '4', '5'],
  );
});

test('an answer counts toward the five of that day', () => {
  const reviews = new Map([
    ['1', recordReview('1', undefined, 'forgot', new Date('2025-03-01T23:00'))],
  ]);
  assert.deepEqual(
    listDueTakeaways(backlog, reviews, '2025-03-01').map(({ id }) => id),
    ['2', '3', '4', '5'],
  );
});

test('chapter notes and check-in notes are never due', () => {
  const notes = indexNotes([
    buildNote({ id: '1', kind: 'chapter' }),
    buildNote({ id: '2', kind: 'session' }),
  ]);
  assert.deepEqual(listDueTakeaways(notes, new Map(), '2025-06-01'), []);
});

for (const [description, text, expected] of [
  [
    'ends at a whole word',
    'Small habits compound into remarkable results over time.',
    'Small habits…',
  ],
  [
    'of Japanese text is its first third',
    '猫は人間をよく観察する。',
    '猫は人間…',
  ],
  ['splits no emoji', '📚📚📚', '📚…'],
]) {
  test(`the recall cue ${description}`, () => {
    assert.equal(getRecallCue(buildNote({ text })), expected);
  });
}
