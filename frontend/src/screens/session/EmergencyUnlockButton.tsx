import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { useAction } from '../../hooks/useAction';
import { useApp, useAppState } from '../../hooks/useApp';
import { selectEmergencyUnlocksLeft } from '../../store/selectors';
import { unlockInEmergency } from '../../store/session';
import { EndSessionButton } from './EndEarlySheet';

export function EmergencyUnlockButton(): ReactElement {
  const app = useApp();
  const leftCount = useAppState(selectEmergencyUnlocksLeft);
  const isActive = useAppState(state => state.openSession?.state === 'active');
  const [isConfirming, setIsConfirming] = useState(false);
  const closeSheet = (): void => setIsConfirming(false);
  const unlock = useAction(() => unlockInEmergency(app));

  const description =
    leftCount > 0
      ? `This session will not count, and it breaks your streak for the day. You have ${leftCount} left this month. A check-in takes a minute and costs nothing.`
      : 'You have none left this month. A check-in takes a minute, and works offline too.';
  return (
    <>
      <Button
        variant="quiet"
        label={`Emergency unlock · ${leftCount} left`}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <Sheet
          title="Emergency unlock"
          description={description}
          onClose={closeSheet}
        >
          {isActive ? (
            <EndSessionButton label="Check in instead" />
          ) : (
            <Button label="Check in instead" onPress={closeSheet} />
          )}
          {leftCount > 0 && (
            <Button
              variant="destructive"
              label="Unlock now"
              onPress={unlock.run}
            />
          )}
          {isActive && (
            <Button
              variant="secondary"
              label="Keep reading"
              onPress={closeSheet}
            />
          )}
        </Sheet>
      )}
    </>
  );
}
