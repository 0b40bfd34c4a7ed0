import { randomUUID } from 'node:crypto';
import { expect, test } from './support/fixtures';
import { chooseTestAccount, loadLibrary } from './support/flows';
import { Phone } from './support/phone';

async function linkSampleLibrary(phone: Phone): Promise<string> {
  const subject = randomUUID();
  await loadLibrary(phone);
  await chooseTestAccount(phone, subject);
  await phone.tapButtons('Settings', 'Continue with Google');
  await phone.getText(/^Last synced[^·]*$/).waitFor();
  return subject;
}

test('a second phone shows the library and streak of a linked guest', async ({
  phone,
  secondPhone,
}) => {
  await chooseTestAccount(secondPhone, await linkSampleLibrary(phone));
  await secondPhone.tapButtons('Continue with Google');
  await expect(secondPhone.getText('Welcome back')).toBeVisible();
  await secondPhone.tapButtons('Skip');

  await expect(secondPhone.getButton('12-day streak')).toBeVisible();
  await secondPhone.tapTab('Library');
  await secondPhone.tapTab('All');
  await expect(secondPhone.getButton(/Page \d+ \//)).toHaveCount(5);
});

test('a failed sign-in can be retried', async ({ phone }) => {
  await chooseTestAccount(phone, randomUUID());
  await phone.setDevice({ Online: 'false' });
  await phone.tapButtons('Continue with Apple');
  await expect(phone.getText("Couldn't sign you in")).toBeVisible();
  await phone.setDevice({ Online: 'true' });
  await phone.tapButtons(/Retry$/);

  await expect(phone.getText('Step 1 of 3')).toBeVisible();
});

test('a guest sees nothing of the account that signed out', async ({
  phone,
}) => {
  await linkSampleLibrary(phone);
  await phone.tapButtons('Sign out', 'Continue as guest');

  await expect(phone.getButton('Add your first book')).toBeVisible();
});

test('signing out warns about unsent changes', async ({ phone }) => {
  await linkSampleLibrary(phone);
  await phone.setDevice({ Online: 'false' });
  await phone.getControl('switch', 'Share usage analytics').click();
  await phone.getText(/1 change unsent$/).waitFor();
  await phone.tapButtons('Sign out');

  await expect(
    phone.getText("1 change didn't reach your account"),
  ).toBeVisible();
});

test('a deleted account starts empty at the next sign-in', async ({
  phone,
}) => {
  await linkSampleLibrary(phone);
  await phone.tapButtons(
    'Delete account',
    'Delete my account',
    'Continue with Google',
  );

  await expect(phone.getText('Step 1 of 3')).toBeVisible();
});
