import { normalizeNumberText, parseWholeNumber } from './numbers';
import type { Book, BookFormat, ProgressUnit } from './records';
import { editRecord, getNextTimestamp } from './time';

const PAGE_PREFIX = /^(page|pg|p)\.?/i;

/** Turkish puts the sign first, and U+066A is the Arabic sign. */
const PERCENT_SIGN = /^[%\u066A]|[%\u066A]$/;

/** A position in a book, as typed. */
export interface ProgressInput {
  text: string;
  unit: ProgressUnit;
}

export interface Progress {
  page: number;
  /** Set when the user typed a percentage. */
  percent: number | null;
}

export type ProgressError =
  | 'empty'
  | 'notWholeNumber'
  | 'beforeStart'
  | 'beyondTotal'
  | 'beyondHundredPercent';

export type ProgressResult =
  | { progress: Progress; error?: never }
  | { progress?: never; error: ProgressError };

function convertPageToPercent(page: number, totalPages: number): number {
  return Math.floor((page * 100) / totalPages);
}

/** The first page that shows as `percent`. Only 100% reaches the last page. */
function convertPercentToPage(percent: number, totalPages: number): number {
  return percent === 100
    ? totalPages
    : Math.min(Math.ceil((percent * totalPages) / 100), totalPages - 1);
}

/** The percentage as typed, unless a change of `totalPages` has made it wrong for `currentPage`. */
export function getProgressPercent({
  currentPage,
  currentPercent,
  totalPages,
}: Book): number {
  return currentPercent !== null &&
    convertPercentToPage(currentPercent, totalPages) === currentPage
    ? currentPercent
    : convertPageToPercent(currentPage, totalPages);
}

export function allowsPercent(format: BookFormat): boolean {
  return format === 'ebook' || format === 'pdf';
}

export function getProgressUnit(book: Book): ProgressUnit {
  return book.progressUnit === 'percent' && allowsPercent(book.format)
    ? 'percent'
    : 'pages';
}

export function getProgressInput(book: Book): ProgressInput {
  const unit = getProgressUnit(book);
  return {
    text: String(
      unit === 'percent' ? getProgressPercent(book) : book.currentPage,
    ),
    unit,
  };
}

/** Validates `input` as a position from `startPage` to `totalPages`. "p. 40" is a page and "40%" a percentage. */
export function parseProgress(
  input: ProgressInput,
  totalPages: number,
  startPage = 0,
): ProgressResult {
  const text = normalizeNumberText(input.text);
  if (text === '') {
    return { error: 'empty' };
  }
  const isPercent =
    PERCENT_SIGN.test(text) ||
    (input.unit === 'percent' && !PAGE_PREFIX.test(text));
  const value = parseWholeNumber(
    text.replace(isPercent ? PERCENT_SIGN : PAGE_PREFIX, ''),
  );
  if (value === null) {
    return { error: 'notWholeNumber' };
  }
  return isPercent
    ? validatePercent(value, totalPages, startPage)
    : validatePage(value, totalPages, startPage);
}

function validatePage(
  page: number,
  totalPages: number,
  startPage: number,
): ProgressResult {
  if (page < startPage) {
    return { error: 'beforeStart' };
  }
  return page > totalPages
    ? { error: 'beyondTotal' }
    : { progress: { page, percent: null } };
}

function validatePercent(
  percent: number,
  totalPages: number,
  startPage: number,
): ProgressResult {
  if (percent > 100) {
    return { error: 'beyondHundredPercent' };
  }
  // One percentage spans several pages of a long book, and `startPage` may be any of them.
  const page = convertPercentToPage(percent, totalPages);
  if (
    page < startPage &&
    percent < convertPageToPercent(startPage, totalPages)
  ) {
    return { error: 'beforeStart' };
  }
  return { progress: { page: Math.max(page, startPage), percent } };
}

/**
 * Moves the bookmark. The position has its own timestamp and leaves `updatedAt` alone,
 * so reading on a stale phone does not undo another phone's edit to the book.
 */
export function setProgress(
  book: Book,
  { page, percent }: Progress,
  now: Date,
): Book {
  const progressUnit =
    percent !== null && allowsPercent(book.format) ? 'percent' : 'pages';
  return {
    ...(progressUnit === getProgressUnit(book)
      ? book
      : editRecord(book, { progressUnit }, now)),
    currentPage: Math.min(page, book.totalPages),
    currentPercent: percent,
    progressUpdatedAt: getNextTimestamp(
      book.progressUpdatedAt ?? book.updatedAt,
      now,
    ),
  };
}

export function shouldOfferFinish(book: Book): boolean {
  return book.status === 'reading' && book.currentPage === book.totalPages;
}
