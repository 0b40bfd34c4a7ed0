import { getPlannedEnd } from '@reading-focus/domain/session';
import type {
  AppPickerProps,
  AppSelection,
  BlockerStatus,
} from '../services/device/appBlocker';
import type { AppContext } from './appContext';
import type { AppState } from './appState';
import { writeDeviceValues } from './persistence';

export type BlockingState =
  | 'checking'
  | 'noPermission'
  | 'serviceStopped'
  | 'noSelection'
  /** The next session will block. */
  | 'ready'
  | 'blocking'
  | 'blockFailed'
  | 'unblockFailed';

/** A blocker that cannot report its status is treated as one that cannot block. */
const UNAVAILABLE_STATUS: BlockerStatus = {
  permission: 'notDetermined',
  isServiceStopped: false,
  isBlocking: false,
};

export function selectBlockingState({
  blockerStatus,
  blockedSelection,
  openSession,
}: AppState): BlockingState {
  if (!blockerStatus) {
    return 'checking';
  }
  if (blockerStatus.permission !== 'approved') {
    return 'noPermission';
  }
  if (blockerStatus.isServiceStopped) {
    return 'serviceStopped';
  }
  if (blockerStatus.isBlocking) {
    return openSession ? 'blocking' : 'unblockFailed';
  }
  if (!blockedSelection) {
    return 'noSelection';
  }
  return openSession ? 'blockFailed' : 'ready';
}

async function applyBlock(app: AppContext): Promise<void> {
  const { appBlocker } = app.services;
  const { openSession, blockedSelection, allowedSelection } =
    app.store.getState();
  if (!openSession || !blockedSelection) {
    await appBlocker.unblockApps();
  } else if ((await appBlocker.getStatus()).permission === 'approved') {
    const endsAt =
      openSession.endedAt ?? getPlannedEnd(openSession).toISOString();
    await appBlocker.blockApps({ blockedSelection, allowedSelection, endsAt });
  }
}

/** Without Screen Time access the saved tokens are void: they would look selected and block nothing. */
async function discardVoidSelections(app: AppContext): Promise<void> {
  const { blockedSelection, allowedSelection } = app.store.getState();
  if (
    app.services.appBlocker.mechanism === 'screenTime' &&
    (blockedSelection || allowedSelection)
  ) {
    await writeDeviceValues(app, {
      blockedSelection: null,
      allowedSelection: null,
    });
  }
}

/**
 * Makes the device match the state: apps are blocked exactly while a session is open. Idempotent.
 * It never rejects; a failure shows in `selectBlockingState`, and the next call tries again.
 */
export function reconcileBlocking(app: AppContext): Promise<void> {
  return app.mutexes.blocking.runExclusive(async () => {
    await applyBlock(app).catch(() => {});
    const blockerStatus = await app.services.appBlocker
      .getStatus()
      .catch(() => UNAVAILABLE_STATUS);
    app.store.setState({ blockerStatus });
    // Not on `notDetermined`, which iOS reports briefly at launch even when access is approved.
    if (blockerStatus.permission === 'denied') {
      await discardVoidSelections(app).catch(() => {});
    }
  });
}

/** Reconciles after a session opened or closed, when the last status no longer describes the device. */
export function resetBlocking(app: AppContext): Promise<void> {
  app.store.setState({ blockerStatus: null });
  return reconcileBlocking(app);
}

export async function requestBlockingPermission(
  app: AppContext,
): Promise<void> {
  const { appBlocker } = app.services;
  // A phone restored from a backup has the old phone's selection and no permission.
  if ((await appBlocker.getStatus()).permission !== 'approved') {
    await discardVoidSelections(app);
  }
  await appBlocker.requestPermission();
  await reconcileBlocking(app);
}

export async function saveSelection(
  app: AppContext,
  purpose: AppPickerProps['purpose'],
  selection: AppSelection | null,
): Promise<'saved' | 'tooLarge' | 'sessionOpen'> {
  if (app.store.getState().openSession) {
    return 'sessionOpen';
  }
  if (
    selection &&
    Math.max(selection.appCount, selection.categoryCount, selection.webCount) >
      app.services.appBlocker.maxSelectionCount
  ) {
    return 'tooLarge';
  }
  await writeDeviceValues(
    app,
    purpose === 'block'
      ? { blockedSelection: selection }
      : { allowedSelection: selection },
  );
  return 'saved';
}
