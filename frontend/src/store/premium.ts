import type { PurchaseProof } from '@reading-focus/domain/api/subscription';
import type { BillingStatus, PurchaseResult } from '../services/device/billing';
import type { Unsubscribe } from '../services/device/common';
import { writeEntries } from '../services/storage/entry';
import { encodeValues } from '../services/storage/storedValues';
import { trackEvent } from './analytics';
import type { AppContext } from './appContext';
import { openDeviceStore, writeDeviceValues } from './persistence';
import { selectUserId } from './profile';

/** Ignores `isPremium` once another account is signed in. */
function saveAccountPremium(
  app: AppContext,
  userId: string,
  isPremium: boolean,
): Promise<void> {
  return app.mutexes.storage.runExclusive(async () => {
    const previous = app.store.getState().identity;
    if (
      previous?.type === 'account' &&
      previous.user.id === userId &&
      previous.user.isPremium !== isPremium
    ) {
      const identity = { ...previous, user: { ...previous.user, isPremium } };
      app.store.setState({ identity });
      await writeEntries(openDeviceStore(app), encodeValues({ identity }));
    }
  });
}

async function mirrorPurchase(
  app: AppContext,
  proof: PurchaseProof | null,
): Promise<void> {
  const { identity } = app.store.getState();
  if (proof && identity?.type === 'account' && !identity.user.isPremium) {
    const { isPremium } = await app.services.backend.mirrorSubscription(
      identity.user.id,
      proof,
    );
    await saveAccountPremium(app, identity.user.id, isPremium);
  }
}

/** A paid subscription takes effect even if storage or the server fails; `refreshPremium` repeats both. */
async function applyBillingStatus(
  app: AppContext,
  { isPremium, proof }: BillingStatus,
): Promise<void> {
  // First, so that a rewrite that continues after the purchase finds the account premium.
  await mirrorPurchase(app, proof).catch(() => {});
  app.store.setState({ hasStoreSubscription: isPremium });
  await writeDeviceValues(app, { hasStoreSubscription: isPremium }).catch(
    () => {},
  );
}

/** Learns of a subscription that was bought, or has lapsed, on another phone of the account. */
async function refreshAccountPremium(app: AppContext): Promise<void> {
  const userId = selectUserId(app.store.getState());
  if (userId) {
    const { isPremium } = await app.services.backend.fetchUser(userId);
    await saveAccountPremium(app, userId, isPremium);
  }
}

/** Asks the server and the store again. While one cannot be reached, its last answer stands. */
export async function refreshPremium(app: AppContext): Promise<void> {
  await refreshAccountPremium(app).catch(() => {});
  await app.services.billing.getStatus().then(
    status => applyBillingStatus(app, status),
    () => {},
  );
}

/** A purchase made as a guest is mirrored once the user signs in. */
export function watchAccountPremium(app: AppContext): Unsubscribe {
  return app.store.subscribe((state, previous) => {
    if (selectUserId(state) !== selectUserId(previous)) {
      void refreshPremium(app);
    }
  });
}

export async function purchasePremium(
  app: AppContext,
): Promise<PurchaseResult['outcome']> {
  const result = await app.services.billing.purchase();
  if (result.outcome === 'purchased') {
    await applyBillingStatus(app, result);
    trackEvent(app, 'purchase_completed');
  }
  return result.outcome;
}

/** Resolves with whether the store found a subscription. */
export async function restorePremium(app: AppContext): Promise<boolean> {
  const status = await app.services.billing.restore();
  await applyBillingStatus(app, status);
  return status.isPremium;
}

/** True at most once for `sessionId`, across restarts. If that cannot be recorded, no ad is shown. */
export async function claimAdSlot(
  app: AppContext,
  sessionId: string,
): Promise<boolean> {
  if (app.store.getState().lastAdSessionId === sessionId) {
    return false;
  }
  return writeDeviceValues(app, { lastAdSessionId: sessionId }).then(
    () => true,
    () => false,
  );
}
