import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import {
  buildBook,
  buildChapter,
  buildDeletion,
  buildNote,
  buildReview,
  buildSession,
  buildSettings,
  buildWindow,
} from '../support/recordBuilders';
import { NOTE } from './stubs/scoreFixtures';
import { createSyncAccount } from './support/syncAccount';
import { startTestApi } from './support/testApi';
import { createTestClock } from './support/testClock';

const NOW = '2030-06-30T20:00:00.000Z';
const api = await startTestApi({ clock: createTestClock(NOW) });

function buyPremium(accessToken) {
  return api.request('PUT', '/subscription', {
    accessToken,
    body: {
      billingProvider: 'appStore',
      purchaseToken: `dev-purchase-${randomUUID()}`,
    },
  });
}

function deleteAccount({ accessToken }) {
  return api.request('DELETE', '/account', { accessToken });
}

async function createPopulatedAccount() {
  const account = await createSyncAccount(api);
  const { accessToken } = account;
  await account.syncChanges({
    books: [buildBook()],
    chapters: [buildChapter()],
    notes: [buildNote()],
    readingWindows: [buildWindow()],
    sessions: [buildSession()],
    reviews: [buildReview()],
    deletions: [buildDeletion('book', randomUUID())],
    settings: buildSettings(),
  });
  await api.request('POST', '/ai/summary', {
    accessToken,
    body: { note: NOTE },
  });
  await buyPremium(accessToken);
  return account;
}

/** Searches every column of every table, so that a table added later is covered too. */
async function listTablesContaining(text) {
  const { rows } = await api.pool.query(
    "SELECT tablename FROM pg_tables WHERE schemaname = 'public' ORDER BY 1",
  );
  const tableNames = [];
  for (const { tablename } of rows) {
    const { rowCount } = await api.pool.query(
      `SELECT FROM ${tablename} AS record WHERE strpos(record::text, $1) > 0`,
      [text],
    );
    if (rowCount) {
      tableNames.push(tablename);
    }
  }
  return tableNames;
}

test('a new account has the default settings', async () => {
  const { user } = await api.signIn();
  assert.deepEqual(user, {
    id: user.id,
    authProvider: 'google',
    displayName: null,
    createdAt: NOW,
    isPremium: false,
    dailyTargetMin: 20,
    timezone: 'UTC',
    analyticsOptIn: true,
    emergencyUnlocksThisMonth: 0,
  });
});

test('the user carries the synced settings', async () => {
  const settings = {
    dailyTargetMin: 45,
    timezone: 'Asia/Tokyo',
    analyticsOptIn: false,
  };
  const account = await createSyncAccount(api, 'settings');
  await account.syncChanges({ settings: buildSettings(settings) });
  const { user } = await api.signIn('settings');
  assert.deepEqual(user, { ...user, ...settings });
});

test('the user is premium after a purchase', async () => {
  await buyPremium((await api.signIn('premium')).accessToken);
  assert.equal((await api.signIn('premium')).user.isPremium, true);
});

test("emergency unlocks are counted in the month of the account's time zone", async () => {
  const account = await createSyncAccount(api, 'unlocks');
  await account.syncChanges({
    settings: buildSettings({ timezone: 'Asia/Tokyo' }),
    sessions: [
      buildSession({ state: 'emergencyUnlocked', localDate: '2030-06-29' }),
      buildSession({ state: 'emergencyUnlocked', localDate: '2030-06-30' }),
      buildSession({ state: 'emergencyUnlocked', localDate: '2030-07-01' }),
      buildSession({ state: 'confirmed', localDate: '2030-07-01' }),
    ],
  });
  const { user } = await api.signIn('unlocks');
  assert.equal(user.emergencyUnlocksThisMonth, 1);
});

test('deletion leaves no row of the account in any table', async () => {
  const account = await createPopulatedAccount();
  const tableNames = await listTablesContaining(account.userId);
  for (const name of [
    'notes',
    'rate_limits',
    'subscriptions',
    'summary_quotas',
  ]) {
    assert.ok(tableNames.includes(name), name);
  }
  assert.equal((await deleteAccount(account)).status, 204);
  assert.deepEqual(await listTablesContaining(account.userId), []);
});

test("deletion keeps another account's rows", async () => {
  const { userId } = await createPopulatedAccount();
  const expectedTableNames = await listTablesContaining(userId);
  await deleteAccount(await createPopulatedAccount());
  assert.deepEqual(await listTablesContaining(userId), expectedTableNames);
});

test('tokens of a deleted account stay invalid after the same subject signs in again', async () => {
  const { accessToken, refreshToken } = await api.signIn('returning');
  await deleteAccount({ accessToken });
  await api.signIn('returning');
  const search = await api.request('GET', '/books/search?q=dune', {
    accessToken,
  });
  const refresh = await api.request('POST', '/auth/refresh', {
    body: { refreshToken },
  });
  assert.deepEqual([search.status, refresh.status], [401, 401]);
});

test('pushes that race with a deletion leave no row', async () => {
  const account = await createSyncAccount(api);
  async function pushUntilRejected() {
    const { status } = await account.sendBody({
      since: null,
      changes: { notes: [buildNote()] },
    });
    return status === 200 ? pushUntilRejected() : status;
  }
  const pushes = Array.from({ length: 4 }, pushUntilRejected);
  assert.equal((await deleteAccount(account)).status, 204);
  assert.deepEqual(await Promise.all(pushes), [401, 401, 401, 401]);
  assert.deepEqual(await listTablesContaining(account.userId), []);
});
