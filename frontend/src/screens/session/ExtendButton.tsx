import type { Session } from '@reading-focus/domain/records';
import { getExtensionMinutes } from '@reading-focus/domain/session';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { useAction } from '../../hooks/useAction';
import { useApp } from '../../hooks/useApp';
import { useClock } from '../../hooks/useClock';
import { advanceSession } from '../../store/session';
import { formatCount } from '../../utils/format';

/** Shown for as long as the session can be extended. */
export function ExtendButton({
  session,
}: {
  session: Session;
}): ReactElement | null {
  const app = useApp();
  const minutes = useClock(now => getExtensionMinutes(session, now));
  const extension = useAction(() => advanceSession(app, 'extend'));
  if (minutes === 0) {
    return null;
  }
  const isActive = session.state === 'active';
  return (
    <Button
      fill={isActive}
      variant="secondary"
      icon={Plus}
      label={
        isActive ? `Add ${formatCount(minutes, 'minute')}` : 'Keep reading'
      }
      onPress={extension.run}
    />
  );
}
