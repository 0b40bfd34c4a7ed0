import {
  enterAsGuest,
  fillNewBook,
  leaveSummary,
  loadLibrary,
  lockOneApp,
  swipeLeft,
} from './flows';
import { Phone } from './phone';

type OpenState = (phone: Phone) => Promise<void>;

/** Runs `steps` in order: a name taps that button, and a function runs as it is. */
function chainSteps(...steps: (string | RegExp | OpenState)[]): OpenState {
  return async phone => {
    for (const step of steps) {
      await (typeof step === 'function' ? step(phone) : phone.tapButtons(step));
    }
  };
}

const tapTab =
  (name: string | RegExp): OpenState =>
  phone =>
    phone.tapTab(name);
const fillFields =
  (values: Record<string, string>): OpenState =>
  phone =>
    phone.fillFields(values);
const setDevice =
  (values: Record<string, string>): OpenState =>
  phone =>
    phone.setDevice(values);
const waitForText =
  (text: string | RegExp): OpenState =>
  phone =>
    phone.getText(text).first().waitFor();
const tapFirstButton =
  (name: RegExp): OpenState =>
  phone =>
    phone.getButton(name).first().click();
const toggleSwitch =
  (name: string): OpenState =>
  phone =>
    phone.getControl('switch', name).click();

const openAddBook = chainSteps(enterAsGuest, 'Add your first book');
const openLibrary = chainSteps(loadLibrary, tapTab('Library'));
const openBookDetail = chainSteps(openLibrary, /^Jane Eyre/);
const openHistory = chainSteps(loadLibrary, tapTab('History'));
const openLockedApps = chainSteps(enterAsGuest, tapTab('Locked apps'));
const openAppPicker = chainSteps(
  openLockedApps,
  'Add apps and websites',
  'Agree and open Settings',
);
const openActiveSession = chainSteps(
  loadLibrary,
  lockOneApp,
  /^Start session/,
  'Start reading',
  waitForText('End early'),
);
const openCheckIn = chainSteps(
  openActiveSession,
  phone => phone.advanceClock('+1 hour'),
  waitForText('Check-in'),
);
const openFilledCheckIn = chainSteps(
  openCheckIn,
  fillFields({
    'Page reached': '193',
    'Your note':
      'The fortune-teller is Rochester in disguise. He wants Jane to confess, and she gives nothing away.',
  }),
);
const openSummary = chainSteps(
  openFilledCheckIn,
  'Score',
  'Save',
  waitForText('13-day streak'),
);

/** How to reach each state of each screen from a fresh install. */
export const SCREEN_STATES: Record<string, OpenState> = {
  welcome: waitForText('Continue as guest'),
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
  'first-sync-failed': chainSteps(
    async ({ page }) =>
      void (await page.route('**/sync', route => route.abort())),
    'Continue with Google',
    waitForText("Couldn't get your library"),
  ),
  'onboarding-book': chainSteps(
    'Continue as guest',
    waitForText('Step 1 of 3'),
  ),
  'onboarding-apps': chainSteps('Continue as guest', 'Skip'),
  'onboarding-target': chainSteps('Continue as guest', 'Skip', 'Skip'),
  'home-empty': enterAsGuest,
  home: chainSteps(openSummary, leaveSummary),
  'home-check-in-due': chainSteps(openCheckIn, 'Back'),
  'add-book': openAddBook,
  'add-book-results': chainSteps(
    openAddBook,
    fillFields({ 'Title, author or ISBN': 'the' }),
    waitForText(/pages$/),
  ),
  'add-book-offline-no-camera': chainSteps(
    openAddBook,
    setDevice({ Online: 'false', 'Camera permission': 'denied' }),
    'Scan',
  ),
  scan: chainSteps(openAddBook, 'Scan', 'Show a cereal box'),
  'confirm-book': chainSteps(
    openAddBook,
    'Scan',
    'Show Dune',
    waitForText('Confirm book'),
  ),
  'confirm-book-errors': chainSteps(openAddBook, 'Add manually', 'Save book'),
  'library-empty': chainSteps(enterAsGuest, tapTab('Library')),
  library: openLibrary,
  'library-swiped': chainSteps(openLibrary, phone =>
    swipeLeft(phone.getButton(/^Jane Eyre/)),
  ),
  'book-detail': openBookDetail,
  'book-detail-new': chainSteps(
    enterAsGuest,
    fillNewBook,
    'Save book',
    waitForText('Add note'),
  ),
  'book-detail-long-title': chainSteps(
    openLibrary,
    /^On the Origin/,
    tapTab('Notes'),
  ),
  'book-detail-sessions': chainSteps(openBookDetail, tapTab('Sessions')),
  'update-progress': chainSteps(openLibrary, /^Walden/, 'Update progress'),
  'edit-book': chainSteps(openBookDetail, 'Edit book'),
  'delete-book': chainSteps(
    openLibrary,
    /^On the Origin/,
    'Edit book',
    'Delete',
  ),
  'note-editor': chainSteps(
    openBookDetail,
    tapTab('Takeaways'),
    tapFirstButton(/· Takeaway/),
    'Improve summary',
    waitForText('Suggested summary'),
  ),
  'note-search': chainSteps(
    loadLibrary,
    'Search notes',
    fillFields({ 'A word or a name': 'life' }),
    waitForText(/^\d+ notes$/),
  ),
  review: chainSteps(loadLibrary, /to recall/),
  'review-revealed': chainSteps(loadLibrary, /to recall/, 'Reveal'),
  'session-setup': chainSteps(loadLibrary, /^Start session/),
  'active-session': chainSteps(openActiveSession, phone =>
    phone.advanceClock('+1 min', '+1 min', '+1 min'),
  ),
  'emergency-unlock': chainSteps(openActiveSession, /^Emergency unlock/),
  crash: chainSteps(
    openActiveSession,
    async ({ page }) =>
      void (await page.evaluate('Date.prototype.toLocaleTimeString = null')),
    'Add 10 minutes',
    waitForText('Something went wrong'),
  ),
  'load-failure': chainSteps(async ({ page }) => {
    await page.addInitScript(
      "const open = indexedDB.open.bind(indexedDB); indexedDB.open = (name, version) => open(name, name === 'device' ? -1 : version)",
    );
    await page.reload();
  }, waitForText("Couldn't open your library")),
  'check-in-empty': openCheckIn,
  'check-in': chainSteps(
    openFilledCheckIn,
    'Score',
    waitForText(/sample scores/),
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
  'session-summary': openSummary,
  interstitial: chainSteps(openSummary, 'Done', waitForText('Ad')),
  'history-empty': chainSteps(enterAsGuest, tapTab('History')),
  history: openHistory,
  'history-day': chainSteps(openHistory, /Tap a day/, 'Previous day'),
  'insights-empty': chainSteps(
    enterAsGuest,
    tapTab('History'),
    tapTab('Insights'),
  ),
  insights: chainSteps(openHistory, tapTab('Insights')),
  'session-detail': chainSteps(openHistory, tapFirstButton(/^Jane Eyre/)),
  'locked-apps': chainSteps(enterAsGuest, lockOneApp, tapTab('Locked apps')),
  'locked-apps-denied': chainSteps(
    openLockedApps,
    setDevice({ 'Blocking permission': 'denied' }),
  ),
  'blocking-disclosure': chainSteps(openLockedApps, 'Add apps and websites'),
  'picker-apps': chainSteps(openAppPicker, waitForText('Chess')),
  'picker-categories': chainSteps(openAppPicker, tapTab('Categories')),
  'picker-websites': chainSteps(openAppPicker, tapTab('Websites')),
  'picker-allowed': chainSteps(
    openLockedApps,
    /^Which app/,
    'Agree and open Settings',
    waitForText('Kindle'),
  ),
  'reading-target': chainSteps(
    enterAsGuest,
    'Set a reading window',
    toggleSwitch('Morning'),
    toggleSwitch('Evening'),
  ),
  'settings-guest': chainSteps(enterAsGuest, 'Settings'),
  'settings-account': chainSteps(
    enterAsGuest,
    'Settings',
    'Continue with Apple',
    waitForText(/^Last synced/),
  ),
  'settings-erase': chainSteps(
    enterAsGuest,
    'Settings',
    'Erase data on this phone',
  ),
  privacy: chainSteps(enterAsGuest, 'Settings', 'What leaves your phone'),
  paywall: chainSteps(
    loadLibrary,
    fillNewBook,
    'Save book',
    waitForText(/a month$/),
  ),
  'paywall-premium': chainSteps(
    enterAsGuest,
    'Settings',
    /^Subscription/,
    /^Subscribe ·/,
    waitForText('You have Premium'),
  ),
};
