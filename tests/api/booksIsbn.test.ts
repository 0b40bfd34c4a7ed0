import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { createBook, startCatalogApi } from './catalog/catalogApi';

const api = await startCatalogApi({
  coverUrlTemplate: 'https://covers.invalid/{coverId}.jpg',
});
await api.importBooks([
  createBook('Dune', 'Frank Herbert', {
    pageCount: 500,
    coverId: 'book',
    editions: [
      { isbn: '9780441172719', pageCount: 535, coverId: 'edition' },
      ...[
        '9780804429573',
        '9780141439587',
        '9780306406140',
        '9791091146135',
      ].map(isbn => ({ isbn, pageCount: null, coverId: null })),
    ],
  }),
]);

describe('GET /books/isbn/:isbn', () => {
  it("returns the edition's own page count and cover", async () => {
    const { body } = await api.lookUpIsbn('9780441172719');

    assert.deepEqual(body.book, {
      title: 'Dune',
      authors: ['Frank Herbert'],
      totalPages: 535,
      isbn: '9780441172719',
      coverUrl: 'https://covers.invalid/edition.jpg',
    });
  });

  it("falls back to the book's page count and cover", async () => {
    const { body } = await api.lookUpIsbn('9780804429573');

    assert.equal(body.book.totalPages, 500);
    assert.equal(body.book.coverUrl, 'https://covers.invalid/book.jpg');
  });

  it('returns no cover URL without a template', async () => {
    const instance = await api.startInstance({ coverUrlTemplate: null });

    const { body } = await instance.request('GET', '/books/isbn/9780441172719');

    assert.equal(body.book.coverUrl, null);
  });

  for (const [description, text, expectedIsbn] of [
    ['an ISBN-10', '0441172717', '9780441172719'],
    ['hyphens', '978-0-441-17271-9', '9780441172719'],
    ['spaces', ' 0 441 17271 7 ', '9780441172719'],
    ['an "ISBN" prefix', 'ISBN-13: 978-0441172719', '9780441172719'],
    ['the check digit X', '080442957X', '9780804429573'],
    ['the check digit x', '080442957x', '9780804429573'],
    ['the ISBN-10 check digit 0', '0141439580', '9780141439587'],
    ['the ISBN-13 check digit 0', '9780306406140', '9780306406140'],
    ['the 979 prefix', '979-10-91146-13-5', '9791091146135'],
  ]) {
    it(`accepts ${description}`, async () => {
      const { body } = await api.lookUpIsbn(text);

      assert.equal(body.book.isbn, expectedIsbn);
    });
  }

  for (const [description, text, expectedStatus] of [
    ['an unknown ISBN', '9780306406157', 404],
    ['a wrong check digit', '9780441172710', 400],
    ['a barcode that is not an ISBN', '4006381333931', 400],
    ['a title', 'Dune', 400],
  ] as const) {
    it(`answers ${description} with ${expectedStatus}`, async () => {
      assert.equal((await api.lookUpIsbn(text)).status, expectedStatus);
    });
  }
});
