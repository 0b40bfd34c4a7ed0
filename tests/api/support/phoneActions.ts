import assert from 'node:assert/strict';
import { getEntryKey, listEntries } from '@reading-focus/domain/changeEntries';
import type { Changes } from '@reading-focus/domain/changes';
import { listRecords } from '@reading-focus/domain/library';
import { continueAsGuest, signIn } from '../../../frontend/src/store/account';
import { saveCheckIn, updateDraft } from '../../../frontend/src/store/checkIn';
import { saveNote } from '../../../frontend/src/store/notes';
import { endSessionEarly } from '../../../frontend/src/store/session';
import { syncNow } from '../../../frontend/src/store/sync';
import { createPhone, type Phone, type PhoneOptions } from './testPhone';

/** Syncs `phones` in order, and asserts that each sync succeeds. */
export async function syncPhones(...phones: Phone[]) {
  for (const phone of phones) {
    await syncNow(phone.app);
    assert.equal(phone.getState().syncActivity, 'idle');
  }
}

export async function createGuestPhone(
  api,
  records: Partial<Changes> = {},
  options?: PhoneOptions,
) {
  const phone = await createPhone(api, options);
  await continueAsGuest(phone.app);
  await phone.addRecords(records);
  return phone;
}

/** A signed-in phone that has pushed `records` and pulled the rest of its account. */
export async function createSyncedPhone(
  api,
  records: Partial<Changes> = {},
  options?: PhoneOptions,
) {
  const phone = await createPhone(api, options);
  await signIn(phone.app, 'google');
  await phone.addRecords(records);
  await syncPhones(phone);
  return phone;
}

/** Two phones of one new account that both have `records`. */
export async function createPhonePair(api, records: Partial<Changes>) {
  const first = await createSyncedPhone(api, records);
  return [first, await createSyncedPhone(api, {}, { subject: first.subject })];
}

export function editNote(phone: Phone, noteId: string, text: string) {
  const original = phone.getState().library.notes.get(noteId);
  const { bookId, chapterId, kind, aiSummary } = original;
  return saveNote(
    phone.app,
    { bookId, chapterId, kind, aiSummary, text },
    original,
  );
}

/** Ends the open session and saves its check-in without a score. */
export async function completeCheckIn(
  phone: Phone,
  page: number,
  note = 'A check-in note of the required length.',
) {
  await endSessionEarly(phone.app);
  await updateDraft(phone.app, phone.getState().openSession.id, {
    progressInput: { text: String(page), unit: 'pages' },
    note,
    failureCount: 2,
  });
  await saveCheckIn(phone.app);
  assert.equal(phone.getState().openSession, null);
}

export function listNoteTexts(phone: Phone) {
  return [...phone.getState().library.notes.values()]
    .map(note => note.text)
    .sort();
}

/** `changes` by storage key and without the per-device `baseUpdatedAt`, for comparison. */
export function indexRecords(changes: Partial<Changes>) {
  return Object.fromEntries(
    listEntries(changes).map(entry => [
      getEntryKey(entry),
      { ...entry.record, baseUpdatedAt: undefined },
    ]),
  );
}

export function getPhoneRecords(phone: Phone) {
  return indexRecords(listRecords(phone.getState().library));
}
