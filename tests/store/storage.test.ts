import assert from 'node:assert/strict';
import { test } from 'node:test';
import { saveCheckIn } from '../../frontend/src/store/checkIn';
import { mergeIntoProfile } from '../../frontend/src/store/persistence';
import {
  buildBook,
  buildChapter,
  buildNote,
  buildSession,
} from '@reading-focus/domain/testing/recordBuilders';
import formatVersion1 from './fixtures/formatVersion1.json';
import {
  addManualBook,
  getBookId,
  launchWithBook,
  launchWithDraft,
  launchWithScore,
  launchWithSession,
} from './support/scenarios';
import { TestPhone } from './support/testPhone';

test('each record has its own key', async () => {
  const phone = await launchWithBook();
  assert.deepEqual(await phone.openStore('guest').getAllKeys(), [
    `books/${getBookId(phone)}`,
    ...[...phone.state.library.chapters.keys()].map(id => `chapters/${id}`),
  ]);
});

for (const [description, json] of [
  ['truncated JSON', '{"formatVersion":1,"value":{"id":'],
  [
    'an invalid field',
    JSON.stringify({ formatVersion: 1, value: buildBook({ totalPages: -1 }) }),
  ],
  [
    'a newer format version',
    JSON.stringify({ formatVersion: 999, value: buildBook() }),
  ],
]) {
  test(`a record with ${description} is kept and reported while the rest open`, async () => {
    const phone = await launchWithBook();
    const expectedBooks = phone.state.library.books;
    const key = `books/${await addManualBook(phone, 'Romola')}`;
    await phone.openStore('guest').setMany({ [key]: json });
    await phone.launchApp();
    assert.deepEqual(phone.state.library.books, expectedBooks);
    assert.deepEqual(phone.state.unreadableKeys, [key]);
    assert.deepEqual(await phone.openStore('guest').getMany([key]), {
      [key]: json,
    });
  });
}

for (const [description, getKey] of [
  ['session', () => 'openSession'],
  ['book of the open session', phone => `books/${getBookId(phone)}`],
] as const) {
  test(`an unreadable ${description} unblocks`, async () => {
    const phone = await launchWithSession();
    await phone.openStore('guest').setMany({ [getKey(phone)]: '{' });
    await phone.launchApp();
    assert.equal(phone.state.openSession, null);
    assert.equal(phone.isBlocked, false);
  });
}

test('an unreadable draft leaves the session open with an empty check-in', async () => {
  const phone = await launchWithDraft();
  await phone.openStore('guest').setMany({ checkInDraft: '{' });
  await phone.launchApp();
  assert.equal(phone.state.checkInDraft.note, '');
  assert.equal(phone.isBlocked, true);
});

test('storage that cannot be read at all unblocks', async () => {
  const phone = await launchWithSession();
  phone.failCalls(['getMany']);
  await phone.launchApp();
  assert.equal(phone.state.loadStatus, 'failed');
  assert.equal(phone.isBlocked, false);
});

/** Installed apps hold data like the fixture's, so a format change adds a fixture and never edits this one. */
async function launchWithVersion1() {
  const phone = new TestPhone();
  phone.device.setState({ isOnline: false });
  for (const [storeName, entries] of Object.entries(formatVersion1)) {
    for (const [key, entry] of Object.entries(entries)) {
      await phone
        .openStore(storeName)
        .setMany({ [key]: JSON.stringify(entry) });
    }
  }
  await phone.launchApp();
  return phone;
}

test('format version 1 opens with every stored value', async () => {
  const { state } = await launchWithVersion1();
  assert.deepEqual(state.unreadableKeys, []);
  for (const [key, { value }] of Object.values(formatVersion1).flatMap(
    Object.entries,
  )) {
    const [name, recordKey] = key.split('/');
    const actual = recordKey
      ? state.library[name].get(recordKey)
      : (state.library[name] ?? state[name]);
    // A later release may add fields to a record.
    assert.deepEqual(
      actual,
      typeof value === 'object' ? { ...actual, ...value } : value,
      key,
    );
  }
});

test('format version 1 keeps its sync queue', async () => {
  const { state } = await launchWithVersion1();
  assert.deepEqual(
    [...state.pendingRecords.values()].map(
      ({ collection, syncStatus }) => `${collection}: ${syncStatus}`,
    ),
    ['chapters: rejected', 'notes: unsent'],
  );
});

test('a check-in scored in format version 1 can be saved', async () => {
  const phone = await launchWithVersion1();
  const { id } = phone.state.openSession;
  await saveCheckIn(phone.app);
  assert.equal(phone.state.library.sessions.get(id).focusScore, 60);
});

async function countSaveBytes(bookCount: number) {
  const phone = await launchWithScore();
  const books = Array.from({ length: bookCount }, () => buildBook());
  const parents = books.flatMap(({ id }) => Array(10).fill({ bookId: id }));
  await mergeIntoProfile(phone.app, () => ({
    books,
    chapters: parents.map(parent => buildChapter(parent)),
    notes: parents.map(parent => buildNote(parent)),
    sessions: parents.map(parent => buildSession(parent)),
  }));
  phone.calls = [];
  await saveCheckIn(phone.app);
  assert.equal(phone.state.library.sessions.size, parents.length + 1);
  return Buffer.byteLength(
    phone.listArguments('setMany').flatMap(Object.entries).flat().join(''),
  );
}

test('one Save writes the same number of bytes at every library size', async context => {
  const byteCount = await countSaveBytes(0);
  context.diagnostic(`byteCount=${byteCount}`);
  assert.equal(await countSaveBytes(30), byteCount);
  assert.equal(await countSaveBytes(300), byteCount);
});
