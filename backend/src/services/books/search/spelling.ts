const MIN_LENGTH_FOR_ONE_TYPO = 3;
export const MIN_LENGTH_FOR_TWO_TYPOS = 6;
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

/** An edit inserts, deletes or replaces a character, or swaps two adjacent ones. */
function isWithinEdits(a: string, b: string, maxEdits: number): boolean {
  if (a === b) {
    return true;
  }
  if (maxEdits === 0 || Math.abs(a.length - b.length) > maxEdits) {
    return false;
  }
  let index = 0;
  while (a[index] === b[index]) {
    index += 1;
  }
  const matchesAfter = (aOffset: number, bOffset: number): boolean =>
    isWithinEdits(
      a.slice(index + aOffset),
      b.slice(index + bOffset),
      maxEdits - 1,
    );
  const isSwap = a[index] === b[index + 1] && a[index + 1] === b[index];
  return (
    matchesAfter(1, 1) ||
    matchesAfter(1, 0) ||
    matchesAfter(0, 1) ||
    (isSwap && matchesAfter(2, 2))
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
