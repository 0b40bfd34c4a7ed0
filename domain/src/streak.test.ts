import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import type { Session } from './records';
import { createSession, getPlannedEnd, transitionSession } from './session';
import { getDayMinutes, getReadingDays, getStreak } from './streak';
import {
  buildBook,
  buildSession,
  NOTE_ID,
  SESSION_ID,
} from './testing/fixedRecords';

const LOS_ANGELES = 'America/Los_Angeles';

/** Runs a whole session that starts at the wall-clock time `localTime` in `timeZone`. */
function runSession(timeZone: string, localTime: string, plannedMin = 20) {
  process.env.TZ = timeZone;
  const session = createSession(
    { id: SESSION_ID, book: buildBook(), plannedMin, dailyTargetMin: 20 },
    new Date(localTime),
  );
  const end = getPlannedEnd(session);
  return transitionSession(
    transitionSession(session, { type: 'tick' }, end),
    { type: 'confirm', endPage: 40, noteId: NOTE_ID, score: null },
    end,
  );
}

function getMarchDate(day: number) {
  return new Date(Date.UTC(2025, 2, day)).toISOString().slice(0, 10);
}

function buildQualifiedDays(...days: number[]) {
  return days.map(day => buildSession(getMarchDate(day), 20));
}

function getCurrentStreak(sessions: Session[], today: string) {
  return getStreak(getReadingDays(sessions), today).current;
}

test('a day qualifies once, when its sessions add up to the target', () => {
  const session = buildSession('2025-03-01', 10);
  assert.deepEqual(
    [0, 1, 2, 4].map(count =>
      getCurrentStreak(Array(count).fill(session), '2025-03-01'),
    ),
    [0, 0, 1, 1],
  );
});

test('a day that has not qualified yet keeps the streak', () => {
  assert.equal(
    getCurrentStreak(
      [...buildQualifiedDays(1, 2), buildSession('2025-03-03', 19)],
      '2025-03-03',
    ),
    2,
  );
});

test('a missed day resets the current streak and keeps the longest', () => {
  assert.deepEqual(
    getStreak(getReadingDays(buildQualifiedDays(1, 2)), '2025-03-04'),
    {
      current: 0,
      longest: 2,
      lastQualifiedDate: '2025-03-02',
    },
  );
});

test('an emergency unlock breaks the streak on a day that had qualified', () => {
  const unlock = buildSession('2025-03-02', 5, { state: 'emergencyUnlocked' });
  assert.equal(
    getCurrentStreak([...buildQualifiedDays(1, 2), unlock], '2025-03-02'),
    0,
  );
});

test('the lowest target of a day applies', () => {
  const sessions = [15, 60].map(dailyTargetMin =>
    buildSession('2025-03-01', 8, { dailyTargetMin }),
  );
  assert.equal(getCurrentStreak(sessions, '2025-03-01'), 1);
});

test('a streak continues across a 23-hour day', () => {
  const sessions = [
    '2025-03-08T23:30',
    '2025-03-09T23:30',
    '2025-03-10T00:05',
  ].map(time => runSession(LOS_ANGELES, time));
  assert.equal(getCurrentStreak(sessions, '2025-03-10'), 3);
});

test('both ends of a 25-hour day count as one day', () => {
  const sessions = [
    '2025-11-01T12:00',
    '2025-11-02T00:05',
    '2025-11-02T23:30',
    '2025-11-03T12:00',
  ].map(time => runSession(LOS_ANGELES, time));
  assert.equal(getCurrentStreak(sessions, '2025-11-03'), 3);
});

test('a session during the repeated hour is credited its real length', () => {
  const days = getReadingDays([
    runSession(LOS_ANGELES, '2025-11-02T01:50', 30),
  ]);
  assert.equal(getDayMinutes(days, '2025-11-02'), 30);
});

test('an 11 pm session in Los Angeles counts on the local day, not the UTC day', () => {
  const days = getReadingDays([runSession(LOS_ANGELES, '2025-03-01T23:00')]);
  assert.deepEqual([...days.keys()], ['2025-03-01']);
});

test('a session across midnight counts wholly on the day it started', () => {
  const days = getReadingDays([
    runSession('Europe/Paris', '2025-03-01T23:50', 40),
  ]);
  assert.deepEqual(
    [getDayMinutes(days, '2025-03-01'), getDayMinutes(days, '2025-03-02')],
    [40, 0],
  );
});

test('a flight west moves no earlier session to another day', () => {
  const sessions = [
    runSession('Europe/Paris', '2025-03-01T20:00'),
    runSession('Europe/Paris', '2025-03-02T06:00'),
    runSession(LOS_ANGELES, '2025-03-03T22:00'),
  ];
  assert.equal(getCurrentStreak(sessions, '2025-03-03'), 3);
});

test('a flight that lands on the previous date keeps the streak', () => {
  const sessions = ['2025-03-01T08:00', '2025-03-02T08:00'].map(time =>
    runSession('Pacific/Auckland', time),
  );
  assert.equal(getCurrentStreak(sessions, '2025-03-01'), 2);
});

test('a session dated far ahead by a wrong clock does not replace the streak', () => {
  assert.equal(
    getCurrentStreak(
      [...buildQualifiedDays(1, 2), buildSession('2031-01-01', 20)],
      '2025-03-02',
    ),
    2,
  );
});

const FIRST_DAY = -2;
const LAST_DAY = 5;
const sessionArbitrary = fc
  .record({
    day: fc.integer({ min: FIRST_DAY, max: LAST_DAY }),
    minutes: fc.integer({ min: 0, max: 40 }),
    dailyTargetMin: fc.constantFrom(10, 20, 30),
    state: fc.constantFrom(
      ...Array(10).fill('confirmed'),
      'abandoned',
      'emergencyUnlocked',
    ),
  })
  .map(({ day, minutes, ...fields }) => ({
    ...buildSession(getMarchDate(day), minutes, fields),
    day,
    minutes,
  }));
const historyArbitrary = fc.array(sessionArbitrary, {
  maxLength: 30,
  size: 'max',
});

test('property: the streak equals a day-by-day count, in any order of sessions', () => {
  fc.assert(
    fc.property(historyArbitrary, sessions => {
      const expected = { current: 0, longest: 0, lastQualifiedDate: null };
      for (let day = FIRST_DAY; day <= LAST_DAY; day += 1) {
        const daySessions = sessions.filter(session => session.day === day);
        const hasUnlock = daySessions.some(
          ({ state }) => state === 'emergencyUnlocked',
        );
        const minutes = daySessions
          .filter(({ state }) => state === 'confirmed')
          .reduce((sum, session) => sum + session.minutes, 0);
        if (
          !hasUnlock &&
          daySessions.some(({ dailyTargetMin }) => minutes >= dailyTargetMin)
        ) {
          expected.current += 1;
          expected.longest = Math.max(expected.longest, expected.current);
          expected.lastQualifiedDate = getMarchDate(day);
        } else if (hasUnlock || day < LAST_DAY) {
          expected.current = 0;
        }
      }
      assert.deepEqual(
        getStreak(getReadingDays(sessions), getMarchDate(LAST_DAY)),
        expected,
      );
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('property: one more confirmed session never shortens the longest streak', () => {
  fc.assert(
    fc.property(historyArbitrary, sessionArbitrary, (sessions, session) => {
      const [before, after] = [
        sessions,
        [...sessions, { ...session, state: 'confirmed' }],
      ].map(
        history =>
          getStreak(getReadingDays(history), getMarchDate(LAST_DAY)).longest,
      );
      assert.ok(after >= before);
    }),
    { seed: 1, numRuns: 300 },
  );
});
