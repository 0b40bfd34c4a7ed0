import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { useAppState } from '../hooks/useApp';
import { Banner } from './Banner';

/** The way back to the open session. It also says why the controls that a session locks are disabled. */
export function OpenSessionBanner({
  description,
}: {
  description?: string;
}): ReactElement | null {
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
      description={description}
      action={action}
    />
  ) : (
    <Banner
      icon={Lock}
      title="Finish check-in to unlock"
      description={description}
      action={action}
    />
  );
}
