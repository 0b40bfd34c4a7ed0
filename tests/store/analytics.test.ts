import assert from 'node:assert/strict';
import { test } from 'node:test';
import { analyticsEventSchema } from '@reading-focus/domain/api/events';
import { createChanges } from '@reading-focus/domain/changes';
import { signIn } from '../../frontend/src/store/account';
import { trackScreenView } from '../../frontend/src/store/analytics';
import { saveCheckIn, scoreCheckIn } from '../../frontend/src/store/checkIn';
import { endSessionEarly } from '../../frontend/src/store/session';
import {
  saveReadingTarget,
  setAnalyticsOptIn,
} from '../../frontend/src/store/settings';
import { buildSettings } from '@reading-focus/domain/testing/recordBuilders';
import {
  fillDraft,
  launchWithBook,
  listSessions,
  startReading,
} from './support/scenarios';
import { TestPhone, waitUntilIdle } from './support/testPhone';

/** Runs a session from Start to Save, and returns the events that it sent. */
async function listSessionEvents(phone: TestPhone) {
  phone.calls = [];
  await startReading(phone);
  await endSessionEarly(phone.app);
  trackScreenView(phone.app, 'CheckIn');
  await fillDraft(phone);
  await scoreCheckIn(phone.app);
  await saveCheckIn(phone.app);
  await waitUntilIdle();
  assert.equal(listSessions(phone)[0].state, 'confirmed');
  return phone.listArguments('sendEvent');
}

async function launchOptedOut() {
  const phone = await launchWithBook();
  await setAnalyticsOptIn(phone.app, false);
  return phone;
}

test('a session sends its main events and screen views', async () => {
  const events = await listSessionEvents(await launchWithBook());
  assert.deepEqual(
    events.map(({ name }) => name),
    [
      'session_started',
      'session_ended_early',
      'screen_viewed',
      'note_scored',
      'session_confirmed',
    ],
  );
});

test('an event has two enum values and a time, so no note text and no user id', async () => {
  const events = await listSessionEvents(await launchWithBook());
  assert.deepEqual(
    analyticsEventSchema.array().nonempty().parse(events),
    events,
  );
});

test('nothing is sent after an opt-out, a relaunch included', async () => {
  const phone = await launchOptedOut();
  await phone.launchApp();
  assert.deepEqual(await listSessionEvents(phone), []);
});

test('the opt-out of a guest holds after linking an account', async () => {
  const phone = await launchOptedOut();
  await signIn(phone.app, 'google');
  await waitUntilIdle();
  assert.deepEqual(await listSessionEvents(phone), []);
});

test('the opt-out of an account holds on a new phone from the first screen', async () => {
  const phone = new TestPhone();
  const changes = createChanges({
    settings: buildSettings({ analyticsOptIn: false }),
  });
  await phone.backend.syncChanges('user', { since: null, changes });
  await phone.launchApp();
  trackScreenView(phone.app, 'Privacy');
  await signIn(phone.app, 'google');
  trackScreenView(phone.app, 'Onboarding');
  await waitUntilIdle();
  trackScreenView(phone.app, 'Home');
  assert.deepEqual(phone.listArguments('sendEvent'), []);
});

async function launchWithUnreadableOptOut() {
  const phone = await launchOptedOut();
  await phone.openStore('guest').setMany({ settings: '{' });
  await phone.launchApp();
  return phone;
}

test('nothing is sent while the settings are unreadable', async () => {
  assert.deepEqual(
    await listSessionEvents(await launchWithUnreadableOptOut()),
    [],
  );
});

test('a new target that replaces unreadable settings does not opt the user in', async () => {
  const phone = await launchWithUnreadableOptOut();
  await saveReadingTarget(phone.app, { dailyTargetMin: 30, windows: [] });
  await phone.launchApp();
  assert.deepEqual(await listSessionEvents(phone), []);
});

test('a failed event is dropped without a retry or an error', async () => {
  const phone = await launchWithBook();
  phone.failCalls(['sendEvent']);
  assert.deepEqual(
    await listSessionEvents(phone),
    await listSessionEvents(await launchWithBook()),
  );
});
