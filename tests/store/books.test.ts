import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  archiveBook,
  deleteBook,
  finishBook,
  restartBook,
  unarchiveBook,
  updateBook,
  updateProgress,
} from '../../frontend/src/store/books';
import { saveCheckIn } from '../../frontend/src/store/checkIn';
import { saveNote } from '../../frontend/src/store/notes';
import {
  selectIsPremium,
  selectReadingBooks,
  selectStreak,
} from '../../frontend/src/store/selectors';
import {
  addManualBook,
  buildDetails,
  buildNoteFields,
  getBookId,
  launchWithBook,
  launchWithScore,
  listNotes,
  NOTE,
} from './support/scenarios';
import type { TestPhone } from './support/testPhone';

const details = buildDetails('Middlemarch');

function getBook(phone: TestPhone) {
  return phone.state.library.books.get(getBookId(phone));
}

/** The first book is archived, and three more are being read. */
async function launchAtFreeLimit() {
  const phone = await launchWithBook();
  await archiveBook(phone.app, getBookId(phone));
  for (const title of ['Romola', 'Adam Bede', 'Silas Marner']) {
    await addManualBook(phone, title);
  }
  return phone;
}

async function setPurchaseToken(
  phone: TestPhone,
  purchaseToken: string | null,
) {
  phone.device.setState({ purchaseToken });
  await phone.foregroundApp();
}

test('a free user cannot add a fourth book', async () => {
  const phone = await launchAtFreeLimit();
  assert.equal(await addManualBook(phone, 'Felix Holt'), null);
  assert.equal(selectReadingBooks(phone.state).length, 3);
});

for (const changeStatus of [unarchiveBook, finishBook, restartBook]) {
  test(`${changeStatus.name} cannot make an archived book the fourth of a free user`, async () => {
    const phone = await launchAtFreeLimit();
    await changeStatus(phone.app, getBookId(phone));
    assert.equal(getBook(phone).status, 'archived');
  });
}

test('a fourth book added with Premium stays after the subscription lapses', async () => {
  const phone = await launchAtFreeLimit();
  await setPurchaseToken(phone, 'purchase');
  await addManualBook(phone, 'Felix Holt');
  await setPurchaseToken(phone, null);
  assert.equal(selectIsPremium(phone.state), false);
  assert.equal(selectReadingBooks(phone.state).length, 4);
});

test('a second copy of a book can be added later', async () => {
  const phone = await launchWithBook();
  await addManualBook(phone, 'Middlemarch');
  assert.equal(phone.state.library.books.size, 2);
});

test('the book of an open session cannot be archived or deleted', async () => {
  const phone = await launchWithScore();
  assert.equal(await archiveBook(phone.app, getBookId(phone)), false);
  assert.equal(await deleteBook(phone.app, getBookId(phone)), false);
  assert.equal(getBook(phone).status, 'reading');
});

test('deleting a book leaves the streak unchanged', async () => {
  const phone = await launchWithScore();
  await saveCheckIn(phone.app);
  assert.equal(await deleteBook(phone.app, getBookId(phone)), true);
  assert.equal(selectStreak(phone.state).current, 1);
});

test('"Read again" resets the page and the checklist, and keeps notes and sessions', async () => {
  const phone = await launchWithScore();
  await saveCheckIn(phone.app);
  await finishBook(phone.app, getBookId(phone));
  await restartBook(phone.app, getBookId(phone));
  const { chapters, notes, sessions } = phone.state.library;
  assert.deepEqual(
    [getBook(phone).status, getBook(phone).currentPage],
    ['reading', 0],
  );
  assert.deepEqual(
    [...chapters.values()].map(({ completed }) => completed),
    [false, false],
  );
  assert.deepEqual([notes.size, sessions.size], [1, 1]);
});

test('lowering the chapter count keeps the notes of a removed chapter', async () => {
  const phone = await launchWithBook();
  const [, chapterId] = phone.state.library.chapters.keys();
  await saveNote(phone.app, {
    ...buildNoteFields(phone, NOTE),
    kind: 'chapter',
    chapterId,
  });
  await updateBook(phone.app, getBookId(phone), details, {
    ...details,
    chapterTitles: ['One'],
  });
  await phone.launchApp();
  assert.equal(phone.state.library.chapters.has(chapterId), false);
  assert.equal(listNotes(phone)[0].text, NOTE);
});

for (const [description, fields, expectedPage] of [
  ['renaming a book', { title: 'Renamed' }, 280],
  ['lowering the total', { totalPages: 250 }, 250],
] as const) {
  test(`${description} keeps progress that arrived while the form was open`, async () => {
    const phone = await launchWithBook();
    await updateProgress(phone.app, getBookId(phone), {
      page: 280,
      percent: null,
    });
    await updateBook(phone.app, getBookId(phone), details, {
      ...details,
      fields: { ...details.fields, ...fields },
    });
    await phone.launchApp();
    assert.equal(getBook(phone).currentPage, expectedPage);
  });
}
