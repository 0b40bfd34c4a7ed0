/** The code point of zero in Arabic-Indic, Persian, Devanagari and Bengali digits, which phone keypads produce. */
const ZERO_CODE_POINTS = [0x660, 0x6f0, 0x966, 0x9e6];

/** U+066C is the Arabic thousands separator. */
const WHOLE_NUMBER = /^(\d+|[1-9]\d{0,2}([,.'’ \u066C]\d{3})+)$/;

/** Invisible characters that surround a number copied from right-to-left text. */
const DIRECTION_MARKS = /[\u061C\u200E\u200F\u202A-\u202E\u2066-\u2069]/g;

function convertToAsciiDigit(character: string): string {
  const codePoint = character.charCodeAt(0);
  const zero = ZERO_CODE_POINTS.find(
    start => codePoint >= start && codePoint <= start + 9,
  );
  return zero === undefined ? character : String(codePoint - zero);
}

/** Trims `text`, removes direction marks, and converts full-width characters and non-Latin digits to ASCII. */
export function normalizeNumberText(text: string): string {
  return Array.from(
    text.normalize('NFKC').replace(DIRECTION_MARKS, '').trim(),
    convertToAsciiDigit,
  ).join('');
}

/** Reads a whole number as people type it, with thousands separators or non-Latin digits. Null for anything else. */
export function parseWholeNumber(text: string): number | null {
  const asciiText = normalizeNumberText(text);
  return WHOLE_NUMBER.test(asciiText)
    ? Number(asciiText.replace(/\D/g, ''))
    : null;
}

export function clampNumber(
  value: number,
  minimum: number,
  maximum: number,
): number {
  return Math.min(Math.max(value, minimum), maximum);
}

export function sumNumbers(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}
