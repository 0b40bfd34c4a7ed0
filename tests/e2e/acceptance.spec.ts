import { expect, test } from './support/fixtures';
import {
  addBook,
  completeSession,
  endEarly,
  enterAsGuest,
  enterWithBook,
  fillCheckIn,
  fillNewBook,
  leaveSummary,
  lockOneApp,
  NOTE,
  openBook,
  startSession,
} from './support/flows';

test('1. an empty app asks for a first book and shows no streak', async ({
  phone,
}) => {
  await enterAsGuest(phone);

  await expect(phone.getButton('Add your first book')).toBeVisible();
  await expect(phone.getButton(/streak/)).toHaveCount(0);
});

test('2. a book found by search appears in the Library at 0%', async ({
  phone,
}) => {
  await enterAsGuest(phone);
  await phone.tapButtons('Add your first book');
  await phone.fillFields({ 'Title, author or ISBN': 'pride and prejudice' });
  await phone.tapButtons(/^Pride and Prejudice/);
  await phone.fillFields({ 'Total pages': '300' });
  await phone.tapButtons('Save book');
  await phone.getButton('Edit book').waitFor();
  await phone.tapButtons('Back');
  await phone.tapTab('Library');

  await expect(
    phone.getButton(/^Pride and Prejudice.*Page 0 \/ 300 0%$/),
  ).toBeVisible();
});

test('3. Scan without camera permission explains why, and search still works', async ({
  phone,
}) => {
  await enterAsGuest(phone);
  await phone.setDevice({ 'Camera permission': 'denied' });
  await phone.tapButtons('Add your first book', 'Scan');
  await phone.fillFields({ 'Title, author or ISBN': 'emma' });

  await expect(phone.getText(/camera is needed/)).toBeVisible();
  await expect(phone.getButton(/^Emma Jane Austen/)).toBeVisible();
});

test('4. a blocked app shows the shield during a session', async ({
  phone,
}) => {
  await enterWithBook(phone);
  await lockOneApp(phone);
  await startSession(phone);
  await phone.tapButtons('Dev panel', 'Open a blocked app');

  await expect(phone.getText('Reading session in progress')).toBeVisible();
  await expect(phone.getText('10 minutes left')).toBeVisible();
});

test('5. the block holds after ending early', async ({ phone }) => {
  await enterWithBook(phone);
  await lockOneApp(phone);
  await startSession(phone);
  await endEarly(phone);
  await expect(phone.getText('Check-in')).toBeVisible();
  await phone.tapButtons('Dev panel', 'Open a blocked app');

  await expect(phone.getText('Check in to unlock')).toBeVisible();
});

test('6. a 20-character note disables Score and Save', async ({ phone }) => {
  await enterWithBook(phone);
  await fillCheckIn(phone, '40', NOTE.slice(0, 20));

  await expect(phone.getButton('Score')).toBeDisabled();
  await expect(phone.getButton('Save')).toBeDisabled();
});

test('7. a scored and saved note confirms the session and unblocks', async ({
  phone,
}) => {
  await enterWithBook(phone, { 'Current page': '10' });
  await lockOneApp(phone);
  await fillCheckIn(phone, '40');
  await phone.tapButtons('Score');
  await expect(phone.getControl('img', 'Focus: 82 out of 100')).toBeVisible();
  await expect(
    phone.getControl('img', 'Comprehension: 74 out of 100'),
  ).toBeVisible();
  await expect(phone.getText(/sample scores/)).toBeVisible();

  await phone.tapButtons('Save');
  await expect(phone.getControl('group', 'Pages: 30')).toBeVisible();
  await phone.tapButtons('Dev panel', 'Open a blocked app');
  await expect(phone.getText('The app opened')).toBeVisible();
});

test('8. two failed scores allow an unscored save', async ({ phone }) => {
  await enterWithBook(phone);
  await fillCheckIn(phone);
  await phone.page.context().setOffline(true);
  await phone.tapButtons('Score');
  await expect(phone.getText(/Try once more/)).toBeVisible();
  await expect(phone.getButton('Save')).toBeDisabled();

  await phone.tapButtons('Score', 'Save');
  await expect(phone.getText('Unscored')).toBeVisible();
});

test('9. page 150 of 300 shows as 50%', async ({ phone }) => {
  await enterWithBook(phone, { 'Current page': '40' });
  await openBook(phone, 'Dune');
  await phone.tapButtons('Update progress');
  await phone.fillFields({ 'Page reached': '150' });
  await phone.tapButtons('Save progress');

  await expect(phone.getText('50%')).toBeVisible();
});

test('10. two 10-minute sessions meet a 20-minute target once', async ({
  phone,
}) => {
  await enterWithBook(phone);
  await completeSession(phone, '20');
  await expect(phone.getText('Session saved')).toBeVisible();
  await leaveSummary(phone);
  await completeSession(phone, '40');
  await leaveSummary(phone);

  await expect(phone.getButton('1-day streak')).toBeVisible();
});

test('11. a fourth book opens the Paywall', async ({ phone }) => {
  await enterAsGuest(phone);
  for (const title of ['Dune', 'Emma', 'Walden']) {
    await addBook(phone, { Title: title });
  }
  await fillNewBook(phone, { Title: 'Ulysses' });
  await phone.tapButtons('Save book');

  await expect(phone.getText('Reading Focus Premium')).toBeVisible();
});

test('12. without permission a session is tracked and checks in', async ({
  phone,
}) => {
  await enterWithBook(phone);
  await phone.setDevice({ 'Blocking permission': 'denied' });
  await startSession(phone);
  await expect(
    phone.getText('Blocking off — reading still tracked'),
  ).toBeVisible();

  await endEarly(phone);
  await phone.fillFields({ 'Page reached': '40', 'Your note': NOTE });
  await phone.tapButtons('Score', 'Save');
  await expect(phone.getText('Session saved')).toBeVisible();
});
