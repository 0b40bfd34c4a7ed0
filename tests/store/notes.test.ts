import assert from 'node:assert/strict';
import { test } from 'node:test';
import { deleteBook } from '../../frontend/src/store/books';
import { saveCheckIn } from '../../frontend/src/store/checkIn';
import {
  answerReview,
  deleteNote,
  saveNote,
} from '../../frontend/src/store/notes';
import {
  buildNoteFields,
  launchWithBook,
  launchWithScore,
  listNotes,
  NOTE,
} from './support/scenarios';
import type { TestPhone } from './support/testPhone';

async function launchWithTakeaway() {
  const phone = await launchWithBook();
  await saveNote(phone.app, buildNoteFields(phone, NOTE));
  return { phone, note: listNotes(phone)[0] };
}

function listTexts(phone: TestPhone) {
  return listNotes(phone).map(({ text }) => text);
}

test('an edit replaces the text of its note', async () => {
  const { phone, note } = await launchWithTakeaway();
  await saveNote(phone.app, buildNoteFields(phone, ' Edited.\n'), note);
  assert.deepEqual(listTexts(phone), ['Edited.']);
});

test('an edit of a note that changed meanwhile keeps both texts', async () => {
  const { phone, note } = await launchWithTakeaway();
  await saveNote(phone.app, buildNoteFields(phone, 'First edit.'), note);
  await saveNote(phone.app, buildNoteFields(phone, 'Second edit.'), note);
  assert.deepEqual(listTexts(phone), ['First edit.', 'Second edit.']);
});

test('an edit of a check-in note that was deleted meanwhile becomes a new note of that session', async () => {
  const phone = await launchWithScore();
  await saveCheckIn(phone.app);
  const [note] = listNotes(phone);
  await deleteNote(phone.app, note.id);
  await saveNote(
    phone.app,
    { ...buildNoteFields(phone, 'Edited.'), kind: 'session' },
    note,
  );
  assert.deepEqual(
    listNotes(phone).map(({ text, sessionId }) => [text, sessionId]),
    [['Edited.', note.sessionId]],
  );
});

test('a note for a deleted book is refused', async () => {
  const phone = await launchWithBook();
  const fields = buildNoteFields(phone, NOTE);
  await deleteBook(phone.app, fields.bookId);
  assert.equal(await saveNote(phone.app, fields), false);
});

test('a blank or oversized edit is refused and leaves the note readable', async () => {
  const { phone, note } = await launchWithTakeaway();
  for (const text of [' \n', 'a'.repeat(10_001)]) {
    await assert.rejects(
      saveNote(phone.app, buildNoteFields(phone, text), note),
    );
  }
  await phone.launchApp();
  assert.deepEqual(listTexts(phone), [NOTE]);
});

test('answering a review leaves the record of the takeaway unchanged', async () => {
  const { phone, note } = await launchWithTakeaway();
  await phone.moveClock(24 * 60);
  await answerReview(phone.app, note.id, 'remembered');
  assert.equal(phone.state.library.reviews.get(note.id).recallCount, 1);
  assert.deepEqual(listNotes(phone), [note]);
});
