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
  getTimestamp,
} from '@reading-focus/domain/testing/recordBuilders';
import { NOTE, SCORE_REQUEST } from './stubs/scoreFixtures';
import { createSyncAccount } from './support/syncAccount';
import { lockTable } from './support/tableLock';
import { startTestApi } from './support/testApi';
import { createTestClock } from './support/testClock';

const NOW = '2030-06-30T20:00:00.000Z';
const PRIVATE_TEXT = 'Private text';
const PRIVATE_TIME_ZONE = 'Pacific/Chatham';

const api = await startTestApi({ clock: createTestClock(NOW) });

function buyPremium(
  { accessToken },
  purchaseToken = `dev-purchase-${randomUUID()}`,
) {
  return api.request('PUT', '/subscription', {
    accessToken,
    body: { billingProvider: 'appStore', purchaseToken },
  });
}

function deleteAccount({ accessToken }) {
  return api.request('DELETE', '/account', { accessToken });
}

async function createPopulatedAccount() {
  const account = await createSyncAccount(api);
  const purchaseToken = `dev-purchase-${randomUUID()}`;
  await account.syncChanges({
    books: [buildBook({ title: PRIVATE_TEXT })],
    chapters: [buildChapter({ title: PRIVATE_TEXT })],
    notes: [buildNote({ text: PRIVATE_TEXT })],
    readingWindows: [buildWindow()],
    sessions: [buildSession({ aiFeedback: PRIVATE_TEXT })],
    reviews: [buildReview()],
    deletions: [buildDeletion('book', randomUUID())],
    settings: buildSettings({ timezone: PRIVATE_TIME_ZONE }),
  });
  await api.request('POST', '/ai/summary', {
    accessToken: account.accessToken,
    body: { note: NOTE },
  });
  await buyPremium(account, purchaseToken);
  return { ...account, purchaseToken };
}

/** Searches every column of every table, so that a table added later is covered too. */
async function findRowsContaining(text) {
  const { rows: tables } = await api.pool.query(
    "SELECT tablename FROM pg_tables WHERE schemaname = 'public'",
  );
  const selects = tables.map(
    ({ tablename }) =>
      `SELECT '${tablename}' AS "tableName", record::text FROM ${tablename} AS record
       WHERE strpos(record::text, $1) > 0`,
  );
  const { rows } = await api.pool.query(
    `${selects.join(' UNION ALL ')} ORDER BY 1, 2`,
    [text],
  );
  return rows;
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
  await buyPremium(await api.signIn('premium'));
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
  const rows = await findRowsContaining(account.userId);
  for (const name of [
    'notes',
    'rate_limits',
    'subscriptions',
    'summary_quotas',
  ]) {
    assert.ok(
      rows.some(row => row.tableName === name),
      name,
    );
  }
  assert.equal((await deleteAccount(account)).status, 204);
  assert.deepEqual(await findRowsContaining(account.userId), []);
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

test('a deletion during a push erases the pushed records too', async context => {
  const account = await createSyncAccount(api);
  const lock = await lockTable(context, api.databaseUrl, 'sync_commits');
  const push = account.sendBody({ changes: { notes: [buildNote()] } });
  await lock.waitForBlockedQuery();
  const deletion = deleteAccount(account);
  await lock.waitForBlockedQuery(2);
  await lock.release();
  assert.deepEqual([(await push).status, (await deletion).status], [200, 204]);
  assert.deepEqual(await findRowsContaining(account.userId), []);
});

test('a push does not overtake a waiting deletion', async context => {
  const account = await createSyncAccount(api);
  const body = { changes: { notes: [buildNote()] } };
  const lock = await lockTable(context, api.databaseUrl, 'sync_commits');
  const earlierPush = account.sendBody(body);
  await lock.waitForBlockedQuery();
  const deletion = deleteAccount(account);
  await lock.waitForBlockedQuery(2);
  const laterPush = account.sendBody(body);
  await lock.waitForBlockedQuery(3);
  await lock.release();
  const responses = await Promise.all([earlierPush, deletion, laterPush]);
  assert.deepEqual(
    responses.map(({ status }) => status),
    [200, 204, 401],
  );
});

test("requests that carry another account's ids", async context => {
  const owner = await createPopulatedAccount();
  const { books, chapters, notes, sessions, reviews } =
    await owner.pullRecords();

  /** Within one account, an older version would be answered with the stored one. */
  function buildPush(updatedAt) {
    return {
      changes: {
        books: [buildBook({ id: books[0].id, updatedAt })],
        chapters: [buildChapter({ id: chapters[0].id, updatedAt })],
        notes: [buildNote({ id: notes[0].id, updatedAt })],
        readingWindows: [buildWindow({ updatedAt })],
        sessions: [buildSession({ id: sessions[0].id, updatedAt })],
        reviews: [buildReview({ id: reviews[0].id, updatedAt })],
        settings: buildSettings({ updatedAt }),
      },
    };
  }
  const deletions = [
    buildDeletion('book', books[0].id),
    buildDeletion('book', notes[0].bookId),
    buildDeletion('chapter', chapters[0].id),
    buildDeletion('note', notes[0].id),
  ];
  const { cursor } = await owner.syncChanges();
  const proof = {
    billingProvider: 'appStore',
    purchaseToken: owner.purchaseToken,
  };

  for (const [name, method, path, body, expectedStatus] of [
    ['a pull', 'POST', '/sync', {}, 200],
    ['a pull from its cursor', 'POST', '/sync', { since: cursor }, 409],
    ['an older push', 'POST', '/sync', buildPush(getTimestamp(-1)), 200],
    ['a newer push', 'POST', '/sync', buildPush(NOW), 200],
    ['a push of deletions', 'POST', '/sync', { changes: { deletions } }, 200],
    ['a link', 'POST', '/auth/link', buildPush(NOW), 200],
    ['a refresh', 'POST', '/auth/refresh', {}, 200],
    ['a logout', 'POST', '/auth/logout', {}, 204],
    ['a purchase', 'PUT', '/subscription', proof, 409],
    ['a score', 'POST', '/ai/score', SCORE_REQUEST, 200],
    ['a rewrite', 'POST', '/ai/summary', { note: NOTE }, 200],
    ['an account deletion', 'DELETE', '/account', {}, 204],
  ]) {
    await context.test(
      `${name} neither reads nor changes its data`,
      async () => {
        const expectedRows = await findRowsContaining(owner.userId);
        const { accessToken, refreshToken } = await api.signIn();
        const { userId } = owner;
        const response = await api.request(method, `${path}?userId=${userId}`, {
          accessToken,
          body: { ...body, refreshToken, userId },
        });
        assert.equal(response.status, expectedStatus);
        assert.doesNotMatch(
          JSON.stringify(response.body),
          new RegExp(`${PRIVATE_TEXT}|${PRIVATE_TIME_ZONE}|${userId}`),
        );
        assert.deepEqual(await findRowsContaining(userId), expectedRows);
      },
    );
  }
});

test("GET /account reports only its own account's Premium", async () => {
  const accounts = [await createSyncAccount(api), await createSyncAccount(api)];
  await buyPremium(accounts[0]);
  const responses = await Promise.all(
    accounts.map(({ accessToken }) =>
      api.request('GET', '/account', { accessToken }),
    ),
  );
  assert.deepEqual(
    responses.map(({ body }) => body.isPremium),
    [true, false],
  );
});
