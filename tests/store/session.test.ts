import assert from 'node:assert/strict';
import { test } from 'node:test';
import { saveCheckIn } from '../../frontend/src/store/checkIn';
import {
  selectEmergencyUnlocksLeft,
  selectStreak,
} from '../../frontend/src/store/selectors';
import {
  advanceSession,
  unlockInEmergency,
} from '../../frontend/src/store/session';
import {
  saveReadingTarget,
  setStrictMode,
} from '../../frontend/src/store/settings';
import {
  launchWithBook,
  launchWithDraft,
  launchWithScore,
  launchWithSession,
  listSessions,
  NOTE,
  startReading,
} from './support/scenarios';
import { waitUntilIdle } from './support/testPhone';

async function launchWithNoUnlocksLeft() {
  const phone = await launchWithBook();
  for (let unlockCount = 0; unlockCount < 2; unlockCount += 1) {
    await startReading(phone);
    await unlockInEmergency(phone.app);
  }
  return phone;
}

test('a timer that ran out while the app was closed awaits check-in from the planned end', async () => {
  const phone = await launchWithSession();
  phone.now = new Date('2025-03-11T18:00');
  await phone.launchApp();
  const { state, endedAt } = phone.state.openSession;
  assert.deepEqual(
    [state, endedAt],
    ['awaitingCheckin', new Date('2025-03-10T09:20').toISOString()],
  );
});

test('"Keep reading" resumes the session with its draft', async () => {
  const phone = await launchWithDraft();
  await advanceSession(phone.app, 'extend');
  await phone.launchApp();
  assert.equal(phone.state.openSession.state, 'active');
  assert.equal(phone.state.checkInDraft.note, NOTE);
});

test('strict mode cannot be turned off during a session', async () => {
  const phone = await launchWithSession();
  await setStrictMode(phone.app, true);
  await setStrictMode(phone.app, false);
  assert.equal(phone.state.isStrictModeEnabled, true);
});

test('an emergency unlock is immediate, in strict mode too', async () => {
  const phone = await launchWithSession();
  await setStrictMode(phone.app, true);
  await unlockInEmergency(phone.app);
  assert.equal(listSessions(phone)[0].state, 'emergencyUnlocked');
  assert.equal(phone.isBlocked, false);
});

test('a third emergency unlock in a month is refused, after a relaunch too', async () => {
  const phone = await launchWithNoUnlocksLeft();
  await phone.launchApp();
  await startReading(phone);
  await unlockInEmergency(phone.app);
  assert.equal(phone.isBlocked, true);
});

test('a new calendar month restores both emergency unlocks', async () => {
  const phone = await launchWithNoUnlocksLeft();
  phone.now = new Date('2025-04-01T00:00');
  await phone.foregroundApp();
  assert.equal(selectEmergencyUnlocksLeft(phone.state), 2);
});

test('a target raised during a session applies to that session', async () => {
  const phone = await launchWithScore();
  await saveReadingTarget(phone.app, { dailyTargetMin: 60, windows: [] });
  await phone.launchApp();
  await saveCheckIn(phone.app);
  assert.equal(listSessions(phone)[0].dailyTargetMin, 60);
});

test('a target raised today does not apply to a session left open since yesterday', async () => {
  const phone = await launchWithScore();
  await phone.moveClock(24 * 60);
  await saveReadingTarget(phone.app, { dailyTargetMin: 60, windows: [] });
  await saveCheckIn(phone.app);
  assert.equal(selectStreak(phone.state).current, 1);
});

test("a new target reaches today's open session despite a kill", async () => {
  const phone = await launchWithSession();
  phone.interceptCall = ({ method, args }) =>
    method === 'setMany' && 'openSession' in args[0] && phone.killApp();
  void saveReadingTarget(phone.app, { dailyTargetMin: 45, windows: [] });
  await waitUntilIdle();
  await phone.launchApp();
  assert.equal(phone.state.openSession.dailyTargetMin, 45);
});
