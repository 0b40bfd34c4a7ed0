import { join } from 'node:path';
import type { Pool } from 'pg';
import { readCsvBooks } from '../../../backend/src/services/books/importer/csvBooks';
import { ImportReport } from '../../../backend/src/services/books/importer/importReport';
import { replaceCatalog } from '../../../backend/src/services/books/importer/replaceCatalog';

export const SEED_CSV_PATH = join(import.meta.dirname, 'books.csv');

/** Loads about 300 well-known books, unless the catalog already has any. */
export async function seedCatalog(pool: Pool): Promise<void> {
  const { rowCount } = await pool.query('SELECT FROM catalog_titles LIMIT 1');
  if (rowCount === 0) {
    const report = new ImportReport();
    await replaceCatalog(pool, readCsvBooks(SEED_CSV_PATH, report), report);
  }
}
