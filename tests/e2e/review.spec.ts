import { expect, test } from './support/fixtures';
import {
  addNote,
  completeSession,
  enterWithBook,
  fillCheckIn,
  leaveSummary,
  loadLibrary,
  NOTE,
  openBook,
} from './support/flows';
import { Phone } from './support/phone';

async function keepTakeawayForOneDay(phone: Phone): Promise<void> {
  await enterWithBook(phone);
  await completeSession(phone);
  await phone.tapButtons('Keep my note as a takeaway');
  await leaveSummary(phone);
  await phone.advanceClock('+1 day');
  await phone.tapButtons(/^1 takeaway to recall/);
}

test('a takeaway comes back the next day as a cue, then in full', async ({
  phone,
}) => {
  await keepTakeawayForOneDay(phone);
  await expect(phone.getText(/^Paul passes .*…$/)).toBeVisible();
  await phone.tapButtons('Reveal');

  await expect(phone.getText(NOTE)).toBeVisible();
});

test('a forgotten takeaway comes back after one day', async ({ phone }) => {
  await keepTakeawayForOneDay(phone);
  await phone.tapButtons('Reveal', 'Forgot', 'Done');
  await phone.advanceClock('+1 day');

  await expect(phone.getButton(/^1 takeaway to recall/)).toBeVisible();
});

test('a remembered takeaway comes back after three days', async ({ phone }) => {
  await keepTakeawayForOneDay(phone);
  await phone.tapButtons('Reveal', 'Remembered', 'Done');
  await phone.advanceClock('+1 day', '+1 day');
  await phone.page.clock.runFor(2_000);
  await expect(phone.getButton(/to recall/)).toHaveCount(0);
  await phone.advanceClock('+1 day');

  await expect(phone.getButton(/^1 takeaway to recall/)).toBeVisible();
});

test('Home and a new session show the previous note', async ({ phone }) => {
  await enterWithBook(phone);
  await completeSession(phone);
  await leaveSummary(phone);
  await expect(phone.getText(NOTE)).toBeVisible();
  await phone.tapButtons(/^Start session/);
  await phone.getText('New session').waitFor();

  await expect(phone.getText(NOTE)).toBeVisible();
});

test('an earlier note pasted into a check-in gets a warning', async ({
  phone,
}) => {
  await enterWithBook(phone);
  await completeSession(phone);
  await leaveSummary(phone);
  await fillCheckIn(phone, '60', NOTE.toUpperCase());

  await expect(phone.getText('You have saved this note before')).toBeVisible();
});

test('note search ignores case and accents', async ({ phone }) => {
  await loadLibrary(phone);
  await openBook(phone, 'Jane Eyre');
  await addNote(phone, 'Note', 'Adèle sings for the guests.');
  await phone.tapButtons('Back');
  await phone.tapTab('Home');
  await phone.tapButtons('Search notes');
  await phone.fillFields({ 'A word or a name': 'ADELE' });

  await expect(phone.getButton(/^Jane Eyre/)).toHaveText([/Adèle sings/]);
});
