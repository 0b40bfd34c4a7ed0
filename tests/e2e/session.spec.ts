import { expect, test } from './support/fixtures';
import {
  completeSession,
  endEarly,
  enterWithBook,
  fillCheckIn,
  leaveSummary,
  lockOneApp,
  NOTE,
  relaunchAfterWrites,
  startSession,
} from './support/flows';

test.beforeEach(async ({ phone }) => {
  await enterWithBook(phone, { 'Chapter count': '2' });
  await lockOneApp(phone);
});

test('a reload during a session resumes it, still blocking', async ({
  phone,
}) => {
  await startSession(phone);
  await phone.page.reload();

  await expect(phone.getButton('End early')).toBeVisible();
  await expect(phone.getText('1 app locked')).toBeVisible();
});

test('a reload during check-in keeps the draft and its score', async ({
  phone,
}) => {
  await fillCheckIn(phone);
  await phone.getControl('checkbox', 'Chapter 1').click();
  await phone.tapButtons('Score');
  await expect(phone.getButton('Save')).toBeEnabled();
  await phone.tapButtons('Back');
  await relaunchAfterWrites(phone);

  await expect(phone.getField('Your note')).toHaveValue(NOTE);
  await expect(phone.getField('Page reached')).toHaveValue('40');
  await expect(phone.getControl('checkbox', 'Chapter 1')).toBeChecked();
  await expect(phone.getButton('Save')).toBeEnabled();
});

test('a reload while scoring offers Score again', async ({ phone }) => {
  await fillCheckIn(phone);
  await phone.page.route('**/ai/score', () => {});
  await Promise.all([
    phone.page.waitForRequest('**/ai/score'),
    phone.tapButtons('Score'),
  ]);
  await phone.page.reload();

  await expect(phone.getButton('Score')).toHaveAttribute('aria-busy', 'false');
});

test('a reload after Save opens Home with nothing blocked', async ({
  phone,
}) => {
  await completeSession(phone);
  await phone.page.reload();
  await expect(phone.getControl('img', '10 of 20 minutes today')).toBeVisible();
  await phone.tapButtons('Dev panel', 'Open a blocked app');

  await expect(phone.getText('The app opened')).toBeVisible();
});

test('Home asks for an unfinished check-in and disables Start', async ({
  phone,
}) => {
  await fillCheckIn(phone);
  await phone.tapButtons('Back');

  await expect(phone.getText('Finish check-in to unlock')).toBeVisible();
  await expect(phone.getButton(/^Start session/)).toBeDisabled();
});

test('the locked selection cannot be edited during a session', async ({
  phone,
}) => {
  await startSession(phone);
  await phone.tapButtons('Back');
  await phone.tapTab('Locked apps');

  await expect(phone.getButton('Add or remove')).toBeDisabled();
});

test('a permission revoked mid-session shows the banner', async ({ phone }) => {
  await startSession(phone);
  await phone.setDevice({ 'Blocking permission': 'denied' });

  await expect(
    phone.getText('Blocking off — reading still tracked'),
  ).toBeVisible();
  await expect(phone.getText('1 app locked')).toHaveCount(0);
});

test('an emergency unlock is counted in Settings', async ({ phone }) => {
  await startSession(phone);
  await phone.tapButtons('Emergency unlock · 2 left', 'Unlock now', 'Settings');

  await expect(phone.getText('1 of 2 left this month')).toBeVisible();
});

test('a failed Save can unlock without saving', async ({ phone }) => {
  await fillCheckIn(phone);
  await phone.setDevice({ Storage: 'fails' });
  await phone.tapButtons(
    'Score',
    'Save',
    'Unlock without saving',
    'Dev panel',
    'Open a blocked app',
  );

  await expect(phone.getText('The app opened')).toBeVisible();
});

test('a page beyond the total can correct the total', async ({ phone }) => {
  await fillCheckIn(phone, '320');
  await phone.tapButtons('My copy has more pages');
  await phone.fillFields({ 'Total pages': '400' });
  await phone.tapButtons('Update total', 'Score', 'Save');

  await expect(phone.getText('Page 320 / 400')).toBeVisible();
});

test('an accepted rewrite is kept beside the original note', async ({
  phone,
}) => {
  await fillCheckIn(phone);
  await phone.tapButtons(
    'Improve summary',
    'Use this summary',
    'Score',
    'Save',
  );
  await leaveSummary(phone);
  await phone.tapTab('History');
  await phone.tapButtons(/^Dune/);

  await expect(phone.getText(NOTE)).toBeVisible();
  await expect(phone.getText(`Sample rewrite: ${NOTE}`)).toBeVisible();
});

test('Add 10 minutes extends the session', async ({ phone }) => {
  await startSession(phone);
  await phone.tapButtons('Add 10 minutes');

  await expect(phone.getText('left of 20 min')).toBeVisible();
});

test('Keep reading resumes a session whose timer just ran out', async ({
  phone,
}) => {
  await fillCheckIn(phone);
  await phone.tapButtons('Keep reading');

  await expect(phone.getButton('End early')).toBeVisible();
});

test('a note started while reading waits at check-in', async ({ phone }) => {
  await startSession(phone);
  await phone.tapButtons('Start your note');
  await phone.fillFields({ 'Your note': NOTE });
  await phone.tapButtons('Back to reading');
  await endEarly(phone);

  await expect(phone.getField('Your note')).toHaveValue(NOTE);
});

test('strict mode delays End Early by 60 seconds', async ({ phone }) => {
  await phone.tapTab('Locked apps');
  await phone.getControl('switch', 'Strict mode').click();
  await phone.tapTab('Home');
  await startSession(phone);
  await phone.tapButtons('End early');
  await expect(phone.getButton(/^Strict mode: wait/)).toBeDisabled();
  await phone.page.clock.fastForward(60_000);

  await expect(phone.getButton('End and check in')).toBeEnabled();
});

test('the check-in reminder opens the session', async ({ phone }) => {
  await startSession(phone);
  await phone.tapButtons('Back', 'Dev panel', /^Check in to unlock/);

  await expect(phone.getButton('End early')).toBeVisible();
});
