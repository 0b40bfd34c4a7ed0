import { createContext, use, type ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import type { HapticEffect } from '../services/device/haptics';
import { DoubleTapGuardContext } from './DoubleTapGuard';

/** Plays an effect, unless the user has turned haptics off. */
export const HapticsContext = createContext<(effect: HapticEffect) => void>(
  () => {},
);

interface HapticPressableProps extends Omit<
  PressableProps,
  'style' | 'onPress'
> {
  onPress: () => void;
  hapticEffect?: HapticEffect;
  ignoresDoubleTap?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: pressed and disabled states, and haptic feedback. */
export function HapticPressable({
  onPress,
  hapticEffect = 'selection',
  ignoresDoubleTap,
  style,
  ...props
}: HapticPressableProps): ReactElement {
  const playHaptic = use(HapticsContext);
  const guardPoint = use(DoubleTapGuardContext);

  function handlePress(event: GestureResponderEvent): void {
    if (ignoresDoubleTap) {
      guardPoint(event);
    }
    playHaptic(hapticEffect);
    onPress();
  }

  return (
    <Pressable
      role="button"
      onPress={handlePress}
      style={({ pressed }) => [
        style,
        pressed && styles.pressed,
        props.disabled && styles.disabled,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.4 },
});
