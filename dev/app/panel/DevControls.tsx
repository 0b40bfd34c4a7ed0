import X from 'lucide-react-native/icons/x';
import moment from 'moment';
import type { ReactElement } from 'react';
import { Button } from '../../../frontend/src/components/Button';
import { Column, Row } from '../../../frontend/src/components/Flex';
import { IconButton } from '../../../frontend/src/components/IconButton';
import { PillButton } from '../../../frontend/src/components/Pill';
import { ScrollScreen } from '../../../frontend/src/components/Screen';
import { TabHeader } from '../../../frontend/src/components/ScreenHeader';
import { SectionLabel } from '../../../frontend/src/components/Text';
import { useAction } from '../../../frontend/src/hooks/useAction';
import { useApp } from '../../../frontend/src/hooks/useApp';
import { useClock } from '../../../frontend/src/hooks/useClock';
import { continueAsGuest } from '../../../frontend/src/store/account';
import {
  mergeIntoProfile,
  writeDeviceValues,
} from '../../../frontend/src/store/persistence';
import { advanceClock, type FakeDevice } from '../fakes/fakeDevice';
import {
  createSampleLibrary,
  LIBRARY_SIZES,
  type LibrarySize,
} from '../sample/sampleLibrary';
import { DeviceControls } from './DeviceControls';
import { DeviceOutputs } from './DeviceOutputs';

const CLOCK_STEPS_MIN = {
  '+1 min': 1,
  '+10 min': 10,
  '+1 hour': 60,
  '+1 day': 24 * 60,
  '−1 hour': -60,
};

export interface DevPanelProps {
  device: FakeDevice;
  onRelaunch: () => void;
  onReset: () => void;
}

interface DevControlsProps extends DevPanelProps {
  onOpenBlockedApp: () => void;
  onClose: () => void;
}

export function DevControls({
  device,
  onRelaunch,
  onReset,
  onOpenBlockedApp,
  onClose,
}: DevControlsProps): ReactElement {
  const app = useApp();
  const time = useClock(now => moment(now).format('ddd D MMM, HH:mm'));
  const loading = useAction(async (size: LibrarySize) => {
    await continueAsGuest(app);
    await mergeIntoProfile(app, () =>
      createSampleLibrary(size, app.services.clock.getCurrentTime()),
    );
    await writeDeviceValues(app, { isOnboarded: true });
    onClose();
  });

  return (
    <ScrollScreen
      header={
        <TabHeader title="Dev panel">
          <IconButton icon={X} label="Close dev panel" onPress={onClose} />
        </TabHeader>
      }
    >
      <Button label="Open a blocked app" onPress={onOpenBlockedApp} />
      <Row gap="sm">
        <Button
          fill
          variant="secondary"
          label="Relaunch"
          onPress={onRelaunch}
        />
        <Button
          fill
          variant="secondary"
          label="Reset phone"
          onPress={onReset}
        />
      </Row>
      <Column>
        <SectionLabel>Clock: {time}</SectionLabel>
        <Row gap="xs" wrap>
          {Object.entries(CLOCK_STEPS_MIN).map(([label, minutes]) => (
            <PillButton
              key={label}
              label={label}
              onPress={() => advanceClock(device, minutes)}
            />
          ))}
        </Row>
      </Column>
      <Column>
        <SectionLabel>
          {loading.isPending ? 'Loading…' : 'Load a library'}
        </SectionLabel>
        <Row gap="xs" wrap>
          {Object.entries(LIBRARY_SIZES).map(([label, size]) => (
            <PillButton
              key={label}
              label={label}
              onPress={() => loading.run(size)}
            />
          ))}
        </Row>
      </Column>
      <DeviceControls device={device} />
      <DeviceOutputs device={device} onClose={onClose} />
    </ScrollScreen>
  );
}
