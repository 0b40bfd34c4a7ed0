import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import type { ReactElement } from 'react';
import { useApp, useAppState } from '../hooks/useApp';
import { useBlockingPermission } from '../hooks/useBlockingPermission';
import { reconcileBlocking, selectBlockingState } from '../store/blocking';
import { Banner } from './Banner';

/** Says why apps are not, or will not be, locked. Renders nothing while blocking works. */
export function BlockingBanner(): ReactElement | null {
  const app = useApp();
  const { openSettings } = useBlockingPermission();
  const settingsAction = { label: 'Settings', onPress: openSettings };
  const retryAction = { label: 'Retry', onPress: () => reconcileBlocking(app) };

  switch (useAppState(selectBlockingState)) {
    case 'noPermission':
      return (
        <Banner
          icon={ShieldOff}
          title="Blocking off — reading still tracked"
          action={settingsAction}
        />
      );
    case 'noSelection':
      return (
        <Banner
          icon={ShieldOff}
          tone="neutral"
          title="No apps chosen to lock"
          description="Your reading is still tracked."
        />
      );
    case 'serviceStopped':
      return (
        <Banner
          icon={ShieldAlert}
          title="Your phone stopped the blocker"
          description="Turn Reading Focus off and on again under Accessibility."
          action={settingsAction}
        />
      );
    case 'blockFailed':
      return (
        <Banner
          icon={ShieldAlert}
          title="Couldn't lock your apps"
          description="Your reading is still tracked."
          action={retryAction}
        />
      );
    case 'unblockFailed':
      return (
        <Banner
          icon={ShieldAlert}
          title="Couldn't unlock your apps"
          action={retryAction}
        />
      );
    default:
      return null;
  }
}
