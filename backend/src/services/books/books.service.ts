import type { CatalogBook } from '@reading-focus/domain/api/books';
import { parseIsbn } from '@reading-focus/domain/isbn';
import type { AppDependencies } from '../../dependencies';
import { findEdition, type BookRow } from './books.repository';
import { searchTitles } from './search/searchTitles';

const MAX_RESULT_COUNT = 20;

export type BooksDependencies = Pick<
  AppDependencies,
  'pool' | 'coverUrlTemplate'
>;

function createCatalogBook(
  { title, authors, pageCount, isbn, coverId }: BookRow,
  coverUrlTemplate: string | null,
): CatalogBook {
  const coverUrl =
    coverUrlTemplate && coverId
      ? coverUrlTemplate.replaceAll('{coverId}', encodeURIComponent(coverId))
      : null;
  return { title, authors, totalPages: pageCount, isbn, coverUrl };
}

/** `isbn` is an ISBN-13 from `parseIsbn`. */
export async function findBookByIsbn(
  { pool, coverUrlTemplate }: BooksDependencies,
  isbn: string,
): Promise<CatalogBook | null> {
  const edition = await findEdition(pool, isbn);
  return edition && createCatalogBook(edition, coverUrlTemplate);
}

/** `query` is a title, an author, both, or an ISBN. */
export async function searchBooks(
  dependencies: BooksDependencies,
  query: string,
): Promise<CatalogBook[]> {
  const isbn = parseIsbn(query);
  if (isbn) {
    const book = await findBookByIsbn(dependencies, isbn);
    return book ? [book] : [];
  }
  const rows = await searchTitles(dependencies.pool, query);
  return rows
    .slice(0, MAX_RESULT_COUNT)
    .map(row => createCatalogBook(row, dependencies.coverUrlTemplate));
}
