import type { Locator } from '@playwright/test';
import { Phone } from './phone';

export const NOTE =
  'Paul passes the test of the box, and the Reverend Mother is more worried than pleased.';

export async function skipOnboarding(phone: Phone): Promise<void> {
  for (const stepNumber of [1, 2, 3]) {
    await phone.getText(`Step ${stepNumber} of 3`).waitFor();
    await phone.tapButtons('Skip');
  }
  await phone.getButton('Settings').waitFor();
}

export async function enterAsGuest(phone: Phone): Promise<void> {
  await phone.tapButtons('Continue as guest');
  await skipOnboarding(phone);
}

export async function loadLibrary(
  phone: Phone,
  size = 'Sample',
): Promise<void> {
  await phone.tapButtons('Dev panel', size);
  await phone.getButton('Dev panel').waitFor();
}

export async function chooseTestAccount(
  phone: Phone,
  subject: string,
): Promise<void> {
  await phone.tapButtons('Dev panel');
  await phone.fillFields({ 'Test account': subject });
  await phone.tapButtons('Close dev panel');
}

/** From any tab to a completed, unsaved Confirm Book. */
export async function fillNewBook(
  phone: Phone,
  fields: Record<string, string> = {},
): Promise<void> {
  await phone.tapTab('Library');
  await phone.tapButtons('Add book', 'Add manually');
  await phone.fillFields({
    Title: 'Dune',
    Author: 'Frank Herbert',
    'Total pages': '300',
    ...fields,
  });
}

/** From any tab to Home. */
export async function addBook(
  phone: Phone,
  fields: Record<string, string> = {},
): Promise<void> {
  await fillNewBook(phone, fields);
  await phone.tapButtons('Save book');
  await phone.getButton('Edit book').waitFor();
  await phone.tapButtons('Back');
  await phone.tapTab('Home');
}

export async function enterWithBook(
  phone: Phone,
  fields: Record<string, string> = {},
): Promise<void> {
  await enterAsGuest(phone);
  await addBook(phone, fields);
}

export async function openBook(phone: Phone, title: string): Promise<void> {
  await phone.tapTab('Library');
  await phone.tapButtons(new RegExp(`^${title}`));
}

/** From Book Detail back to it. */
export async function addNote(
  phone: Phone,
  kind: 'Note' | 'Takeaway',
  text: string,
): Promise<void> {
  await phone.tapButtons('Add note');
  await phone.getControl('radio', kind).click();
  await phone.fillFields({ 'Your note': text });
  await phone.tapButtons('Save note');
  await phone.getButton('Edit book').waitFor();
}

/** From any tab to Home, granting the permission on the way. */
export async function lockOneApp(phone: Phone): Promise<void> {
  await phone.tapTab('Locked apps');
  await phone.tapButtons('Add apps and websites', 'Agree and open Settings');
  await phone.getControl('checkbox', 'Instagram').click();
  await phone.tapButtons('Done');
  await phone.getButton('Add or remove').waitFor();
  await phone.tapTab('Home');
}

/** From Home to a running 10-minute session. */
export async function startSession(phone: Phone): Promise<void> {
  await phone.tapButtons(/^Start session/);
  await phone.getControl('radio', '10').click();
  await phone.tapButtons('Start reading');
  await phone.getButton('End early').waitFor();
}

export async function endEarly(phone: Phone): Promise<void> {
  await phone.tapButtons('End early', 'End and check in');
}

/** From Home to a completed, unscored check-in after ten minutes. */
export async function fillCheckIn(
  phone: Phone,
  pageReached = '40',
  note = NOTE,
): Promise<void> {
  await startSession(phone);
  await phone.advanceClock('+10 min');
  await phone.fillFields({ 'Page reached': pageReached, 'Your note': note });
}

/** From Home to Session Summary. */
export async function completeSession(
  phone: Phone,
  pageReached = '40',
  note = NOTE,
): Promise<void> {
  await fillCheckIn(phone, pageReached, note);
  await phone.tapButtons('Score', 'Save');
  await phone.getButton('Done').waitFor();
}

/** From a free user's Session Summary to Home. */
export async function leaveSummary(phone: Phone): Promise<void> {
  await phone.tapButtons('Done', 'Close ad');
}

/** From Home. Writes run in order, so once a later one shows, the earlier ones are stored. */
export async function relaunchAfterWrites(phone: Phone): Promise<void> {
  await phone.tapButtons('Settings');
  await phone.getControl('switch', 'Haptics').click();
  await phone.page
    .getByRole('switch', { name: 'Haptics', checked: false })
    .waitFor();
  await phone.page.reload();
}

export async function swipeLeft(row: Locator): Promise<void> {
  const { mouse } = row.page();
  await row.hover();
  const box = await row.boundingBox();
  await mouse.down();
  await mouse.move(box!.x, box!.y + box!.height / 2, { steps: 12 });
  await mouse.up();
}
