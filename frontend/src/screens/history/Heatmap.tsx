import {
  countWeeksOfHistory,
  getWeekStart,
} from '@reading-focus/domain/insights';
import { addDays, type LocalDate } from '@reading-focus/domain/time';
import moment from 'moment';
import { useMemo, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Row } from '../../components/Flex';
import { Caption, Text } from '../../components/Text';
import { useAppState } from '../../hooks/useApp';
import { selectReadingDays } from '../../store/selectors';
import { MAX_CONTENT_WIDTH } from '../../theme/layout';
import { CELL_SIZE, HeatmapWeek, MONTH_LABEL_HEIGHT } from './HeatmapWeek';

const WEEKDAY_LABELS = ['Mon', '', 'Wed', '', 'Fri', '', 'Sun'];
/** The screen's and the card's padding, and the weekday labels. */
const HORIZONTAL_INSET = 100;

interface HeatmapProps {
  selectedDate: LocalDate | null;
  onSelect: (date: LocalDate) => void;
}

function formatMonthRange(firstDate: LocalDate, lastDate: LocalDate): string {
  return `${moment(firstDate).format('MMM YYYY')} – ${moment(lastDate).format('MMM YYYY')}`;
}

/** Scrolls back from this week to the first session. Screen readers skip the grid and use `DayStepper`. */
export function Heatmap({
  selectedDate,
  onSelect,
}: HeatmapProps): ReactElement {
  const days = useAppState(selectReadingDays);
  const today = useAppState(state => state.today);
  const gridWidth =
    Math.min(useWindowDimensions().width, MAX_CONTENT_WIDTH) - HORIZONTAL_INSET;
  const visibleWeekCount = Math.floor(gridWidth / CELL_SIZE);
  const [scrolledWeekCount, setScrolledWeekCount] = useState(0);
  const weekOffsets = useMemo(
    () =>
      Array.from(
        {
          length: Math.max(visibleWeekCount, countWeeksOfHistory(days, today)),
        },
        (_, weeksAgo) => weeksAgo,
      ),
    [days, today, visibleWeekCount],
  );

  return (
    <>
      <Row justify="space-between" wrap>
        <Text variant="title" role="heading">
          Reading days
        </Text>
        <Caption>
          {formatMonthRange(
            getWeekStart(today, scrolledWeekCount + visibleWeekCount - 1),
            addDays(today, -7 * scrolledWeekCount),
          )}
        </Caption>
      </Row>
      <Row aria-hidden justify="space-between" align="stretch">
        <View style={styles.weekdays}>
          {WEEKDAY_LABELS.map((label, index) => (
            <Text
              key={index}
              variant="labelSmall"
              color="textSecondary"
              allowFontScaling={false}
              style={styles.weekday}
            >
              {label}
            </Text>
          ))}
        </View>
        <FlatList
          horizontal
          inverted
          tabIndex={-1}
          showsHorizontalScrollIndicator={false}
          style={{ maxWidth: visibleWeekCount * CELL_SIZE }}
          snapToInterval={CELL_SIZE}
          data={weekOffsets}
          extraData={selectedDate}
          initialNumToRender={visibleWeekCount}
          windowSize={3}
          getItemLayout={(_, index) => ({
            index,
            length: CELL_SIZE,
            offset: index * CELL_SIZE,
          })}
          onScroll={event =>
            setScrolledWeekCount(
              Math.max(
                0,
                Math.round(event.nativeEvent.contentOffset.x / CELL_SIZE),
              ),
            )
          }
          renderItem={({ item: weeksAgo }) => (
            <HeatmapWeek
              weekStart={getWeekStart(today, weeksAgo)}
              days={days}
              today={today}
              selectedDate={selectedDate}
              onSelect={onSelect}
            />
          )}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  weekdays: { paddingTop: MONTH_LABEL_HEIGHT },
  weekday: { height: CELL_SIZE, lineHeight: CELL_SIZE },
});
