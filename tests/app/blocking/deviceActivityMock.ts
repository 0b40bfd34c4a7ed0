/**
 * react-native-device-activity 0.6.1, as its `src/index.ts` and `ios/Shared.swift` behave.
 *
 *     jest.mock('react-native-device-activity', () =>
 *       jest.requireActual('./deviceActivityMock'),
 *     );
 */

interface Selection {
  apps: string[];
  categories: string[];
}

interface SelectionInput {
  activitySelectionToken: string;
}

type StatusListener = (event: { authorizationStatus: number }) => void;

export const AuthorizationStatus = { notDetermined: 0, denied: 1, approved: 2 };

const EMPTY_SELECTION: Selection = { apps: [], categories: [] };

function createState() {
  return {
    authorizationStatus: AuthorizationStatus.notDetermined,
    isStatusLoaded: true,
    willUserApprove: true,
    shouldBlockFail: false,
    blocklist: EMPTY_SELECTION,
    whitelist: EMPTY_SELECTION,
    userDefaults: new Map<string, unknown>(),
    listeners: new Set<StatusListener>(),
  };
}

let state = createState();

function addSelection(selection: Selection, input: SelectionInput): Selection {
  // `atob` throws for invalid base64, where the Swift code crashes the app.
  const addition: Selection = JSON.parse(atob(input.activitySelectionToken));
  return {
    apps: [...selection.apps, ...addition.apps],
    categories: [...selection.categories, ...addition.categories],
  };
}

function getShieldedItems(kind: keyof Selection) {
  return state.blocklist[kind].filter(
    item => !state.whitelist[kind].includes(item),
  );
}

function setAuthorizationStatus(authorizationStatus: number) {
  state.authorizationStatus = authorizationStatus;
  state.listeners.forEach(listener => listener({ authorizationStatus }));
}

export function getAuthorizationStatus() {
  return state.isStatusLoaded
    ? state.authorizationStatus
    : AuthorizationStatus.notDetermined;
}

export async function pollAuthorizationStatus() {
  state.isStatusLoaded = true;
  return state.authorizationStatus;
}

export async function requestAuthorization() {
  if (!state.willUserApprove) {
    setAuthorizationStatus(AuthorizationStatus.denied);
    throw new Error('FamilyControlsError.authorizationCanceled');
  }
  setAuthorizationStatus(AuthorizationStatus.approved);
}

export function onAuthorizationStatusChange(listener: StatusListener) {
  state.listeners.add(listener);
  return { remove: () => state.listeners.delete(listener) };
}

/** Adds to the current blocklist, and reports no failure. */
export function blockSelection(input: SelectionInput) {
  const blocklist = addSelection(state.blocklist, input);
  const isAuthorized =
    state.authorizationStatus >= AuthorizationStatus.approved;
  if (isAuthorized && !state.shouldBlockFail) {
    state.blocklist = blocklist;
  }
}

/** Leaves the whitelist in place. */
export function resetBlocks() {
  state.blocklist = EMPTY_SELECTION;
}

export function addSelectionToWhitelistAndUpdateBlock(input: SelectionInput) {
  state.whitelist = addSelection(state.whitelist, input);
}

export function clearWhitelist() {
  state.whitelist = EMPTY_SELECTION;
}

export function isShieldActive() {
  return (
    getShieldedItems('apps').length + getShieldedItems('categories').length > 0
  );
}

export function userDefaultsSet(key: string, value: unknown) {
  state.userDefaults.set(key, value);
}

export function userDefaultsGet(key: string) {
  return state.userDefaults.get(key);
}

/** The user's and the system's side of Screen Time. */
export const screenTimeControls = {
  reset() {
    state = createState();
  },
  /** Sets the answer to the next authorization prompts. */
  setUserAnswer(answer: 'approved' | 'denied') {
    state.willUserApprove = answer === 'approved';
  },
  setAuthorizationStatus,
  /** The system removes an app's shields along with its authorization. */
  revokeAuthorization() {
    resetBlocks();
    setAuthorizationStatus(AuthorizationStatus.denied);
  },
  setBlockFailure(shouldBlockFail: boolean) {
    state.shouldBlockFail = shouldBlockFail;
  },
  /** After a launch the status reads as not determined until it is polled. */
  relaunchApp() {
    state.isStatusLoaded = false;
  },
  /** Returns a token in the picker's format: base64 of JSON. */
  createSelectionToken(selection: Partial<Selection>) {
    return btoa(JSON.stringify({ ...EMPTY_SELECTION, ...selection }));
  },
  isAppShielded(app: string, category = '') {
    return (
      getShieldedItems('apps').includes(app) ||
      (getShieldedItems('categories').includes(category) &&
        !state.whitelist.apps.includes(app))
    );
  },
};
