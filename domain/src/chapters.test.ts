import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  listBookChapters,
  reviseChapters,
  setChapterCompleted,
} from './chapters';
import {
  BOOK_ID,
  buildChapter,
  CREATED_AT,
  getTimeAfter,
} from './testing/fixedRecords';

const chapters = [
  buildChapter(0, { title: 'One', completed: true, completedAt: CREATED_AT }),
  buildChapter(1, { title: 'Two' }),
];

function reviseTitles(titles: string[]) {
  return reviseChapters(
    { bookId: BOOK_ID, chapters, titles, createId: () => 'new' },
    getTimeAfter(1),
  );
}

test('a book lists its own chapters in numeric order', () => {
  const allChapters = [
    buildChapter(10),
    buildChapter(1, { bookId: 'other' }),
    buildChapter(2),
  ];
  assert.deepEqual(
    listBookChapters(allChapters, BOOK_ID).map(({ index }) => index),
    [2, 10],
  );
});

test('raising the chapter count writes only the new chapter', () => {
  assert.deepEqual(
    reviseTitles(['One', 'Two', '']).chapters.map(({ id, index }) => [
      id,
      index,
    ]),
    [['new', 2]],
  );
});

test('a renamed chapter keeps its id and completion', () => {
  assert.deepEqual(reviseTitles(['Prelude', 'Two']).chapters, [
    {
      ...chapters[0],
      title: 'Prelude',
      updatedAt: getTimeAfter(1).toISOString(),
    },
  ]);
});

test('lowering the chapter count deletes from the end', () => {
  assert.deepEqual(
    reviseTitles(['One']).deletions.map(({ id }) => id),
    ['chapter-1'],
  );
});

test('unticking a chapter clears completedAt', () => {
  assert.equal(
    setChapterCompleted(chapters[0], false, getTimeAfter(1)).completedAt,
    null,
  );
});
