import { expect, test } from './support/fixtures';
import { enterAsGuest, loadLibrary, openBook } from './support/flows';

test.beforeEach(async ({ phone }) => {
  await loadLibrary(phone);
  await phone.tapButtons('Settings', /^Export a backup/);
});

test('a backup restores an erased phone', async ({ phone }) => {
  await phone.tapButtons('Erase data on this phone', 'Erase everything');
  await enterAsGuest(phone);
  await phone.tapButtons('Settings', /^Restore a backup/);
  await phone.getText('Backup restored').waitFor();
  await phone.tapButtons('Back');

  await expect(phone.getButton('12-day streak')).toBeVisible();
  await expect(phone.getButton(/^Jane Eyre/)).toBeVisible();
});

test('a backup brings back a deleted book with its notes', async ({
  phone,
}) => {
  await phone.tapButtons('Back');
  await openBook(phone, 'Walden');
  await phone.tapButtons('Edit book', 'Delete', 'Delete book');
  await phone.tapTab('Home');
  await phone.tapButtons('Settings', /^Restore a backup/, 'Back');
  await openBook(phone, 'Walden');
  await phone.tapTab('Takeaways');

  await expect(phone.getButton(/· Takeaway$/)).toHaveCount(1);
});

test('restoring what is already there changes nothing', async ({ phone }) => {
  await phone.tapButtons(/^Restore a backup/);

  await expect(
    phone.getText('Everything in this backup is already here'),
  ).toBeVisible();
});

test('a truncated backup is refused with the cause', async ({ phone }) => {
  await phone.tapButtons(
    'Dev panel',
    'Truncate the file',
    'Close dev panel',
    /^Restore a backup/,
  );

  await expect(phone.getText(/^This backup is cut short/)).toBeVisible();
});

test("a book's notes are shared as Markdown", async ({ phone }) => {
  await phone.tapButtons('Back');
  await openBook(phone, 'Jane Eyre');
  await phone.tapButtons('Share notes', 'Dev panel');

  await expect(phone.getText('Jane-Eyre-notes.md')).toBeVisible();
  await expect(
    phone.getText(/^# Jane Eyre\s+Charlotte Brontë\s+## Takeaways/),
  ).toBeVisible();
});
