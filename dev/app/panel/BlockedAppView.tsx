import { MINUTE_MS } from '@reading-focus/domain/time';
import BookOpen from 'lucide-react-native/icons/book-open';
import LockOpen from 'lucide-react-native/icons/lock-open';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Button } from '../../../frontend/src/components/Button';
import { EmptyState } from '../../../frontend/src/components/EmptyState';
import { ScrollScreen } from '../../../frontend/src/components/Screen';
import { useClock } from '../../../frontend/src/hooks/useClock';
import { ColorSchemeContext } from '../../../frontend/src/theme/themeContext';
import { formatCount } from '../../../frontend/src/utils/format';
import { isShieldActive } from '../fakes/fakeAppBlocker';
import type { FakeDevice } from '../fakes/fakeDevice';

interface BlockedAppViewProps {
  device: FakeDevice;
  onClose: () => void;
}

/** What the simulated phone shows when the user opens an app that they chose to lock. */
export function BlockedAppView({
  device,
  onClose,
}: BlockedAppViewProps): ReactElement {
  const block = useStore(device, state =>
    isShieldActive(state) ? state.activeBlock : null,
  );
  const minutesLeft = useClock(now =>
    block
      ? Math.ceil((Date.parse(block.endsAt) - now.getTime()) / MINUTE_MS)
      : 0,
  );
  if (!block) {
    return (
      <ScrollScreen
        footer={<Button label="Back to Reading Focus" onPress={onClose} />}
      >
        <EmptyState
          icon={LockOpen}
          tone="neutral"
          title="The app opened"
          description="Nothing is blocking it."
        />
      </ScrollScreen>
    );
  }
  return (
    <ColorSchemeContext value="dark">
      <ScrollScreen
        footer={<Button label="Open reading app" onPress={onClose} />}
      >
        {minutesLeft > 0 ? (
          <EmptyState
            icon={BookOpen}
            title="Reading session in progress"
            description={`${formatCount(minutesLeft, 'minute')} left`}
          />
        ) : (
          <EmptyState
            icon={BookOpen}
            title="Check in to unlock"
            description="Your session is over."
          />
        )}
      </ScrollScreen>
    </ColorSchemeContext>
  );
}
