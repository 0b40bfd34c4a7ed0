/** The code point of zero in Arabic-Indic, Persian, Devanagari and Bengali digits, which phone keypads produce. */
const ZERO_CODE_POINTS = [0x660, 0x6f0, 0x966, 0x9e6];

const WHOLE_NUMBER = /^(\d+|[1-9]\d{0,2}([,.' ]\d{3})+)$/;

function convertToAsciiDigit(character: string): string {
  const codePoint = character.charCodeAt(0);
  const zero = ZERO_CODE_POINTS.find(
    start => codePoint >= start && codePoint <= start + 9,
  );
  return zero === undefined ? character : String(codePoint - zero);
}

/** Reads a whole number as people type it, with thousands separators or non-Latin digits. Null for anything else. */
export function parseWholeNumber(text: string): number | null {
  const asciiText = Array.from(
    text.normalize('NFKC').trim(),
    convertToAsciiDigit,
  ).join('');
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
