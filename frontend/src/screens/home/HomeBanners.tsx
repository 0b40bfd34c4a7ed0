import { useNavigation } from '@react-navigation/native';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import FileExclamationPoint from 'lucide-react-native/icons/file-exclamation-point';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Banner } from '../../components/Banner';
import { BlockingBanner } from '../../components/BlockingBanner';
import { useAppState } from '../../hooks/useApp';
import { selectBlockingState } from '../../store/blocking';
import {
  selectDueTakeaways,
  selectIsAwaitingLibrary,
} from '../../store/selectors';
import { formatCount } from '../../utils/format';

function FirstSyncBanner(): ReactElement | null {
  const isAwaitingLibrary = useAppState(selectIsAwaitingLibrary);
  const hasFailed = useAppState(state => state.syncActivity === 'failed');
  if (!isAwaitingLibrary) {
    return null;
  }
  return (
    <Banner
      icon={CloudDownload}
      tone="neutral"
      title="Your library is on its way"
      description={
        hasFailed ? 'It will arrive once the server can be reached.' : undefined
      }
    />
  );
}

function UnreadableRecordsBanner(): ReactElement | null {
  const unreadableCount = useAppState(state => state.unreadableKeys.length);
  const [isDismissed, setIsDismissed] = useState(false);
  if (unreadableCount === 0 || isDismissed) {
    return null;
  }
  return (
    <Banner
      icon={FileExclamationPoint}
      title={`${formatCount(unreadableCount, 'saved item')} couldn't be opened`}
      description="Nothing was deleted, and everything else is here."
      action={{ label: 'Dismiss', onPress: () => setIsDismissed(true) }}
    />
  );
}

export function HomeBanners(): ReactElement {
  const hasUnblockFailed = useAppState(
    state => selectBlockingState(state) === 'unblockFailed',
  );
  return (
    <>
      {hasUnblockFailed && <BlockingBanner />}
      <FirstSyncBanner />
      <UnreadableRecordsBanner />
    </>
  );
}

export function ReviewPrompt(): ReactElement | null {
  const navigation = useNavigation();
  const dueCount = useAppState(state =>
    state.openSession || state.loadStatus === 'partial'
      ? 0
      : selectDueTakeaways(state).length,
  );
  if (dueCount === 0) {
    return null;
  }
  return (
    <View testID="review-prompt">
      <Banner
        icon={Lightbulb}
        tone="neutral"
        title={`${formatCount(dueCount, 'takeaway')} to recall`}
        action={{
          label: 'Review',
          onPress: () => navigation.navigate('Review'),
        }}
      />
    </View>
  );
}
