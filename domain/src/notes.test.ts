import assert from 'node:assert/strict';
import { test } from 'node:test';
import { listBookNotes, repeatsEarlierNote, searchNotes } from './notes';
import { BOOK_ID, buildNote, getTimeAfter } from './testing/fixedRecords';

const notes = [
  buildNote({ id: 'french', text: 'Éponine waits outside the café.' }),
  buildNote({ id: 'japanese', text: '猫は人間を観察する。' }),
  buildNote({ id: 'emoji', text: 'That ending 😭' }),
  buildNote({
    id: 'rewritten',
    text: 'he cant stop',
    aiSummary: 'Ahab is obsessed.',
  }),
];

for (const [description, query, expectedIds] of [
  ['ignores case, accents and word order', ' CAFE  eponine ', ['french']],
  ['needs every word', 'eponine ahab', []],
  ['finds a word inside Japanese text', '人間', ['japanese']],
  ['finds an emoji', '😭', ['emoji']],
  ['finds the rewrite', 'obsessed', ['rewritten']],
  ['finds the original text of a rewritten note', 'can’t', ['rewritten']],
  ['reads a regular expression as plain text', '.*', []],
] as const) {
  test(`note search ${description}`, () => {
    assert.deepEqual(
      searchNotes(notes, query).map(({ id }) => id),
      expectedIds,
    );
  });
}

test('a book lists its own notes, newest first', () => {
  const newer = buildNote({
    id: 'newer',
    createdAt: getTimeAfter(1).toISOString(),
  });
  assert.deepEqual(
    listBookNotes([notes[0], buildNote({ bookId: 'other' }), newer], BOOK_ID),
    [newer, notes[0]],
  );
});

test('an earlier note or its rewrite is recognized when pasted again', () => {
  for (const text of [
    'eponine  waits outside the CAFE\n',
    'Ahab is obsessed!',
  ]) {
    assert.equal(repeatsEarlierNote(text, notes), true, text);
  }
});

test('an empty draft or the opening words of an earlier note are not a repeat', () => {
  for (const text of ['', 'Éponine waits']) {
    assert.equal(
      repeatsEarlierNote(text, [...notes, buildNote({ text: '😭' })]),
      false,
      text,
    );
  }
});
