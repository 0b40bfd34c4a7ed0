import { expect, test } from './support/fixtures';
import {
  addBook,
  addNote,
  completeSession,
  enterAsGuest,
  fillNewBook,
  leaveSummary,
  NOTE,
  openBook,
  swipeLeft,
} from './support/flows';

test.beforeEach(({ phone }) => enterAsGuest(phone));

test('a scanned barcode is looked up once', async ({ phone }) => {
  const requestUrls: string[] = [];
  phone.page.on('request', request => requestUrls.push(request.url()));
  await phone.tapButtons('Add your first book', 'Scan', 'Show Dune');

  await expect(phone.getField('Title')).toHaveValue('Dune');
  expect(requestUrls.filter(url => url.includes('/isbn/'))).toHaveLength(1);
});

test('an unknown barcode returns to the typed search', async ({ phone }) => {
  await phone.tapButtons('Add your first book');
  await phone.fillFields({ 'Title, author or ISBN': 'emma' });
  await phone.tapButtons('Scan', 'Show an unknown book');

  await expect(phone.getText(/isn't in our catalog/)).toBeVisible();
  await expect(phone.getField('Title, author or ISBN')).toHaveValue('emma');
});

test('an unreachable catalog offers manual entry with the typed title', async ({
  phone,
}) => {
  await phone.tapButtons('Add your first book');
  await phone.page.context().setOffline(true);
  await phone.fillFields({ 'Title, author or ISBN': 'Stoner' });
  await expect(phone.getText('Offline — add manually')).toBeVisible();
  await phone.tapButtons('Add manually');

  await expect(phone.getField('Title')).toHaveValue('Stoner');
});

test('a book that is already in the library offers to open it', async ({
  phone,
}) => {
  await addBook(phone, { 'Current page': '75' });
  await fillNewBook(phone, { Title: ' dune ' });
  await phone.tapButtons(/^Already in your library/);

  await expect(phone.getText('Page 75 / 300')).toBeVisible();
});

test('leaving a changed form asks before discarding it', async ({ phone }) => {
  await fillNewBook(phone);
  await phone.tapButtons('Back', 'Keep editing');

  await expect(phone.getField('Title')).toHaveValue('Dune');
});

test('categories that differ in case and spacing are one group', async ({
  phone,
}) => {
  await addBook(phone, { Category: 'Fiction' });
  await addBook(phone, { Title: 'Emma', Category: ' fiction' });
  await phone.tapTab('Library');

  await expect(phone.getText('Fiction · 2')).toBeVisible();
});

test('a swipe archives a book', async ({ phone }) => {
  await addBook(phone);
  await phone.tapTab('Library');
  await swipeLeft(phone.getButton(/^Dune/));
  await phone.tapButtons('Archive');
  await phone.tapTab('Archived');

  await expect(phone.getButton(/^Dune/)).toBeVisible();
});

test('Home resumes the last opened book', async ({ phone }) => {
  await addBook(phone);
  await addBook(phone, { Title: 'Emma' });
  await openBook(phone, 'Dune');
  await phone.tapButtons('Back');
  await phone.tapTab('Home');

  await expect(phone.getButton(/^Dune/)).toBeVisible();
});

test('a deleted book keeps its sessions in History', async ({ phone }) => {
  await addBook(phone);
  await completeSession(phone);
  await leaveSummary(phone);
  await openBook(phone, 'Dune');
  await phone.tapButtons('Edit book', 'Delete', 'Delete book');
  await phone.tapTab('History');

  await expect(phone.getButton(/^Deleted book 10 min/)).toBeVisible();
});

test('removing a chapter asks first and keeps its note', async ({ phone }) => {
  await addBook(phone, { 'Chapter count': '2' });
  await openBook(phone, 'Dune');
  await phone.tapButtons('Add note', /^Chapter/);
  await phone.getControl('radio', 'Chapter 2').click();
  await phone.fillFields({ 'Your note': NOTE });
  await phone.tapButtons('Save note', 'Edit book');
  await phone.fillFields({ 'Chapter count': '1' });
  await phone.tapButtons('Save changes', 'Save anyway');

  await expect(phone.getButton(`${NOTE} Today · Note`)).toBeVisible();
});

test('an edited note shows in its list', async ({ phone }) => {
  await addBook(phone);
  await openBook(phone, 'Dune');
  await addNote(phone, 'Note', 'First thought');
  await phone.tapButtons(/^First thought/);
  await phone.fillFields({ 'Your note': 'Second thought' });
  await phone.tapButtons('Save note');

  await expect(phone.getButton(/thought/)).toHaveText([/^Second thought/]);
});

test('a deleted note leaves its list', async ({ phone }) => {
  await addBook(phone);
  await openBook(phone, 'Dune');
  await addNote(phone, 'Note', 'First thought');
  await phone.tapButtons(/^First thought/, 'Delete', 'Delete note');

  await expect(phone.getText(/^No notes yet/)).toBeVisible();
});

test('a finished book can be read again from the start', async ({ phone }) => {
  await addBook(phone, { 'Current page': '300' });
  await openBook(phone, 'Dune');
  await phone.tapButtons(/Mark finished$/, 'Read again', 'Start over');

  await expect(phone.getText('Page 0 / 300')).toBeVisible();
});

test('an e-book remembers percent progress as it was typed', async ({
  phone,
}) => {
  await fillNewBook(phone, { 'Total pages': '48' });
  await phone.getControl('radio', 'E-book').click();
  await phone.tapButtons('Save book', 'Update progress');
  await phone.getControl('radio', 'Percent').click();
  await phone.fillFields({ 'Percent reached': '36' });
  await phone.tapButtons('Save progress', 'Update progress');

  await expect(phone.getField('Percent reached')).toHaveValue('36');
});
