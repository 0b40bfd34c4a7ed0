import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getPace } from './pace';
import type { Session } from './records';
import { buildBook, buildSession } from './testing/fixedRecords';

function buildReading(
  minutes: number,
  pageCount: number,
  fields: Partial<Session> = {},
) {
  return buildSession('2025-03-01', minutes, {
    startPage: 0,
    endPage: pageCount,
    ...fields,
  });
}

function getBookPace(
  sessions: Session[],
  book = buildBook({ currentPage: 195 }),
) {
  return getPace(book, sessions, 20, '2025-03-01');
}

test('scored and unscored sessions give the pace and the finish date at the daily target', () => {
  const sessions = [
    buildReading(20, 20),
    buildReading(40, 10, { focusScore: 80, comprehensionScore: 70 }),
  ];
  assert.deepEqual(getBookPace(sessions), {
    totalMinutes: 60,
    pagesPerHour: 30,
    finishDate: '2025-03-12',
  });
});

test('no sessions, a few minutes or no pages are too little data for a pace', () => {
  for (const [sessions, totalMinutes] of [
    [[], 0],
    [[buildReading(19, 30)], 19],
    [[buildReading(60, 0)], 60],
  ]) {
    assert.deepEqual(getBookPace(sessions), {
      totalMinutes,
      pagesPerHour: null,
      finishDate: null,
    });
  }
});

test('sessions without credited minutes do not change the pace', () => {
  const session = buildReading(60, 30);
  const uncredited = [
    buildReading(0.5, 100),
    buildReading(60, 0, { state: 'emergencyUnlocked', endPage: null }),
  ];
  assert.deepEqual(
    getBookPace([session, ...uncredited]),
    getBookPace([session]),
  );
});

test('a book that is archived or read to the end has no finish date', () => {
  for (const book of [
    buildBook({ status: 'archived' }),
    buildBook({ currentPage: 300 }),
  ]) {
    assert.equal(getBookPace([buildReading(60, 30)], book).finishDate, null);
  }
});
