import { parseArgs } from 'node:util';
import { Pool } from 'pg';
import { z } from 'zod';
import { databaseUrlSchema, parseEnvironment } from '../src/config/environment';
import { runCommand } from '../src/runCommand';
import { readCsvBooks } from '../src/services/books/importer/csvBooks';
import { ImportReport } from '../src/services/books/importer/importReport';
import { readOpenLibraryBooks } from '../src/services/books/importer/openLibrary/openLibraryBooks';
import { replaceCatalog } from '../src/services/books/importer/replaceCatalog';

await runCommand(async () => {
  const { csv: csvPath, 'open-library': dumpDirectory } = parseArgs({
    options: { csv: { type: 'string' }, 'open-library': { type: 'string' } },
  }).values;
  const inputPath = csvPath ?? dumpDirectory;
  if (!inputPath || (csvPath && dumpDirectory)) {
    throw new Error('Pass either --csv FILE or --open-library DIRECTORY');
  }
  const { DATABASE_URL } = parseEnvironment(
    z.object({ DATABASE_URL: databaseUrlSchema }),
  );

  // Not createPool: its timeouts suit requests, not statements that run for minutes.
  const pool = new Pool({ connectionString: DATABASE_URL });
  const report = new ImportReport(console.log);
  try {
    const books = csvPath
      ? readCsvBooks(inputPath, report)
      : readOpenLibraryBooks(pool, inputPath, report);
    const bookCount = await replaceCatalog(pool, books, report);
    console.log(`Imported books: ${bookCount.toLocaleString('en')}`);
  } finally {
    report.formatProblems().forEach(line => console.log(line));
    await pool.end();
  }
});
