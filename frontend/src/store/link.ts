import type { User } from '@reading-focus/domain/api/auth';
import { listRecords } from '@reading-focus/domain/library';
import { mergeFreshSettings } from '@reading-focus/domain/mergeSettings';
import { createStore } from 'zustand/vanilla';
import { splitIntoBatches } from '../services/storage/entry';
import type { AppContext } from './appContext';
import type { Identity } from './persistedValues';
import {
  commitMerge,
  commitWrite,
  openProfileStore,
  writeDeviceValues,
} from './persistence';
import { changeIdentity, readProfile, switchIdentity } from './profile';

/**
 * Copies the guest's records into the store of `linkingUser` as unsent, and then switches to that account.
 * Until the switch the user is still the guest, with the whole library, so it is safe to interrupt and repeat.
 */
function moveGuestToAccount(app: AppContext): Promise<void> {
  return changeIdentity(app, async ({ identity, linkingUser, library }) => {
    if (identity?.type !== 'guest' || !linkingUser) {
      return;
    }
    const account: Identity = { type: 'account', user: linkingUser };
    const accountProfile = await readProfile(app, account);
    const guestRecords = listRecords(library);
    // The store has settings if this account's sign-in expired on this phone earlier.
    if (accountProfile.library.settings && library.settings) {
      guestRecords.settings = mergeFreshSettings(
        accountProfile.library.settings,
        library.settings,
      );
    }

    const accountStore = openProfileStore(app, account);
    const accountCache = createStore(() => accountProfile);
    await commitMerge(accountStore, accountCache, guestRecords);
    await commitWrite(accountStore, accountCache, {
      values: { hasGuestRecords: true },
    });
    await switchIdentity(app, { identity: account });
  });
}

/** Removes the second copy of the guest's records that an unfinished link keeps in the store that is not shown. */
export async function discardLinkCopy(app: AppContext): Promise<void> {
  const { identity, linkingUser } = app.store.getState();
  if (!identity || !linkingUser) {
    return;
  }
  const guestStore = openProfileStore(app, { type: 'guest' });
  if (identity.type === 'account') {
    return guestStore.clear();
  }
  const account: Identity = { type: 'account', user: linkingUser };
  // A store that has synced may hold the account's own unsent edits under the same keys.
  if ((await readProfile(app, account)).syncCursor === null) {
    for (const keys of splitIntoBatches(await guestStore.getAllKeys())) {
      await openProfileStore(app, account).removeMany(keys);
    }
  }
}

/** If it rejects once `linkingUser` is stored, `resumeLink` completes the link. */
export async function linkGuest(app: AppContext, user: User): Promise<void> {
  await app.mutexes.storage.runExclusive(() => discardLinkCopy(app));
  await writeDeviceValues(app, { linkingUser: user });
  await moveGuestToAccount(app);
}

/** Runs whichever steps of a link are left on the phone. Sync pushes the records afterwards. */
export async function resumeLink(app: AppContext): Promise<void> {
  await moveGuestToAccount(app);
  const { identity, linkingUser } = app.store.getState();
  if (identity?.type === 'account' && linkingUser) {
    await discardLinkCopy(app);
    await writeDeviceValues(app, { linkingUser: null });
  }
}
