import { takeSyncBatch } from '@reading-focus/domain/api/sync';
import {
  excludeEntries,
  findEntry,
  getEntryKey,
  groupEntries,
  hasEqualContent,
  listEntries,
  type ChangeEntry,
} from '@reading-focus/domain/changeEntries';
import {
  applyChanges,
  EMPTY_LIBRARY,
  type Library,
} from '@reading-focus/domain/library';
import { findTombstone, mergeChanges } from '@reading-focus/domain/merge';
import { mergeNote } from '@reading-focus/domain/mergeNote';
import type { Changes } from '@reading-focus/domain/changes';
import type { Note } from '@reading-focus/domain/records';
import type { PoolClient } from 'pg';
import { clampTimestamps } from './clampTimestamps';
import type { Cursor } from './cursor';
import { advanceHead } from './history.repository';
import {
  eraseDeletedRecords,
  findRelatedEntries,
  findReplayedNotes,
  saveReplacedNoteVersions,
  writeRecords,
} from './records.repository';
import type { PushedEntry } from './syncRequest';

export interface PushResult {
  head: Cursor;
  /** The stored version, or the tombstone, of each pushed record that was not stored as sent. */
  corrections: ChangeEntry[];
  /** The client needs no change after this number: it sent those, or they are in `corrections`. */
  lastUnseenChangeNumber: number;
}

async function loadRelatedRecords(
  client: PoolClient,
  userId: string,
  library: Library,
  entries: ChangeEntry[],
): Promise<Library> {
  const relatedEntries = await findRelatedEntries(client, userId, entries);
  return applyChanges(library, groupEntries(relatedEntries));
}

async function mergeWithStoredRecords(
  client: PoolClient,
  userId: string,
  entries: ChangeEntry[],
  now: Date,
): Promise<{ stored: Library; writes: Changes }> {
  let stored = await loadRelatedRecords(client, userId, EMPTY_LIBRARY, entries);
  const incoming = groupEntries(
    await clampTimestamps(client, userId, entries, stored, now),
  );

  const conflictCopies = new Map<Note, Note>();
  for (const note of incoming.notes) {
    const storedNote = stored.notes.get(note.id);
    const conflictCopy = storedNote && mergeNote(storedNote, note).conflictCopy;
    if (conflictCopy) {
      conflictCopies.set(note, conflictCopy);
    }
  }
  if (conflictCopies.size > 0) {
    const replayedNotes = await findReplayedNotes(client, userId, [
      ...conflictCopies.keys(),
    ]);
    incoming.notes = incoming.notes.filter(
      note => !replayedNotes.includes(note),
    );
    const copyEntries = listEntries({ notes: [...conflictCopies.values()] });
    stored = await loadRelatedRecords(client, userId, stored, copyEntries);
  }
  return { stored, writes: mergeChanges(stored, incoming) };
}

function listCorrections(
  merged: Library,
  entries: PushedEntry[],
): ChangeEntry[] {
  const corrections = new Map<string, ChangeEntry>();
  for (const entry of entries) {
    const tombstone = findTombstone(merged, entry);
    const result: ChangeEntry | undefined = tombstone
      ? { collection: 'deletions', record: tombstone }
      : findEntry(merged, entry);
    if (
      result &&
      (tombstone || !hasEqualContent<object>(result.record, entry.sentRecord))
    ) {
      corrections.set(getEntryKey(result), result);
    }
  }
  return [...corrections.values()];
}

/** Merges `entries` into the account, whose `head` the caller has locked. */
export async function applyPush(
  client: PoolClient,
  userId: string,
  head: Cursor,
  entries: PushedEntry[],
  now: Date,
): Promise<PushResult> {
  const { stored, writes } = await mergeWithStoredRecords(
    client,
    userId,
    entries,
    now,
  );
  const allCorrections = listCorrections(applyChanges(stored, writes), entries);
  const corrections = takeSyncBatch(allCorrections);

  // Conflict copies, and corrections beyond the response limit, reach the client through the
  // change feed. They take the first change numbers, so that its cursor can pass over the rest.
  const deferredCorrections = allCorrections.slice(corrections.length);
  const otherWrites = excludeEntries(listEntries(writes), deferredCorrections);
  const conflictCopies = excludeEntries(otherWrites, entries);
  const unseenWrites = groupEntries([
    ...deferredCorrections,
    ...conflictCopies,
  ]);
  const seenWrites = groupEntries(excludeEntries(otherWrites, conflictCopies));

  const replacedNoteIds = writes.notes
    .filter(
      ({ id, text }) =>
        stored.notes.has(id) && stored.notes.get(id)?.text !== text,
    )
    .map(note => note.id);
  await saveReplacedNoteVersions(client, userId, replacedNoteIds);
  const lastUnseenChangeNumber = await writeRecords(
    client,
    userId,
    unseenWrites,
    head.changeNumber,
  );
  const changeNumber = await writeRecords(
    client,
    userId,
    seenWrites,
    lastUnseenChangeNumber,
  );
  await eraseDeletedRecords(client, userId, writes.deletions);

  return {
    head:
      changeNumber > head.changeNumber
        ? await advanceHead(client, userId, changeNumber)
        : head,
    corrections,
    lastUnseenChangeNumber,
  };
}
