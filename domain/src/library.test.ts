import assert from 'node:assert/strict';
import { test } from 'node:test';
import { applyChanges, EMPTY_LIBRARY, listRecords } from './library';
import type { Deletion } from './records';
import {
  BOOK_ID,
  buildBook,
  buildChapter,
  buildNote,
  buildSession,
  CREATED_AT,
  NOTE_ID,
} from './testing/fixedRecords';

const library = applyChanges(EMPTY_LIBRARY, {
  books: [buildBook()],
  chapters: [buildChapter(0)],
  notes: [buildNote({ chapterId: 'chapter-0' })],
  reviews: [
    {
      id: NOTE_ID,
      recallCount: 1,
      reviewedDate: '2025-03-02',
      updatedAt: CREATED_AT,
    },
  ],
  sessions: [buildSession('2025-03-01', 20)],
});

function listEmptiedCollections(
  recordType: Deletion['recordType'],
  id: string,
) {
  const result = applyChanges(library, {
    deletions: [{ recordType, id, deletedAt: CREATED_AT }],
  });
  return ['books', 'chapters', 'notes', 'reviews', 'sessions'].filter(
    name => result[name].size === 0,
  );
}

test('deleting a book removes its chapters, notes and reviews, and keeps its sessions', () => {
  assert.deepEqual(listEmptiedCollections('book', BOOK_ID), [
    'books',
    'chapters',
    'notes',
    'reviews',
  ]);
});

test('deleting a chapter keeps its notes', () => {
  assert.deepEqual(listEmptiedCollections('chapter', 'chapter-0'), [
    'chapters',
  ]);
});

test('deleting a takeaway removes its review', () => {
  assert.deepEqual(listEmptiedCollections('note', NOTE_ID), [
    'notes',
    'reviews',
  ]);
});

test('a tombstone covers no record of another type with the same id', () => {
  assert.deepEqual(listEmptiedCollections('book', NOTE_ID), []);
});

test('a change leaves the previous library as it was', () => {
  const expected = listRecords(library);
  applyChanges(library, {
    books: [buildBook({ title: 'Renamed' })],
    deletions: [{ recordType: 'note', id: NOTE_ID, deletedAt: CREATED_AT }],
  });
  assert.deepEqual(listRecords(library), expected);
});

test('a collection that a change does not touch keeps its identity', () => {
  const result = applyChanges(library, {
    deletions: [{ recordType: 'note', id: NOTE_ID, deletedAt: CREATED_AT }],
  });
  assert.equal(result.books, library.books);
  assert.equal(result.sessions, library.sessions);
});
