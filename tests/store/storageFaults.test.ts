import {
  buildNote,
  buildReview,
  buildSession,
} from '@reading-focus/domain/testing/recordBuilders';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { deleteBook } from '../../frontend/src/store/books';
import { saveCheckIn, scoreCheckIn } from '../../frontend/src/store/checkIn';
import { mergeIntoProfile } from '../../frontend/src/store/persistence';
import {
  selectEmergencyUnlocksLeft,
  selectTodayMinutes,
} from '../../frontend/src/store/selectors';
import {
  abandonSession,
  endSessionEarly,
  unlockInEmergency,
} from '../../frontend/src/store/session';
import {
  fillDraft,
  getBookId,
  launchWithBook,
  launchWithScore,
  launchWithSession,
  listNotes,
  listSessions,
  NOTE,
  startReading,
} from './support/scenarios';
import { waitUntilIdle, type TestPhone } from './support/testPhone';

/** The book has more children than one `removeMany` call takes. */
async function launchWithLargeBook() {
  const phone = await launchWithBook();
  const bookId = getBookId(phone);
  const notes = Array.from({ length: 500 }, () => buildNote({ bookId }));
  await mergeIntoProfile(phone.app, () => ({
    notes,
    reviews: notes.map(({ id }) => buildReview({ id })),
    sessions: [buildSession({ bookId })],
  }));
  return phone;
}

/** What the user has, without the ids that differ between runs. */
function getSnapshot(phone: TestPhone) {
  const { library, openSession, checkInDraft } = phone.state;
  return {
    isBlocked: phone.isBlocked,
    sessionState: openSession?.state,
    draftNote: checkInDraft?.note,
    pages: [...library.books.values()].map(book => book.currentPage),
    completions: [...library.chapters.values()].map(
      chapter => chapter.completed,
    ),
    noteCount: library.notes.size,
    reviewCount: library.reviews.size,
    sessionCount: library.sessions.size,
  };
}

/** Without Home's cache, which a launch writes. */
async function countStoredKeys(phone: TestPhone) {
  const keys = await phone.openStore('guest').getAllKeys();
  return keys.filter(key => key !== 'homeCache').length;
}

function injectFault(
  phone: TestPhone,
  callIndex: number,
  causeFault: () => void,
) {
  phone.calls = [];
  phone.interceptCall = () =>
    phone.calls.length === callIndex + 1 && causeFault();
}

const ACTIONS = [
  { name: 'Start', launchPhone: launchWithBook, runAction: startReading },
  {
    name: 'Save',
    launchPhone: launchWithScore,
    runAction: phone => saveCheckIn(phone.app),
  },
  {
    name: 'delete book',
    launchPhone: launchWithLargeBook,
    runAction: phone => deleteBook(phone.app, getBookId(phone)),
  },
];

for (const { name, launchPhone, runAction } of ACTIONS) {
  async function runWithoutFault() {
    const phone = await launchPhone();
    const before = getSnapshot(phone);
    phone.calls = [];
    await runAction(phone);
    const methods = phone.calls.map(({ method }) => method);
    assert.equal(phone.listArguments('setMany').length, 1);
    return {
      methods,
      before,
      after: getSnapshot(phone),
      keyCount: await countStoredKeys(phone),
    };
  }

  test(`a failure at each storage write of ${name} loses and duplicates nothing`, async () => {
    const { methods, before, after, keyCount } = await runWithoutFault();
    const writes = [...methods.entries()].filter(
      ([, method]) => method === 'setMany' || method === 'removeMany',
    );
    for (const [callIndex, method] of writes) {
      const phone = await launchPhone();
      injectFault(phone, callIndex, () => {
        throw new Error(`Injected failure: callIndex=${callIndex}`);
      });
      if (method === 'setMany') {
        await assert.rejects(runAction(phone), { name: 'StorageWriteError' });
        assert.deepEqual(getSnapshot(phone), before);
      }
      await runAction(phone);
      assert.deepEqual(getSnapshot(phone), after);
      await phone.launchApp();
      assert.deepEqual(getSnapshot(phone), after);
      assert.equal(await countStoredKeys(phone), keyCount);
    }
  });

  test(`a kill at each service call of ${name} leaves all of it or none`, async () => {
    const { methods, before, after, keyCount } = await runWithoutFault();
    for (const callIndex of methods.keys()) {
      const phone = await launchPhone();
      injectFault(phone, callIndex, () => phone.killApp());
      void runAction(phone);
      await waitUntilIdle();
      await phone.launchApp();
      if (callIndex <= methods.indexOf('setMany')) {
        assert.deepEqual(getSnapshot(phone), before);
        await runAction(phone);
      }
      assert.deepEqual(getSnapshot(phone), after);
      assert.equal(await countStoredKeys(phone), keyCount);
    }
  });
}

test('a check-in typed while writes fail is saved once they work again', async () => {
  const phone = await launchWithSession();
  phone.failCalls(['setMany']);
  await endSessionEarly(phone.app);
  await fillDraft(phone);
  await scoreCheckIn(phone.app);
  phone.failCalls([]);
  await saveCheckIn(phone.app);
  await phone.launchApp();
  assert.deepEqual(
    listNotes(phone).map(({ text }) => text),
    [NOTE],
  );
});

test('a failed draft write is reported for that session only', async () => {
  const phone = await launchWithScore();
  phone.failCalls(['setMany']);
  await fillDraft(phone);
  assert.equal(phone.state.hasUnsavedSession, true);
  phone.failCalls([]);
  await saveCheckIn(phone.app);
  await startReading(phone);
  assert.equal(phone.state.hasUnsavedSession, false);
});

test('unlocking without saving credits no minutes and spends no emergency unlock', async () => {
  const phone = await launchWithScore();
  await abandonSession(phone.app);
  assert.equal(listSessions(phone)[0].state, 'abandoned');
  assert.equal(selectTodayMinutes(phone.state), 0);
  assert.equal(selectEmergencyUnlocksLeft(phone.state), 2);
});

test('unlocking without saving on a full disk holds after a relaunch', async () => {
  const phone = await launchWithScore();
  phone.failCalls(['setMany']);
  await abandonSession(phone.app);
  await phone.launchApp();
  assert.equal(phone.isBlocked, false);
});

test('an emergency unlock works when every kind of write fails', async () => {
  const phone = await launchWithSession();
  phone.failCalls(['setMany', 'removeMany']);
  await unlockInEmergency(phone.app);
  assert.equal(phone.isBlocked, false);
});
