import { randomUUID } from 'node:crypto';
import { expect, test } from './support/fixtures';
import {
  addBook,
  chooseTestAccount,
  completeSession,
  enterAsGuest,
  enterWithBook,
  fillNewBook,
  loadLibrary,
  NOTE,
  openBook,
  skipOnboarding,
} from './support/flows';
import { Phone } from './support/phone';

async function reachBookLimit(phone: Phone): Promise<void> {
  await loadLibrary(phone);
  await fillNewBook(phone);
  await phone.tapButtons('Save book');
}

async function subscribeInSettings(phone: Phone): Promise<void> {
  await phone.tapButtons('Settings', /^Subscription/, /^Subscribe ·/);
  await phone.getText('You have Premium').waitFor();
  await phone.tapButtons('Back');
}

test('a purchase saves the book that hit the limit', async ({ phone }) => {
  await reachBookLimit(phone);
  await phone.tapButtons('Subscribe · $3.99 a month');

  await expect(phone.getControl('heading', 'Dune')).toBeVisible();
});

test('archiving enough books saves the book that hit the limit', async ({
  phone,
}) => {
  await reachBookLimit(phone);
  for (const title of ['Walden', 'Frankenstein', 'Meditations']) {
    await phone.tapButtons('Archive a book instead');
    await phone.getControl('radio', title).click();
  }

  await expect(phone.getControl('heading', 'Dune')).toBeVisible();
});

test('a pending purchase grants nothing yet', async ({ phone }) => {
  await reachBookLimit(phone);
  await phone.setDevice({ Purchase: 'pending' });
  await phone.tapButtons(/^Subscribe ·/);

  await expect(phone.getText('Waiting for approval')).toBeVisible();
});

test('a purchase continues the rewrite that hit the limit', async ({
  phone,
}) => {
  await chooseTestAccount(phone, randomUUID());
  await phone.tapButtons('Continue with Google');
  await skipOnboarding(phone);
  await addBook(phone);
  await openBook(phone, 'Dune');
  await phone.tapButtons('Add note');
  await phone.fillFields({ 'Your note': NOTE });
  await phone.tapButtons(
    'Improve summary',
    'Keep my own',
    'Improve summary',
    /Upgrade$/,
    /^Subscribe ·/,
  );

  await expect(phone.getText(`Sample rewrite: ${NOTE}`)).toBeVisible();
});

test('Premium holds offline after a restart', async ({ phone }) => {
  await enterAsGuest(phone);
  await subscribeInSettings(phone);
  await phone.setDevice({ Online: 'false' });
  await phone.page.reload();
  await phone.tapButtons('Settings');

  await expect(phone.getButton('Subscription Premium')).toBeVisible();
});

test('Premium reaches another phone of the account', async ({
  phone,
  secondPhone,
}) => {
  const subject = randomUUID();
  for (const accountPhone of [phone, secondPhone]) {
    await chooseTestAccount(accountPhone, subject);
    await accountPhone.tapButtons('Continue with Google');
    await skipOnboarding(accountPhone);
  }
  await subscribeInSettings(phone);
  await secondPhone.page.reload();
  await secondPhone.tapButtons('Settings');

  await expect(secondPhone.getButton('Subscription Premium')).toBeVisible();
});

test('Premium sees no ad after a session', async ({ phone }) => {
  await enterWithBook(phone);
  await subscribeInSettings(phone);
  await phone.tapButtons('Back');
  await completeSession(phone);
  await phone.tapButtons('Done');

  await expect(phone.getButton(/^Start session/)).toBeVisible();
});

for (const behavior of ['fails', 'hangs']) {
  test(`an ad that ${behavior} does not delay Home`, async ({ phone }) => {
    await enterWithBook(phone);
    await phone.setDevice({ Ad: behavior });
    await completeSession(phone);
    await phone.tapButtons('Done');

    await expect(phone.getButton(/^Start session/)).toBeVisible();
  });
}

test('the ad leads to the Paywall, and from there to Home', async ({
  phone,
}) => {
  await enterWithBook(phone);
  await completeSession(phone);
  await phone.tapButtons('Done', 'See Premium');
  await expect(phone.getText('Reading Focus Premium')).toBeVisible();
  await phone.tapButtons('Back');

  await expect(phone.getButton(/^Start session/)).toBeVisible();
});
