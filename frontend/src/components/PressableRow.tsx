import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../theme/layout';
import { HapticPressable } from './HapticPressable';

/** The padded, pressable content of one row of a card. */
export function PressableRow(
  props: Omit<ComponentProps<typeof HapticPressable>, 'style'>,
): ReactElement {
  return <HapticPressable style={styles.row} {...props} />;
}

const styles = StyleSheet.create({
  row: {
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
});
