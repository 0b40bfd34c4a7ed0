import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ApiError } from '../../frontend/src/services/api/apiError';
import { signIn } from '../../frontend/src/store/account';
import { requestSummary } from '../../frontend/src/store/summary';
import { launchWithBook, NOTE } from './support/scenarios';

const REWRITE = { summary: `Sample rewrite: ${NOTE}` };
const LIMIT_REACHED = { failure: 'limitReached' };

async function launchAfterRewrite() {
  const phone = await launchWithBook();
  assert.deepEqual(await requestSummary(phone.app, NOTE), REWRITE);
  return phone;
}

test('a guest has one rewrite a day, a relaunch included', async () => {
  const phone = await launchAfterRewrite();
  await phone.launchApp();
  assert.deepEqual(await requestSummary(phone.app, NOTE), LIMIT_REACHED);
});

test('a guest has a new rewrite at local midnight', async () => {
  const phone = await launchAfterRewrite();
  phone.now = new Date('2025-03-11T00:00');
  await phone.foregroundApp();
  assert.deepEqual(await requestSummary(phone.app, NOTE), REWRITE);
});

test('a failed rewrite is not counted', async () => {
  const phone = await launchWithBook();
  phone.device.setState({ aiBehavior: 'fails' });
  assert.deepEqual(await requestSummary(phone.app, NOTE), {
    failure: 'unavailable',
  });
  phone.device.setState({ aiBehavior: 'works' });
  assert.deepEqual(await requestSummary(phone.app, NOTE), REWRITE);
});

test('a guest with a full disk gets one rewrite and no second', async () => {
  const phone = await launchWithBook();
  phone.failCalls(['setMany']);
  assert.deepEqual(await requestSummary(phone.app, NOTE), REWRITE);
  assert.deepEqual(await requestSummary(phone.app, NOTE), LIMIT_REACHED);
});

test('a guest with Premium has no limit', async () => {
  const phone = await launchAfterRewrite();
  phone.device.setState({ purchaseToken: 'purchase' });
  await phone.foregroundApp();
  assert.deepEqual(await requestSummary(phone.app, NOTE), REWRITE);
});

test('an account is limited by the server alone', async () => {
  const phone = await launchAfterRewrite();
  await signIn(phone.app, 'google');
  assert.deepEqual(await requestSummary(phone.app, NOTE), REWRITE);
  phone.app.services.backend.summarizeNote = () =>
    Promise.reject(new ApiError('summary_limit_reached', 'Injected failure'));
  assert.deepEqual(await requestSummary(phone.app, NOTE), LIMIT_REACHED);
});
