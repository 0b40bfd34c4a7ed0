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
const MIN_SPLIT_PART_LENGTH = 2;
const MAX_SPLIT_WORD_LENGTH = 24;
/** A shorter title is too likely to start an unrelated query by chance. */
const MIN_LEADING_TITLE_LENGTH = 4;

export interface QueryWord {
  text: string;
  /** Whether any title or author contains `text`. */
  isKnown: boolean;
  /** Catalog words that `text` may be a misspelling of. */
  corrections: string[];
}

/** Leaves out stop words and initials, unless the rest is too short to select by. */
function getRequiredWords(words: QueryWord[]): QueryWord[] {
  const requiredWords = words.filter(
    word =>
      !isStopWord(word.text) &&
      (!isInitial(word.text) || word === words.at(-1)),
  );
  const isSelective = requiredWords.map(({ text }) => text).join('').length > 3;
  return (isSelective ? requiredWords : words).slice(-MAX_REQUIRED_WORD_COUNT);
}

/** The tsquery operands for `word` as typed. The last word may be unfinished. */
function getTypedOperands(word: QueryWord, words: QueryWord[]): string[] {
  return [
    word.text,
    getSynonym(word.text),
    word === words.at(-1) ? createPrefixOperand(word.text) : undefined,
  ].filter(operand => operand !== undefined);
}

function getCorrectedOperands(word: QueryWord, words: QueryWord[]): string[] {
  return [...getTypedOperands(word, words), ...word.corrections];
}

/** The tsquery operands for `word` with a space missing inside it or one too many beside it. */
function getRespacedOperands(word: QueryWord, words: QueryWord[]): string[] {
  const { text } = word;
  const wordIndex = words.indexOf(word);
  const operands = [
    (words[wordIndex - 1]?.text ?? '') + text,
    text + (words[wordIndex + 1]?.text ?? ''),
  ];
  if (!word.isKnown && text.length <= MAX_SPLIT_WORD_LENGTH) {
    const characters = Array.from(text);
    const lastIndex = characters.length - MIN_SPLIT_PART_LENGTH;
    for (let index = 1; index <= lastIndex; index += 1) {
      operands.push(characters.toSpliced(index, 0, ' & ').join(''));
    }
  }
  return operands;
}

/** Words from `splitWords` contain no tsquery syntax, so they need no quoting. */
function createTermQuery(operandLists: string[][]): string {
  return operandLists.map(operands => `(${operands.join(' | ')})`).join(' & ');
}

/** Selects the titles that have every required word, as typed or corrected. */
export function createStrictFilter(words: QueryWord[]): CandidateFilter {
  const texts = words.map(({ text }) => text);
  const correctedTexts = words.flatMap(({ corrections }, index) =>
    corrections.map(correction => texts.with(index, correction)),
  );
  // Two queries, so that popular near misses cannot displace exact matches.
  const termQueries = [getTypedOperands, getCorrectedOperands].map(
    getOperands =>
      createTermQuery(
        getRequiredWords(words).map(word => getOperands(word, words)),
      ),
  );
  return {
    termQueries: [...new Set(termQueries)],
    titleKeys: [texts, ...correctedTexts].map(createTitleKey),
    titleKeyPrefix: createTitleKey(texts),
  };
}

/** Selects the titles that match with other spacing, without one word, or without the query's end. */
export function createRelaxedFilter(words: QueryWord[]): CandidateFilter {
  const texts = words.map(({ text }) => text);
  const requiredWords = getRequiredWords(words);
  const operandLists = requiredWords.map(word =>
    word.isKnown
      ? getTypedOperands(word, words)
      : getCorrectedOperands(word, words),
  );
  const shortenedLists = operandLists
    .map((_, index) => operandLists.toSpliced(index, 1))
    .filter(list => list.length > 0);
  const respacedList = requiredWords.map(word => [
    ...getCorrectedOperands(word, words),
    ...getRespacedOperands(word, words),
  ]);
  return {
    termQueries: [respacedList, ...shortenedLists].map(createTermQuery),
    titleKeys: texts
      .map((_, index) => createTitleKey(texts.slice(0, index)))
      .filter(key => key.length >= MIN_LEADING_TITLE_LENGTH),
    // The article of "thegreatgatsby" is not a word of its own.
    titleKeyPrefix: createTitleKey([texts.join('').replace(/^(the|a)\B/, '')]),
  };
}
