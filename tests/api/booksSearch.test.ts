import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import fc from 'fast-check';
import { createBook, startCatalogApi } from './catalog/catalogApi';

const api = await startCatalogApi();
await api.importBooks([
  createBook('Dune', 'Frank Herbert', {
    popularityCount: 800,
    pageCount: 535,
    editions: [{ isbn: '9780441172719', pageCount: null, coverId: null }],
  }),
  createBook('Dune Messiah', 'Frank Herbert', { popularityCount: 2_000 }),
  createBook('The Great Gatsby', 'F. Scott Fitzgerald'),
  createBook('The great Gatsby.', 'F. Scott Fitzgerald', {
    popularityCount: 1,
  }),
  createBook('The Hobbit', 'J. R. R. Tolkien', { popularityCount: 9_000 }),
  createBook('To Kill a Mockingbird', 'Harper Lee'),
  createBook('Pride and Prejudice', 'Jane Austen'),
  createBook('Nineteen Eighty-Four', 'George Orwell', {
    alternativeTitles: ['1984'],
  }),
  createBook('The 7 Habits of Highly Effective People', 'Stephen R. Covey'),
  createBook('Sapiens: A Brief History of Humankind', 'Yuval Noah Harari'),
  createBook('Atomic Habits', 'James Clear'),
  createBook("Ender's Game", 'Orson Scott Card'),
  createBook('Catch-22', 'Joseph Heller'),
  createBook('It', 'Stephen King'),
  createBook('Poems', 'Wilfred Owen', { popularityCount: 10 }),
  createBook('Poems', 'Emily Dickinson', { popularityCount: 500 }),
  createBook("Winter's Heart", 'Robert Jordan', { popularityCount: 500 }),
  createBook('The Last Policeman', 'Ben H. Winters'),
  createBook('Alexander the Great', 'Robin Lane Fox'),
  createBook('The Crossover', 'Kwame Alexander', { popularityCount: 500 }),
  createBook('100% Wolf', 'Jayne Lyons'),
  createBook('Les Misérables', 'Victor Hugo'),
  createBook('The Snowman', 'Jo Nesbø'),
  createBook('Мёртвые души', 'Николай Гоголь'),
  createBook('Οδύσσεια', 'Όμηρος'),
  createBook('ノルウェイの森', '村上春樹'),
  createBook('红楼梦', '曹雪芹'),
  createBook('채식주의자', '한강'),
  createBook('أولاد حارتنا', 'نجيب محفوظ'),
  createBook('गोदान', 'प्रेमचंद'),
  ...Array.from({ length: 25 }, (_, index) =>
    createBook(`Naruto ${index + 1}`, 'Masashi Kishimoto'),
  ),
]);

describe('GET /books/search', () => {
  it('returns the fields that prefill a new book', async () => {
    const [book] = await api.searchBooks('Dune');

    assert.deepEqual(book, {
      title: 'Dune',
      authors: ['Frank Herbert'],
      totalPages: 535,
      isbn: '9780441172719',
      coverUrl: null,
    });
  });

  for (const [description, query, expectedTitle] of [
    ['other case and spacing', '  the GREAT   gatsby ', 'The Great Gatsby'],
    ['an unfinished word', 'the great gats', 'The Great Gatsby'],
    ['one letter of the last word', 'dune m', 'Dune Messiah'],
    ['a surname', 'austen', 'Pride and Prejudice'],
    ['a title and a surname', 'hobbit tolkien', 'The Hobbit'],
    ['an author before the title', 'stephen king it', 'It'],
    ['"by" before the author', 'dune by frank herbert', 'Dune'],
    ['joined initials', 'jrr tolkien', 'The Hobbit'],
    ['a missing letter', 'the hobit', 'The Hobbit'],
    ['an extra letter', 'atomic habbits', 'Atomic Habits'],
    ['a wrong first letter', 'the great katsby', 'The Great Gatsby'],
    ['swapped letters', 'pride and prejudcie', 'Pride and Prejudice'],
    ['two typos in a word', 'mokingberd', 'To Kill a Mockingbird'],
    ['a typo in an unfinished word', 'mokingb', 'To Kill a Mockingbird'],
    ['a misspelled author', 'tolkein', 'The Hobbit'],
    ['a missing space', 'atomichabits', 'Atomic Habits'],
    ['a missing space after the article', 'thehobbit', 'The Hobbit'],
    ['an extra space', 'to kill a mocking bird', 'To Kill a Mockingbird'],
    ['a missing accent', 'les miserables', 'Les Misérables'],
    ['a decomposed accent', 'mise\u0301rables', 'Les Misérables'],
    ['"o" for "ø"', 'jo nesbo', 'The Snowman'],
    ['a missing apostrophe', 'enders game', "Ender's Game"],
    ['a curly apostrophe', 'Ender’s Game', "Ender's Game"],
    ['a space for a hyphen', 'catch 22', 'Catch-22'],
    ['an ampersand', 'pride & prejudice', 'Pride and Prejudice'],
    ['a missing article', 'great gatsby', 'The Great Gatsby'],
    ['an extra article', 'the atomic habits', 'Atomic Habits'],
    ['a trailing article', 'Great Gatsby, The', 'The Great Gatsby'],
    ['another word order', 'prejudice and pride', 'Pride and Prejudice'],
    [
      'a number in words',
      'seven habits',
      'The 7 Habits of Highly Effective People',
    ],
    ['a missing subtitle', 'sapiens', 'Sapiens: A Brief History of Humankind'],
    ['an extra subtitle', 'The Hobbit, or There and Back Again', 'The Hobbit'],
    ['an extra word', 'atomic habits paperback', 'Atomic Habits'],
    ['an alternative title', '1984', 'Nineteen Eighty-Four'],
    ['Cyrillic with a typo', 'мертвые душы', 'Мёртвые души'],
    ['Greek without accents', 'ΟΔΥΣΣΕΙΑ', 'Οδύσσεια'],
    ['part of a Japanese title', 'ノルウェイ', 'ノルウェイの森'],
    ['a Japanese author', '村上 春樹', 'ノルウェイの森'],
    ['part of a Chinese title', '红楼', '红楼梦'],
    ['part of a Korean title', '채식', '채식주의자'],
    ['Arabic without a hamza', 'اولاد حارتنا', 'أولاد حارتنا'],
    ['Devanagari', 'गोदान', 'गोदान'],
    ['an ISBN-13', '978-0-441-17271-9', 'Dune'],
    ['an ISBN-10', 'ISBN 0441172717', 'Dune'],
    ['a percent sign', '100%', '100% Wolf'],
    ['underscores', 'atomic_habits', 'Atomic Habits'],
    ['quotes', `"atomic" 'habits`, 'Atomic Habits'],
    ['tsquery operators', '!atomic <-> (habits:* |', 'Atomic Habits'],
    ['a minus sign', 'dune -messiah', 'Dune Messiah'],
    ['a backslash and NUL', 'dune\\\0', 'Dune'],
  ]) {
    it(`puts the right book first given ${description}`, async () => {
      assert.equal((await api.searchTitles(query))[0], expectedTitle);
    });
  }

  for (const [description, query] of [
    ['an empty query', ''],
    ['the LIKE wildcard %', '%'],
    ['the LIKE wildcard _', '____'],
    ['operators alone', '!|():*<->'],
    ['SQL', "'; DROP TABLE catalog_titles; --"],
    ['unknown words', 'xylophone zeppelin'],
    ['a number one digit from a title', '1985'],
    ['an unknown ISBN', '9780306406157'],
  ]) {
    it(`finds nothing for ${description}`, async () => {
      assert.deepEqual(await api.searchTitles(query), []);
    });
  }

  it('ranks a whole title above a longer, more popular one', async () => {
    assert.deepEqual(await api.searchTitles('dune'), ['Dune', 'Dune Messiah']);
  });

  it('ranks books with the same title by popularity', async () => {
    const books = await api.searchBooks('poems');

    assert.deepEqual(
      books.flatMap(({ authors }) => authors),
      ['Emily Dickinson', 'Wilfred Owen'],
    );
  });

  it('does not treat a surname and a middle initial as a full name', async () => {
    assert.equal((await api.searchTitles("winter's h"))[0], "Winter's Heart");
  });

  it('ranks the start of a title above a surname and an article', async () => {
    assert.equal(
      (await api.searchTitles('alexander the'))[0],
      'Alexander the Great',
    );
  });

  it('lists duplicate records of a book once', async () => {
    assert.deepEqual(await api.searchTitles('gatsby'), ['The Great Gatsby']);
  });

  it('lists a book with several titles once', async () => {
    assert.deepEqual(await api.searchTitles('orwell'), [
      'Nineteen Eighty-Four',
    ]);
  });

  it('returns at most 20 books', async () => {
    assert.equal((await api.searchTitles('naruto')).length, 20);
  });

  it('answers any text of up to 200 characters', async () => {
    const queries = fc.oneof(
      fc.string({ unit: 'binary', maxLength: 200, size: 'max' }),
      fc.string({ unit: 'grapheme', maxLength: 10 }),
      fc.string({ unit: fc.constantFrom(...`&|!():*'"\\ a1`, 'the', 'dune') }),
    );

    await fc.assert(
      fc.asyncProperty(queries, query =>
        assert.doesNotReject(api.searchBooks(query)),
      ),
      {
        seed: 1,
        numRuns: 300,
        examples: [['a'.repeat(200)], ['a '.repeat(100)]],
      },
    );
  });

  for (const [description, queryString] of [
    ['a missing q', ''],
    ['a repeated q', 'q=dune&q=it'],
    ['a q of 201 characters', `q=${'a'.repeat(201)}`],
  ]) {
    it(`rejects ${description}`, async () => {
      const { status, body } = await api.request(
        'GET',
        `/books/search?${queryString}`,
      );

      assert.equal(status, 400);
      assert.match(body.error.message, /\bq\b/);
    });
  }
});
