// Whitespace, dashes, dots and the invisible direction marks that shop pages add.
const SEPARATORS =
  /[\s.\u00AD\u200B-\u2015\u202A-\u202E\u2060-\u2069\u2212\u30FC-]/g;
// The prefix 979-0 is reserved for sheet music (ISMN).
const LABELLED_ISBN =
  /^(?:ISBN(?:1[03])?:?)?(978\d{10}|979[1-9]\d{9}|\d{9}[\dX])$/;

export function appendIsbn13CheckDigit(digits: string): string {
  const sum = Array.from(digits, Number).reduce(
    (total, digit, index) => total + digit * (index % 2 === 0 ? 1 : 3),
    0,
  );
  return digits + ((10 - (sum % 10)) % 10);
}

function appendIsbn10CheckDigit(digits: string): string {
  const sum = Array.from(digits, Number).reduce(
    (total, digit, index) => total + digit * (index + 1),
    0,
  );
  return digits + '0123456789X'.charAt(sum % 11);
}

/** Returns the ISBN-13 of a typed, pasted or scanned ISBN-10 or ISBN-13, or null if `text` is neither. */
export function parseIsbn(text: string): string | null {
  const compactText = text
    .normalize('NFKC')
    .replace(SEPARATORS, '')
    .toUpperCase();
  const isbn = LABELLED_ISBN.exec(compactText)?.[1];
  if (!isbn) {
    return null;
  }
  const digits = isbn.slice(0, -1);
  if (isbn.length === 13) {
    return appendIsbn13CheckDigit(digits) === isbn ? isbn : null;
  }
  return appendIsbn10CheckDigit(digits) === isbn
    ? appendIsbn13CheckDigit(`978${digits}`)
    : null;
}
