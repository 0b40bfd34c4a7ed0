import {
  MAX_AUTHOR_COUNT,
  MAX_AUTHOR_LENGTH,
  MAX_CATEGORY_LENGTH,
  MAX_CHAPTER_COUNT,
  MAX_CHAPTER_TITLE_LENGTH,
  MAX_TITLE_LENGTH,
  MAX_TOTAL_PAGES,
} from './limits';
import { parseWholeNumber } from './numbers';
import { parseProgress, type Progress, type ProgressInput } from './progress';
import type { Book, BookFormat } from './records';
import { fitsLength, sanitizeText } from './text';

/** Commas and semicolons in their ASCII, CJK and Arabic forms. */
const AUTHOR_SEPARATOR = /[,;、，；\u060C\u061B]/;

/** The fields of Confirm Book and Edit Book, as typed. */
export interface BookForm {
  title: string;
  authors: string;
  totalPages: string;
  progressInput: ProgressInput;
  format: BookFormat;
  category: string;
  chapterCount: string;
  /** One title a line. An empty line is an untitled chapter. */
  chapterTitles: string;
}

export type BookFields = Pick<
  Book,
  'title' | 'authors' | 'totalPages' | 'format' | 'category'
>;

export interface BookDetails {
  fields: BookFields;
  progress: Progress;
  /** One entry for each chapter. */
  chapterTitles: string[];
}

/** Messages for the user. */
export type BookFormErrors = Partial<Record<keyof BookForm, string>>;

function collapseWhitespace(text: string): string {
  return sanitizeText(text).replace(/\s+/g, ' ');
}

function getLengthError(text: string, maxLength: number): string | undefined {
  return fitsLength(text, maxLength)
    ? undefined
    : `Use at most ${maxLength} characters.`;
}

const TOTAL_PAGES_ERROR = `Enter a whole number from 1 to ${MAX_TOTAL_PAGES.toLocaleString('en')}.`;

export function parseTotalPages(text: string): number | null {
  const totalPages = parseWholeNumber(text);
  return totalPages !== null && totalPages >= 1 && totalPages <= MAX_TOTAL_PAGES
    ? totalPages
    : null;
}

export function parseAuthors(text: string): string[] {
  return text.split(AUTHOR_SEPARATOR).map(collapseWhitespace).filter(Boolean);
}

function getAuthorsError(authors: string[]): string | undefined {
  const isValid =
    authors.length <= MAX_AUTHOR_COUNT &&
    authors.every(author => fitsLength(author, MAX_AUTHOR_LENGTH));
  return isValid
    ? undefined
    : `List at most ${MAX_AUTHOR_COUNT} authors of up to ${MAX_AUTHOR_LENGTH} characters each.`;
}

function getChapterTitlesError(
  titles: string[],
  chapterCount: number,
): string | undefined {
  if (titles.length > chapterCount) {
    return `There are ${titles.length} lines for ${chapterCount} chapters. Remove a line or raise the count.`;
  }
  const longIndex = titles.findIndex(
    title => !fitsLength(title, MAX_CHAPTER_TITLE_LENGTH),
  );
  return longIndex === -1
    ? undefined
    : `Line ${longIndex + 1} is over ${MAX_CHAPTER_TITLE_LENGTH} characters.`;
}

/** `details` is null when `errors` has any message. */
export function parseBookForm(form: BookForm): {
  details: BookDetails | null;
  errors: BookFormErrors;
} {
  const title = collapseWhitespace(form.title);
  const authors = parseAuthors(form.authors);
  const category = collapseWhitespace(form.category);
  const totalPages = parseTotalPages(form.totalPages);
  const { text: progressText, unit } = form.progressInput;
  const { progress } = parseProgress(
    { text: progressText.trim() || '0', unit },
    totalPages ?? MAX_TOTAL_PAGES,
  );
  const titleLines = form.chapterTitles.trim()
    ? form.chapterTitles.trimEnd().split('\n').map(collapseWhitespace)
    : [];
  const chapterCount = form.chapterCount.trim()
    ? parseWholeNumber(form.chapterCount)
    : titleLines.length;
  const isChapterCountValid =
    chapterCount !== null && chapterCount <= MAX_CHAPTER_COUNT;
  const progressLimit = unit === 'percent' ? '100' : 'the last page';

  const errors: BookFormErrors = {
    title: title ? getLengthError(title, MAX_TITLE_LENGTH) : 'Enter the title.',
    authors: getAuthorsError(authors),
    totalPages: totalPages === null ? TOTAL_PAGES_ERROR : undefined,
    progressInput: progress
      ? undefined
      : `Enter a whole number from 0 to ${progressLimit}.`,
    category: getLengthError(category, MAX_CATEGORY_LENGTH),
    chapterCount: isChapterCountValid
      ? undefined
      : `Enter a whole number from 0 to ${MAX_CHAPTER_COUNT}.`,
    chapterTitles: isChapterCountValid
      ? getChapterTitlesError(titleLines, chapterCount)
      : undefined,
  };
  if (
    totalPages === null ||
    !progress ||
    !isChapterCountValid ||
    Object.values(errors).some(Boolean)
  ) {
    return { details: null, errors };
  }
  const chapterTitles = Array.from(
    { length: chapterCount },
    (_, index) => titleLines[index] ?? '',
  );
  return {
    details: {
      fields: { title, authors, totalPages, format: form.format, category },
      progress,
      chapterTitles,
    },
    errors,
  };
}
