import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { startCatalogApi } from './catalog/catalogApi';
import {
  createDumpFiles,
  formatAuthor,
  formatEdition,
  formatReaderEntry,
  formatRedirect,
  formatWork,
  ISBN,
  TITLE,
} from './catalog/dumpFixtures';

const SECOND_ISBN = '9780141036144';

const api = await startCatalogApi();

function importLines(linesByKind: Record<string, string[]>) {
  return api.importDumps(createDumpFiles(linesByKind));
}

async function getBook(isbn = ISBN) {
  return (await api.lookUpIsbn(isbn)).body.book;
}

function importSecondEdition(title: string, language: string) {
  return importLines({
    editions: [
      formatEdition(1, {
        title: TITLE,
        languages: [{ key: '/languages/eng' }],
      }),
      formatEdition(2, {
        title,
        languages: [{ key: `/languages/${language}` }],
        isbn_13: [SECOND_ISBN],
      }),
    ],
  });
}

describe('Open Library editions', () => {
  it("resolves each ISBN with its edition's page count", async () => {
    await importLines({
      editions: [
        formatEdition(1, {
          isbn_10: ['0-451-52493-4 (pbk.)'],
          number_of_pages: 328,
        }),
        formatEdition(2, { isbn_13: [SECOND_ISBN], number_of_pages: 400 }),
      ],
    });

    assert.equal((await getBook(ISBN)).totalPages, 328);
    assert.equal((await getBook(SECOND_ISBN)).totalPages, 400);
  });

  it('gives a search result the page count and ISBN of the median edition', async () => {
    await importLines({
      editions: [
        formatEdition(1, { isbn_13: [SECOND_ISBN], number_of_pages: 900 }),
        formatEdition(2, { number_of_pages: 12 }),
        formatEdition(3, { isbn_13: [ISBN], number_of_pages: 328 }),
      ],
    });

    const [{ totalPages, isbn }] = await api.searchBooks(TITLE);

    assert.deepEqual({ totalPages, isbn }, { totalPages: 328, isbn: ISBN });
  });

  for (const [fields, expectedPageCount] of [
    [{ pagination: '384' }, 384],
    [{ pagination: 'xii, 384 p.' }, 384],
    [{ pagination: '384, [2] p.' }, 384],
    [{ pagination: '3 p. l., 384 p., [8] p. of plates' }, 384],
    [{ pagination: 'p. cm.' }, null],
    [{ pagination: '2 v. : 1 map' }, null],
    [{ number_of_pages: 9_780_451_524_935 }, null],
  ] as const) {
    it(`reads the page count of ${JSON.stringify(fields)} as ${expectedPageCount}`, async () => {
      await importLines({
        editions: [formatEdition(1, { isbn_13: [ISBN], ...fields })],
      });

      assert.equal((await getBook()).totalPages, expectedPageCount);
    });
  }

  it("finds a work by an edition's title", async () => {
    await importSecondEdition('1984', 'eng');

    assert.deepEqual(await api.searchTitles('1984'), [TITLE]);
  });

  it('shows a translation under its own title', async () => {
    await importSecondEdition('Mil novecientos ochenta y cuatro', 'spa');

    assert.equal(
      (await getBook(SECOND_ISBN)).title,
      'Mil novecientos ochenta y cuatro',
    );
  });

  it('does not treat an undetermined language as a translation', async () => {
    await importSecondEdition('1984: A NOVEL.', 'und');

    assert.equal((await getBook(SECOND_ISBN)).title, TITLE);
  });

  it('imports an edition without a work as a book of its own', async () => {
    await importLines({
      editions: [
        formatEdition(1, {
          title: 'Animal Farm',
          works: undefined,
          authors: [{ key: '/authors/OL1A' }],
          isbn_13: [ISBN],
        }),
      ],
    });

    const { title, authors } = await getBook();

    assert.deepEqual(
      { title, authors },
      { title: 'Animal Farm', authors: ['George Orwell'] },
    );
  });

  it('skips the cover id -1', async () => {
    const instance = await api.startInstance({
      coverUrlTemplate: 'https://covers.invalid/{coverId}',
    });
    await importLines({
      editions: [formatEdition(1, { isbn_13: [ISBN], covers: [-1, 42] })],
    });

    const { body } = await instance.request('GET', `/books/isbn/${ISBN}`);

    assert.equal(body.book.coverUrl, 'https://covers.invalid/42');
  });

  it('treats a field of the wrong type as absent', async () => {
    await importLines({
      editions: [
        formatEdition(1, {
          isbn_13: [ISBN],
          title: 1984,
          covers: 'none',
          authors: null,
        }),
      ],
    });

    assert.equal((await getBook()).title, TITLE);
  });
});

describe('Open Library works and authors', () => {
  it('removes NUL from a title and keeps backslashes', async () => {
    await importLines({ works: [formatWork(1, { title: 'Either\\Or\0' })] });

    assert.equal((await getBook()).title, 'Either\\Or');
  });

  it('lists each author once, in order', async () => {
    await importLines({
      authors: ['Neil Gaiman', 'Terry Pratchett', 'NEIL GAIMAN'].map(
        (name, index) => formatAuthor(index + 1, { name }),
      ),
      works: [
        formatWork(1, {
          title: 'Good Omens',
          authors: [
            { type: '/type/author_role' },
            ...[2, 1, 3].map(id => ({ author: { key: `/authors/OL${id}A` } })),
          ],
        }),
      ],
    });

    assert.deepEqual((await getBook()).authors, [
      'Terry Pratchett',
      'Neil Gaiman',
    ]);
  });

  it("finds a work by the Latin spelling of its author's name", async () => {
    await importLines({
      authors: [
        formatAuthor(1, {
          name: '村上春樹',
          alternate_names: ['Haruki Murakami'],
        }),
      ],
      works: [formatWork(1, { title: '1Q84' })],
    });

    assert.deepEqual(await api.searchTitles('murakami'), ['1Q84']);
  });

  it('ranks by reading-log entries and ratings together', async () => {
    await importLines({
      works: [
        formatWork(1, { title: 'Essays I' }),
        formatWork(2, { title: 'Essays II' }),
      ],
      redirects: [formatRedirect('/works/OL3W', '/works/OL2W')],
      'reading-log': [1, 1, 2, 3].map(id =>
        formatReaderEntry(id, 'Want to Read'),
      ),
      ratings: [formatReaderEntry(2, 5)],
    });

    assert.deepEqual(await api.searchTitles('orwell'), [
      'Essays II',
      'Essays I',
    ]);
  });
});

describe('Open Library redirects', () => {
  const redirectedEdition = formatEdition(1, {
    title: '1984',
    works: [{ key: '/works/OL3W' }],
    isbn_13: [ISBN],
  });

  it('follows a chain of work redirects', async () => {
    await importLines({
      editions: [redirectedEdition],
      redirects: [
        formatRedirect('/works/OL3W', '/works/OL2W'),
        formatRedirect('/works/OL2W', '/works/OL1W'),
      ],
    });

    assert.equal((await getBook()).title, TITLE);
  });

  it('follows an author redirect', async () => {
    await importLines({
      authors: [formatAuthor(2, { name: 'Eric Blair' })],
      redirects: [formatRedirect('/authors/OL1A', '/authors/OL2A')],
    });

    assert.deepEqual((await getBook()).authors, ['Eric Blair']);
  });

  for (const [description, location] of [
    ['loop', '/works/OL3W'],
    ['end at a missing work', '/works/OL9W'],
  ]) {
    it(`keeps an edition whose redirects ${description}`, async () => {
      await importLines({
        editions: [redirectedEdition],
        redirects: [
          formatRedirect('/works/OL3W', '/works/OL2W'),
          formatRedirect('/works/OL2W', location),
        ],
      });

      assert.equal((await getBook()).title, '1984');
    });
  }
});
