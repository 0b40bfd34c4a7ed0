import type { Pool } from 'pg';
import type { BookRow } from '../books.repository';

const CANDIDATES_PER_TERM_QUERY = 30;
const CANDIDATES_PER_TITLE_KEY = 5;
const MAX_SCANNED_KEYS_PER_PREFIX = 500;
const WORDS_PER_SPELLING_KEY = 12;
const MAX_SCANNED_LONG_WORDS = 2_000;

/** A title is a candidate if it meets any one of these conditions. */
export interface CandidateFilter {
  /** tsquery literals. */
  termQueries: string[];
  titleKeys: string[];
  titleKeyPrefix: string | null;
}

export interface Candidate extends BookRow {
  alternativeTitle: string | null;
  authorAliases: string[];
  popularityCount: number;
}

/** Returns the most popular titles for each condition of `filter`. */
export async function findCandidates(
  pool: Pool,
  filter: CandidateFilter,
): Promise<Candidate[]> {
  // "(SELECT $1)" hides the value from the planner, which then reuses one plan.
  const { rows } = await pool.query<Candidate>({
    name: 'find_candidates',
    text: `
      SELECT title, authors, isbn, page_count AS "pageCount", cover_id AS "coverId",
             alternative_title AS "alternativeTitle", author_aliases AS "authorAliases",
             popularity_count AS "popularityCount"
      FROM catalog_titles
      WHERE id = ANY (ARRAY(
        SELECT match_catalog_titles(term_query, ${CANDIDATES_PER_TERM_QUERY})
        FROM unnest((SELECT $1::tsquery[])) AS term_query
        UNION ALL
        SELECT id FROM unnest((SELECT $2::text[])) AS query_key, LATERAL (
          SELECT id FROM catalog_titles WHERE title_key = query_key
          ORDER BY popularity_rank LIMIT ${CANDIDATES_PER_TITLE_KEY}
        ) AS key_matches
        UNION ALL
        (SELECT id FROM (
          SELECT id, popularity_rank FROM catalog_titles
          WHERE title_key BETWEEN (SELECT $3::text) AND (SELECT $3 || U&'\\+10FFFF')
          ORDER BY title_key LIMIT ${MAX_SCANNED_KEYS_PER_PREFIX}
        ) AS prefix_matches ORDER BY popularity_rank LIMIT ${CANDIDATES_PER_TITLE_KEY})
      ))
      ORDER BY popularity_rank`,
    values: [filter.termQueries, filter.titleKeys, filter.titleKeyPrefix],
  });
  return rows;
}

/** Returns, for each of `words`, the catalog words that share a spelling key with it, most popular first. */
export async function findSimilarWords(
  pool: Pool,
  words: string[],
): Promise<string[][]> {
  const { rows } = await pool.query<{ words: string[] | null }>({
    name: 'find_similar_words',
    text: `
      SELECT (
        SELECT json_agg(word ORDER BY popularity_rank)
        FROM get_spelling_keys(query_word) AS query_key, LATERAL (
          SELECT word, popularity_rank FROM catalog_spellings WHERE spelling_key = query_key
          ORDER BY popularity_rank LIMIT ${WORDS_PER_SPELLING_KEY}
        ) AS spellings
      ) AS words
      FROM unnest((SELECT $1::text[])) WITH ORDINALITY AS query (query_word, word_index)
      ORDER BY word_index`,
    values: [words],
  });
  return rows.map(row => [...new Set(row.words)]);
}

/** Returns the long catalog words that have the first letter of `word`, most popular first. */
export async function findLongWords(
  pool: Pool,
  word: string,
): Promise<string[]> {
  const { rows } = await pool.query<{ words: string[] }>({
    name: 'find_long_words',
    text: `
      SELECT to_json(ARRAY(
        SELECT word FROM catalog_spellings
        WHERE spelling_key = word AND length(word) >= 5 AND left(word, 1) = left($1, 1)
        ORDER BY popularity_rank LIMIT ${MAX_SCANNED_LONG_WORDS}
      )) AS words`,
    values: [word],
  });
  return rows[0]?.words ?? [];
}
