import assert from 'node:assert/strict';
import { test } from 'node:test';
import { editBook } from '@reading-focus/domain/books';
import { deleteBook } from '../../frontend/src/store/books';
import { abandonSession, startSession } from '../../frontend/src/store/session';
import { buildBook } from '@reading-focus/domain/testing/recordBuilders';
import {
  completeCheckIn,
  createPhonePair,
  syncPhones,
} from './support/phoneActions';
import { startPausedSync } from './support/phoneFaults';
import { startTestApi } from './support/testApi';

const api = await startTestApi();
const book = buildBook({ totalPages: 300 });

const getBook = phone => phone.getState().library.books.get(book.id);
const deleteSharedBook = phone => deleteBook(phone.app, book.id);
const lowerTotalPages = phone =>
  phone.addRecords({
    books: [editBook(book, { totalPages: 100 }, new Date())],
  });

/** Two phones, of which the first has an open session and has pulled the other's `applyChange`. */
async function pullDuringSession(applyChange) {
  const [reading, other] = await createPhonePair(api, { books: [book] });
  await startSession(reading.app, book.id, 20);
  await applyChange(other);
  await syncPhones(other, reading, other);
  return [reading, other];
}

test('an open session does not reach another phone', async () => {
  const [, other] = await pullDuringSession(() => {});
  const { openSession, library } = other.getState();
  assert.deepEqual([openSession, library.sessions.size], [null, 0]);
});

test("the deletion of the session's book is deferred, also across a relaunch", async () => {
  const [reading] = await pullDuringSession(deleteSharedBook);
  await reading.relaunchApp();
  await syncPhones(reading);
  assert.equal(reading.getState().openSession.bookId, getBook(reading).id);
});

test('a deferred deletion applies after the check-in, whose session is kept', async () => {
  const [reading, other] = await pullDuringSession(deleteSharedBook);
  await completeCheckIn(reading, 40);
  await syncPhones(reading, other);
  assert.equal(getBook(reading), undefined);
  assert.equal(other.getState().library.sessions.size, 1);
});

test('a deletion is deferred for a session that starts during the pull', async () => {
  const [reading, other] = await createPhonePair(api, { books: [book] });
  await deleteSharedBook(other);
  await syncPhones(other);
  const resumeSync = await startPausedSync(reading);
  await startSession(reading.app, book.id, 20);
  await resumeSync();
  assert.equal(getBook(reading).id, book.id);
});

test('a lower page total does not prevent a check-in beyond it', async () => {
  const [reading, other] = await pullDuringSession(lowerTotalPages);
  await completeCheckIn(reading, 250);
  await syncPhones(reading, other);
  const { currentPage, totalPages } = getBook(other);
  assert.deepEqual([currentPage, totalPages], [250, 300]);
});

test('a deferred page total applies once the session has closed', async () => {
  const [reading] = await pullDuringSession(lowerTotalPages);
  await abandonSession(reading.app);
  await syncPhones(reading);
  assert.equal(getBook(reading).totalPages, 100);
});
