import { expect, test } from './support/fixtures';
import { enterAsGuest, relaunchAfterWrites } from './support/flows';

test('onboarding sets up a book, locked apps and a target', async ({
  phone,
}) => {
  await phone.tapButtons(
    'Continue as guest',
    'Add a book',
    'Scan',
    'Show Dune',
    'Save book',
    'Continue',
  );
  await phone.tapButtons('Add apps and websites', 'Agree and open Settings');
  await phone.getControl('checkbox', 'Instagram').click();
  await phone.tapButtons('Done', 'Continue');
  await phone.getControl('radio', '30').click();
  await phone.tapButtons(
    'Finish setup',
    'Start session · 30 min',
    'Start reading',
  );

  await expect(phone.getText('1 app locked')).toBeVisible();
});

test('onboarding is shown once', async ({ phone }) => {
  await enterAsGuest(phone);
  await relaunchAfterWrites(phone);

  await expect(phone.getButton('Add your first book')).toBeVisible();
});

test('Home shows the next reading window', async ({ phone }) => {
  await enterAsGuest(phone);
  await phone.tapButtons('Set a reading window');
  await phone.getControl('switch', 'Evening').click();
  await phone.tapButtons('Save target');

  await expect(phone.getButton(/^Next window 8:30\sPM$/)).toBeVisible();
});

test('overlapping windows cannot be saved', async ({ phone }) => {
  await enterAsGuest(phone);
  await phone.tapButtons('Set a reading window');
  await phone.getControl('switch', 'Morning').click();
  await phone.getControl('switch', 'Afternoon').click();
  await phone.tapButtons(/^Morning end/);
  await phone.fillFields({ 'Time (24-hour)': '13:00' });
  await phone.tapButtons('Set time');

  await expect(
    phone.getText('This overlaps your afternoon window.'),
  ).toBeVisible();
  await expect(phone.getButton('Save target')).toBeDisabled();
});

test('screen views reach the API', async ({ phone }) => {
  await enterAsGuest(phone);
  const response = phone.page.waitForResponse(
    candidate =>
      candidate.request().postData()?.includes('"screen":"Library"') ?? false,
  );
  await phone.tapTab('Library');

  expect((await response).status()).toBe(204);
});
