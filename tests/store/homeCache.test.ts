import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  createSampleLibrary,
  LIBRARY_SIZES,
} from '../../dev/app/sample/sampleLibrary';
import { deleteBook } from '../../frontend/src/store/books';
import { mergeIntoProfile } from '../../frontend/src/store/persistence';
import {
  selectPreviousNote,
  selectReadingBooks,
  selectStreak,
  selectTodayMinutes,
} from '../../frontend/src/store/selectors';
import { startSession } from '../../frontend/src/store/session';
import { completeOnboarding } from '../../frontend/src/store/settings';
import { getBookId, launchWithBook } from './support/scenarios';
import { waitUntilIdle } from './support/testPhone';

const DAY_MIN = 24 * 60;

/** A phone with a 12-day streak that ended yesterday, and a current cache. */
async function launchWithCache(context) {
  context.mock.timers.enable({ apis: ['setTimeout'] });
  const phone = await launchWithBook();
  await completeOnboarding(phone.app);
  await deleteBook(phone.app, getBookId(phone));
  await mergeIntoProfile(phone.app, () =>
    createSampleLibrary(LIBRARY_SIZES.Sample, phone.now),
  );
  context.mock.timers.runAll();
  await waitUntilIdle();
  return phone;
}

/** Relaunches as far as the first read of sessions. The returned function completes the launch. */
async function startLaunch(phone) {
  let releaseReads;
  const readsReleased = new Promise(resolve => (releaseReads = resolve));
  phone.interceptCall = ({ method, args }) =>
    method === 'getMany' &&
    args[0].some(key => key.startsWith('sessions/')) &&
    readsReleased;
  const launch = phone.launchApp();
  await waitUntilIdle();
  return () => {
    releaseReads();
    return launch;
  };
}

function selectHomeContent(state) {
  const [book] = selectReadingBooks(state);
  return {
    book,
    note: selectPreviousNote(state, book.id),
    streak: selectStreak(state),
    minutes: selectTodayMinutes(state),
  };
}

for (const [elapsedDayCount, expectedStreak] of [
  [0, 12],
  [1, 0],
]) {
  test(`after ${elapsedDayCount} days, Home is the same before and after the full read`, async context => {
    const phone = await launchWithCache(context);
    await phone.moveClock(elapsedDayCount * DAY_MIN);
    const completeLaunch = await startLaunch(phone);
    const earlyState = phone.state;
    await completeLaunch();
    assert.equal(earlyState.loadStatus, 'partial');
    assert.equal(selectStreak(earlyState).current, expectedStreak);
    assert.deepEqual(
      selectHomeContent(earlyState),
      selectHomeContent(phone.state),
    );
  });
}

test('a session started before the full read is kept', async context => {
  const phone = await launchWithCache(context);
  const completeLaunch = await startLaunch(phone);
  await Promise.all([
    startSession(phone.app, getBookId(phone), 10),
    completeLaunch(),
  ]);
  assert.equal(phone.state.openSession.state, 'active');
  assert.equal(phone.isBlocked, true);
});

test('a cache that names a deleted book is ignored', async context => {
  const phone = await launchWithCache(context);
  await deleteBook(phone.app, phone.state.homeCache.bookId);
  await startLaunch(phone);
  assert.equal(phone.state.loadStatus, 'loading');
});

test('a Start that waits for a read that fails blocks nothing', async context => {
  const phone = await launchWithCache(context);
  const completeLaunch = await startLaunch(phone);
  const start = startSession(phone.app, getBookId(phone), 10);
  context.mock.method(phone.openStore('guest'), 'getMany', async () => {
    throw new Error('Injected read failure');
  });
  await Promise.all([start, completeLaunch()]);
  assert.equal(phone.state.loadStatus, 'failed');
  assert.equal(phone.isBlocked, false);
});
