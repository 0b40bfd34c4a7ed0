import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { listReminders, type ReminderInputs } from './reminders';
import { getReadingDays } from './streak';
import { buildSession, buildWindow } from './testing/fixedRecords';

const activeSession = buildSession('2025-03-01', 0, {
  state: 'active',
  endedAt: null,
  plannedMin: 60,
});

function getReminders(localTime: string, inputs: Partial<ReminderInputs> = {}) {
  return listReminders(
    {
      windows: [
        buildWindow('morning', 7, 8),
        buildWindow('afternoon', 12.5, 14),
        buildWindow('evening', 20, 21),
      ],
      readingDays: new Map(),
      dailyTargetMin: 20,
      openSession: null,
      isWindowReminderEnabled: true,
      isCheckInReminderEnabled: true,
      ...inputs,
    },
    new Date(localTime),
  );
}

beforeEach(() => {
  process.env.TZ = 'UTC';
});

test('the first reminder is at the next start of a window', () => {
  assert.deepEqual(
    getReminders('2025-03-01T07:01')[0].fireAt,
    new Date('2025-03-01T12:30'),
  );
});

test('a qualified day has no more reminders', () => {
  const readingDays = getReadingDays([buildSession('2025-03-01', 20)]);
  assert.deepEqual(
    getReminders('2025-03-01T13:00', { readingDays })[0].fireAt,
    new Date('2025-03-02T07:00'),
  );
});

test('a reminder names the minutes left on its own day', () => {
  const readingDays = getReadingDays([buildSession('2025-03-01', 12)]);
  const [tonight, tomorrow] = getReminders('2025-03-01T13:00', { readingDays });
  assert.match(tonight.body, /^8 min/);
  assert.match(tomorrow.body, /^20 min/);
});

test('during a session nothing fires before "Check in to unlock" at the planned end', () => {
  const reminders = getReminders('2025-03-01T12:00', {
    openSession: activeSession,
  });
  const plannedEnd = new Date('2025-03-01T13:00');
  assert.deepEqual(
    reminders
      .filter(({ fireAt }) => fireAt <= plannedEnd)
      .map(({ title, fireAt }) => [title, fireAt]),
    [['Check in to unlock', plannedEnd]],
  );
});

test('the fullest schedule has distinct ids and fits the limit of 50 on Android', () => {
  const openSession = {
    ...activeSession,
    startedAt: '2025-03-01T00:00:00.000Z',
  };
  const ids = getReminders('2025-03-01T00:00', { openSession }).map(
    ({ id }) => id,
  );
  assert.equal(new Set(ids).size, ids.length);
  assert.ok(ids.length <= 50);
});

for (const [description, timeZone, date] of [
  ['a 23-hour day', 'America/Los_Angeles', '2025-03-07'],
  ['a 25-hour day', 'America/Los_Angeles', '2025-10-31'],
  ['a day that starts at 1:00', 'America/Santiago', '2025-09-05'],
  ['a shift of half an hour', 'Australia/Lord_Howe', '2025-10-03'],
]) {
  test(`a 7:00 reminder stays at 7:00 across ${description}`, () => {
    process.env.TZ = timeZone;
    const reminders = getReminders(`${date}T06:00`, {
      windows: [buildWindow('morning', 7, 8)],
    });
    const times = reminders.map(({ fireAt }) =>
      fireAt.toLocaleTimeString('en-GB', { timeZone }),
    );
    assert.deepEqual([...new Set(times)], ['07:00:00']);
  });
}

test('a reminder in the skipped hour fires an hour later', () => {
  process.env.TZ = 'America/Los_Angeles';
  const [reminder] = getReminders('2025-03-09T00:00', {
    windows: [buildWindow('morning', 2.5, 5)],
  });
  assert.deepEqual(reminder.fireAt, new Date('2025-03-09T03:30-07:00'));
});
