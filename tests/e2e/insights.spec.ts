import { expect, test } from './support/fixtures';
import {
  completeSession,
  enterAsGuest,
  enterWithBook,
  leaveSummary,
  loadLibrary,
  openBook,
} from './support/flows';

test('each insight says when there is too little data', async ({ phone }) => {
  await enterAsGuest(phone);
  await phone.tapTab('History');
  await phone.tapTab('Insights');

  await expect(phone.getText(/^After your first session/)).toBeVisible();
  await expect(phone.getText(/^No reading in the last 8 weeks/)).toBeVisible();
  await expect(
    phone.getText('Your trend shows after 3 scored check-ins.'),
  ).toBeVisible();
});

test('Book Detail shows the pace of its sessions', async ({ phone }) => {
  await enterWithBook(phone);
  for (const pageReached of ['10', '20']) {
    await completeSession(phone, pageReached);
    await leaveSummary(phone);
  }
  await openBook(phone, 'Dune');

  await expect(phone.getControl('group', 'Time read: 20m')).toBeVisible();
  await expect(phone.getControl('group', 'Pages an hour: 60')).toBeVisible();
  await expect(
    phone.getControl('group', /^Likely finish: \d+ \w+/),
  ).toBeVisible();
});

test('an unscored session adds minutes and leaves the score trend alone', async ({
  phone,
}) => {
  await enterWithBook(phone);
  for (const pageReached of ['10', '20', '30']) {
    await completeSession(phone, pageReached);
    await leaveSummary(phone);
  }
  await phone.setDevice({ AI: 'timesOut' });
  await completeSession(phone, '40');
  await leaveSummary(phone);
  await phone.tapTab('History');
  await phone.tapTab('Insights');

  await expect(phone.getText(/^40 min so far this week/)).toBeVisible();
  await expect(phone.getText(/ on 1 of the last 30 days/)).toBeVisible();
  await expect(
    phone.getText(
      'Your last 3 scores average 82 for focus and 74 for comprehension.',
    ),
  ).toBeVisible();
});

test('History shows the current streak', async ({ phone }) => {
  await loadLibrary(phone);
  await phone.tapTab('History');

  await expect(phone.getControl('group', 'Current streak: 12')).toBeVisible();
});

test('a tap on the heatmap shows only that day', async ({ phone }) => {
  await loadLibrary(phone);
  await phone.tapTab('History');
  const yesterday = await phone.page.evaluate(() =>
    new Date(Date.now() - 86_400_000).toLocaleDateString('sv'),
  );
  await phone.page.getByTestId(`heatmap-${yesterday}`).click();

  await expect(phone.getText(/of 20 min · target met$/)).toBeVisible();
  await expect(phone.getButton(/min · pages/)).toHaveCount(1);
});

test('the heatmap scrolls back to the first year of reading', async ({
  phone,
}) => {
  await loadLibrary(phone, 'Five years');
  await phone.tapTab('History');
  const earlyDate = new Date(
    Date.now() - 1_800 * 86_400_000,
  ).toLocaleDateString('sv');
  await phone.page
    .getByTestId(/^heatmap-/)
    .first()
    .hover();
  await phone.page.mouse.wheel(-10_000, 0);

  await expect(phone.page.getByTestId(`heatmap-${earlyDate}`)).toBeInViewport();
});
