import { useNavigation } from '@react-navigation/native';
import FileExclamationPoint from 'lucide-react-native/icons/file-exclamation-point';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Lock from 'lucide-react-native/icons/lock';
import Timer from 'lucide-react-native/icons/timer';
import { useState, type ReactElement } from 'react';
import { Banner } from '../../components/Banner';
import { BlockingBanner } from '../../components/BlockingBanner';
import { useAppState } from '../../hooks/useApp';
import { selectBlockingState } from '../../store/blocking';
import { selectDueTakeaways } from '../../store/selectors';
import { formatCount } from '../../utils/format';

function OpenSessionBanner(): ReactElement | null {
  const navigation = useNavigation();
  const session = useAppState(state => state.openSession);
  if (!session) {
    return null;
  }
  const action = {
    label: 'Open',
    onPress: () => navigation.navigate('Session', { sessionId: session.id }),
  };
  return session.state === 'active' ? (
    <Banner
      icon={Timer}
      tone="primary"
      title="Your session is running"
      action={action}
    />
  ) : (
    <Banner icon={Lock} title="Finish check-in to unlock" action={action} />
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
      <OpenSessionBanner />
      {hasUnblockFailed && <BlockingBanner />}
      <UnreadableRecordsBanner />
    </>
  );
}

export function ReviewPrompt(): ReactElement | null {
  const navigation = useNavigation();
  const dueCount = useAppState(state =>
    state.openSession ? 0 : selectDueTakeaways(state).length,
  );
  if (dueCount === 0) {
    return null;
  }
  return (
    <Banner
      icon={Lightbulb}
      tone="neutral"
      title={`${formatCount(dueCount, 'takeaway')} to recall`}
      action={{ label: 'Review', onPress: () => navigation.navigate('Review') }}
    />
  );
}
