import { expect, test } from './support/fixtures';
import {
  enterAsGuest,
  enterWithBook,
  fillCheckIn,
  fillNewBook,
  leaveSummary,
  loadLibrary,
  NOTE,
  openBook,
  startSession,
} from './support/flows';
import { Phone } from './support/phone';

/** The second tap lands on whatever the first one put in that position. */
async function doubleTap(phone: Phone, name: string | RegExp): Promise<void> {
  const { page } = phone;
  await phone.getButton(name).click({ trial: true });
  // Paused, so that a slow machine cannot stretch the gap into two separate taps.
  await page.clock.pauseAt(await page.evaluate(() => Date.now() + 30_000));
  await phone.getButton(name).dblclick({ delay: 40 });
  await page.clock.resume();
}

test('Save book adds one book', async ({ phone }) => {
  await enterAsGuest(phone);
  await fillNewBook(phone);
  await doubleTap(phone, 'Save book');
  await phone.getButton('Edit book').waitFor();
  await phone.tapButtons('Back');

  await expect(phone.getButton(/^Dune/)).toHaveCount(1);
});

test('Skip skips one step', async ({ phone }) => {
  await phone.tapButtons('Continue as guest');
  await doubleTap(phone, 'Skip');

  await expect(phone.getText('Step 2 of 3')).toBeVisible();
});

test('Start reading opens only the session', async ({ phone }) => {
  await enterWithBook(phone);
  await phone.tapButtons(/^Start session/);
  await doubleTap(phone, 'Start reading');

  await expect(phone.getText('left of 20 min')).toBeVisible();
  await expect(phone.getButton('Unlock now')).toHaveCount(0);
});

test('Add 10 minutes extends once', async ({ phone }) => {
  await enterWithBook(phone);
  await startSession(phone);
  await doubleTap(phone, 'Add 10 minutes');

  await expect(phone.getText('left of 20 min')).toBeVisible();
});

test('Score uses one attempt', async ({ phone }) => {
  await enterWithBook(phone);
  await fillCheckIn(phone);
  await doubleTap(phone, 'Score');
  await expect(phone.getButton('Save')).toBeEnabled();

  await expect(phone.getText('3 rescores left')).toBeVisible();
});

test('Save records one session', async ({ phone }) => {
  await enterWithBook(phone);
  await fillCheckIn(phone);
  await phone.tapButtons('Score');
  await doubleTap(phone, 'Save');
  await leaveSummary(phone);

  await expect(phone.getControl('img', '10 of 20 minutes today')).toBeVisible();
});

test('Save note adds one note', async ({ phone }) => {
  await enterWithBook(phone);
  await openBook(phone, 'Dune');
  await phone.tapButtons('Add note');
  await phone.fillFields({ 'Your note': NOTE });
  await doubleTap(phone, 'Save note');

  await expect(phone.getButton(/^Paul passes/)).toHaveCount(1);
});

test('Unlock now spends one emergency unlock', async ({ phone }) => {
  await enterWithBook(phone);
  await startSession(phone);
  await phone.tapButtons(/^Emergency unlock/);
  await doubleTap(phone, 'Unlock now');
  await phone.tapButtons('Settings');

  await expect(phone.getText('1 of 2 left this month')).toBeVisible();
});

test('Remembered answers one takeaway', async ({ phone }) => {
  await loadLibrary(phone);
  await phone.tapButtons(/^5 takeaways/, 'Reveal');
  await doubleTap(phone, 'Remembered');

  await expect(phone.getText('Review · 4 left')).toBeVisible();
});
