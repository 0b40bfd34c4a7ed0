import type { ReactElement } from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
} from 'react-native';
import type { ColorName } from '../theme/colors';
import { useColors } from '../theme/themeContext';
import { textStyles, type TextVariant } from '../theme/typography';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
}

export function Text({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...props
}: TextProps): ReactElement {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      style={[
        textStyles[variant],
        { color: colors[color], textAlign: align, flexShrink: 1 },
        style,
      ]}
      {...props}
    />
  );
}

/** Quiet supporting text. */
export function Caption(props: TextProps): ReactElement {
  return <Text variant="caption" color="textSecondary" {...props} />;
}

/** The small capitals above a group or at the top of a card. */
export function SectionLabel(props: TextProps): ReactElement {
  return (
    <Text variant="eyebrow" color="textSecondary" role="heading" {...props} />
  );
}

export function ErrorText(props: TextProps): ReactElement {
  return (
    <Text
      variant="caption"
      color="error"
      role="alert"
      aria-live="polite"
      {...props}
    />
  );
}
