import { getHeatLevel, listWeekDates } from '@reading-focus/domain/insights';
import type { ReadingDays } from '@reading-focus/domain/streak';
import type { LocalDate } from '@reading-focus/domain/time';
import moment from 'moment';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { HapticPressable } from '../../components/HapticPressable';
import { Text } from '../../components/Text';
import { createThemedStyles } from '../../theme/themeContext';

export const CELL_SIZE = 20;
export const MONTH_LABEL_HEIGHT = 18;

interface HeatmapWeekProps {
  weekStart: LocalDate;
  days: ReadingDays;
  today: LocalDate;
  selectedDate: LocalDate | null;
  onSelect: (date: LocalDate) => void;
}

/** One column of the heatmap, under the month's name if the month starts in it. */
export const HeatmapWeek = memo(function HeatmapWeek({
  weekStart,
  days,
  today,
  selectedDate,
  onSelect,
}: HeatmapWeekProps): ReactElement {
  const styles = useStyles();
  const dates = listWeekDates(weekStart).filter(date => date <= today);
  const monthStart = dates.find(date => date.endsWith('-01'));
  return (
    <View style={styles.week}>
      {monthStart && (
        <Text
          variant="labelSmall"
          color="textSecondary"
          allowFontScaling={false}
          style={styles.monthLabel}
        >
          {moment(monthStart).format('MMM')}
        </Text>
      )}
      {dates.map(date => (
        <HapticPressable
          key={date}
          testID={`heatmap-${date}`}
          tabIndex={-1}
          onPress={() => onSelect(date)}
          style={[
            styles.cell,
            styles[`level${getHeatLevel(days, date)}`],
            date === selectedDate && styles.selectedCell,
          ]}
        />
      ))}
    </View>
  );
});

const useStyles = createThemedStyles(colors => ({
  week: { width: CELL_SIZE, paddingTop: MONTH_LABEL_HEIGHT },
  monthLabel: {
    position: 'absolute',
    top: 0,
    end: 0,
    width: 2 * CELL_SIZE,
    textAlign: 'right',
  },
  // The border is the gap between cells, so that every point of the grid can be tapped.
  cell: {
    height: CELL_SIZE,
    borderRadius: 7,
    borderWidth: 2,
    borderColor: colors.surface,
  },
  selectedCell: {
    zIndex: 1,
    outlineWidth: 2,
    outlineOffset: -1,
    outlineStyle: 'solid',
    outlineColor: colors.text,
  },
  level0: { backgroundColor: colors.surfaceMuted },
  level1: { backgroundColor: `${colors.primary}4D` },
  level2: { backgroundColor: `${colors.primary}99` },
  level3: { backgroundColor: colors.primary },
}));
