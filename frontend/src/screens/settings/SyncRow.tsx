import { getLocalDate } from '@reading-focus/domain/time';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { ListRow } from '../../components/ListRow';
import { useAction } from '../../hooks/useAction';
import { useApp, useAppState } from '../../hooks/useApp';
import type { AppState } from '../../store/appState';
import { syncNow } from '../../store/sync';
import { useColors } from '../../theme/themeContext';
import {
  formatCount,
  formatDay,
  formatTime,
  joinDetails,
} from '../../utils/format';

function selectSyncStatus({
  lastSyncedAt,
  pendingRecords,
  syncActivity,
  today,
}: AppState): string {
  const lastSync = lastSyncedAt
    ? `Last synced: ${formatDay(getLocalDate(lastSyncedAt), today)}, ${formatTime(new Date(lastSyncedAt))}`
    : 'Not synced yet';
  return joinDetails(
    syncActivity === 'failed' && "Couldn't sync",
    lastSync,
    pendingRecords.size > 0 &&
      `${formatCount(pendingRecords.size, 'change')} unsent`,
  );
}

export function SyncRow(): ReactElement {
  const app = useApp();
  const colors = useColors();
  const isSyncing = useAppState(state => state.syncActivity === 'syncing');
  const sync = useAction(() => syncNow(app));
  return (
    <ListRow
      icon={RefreshCw}
      title="Sync now"
      description={useAppState(selectSyncStatus)}
      trailing={
        <ActivityIndicator
          aria-hidden
          animating={isSyncing}
          color={colors.primary}
        />
      }
      onPress={sync.run}
    />
  );
}
