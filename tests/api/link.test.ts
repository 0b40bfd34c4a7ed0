import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { DEFAULT_DAILY_TARGET_MIN } from '@reading-focus/domain/limits';
import { eraseGuestData, signIn } from '../../frontend/src/store/account';
import {
  saveReadingTarget,
  setAnalyticsOptIn,
} from '../../frontend/src/store/settings';
import { syncNow } from '../../frontend/src/store/sync';
import {
  buildBookRecords,
  buildNotes,
  buildSettings,
  buildWindow,
} from '@reading-focus/domain/testing/recordBuilders';
import {
  createGuestPhone,
  createSyncedPhone,
  getPhoneRecords,
  indexRecords,
  syncPhones,
} from './support/phoneActions';
import {
  dropResponse,
  injectStorageFault,
  interruptEachWrite,
  STORAGE_FAULTS,
} from './support/phoneFaults';
import { pullAccountRecords } from './support/syncAccount';
import { startTestApi } from './support/testApi';

const api = await startTestApi();
const guestRecords = buildBookRecords();

async function getServerRecords({ subject }) {
  return indexRecords(await pullAccountRecords(api, subject));
}

async function linkGuest(phone) {
  await signIn(phone.app, 'google');
  await syncPhones(phone);
}

/** A guest whose sign-in sheet returns an account that already has `accountRecords`. */
async function createReturningGuest(accountRecords) {
  const { subject } = await createSyncedPhone(api, accountRecords);
  return createGuestPhone(api, guestRecords, { subject });
}

/** A guest whose link failed after its records were copied, and before the identity switched. */
async function createPartlyLinkedGuest() {
  const phone = await createGuestPhone(api, guestRecords);
  injectStorageFault(phone, 'failure', 2);
  await assert.rejects(signIn(phone.app, 'google'));
  return phone;
}

test("a guest's records move to a new account", async () => {
  const phone = await createGuestPhone(api, guestRecords);
  await linkGuest(phone);
  assert.deepEqual(await getServerRecords(phone), indexRecords(guestRecords));
});

test("a guest's library stays visible before the first sync", async () => {
  const phone = await createGuestPhone(api, guestRecords);
  await signIn(phone.app, 'google');
  assert.deepEqual(getPhoneRecords(phone), indexRecords(guestRecords));
});

test("a guest's records merge with those of an existing account", async () => {
  const accountRecords = buildBookRecords();
  const phone = await createReturningGuest(accountRecords);
  await linkGuest(phone);
  const expected = {
    ...indexRecords(accountRecords),
    ...indexRecords(guestRecords),
  };
  assert.deepEqual(getPhoneRecords(phone), expected);
  assert.deepEqual(await getServerRecords(phone), expected);
});

test("a fresh install's defaults overwrite neither settings nor windows", async () => {
  const phone = await createReturningGuest({
    settings: buildSettings({ dailyTargetMin: 45, analyticsOptIn: false }),
    readingWindows: [buildWindow()],
  });
  const accountRecords = await getServerRecords(phone);
  await saveReadingTarget(phone.app, {
    dailyTargetMin: DEFAULT_DAILY_TARGET_MIN,
    windows: [],
  });
  await linkGuest(phone);
  assert.deepEqual(await getServerRecords(phone), {
    ...accountRecords,
    ...indexRecords(guestRecords),
  });
});

test("a guest's chosen target replaces the account's, and keeps its opt-out", async () => {
  const phone = await createReturningGuest({
    settings: buildSettings({ dailyTargetMin: 45, analyticsOptIn: false }),
  });
  await saveReadingTarget(phone.app, { dailyTargetMin: 60, windows: [] });
  await linkGuest(phone);
  const { settings } = await getServerRecords(phone);
  assert.deepEqual(
    [settings.dailyTargetMin, settings.analyticsOptIn],
    [60, false],
  );
});

test("a guest's opt-out reaches the account, and keeps its target", async () => {
  const phone = await createReturningGuest({
    settings: buildSettings({ dailyTargetMin: 45 }),
  });
  await setAnalyticsOptIn(phone.app, false);
  await linkGuest(phone);
  const { settings } = await getServerRecords(phone);
  assert.deepEqual(
    [settings.dailyTargetMin, settings.analyticsOptIn],
    [45, false],
  );
});

test('a link resumes after the response to its push was lost', async () => {
  const phone = await createGuestPhone(api, guestRecords);
  await signIn(phone.app, 'google');
  phone.interceptNextSync(sendPull => sendPull());
  phone.interceptNextSync(dropResponse);
  await syncNow(phone.app);
  await phone.relaunchApp();
  await syncPhones(phone);
  assert.deepEqual(await getServerRecords(phone), indexRecords(guestRecords));
  assert.equal(phone.getState().pendingRecords.size, 0);
});

for (const fault of STORAGE_FAULTS) {
  test(`a link loses and duplicates nothing after a ${fault} at any storage write`, async () => {
    const records = {
      ...guestRecords,
      notes: buildNotes(500, guestRecords.books[0].id),
    };
    const writeCount = await interruptEachWrite(fault, {
      createPhone: () => createGuestPhone(api, records),
      runOperation: linkGuest,
      async assertRecovery(phone) {
        assert.deepEqual(getPhoneRecords(phone), indexRecords(records));
        const { identity, linkingUser } = phone.getState();
        const hasLinkStarted = identity.type === 'account' || linkingUser;
        await (hasLinkStarted ? syncPhones(phone) : linkGuest(phone));
        assert.deepEqual(await getServerRecords(phone), indexRecords(records));
        const keys = await phone.listStorageKeys();
        assert.deepEqual(
          keys.filter(key => key.startsWith('guest:')),
          [],
        );
      },
    });
    assert.ok(writeCount > 5);
  });
}

test("erasing a guest's data also erases the copy of an unfinished link", async () => {
  const phone = await createPartlyLinkedGuest();
  await eraseGuestData(phone.app);
  assert.deepEqual(await phone.listStorageKeys(), []);
});

test('an unfinished link leaves nothing for its account once the guest links another', async () => {
  const phone = await createPartlyLinkedGuest();
  const { id } = phone.getState().linkingUser;
  phone.device.setState({ signInSubject: randomUUID() });
  await linkGuest(phone);
  const keys = await phone.listStorageKeys();
  assert.deepEqual(
    keys.filter(key => key.startsWith(`account-${id}:`)),
    [],
  );
});
