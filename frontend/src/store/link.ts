import { listRecords } from '@reading-focus/domain/library';
import { mergeFreshSettings } from '@reading-focus/domain/mergeSettings';
import { createStore } from 'zustand/vanilla';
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
export function moveGuestToAccount(app: AppContext): Promise<void> {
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

/** Runs whichever steps of a link are left on the phone. Sync pushes the records afterwards. */
export async function resumeLink(app: AppContext): Promise<void> {
  await moveGuestToAccount(app);
  const { identity, linkingUser } = app.store.getState();
  if (identity?.type === 'account' && linkingUser) {
    await openProfileStore(app, { type: 'guest' }).clear();
    await writeDeviceValues(app, { linkingUser: null });
  }
}
