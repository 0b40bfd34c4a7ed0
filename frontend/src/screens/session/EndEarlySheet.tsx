import { getStrictDelaySeconds } from '@reading-focus/domain/session';
import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { useAction } from '../../hooks/useAction';
import { useApp, useAppState } from '../../hooks/useApp';
import { useClock } from '../../hooks/useClock';
import { endSessionEarly } from '../../store/session';

/** Ends the timed period. In strict mode it counts down first, from the moment it appears. */
export function EndSessionButton({ label }: { label: string }): ReactElement {
  const app = useApp();
  const isStrict = useAppState(state => state.isStrictModeEnabled);
  const [requestedAt] = useState(() => app.services.clock.getCurrentTime());
  const delaySeconds = useClock(now =>
    isStrict ? getStrictDelaySeconds(requestedAt, now) : 0,
  );
  const ending = useAction(() => endSessionEarly(app));
  return (
    <Button
      label={delaySeconds > 0 ? `Strict mode: wait ${delaySeconds} s` : label}
      disabled={delaySeconds > 0}
      onPress={ending.run}
    />
  );
}

export function EndEarlySheet({
  onClose,
}: {
  onClose: () => void;
}): ReactElement {
  return (
    <Sheet
      title="End this session early?"
      description="The minutes you have read still count once you check in."
      onClose={onClose}
    >
      <EndSessionButton label="End and check in" />
      <Button variant="secondary" label="Keep reading" onPress={onClose} />
    </Sheet>
  );
}
