import isbn3 from 'isbn3';

// Whitespace, dashes, dots and the invisible direction marks that shop pages add.
const SEPARATORS =
  /[\s.\u00AD\u200B-\u2015\u202A-\u202E\u2060-\u2069\u2212\u30FC-]/g;
const LABELLED_ISBN = /^(?:ISBN(?:1[03])?:?)?(97[89]\d{10}|\d{9}[\dX])$/;

function appendIsbn13CheckDigit(digits: string): string {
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

/** isbn3 rejects ranges assigned after its release, so these are judged by the check digit alone. */
function parseUnlistedIsbn(isbn: string): string | null {
  const digits = isbn.slice(0, -1);
  if (isbn.length === 13) {
    return appendIsbn13CheckDigit(digits) === isbn ? isbn : null;
  }
  return appendIsbn10CheckDigit(digits) === isbn
    ? appendIsbn13CheckDigit(`978${digits}`)
    : null;
}

/** Returns the ISBN-13 of a typed, pasted or scanned ISBN-10 or ISBN-13, or null if `text` is neither. */
export function parseIsbn(text: string): string | null {
  const compactText = text
    .normalize('NFKC')
    .replace(SEPARATORS, '')
    .toUpperCase();
  const isbn = LABELLED_ISBN.exec(compactText)?.[1];
  // The prefix 979-0 is reserved for sheet music (ISMN).
  if (!isbn || (isbn.length === 13 && isbn.startsWith('9790'))) {
    return null;
  }
  return isbn3.asIsbn13(isbn) ?? parseUnlistedIsbn(isbn);
}
