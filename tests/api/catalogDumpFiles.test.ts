import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { startCatalogApi } from './catalog/catalogApi';
import {
  createDumpFiles,
  DEFAULT_DUMPS,
  formatAuthor,
  formatEdition,
  formatReaderEntry,
  formatWork,
  ISBN,
  TITLE,
} from './catalog/dumpFixtures';

const EDITIONS_FILE_NAME = 'ol_dump_editions_latest.txt.gz';
const { [EDITIONS_FILE_NAME]: editionsFile, ...otherFiles } = createDumpFiles();
const [editionLine] = DEFAULT_DUMPS.editions;

const api = await startCatalogApi();

describe('Open Library dump files', () => {
  for (const [description, files] of [
    ['gzipped dumps', createDumpFiles()],
    [
      'an uncompressed, dated dump',
      { ...otherFiles, 'ol_dump_editions_2030-01-31.txt': editionLine },
    ],
    [
      'a byte order mark, CRLF and empty lines',
      createDumpFiles({ editions: [`\uFEFF${editionLine}\r`, '\r'] }),
    ],
  ] as const) {
    it(`imports ${description}`, async () => {
      assert.deepEqual(await api.importDumps(files), {
        bookCount: 1,
        problems: [],
      });
      assert.deepEqual(await api.searchBooks(TITLE), [
        {
          title: TITLE,
          authors: ['George Orwell'],
          totalPages: 328,
          isbn: ISBN,
          coverUrl: null,
        },
      ]);
    });
  }

  it('reports skipped lines and ignored values by reason', async () => {
    const { problems } = await api.importDumps(
      createDumpFiles({
        authors: [...DEFAULT_DUMPS.authors, formatAuthor(2, {})],
        works: [...DEFAULT_DUMPS.works, formatWork(2, {})],
        editions: [
          formatEdition(1, { isbn_10: ['0451524935'], number_of_pages: -3 }),
          editionLine.slice(0, -1),
          'not a record',
        ],
      }),
    );

    assert.deepEqual(problems, [
      'Skipped rows, author without a name: 1 (first: authors line 2)',
      'Skipped rows, malformed line: 2 (first: editions line 2)',
      'Skipped rows, no title: 1 (first: OL2W)',
      'Ignored values, invalid number_of_pages: 1 (first: OL1M)',
      'Ignored values, invalid ISBN: 1 (first: OL1M)',
    ]);
  });

  for (const [description, files, expectedMessage] of [
    ['a missing editions dump', otherFiles, /has no ol_dump_editions/],
    [
      'two dumps of one kind',
      {
        ...createDumpFiles(),
        'ol_dump_editions_2030-01-31.txt.gz': editionsFile,
      },
      /more than one editions dump/,
    ],
    [
      'a truncated download',
      { ...otherFiles, [EDITIONS_FILE_NAME]: editionsFile.subarray(0, -20) },
      /editions_latest.txt.gz: unexpected end of file/,
    ],
    [
      'an empty dump',
      createDumpFiles({ editions: [] }),
      /editions_latest.txt.gz is empty/,
    ],
    [
      'a dump of another kind',
      createDumpFiles({ authors: DEFAULT_DUMPS.works }),
      /is not .* authors dump/,
    ],
    [
      'a comma-separated dump',
      createDumpFiles({ redirects: ['/type/redirect,/works/OL2W,1'] }),
      /is not a tab-separated/,
    ],
    [
      'CR line endings',
      createDumpFiles({
        ratings: [`${formatReaderEntry(1, 5)}\r${formatReaderEntry(1, 4)}`],
      }),
      /is not .* ratings dump/,
    ],
  ] as const) {
    it(`rejects ${description}`, async () => {
      await assert.rejects(api.importDumps(files), expectedMessage);
    });
  }
});
