import { clampNumber } from '@reading-focus/domain/numbers';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { Card } from './Card';
import { Column, Row } from './Flex';
import { IconButton } from './IconButton';
import { PillChoice } from './Pill';
import { Caption, Text } from './Text';

const STEP_MIN = 5;
const PRESET_OPTIONS = [10, 20, 30, 45, 60].map(value => ({
  value,
  label: String(value),
}));

interface MinutesPickerProps {
  /** Follows the number, as in "minutes a day". */
  unitLabel: string;
  value: number;
  minimum: number;
  maximum: number;
  onChange: (minutes: number) => void;
}

export function MinutesPicker({
  unitLabel,
  value,
  minimum,
  maximum,
  onChange,
}: MinutesPickerProps): ReactElement {
  function selectStep(stepIndex: number): void {
    onChange(clampNumber(stepIndex * STEP_MIN, minimum, maximum));
  }

  return (
    <Card>
      <Row gap="sm">
        <IconButton
          icon={Minus}
          label="Fewer minutes"
          disabled={value <= minimum}
          onPress={() => selectStep(Math.ceil(value / STEP_MIN) - 1)}
        />
        <Column
          fill
          align="center"
          accessible
          role="status"
          aria-live="polite"
          aria-label={`${value} ${unitLabel}`}
        >
          <Text variant="numberLarge" maxFontSizeMultiplier={1.4}>
            {value}
          </Text>
          <Caption align="center">{unitLabel}</Caption>
        </Column>
        <IconButton
          icon={Plus}
          label="More minutes"
          disabled={value >= maximum}
          onPress={() => selectStep(Math.floor(value / STEP_MIN) + 1)}
        />
      </Row>
      <PillChoice
        label={unitLabel}
        options={PRESET_OPTIONS}
        value={value}
        onChange={onChange}
        isCentered
      />
    </Card>
  );
}
