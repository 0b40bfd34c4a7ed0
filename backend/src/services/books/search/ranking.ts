import type { Candidate } from './search.repository';
import { alignWords, type WordState } from './wordAlignment';
import { isStopWord, splitWords } from './words';

/**
 * A candidate's score is ln(1 + popularityCount) minus its costs, so a cost of
 * 2.3 is worth ten times the readers.
 */
const COSTS = {
  alternativeTitle: 1.5,
  omittedStopWord: 2.5,
  omittedSubtitle: 3,
  titleStart: 4.5,
  titleStartWithoutStopWord: 5.2,
  titleFragment: 6.2,
  omittedWord: 0.2,
  fullNameOnly: 0.5,
  surnameOnly: 3.5,
  nameFragmentOnly: 6.5,
  nameBesideTitle: 0,
  nameFragmentBesideTitle: 2,
};
const MAX_COUNTED_OMITTED_WORDS = 6;
const MAX_NAME_PARTICLE_LENGTH = 3;
/** Results that cost this much more than the best one are noise. */
const MAX_COST_DIFFERENCE = 9;
const SUBTITLE_SEPARATOR = /[:;(]|, or\b| [-–—] /;

interface ScoredCandidate {
  candidate: Candidate;
  /** Equal for the titles of one book and for duplicate records of it. */
  bookKey: string;
  cost: number;
  score: number;
}

export interface Ranking {
  /** Best first, each book once. */
  candidates: Candidate[];
  /** The cost of the closest match; infinite without one. */
  lowestCost: number;
}

/** The cost of the part of `title` that the query leaves out. */
function getTitleCost(
  title: string,
  words: string[],
  states: WordState[],
): number {
  const isOmitted = (word: string, index: number): boolean =>
    states[index] !== 'matched' && !isStopWord(word);
  const firstOmittedIndex = words.findIndex(isOmitted);
  if (firstOmittedIndex === -1) {
    return states.every(state => state === 'matched')
      ? 0
      : COSTS.omittedStopWord;
  }
  const subtitleIndex = title.search(SUBTITLE_SEPARATOR);
  if (
    subtitleIndex > 0 &&
    firstOmittedIndex >= splitWords(title.slice(0, subtitleIndex)).length
  ) {
    return COSTS.omittedSubtitle;
  }
  const lengthCost =
    COSTS.omittedWord *
    Math.min(words.filter(isOmitted).length, MAX_COUNTED_OMITTED_WORDS);
  const lastTypedIndex = states.findLastIndex(state => state !== 'unmatched');
  if (firstOmittedIndex < lastTypedIndex) {
    return COSTS.titleFragment + lengthCost;
  }
  return states.slice(0, lastTypedIndex).includes('unmatched')
    ? COSTS.titleStartWithoutStopWord + lengthCost
    : COSTS.titleStart + lengthCost;
}

/** The cost of the part of an author's name that the query has; infinite if it has none. */
function getAuthorCost(
  words: string[],
  states: WordState[],
  hasTitle: boolean,
): number {
  const typedCount = states.filter(state => state !== 'unmatched').length;
  if (typedCount === 0) {
    return Infinity;
  }
  // "García" in "Gabriel García Márquez" counts; "du" or an initial does not.
  const hasSurname = words.some(
    (word, index) =>
      states[index] === 'matched' &&
      (index === words.length - 1 ||
        (index > 0 && word.length > MAX_NAME_PARTICLE_LENGTH)),
  );
  if (hasTitle) {
    return hasSurname ? COSTS.nameBesideTitle : COSTS.nameFragmentBesideTitle;
  }
  if (hasSurname && words.length > 1 && states[0] === 'matched') {
    return COSTS.fullNameOnly;
  }
  return hasSurname || typedCount > 1
    ? COSTS.surnameOnly
    : COSTS.nameFragmentOnly;
}

/** Returns null if `candidate` explains too little of the query to be shown. */
function scoreCandidate(
  queryWords: string[],
  candidate: Candidate,
): ScoredCandidate | null {
  const title = candidate.alternativeTitle ?? candidate.title;
  const titleWords = splitWords(title);
  const authorWordLists = [
    ...candidate.authors,
    ...candidate.authorAliases,
  ].map(splitWords);
  const alignment = alignWords(
    queryWords,
    titleWords.concat(...authorWordLists),
  );

  const remainingStates = [...alignment.states];
  const titleStates = remainingStates.splice(0, titleWords.length);
  const hasTitle = titleStates.some(state => state !== 'unmatched');
  const titleCost = hasTitle ? getTitleCost(title, titleWords, titleStates) : 0;
  // "alexander the" is not the title "The Crossover" with its author's surname.
  const isTitleNamed = titleWords.some(
    (word, index) => titleStates[index] !== 'unmatched' && !isStopWord(word),
  );
  const authorCost = Math.min(
    ...authorWordLists.map(words =>
      getAuthorCost(
        words,
        remainingStates.splice(0, words.length),
        isTitleNamed,
      ),
    ),
  );
  const hasAuthor = Number.isFinite(authorCost);

  // A whole title may be followed by a subtitle that the catalog lacks.
  const isTitleWithSubtitle =
    hasTitle &&
    titleCost <= COSTS.omittedStopWord &&
    !alignment.extraWords.includes(queryWords[0] ?? '');
  const isMostlyExtra =
    alignment.extraWords.join('').length * 2 > queryWords.join('').length;
  if (!(hasTitle || hasAuthor) || (isMostlyExtra && !isTitleWithSubtitle)) {
    return null;
  }

  const isAlternative = candidate.alternativeTitle !== null;
  const cost =
    alignment.cost +
    titleCost +
    (hasAuthor ? authorCost : 0) +
    (isAlternative ? COSTS.alternativeTitle : 0);
  const shownWords = isAlternative ? splitWords(candidate.title) : titleWords;
  return {
    candidate,
    bookKey: `${shownWords.join('')} ${authorWordLists[0]?.join('')}`,
    cost,
    score: Math.log1p(candidate.popularityCount) - cost,
  };
}

export function rankCandidates(
  queryWords: string[],
  candidates: Candidate[],
): Ranking {
  const scoredCandidates = candidates
    .map(candidate => scoreCandidate(queryWords, candidate))
    .filter(scored => scored !== null)
    .sort((a, b) => b.score - a.score);
  const lowestCost = Math.min(...scoredCandidates.map(({ cost }) => cost));

  const candidatesByBook = new Map<string, Candidate>();
  for (const { candidate, bookKey, cost } of scoredCandidates) {
    if (
      cost <= lowestCost + MAX_COST_DIFFERENCE &&
      !candidatesByBook.has(bookKey)
    ) {
      candidatesByBook.set(bookKey, candidate);
    }
  }
  return { candidates: [...candidatesByBook.values()], lowestCost };
}
