import assert from 'node:assert/strict';
import { Readable } from 'node:stream';
import { beforeEach, describe, it } from 'node:test';
import { readCsvBooks } from '../../backend/src/services/books/importer/csvBooks';
import { ImportReport } from '../../backend/src/services/books/importer/importReport';
import { SEED_CSV_PATH, seedCatalog } from '../../dev/api/catalog/seedCatalog';
import { createBook, startCatalogApi } from './catalog/catalogApi';

const report = new ImportReport();
const books = await Readable.from(
  readCsvBooks(SEED_CSV_PATH, report),
).toArray();
const api = await startCatalogApi();

describe('seedCatalog', () => {
  beforeEach(() => api.pool.query('TRUNCATE catalog_titles'));

  it('has no wrong ISBN check digit or other invalid value', () => {
    assert.ok(books.flatMap(({ editions }) => editions).length >= 300);
    assert.deepEqual(report.formatProblems(), []);
  });

  it('makes each book the first result for its title', async () => {
    await seedCatalog(api.pool);

    for (const { title } of books) {
      assert.equal((await api.searchTitles(title))[0], title);
    }
  });

  it('resolves each ISBN to its own book', async () => {
    await seedCatalog(api.pool);

    for (const { title, editions } of books) {
      for (const { isbn } of editions) {
        assert.deepEqual(await api.searchTitles(isbn), [title]);
      }
    }
  });

  it('leaves an imported catalog unchanged', async () => {
    await api.importBooks([createBook('Kukum')]);

    await seedCatalog(api.pool);

    assert.deepEqual(await api.searchTitles('kukum'), ['Kukum']);
  });
});
