import assert from 'node:assert/strict';
import { test } from 'node:test';
import { listRecords } from '@reading-focus/domain/library';
import { exportBackup, restoreBackup } from '../../frontend/src/store/backup';
import { deleteBook, updateProgress } from '../../frontend/src/store/books';
import {
  buildBookRecords,
  buildDeletion,
  buildNotes,
  buildSession,
} from '@reading-focus/domain/testing/recordBuilders';
import {
  createGuestPhone,
  createPhonePair,
  editNote,
  getPhoneRecords,
  listNoteTexts,
  syncPhones,
} from './support/phoneActions';
import { interruptEachWrite, STORAGE_FAULTS } from './support/phoneFaults';
import { startTestApi } from './support/testApi';

const api = await startTestApi();
const records = buildBookRecords();
const [book] = records.books;
const [note] = records.notes;

const listPhoneRecords = phone => listRecords(phone.getState().library);

async function createBackedUpPhone(phoneRecords = records) {
  const phone = await createGuestPhone(api, phoneRecords);
  await exportBackup(phone.app);
  return phone;
}

function deleteFirstRecord(phone, recordType) {
  const [{ id }] = listPhoneRecords(phone)[`${recordType}s`];
  return phone.addRecords({ deletions: [buildDeletion(recordType, id)] });
}

/** Asserts that the phone has one record of each kind, and that their references resolve. */
function assertIntactBook(phone) {
  const { books, chapters, notes, sessions, reviews } = listPhoneRecords(phone);
  const [bookId, chapterId, noteId] = [books, chapters, notes].map(
    ([{ id }]) => id,
  );
  assert.deepEqual(
    {
      books: books.map(record => record.title),
      chapters: chapters.map(record => record.bookId),
      notes: notes.map(record => [
        record.bookId,
        record.chapterId,
        record.text,
      ]),
      sessions: sessions.map(record => [
        record.id,
        record.bookId,
        record.noteId,
      ]),
      reviews: reviews.map(record => record.id),
    },
    {
      books: [book.title],
      chapters: [bookId],
      notes: [[bookId, chapterId, note.text]],
      sessions: [[notes[0].sessionId, bookId, noteId]],
      reviews: [noteId],
    },
  );
}

async function assertRestoreChangesNothing(phone) {
  const { library } = phone.getState();
  assert.deepEqual(await restoreBackup(phone.app), {
    outcome: 'restored',
    changedRecordCount: 0,
  });
  assert.equal(phone.getState().library, library);
}

for (const recordTypes of [
  ['book'],
  ['chapter'],
  ['note'],
  ['book', 'book', 'book'],
  ['note', 'note', 'chapter', 'book'],
  ['book', 'chapter', 'chapter', 'note'],
]) {
  test(`a restore undoes each deletion in turn: ${recordTypes.join(', ')}`, async () => {
    const phone = await createBackedUpPhone();
    for (const recordType of recordTypes) {
      await deleteFirstRecord(phone, recordType);
      await restoreBackup(phone.app);
      assertIntactBook(phone);
      await assertRestoreChangesNothing(phone);
    }
  });
}

test('restoring into the exported library changes nothing', async () => {
  await assertRestoreChangesNothing(await createBackedUpPhone());
});

test('backups from before and after a restore bring back the same book', async () => {
  const phone = await createBackedUpPhone();
  const { sharedFile } = phone.device.getState();
  await deleteFirstRecord(phone, 'book');
  await restoreBackup(phone.app);
  await exportBackup(phone.app);
  await deleteFirstRecord(phone, 'book');
  await restoreBackup(phone.app);
  phone.device.setState({ sharedFile });
  await assertRestoreChangesNothing(phone);
});

test('a session from after the export points at the restored book', async () => {
  const phone = await createBackedUpPhone();
  await phone.addRecords({ sessions: [buildSession({ bookId: book.id })] });
  await deleteBook(phone.app, book.id);
  await restoreBackup(phone.app);
  const { books, sessions } = listPhoneRecords(phone);
  assert.deepEqual(
    sessions.map(session => session.bookId),
    [books[0].id, books[0].id],
  );
});

test('a restore keeps progress from after the export', async () => {
  const phone = await createBackedUpPhone();
  await updateProgress(phone.app, book.id, { page: 200, percent: null });
  await assertRestoreChangesNothing(phone);
});

test('a note that was edited after the export keeps both texts, once each', async () => {
  const phone = await createBackedUpPhone();
  await editNote(phone, note.id, 'edited');
  await restoreBackup(phone.app);
  await restoreBackup(phone.app);
  assert.deepEqual(listNoteTexts(phone), ['edited', note.text]);
});

test('a restore does not remove a book that was deleted before the export', async () => {
  const exporter = await createGuestPhone(api, records);
  await deleteBook(exporter.app, book.id);
  await exportBackup(exporter.app);
  const phone = await createGuestPhone(api, records);
  phone.device.setState({ sharedFile: exporter.device.getState().sharedFile });
  await assertRestoreChangesNothing(phone);
});

test('a deletion and its restore reach another phone in one sync', async () => {
  const [first, second] = await createPhonePair(api, records);
  await exportBackup(first.app);
  await deleteBook(first.app, book.id);
  await restoreBackup(first.app);
  await syncPhones(first, second);
  assertIntactBook(second);
});

test('two phones that restore the same deleted book end up with one', async () => {
  const [first, second] = await createPhonePair(api, records);
  for (const phone of [first, second]) {
    await exportBackup(phone.app);
    await deleteBook(phone.app, book.id);
    await restoreBackup(phone.app);
  }
  await syncPhones(first, second, first);
  assertIntactBook(first);
  assert.deepEqual(getPhoneRecords(second), getPhoneRecords(first));
});

test('a restore rejects when storage fails', async () => {
  const phone = await createBackedUpPhone();
  await deleteBook(phone.app, book.id);
  phone.device.setState({ storageBehavior: 'fails' });
  await assert.rejects(restoreBackup(phone.app), { name: 'StorageWriteError' });
});

for (const fault of STORAGE_FAULTS) {
  test(`a repeated restore completes after a ${fault} at any storage write`, async () => {
    const notes = [...buildNotes(1_000, book.id), note];
    const writeCount = await interruptEachWrite(fault, {
      async createPhone() {
        const phone = await createBackedUpPhone({ ...records, notes });
        await deleteBook(phone.app, book.id);
        return phone;
      },
      runOperation: phone => restoreBackup(phone.app),
      async assertRecovery(phone) {
        await restoreBackup(phone.app);
        const { books, sessions } = listPhoneRecords(phone);
        assert.deepEqual(
          listNoteTexts(phone),
          notes.map(({ text }) => text).sort(),
        );
        assert.deepEqual(
          sessions.map(({ bookId }) => bookId),
          books.map(({ id }) => id),
        );
      },
    });
    assert.ok(writeCount > 1);
  });
}
