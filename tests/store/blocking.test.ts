import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  requestBlockingPermission,
  saveSelection,
  selectBlockingState,
} from '../../frontend/src/store/blocking';
import { saveCheckIn } from '../../frontend/src/store/checkIn';
import {
  advanceSession,
  endSessionEarly,
} from '../../frontend/src/store/session';
import {
  launchWithBook,
  launchWithScore,
  launchWithSession,
  SELECTION,
  startReading,
} from './support/scenarios';

for (const [description, causeFault, expectedState] of [
  [
    'denied permission',
    phone => phone.device.setState({ blockingPermission: 'denied' }),
    'noPermission',
  ],
  [
    'a stopped service',
    phone => phone.device.setState({ blockerBehavior: 'stopped' }),
    'serviceStopped',
  ],
  [
    'an empty selection',
    phone => saveSelection(phone.app, 'block', null),
    'noSelection',
  ],
  [
    'a block that has no effect',
    phone => phone.device.setState({ blockerBehavior: 'fails' }),
    'blockFailed',
  ],
  [
    'a block that throws',
    phone => phone.failCalls(['blockApps']),
    'blockFailed',
  ],
] as const) {
  test(`with ${description} a session runs and reports ${expectedState}`, async () => {
    const phone = await launchWithBook();
    await causeFault(phone);
    await startReading(phone);
    assert.equal(phone.state.openSession.state, 'active');
    assert.equal(selectBlockingState(phone.state), expectedState);
  });
}

test('a relaunch during a session never lifts the block', async () => {
  const phone = await launchWithSession();
  phone.calls = [];
  await phone.launchApp();
  assert.deepEqual(phone.listArguments('unblockApps'), []);
});

test('a failed unblock is reported, and retried on foreground', async () => {
  const phone = await launchWithScore();
  phone.failCalls(['unblockApps']);
  await saveCheckIn(phone.app);
  assert.equal(selectBlockingState(phone.state), 'unblockFailed');
  phone.failCalls([]);
  await phone.foregroundApp();
  assert.equal(phone.isBlocked, false);
});

test('the shield counts down to the extended end', async () => {
  const phone = await launchWithSession();
  await advanceSession(phone.app, 'extend');
  assert.equal(
    phone.device.getState().activeBlock.endsAt,
    new Date('2025-03-10T09:30').toISOString(),
  );
});

test('the shield stops counting down after End Early', async () => {
  const phone = await launchWithSession();
  await phone.moveClock(5);
  await endSessionEarly(phone.app);
  assert.equal(
    phone.device.getState().activeBlock.endsAt,
    phone.now.toISOString(),
  );
});

test('the always allowed apps reach the blocker', async () => {
  const phone = await launchWithBook();
  const allowedSelection = { ...SELECTION, selectionToken: 'e-reader' };
  await saveSelection(phone.app, 'allow', allowedSelection);
  await startReading(phone);
  assert.deepEqual(
    phone.device.getState().activeBlock.allowedSelection,
    allowedSelection,
  );
});

test('neither selection can be edited while a session is open', async () => {
  const phone = await launchWithScore();
  assert.equal(await saveSelection(phone.app, 'block', null), 'sessionOpen');
  assert.equal(
    await saveSelection(phone.app, 'allow', SELECTION),
    'sessionOpen',
  );
  assert.deepEqual(
    [phone.state.blockedSelection, phone.state.allowedSelection],
    [SELECTION, null],
  );
});

test('a selection over the limit is refused and the previous one kept', async () => {
  const phone = await launchWithBook();
  await saveSelection(phone.app, 'block', { ...SELECTION, appCount: 50 });
  assert.equal(
    await saveSelection(phone.app, 'block', { ...SELECTION, appCount: 51 }),
    'tooLarge',
  );
  assert.equal(phone.state.blockedSelection.appCount, 50);
});

test('a first Screen Time approval discards a selection from another phone', async () => {
  const phone = await launchWithBook();
  phone.app.services.appBlocker.mechanism = 'screenTime';
  phone.device.setState({ blockingPermission: 'notDetermined' });
  await requestBlockingPermission(phone.app);
  assert.equal(phone.state.blockedSelection, null);
});

for (const purpose of ['block', 'allow'] as const) {
  test(`revoking Screen Time discards the void "${purpose}" selection`, async () => {
    const phone = await launchWithBook();
    await saveSelection(phone.app, 'block', null);
    await saveSelection(phone.app, purpose, SELECTION);
    phone.app.services.appBlocker.mechanism = 'screenTime';
    phone.device.setState({ blockingPermission: 'denied' });
    await phone.foregroundApp();
    assert.deepEqual(
      [phone.state.blockedSelection, phone.state.allowedSelection],
      [null, null],
    );
  });
}
