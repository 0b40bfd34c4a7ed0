import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  archiveBook,
  completeChapter,
  deleteBook,
  finishBook,
  restartBook,
  unarchiveBook,
  updateBook,
} from '../../frontend/src/store/books';
import {
  saveCheckIn,
  scoreCheckIn,
  tickChapter,
} from '../../frontend/src/store/checkIn';
import {
  answerReview,
  deleteNote,
  keepAsTakeaway,
  saveNote,
} from '../../frontend/src/store/notes';
import {
  abandonSession,
  endSessionEarly,
  unlockInEmergency,
} from '../../frontend/src/store/session';
import { completeOnboarding } from '../../frontend/src/store/settings';
import { requestSummary } from '../../frontend/src/store/summary';
import {
  addManualBook,
  buildDetails,
  buildNoteFields,
  getBookId,
  launchWithBook,
  launchWithDraft,
  launchWithScore,
  launchWithSession,
  listNotes,
  listSessions,
  NOTE,
  startReading,
} from './support/scenarios';
import type { TestPhone } from './support/testPhone';

async function launchWithSavedSession() {
  const phone = await launchWithScore();
  await saveCheckIn(phone.app);
  return phone;
}

async function launchWithDueTakeaway() {
  const phone = await launchWithBook();
  await saveNote(phone.app, buildNoteFields(phone, NOTE));
  await phone.moveClock(24 * 60);
  return phone;
}

function getChapterId(phone: TestPhone) {
  return [...phone.state.library.chapters.keys()].at(-1);
}

function addChapter(phone: TestPhone) {
  const details = buildDetails('Middlemarch');
  return updateBook(phone.app, getBookId(phone), details, {
    ...details,
    chapterTitles: ['One', 'Two', 'Three'],
  });
}

/** The records and backend requests so far, without the ids that differ between runs. */
function getEffects(phone: TestPhone) {
  const { library, openSession, checkInDraft } = phone.state;
  return {
    books: [...library.books.values()].map(({ status }) => status),
    chapters: [...library.chapters.values()].map(({ completed }) => completed),
    notes: listNotes(phone).map(({ text }) => text),
    sessions: [openSession, ...listSessions(phone)].map(
      session => session?.state,
    ),
    reviews: [...library.reviews.values()].map(
      ({ recallCount }) => recallCount,
    ),
    deletionCount: library.deletions.size,
    tickCount: checkInDraft?.chapterIds.length,
    events: phone.listArguments('sendEvent').map(({ name }) => name),
    scoreRequests: phone.listArguments('scoreNote'),
    summaryRequests: phone.listArguments('summarizeNote'),
  };
}

for (const [name, launchPhone, runAction] of [
  ['Start', launchWithBook, startReading],
  ['End Early', launchWithSession, ({ app }) => endSessionEarly(app)],
  ['Emergency unlock', launchWithSession, ({ app }) => unlockInEmergency(app)],
  [
    'tick chapter',
    launchWithDraft,
    phone => tickChapter(phone.app, getChapterId(phone), true),
  ],
  ['Score', launchWithDraft, ({ app }) => scoreCheckIn(app)],
  ['Improve summary', launchWithDraft, ({ app }) => requestSummary(app, NOTE)],
  ['Save', launchWithScore, ({ app }) => saveCheckIn(app)],
  ['Unlock without saving', launchWithScore, ({ app }) => abandonSession(app)],
  [
    'keep as takeaway',
    launchWithSavedSession,
    phone => keepAsTakeaway(phone.app, listNotes(phone)[0]),
  ],
  ['edit book', launchWithBook, addChapter],
  [
    'complete chapter',
    launchWithBook,
    phone => completeChapter(phone.app, getChapterId(phone), true),
  ],
  [
    'finish book',
    launchWithBook,
    phone => finishBook(phone.app, getBookId(phone)),
  ],
  [
    'Read again',
    launchWithSavedSession,
    phone => restartBook(phone.app, getBookId(phone)),
  ],
  [
    'archive book',
    launchWithBook,
    phone => archiveBook(phone.app, getBookId(phone)),
  ],
  [
    'delete book',
    launchWithBook,
    phone => deleteBook(phone.app, getBookId(phone)),
  ],
  [
    'delete note',
    launchWithDueTakeaway,
    phone => deleteNote(phone.app, listNotes(phone)[0].id),
  ],
  [
    'Remembered',
    launchWithDueTakeaway,
    phone => answerReview(phone.app, listNotes(phone)[0].id, 'remembered'),
  ],
  ['finish onboarding', launchWithBook, ({ app }) => completeOnboarding(app)],
] as const) {
  test(`a double tap on "${name}" has the effect of one tap`, async () => {
    const [tappedOnce, tappedTwice] = [
      await launchPhone(),
      await launchPhone(),
    ];
    await runAction(tappedOnce);
    assert.notDeepEqual(getEffects(tappedTwice), getEffects(tappedOnce));
    await Promise.all([runAction(tappedTwice), runAction(tappedTwice)]);
    assert.deepEqual(getEffects(tappedTwice), getEffects(tappedOnce));
  });
}

test('a double tap that unarchives the third book does not report the free limit', async () => {
  const phone = await launchWithBook();
  await addManualBook(phone, 'Romola');
  const bookId = await addManualBook(phone, 'Adam Bede');
  await archiveBook(phone.app, bookId);
  assert.deepEqual(
    await Promise.all([
      unarchiveBook(phone.app, bookId),
      unarchiveBook(phone.app, bookId),
    ]),
    [true, true],
  );
});
