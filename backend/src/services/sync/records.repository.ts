import type { ChangeEntry } from '@reading-focus/domain/changeEntries';
import type { Changes, CollectionName } from '@reading-focus/domain/changes';
import type { Deletion, Note } from '@reading-focus/domain/records';
import type { PoolClient } from 'pg';
import type { Queryable } from '../../database/pool';
import { buildSelectSql, buildUpsertSql } from './recordSql';
import { RECORD_TABLES, type TableName } from './recordTables';

const TABLE_NAMES = Object.keys(RECORD_TABLES) as TableName[];

const CHANGE_FEED_SQL = `
  ${TABLE_NAMES.map(
    collection => `(
      ${buildSelectSql(collection)} AND change_number > $2 AND change_number <= $3
      ORDER BY change_number LIMIT $4
    )`,
  ).join(' UNION ALL ')}
  ORDER BY "changeNumber" LIMIT $4`;

/** pg returns a bigint as a string. */
export type FeedEntry = ChangeEntry & { changeNumber: string };

/** The records whose change number is in `(after, through]`, oldest first. */
export async function readChangeFeed(
  database: Queryable,
  userId: string,
  range: { after: number; through: number; limit: number },
): Promise<FeedEntry[]> {
  if (range.after === range.through) {
    return [];
  }
  const { rows } = await database.query<FeedEntry>(CHANGE_FEED_SQL, [
    userId,
    range.after,
    range.through,
    range.limit,
  ]);
  return rows;
}

/** The stored versions of `entries`, their parent notes, and the tombstones of both and of their books. */
export async function findRelatedEntries(
  client: PoolClient,
  userId: string,
  entries: ChangeEntry[],
): Promise<ChangeEntry[]> {
  const selects: string[] = [];
  const idsByCollection = new Map<CollectionName, Set<string>>();
  function addId(collection: CollectionName, id: string): void {
    const ids = idsByCollection.get(collection) ?? new Set();
    idsByCollection.set(collection, ids.add(id));
  }

  for (const { collection, record } of entries) {
    if (collection === 'settings') {
      selects.push(buildSelectSql(collection));
      continue;
    }
    addId(collection, record.id);
    // A window is never deleted, and its id is not a UUID.
    if (collection !== 'readingWindows') {
      addId('deletions', record.id);
    }
    if ('bookId' in record) {
      addId('deletions', record.bookId);
    }
    if (collection === 'reviews') {
      addId('notes', record.id);
    }
  }

  const values: unknown[] = [userId];
  for (const [collection, ids] of idsByCollection) {
    values.push([...ids]);
    const idType = RECORD_TABLES[collection].fields.id;
    // Given hundreds of literal ids, the planner scans the whole account instead of its primary key.
    selects.push(
      `${buildSelectSql(collection)} AND stored.id = ANY(ARRAY(SELECT unnest($${values.length}::${idType}[])))`,
    );
  }
  const { rows } = await client.query<ChangeEntry>(
    selects.join(' UNION ALL '),
    values,
  );
  return rows;
}

/** Writes `changes` under the change numbers that follow `changeNumber`, and returns the last one used. */
export async function writeRecords(
  client: PoolClient,
  userId: string,
  changes: Changes,
  changeNumber: number,
): Promise<number> {
  let lastChangeNumber = changeNumber;
  for (const collection of TABLE_NAMES) {
    const records = [changes[collection] ?? []].flat();
    if (records.length > 0) {
      await client.query({
        name: `upsert-${collection}`,
        text: buildUpsertSql(collection),
        values: [userId, JSON.stringify(records), lastChangeNumber],
      });
      lastChangeNumber += records.length;
    }
  }
  return lastChangeNumber;
}

/** Erases the records that `tombstones` name, and their children. Sessions outlive their book. */
export async function eraseDeletedRecords(
  client: PoolClient,
  userId: string,
  tombstones: Deletion[],
): Promise<void> {
  if (tombstones.length === 0) {
    return;
  }
  function listIds(recordType: Deletion['recordType']): string[] {
    return tombstones
      .filter(tombstone => tombstone.recordType === recordType)
      .map(tombstone => tombstone.id);
  }

  await client.query(
    `WITH erased_books AS (
       DELETE FROM books WHERE user_id = $1 AND id = ANY($2)
     ), erased_chapters AS (
       DELETE FROM chapters WHERE user_id = $1 AND (id = ANY($3) OR book_id = ANY($2))
     ), erased_notes AS (
       DELETE FROM notes WHERE user_id = $1 AND (id = ANY($4) OR book_id = ANY($2)) RETURNING id
     )
     DELETE FROM reviews
     WHERE user_id = $1 AND id = ANY($4 || ARRAY(SELECT id FROM erased_notes))`,
    [userId, listIds('book'), listIds('chapter'), listIds('note')],
  );
}

/** Records the stored version of each note in `noteIds`, before its text is replaced. */
export async function saveReplacedNoteVersions(
  client: PoolClient,
  userId: string,
  noteIds: string[],
): Promise<void> {
  if (noteIds.length === 0) {
    return;
  }
  await client.query(
    `INSERT INTO replaced_note_versions (user_id, note_id, updated_at, text_hash)
     SELECT user_id, id, updated_at, sha256(convert_to(text, 'UTF8'))
     FROM notes WHERE user_id = $1 AND id = ANY($2)`,
    [userId, noteIds],
  );
}

/** The `notes` that an earlier push stored and a later push replaced. */
export async function findReplayedNotes(
  client: PoolClient,
  userId: string,
  notes: Note[],
): Promise<Note[]> {
  const { rows } = await client.query<{ isReplayed: boolean }>(
    `SELECT EXISTS (
       SELECT FROM replaced_note_versions AS replaced
       WHERE user_id = $1 AND note_id = pushed.id
         AND replaced.updated_at >= pushed.updated_at
         AND text_hash = sha256(convert_to(pushed.text, 'UTF8'))
     ) AS "isReplayed"
     FROM unnest($2::uuid[], $3::timestamptz[], $4::text[])
       WITH ORDINALITY AS pushed(id, updated_at, text)
     ORDER BY ordinality`,
    [
      userId,
      notes.map(note => note.id),
      notes.map(note => note.updatedAt),
      notes.map(note => note.text),
    ],
  );
  return notes.filter((_, index) => rows[index]?.isReplayed);
}
