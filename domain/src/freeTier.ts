import { FREE_BOOK_COUNT } from './limits';
import type { Book } from './records';

/** The books that count toward the free limit: finished ones do, archived ones do not. */
export function listUnarchivedBooks(books: Iterable<Book>): Book[] {
  return [...books].filter(book => book.status !== 'archived');
}

/** Whether the user may add or unarchive one more book. */
export function canAddBook(
  books: Iterable<Book>,
  { isPremium }: { isPremium: boolean },
): boolean {
  return isPremium || listUnarchivedBooks(books).length < FREE_BOOK_COUNT;
}
