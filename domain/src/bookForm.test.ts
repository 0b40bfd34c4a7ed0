import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parseBookForm, type BookForm } from './bookForm';
import { createBook } from './books';
import { bookSchema } from './records';
import { BOOK_ID, getTimeAfter } from './testing/fixedRecords';

function parseForm(fields: Partial<BookForm>) {
  return parseBookForm({
    title: 'Middlemarch',
    authors: '',
    totalPages: '300',
    progressInput: { text: '', unit: 'pages' },
    format: 'paperback',
    category: '',
    chapterCount: '',
    chapterTitles: '',
    ...fields,
  });
}

test('a title and a page count are enough', () => {
  assert.deepEqual(parseForm({}).details, {
    fields: {
      title: 'Middlemarch',
      authors: [],
      totalPages: 300,
      format: 'paperback',
      category: '',
    },
    progress: { page: 0, percent: null },
    chapterTitles: [],
  });
});

test('stray spaces, separators and CRLF give the same book as clean input', () => {
  const { details } = parseForm({
    title: '  Good \n Omens ',
    authors: 'Terry  Pratchett ;Neil Gaiman, ',
    totalPages: ' 1,024',
    progressInput: { text: 'p. 40', unit: 'pages' },
    category: ' Fiction ',
    chapterTitles: 'One \r\n\r\nThree\r\n',
  });
  assert.deepEqual(details, {
    fields: {
      title: 'Good Omens',
      authors: ['Terry Pratchett', 'Neil Gaiman'],
      totalPages: 1024,
      format: 'paperback',
      category: 'Fiction',
    },
    progress: { page: 40, percent: null },
    chapterTitles: ['One', '', 'Three'],
  });
});

test('Japanese, full-width and Arabic commas separate authors', () => {
  assert.deepEqual(
    parseForm({ authors: 'A、B，C، D' }).details.fields.authors,
    ['A', 'B', 'C', 'D'],
  );
});

test('chapters beyond the typed titles are untitled', () => {
  assert.deepEqual(
    parseForm({ chapterCount: '３', chapterTitles: 'One' }).details
      .chapterTitles,
    ['One', '', ''],
  );
});

test('a form at every limit gives a record that the server accepts', () => {
  const { details } = parseForm({
    title: '📚'.repeat(500),
    authors: Array(20).fill('𠮷'.repeat(200)).join(','),
    totalPages: '50,000',
    progressInput: { text: '50000', unit: 'pages' },
    category: '📚'.repeat(500),
    chapterCount: '500',
  });
  const book = createBook(
    { id: BOOK_ID, isbn: null, coverUrl: null },
    details,
    getTimeAfter(0),
  );
  assert.deepEqual(bookSchema.parse(book), book);
});

for (const [description, field, value] of [
  ['a blank title', 'title', ' \n'],
  ['a title of 501 characters', 'title', 'a'.repeat(501)],
  ['a list of 21 authors', 'authors', 'a,'.repeat(21)],
  ['an author of 201 characters', 'authors', 'a'.repeat(201)],
  ['a missing total', 'totalPages', ''],
  ['a total of 0', 'totalPages', '0'],
  ['a total of 50,001', 'totalPages', '50001'],
  ['a page beyond the total', 'progressInput', { text: '301', unit: 'pages' }],
  ['a category of 501 characters', 'category', 'a'.repeat(501)],
  ['a count of 501 chapters', 'chapterCount', '501'],
  ['a third title for two chapters', 'chapterTitles', 'a\nb\nc'],
  ['a chapter title of 201 characters', 'chapterTitles', 'a'.repeat(201)],
] as const) {
  test(`${description} is refused with a message on that field alone`, () => {
    const { details, errors } = parseForm({
      chapterCount: '2',
      [field]: value,
    });
    assert.equal(details, null);
    assert.deepEqual(
      Object.keys(errors).filter(key => errors[key]),
      [field],
    );
  });
}
