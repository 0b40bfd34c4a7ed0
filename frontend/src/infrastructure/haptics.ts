import { Presets } from 'react-native-pulsar';
import type { HapticEffect, Haptics } from '../services/device/haptics';

const PRESETS: Record<HapticEffect, () => void> = {
  selection: Presets.System.selection,
  impact: Presets.System.impactLight,
  success: Presets.System.notificationSuccess,
  warning: Presets.System.notificationWarning,
};

export const haptics: Haptics = { play: effect => PRESETS[effect]() };
