import { useNavigation } from '@react-navigation/native';
import type { PermissionStatus } from '../services/device/common';
import { requestBlockingPermission } from '../store/blocking';
import { showActionError } from './useAction';
import { useApp } from './useApp';
import { useOnReturn } from './useOnReturn';

interface BlockingPermission {
  /** Asks for permission if it is missing, and calls `onApproved` once it is there. */
  ensurePermission: (onApproved: () => void) => void;
  openSettings: () => void;
}

/** Every route to the accessibility permission passes the disclosure screen, as Google Play requires. */
export function useBlockingPermission(): BlockingPermission {
  const app = useApp();
  const navigation = useNavigation();
  const runOnReturn = useOnReturn();
  const { appBlocker } = app.services;

  function getPermission(): PermissionStatus | undefined {
    return app.store.getState().blockerStatus?.permission;
  }

  function isApproved(): boolean {
    return getPermission() === 'approved';
  }

  function needsDisclosure(): boolean {
    return appBlocker.mechanism === 'accessibility' && !isApproved();
  }

  function ensurePermission(onApproved: () => void): void {
    function continueIfApproved(): void {
      if (isApproved()) {
        onApproved();
      }
    }

    if (isApproved()) {
      onApproved();
    } else if (needsDisclosure()) {
      runOnReturn(continueIfApproved);
      navigation.navigate('BlockingDisclosure');
    } else {
      requestBlockingPermission(app).then(continueIfApproved, showActionError);
    }
  }

  /** iOS lists the app under Screen Time only after it has asked once. */
  function openSettings(): void {
    if (needsDisclosure()) {
      navigation.navigate('BlockingDisclosure');
    } else if (getPermission() === 'notDetermined') {
      requestBlockingPermission(app).catch(showActionError);
    } else {
      appBlocker.openSettings().catch(showActionError);
    }
  }

  return { ensurePermission, openSettings };
}
