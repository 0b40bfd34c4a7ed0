import {
  listWeeklyMinutes,
  type WeeklyMinutes,
} from '@reading-focus/domain/insights';
import moment from 'moment';
import type { ReactElement } from 'react';
import Svg, { Rect } from 'react-native-svg';
import { Column, Row } from '../../components/Flex';
import { Text } from '../../components/Text';
import { useAppState } from '../../hooks/useApp';
import { selectReadingDays } from '../../store/selectors';
import { useColors } from '../../theme/themeContext';
import { formatCount } from '../../utils/format';
import { InsightCard } from './InsightCard';

const TITLE = 'Minutes each week';
const CHART_HEIGHT = 96;
const MIN_BAR_HEIGHT = 3;

function WeekBar({
  week,
  maxMinutes,
}: {
  week: WeeklyMinutes;
  maxMinutes: number;
}): ReactElement {
  const colors = useColors();
  const height = Math.max(
    MIN_BAR_HEIGHT,
    (week.minutes / maxMinutes) * CHART_HEIGHT,
  );
  const weekStart = moment(week.weekStart);
  return (
    <Column
      fill
      gap="xs"
      accessible
      role="img"
      aria-label={`Week of ${weekStart.format('D MMMM')}: ${formatCount(week.minutes, 'minute')}`}
    >
      <Text variant="labelSmall" align="center" allowFontScaling={false}>
        {week.minutes}
      </Text>
      <Svg width="100%" height={height}>
        <Rect
          x="14%"
          width="72%"
          height={height}
          rx={Math.min(6, height / 2)}
          fill={week.minutes > 0 ? colors.primary : colors.outline}
        />
      </Svg>
      <Text
        variant="labelSmall"
        color="textSecondary"
        align="center"
        allowFontScaling={false}
      >
        {weekStart.format('D[\n]MMM')}
      </Text>
    </Column>
  );
}

export function WeeklyMinutesCard(): ReactElement {
  const weeks = listWeeklyMinutes(
    useAppState(selectReadingDays),
    useAppState(state => state.today),
  );
  const maxMinutes = Math.max(...weeks.map(week => week.minutes));
  if (maxMinutes === 0) {
    return (
      <InsightCard
        title={TITLE}
        summary={`No reading in the last ${weeks.length} weeks. Your next session starts this chart.`}
      />
    );
  }
  return (
    <InsightCard
      title={TITLE}
      summary={`${weeks.at(-1)?.minutes} min so far this week, and ${weeks.at(-2)?.minutes} min last week.`}
    >
      <Row align="flex-end">
        {weeks.map(week => (
          <WeekBar key={week.weekStart} week={week} maxMinutes={maxMinutes} />
        ))}
      </Row>
    </InsightCard>
  );
}
