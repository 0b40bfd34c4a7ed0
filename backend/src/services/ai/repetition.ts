import { MIN_CHECK_IN_NOTE_LENGTH } from '@reading-focus/domain/limits';
import { countCharacters } from '@reading-focus/domain/text';

const MIN_REPEAT_COUNT = 3;
// A longer unit is a note in its own right, pasted several times, so the model scores it.
const MAX_UNIT_LENGTH = MIN_CHECK_IN_NOTE_LENGTH - 1;
// Two Chinese characters can already state what happened.
const MAX_REMAINDER_LENGTH = 1;

const SEPARATORS = /[\s\p{P}\p{Cf}]/gu;
const REPEATED_RUNS = new RegExp(
  `(.{1,${MAX_UNIT_LENGTH}}?)\\1{${MIN_REPEAT_COUNT - 1},}`,
  'gu',
);

/** Whether `text` repeats one unit from start to end; the last repeat may be cut short. */
function isPeriodic(text: string): boolean {
  const characters = Array.from(text);
  const maxPeriod = Math.min(
    MAX_UNIT_LENGTH,
    characters.length / MIN_REPEAT_COUNT,
  );
  for (let period = 1; period <= maxPeriod; period += 1) {
    if (
      characters.every(
        (character, index) => character === characters[index % period],
      )
    ) {
      return true;
    }
  }
  return false;
}

/**
 * Whether `note` has nothing but repeated characters, words or short phrases. It counts neither
 * words nor distinct characters, because both depend on the script.
 */
export function isOnlyRepetition(note: string): boolean {
  const text = note.normalize('NFKC').toUpperCase().replace(SEPARATORS, '');
  return (
    isPeriodic(text) ||
    countCharacters(text.replace(REPEATED_RUNS, '')) <= MAX_REMAINDER_LENGTH
  );
}
