import { parseIsbn } from '@reading-focus/domain/isbn';
import {
  MAX_AUTHOR_LENGTH,
  MAX_TITLE_LENGTH,
  MAX_TOTAL_PAGES,
} from '@reading-focus/domain/limits';
import {
  fitsLength,
  sanitizeText,
  truncateText,
} from '@reading-focus/domain/text';
import type { ImportReport } from './importReport';

/** Library records write "0441172717 (pbk.)". */
const ISBN_QUALIFIER = /\(.*/;
const ROUNDED_NUMBER = /^\d[.,]\d+E\+\d+$/i;

export interface ImportedEdition {
  /** ISBN-13. */
  isbn: string;
  pageCount: number | null;
  coverId: string | null;
}

/** A book as every import format delivers it, with values from the functions below. */
export interface ImportedBook {
  sourceId: string;
  title: string;
  alternativeTitles: string[];
  authors: string[];
  /** Other spellings of `authors`, searched but not shown. */
  authorAliases: string[];
  pageCount: number | null;
  popularityCount: number;
  coverId: string | null;
  /** Search results carry the ISBN of the first. */
  editions: ImportedEdition[];
}

function cleanText(text: string, maxLength: number): string {
  const line = sanitizeText(text).replace(/\s+/g, ' ').normalize('NFC');
  return fitsLength(line, maxLength)
    ? line
    : truncateText(line, maxLength).trimEnd();
}

export function cleanTitle(text: string): string {
  return cleanText(text, MAX_TITLE_LENGTH);
}

export function cleanAuthor(text: string): string {
  return cleanText(text, MAX_AUTHOR_LENGTH);
}

export function isValidPageCount(value: number): boolean {
  return Number.isInteger(value) && value >= 1 && value <= MAX_TOTAL_PAGES;
}

/** Returns the distinct ISBN-13s in `texts` and reports the invalid ones. */
export function parseIsbns(
  texts: string[],
  location: string,
  report: ImportReport,
): string[] {
  const isbns = new Set<string>();
  for (const text of texts) {
    const isbn = parseIsbn(text.replace(ISBN_QUALIFIER, ''));
    if (isbn) {
      isbns.add(isbn);
    } else {
      const reason = ROUNDED_NUMBER.test(text)
        ? 'ISBN rounded by a spreadsheet; format the column as text'
        : 'invalid ISBN';
      report.ignoreValue(reason, location);
    }
  }
  return [...isbns];
}
