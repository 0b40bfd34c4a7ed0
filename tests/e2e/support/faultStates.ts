import { randomUUID } from 'node:crypto';
import {
  chooseTestAccount,
  fillNewBook,
  loadLibrary,
  relaunchAfterWrites,
  skipOnboarding,
} from './flows';
import {
  chainSteps,
  openActiveSession,
  openAddBook,
  openFilledCheckIn,
  openLockedApps,
  setDevice,
  tapTab,
  waitForText,
  type OpenState,
} from './stateSteps';

/** Longer than the app waits before it writes Home's cache. */
const HOME_CACHE_DELAY_MS = 2_000;

const relaunchWithScript =
  (script: string): OpenState =>
  async ({ page }) => {
    await page.addInitScript(script);
    await page.reload();
  };

/** Deletes each book as it reaches the server, as another phone of the account could. */
const deletePushedBooks: OpenState = async ({ page }) => {
  await page.route('**/sync', route => {
    const { since, changes } = route.request().postDataJSON();
    const deletions = changes.books.map(({ id, updatedAt }) => ({
      recordType: 'book',
      id,
      deletedAt: updatedAt,
    }));
    return route.continue({
      postData: { since, changes: { ...changes, deletions } },
    });
  });
};

const openFailedFirstSync = chainSteps(
  async ({ page }) =>
    void (await page.route('**/sync', route => route.abort())),
  'Continue with Google',
  waitForText("Couldn't get your library"),
);

/** The states that need a failing, slow or denied service. */
export const FAULT_STATES: Record<string, OpenState> = {
  'welcome-error': chainSteps(
    setDevice({ 'Sign-in': 'fails' }),
    'Continue with Google',
    waitForText('Retry'),
  ),
  'first-sync': chainSteps(
    async ({ page }) => void (await page.route('**/sync', () => {})),
    'Continue with Google',
    waitForText('Getting your library'),
  ),
  'first-sync-failed': openFailedFirstSync,
  'home-awaiting-library': chainSteps(
    openFailedFirstSync,
    'Continue without waiting',
    skipOnboarding,
    waitForText('Your library is on its way'),
  ),
  'home-unblock-failed': chainSteps(
    openActiveSession,
    setDevice({ Blocker: 'ignoresUnblock' }),
    /^Emergency unlock/,
    'Unlock now',
    waitForText("Couldn't unlock your apps"),
  ),
  'home-unreadable-records': chainSteps(
    loadLibrary,
    relaunchWithScript(
      `const parse = JSON.parse; JSON.parse = text => parse(String(text).includes('"Walden"') ? '' : text)`,
    ),
    waitForText("1 saved item couldn't be opened"),
  ),
  'library-loading': chainSteps(
    loadLibrary,
    async ({ page }) => {
      await page.addInitScript(
        'IDBObjectStore.prototype.getAllKeys = () => new Promise(() => {})',
      );
      await page.clock.runFor(HOME_CACHE_DELAY_MS);
    },
    relaunchAfterWrites,
    tapTab('Library'),
    waitForText('Opening your library…'),
  ),
  'book-deleted': chainSteps(
    deletePushedBooks,
    phone => chooseTestAccount(phone, randomUUID()),
    'Continue with Google',
    skipOnboarding,
    fillNewBook,
    'Save book',
    waitForText('This book was deleted'),
  ),
  'add-book-offline-no-camera': chainSteps(
    openAddBook,
    setDevice({ Online: 'false', 'Camera permission': 'denied' }),
    'Scan',
  ),
  crash: chainSteps(
    openActiveSession,
    async ({ page }) =>
      void (await page.evaluate('Date.prototype.toLocaleTimeString = null')),
    'Add 10 minutes',
    waitForText('Something went wrong'),
  ),
  'load-failure': chainSteps(
    relaunchWithScript(
      "const open = indexedDB.open.bind(indexedDB); indexedDB.open = (name, version) => open(name, name === 'device' ? -1 : version)",
    ),
    waitForText("Couldn't open your library"),
  ),
  'check-in-unscored': chainSteps(
    openFilledCheckIn,
    setDevice({ AI: 'timesOut' }),
    'Score',
    waitForText(/unscored/),
  ),
  'check-in-save-failed': chainSteps(
    openFilledCheckIn,
    setDevice({ Storage: 'fails' }),
    'Score',
    'Save',
    waitForText('Try again'),
  ),
  'locked-apps-denied': chainSteps(
    openLockedApps,
    setDevice({ 'Blocking permission': 'denied' }),
  ),
};
