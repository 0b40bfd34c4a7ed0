import type { BookDetails, BookFields } from './bookForm';
import { groupItems, sortNewestFirst } from './ordering';
import type { Book, BookStatus } from './records';
import { normalizeSearchText } from './searchText';
import { editRecord, getNextTimestamp } from './time';

export interface CategoryGroup {
  /** Empty for the books without a category. */
  category: string;
  books: Book[];
}

export function createBook(
  source: Pick<Book, 'id' | 'isbn' | 'coverUrl'>,
  { fields, progress }: BookDetails,
  now: Date,
): Book {
  const timestamp = now.toISOString();
  return {
    ...source,
    ...fields,
    currentPage: progress.page,
    currentPercent: progress.percent,
    progressUpdatedAt: timestamp,
    progressUnit: progress.percent === null ? 'pages' : 'percent',
    status: 'reading',
    lastOpenedAt: timestamp,
    createdAt: timestamp,
    updatedAt: timestamp,
  };
}

/** Edits anything but the position, whose timestamp stays as it was. */
export function editBook(
  book: Book,
  fields: Partial<BookFields & { status: BookStatus }>,
  now: Date,
): Book {
  return editRecord(
    book,
    { ...fields, progressUpdatedAt: book.progressUpdatedAt ?? book.updatedAt },
    now,
  );
}

/** Opening is not an edit: it leaves `updatedAt` alone, so it never overrides another phone's edit. */
export function markBookOpened(book: Book, now: Date): Book {
  return { ...book, lastOpenedAt: getNextTimestamp(book.lastOpenedAt, now) };
}

export function getUnarchivedStatus(book: Book): BookStatus {
  return book.currentPage === book.totalPages ? 'finished' : 'reading';
}

/** The books being read, last opened first. */
export function listReadingBooks(books: Iterable<Book>): Book[] {
  return sortNewestFirst(
    [...books].filter(book => book.status === 'reading'),
    book => book.lastOpenedAt,
  );
}

/** Equal for two spellings of one category. */
export function getCategoryKey(category: string): string {
  return category.normalize('NFKC').trim().toLowerCase();
}

/** Groups by category whatever its case, under the first spelling used. Alphabetical, with no category last. */
export function groupByCategory(books: Iterable<Book>): CategoryGroup[] {
  const groups = groupItems(
    sortNewestFirst(books, book => book.createdAt),
    book => getCategoryKey(book.category),
  );
  return [...groups.values()]
    .map(group => ({
      category: group.at(-1)?.category ?? '',
      books: sortNewestFirst(group, book => book.lastOpenedAt),
    }))
    .sort(
      (a, b) =>
        Number(a.category === '') - Number(b.category === '') ||
        a.category.localeCompare(b.category),
    );
}

/** The books whose title, authors and category contain every word of `query`. */
export function filterBooks(books: Book[], query: string): Book[] {
  const words = normalizeSearchText(query).split(' ').filter(Boolean);
  if (words.length === 0) {
    return books;
  }
  return books.filter(book => {
    const searchText = normalizeSearchText(
      [book.title, ...book.authors, book.category].join(' '),
    );
    return words.every(word => searchText.includes(word));
  });
}

type BookIdentity = Pick<Book, 'title' | 'authors' | 'isbn'>;

function getTitleKey({ title, authors }: BookIdentity): string {
  return `${normalizeSearchText(title) || title}\n${normalizeSearchText(authors[0] ?? '')}`;
}

/** The book with the same ISBN as `candidate`, or the same title and first author. */
export function findSameBook(
  books: Iterable<Book>,
  candidate: BookIdentity,
): Book | undefined {
  const titleKey = getTitleKey(candidate);
  return [...books].find(
    book =>
      (book.isbn !== null && book.isbn === candidate.isbn) ||
      getTitleKey(book) === titleKey,
  );
}
