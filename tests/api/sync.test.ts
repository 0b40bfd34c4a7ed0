import assert from 'node:assert/strict';
import { test } from 'node:test';
import { randomUUID } from 'node:crypto';
import { listEntries } from '@reading-focus/domain/changeEntries';
import { createChanges } from '@reading-focus/domain/changes';
import {
  buildBook,
  buildChapter,
  buildDeletion,
  buildNote,
  buildNoteEdit,
  buildReview,
  buildSession,
  buildSettings,
  buildWindow,
  getTimestamp,
} from '@reading-focus/domain/testing/recordBuilders';
import { createSyncAccount } from './support/syncAccount';
import { startTestApi } from './support/testApi';

const api = await startTestApi();

function buildEveryRecordType() {
  return createChanges({
    books: [
      buildBook({
        authors: ['O\'Brien, "Tim"', '{NULL}', 'NULL', '村上 春樹'],
        isbn: '9780141439549',
        currentPercent: 3,
        progressUnit: 'percent',
      }),
    ],
    chapters: [buildChapter({ completed: true, completedAt: getTimestamp(0) })],
    notes: [
      buildNote({
        text: "'); DROP TABLE notes; --\n\\u0000 📚",
        aiSummary: 'summary',
        chapterId: randomUUID(),
      }),
    ],
    readingWindows: [buildWindow()],
    sessions: [
      buildSession({
        focusScore: 0,
        comprehensionScore: 100,
        aiFeedback: 'feedback',
        noteId: randomUUID(),
      }),
    ],
    reviews: [buildReview()],
    deletions: [buildDeletion('book', randomUUID())],
    settings: buildSettings({ analyticsOptIn: false }),
  });
}

function buildNotes(length: number, text = 'text') {
  return Array.from({ length }, () => buildNote({ text }));
}

for (const path of ['/sync', '/auth/link']) {
  test(`records pushed to ${path} are pulled unchanged`, async () => {
    const account = await createSyncAccount(api);
    const changes = buildEveryRecordType();
    await account.sendBody({ since: null, changes }, path);
    assert.deepEqual(await account.pullRecords(), changes);
  });

  test(`${path} requires a token`, async () => {
    const response = await api.request('POST', path, {
      body: { since: null, changes: {} },
    });
    assert.equal(response.status, 401);
  });
}

test('the response for an empty account has every key', async () => {
  const account = await createSyncAccount(api);
  assert.deepEqual(await account.syncChanges(), {
    cursor: '0',
    hasMore: false,
    changes: createChanges(),
    rejectedRecords: [],
  });
});

test("a push returns other devices' changes and not its own", async () => {
  const account = await createSyncAccount(api);
  const [seenNote, otherNote, ownNote] = buildNotes(3);
  const { cursor } = await account.syncChanges({ notes: [seenNote] });
  await account.syncChanges({ notes: [otherNote] });

  const response = await account.syncChanges({ notes: [ownNote] }, cursor);

  assert.deepEqual(response.changes.notes, [otherNote]);
  assert.deepEqual(
    (await account.syncChanges({}, response.cursor)).changes.notes,
    [],
  );
});

test('replaying a call changes nothing, so no session is counted twice', async () => {
  const account = await createSyncAccount(api);
  const changes = buildEveryRecordType();
  const { cursor } = await account.syncChanges(changes);

  const replays = await Promise.all([
    account.syncChanges(changes),
    account.syncChanges(changes),
  ]);

  assert.deepEqual(
    replays.map(replay => replay.cursor),
    [cursor, cursor],
  );
  assert.deepEqual(await account.pullRecords(), changes);
});

test('a page has at most 500 records across all collections', async () => {
  const account = await createSyncAccount(api);
  for (let pushCount = 0; pushCount < 3; pushCount++) {
    await account.syncChanges({
      notes: buildNotes(200),
      chapters: Array.from({ length: 200 }, () => buildChapter()),
    });
  }
  const pages = await account.pullPages();
  assert.deepEqual(
    pages.map(page => listEntries(page.changes).length),
    [500, 500, 200],
  );
});

test('a page has about 1 MB at most, counted in bytes', async () => {
  const account = await createSyncAccount(api);
  await account.syncChanges({ notes: buildNotes(40, '📚'.repeat(10_000)) });
  const pages = await account.pullPages();
  assert.deepEqual(
    pages.map(page => page.changes.notes.length),
    [24, 16],
  );
});

test('stored versions that do not fit in the response follow on later pages', async () => {
  const account = await createSyncAccount(api);
  const staleNotes = buildNotes(40);
  const storedNotes = staleNotes.map(note => ({
    ...note,
    aiSummary: '📚'.repeat(10_000),
    updatedAt: getTimestamp(1),
  }));
  const { cursor } = await account.syncChanges({ notes: storedNotes });

  const response = await account.syncChanges({ notes: staleNotes }, cursor);

  assert.equal(response.hasMore, true);
  const pages = [response, ...(await account.pullPages(response.cursor))];
  assert.deepEqual(
    pages.flatMap(page => page.changes.notes),
    storedNotes,
  );
});

test('500 conflicts in one push deliver 500 winners and 500 copies', async () => {
  const account = await createSyncAccount(api);
  const notes = buildNotes(500);
  const { cursor } = await account.syncChanges({
    notes: notes.map(note => buildNoteEdit(note, 'winner', 2)),
  });

  const response = await account.syncChanges(
    { notes: notes.map(note => buildNoteEdit(note, 'loser', 1)) },
    cursor,
  );

  const pages = [response, ...(await account.pullPages(response.cursor))];
  assert.deepEqual(
    pages.map(page => page.changes.notes.map(note => note.text)),
    [Array(500).fill('winner'), Array(500).fill('loser')],
  );
});

test('a cursor skips no change while two instances commit concurrently', async () => {
  const subject = randomUUID();
  const reader = await createSyncAccount(api, subject);
  const writers = [
    reader,
    await createSyncAccount(await api.startInstance(), subject),
  ];
  const notes = buildNotes(100);
  const unsentNotes = [...notes];
  let isPushing = true;
  // Fewer pushes at a time than a pool has connections, so that none times out waiting for one.
  const pushes = Promise.all(
    Array.from({ length: 10 }, async (_, index) => {
      while (unsentNotes.length > 0) {
        await writers[index % 2].syncChanges({ notes: [unsentNotes.pop()] });
      }
    }),
  ).finally(() => {
    isPushing = false;
  });

  const pulledIds: string[] = [];
  let cursor: string | null = null;
  async function pullPage() {
    const page = await reader.syncChanges({}, cursor);
    pulledIds.push(...page.changes.notes.map(note => note.id));
    cursor = page.cursor;
  }
  while (isPushing) {
    await pullPage();
  }
  await pushes;
  await pullPage();

  assert.deepEqual(pulledIds.sort(), notes.map(note => note.id).sort());
});

test('a cursor from before a database restore expires, even after the counter has passed it', async () => {
  const account = await createSyncAccount(api);
  const { cursor } = await account.syncChanges({ notes: buildNotes(1) });
  for (const table of ['notes', 'sync_commits', 'sync_counters']) {
    await api.pool.query(`DELETE FROM ${table} WHERE user_id = $1`, [
      account.userId,
    ]);
  }
  const notes = buildNotes(3);
  await account.syncChanges({ notes });

  for (const changes of [{}, { notes: buildNotes(1) }]) {
    const { status, body } = await account.sendBody({ since: cursor, changes });
    assert.deepEqual([status, body.error.code], [409, 'cursor_expired']);
  }
  assert.deepEqual((await account.pullRecords()).notes, notes);
});
