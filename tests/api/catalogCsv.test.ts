import assert from 'node:assert/strict';
import { Readable } from 'node:stream';
import { describe, it } from 'node:test';
import { MAX_TITLE_LENGTH } from '@reading-focus/domain/limits';
import { readCsvBooks } from '../../backend/src/services/books/importer/csvBooks';
import { ImportReport } from '../../backend/src/services/books/importer/importReport';
import { CSV_HEADER, startCatalogApi } from './catalog/catalogApi';

const ROW =
  '1,Les Misérables,Victor Hugo|Lee Fahnestock,1463,13600,12721865,0441172717';
const CLEAN_CSV = `${CSV_HEADER}\n${ROW}\n`;
const EXPECTED_BOOK = {
  sourceId: '1',
  title: 'Les Misérables',
  alternativeTitles: [],
  authors: ['Victor Hugo', 'Lee Fahnestock'],
  authorAliases: [],
  pageCount: 1463,
  popularityCount: 13_600,
  coverId: '12721865',
  editions: [{ isbn: '9780441172719', pageCount: null, coverId: null }],
};

const api = await startCatalogApi();

async function readCsv(content: string | Buffer) {
  const report = new ImportReport();
  const path = await api.writeCsv(content);
  const books = await Readable.from(readCsvBooks(path, report)).toArray();
  return { books, problems: report.formatProblems() };
}

describe('CSV import', () => {
  for (const [description, content] of [
    ['a clean file', CLEAN_CSV],
    ['a byte order mark', `\uFEFF${CLEAN_CSV}`],
    ['CRLF line endings', CLEAN_CSV.replaceAll('\n', '\r\n')],
    ['CR line endings', CLEAN_CSV.replaceAll('\n', '\r')],
    ['no final line ending', CLEAN_CSV.trimEnd()],
    ['semicolons', CLEAN_CSV.replaceAll(',', ';')],
    ['tabs and an empty first column', CLEAN_CSV.replace(/,|^(?=.)/gm, '\t')],
    ['a "sep=" line', `sep=;\n${CLEAN_CSV.replaceAll(',', ';')}`],
    ['an upper-case header', `${CSV_HEADER.toUpperCase()}\n${ROW}`],
    ['spaces in column names', CLEAN_CSV.replaceAll('_', ' ')],
    ['a caption above the header', `Our books,,,\n\n${CLEAN_CSV}`],
    ['a caption of two lines', `"Our\nbooks",,,\n${CLEAN_CSV}`],
    ['empty rows', `${CSV_HEADER}\n\n,,,,,,\n${ROW}\n  \n`],
    ['empty trailing columns', CLEAN_CSV.replaceAll('\n', ',,\n')],
    ['an unknown column', `shelf,${CSV_HEADER}\nB2,${ROW}`],
    ['reordered columns', CLEAN_CSV.replace(/^(\w+),(.+)$/gm, '$2,$1')],
    ['padded, quoted fields', CLEAN_CSV.replace(/[^,\n]+/g, ' "$&" ')],
    ['decomposed accents', CLEAN_CSV.normalize('NFD')],
    [
      'thousands separators',
      CLEAN_CSV.replace('1463,13600,12721865', '"1,463",13.600,12 721 865'),
    ],
    ['zero decimals', CLEAN_CSV.replace(/\d{4,}/g, '$&.0')],
    ['exact scientific notation', CLEAN_CSV.replace('1463', '1.463E+03')],
    ['full-width digits', CLEAN_CSV.replace('1463', '１４６３')],
    ['an ISBN-10 without its leading zero', CLEAN_CSV.replace(',044', ',44')],
  ]) {
    it(`reads ${description}`, async () => {
      assert.deepEqual(await readCsv(content), {
        books: [EXPECTED_BOOK],
        problems: [],
      });
    });
  }

  for (const [description, row, reason] of [
    ['without a title', '2,,Nobody,,,,', 'no title'],
    ['without an id', ',Emma,Jane Austen,,,,', 'no id'],
    ['that repeats the header', CSV_HEADER, 'repeated header'],
    [
      'with an unquoted comma',
      '2,I, Robot,Isaac Asimov,272,9,,0553294385',
      'more fields than the header',
    ],
    [
      'with an unquoted comma and an empty last field',
      '2,I, Robot,Isaac Asimov,272,9,,',
      'more fields than the header',
    ],
  ]) {
    it(`skips and reports rows ${description}`, async () => {
      assert.deepEqual(await readCsv(`${CLEAN_CSV}${row}\n${row}`), {
        books: [EXPECTED_BOOK],
        problems: [`Skipped rows, ${reason}: 2 (first: row 3)`],
      });
    });
  }

  for (const [validText, invalidText, expectedFields, reason] of [
    ['1463', 'n/a', { pageCount: null }, 'invalid page_count'],
    ['1463', '0', { pageCount: null }, 'invalid page_count'],
    ['1463', '1.46E+03', { pageCount: null }, 'invalid page_count'],
    [
      '13600',
      '99999999999',
      { popularityCount: 0 },
      'invalid popularity_count',
    ],
    ['12721865', '-1', { coverId: null }, 'invalid cover_id'],
    ['0441172717', '0441172718', { editions: [] }, 'invalid ISBN'],
    [
      '0441172717',
      '9.78044E+12',
      { editions: [] },
      'ISBN rounded by a spreadsheet; format the column as text',
    ],
  ] as const) {
    it(`keeps the row and reports "${invalidText}" as ${reason}`, async () => {
      assert.deepEqual(
        await readCsv(CLEAN_CSV.replace(validText, invalidText)),
        {
          books: [{ ...EXPECTED_BOOK, ...expectedFields }],
          problems: [`Ignored values, ${reason}: 1 (first: row 2)`],
        },
      );
    });
  }

  for (const [description, content, expectedMessage] of [
    ['an empty file', '', /has no header row/],
    [
      'a missing column',
      CLEAN_CSV.replace('authors,', ''),
      /lacks the columns authors/,
    ],
    [
      'a repeated column',
      `title,${CLEAN_CSV}`,
      /has the column title more than once/,
    ],
    ['an encoding other than UTF-8', Buffer.from(CLEAN_CSV, 'latin1'), /utf-8/],
    [
      'an unclosed quote',
      `${CLEAN_CSV}2,"Emma,,,,,\n3,"I, Robot",,,,,`,
      /Quote.* at line 4/,
    ],
  ] as const) {
    it(`rejects ${description}`, async () => {
      await assert.rejects(readCsv(content), expectedMessage);
    });
  }

  it('stores quotes, backslashes and SQL as text', async () => {
    await api.importCsv(
      `${CSV_HEADER}\n1,"Bobby ""Tables"", \\N'); --","O'Neil {\\}",,,,`,
    );

    const [book] = await api.searchBooks('bobby tables');

    assert.equal(book.title, `Bobby "Tables", \\N'); --`);
    assert.deepEqual(book.authors, ["O'Neil {\\}"]);
  });

  it('makes alternative titles searchable', async () => {
    await api.importCsv(
      `${CSV_HEADER},alternative_titles\n${ROW},Die Elenden|The Wretched`,
    );

    assert.deepEqual(await api.searchTitles('the wretched'), [
      'Les Misérables',
    ]);
  });

  it('cuts an oversized title to the length that the app accepts', async () => {
    await api.importCsv(
      CLEAN_CSV.replace('Les Misérables', 'x'.repeat(10_000)),
    );

    const { body } = await api.lookUpIsbn('9780441172719');

    assert.equal(body.book.title, 'x'.repeat(MAX_TITLE_LENGTH));
  });
});
