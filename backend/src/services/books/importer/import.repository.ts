import type { PoolClient } from 'pg';
import { copyRows, type CopyRow } from './copyRows';

/** In the order in which queries lock them, so that the swap cannot deadlock with one. */
const TABLE_NAMES = ['catalog_isbns', 'catalog_titles', 'catalog_spellings'];
const BUILD_SCHEMA = 'catalog_import';

/** Returns false if another import holds the lock. */
export async function tryLockImport(client: PoolClient): Promise<boolean> {
  const { rows } = await client.query<{ isLocked: boolean }>(
    'SELECT pg_try_advisory_xact_lock(hashtext($1)) AS "isLocked"',
    [BUILD_SCHEMA],
  );
  return rows[0]?.isLocked ?? false;
}

/** `rows` come from `createStagedRows`. */
export async function stageTitles(
  client: PoolClient,
  rows: AsyncIterable<CopyRow>,
): Promise<void> {
  await client.query(`
    CREATE TEMPORARY TABLE staged_titles (
      id integer, book_id integer, source_id text COLLATE "C", popularity_count integer,
      page_count integer, isbn bigint, cover_id text, title text, authors json,
      alternative_title text, author_aliases json, title_key text, terms tsvector,
      edition_isbns bigint[], edition_page_counts integer[], edition_cover_ids text[]
    )`);
  await copyRows(client, 'staged_titles', rows);
  await client.query('ANALYZE staged_titles (source_id, book_id)');
}

/** Keeps the first staged book of each source id. */
export async function deleteDuplicateBooks(
  client: PoolClient,
): Promise<{ count: number; firstSourceId: string } | null> {
  const { rows } = await client.query<{
    count: number;
    firstSourceId: string;
  }>(`
    WITH duplicates AS (
      DELETE FROM staged_titles USING (
        SELECT source_id, min(book_id) AS book_id FROM staged_titles
        GROUP BY source_id HAVING min(book_id) < max(book_id)
      ) AS original
      WHERE staged_titles.source_id = original.source_id
        AND staged_titles.book_id > original.book_id
      RETURNING id, staged_titles.book_id, staged_titles.source_id
    )
    SELECT count(*) OVER ()::integer AS count, source_id AS "firstSourceId"
    FROM duplicates WHERE id = book_id ORDER BY id LIMIT 1`);
  return rows[0] ?? null;
}

/** Fills copies of the catalog tables from the staged titles. */
export async function buildTables(client: PoolClient): Promise<void> {
  await client.query(`CREATE SCHEMA ${BUILD_SCHEMA}`);
  for (const tableName of TABLE_NAMES) {
    await client.query(
      `CREATE TABLE ${BUILD_SCHEMA}.${tableName} (LIKE ${tableName})`,
    );
  }
  // Storing titles by popularity keeps the pages that most searches read in cache.
  await client.query(`
    INSERT INTO ${BUILD_SCHEMA}.catalog_titles
      (popularity_rank, id, popularity_count, page_count, isbn, cover_id, title, authors,
       alternative_title, author_aliases, title_key, terms)
    SELECT row_number() OVER (
             -- Alternative titles rank lower, or one book's would fill an author's results.
             ORDER BY popularity_count / CASE WHEN id = book_id THEN 1 ELSE 10 END DESC, id),
           id, popularity_count, page_count, isbn, cover_id, title, authors,
           alternative_title, author_aliases, title_key, terms
    FROM staged_titles`);
  // An ISBN that several books claim goes to the most popular one.
  await client.query(`
    INSERT INTO ${BUILD_SCHEMA}.catalog_isbns (isbn, title_id, page_count, cover_id)
    SELECT DISTINCT ON (edition.isbn) edition.isbn, id, edition.page_count, edition.cover_id
    FROM staged_titles, unnest(edition_isbns, edition_page_counts, edition_cover_ids)
      AS edition (isbn, page_count, cover_id)
    ORDER BY edition.isbn, popularity_count DESC, id, edition.page_count NULLS LAST`);
  await client.query(`
    INSERT INTO ${BUILD_SCHEMA}.catalog_spellings (popularity_rank, spelling_key, word)
    SELECT popularity_rank, spelling_key, word
    FROM (
      SELECT word, min(popularity_rank) AS popularity_rank
      FROM ${BUILD_SCHEMA}.catalog_titles, unnest(tsvector_to_array(terms)) AS word
      WHERE right(word, 1) <> '_'
      GROUP BY word
    ) AS words, get_spelling_keys(word) AS spelling_key`);
}

/** Gives the copies the indexes of the live tables, so that migrations alone define them. */
export async function buildIndexes(client: PoolClient): Promise<void> {
  for (const tableName of TABLE_NAMES) {
    const { rows } = await client.query<{ definition: string }>(
      'SELECT pg_get_indexdef(indexrelid) AS definition FROM pg_index WHERE indrelid = $1::regclass',
      [tableName],
    );
    for (const { definition } of rows) {
      await client.query(
        definition.replace(/ ON \S+ /, ` ON ${BUILD_SCHEMA}.${tableName} `),
      );
    }
    await client.query(`ANALYZE ${BUILD_SCHEMA}.${tableName}`);
  }
}

/** Replaces the live tables with the copies and commits. Searches wait only for this step. */
export async function commitTables(client: PoolClient): Promise<void> {
  const { rows } = await client.query<{ schema: string }>(
    'SELECT quote_ident(current_schema()) AS schema',
  );
  for (const tableName of TABLE_NAMES) {
    await client.query(`
      DROP TABLE ${tableName};
      ALTER TABLE ${BUILD_SCHEMA}.${tableName} SET SCHEMA ${rows[0]?.schema}`);
  }
  await client.query(`DROP SCHEMA ${BUILD_SCHEMA}; COMMIT`);
}

/** Builds the visibility maps that index-only scans need. */
export async function vacuumTables(client: PoolClient): Promise<void> {
  await client.query(`VACUUM ${TABLE_NAMES.join(', ')}`);
}
