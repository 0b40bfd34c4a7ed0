import { MAX_AUTHOR_COUNT } from '@reading-focus/domain/limits';
import { createIndexTerms, createTitleKey, splitWords } from '../search/words';
import type { CopyRow } from './copyRows';
import type { ImportedBook } from './importedBook';

const MAX_TITLES_PER_BOOK = 30;

/** JSON and PostgreSQL write these elements alike. Missing elements read as NULL. */
function formatArray(values: (string | number | null)[]): string | null {
  return values.some(value => value !== null)
    ? `{${JSON.stringify(values).slice(1, -1)}}`
    : null;
}

/** Returns one `staged_titles` row for each distinct title of `book`, with ids from `bookId` up. */
export function createStagedRows(
  book: ImportedBook,
  bookId: number,
): CopyRow[] {
  const authors = book.authors.slice(0, MAX_AUTHOR_COUNT);
  const authorWordLists = [...authors, ...book.authorAliases].map(splitWords);
  const rowsByKey = new Map<string, CopyRow>();

  for (const title of [book.title, ...book.alternativeTitles]) {
    const words = splitWords(title);
    const titleKey = createTitleKey(words);
    if (rowsByKey.has(titleKey) || rowsByKey.size === MAX_TITLES_PER_BOOK) {
      continue;
    }
    const isAlternative = rowsByKey.size > 0;
    const editions = isAlternative ? [] : book.editions;
    rowsByKey.set(titleKey, [
      bookId + rowsByKey.size,
      bookId,
      book.sourceId,
      book.popularityCount,
      book.pageCount,
      book.editions[0]?.isbn ?? null,
      book.coverId,
      book.title,
      JSON.stringify(authors),
      isAlternative ? title : null,
      JSON.stringify(book.authorAliases),
      titleKey,
      createIndexTerms([words, ...authorWordLists]),
      formatArray(editions.map(edition => edition.isbn)),
      formatArray(editions.map(edition => edition.pageCount)),
      formatArray(editions.map(edition => edition.coverId)),
    ]);
  }
  return [...rowsByKey.values()];
}
