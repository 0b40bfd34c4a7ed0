import type { Pool } from 'pg';
import type { BookRow } from '../books.repository';
import {
  createRelaxedFilter,
  createStrictFilter,
  type QueryWord,
} from './candidateFilters';
import { rankCandidates } from './ranking';
import {
  findCandidates,
  findLongWords,
  findSimilarWords,
} from './search.repository';
import {
  countTypos,
  isMisspelledPrefix,
  MIN_LENGTH_FOR_TWO_TYPOS,
} from './spelling';
import { TYPO_COST } from './wordAlignment';
import { isStopWord, splitWords } from './words';

const MAX_QUERY_WORD_COUNT = 20;
const MAX_KNOWN_WORD_CORRECTIONS = 4;
const MAX_UNKNOWN_WORD_CORRECTIONS = 16;
/** A match that costs more (see `ranking.ts`) may hide a better one that the strict filter missed. */
const MAX_STRICT_MATCH_COST = 8;

async function lookUpWords(pool: Pool, texts: string[]): Promise<QueryWord[]> {
  const similarWordLists = await findSimilarWords(pool, texts);
  return texts.map((text, index) => {
    const similarWords = similarWordLists[index] ?? [];
    const isKnown = similarWords.includes(text);
    const corrections = similarWords
      .filter(word => !isStopWord(text) && countTypos(text, word) === 1)
      .slice(
        0,
        isKnown ? MAX_KNOWN_WORD_CORRECTIONS : MAX_UNKNOWN_WORD_CORRECTIONS,
      );
    return { text, isLast: index === texts.length - 1, isKnown, corrections };
  });
}

/**
 * Lets one long unknown word, the one with the fewest corrections, have two typos,
 * or one typo while it is unfinished.
 */
async function addDistantCorrections(
  pool: Pool,
  words: QueryWord[],
): Promise<QueryWord[]> {
  const word = words
    .filter(
      ({ text, isKnown }) =>
        !isKnown && text.length >= MIN_LENGTH_FOR_TWO_TYPOS - 1,
    )
    .sort((a, b) => a.corrections.length - b.corrections.length)[0];
  if (!word) {
    return words;
  }
  const distantCorrections = (await findLongWords(pool, word.text))
    .filter(
      longWord =>
        countTypos(word.text, longWord) === 2 ||
        (word.isLast && isMisspelledPrefix(word.text, longWord)),
    )
    .slice(0, MAX_UNKNOWN_WORD_CORRECTIONS);
  return words.with(words.indexOf(word), {
    ...word,
    corrections: [...word.corrections, ...distantCorrections],
  });
}

/** Returns the books whose title, authors or both match `query`, best first. */
export async function searchTitles(
  pool: Pool,
  query: string,
): Promise<BookRow[]> {
  const texts = splitWords(query).slice(0, MAX_QUERY_WORD_COUNT);
  if (texts.length === 0) {
    return [];
  }
  const words = await lookUpWords(pool, texts);
  const strictRanking = rankCandidates(
    texts,
    await findCandidates(pool, createStrictFilter(words)),
  );
  // Each unknown word costs any title a typo; the limit already allows for one.
  const unknownCount = words.filter(word => !word.isKnown).length;
  const unavoidableCost = Math.max(0, unknownCount - 1) * TYPO_COST;
  if (strictRanking.lowestCost - unavoidableCost <= MAX_STRICT_MATCH_COST) {
    return strictRanking.candidates;
  }
  const relaxedCandidates = await findCandidates(
    pool,
    createRelaxedFilter(await addDistantCorrections(pool, words)),
  );
  return rankCandidates(texts, [
    ...strictRanking.candidates,
    ...relaxedCandidates,
  ]).candidates;
}
