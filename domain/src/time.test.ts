import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildNote, getTimeAfter } from './testing/fixedRecords';
import {
  addDays,
  countDaysBetween,
  editRecord,
  localDateSchema,
  timestampSchema,
} from './time';

process.env.TZ = 'America/Los_Angeles';

test('consecutive dates are one day apart across daylight saving, a leap day and a new year', () => {
  for (const [date, nextDate] of [
    ['2025-03-09', '2025-03-10'],
    ['2025-11-02', '2025-11-03'],
    ['2024-02-28', '2024-02-29'],
    ['2024-12-31', '2025-01-01'],
  ]) {
    assert.equal(addDays(date, 1), nextDate);
    assert.equal(countDaysBetween(date, nextDate), 1);
  }
});

test('an edit advances updatedAt after the clock moved back', () => {
  const note = buildNote();
  assert.ok(
    editRecord(note, { text: 'Edited.' }, getTimeAfter(-60)).updatedAt >
      note.updatedAt,
  );
});

test('timestamps of any precision are normalized to milliseconds', () => {
  assert.deepEqual(
    ['2025-03-01T12:00:00Z', '2025-03-01T12:00:00.500000Z'].map(text =>
      timestampSchema.parse(text),
    ),
    ['2025-03-01T12:00:00.000Z', '2025-03-01T12:00:00.500Z'],
  );
});

test('a date that does not exist or precedes 1970 is refused', () => {
  for (const date of ['2025-02-29', '0000-01-01']) {
    assert.equal(localDateSchema.safeParse(date).success, false);
    assert.equal(timestampSchema.safeParse(`${date}T12:00:00Z`).success, false);
  }
});
