import { NativeModules } from 'react-native';

NativeModules.RNPulsar = { Pulsar_play: jest.fn() };

const { haptics } = jest.requireActual('./haptics');

test.each([
  ['selection', 'SystemSelection'],
  ['impact', 'SystemImpactLight'],
  ['success', 'SystemNotificationSuccess'],
  ['warning', 'SystemNotificationWarning'],
])('%s plays %s', (effect, expectedPreset) => {
  haptics.play(effect);

  expect(NativeModules.RNPulsar.Pulsar_play).toHaveBeenLastCalledWith(
    expectedPreset,
  );
});
