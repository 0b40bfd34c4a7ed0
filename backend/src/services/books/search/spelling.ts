const MIN_LENGTH_FOR_ONE_TYPO = 3;
export const MIN_LENGTH_FOR_TWO_TYPOS = 5;
const MIN_LENGTH_FOR_PREFIX_TYPO = 5;

const NUMBER = /^\d+$/;
const NUMBER_WORDS =
  'zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen twenty';
const SYNONYM_PAIRS: [string, string][] = [
  ...NUMBER_WORDS.split(' ').map((word, value): [string, string] => [
    word,
    String(value),
  ]),
  ['thirty', '30'],
  ['forty', '40'],
  ['fifty', '50'],
  ['hundred', '100'],
  ['thousand', '1000'],
  ['doctor', 'dr'],
  ['mister', 'mr'],
  ['saint', 'st'],
  ['volume', 'vol'],
];
const SYNONYMS = new Map(
  SYNONYM_PAIRS.flatMap(([long, short]) => [
    [long, short],
    [short, long],
  ]),
);

/** Returns the other way to write `word`: "7" for "seven", "doctor" for "dr". */
export function getSynonym(word: string): string | undefined {
  return SYNONYMS.get(word);
}

/**
 * Compares `a` from `aStart` with `b` from `bStart`. An edit inserts, deletes or
 * replaces a character, or swaps two adjacent ones.
 */
function isWithinEdits(
  a: string,
  b: string,
  maxEdits: number,
  aStart = 0,
  bStart = 0,
): boolean {
  if (Math.abs(a.length - aStart - (b.length - bStart)) > maxEdits) {
    return false;
  }
  let aIndex = aStart;
  let bIndex = bStart;
  while (aIndex < a.length && a.charCodeAt(aIndex) === b.charCodeAt(bIndex)) {
    aIndex += 1;
    bIndex += 1;
  }
  if (aIndex === a.length || bIndex === b.length) {
    return true;
  }
  const remainingEdits = maxEdits - 1;
  return (
    isWithinEdits(a, b, remainingEdits, aIndex + 1, bIndex + 1) ||
    isWithinEdits(a, b, remainingEdits, aIndex + 1, bIndex) ||
    isWithinEdits(a, b, remainingEdits, aIndex, bIndex + 1) ||
    (a[aIndex] === b[bIndex + 1] &&
      a[aIndex + 1] === b[bIndex] &&
      isWithinEdits(a, b, remainingEdits, aIndex + 2, bIndex + 2))
  );
}

/** Counts the typos that turn `word` into `typedWord`, or returns null if they are too many for its length. */
export function countTypos(typedWord: string, word: string): 0 | 1 | 2 | null {
  if (typedWord === word) {
    return 0;
  }
  const length = Math.max(typedWord.length, word.length);
  // "1985" is another number, not a misspelling of "1984".
  if (length < MIN_LENGTH_FOR_ONE_TYPO || NUMBER.test(typedWord)) {
    return null;
  }
  if (isWithinEdits(typedWord, word, 1)) {
    return 1;
  }
  return length >= MIN_LENGTH_FOR_TWO_TYPOS && isWithinEdits(typedWord, word, 2)
    ? 2
    : null;
}

/** Whether `typedWord` is the start of `word` with one typo. */
export function isMisspelledPrefix(typedWord: string, word: string): boolean {
  return (
    typedWord.length >= MIN_LENGTH_FOR_PREFIX_TYPO &&
    word.length > typedWord.length &&
    [-1, 0, 1].some(offset =>
      isWithinEdits(typedWord, word.slice(0, typedWord.length + offset), 1),
    )
  );
}
