import type { Pool } from 'pg';
import type { CopyRow } from './copyRows';
import {
  buildIndexes,
  buildTables,
  commitTables,
  deleteDuplicateBooks,
  stageTitles,
  tryLockImport,
  vacuumTables,
} from './import.repository';
import { beginImportTransaction } from './importConnection';
import type { ImportedBook } from './importedBook';
import type { ImportReport } from './importReport';
import { createStagedRows } from './stagedRows';

/**
 * Replaces the catalog with `books` in one transaction and returns their count.
 * The previous catalog serves until the commit, and stays if anything fails.
 */
export async function replaceCatalog(
  pool: Pool,
  books: AsyncIterable<ImportedBook> | Iterable<ImportedBook>,
  report: ImportReport,
): Promise<number> {
  let bookCount = 0;
  async function* generateRows(): AsyncGenerator<CopyRow> {
    let nextId = 1;
    for await (const book of books) {
      for (const row of createStagedRows(book, nextId)) {
        nextId += 1;
        yield row;
      }
      bookCount += 1;
      report.logRowCount('Books read', bookCount);
    }
  }

  const client = await beginImportTransaction(pool);
  try {
    if (!(await tryLockImport(client))) {
      throw new Error('Another catalog import is running on this database');
    }
    await stageTitles(client, generateRows());
    if (bookCount === 0) {
      throw new Error('The input contains no valid book');
    }
    const duplicates = await deleteDuplicateBooks(client);
    if (duplicates) {
      report.skipRow(
        'duplicate id',
        duplicates.firstSourceId,
        duplicates.count,
      );
      bookCount -= duplicates.count;
    }
    report.logProgress('Building tables');
    await buildTables(client);
    report.logProgress('Building indexes');
    await buildIndexes(client);
    await commitTables(client);
    await vacuumTables(client);
    return bookCount;
  } finally {
    client.release(true);
  }
}
