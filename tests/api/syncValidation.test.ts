import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createChanges } from '@reading-focus/domain/changes';
import {
  buildBook,
  buildDeletion,
  buildNote,
  buildSession,
  buildSettings,
  buildWindow,
  getTimestamp,
} from '@reading-focus/domain/testing/recordBuilders';
import { createSyncAccount } from './support/syncAccount';
import { startTestApi } from './support/testApi';

const api = await startTestApi();

const INVALID_RECORDS = {
  'a timestamp in the year 0000': [
    'book',
    buildBook({ updatedAt: '0000-01-01T00:00:00.000Z' }),
  ],
  'a local date in the year 0000': [
    'session',
    buildSession({ localDate: '0000-01-01' }),
  ],
  'a day that does not exist': [
    'book',
    buildBook({ createdAt: '2025-02-30T00:00:00.000Z' }),
  ],
  'a title of only a NUL character': ['book', buildBook({ title: '\0' })],
  'a page beyond the total': ['book', buildBook({ currentPage: 301 })],
  'a number beyond the integer column': [
    'book',
    buildBook({ totalPages: 2 ** 31 }),
  ],
  'an id that is not a UUID': ['book', buildBook({ id: 'book-1' })],
  'a window whose id is not its slot': [
    'readingWindow',
    buildWindow({ slot: 'evening' }),
  ],
  'an open session': ['session', buildSession({ state: 'awaitingCheckin' })],
} as const;

for (const [description, [recordType, record]] of Object.entries(
  INVALID_RECORDS,
)) {
  test(`${description} is rejected, and the rest of the batch is stored`, async () => {
    const account = await createSyncAccount(api);
    const notes = [buildNote()];

    const { rejectedRecords } = await account.syncChanges({
      notes,
      [`${recordType}s`]: [record],
    });

    assert.deepEqual(rejectedRecords, [
      { recordType, id: record.id, code: 'invalid_record' },
    ]);
    assert.deepEqual(await account.pullRecords(), createChanges({ notes }));
  });
}

test('a record that is not an object is rejected with a null id', async () => {
  const account = await createSyncAccount(api);
  const { rejectedRecords } = await account.syncChanges({
    notes: [null, 'text', []],
  });
  assert.deepEqual(
    rejectedRecords.map(({ id }) => id),
    [null, null, null],
  );
});

for (const timezone of ['Mars/Olympus', 'UTC\0', '']) {
  test(`settings with the time zone ${JSON.stringify(timezone)} are rejected`, async () => {
    const account = await createSyncAccount(api);
    const { rejectedRecords } = await account.syncChanges({
      settings: buildSettings({ timezone }),
    });
    assert.deepEqual(rejectedRecords, [
      { recordType: 'settings', id: null, code: 'invalid_record' },
    ]);
  });
}

const note = buildNote({ text: 'before after' });
const NORMALIZED_FIELDS = {
  'a NUL character': { text: 'before \0after' },
  'a lone surrogate': { text: 'before \uD83Dafter' },
  'an upper-case id': { id: note.id.toUpperCase() },
  'a timestamp without milliseconds': {
    updatedAt: note.updatedAt.replace('.000', ''),
  },
  'a timestamp with microseconds': {
    updatedAt: note.updatedAt.replace('Z', '999Z'),
  },
};

for (const [description, fields] of Object.entries(NORMALIZED_FIELDS)) {
  test(`a note with ${description} is stored and returned in normal form`, async () => {
    const account = await createSyncAccount(api);
    const { changes } = await account.syncChanges({
      notes: [{ ...note, ...fields }],
    });
    assert.deepEqual(changes.notes, [note]);
    assert.deepEqual((await account.pullRecords()).notes, [note]);
  });
}

test('one id twice in a batch stores the newest', async () => {
  const account = await createSyncAccount(api);
  const newerNote = { ...note, text: 'newer', updatedAt: getTimestamp(1) };
  const deletion = buildDeletion('book', buildBook().id);

  await account.syncChanges({
    notes: [newerNote, note],
    deletions: [deletion, deletion],
  });

  assert.deepEqual(
    await account.pullRecords(),
    createChanges({ notes: [newerNote], deletions: [deletion] }),
  );
});

const INVALID_BODIES = {
  'a malformed cursor': [{ since: '12' }, /^since: /],
  'a collection that is not an array': [
    { changes: { notes: {} } },
    /^changes\.notes: /,
  ],
  '501 records': [
    { changes: { notes: Array(500).fill(note), books: [buildBook()] } },
    /at most 500 records, but has 501/,
  ],
} as const;

for (const [description, [body, expectedMessage]] of Object.entries(
  INVALID_BODIES,
)) {
  test(`a body with ${description} is a 400 that names the cause`, async () => {
    const account = await createSyncAccount(api);
    const response = await account.sendBody(body);
    assert.equal(response.status, 400);
    assert.match(response.body.error.message, expectedMessage);
  });
}

test('a deeply nested value is rejected or ignored without an error', async () => {
  const { accessToken } = await createSyncAccount(api);
  const nestedArray = '['.repeat(100_000) + ']'.repeat(100_000);
  const addField = (name: string) =>
    JSON.stringify(buildBook()).replace(/}$/, `,"${name}":${nestedArray}}`);

  const { body } = await api.request('POST', '/sync', {
    accessToken,
    rawBody: `{"changes":{"books":[${addField('authors')},${addField('unknown')}]}}`,
  });

  assert.equal(body.rejectedRecords.length, 1);
});
