import { countTypos, getSynonym, isMisspelledPrefix } from './spelling';
import { isInitial, isStopWord } from './words';

// Costs are in the unit that `ranking.ts` describes.
export const TYPO_COST = 5;
const COSTS = {
  synonym: 1,
  spacing: 1.5,
  wordOrder: 1.2,
  unfinishedWord: 0.5,
  oneTypo: TYPO_COST,
  twoTypos: 8,
  extraLeadingStopWord: 3.2,
  extraMinorWord: 4,
  extraTrailingMinorWord: 7.5,
  extraWord: 10,
};

/** Words that people add to a title or put between title and author. */
const FILLER_WORDS = new Set(
  'by book books novel series paperback hardcover ebook pdf'.split(' '),
);

/** `queryWordCount` words of the query that stand for `bookWordCount` words of the book. */
interface WordMatch {
  queryWordCount: number;
  bookWordCount: number;
  cost: number;
  isUnfinished: boolean;
}

export type WordState = 'unmatched' | 'unfinished' | 'matched';

export interface Alignment {
  cost: number;
  /** One state for each word of the book. */
  states: WordState[];
  /** Query words, other than minor ones, that the book lacks. */
  extraWords: string[];
}

function createMatch(cost: number, fields?: Partial<WordMatch>): WordMatch {
  return {
    queryWordCount: 1,
    bookWordCount: 1,
    cost,
    isUnfinished: false,
    ...fields,
  };
}

/** Matches equal letters whatever the spaces between them: "jk" and "j k", "mocking bird" and "mockingbird". */
function matchLetters(
  queryWords: string[],
  queryIndex: number,
  bookWords: string[],
  bookIndex: number,
): WordMatch | null {
  let queryText = queryWords[queryIndex] ?? '';
  let bookText = bookWords[bookIndex] ?? '';
  if (queryText[0] !== bookText[0]) {
    return null;
  }
  const match = createMatch(0);
  while (queryText !== bookText) {
    const nextQueryWord = queryWords[queryIndex + match.queryWordCount];
    const nextBookWord = bookWords[bookIndex + match.bookWordCount];
    if (bookText.startsWith(queryText)) {
      if (nextQueryWord === undefined) {
        const cost = match.cost + COSTS.unfinishedWord;
        return { ...match, cost, isUnfinished: true };
      }
      queryText += nextQueryWord;
      match.queryWordCount += 1;
    } else if (queryText.startsWith(bookText) && nextBookWord !== undefined) {
      bookText += nextBookWord;
      match.bookWordCount += 1;
    } else {
      return null;
    }
    match.cost = COSTS.spacing;
  }
  return match;
}

function matchSpelling(
  queryWord: string,
  bookWord: string,
  isLastWord: boolean,
): WordMatch | null {
  if (getSynonym(queryWord) === bookWord) {
    return createMatch(COSTS.synonym);
  }
  const typoCount = countTypos(queryWord, bookWord);
  if (typoCount !== null) {
    return createMatch(typoCount === 1 ? COSTS.oneTypo : COSTS.twoTypos);
  }
  return isLastWord && isMisspelledPrefix(queryWord, bookWord)
    ? createMatch(COSTS.oneTypo + COSTS.unfinishedWord, { isUnfinished: true })
    : null;
}

/** Whether only stop words lie between `expectedIndex` and `bookIndex`. */
function isInOrder(
  bookWords: string[],
  expectedIndex: number,
  bookIndex: number,
): boolean {
  let index = expectedIndex;
  while (index < bookIndex && isStopWord(bookWords[index] ?? '')) {
    index += 1;
  }
  return index === bookIndex;
}

/** The cost of a minor query word that the book lacks, or null if the word is not minor. */
function getMinorWordCost(
  queryWords: string[],
  queryIndex: number,
): number | null {
  const word = queryWords[queryIndex] ?? '';
  if (FILLER_WORDS.has(word)) {
    return COSTS.extraMinorWord;
  }
  if (!isStopWord(word) && !isInitial(word)) {
    return null;
  }
  if (queryIndex === 0 && isStopWord(word)) {
    return COSTS.extraLeadingStopWord;
  }
  // "the giver of" is on its way to a longer title than "The Giver".
  return queryIndex === queryWords.length - 1
    ? COSTS.extraTrailingMinorWord
    : COSTS.extraMinorWord;
}

/** Gives each query word, from left to right, the cheapest book word that is still free. */
export function alignWords(
  queryWords: string[],
  bookWords: string[],
): Alignment {
  const states = bookWords.map((): WordState => 'unmatched');
  const extraWords: string[] = [];
  let cost = 0;
  let queryIndex = 0;
  let expectedIndex = 0;

  function findBestMatch(
    queryWord: string,
  ): (WordMatch & { bookIndex: number }) | null {
    const isLastWord = queryIndex === queryWords.length - 1;
    let bestMatch = null;
    for (const [bookIndex, bookWord] of bookWords.entries()) {
      const isNext = isInOrder(bookWords, expectedIndex, bookIndex);
      // A stray "the" must not claim the one that a later query word needs.
      const isStray = isStopWord(queryWord) && !isNext && bookIndex > 0;
      if (states[bookIndex] !== 'unmatched' || isStray) {
        continue;
      }
      const match: WordMatch | null =
        matchLetters(queryWords, queryIndex, bookWords, bookIndex) ??
        matchSpelling(queryWord, bookWord, isLastWord);
      if (match) {
        match.cost += isNext || queryIndex === 0 ? 0 : COSTS.wordOrder;
        if (!bestMatch || match.cost < bestMatch.cost) {
          bestMatch = { ...match, bookIndex };
        }
        if (match.cost === 0) {
          break;
        }
      }
    }
    return bestMatch;
  }

  while (queryIndex < queryWords.length) {
    const queryWord = queryWords[queryIndex] ?? '';
    const match = findBestMatch(queryWord);
    if (match) {
      expectedIndex = match.bookIndex + match.bookWordCount;
      states.fill('matched', match.bookIndex, expectedIndex);
      if (match.isUnfinished) {
        states[expectedIndex - 1] = 'unfinished';
      }
      cost += match.cost;
    } else {
      const minorWordCost = getMinorWordCost(queryWords, queryIndex);
      if (minorWordCost === null) {
        extraWords.push(queryWord);
      }
      cost += minorWordCost ?? COSTS.extraWord;
    }
    queryIndex += match?.queryWordCount ?? 1;
  }
  return { cost, states, extraWords };
}
