import assert from 'node:assert/strict';
import { test } from 'node:test';
import { signIn } from '../../frontend/src/store/account';
import { launchWithBook } from './support/scenarios';
import { waitUntilIdle } from './support/testPhone';

test('a launch with nothing to push sends one sync request', async () => {
  const phone = await launchWithBook();
  await signIn(phone.app, 'apple');
  await waitUntilIdle();
  const syncChanges = test.mock.method(phone.backend, 'syncChanges');
  await phone.launchApp();
  assert.equal(syncChanges.mock.callCount(), 1);
});
