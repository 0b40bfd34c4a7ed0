import type { CandidateFilter } from './search.repository';
import { getSynonym } from './spelling';
import {
  createPrefixOperand,
  createTitleKey,
  isInitial,
  isStopWord,
} from './words';

/** More words than this add index work without narrowing the match. */
const MAX_REQUIRED_WORD_COUNT = 6;
const MIN_SECOND_PART_LENGTH = 2;
const MAX_SPLIT_WORD_LENGTH = 24;
/** Shorter text matches too many titles by chance. */
const MIN_SELECTIVE_LENGTH = 4;

export interface QueryWord {
  text: string;
  /** The last word may be unfinished. */
  isLast: boolean;
  /** Whether any title or author contains `text`. */
  isKnown: boolean;
  /** Catalog words that `text` may be a misspelling of. */
  corrections: string[];
}

/** Leaves out the words that `isOptional` accepts, unless the rest is too short to select by. */
function getRequiredWords(
  words: QueryWord[],
  isOptional: (word: QueryWord) => boolean,
): QueryWord[] {
  const requiredWords = words.filter(word => !isOptional(word));
  const isSelective =
    requiredWords.map(({ text }) => text).join('').length >=
    MIN_SELECTIVE_LENGTH;
  return (isSelective ? requiredWords : words).slice(-MAX_REQUIRED_WORD_COUNT);
}

function isMinorWord({ text, isLast }: QueryWord): boolean {
  return isStopWord(text) || (isInitial(text) && !isLast);
}

/** The tsquery operands for a word as typed. */
function getTypedOperands({ text, isLast }: QueryWord): string[] {
  return [
    text,
    getSynonym(text),
    isLast ? createPrefixOperand(text) : undefined,
  ].filter(operand => operand !== undefined);
}

/** The tsquery operands for `text` with a space missing inside it. */
function getSplitOperands(text: string): string[] {
  if (text.length > MAX_SPLIT_WORD_LENGTH) {
    return [];
  }
  const characters = Array.from(text);
  return characters
    .slice(0, -MIN_SECOND_PART_LENGTH)
    .map((_, index) => characters.toSpliced(index + 1, 0, ' & ').join(''));
}

/** The tsquery operands for a word and its likely corrections. */
function getCorrectedOperands(word: QueryWord): string[] {
  const isUnmatched = !word.isKnown && word.corrections.length === 0;
  return [
    ...getTypedOperands(word),
    ...(isUnmatched ? getSplitOperands(word.text) : word.corrections),
  ];
}

/** Words from `splitWords` contain no tsquery syntax, so they need no quoting. */
function createTermQuery(operandLists: string[][]): string {
  return operandLists
    .map(operands => `(${[...new Set(operands)].join(' | ')})`)
    .join(' & ');
}

/** Selects the titles that have every required word, as typed or corrected. */
export function createStrictFilter(words: QueryWord[]): CandidateFilter {
  const texts = words.map(({ text }) => text);
  const correctedTexts = words.flatMap(({ corrections }, index) =>
    corrections.map(correction => texts.with(index, correction)),
  );
  // The article of "thehobbit" is not a word of its own.
  const unspacedText = texts.join('').replace(/^(the|a)\B/, '');
  // Two queries, so that popular near misses cannot displace exact matches.
  const termQueries = [
    getRequiredWords(words, ({ text }) => isStopWord(text)).map(
      getTypedOperands,
    ),
    getRequiredWords(words, isMinorWord).map(getCorrectedOperands),
  ].map(createTermQuery);
  return {
    termQueries: [...new Set(termQueries)],
    titleKeys: [
      ...new Set(
        [texts, [unspacedText], ...correctedTexts].map(createTitleKey),
      ),
    ],
    titleKeyPrefix: createTitleKey(texts),
  };
}

/** Selects the titles that match with other spacing, without one word, or without the query's end. */
export function createRelaxedFilter(words: QueryWord[]): CandidateFilter {
  const texts = words.map(({ text }) => text);
  const requiredWords = getRequiredWords(words, isMinorWord);
  const respacedList = requiredWords.map(word => {
    const index = words.indexOf(word);
    return [
      ...getCorrectedOperands(word),
      ...(word.isKnown ? [] : getSplitOperands(word.text)),
      (texts[index - 1] ?? '') + word.text,
      word.text + (texts[index + 1] ?? ''),
    ];
  });
  const operandLists = requiredWords.map(word => [
    ...getTypedOperands(word),
    ...(word.isKnown ? [] : word.corrections),
  ]);
  const shortenedLists = operandLists
    .map((_, index) => operandLists.toSpliced(index, 1))
    .filter(list => list.length > 0);
  return {
    termQueries: [respacedList, ...shortenedLists].map(createTermQuery),
    titleKeys: texts
      .map((_, index) => createTitleKey(texts.slice(0, index)))
      .filter(key => key.length >= MIN_SELECTIVE_LENGTH),
    titleKeyPrefix: null,
  };
}
