import type { Book } from './records';
import type { Timestamp } from './time';

function getProgressVersion(book: Book): Timestamp {
  return book.progressUpdatedAt ?? book.updatedAt;
}

/**
 * Merges a book's details, progress and `lastOpenedAt` independently, so that opening or
 * renaming a book on a stale device never moves its page back.
 */
export function mergeBook(stored: Book, incoming: Book): Book {
  const [newer, older] =
    incoming.updatedAt > stored.updatedAt
      ? [incoming, stored]
      : [stored, incoming];
  const lastOpenedAt =
    older.lastOpenedAt > newer.lastOpenedAt
      ? older.lastOpenedAt
      : newer.lastOpenedAt;

  if (getProgressVersion(newer) >= getProgressVersion(older)) {
    return { ...newer, lastOpenedAt };
  }
  return {
    ...newer,
    lastOpenedAt,
    currentPage: older.currentPage,
    currentPercent: older.currentPercent,
    progressUpdatedAt: getProgressVersion(older),
    // A total below a page that was reached is out of date, whatever its timestamp.
    totalPages:
      newer.totalPages < older.currentPage
        ? older.totalPages
        : newer.totalPages,
  };
}
