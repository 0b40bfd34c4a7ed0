import assert from 'node:assert/strict';
import { test } from 'node:test';
import { runAdminStatement } from '../../dev/api/databases';
import { deleteBook } from '../../frontend/src/store/books';
import { selectUserId } from '../../frontend/src/store/profile';
import { syncNow } from '../../frontend/src/store/sync';
import { startApiProcess } from '../support/apiProcess';
import { buildBookRecords } from '@reading-focus/domain/testing/recordBuilders';
import {
  createSyncedPhone,
  getPhoneRecords,
  indexRecords,
  syncPhones,
} from './support/phoneActions';
import { interruptEachWrite, STORAGE_FAULTS } from './support/phoneFaults';
import { pullAccountRecords } from './support/syncAccount';
import { lockTable } from './support/tableLock';
import { startTestApi } from './support/testApi';

const SYNC_TABLE_NAMES = [
  'sync_counters',
  'sync_commits',
  'books',
  'chapters',
  'notes',
  'sessions',
  'reviews',
  'deletions',
];

const api = await startTestApi();
const records = buildBookRecords();

/** Asserts that a sync succeeds and leaves exactly `expected` on both sides. */
async function assertRecovery(phone, expected = indexRecords(records)) {
  await syncPhones(phone);
  const serverRecords = await pullAccountRecords(api, phone.subject);
  assert.deepEqual(indexRecords(serverRecords), expected);
  assert.deepEqual(getPhoneRecords(phone), expected);
  assert.equal(phone.getState().pendingRecords.size, 0);
}

/** Runs `injectFault` while the push of `records` is written but not committed. */
async function interruptPush(context, phone, injectFault) {
  await phone.addRecords(records);
  const lock = await lockTable(context, api.databaseUrl, 'sync_commits');
  const sync = syncNow(phone.app);
  await lock.waitForBlockedQuery();
  await injectFault();
  await lock.release();
  await sync;
  assert.equal(phone.getState().syncActivity, 'failed');
}

/** Has the effect of restoring a database backup from before the account's first push. */
async function eraseServerHistory(phone) {
  for (const tableName of SYNC_TABLE_NAMES) {
    await api.pool.query(`DELETE FROM ${tableName} WHERE user_id = $1`, [
      selectUserId(phone.getState()),
    ]);
  }
}

test('a push completes after the API was killed during it', async context => {
  const apiProcess = await startApiProcess(api.databaseUrl);
  context.after(apiProcess.kill);
  const phone = await createSyncedPhone(apiProcess);
  await interruptPush(context, phone, apiProcess.kill);
  const port = Number(new URL(apiProcess.baseUrl).port);
  context.after((await startApiProcess(api.databaseUrl, port)).kill);
  await assertRecovery(phone);
});

test('a push completes after the database connections were dropped during it', async context => {
  const phone = await createSyncedPhone(api);
  const databaseName = new URL(api.databaseUrl).pathname.slice(1);
  await interruptPush(context, phone, () =>
    runAdminStatement(
      `SELECT pg_terminate_backend(pid, 10000) FROM pg_stat_activity
       WHERE datname = '${databaseName}' AND application_name = 'reading-focus-api'`,
    ),
  );
  await assertRecovery(phone);
});

test('an expired cursor makes the phone push and pull everything', async () => {
  const phone = await createSyncedPhone(api, records);
  await eraseServerHistory(phone);
  const laterRecords = buildBookRecords();
  await createSyncedPhone(api, laterRecords, { subject: phone.subject });
  await assertRecovery(phone, {
    ...indexRecords(records),
    ...indexRecords(laterRecords),
  });
});

test('a database restore does not bring a deleted book back', async () => {
  const { books } = records;
  const phone = await createSyncedPhone(api, { books });
  await deleteBook(phone.app, books[0].id);
  await syncPhones(phone);
  await eraseServerHistory(phone);
  await createSyncedPhone(api, { books }, { subject: phone.subject });
  await assertRecovery(phone, getPhoneRecords(phone));
});

for (const fault of STORAGE_FAULTS) {
  test(`recovery from an expired cursor resumes after a ${fault} at any storage write`, async () => {
    const writeCount = await interruptEachWrite(fault, {
      async createPhone() {
        const phone = await createSyncedPhone(api, records);
        await eraseServerHistory(phone);
        return phone;
      },
      runOperation: syncPhones,
      assertRecovery,
    });
    assert.ok(writeCount > 2);
  });
}
