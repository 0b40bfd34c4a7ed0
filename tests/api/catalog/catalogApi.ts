import assert from 'node:assert/strict';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after } from 'node:test';
import { searchResponseSchema } from '@reading-focus/domain/api/books';
import type { AppDependencies } from '../../../backend/src/dependencies';
import { readCsvBooks } from '../../../backend/src/services/books/importer/csvBooks';
import type { ImportedBook } from '../../../backend/src/services/books/importer/importedBook';
import { ImportReport } from '../../../backend/src/services/books/importer/importReport';
import { readOpenLibraryBooks } from '../../../backend/src/services/books/importer/openLibrary/openLibraryBooks';
import { replaceCatalog } from '../../../backend/src/services/books/importer/replaceCatalog';
import { startTestApi } from '../support/testApi';

type Files = Record<string, string | Buffer>;

export const CSV_HEADER =
  'id,title,authors,page_count,popularity_count,cover_id,isbns';

export function createBook(
  title: string,
  author = 'Anonymous',
  fields: Partial<ImportedBook> = {},
): ImportedBook {
  return {
    sourceId: `${title}/${author}`,
    title,
    alternativeTitles: [],
    authors: [author],
    authorAliases: [],
    pageCount: null,
    popularityCount: 100,
    coverId: null,
    editions: [],
    ...fields,
  };
}

/** Starts the API with an empty catalog. Call it at the top level of a test file. */
export async function startCatalogApi(overrides?: Partial<AppDependencies>) {
  const api = await startTestApi(overrides);
  const parentDirectory = await mkdtemp(join(tmpdir(), 'catalog-test-'));
  after(() => rm(parentDirectory, { recursive: true }));

  /** Returns the new directory that holds `files`. */
  async function writeFiles(files: Files) {
    const directory = await mkdtemp(join(parentDirectory, 'input-'));
    for (const [fileName, content] of Object.entries(files)) {
      await writeFile(join(directory, fileName), content);
    }
    return directory;
  }

  async function writeCsv(content: string | Buffer) {
    return join(await writeFiles({ 'books.csv': content }), 'books.csv');
  }

  async function importBooks(
    books: AsyncIterable<ImportedBook> | Iterable<ImportedBook>,
    report = new ImportReport(),
  ) {
    const bookCount = await replaceCatalog(api.pool, books, report);
    return { bookCount, problems: report.formatProblems() };
  }

  async function searchBooks(query: string) {
    const { status, body } = await api.request(
      'GET',
      `/books/search?${new URLSearchParams({ q: query })}`,
    );
    assert.equal(status, 200, body.error?.message);
    return searchResponseSchema.parse(body).books;
  }

  return {
    ...api,
    writeFiles,
    writeCsv,
    importBooks,
    async importCsv(content: string | Buffer) {
      const report = new ImportReport();
      return importBooks(readCsvBooks(await writeCsv(content), report), report);
    },
    async importDumps(files: Files) {
      const report = new ImportReport();
      const directory = await writeFiles(files);
      return importBooks(
        readOpenLibraryBooks(api.pool, directory, report),
        report,
      );
    },
    searchBooks,
    searchTitles: async (query: string) =>
      (await searchBooks(query)).map(({ title }) => title),
    lookUpIsbn: (isbn: string) =>
      api.request('GET', `/books/isbn/${encodeURIComponent(isbn)}`),
  };
}
