import assert from 'node:assert/strict';
import { test } from 'node:test';
import { findNextWindow, getWindowError, listWindows } from './readingWindows';
import { buildWindow } from './testing/fixedRecords';

process.env.TZ = 'America/Los_Angeles';

const morning = buildWindow('morning', 7, 8);
const overnight = buildWindow('evening', 23, 1);

test('the three default windows are valid when all are enabled', () => {
  const windows = listWindows(new Map()).map(window => ({
    ...window,
    enabled: true,
  }));
  assert.deepEqual(
    windows.map(window => getWindowError(window, windows)),
    [null, null, null],
  );
});

test('a window lasts at least 15 minutes', () => {
  assert.deepEqual(
    [-60, 0, 14, 15].map(
      minutes =>
        getWindowError(
          { ...morning, endMin: morning.startMin + minutes },
          [],
        ) === null,
    ),
    [false, false, false, true],
  );
});

test('an overlap names the other window', () => {
  assert.match(
    getWindowError(buildWindow('afternoon', 7.5, 13), [morning]),
    /morning/,
  );
});

test('a window may start at the minute when another ends', () => {
  assert.equal(
    getWindowError(buildWindow('afternoon', 8, 13), [morning]),
    null,
  );
});

test('a disabled window overlaps nothing', () => {
  const windows = [
    morning,
    { ...buildWindow('afternoon', 7, 13), enabled: false },
  ];
  assert.deepEqual(
    windows.map(window => getWindowError(window, windows)),
    [null, null],
  );
});

test('a window across midnight overlaps an early window of the next day', () => {
  assert.match(
    getWindowError(buildWindow('morning', 0.5, 2), [overnight]),
    /evening/,
  );
});

test('after the last window of a day the next one is tomorrow', () => {
  assert.deepEqual(
    findNextWindow([morning], new Date('2025-03-01T08:00')).start,
    new Date('2025-03-02T07:00'),
  );
});

test('a window across midnight is still in progress after midnight', () => {
  assert.deepEqual(
    findNextWindow([morning, overnight], new Date('2025-03-02T00:30')).end,
    new Date('2025-03-02T01:00'),
  );
});

test('there is no next window until one is enabled', () => {
  assert.equal(
    findNextWindow(listWindows(new Map()), new Date('2025-03-01T06:00')),
    undefined,
  );
});
