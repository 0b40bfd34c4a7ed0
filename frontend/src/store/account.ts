import type { AuthProvider, User } from '@reading-focus/domain/api/auth';
import { hasErrorCode } from '../services/api/apiError';
import { trackEvent } from './analytics';
import type { AppContext } from './appContext';
import { resetBlocking } from './blocking';
import { discardLinkCopy, linkGuest, resumeLink } from './link';
import { deviceValuesSchema } from './persistedValues';
import { writeProfile } from './persistence';
import {
  changeIdentity,
  eraseProfile,
  selectUserId,
  switchIdentity,
} from './profile';

export function continueAsGuest(app: AppContext): Promise<void> {
  app.store.setState({ hasSignInExpired: false });
  return changeIdentity(app, async ({ identity }) => {
    if (!identity) {
      await switchIdentity(app, { identity: { type: 'guest' } });
    }
  });
}

/**
 * Clears the tokens unless an account uses them, so that a guest's calls carry none. It never rejects,
 * because each launch repeats it: the iOS keychain outlives even a reinstall.
 */
export async function clearUnusedCredentials(app: AppContext): Promise<void> {
  const { backend, identityProvider } = app.services;
  const state = app.store.getState();
  if (
    state.loadStatus === 'ready' &&
    !selectUserId(state) &&
    !state.linkingUser
  ) {
    await Promise.allSettled([backend.signOut(), identityProvider.signOut()]);
  }
}

async function enterAccount(app: AppContext, user: User): Promise<void> {
  if (app.store.getState().identity?.type === 'guest') {
    await linkGuest(app, user);
  } else {
    await changeIdentity(app, () =>
      switchIdentity(app, { identity: { type: 'account', user } }),
    );
  }
}

/** Links a guest's records to the account. Resolves once the identity has switched, before the first sync. */
export async function signIn(
  app: AppContext,
  provider: AuthProvider,
): Promise<'signedIn' | 'cancelled'> {
  const { backend, identityProvider } = app.services;
  const request = app.store.getState().openSession
    ? null
    : await identityProvider.signIn(provider);
  if (!request) {
    return 'cancelled';
  }
  try {
    await enterAccount(app, await backend.signIn(provider, request));
  } catch (error) {
    await clearUnusedCredentials(app);
    throw error;
  }
  app.store.setState({ hasSignInExpired: false });
  trackEvent(app, 'signed_in');
  return 'signedIn';
}

/** Clears the account's store, unsent records included. The caller syncs and warns first. */
export async function signOut(app: AppContext): Promise<void> {
  await resumeLink(app);
  await changeIdentity(app, async state => {
    if (selectUserId(state)) {
      await eraseProfile(app, { identity: null });
    }
  });
  await clearUnusedCredentials(app);
}

/** Returns the phone to the state of a fresh install. */
async function eraseDevice(app: AppContext): Promise<void> {
  await app.mutexes.storage.runExclusive(async () => {
    await discardLinkCopy(app);
    await eraseProfile(app, deviceValuesSchema.parse({}));
  });
  await resetBlocking(app);
  await clearUnusedCredentials(app);
}

export async function eraseGuestData(app: AppContext): Promise<void> {
  const { identity, openSession } = app.store.getState();
  if (identity?.type === 'guest' && !openSession) {
    await eraseDevice(app);
  }
}

/** Returns to Welcome unless a session is open or a form is unsaved. The account's store waits for its next sign-in. */
export async function handleExpiredSignIn(app: AppContext): Promise<void> {
  const { isDeletionUnconfirmed, openSession } = app.store.getState();
  if (isDeletionUnconfirmed && !openSession) {
    await eraseDevice(app);
    return;
  }
  app.store.setState({ hasSignInExpired: true });
  await changeIdentity(app, async ({ unsavedFormCount }) => {
    if (unsavedFormCount === 0) {
      await switchIdentity(app, { identity: null });
    }
  });
}

async function setDeletionUnconfirmed(
  app: AppContext,
  isDeletionUnconfirmed: boolean,
): Promise<void> {
  // A full disk must not prevent the deletion.
  await writeProfile(app, () => ({ values: { isDeletionUnconfirmed } })).catch(
    () => {},
  );
}

async function requestDeletion(app: AppContext): Promise<void> {
  const state = app.store.getState();
  const userId = selectUserId(state);
  if (!userId || state.openSession) {
    return;
  }
  const isRetry = state.isDeletionUnconfirmed;
  await setDeletionUnconfirmed(app, true);
  try {
    await app.services.backend.deleteAccount(userId);
  } catch (error) {
    if (!hasErrorCode(error, 'session_expired')) {
      throw error;
    }
    if (!isRetry) {
      await setDeletionUnconfirmed(app, false);
      await handleExpiredSignIn(app);
      throw error;
    }
  }
  await eraseDevice(app);
}

/**
 * Rejects and erases nothing unless the server confirms. If only its response was lost, the next
 * request finds the tokens void, and the phone is erased then.
 */
export function deleteAccount(app: AppContext): Promise<void> {
  // A concurrent sync would clear `isDeletionUnconfirmed` when it completes.
  return app.mutexes.sync.runExclusive(() => requestDeletion(app));
}
