import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { beforeEach, describe, it } from 'node:test';
import { promisify } from 'node:util';
import { ImportReport } from '../../backend/src/services/books/importer/importReport';
import { createBook, CSV_HEADER, startCatalogApi } from './catalog/catalogApi';
import { createDumpFiles, TITLE } from './catalog/dumpFixtures';

const ISBN = '9780441172719';
const PREVIOUS_CSV = `${CSV_HEADER}\n1,Dune,Frank Herbert,535,10,,${ISBN}`;
const NEXT_CSV = `${CSV_HEADER}\n1,Emma,Jane Austen,474,10,,`;

const api = await startCatalogApi();
const migratedIndexes = await listIndexes();

async function listIndexes() {
  const { rows } = await api.pool.query(
    "SELECT indexdef FROM pg_indexes WHERE tablename LIKE 'catalog%' ORDER BY indexname",
  );
  return rows;
}

async function assertPreviousCatalogServes() {
  assert.deepEqual(await api.searchTitles('dnue'), ['Dune']);
  assert.deepEqual(await api.searchTitles(ISBN), ['Dune']);
  assert.deepEqual(await api.searchTitles('emma'), []);
}

function runImportCommand(...commandArguments: string[]) {
  return promisify(execFile)(
    process.execPath,
    ['--import=tsx', 'backend/scripts/importCatalog.ts', ...commandArguments],
    { env: { ...process.env, DATABASE_URL: api.databaseUrl } },
  );
}

describe('replaceCatalog', () => {
  beforeEach(() => api.importCsv(PREVIOUS_CSV));

  it('gives the same catalog when it is rerun', async () => {
    assert.deepEqual(await api.importCsv(PREVIOUS_CSV), {
      bookCount: 1,
      problems: [],
    });
    await assertPreviousCatalogServes();
  });

  it('replaces the books of a running server', async () => {
    await api.importCsv(NEXT_CSV);

    assert.deepEqual(await api.searchTitles('emma'), ['Emma']);
    assert.deepEqual(await api.searchTitles('dune'), []);
    assert.deepEqual(await api.searchTitles(ISBN), []);
  });

  it('keeps the indexes that the migration defines', async () => {
    assert.deepEqual(await listIndexes(), migratedIndexes);
  });

  it('serves the previous catalog while it reads the input', async () => {
    async function* generateBooks() {
      yield createBook('Emma');
      await assertPreviousCatalogServes();
    }

    await assert.doesNotReject(api.importBooks(generateBooks()));
  });

  it('keeps the previous catalog if the input fails midway', async () => {
    await assert.rejects(
      api.importCsv(`${NEXT_CSV}\n2,"Ulysses`),
      /Quote Not Closed/,
    );

    await assertPreviousCatalogServes();
  });

  it('keeps the previous catalog if the input has no valid book', async () => {
    await assert.rejects(api.importCsv(CSV_HEADER), /no valid book/);

    await assertPreviousCatalogServes();
  });

  it('keeps the previous catalog if PostgreSQL rejects a row', async () => {
    const book = createBook('Emma', 'Jane Austen', {
      popularityCount: 2 ** 31,
    });

    await assert.rejects(api.importBooks([book]), /out of range/);

    await assertPreviousCatalogServes();
  });

  it('keeps the previous catalog if it fails after building the tables', async () => {
    const report = new ImportReport(message => {
      if (message === 'Building indexes') {
        throw new Error('injected failure');
      }
    });

    await assert.rejects(
      api.importBooks([createBook('Emma')], report),
      /injected failure/,
    );

    await assertPreviousCatalogServes();
  });

  it('rejects a concurrent import', async () => {
    async function* generateBooks() {
      await assert.rejects(api.importCsv(NEXT_CSV), /Another catalog import/);
      yield createBook('Ulysses');
    }

    await api.importBooks(generateBooks());

    assert.deepEqual(await api.searchTitles('ulysses'), ['Ulysses']);
  });

  it('keeps the first of the rows that share an id', async () => {
    assert.deepEqual(await api.importCsv(`${PREVIOUS_CSV}\n1,Emma,,,,,`), {
      bookCount: 1,
      problems: ['Skipped rows, duplicate id: 1 (first: 1)'],
    });
    await assertPreviousCatalogServes();
  });

  it('gives a shared ISBN to the most popular book', async () => {
    await api.importCsv(`${PREVIOUS_CSV}\n2,Dune Messiah,,,11,,${ISBN}`);

    assert.deepEqual(await api.searchTitles(ISBN), ['Dune Messiah']);
  });
});

describe('catalog:import', () => {
  it('prints the book count and the skipped rows of a CSV file', async () => {
    const path = await api.writeCsv(`${NEXT_CSV}\n2,,,,,,`);

    const { stdout } = await runImportCommand('--csv', path);

    assert.match(
      stdout,
      /Imported books: 1\nSkipped rows, no title: 1 \(first: row 3\)/,
    );
  });

  it('loads a directory of Open Library dumps', async () => {
    await runImportCommand(
      '--open-library',
      await api.writeFiles(createDumpFiles()),
    );

    assert.deepEqual(await api.searchTitles('orwell'), [TITLE]);
  });

  it('fails with its usage when it has no input', async () => {
    await assert.rejects(runImportCommand(), {
      code: 1,
      stderr: 'Pass either --csv FILE or --open-library DIRECTORY\n',
    });
  });
});
