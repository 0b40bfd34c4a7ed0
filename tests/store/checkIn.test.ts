import assert from 'node:assert/strict';
import { test } from 'node:test';
import { raiseTotalPages } from '../../frontend/src/store/books';
import {
  saveCheckIn,
  scoreCheckIn,
  tickChapter,
} from '../../frontend/src/store/checkIn';
import { selectStreak } from '../../frontend/src/store/selectors';
import { unlockInEmergency } from '../../frontend/src/store/session';
import {
  fillDraft,
  getBookId,
  launchWithDraft,
  launchWithScore,
  listNotes,
  listSessions,
  NOTE,
  startReading,
} from './support/scenarios';
import { waitUntilIdle, type TestPhone } from './support/testPhone';

async function scoreRepeatedly(phone: TestPhone, attemptCount: number) {
  for (let attempt = 0; attempt < attemptCount; attempt += 1) {
    await scoreCheckIn(phone.app);
  }
}

/** Starts a score request, and returns a function that delivers its reply. */
async function holdScoreReply(phone: TestPhone) {
  const releaseCalls = phone.holdCalls('scoreNote');
  void scoreCheckIn(phone.app);
  await waitUntilIdle();
  assert.equal(phone.state.openSession.state, 'scoring');
  return () => {
    releaseCalls();
    return waitUntilIdle();
  };
}

test('Save stores the session, its note, the page and the ticked chapters', async () => {
  const phone = await launchWithDraft();
  const [firstChapterId, secondChapterId] = phone.state.library.chapters.keys();
  await tickChapter(phone.app, firstChapterId, false);
  await tickChapter(phone.app, secondChapterId, true);
  await scoreCheckIn(phone.app);
  await saveCheckIn(phone.app);
  await phone.launchApp();

  const { books, chapters, notes } = phone.state.library;
  const [{ state, endPage, focusScore, noteId, bookId }] = listSessions(phone);
  assert.deepEqual([state, endPage, focusScore], ['confirmed', 40, 82]);
  assert.equal(notes.get(noteId).text, NOTE);
  assert.equal(books.get(bookId).currentPage, 40);
  assert.deepEqual(
    [...chapters.values()].map(({ completed }) => completed),
    [false, true],
  );
});

test('the draft survives a kill with its rewrite, score and attempts', async () => {
  const phone = await launchWithScore();
  phone.device.setState({ isOnline: false });
  await fillDraft(phone, { summary: { text: 'Rewritten.', isAccepted: true } });
  await scoreCheckIn(phone.app);
  const expected = phone.state.checkInDraft;
  await phone.launchApp();
  assert.deepEqual(phone.state.checkInDraft, expected);
});

test('a session killed while scoring returns to awaitingCheckin', async () => {
  const phone = await launchWithDraft();
  await holdScoreReply(phone);
  await phone.launchApp();
  assert.equal(phone.state.openSession.state, 'awaitingCheckin');
});

test('a note edited while scoring is kept and needs a new score', async () => {
  const phone = await launchWithDraft();
  const deliverReply = await holdScoreReply(phone);
  await fillDraft(phone, { note: `${NOTE} More.` });
  await deliverReply();
  await saveCheckIn(phone.app);
  assert.equal(phone.state.checkInDraft.note, `${NOTE} More.`);
});

test('a score that arrives after its session closed does not reach the next session', async () => {
  const phone = await launchWithDraft();
  const deliverReply = await holdScoreReply(phone);
  await unlockInEmergency(phone.app);
  await startReading(phone);
  await deliverReply();
  assert.equal(phone.state.checkInDraft.lastScore, null);
});

test('a note can be scored again three times, a relaunch included', async () => {
  const phone = await launchWithScore();
  await phone.launchApp();
  phone.calls = [];
  await scoreRepeatedly(phone, 5);
  assert.equal(phone.listArguments('scoreNote').length, 3);
});

test('failed attempts use none of the four scores', async () => {
  const phone = await launchWithDraft();
  phone.device.setState({ aiBehavior: 'fails' });
  await scoreRepeatedly(phone, 5);
  phone.device.setState({ aiBehavior: 'works' });
  phone.calls = [];
  await scoreRepeatedly(phone, 5);
  assert.equal(phone.listArguments('scoreNote').length, 4);
});

test('with no score left, Save keeps the last score for an edited note', async () => {
  const phone = await launchWithDraft();
  await scoreRepeatedly(phone, 4);
  await fillDraft(phone, { note: `${NOTE} More.` });
  await saveCheckIn(phone.app);
  assert.equal(listSessions(phone)[0].focusScore, 82);
  assert.equal(listNotes(phone)[0].text, `${NOTE} More.`);
});

for (const [description, causeFailure, attemptCount] of [
  [
    'two attempts offline',
    phone => phone.device.setState({ isOnline: false }),
    2,
  ],
  [
    'two invalid replies',
    phone => phone.device.setState({ aiBehavior: 'fails' }),
    2,
  ],
  ['two unexpected errors', phone => phone.failCalls(['scoreNote']), 2],
  [
    'one timeout',
    phone => phone.device.setState({ aiBehavior: 'timesOut' }),
    1,
  ],
] as const) {
  test(`an unscored Save is allowed after ${description}, and no sooner`, async () => {
    const phone = await launchWithDraft();
    causeFailure(phone);
    await scoreRepeatedly(phone, attemptCount - 1);
    await saveCheckIn(phone.app);
    assert.deepEqual(listSessions(phone), []);

    await scoreCheckIn(phone.app);
    await saveCheckIn(phone.app);
    const [{ state, focusScore, comprehensionScore }] = listSessions(phone);
    assert.deepEqual(
      [state, focusScore, comprehensionScore],
      ['confirmed', null, null],
    );
  });
}

test('a check-in saved the next day counts for the day of the session', async () => {
  const phone = await launchWithScore();
  await phone.moveClock(24 * 60);
  await saveCheckIn(phone.app);
  assert.equal(selectStreak(phone.state).lastQualifiedDate, '2025-03-10');
});

test('a page beyond the total can be saved once the total is corrected', async () => {
  const phone = await launchWithDraft();
  await fillDraft(phone, { progressInput: { text: '320', unit: 'pages' } });
  await raiseTotalPages(phone.app, getBookId(phone), 350);
  await scoreCheckIn(phone.app);
  await saveCheckIn(phone.app);
  assert.equal(
    phone.state.library.books.get(getBookId(phone)).currentPage,
    320,
  );
});
