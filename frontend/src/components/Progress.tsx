import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Bar, Circle } from 'react-native-progress';
import { useColors } from '../theme/themeContext';

/** Decorative: the text beside it states the value. */
export function ProgressBar({ fraction }: { fraction: number }): ReactElement {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Bar
        progress={fraction}
        animated={false}
        width={null}
        height={6}
        borderWidth={0}
        color={colors.primary}
        unfilledColor={colors.surfaceMuted}
      />
    </View>
  );
}

interface ProgressRingProps {
  fraction: number;
  size: number;
  thickness: number;
  /** Read by screen readers instead of `children`. */
  label: string;
  children: ReactNode;
}

/** Text inside a ring cannot grow past the ring. */
export const RING_FONT_SCALE_LIMIT = 1.2;

export function ProgressRing({
  fraction,
  size,
  thickness,
  label,
  children,
}: ProgressRingProps): ReactElement {
  const colors = useColors();
  return (
    <View accessible role="img" aria-label={label}>
      <Circle
        progress={Math.min(fraction, 1)}
        animated={false}
        size={size}
        thickness={thickness}
        borderWidth={0}
        strokeCap={fraction > 0 ? 'round' : 'butt'}
        color={colors.primary}
        unfilledColor={colors.surfaceMuted}
      />
      <View style={[StyleSheet.absoluteFill, styles.center]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  center: { alignItems: 'center', justifyContent: 'center' },
});
