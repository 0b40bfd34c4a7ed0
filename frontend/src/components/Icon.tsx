import { memo, type ComponentType, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../theme/colors';
import { useColors } from '../theme/themeContext';

export type Glyph = ComponentType<{ size?: number; color?: string }>;

export type Tone = 'primary' | 'warning' | 'neutral' | 'selected';

export const TONE_COLORS: Record<
  Tone,
  { foreground: ColorName; background: ColorName }
> = {
  primary: { foreground: 'primary', background: 'primaryContainer' },
  warning: { foreground: 'streak', background: 'streakContainer' },
  neutral: { foreground: 'textSecondary', background: 'surfaceMuted' },
  selected: { foreground: 'onPrimary', background: 'primary' },
};

interface IconProps {
  glyph: Glyph;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control or text beside it carries the label. */
export const Icon = memo(function Icon({
  glyph: GlyphComponent,
  size = 20,
  color = 'text',
}: IconProps): ReactElement {
  const colors = useColors();
  return (
    <View aria-hidden>
      <GlyphComponent size={size} color={colors[color]} />
    </View>
  );
});

interface IconBadgeProps {
  glyph: Glyph;
  tone?: Tone;
  size?: 'small' | 'large';
}

export function IconBadge({
  glyph,
  tone = 'primary',
  size = 'small',
}: IconBadgeProps): ReactElement {
  const colors = useColors();
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <View
      style={[
        styles.badge,
        styles[size],
        { backgroundColor: colors[background] },
      ]}
    >
      <Icon
        glyph={glyph}
        color={foreground}
        size={size === 'large' ? 40 : 18}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center' },
  small: { width: 34, height: 34, borderRadius: 10 },
  large: { width: 92, height: 92, borderRadius: 46 },
});
