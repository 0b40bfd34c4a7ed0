import CloudDownload from 'lucide-react-native/icons/cloud-download';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { LoadingState } from '../../components/LoadingState';
import { ScrollScreen } from '../../components/Screen';
import { useApp, useAppState } from '../../hooks/useApp';
import { syncNow } from '../../store/sync';
import { formatCount } from '../../utils/format';

/** Shown after sign-in on a new phone, while the account's library arrives. */
export function FirstSyncScreen({
  onSkip,
}: {
  onSkip: () => void;
}): ReactElement {
  const app = useApp();
  const { books, notes } = useAppState(state => state.library);
  const hasFailed = useAppState(state => state.syncActivity === 'failed');
  return (
    <ScrollScreen
      footer={
        <Button
          variant="quiet"
          label="Continue without waiting"
          onPress={onSkip}
        />
      }
    >
      {hasFailed ? (
        <EmptyState
          icon={WifiOff}
          tone="warning"
          title="Couldn't get your library"
          description="You are signed in. It will arrive once the server can be reached."
        >
          <Button label="Try again" onPress={() => syncNow(app)} />
        </EmptyState>
      ) : (
        <EmptyState
          icon={CloudDownload}
          title="Getting your library"
          description="This only happens once on each phone."
        >
          <LoadingState
            label={`${formatCount(books.size, 'book')} and ${formatCount(notes.size, 'note')} so far`}
          />
        </EmptyState>
      )}
    </ScrollScreen>
  );
}
