import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Column } from '../../../frontend/src/components/Flex';
import { PillChoice } from '../../../frontend/src/components/Pill';
import { SectionLabel } from '../../../frontend/src/components/Text';
import { TextField } from '../../../frontend/src/components/TextField';
import type { PermissionStatus } from '../../../frontend/src/services/device/common';
import type { FakeDevice, FakeDeviceState } from '../fakes/fakeDevice';

const PERMISSIONS: PermissionStatus[] = ['notDetermined', 'approved', 'denied'];

/** One control for each permission and each fault of the simulated phone. */
export function DeviceControls({
  device,
}: {
  device: FakeDevice;
}): ReactElement {
  const state = useStore(device);

  function renderChoice<Key extends keyof FakeDeviceState>(
    label: string,
    key: Key,
    values: FakeDeviceState[Key][],
  ): ReactElement {
    return (
      <Column>
        <SectionLabel>{label}</SectionLabel>
        <PillChoice
          label={label}
          options={values.map(value => ({ value, label: String(value) }))}
          value={state[key]}
          onChange={value => device.setState({ [key]: value })}
        />
      </Column>
    );
  }

  return (
    <>
      {renderChoice('Online', 'isOnline', [true, false])}
      {renderChoice('AI', 'aiBehavior', ['works', 'fails', 'timesOut'])}
      {renderChoice('Blocking permission', 'blockingPermission', PERMISSIONS)}
      {renderChoice('Camera permission', 'cameraPermission', PERMISSIONS)}
      {renderChoice(
        'Notification permission',
        'notificationPermission',
        PERMISSIONS,
      )}
      {renderChoice('Blocker', 'blockerBehavior', [
        'works',
        'fails',
        'stopped',
        'ignoresUnblock',
      ])}
      {renderChoice('Storage', 'storageBehavior', ['works', 'fails'])}
      {renderChoice('Sign-in', 'signInBehavior', [
        'works',
        'fails',
        'cancelled',
      ])}
      {renderChoice('Purchase', 'purchaseBehavior', [
        'works',
        'fails',
        'cancelled',
        'pending',
      ])}
      {renderChoice('Ad', 'adBehavior', ['works', 'fails', 'hangs'])}
      <TextField
        label="Test account"
        autoCapitalize="none"
        value={state.signInSubject}
        onChangeText={signInSubject => device.setState({ signInSubject })}
      />
    </>
  );
}
