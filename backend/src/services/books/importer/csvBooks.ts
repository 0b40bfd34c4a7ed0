import { sanitizeText } from '@reading-focus/domain/text';
import { readCsvRecords, type CsvColumn, type CsvRecord } from './csvRecords';
import {
  cleanAuthor,
  cleanTitle,
  isValidPageCount,
  parseIsbns,
  type ImportedBook,
} from './importedBook';
import type { ImportReport } from './importReport';

const LIST_SEPARATOR = '|';
const MAX_POSTGRES_INTEGER = 2 ** 31 - 1;
const MIN_UNPADDED_ISBN_LENGTH = 7;
const COVER_ID = /^\w[\w.-]{0,99}$/;
// A count has no fraction, so "1,234" and "1.234" are both 1234, and "320.0" is 320.
const GROUPED_NUMBER = /^(\d+|\d{1,3}(?:[,.'’\s]\d{3})+)(?:[.,]00?)?$/;
const SCIENTIFIC_NUMBER = /^(\d)[.,](\d+)E\+(\d+)$/i;

/** Returns the digits of a whole number in any spreadsheet format, or null if `text` is not one. */
function parseDigits(text: string): string | null {
  const asciiText = text.normalize('NFKC');
  const [, firstDigit, fraction, exponent] =
    SCIENTIFIC_NUMBER.exec(asciiText) ?? [];
  // "5.35E+02" is 535, but "1.15E+07" has lost digits.
  if (fraction?.length === Number(exponent)) {
    return firstDigit + fraction;
  }
  return GROUPED_NUMBER.exec(asciiText)?.[1]?.replace(/\D/g, '') ?? null;
}

function parseCount(text: string): number | null {
  const count = Number(parseDigits(text) ?? NaN);
  return count <= MAX_POSTGRES_INTEGER ? count : null;
}

function parsePageCount(text: string): number | null {
  const count = parseCount(text);
  return count !== null && isValidPageCount(count) ? count : null;
}

function parseCoverId(text: string): string | null {
  const coverId = parseDigits(text) ?? text;
  return COVER_ID.test(coverId) ? coverId : null;
}

/** Undoes a spreadsheet's number format, which also drops the leading zeros of an ISBN-10. */
function cleanIsbn(text: string): string {
  const isbnText = sanitizeText(text);
  const digits = parseDigits(isbnText) ?? '';
  return digits.length >= MIN_UNPADDED_ISBN_LENGTH
    ? digits.padStart(10, '0')
    : isbnText;
}

function splitList(
  text: string,
  cleanItem: (item: string) => string,
): string[] {
  return text
    .split(LIST_SEPARATOR)
    .map(cleanItem)
    .filter(item => item !== '');
}

function parseBook(
  { getField, location }: CsvRecord,
  report: ImportReport,
): ImportedBook | null {
  function parseOptionalField<Value>(
    column: CsvColumn,
    parseText: (text: string) => Value | null,
  ): Value | null {
    const text = getField(column);
    const value = parseText(text);
    if (value === null && text !== '') {
      report.ignoreValue(`invalid ${column}`, location);
    }
    return value;
  }

  const sourceId = sanitizeText(getField('id'));
  const title = cleanTitle(getField('title'));
  if (sourceId === '' || title === '') {
    report.skipRow(title === '' ? 'no title' : 'no id', location);
    return null;
  }
  if (/^id$/i.test(sourceId) && /^title$/i.test(title)) {
    report.skipRow('repeated header', location);
    return null;
  }
  const isbnTexts = splitList(getField('isbns'), cleanIsbn);
  return {
    sourceId,
    title,
    alternativeTitles: splitList(getField('alternative_titles'), cleanTitle),
    authors: splitList(getField('authors'), cleanAuthor),
    authorAliases: [],
    pageCount: parseOptionalField('page_count', parsePageCount),
    popularityCount: parseOptionalField('popularity_count', parseCount) ?? 0,
    coverId: parseOptionalField('cover_id', parseCoverId),
    editions: parseIsbns(isbnTexts, location, report).map(isbn => ({
      isbn,
      pageCount: null,
      coverId: null,
    })),
  };
}

/** Streams the books of the CSV file at `path`; docs/catalog.md describes the format. */
export async function* readCsvBooks(
  path: string,
  report: ImportReport,
): AsyncGenerator<ImportedBook> {
  for await (const record of readCsvRecords(path, report)) {
    const book = parseBook(record, report);
    if (book) {
      yield book;
    }
  }
}
