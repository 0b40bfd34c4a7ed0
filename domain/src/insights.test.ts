import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  countRecentQualifiedDays,
  countWeeksOfHistory,
  getHeatLevel,
  listScoreTrend,
  listWeeklyMinutes,
} from './insights';
import { getReadingDays } from './streak';
import { buildSession } from './testing/fixedRecords';

process.env.TZ = 'America/Los_Angeles';

function buildDays(minutesByDate: Record<string, number>) {
  return getReadingDays(
    Object.entries(minutesByDate).map(([date, minutes]) =>
      buildSession(date, minutes),
    ),
  );
}

function listFocusTrend(scoresNewestFirst: (number | null)[]) {
  const sessions = scoresNewestFirst.map(score =>
    buildSession('2025-03-01', 20, {
      focusScore: score,
      comprehensionScore: score,
    }),
  );
  return listScoreTrend(sessions).map(({ focus }) => focus);
}

test('weeks run from Monday to Sunday across daylight saving, and an empty week is zero', () => {
  const days = buildDays({
    '2025-03-03': 10,
    '2025-03-09': 15,
    '2025-03-17': 40,
  });
  assert.deepEqual(listWeeklyMinutes(days, '2025-03-23').slice(-3), [
    { weekStart: '2025-03-03', minutes: 25 },
    { weekStart: '2025-03-10', minutes: 0 },
    { weekStart: '2025-03-17', minutes: 40 },
  ]);
});

test('the last 30 days count the qualified ones from today back', () => {
  const days = buildDays({
    '2025-03-01': 20,
    '2025-03-02': 20,
    '2025-03-15': 19,
    '2025-03-31': 20,
  });
  assert.equal(countRecentQualifiedDays(days, '2025-03-31'), 2);
});

test('the history reaches back to the week of the first session', () => {
  assert.equal(
    countWeeksOfHistory(buildDays({ '2024-12-29': 20 }), '2025-01-06'),
    3,
  );
});

test('an empty history has the current week', () => {
  assert.equal(countWeeksOfHistory(buildDays({}), '2025-01-06'), 1);
});

test('the heat level rises with the share of the target', () => {
  assert.deepEqual(
    [0, 9, 19, 20].map(minutes =>
      getHeatLevel(buildDays({ '2025-03-01': minutes }), '2025-03-01'),
    ),
    [0, 1, 2, 3],
  );
});

test('a day with an emergency unlock never has the heat level of a qualified day', () => {
  const days = getReadingDays([
    buildSession('2025-03-01', 60),
    buildSession('2025-03-01', 5, { state: 'emergencyUnlocked' }),
  ]);
  assert.equal(getHeatLevel(days, '2025-03-01'), 2);
});

test('the score trend omits unscored sessions and keeps a score of zero', () => {
  assert.deepEqual(listFocusTrend([90, null, 0, 70]), [70, 0, 90]);
});

test('many unscored sessions do not displace earlier scores', () => {
  assert.deepEqual(listFocusTrend([...Array(50).fill(null), 70]), [70]);
});

test('a long score trend ends with the latest score', () => {
  assert.equal(listFocusTrend([99, ...Array(50).fill(10)]).at(-1), 99);
});
