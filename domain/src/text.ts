import { z } from 'zod';

// With the `u` flag the surrogate range matches only unpaired surrogates.
const UNSTORABLE_CHARACTERS = /[\0\uD800-\uDFFF]/gu;

/** Trims `text` and removes what PostgreSQL cannot store: NUL and unpaired surrogates. */
export function sanitizeText(text: string): string {
  return text.replace(UNSTORABLE_CHARACTERS, '').trim();
}

/** Counts the code points that remain after `sanitizeText`. */
export function countCharacters(text: string): number {
  return Array.from(sanitizeText(text)).length;
}

/** Cuts `text` to `maxLength` code points. */
export function truncateText(text: string, maxLength: number): string {
  return Array.from(text).slice(0, maxLength).join('');
}

export function fitsLength(text: string, maxLength: number): boolean {
  // A string never has more code points than UTF-16 units, so most need no count.
  return text.length <= maxLength || countCharacters(text) <= maxLength;
}

/** A schema that sanitizes a string and limits it to `maxLength` code points. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .overwrite(sanitizeText)
    .refine(
      text => fitsLength(text, maxLength),
      `must have at most ${maxLength} characters`,
    );
}
