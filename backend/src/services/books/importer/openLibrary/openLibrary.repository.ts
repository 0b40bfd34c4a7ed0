import type { PoolClient } from 'pg';
import type { DumpKind } from './dumpFiles';

const WORKS_PER_FETCH = 500;
const MAX_REDIRECT_DEPTH = 20;

export interface Edition {
  title: string;
  /** A code such as `eng`. */
  language: string | null;
  pageCount: number | null;
  coverId: string | null;
  isbns: string[];
}

export interface Work {
  /** `OL1W`, or `OL1M` for an edition that stands in for its missing work. */
  key: string;
  title: string;
  subtitle: string;
  coverId: string | null;
  popularityCount: number;
  authors: { name: string; aliases: string[] }[];
  editions: Edition[];
}

export const STAGING_TABLE_NAMES: Record<DumpKind, string> = {
  authors: 'dump_authors',
  works: 'dump_works',
  editions: 'dump_editions',
  redirects: 'dump_redirects',
  'reading-log': 'dump_reader_entries',
  ratings: 'dump_reader_entries',
};

export async function createStagingTables(client: PoolClient): Promise<void> {
  await client.query(`
    CREATE TEMPORARY TABLE dump_authors (id integer, name text, aliases json);
    CREATE TEMPORARY TABLE dump_works (
      id integer, title text, subtitle text, cover_id text, author_ids integer[]);
    CREATE TEMPORARY TABLE dump_editions (
      id integer, work_id integer, author_ids integer[], edition json);
    CREATE TEMPORARY TABLE dump_redirects (type_letter text, source_id integer, target_id integer);
    CREATE TEMPORARY TABLE dump_reader_entries (work_id integer)`);
}

/** Follows each chain of redirects to its end. A loop has none, so its members are left out. */
async function resolveRedirects(client: PoolClient): Promise<void> {
  await client.query(`
    CREATE TEMPORARY TABLE redirects AS
    WITH RECURSIVE chain AS (
      SELECT type_letter, source_id, target_id, 1 AS depth FROM dump_redirects
      UNION
      SELECT chain.type_letter, chain.source_id, step.target_id, depth + 1
      FROM chain
      JOIN dump_redirects AS step
        ON (step.type_letter, step.source_id) = (chain.type_letter, chain.target_id)
      WHERE depth < ${MAX_REDIRECT_DEPTH}
    )
    SELECT type_letter, source_id, (array_agg(target_id ORDER BY depth DESC))[1] AS target_id
    FROM chain
    GROUP BY type_letter, source_id
    HAVING max(depth) < ${MAX_REDIRECT_DEPTH};
    CREATE INDEX ON redirects (source_id, type_letter);
    ANALYZE redirects`);
}

function createAuthorListSql(authorIdsColumn: string): string {
  return `(
    SELECT json_agg(json_build_object('name', name, 'aliases', aliases) ORDER BY author_index)
    FROM unnest(${authorIdsColumn}) WITH ORDINALITY AS reference (author_id, author_index)
    LEFT JOIN redirects ON type_letter = 'A' AND source_id = author_id
    JOIN dump_authors ON dump_authors.id = coalesce(target_id, author_id))`;
}

/** Streams the staged works, each joined with its authors, editions and popularity. */
export async function* readWorks(client: PoolClient): AsyncGenerator<Work> {
  await client.query(`
    CREATE INDEX ON dump_authors (id);
    ANALYZE dump_authors, dump_works, dump_editions, dump_redirects, dump_reader_entries`);
  await resolveRedirects(client);
  // An edition without a work forms a group of its own, under its negated id.
  await client.query(`
    SET cursor_tuple_fraction = 1;
    DECLARE works NO SCROLL CURSOR FOR
    WITH edition_groups AS (
      SELECT coalesce(target_id, work_id, -id) AS id,
             json_agg(edition ORDER BY id) AS editions,
             mode() WITHIN GROUP (ORDER BY nullif(author_ids, '{}')) AS edition_author_ids
      FROM dump_editions LEFT JOIN redirects ON type_letter = 'W' AND source_id = work_id
      GROUP BY 1
    ), popularity AS (
      SELECT coalesce(target_id, work_id) AS id, count(*)::integer AS entry_count
      FROM dump_reader_entries LEFT JOIN redirects ON type_letter = 'W' AND source_id = work_id
      GROUP BY 1
    )
    SELECT 'OL' || abs(id) || CASE WHEN id < 0 THEN 'M' ELSE 'W' END AS key,
           coalesce(title, '') AS title, coalesce(subtitle, '') AS subtitle,
           cover_id AS "coverId", coalesce(entry_count, 0) AS "popularityCount",
           coalesce(${createAuthorListSql('author_ids')},
                    ${createAuthorListSql('edition_author_ids')}, '[]') AS authors,
           coalesce(editions, '[]') AS editions
    FROM dump_works FULL JOIN edition_groups USING (id) LEFT JOIN popularity USING (id)`);

  let works: Work[];
  do {
    works = (await client.query<Work>(`FETCH ${WORKS_PER_FETCH} FROM works`))
      .rows;
    yield* works;
  } while (works.length > 0);
}
