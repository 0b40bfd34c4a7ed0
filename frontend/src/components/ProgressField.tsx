import {
  allowsPercent,
  type ProgressError,
  type ProgressInput,
} from '@reading-focus/domain/progress';
import type { BookFormat } from '@reading-focus/domain/records';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { spacing } from '../theme/layout';
import { fontFamily } from '../theme/typography';
import { formatNumber } from '../utils/format';
import { listOptions } from '../utils/options';
import { Column, Row } from './Flex';
import { PillChoice } from './Pill';
import { Caption, ErrorText, Text } from './Text';
import { TextField } from './TextField';

const FIELD_WIDTH = 92;

const UNIT_OPTIONS = listOptions({ pages: 'Pages', percent: 'Percent' });

export function formatProgressError(
  error: ProgressError | undefined,
  totalPages: number,
  startPage = 0,
): string | undefined {
  const messages = {
    empty: undefined,
    notWholeNumber: 'Enter a whole number.',
    beforeStart: `That is before page ${formatNumber(startPage)}, where you started.`,
    beyondTotal: `This book has ${formatNumber(totalPages)} pages.`,
    beyondHundredPercent: 'Enter 100 or less.',
  };
  return error && messages[error];
}

interface ProgressUnitChoiceProps {
  value: ProgressInput;
  onChange: (value: ProgressInput) => void;
  format: BookFormat;
}

/** Changing the unit clears the number, which would otherwise mean another position. */
export function ProgressUnitChoice({
  value,
  onChange,
  format,
}: ProgressUnitChoiceProps): ReactElement | null {
  if (!allowsPercent(format) && value.unit === 'pages') {
    return null;
  }
  return (
    <PillChoice
      label="Progress unit"
      options={UNIT_OPTIONS}
      value={value.unit}
      onChange={unit =>
        onChange({ unit, text: unit === value.unit ? value.text : '' })
      }
    />
  );
}

interface ProgressFieldProps extends ProgressUnitChoiceProps {
  hint: string;
  error?: string;
  autoFocus?: boolean;
}

/** Asks for a page or, for an e-book or PDF, a percentage. */
export function ProgressField({
  value,
  onChange,
  format,
  hint,
  error,
  autoFocus,
}: ProgressFieldProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const label = value.unit === 'percent' ? 'Percent reached' : 'Page reached';
  return (
    <Column gap="xs">
      <Row gap="md">
        <Column fill>
          <Text variant="title" aria-hidden>
            {label}
          </Text>
          <Caption>{hint}</Caption>
        </Column>
        <TextField
          label={label}
          isLabelHidden
          inputMode="numeric"
          selectTextOnFocus
          autoFocus={autoFocus}
          placeholder={value.unit === 'percent' ? '%' : '–'}
          value={value.text}
          onChangeText={text => onChange({ ...value, text })}
          style={[
            styles.input,
            { width: FIELD_WIDTH * Math.min(fontScale, 1.5) },
          ]}
        />
      </Row>
      {error ? <ErrorText>{error}</ErrorText> : null}
      <ProgressUnitChoice value={value} onChange={onChange} format={format} />
    </Column>
  );
}

const styles = StyleSheet.create({
  input: {
    paddingHorizontal: spacing.xs,
    fontFamily: fontFamily.display,
    fontSize: 22,
    textAlign: 'center',
  },
});
