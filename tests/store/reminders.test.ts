import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { saveCheckIn } from '../../frontend/src/store/checkIn';
import {
  advanceSession,
  endSessionEarly,
} from '../../frontend/src/store/session';
import {
  savePreferences,
  saveReadingTarget,
} from '../../frontend/src/store/settings';
import { buildWindow } from '@reading-focus/domain/testing/recordBuilders';
import {
  launchWithBook,
  launchWithScore,
  launchWithSession,
} from './support/scenarios';
import { waitUntilIdle, type TestPhone } from './support/testPhone';

const EVENING = buildWindow({
  id: 'evening',
  slot: 'evening',
  startMin: 20 * 60,
  endMin: 22 * 60,
});
const TONIGHT = '2025-03-10T20:00:00.000Z';
const TOMORROW_NIGHT = '2025-03-11T20:00:00.000Z';

async function launchWithWindow(launchPhone = launchWithBook) {
  const phone = await launchPhone();
  await saveReadingTarget(phone.app, { windows: [EVENING] });
  assert.equal(await getNextReminderTime(phone), TONIGHT);
  return phone;
}

async function getNextReminderTime(phone: TestPhone) {
  await waitUntilIdle();
  return phone.device
    .getState()
    .pendingNotifications.map(({ fireAt }) => fireAt)
    .sort()[0];
}

beforeEach(() => {
  process.env.TZ = 'UTC';
});

test('moving a window moves its reminder', async () => {
  const phone = await launchWithWindow();
  await saveReadingTarget(phone.app, {
    windows: [{ ...EVENING, startMin: 21 * 60 }],
  });
  assert.equal(await getNextReminderTime(phone), '2025-03-10T21:00:00.000Z');
});

test('disabling a window cancels its reminders', async () => {
  const phone = await launchWithWindow();
  await saveReadingTarget(phone.app, {
    windows: [{ ...EVENING, enabled: false }],
  });
  assert.equal(await getNextReminderTime(phone), undefined);
});

test('turning window reminders off cancels them', async () => {
  const phone = await launchWithWindow();
  await savePreferences(phone.app, { isWindowReminderEnabled: false });
  assert.equal(await getNextReminderTime(phone), undefined);
});

test('a Save that meets the target cancels the reminders of that day', async () => {
  const phone = await launchWithWindow(launchWithScore);
  await saveCheckIn(phone.app);
  assert.equal(await getNextReminderTime(phone), TOMORROW_NIGHT);
});

test('raising the target restores the reminders of that day', async () => {
  const phone = await launchWithWindow(launchWithScore);
  await saveCheckIn(phone.app);
  await saveReadingTarget(phone.app, { dailyTargetMin: 60, windows: [] });
  assert.equal(await getNextReminderTime(phone), TONIGHT);
});

test('a launch restores reminders that the system dropped', async () => {
  const phone = await launchWithWindow();
  phone.device.setState({ pendingNotifications: [] });
  await phone.launchApp();
  assert.equal(await getNextReminderTime(phone), TONIGHT);
});

test('a foreground in a new time zone moves reminders to its local time', async () => {
  const phone = await launchWithWindow();
  process.env.TZ = 'America/Los_Angeles';
  await phone.foregroundApp();
  assert.equal(await getNextReminderTime(phone), '2025-03-11T03:00:00.000Z');
});

test('Start schedules the check-in reminder at the planned end', async () => {
  assert.equal(
    await getNextReminderTime(await launchWithSession()),
    '2025-03-10T09:20:00.000Z',
  );
});

test('an extension moves the check-in reminder', async () => {
  const phone = await launchWithSession();
  await advanceSession(phone.app, 'extend');
  assert.equal(await getNextReminderTime(phone), '2025-03-10T09:30:00.000Z');
});

test('End Early cancels the check-in reminder', async () => {
  const phone = await launchWithSession();
  await endSessionEarly(phone.app);
  assert.equal(await getNextReminderTime(phone), undefined);
});

test('turning the check-in reminder off cancels it', async () => {
  const phone = await launchWithSession();
  await savePreferences(phone.app, { isCheckInReminderEnabled: false });
  assert.equal(await getNextReminderTime(phone), undefined);
});
