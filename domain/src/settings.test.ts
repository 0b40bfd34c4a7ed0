import assert from 'node:assert/strict';
import { test } from 'node:test';
import { applyChanges, EMPTY_LIBRARY } from './library';
import { editSettings, getSettings } from './settings';
import { getReadingDays, isDayQualified } from './streak';
import { buildSession } from './testing/fixedRecords';

process.env.TZ = 'America/Los_Angeles';

const YESTERDAY = '2025-03-01';
const TODAY = '2025-03-02';
const now = new Date(`${TODAY}T23:00`);

function listQualifiedDatesAfterEdit(
  minutesPerDay: number,
  dailyTargetMin: number,
) {
  const dates = [YESTERDAY, TODAY];
  const library = applyChanges(EMPTY_LIBRARY, {
    sessions: dates.map(date =>
      buildSession(date, minutesPerDay, { id: date }),
    ),
  });
  const { sessions } = applyChanges(
    library,
    editSettings(library, { dailyTargetMin }, now),
  );
  return dates.filter(date =>
    isDayQualified(getReadingDays(sessions.values()), date),
  );
}

test('a raised target applies today and leaves yesterday qualified', () => {
  assert.deepEqual(listQualifiedDatesAfterEdit(20, 60), [YESTERDAY]);
});

test('a lowered target applies today and leaves yesterday missed', () => {
  assert.deepEqual(listQualifiedDatesAfterEdit(10, 5), [TODAY]);
});

test('editing the target keeps an analytics opt-out', () => {
  const library = [{ analyticsOptIn: false }, { dailyTargetMin: 45 }].reduce(
    (previous, fields) =>
      applyChanges(previous, editSettings(previous, fields, now)),
    EMPTY_LIBRARY,
  );
  assert.equal(getSettings(library).analyticsOptIn, false);
});
