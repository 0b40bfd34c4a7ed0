import { enterAsGuest, loadLibrary, lockOneApp } from './flows';
import { Phone } from './phone';

export type OpenState = (phone: Phone) => Promise<void>;

/** Runs `steps` in order: a name taps that button, and a function runs as it is. */
export function chainSteps(
  ...steps: (string | RegExp | OpenState)[]
): OpenState {
  return async phone => {
    for (const step of steps) {
      await (typeof step === 'function' ? step(phone) : phone.tapButtons(step));
    }
  };
}

export const tapTab =
  (name: string | RegExp): OpenState =>
  phone =>
    phone.tapTab(name);
export const fillFields =
  (values: Record<string, string>): OpenState =>
  phone =>
    phone.fillFields(values);
export const setDevice =
  (values: Record<string, string>): OpenState =>
  phone =>
    phone.setDevice(values);
export const waitForText =
  (text: string | RegExp): OpenState =>
  phone =>
    phone.getText(text).first().waitFor();
export const tapFirstButton =
  (name: RegExp): OpenState =>
  phone =>
    phone.getButton(name).first().click();
export const toggleSwitch =
  (name: string): OpenState =>
  phone =>
    phone.getControl('switch', name).click();

export const openAddBook = chainSteps(enterAsGuest, 'Add your first book');
export const openLibrary = chainSteps(loadLibrary, tapTab('Library'));
export const openBookDetail = chainSteps(openLibrary, /^Jane Eyre/);
export const openHistory = chainSteps(loadLibrary, tapTab('History'));
export const openLockedApps = chainSteps(enterAsGuest, tapTab('Locked apps'));
export const openAppPicker = chainSteps(
  openLockedApps,
  'Add apps and websites',
  'Agree and open Settings',
);
export const openActiveSession = chainSteps(
  loadLibrary,
  lockOneApp,
  /^Start session/,
  'Start reading',
  waitForText('End early'),
);
export const openCheckIn = chainSteps(
  openActiveSession,
  phone => phone.advanceClock('+1 hour'),
  waitForText('Check-in'),
);
export const openFilledCheckIn = chainSteps(
  openCheckIn,
  fillFields({
    'Page reached': '193',
    'Your note':
      'The fortune-teller is Rochester in disguise. He wants Jane to confess, and she gives nothing away.',
  }),
);
export const openSummary = chainSteps(
  openFilledCheckIn,
  'Score',
  'Save',
  waitForText('13-day streak'),
);
