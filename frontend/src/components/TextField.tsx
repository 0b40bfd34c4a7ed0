import { useState, type ReactElement } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { radius, spacing } from '../theme/layout';
import { createThemedStyles, useColors } from '../theme/themeContext';
import { fontFamily, textStyles } from '../theme/typography';
import { Column, Row } from './Flex';
import { Caption, ErrorText, Text } from './Text';

export interface TextFieldProps extends TextInputProps {
  label: string;
  /** Keeps `label` for screen readers only, where nearby text already names the field. */
  isLabelHidden?: boolean;
  error?: string | null;
  hint?: string;
  counter?: string;
}

export function TextField({
  label,
  isLabelHidden,
  error,
  hint,
  counter,
  style,
  ...props
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Column gap="xs">
      {!isLabelHidden && (
        <Text variant="label" aria-hidden>
          {label}
        </Text>
      )}
      <TextInput
        aria-label={label}
        maxFontSizeMultiplier={2}
        placeholderTextColor={colors.textSecondary}
        selectionColor={colors.primary}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          styles.input,
          props.multiline && styles.multiline,
          isFocused && styles.focused,
          Boolean(error) && styles.invalid,
          style,
        ]}
        {...props}
      />
      {error || hint || counter ? (
        <Row gap="md" align="flex-start">
          <Column fill>
            {error ? <ErrorText>{error}</ErrorText> : <Caption>{hint}</Caption>}
          </Column>
          {counter ? <Caption>{counter}</Caption> : null}
        </Row>
      ) : null}
    </Column>
  );
}

const useStyles = createThemedStyles(colors => ({
  input: {
    minHeight: 48,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.input,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
    color: colors.text,
    fontFamily: fontFamily.regular,
    fontSize: textStyles.body.fontSize,
  },
  multiline: {
    minHeight: 140,
    lineHeight: textStyles.body.lineHeight,
    textAlignVertical: 'top',
  },
  focused: {
    borderColor: colors.primary,
    outlineColor: colors.primary,
    outlineStyle: 'solid',
    outlineWidth: 1,
  },
  invalid: { borderColor: colors.error, outlineColor: colors.error },
}));
