import { isDayQualified, type ReadingDays } from '@reading-focus/domain/streak';
import { addDays, type LocalDate } from '@reading-focus/domain/time';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Row } from '../../components/Flex';
import { HapticPressable } from '../../components/HapticPressable';
import { IconButton } from '../../components/IconButton';
import { Caption, Text } from '../../components/Text';
import { useAppState } from '../../hooks/useApp';
import { selectReadingDays } from '../../store/selectors';
import { MIN_TOUCH_SIZE, spacing } from '../../theme/layout';
import { formatDay, joinDetails } from '../../utils/format';

function describeDay(days: ReadingDays, date: LocalDate): string {
  const day = days.get(date);
  if (!day) {
    return 'No reading';
  }
  return joinDetails(
    `${day.minutes} of ${day.targetMin} min`,
    isDayQualified(days, date) && 'target met',
    day.hasEmergencyUnlock && 'emergency unlock',
  );
}

interface DayStepperProps {
  selectedDate: LocalDate | null;
  onSelect: (date: LocalDate) => void;
}

/** Describes the selected day, and reaches every day with full-size buttons. */
export function DayStepper({
  selectedDate,
  onSelect,
}: DayStepperProps): ReactElement {
  const days = useAppState(selectReadingDays);
  const today = useAppState(state => state.today);
  if (!selectedDate) {
    return (
      <HapticPressable onPress={() => onSelect(today)} style={styles.hint}>
        <Caption>Solid days met your target. Tap a day to see it.</Caption>
      </HapticPressable>
    );
  }
  return (
    <Row gap="sm">
      <IconButton
        icon={ChevronLeft}
        label="Previous day"
        onPress={() => onSelect(addDays(selectedDate, -1))}
      />
      <Column fill role="status" aria-live="polite">
        <Text variant="label" align="center">
          {formatDay(selectedDate, today)}
        </Text>
        <Caption align="center">{describeDay(days, selectedDate)}</Caption>
      </Column>
      <IconButton
        icon={ChevronRight}
        label="Next day"
        disabled={selectedDate >= today}
        onPress={() => onSelect(addDays(selectedDate, 1))}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  hint: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    marginVertical: -spacing.md,
  },
});
