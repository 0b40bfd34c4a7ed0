import type { Score } from '@reading-focus/domain/api/ai';
import {
  listScoreTrend,
  MIN_TREND_SCORE_COUNT,
} from '@reading-focus/domain/insights';
import { sumNumbers } from '@reading-focus/domain/numbers';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Line, Polyline } from 'react-native-svg';
import { Column, Row } from '../../components/Flex';
import { Caption, Text } from '../../components/Text';
import { useAppState } from '../../hooks/useApp';
import { selectSessions } from '../../store/selectors';
import { useColors } from '../../theme/themeContext';
import { InsightCard } from './InsightCard';

const TITLE = 'Focus and comprehension';
const CHART_WIDTH = 280;
const MAX_SCORE = 100;
const GRID_SCORES = [MAX_SCORE, MAX_SCORE / 2, 0];
const CHART_PADDING = 6;
const VIEW_WIDTH = CHART_WIDTH + 2 * CHART_PADDING;
const VIEW_HEIGHT = MAX_SCORE + 2 * CHART_PADDING;

/** The dash tells the two lines apart without colour. */
const SERIES = [
  { key: 'focus', label: 'Focus', color: 'primary', dash: undefined },
  {
    key: 'comprehension',
    label: 'Comprehension',
    color: 'streak',
    dash: '5 6',
  },
] as const;

type Series = (typeof SERIES)[number];

function getAverageScore(scores: Score[], key: Series['key']): number {
  return Math.round(
    sumNumbers(scores.map(score => score[key])) / scores.length,
  );
}

function formatPoints(scores: Score[], key: Series['key']): string {
  return scores
    .map(
      (score, index) =>
        `${(index * CHART_WIDTH) / (scores.length - 1)},${MAX_SCORE - score[key]}`,
    )
    .join(' ');
}

function SeriesLine({
  series,
  points,
}: {
  series: Series;
  points: string;
}): ReactElement {
  const colors = useColors();
  return (
    <Polyline
      points={points}
      fill="none"
      stroke={colors[series.color]}
      strokeWidth={2.5}
      strokeDasharray={series.dash}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}

function TrendChart({ scores }: { scores: Score[] }): ReactElement {
  const colors = useColors();
  return (
    <Row aria-hidden gap="xs" align="stretch">
      <Column justify="space-between" align="flex-end">
        {GRID_SCORES.map(score => (
          <Text
            key={score}
            variant="labelSmall"
            color="textSecondary"
            allowFontScaling={false}
          >
            {score}
          </Text>
        ))}
      </Column>
      <View style={{ flex: 1, aspectRatio: VIEW_WIDTH / VIEW_HEIGHT }}>
        <Svg
          width="100%"
          height="100%"
          viewBox={`${-CHART_PADDING} ${-CHART_PADDING} ${VIEW_WIDTH} ${VIEW_HEIGHT}`}
        >
          {GRID_SCORES.map(y => (
            <Line
              key={y}
              x2={CHART_WIDTH}
              y1={y}
              y2={y}
              stroke={colors.outline}
            />
          ))}
          {SERIES.map(series => (
            <SeriesLine
              key={series.key}
              series={series}
              points={formatPoints(scores, series.key)}
            />
          ))}
        </Svg>
      </View>
    </Row>
  );
}

export function ScoreTrendCard(): ReactElement {
  const scores = listScoreTrend(useAppState(selectSessions));
  if (scores.length < MIN_TREND_SCORE_COUNT) {
    return (
      <InsightCard
        title={TITLE}
        summary={`Your trend shows after ${MIN_TREND_SCORE_COUNT} scored check-ins.`}
      />
    );
  }
  return (
    <InsightCard
      title={TITLE}
      summary={`Your last ${scores.length} scores average ${getAverageScore(scores, 'focus')} for focus and ${getAverageScore(scores, 'comprehension')} for comprehension.`}
    >
      <TrendChart scores={scores} />
      <Row aria-hidden gap="lg" justify="center" wrap>
        {SERIES.map(series => (
          <Row key={series.key} gap="xs">
            <Svg width={20} height={4}>
              <SeriesLine series={series} points="2,2 18,2" />
            </Svg>
            <Caption>{series.label}</Caption>
          </Row>
        ))}
      </Row>
    </InsightCard>
  );
}
