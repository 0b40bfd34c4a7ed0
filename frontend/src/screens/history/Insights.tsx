import {
  CONSISTENCY_DAY_COUNT,
  countRecentQualifiedDays,
} from '@reading-focus/domain/insights';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { Column } from '../../components/Flex';
import { ProgressBar } from '../../components/Progress';
import { scrollViewProps } from '../../components/Screen';
import { useAppState } from '../../hooks/useApp';
import { selectReadingDays } from '../../store/selectors';
import { InsightCard } from './InsightCard';
import { ScoreTrendCard } from './ScoreTrendCard';
import { WeeklyMinutesCard } from './WeeklyMinutesCard';

function ConsistencyCard(): ReactElement {
  const days = useAppState(selectReadingDays);
  const qualifiedCount = countRecentQualifiedDays(
    days,
    useAppState(state => state.today),
  );
  if (days.size === 0) {
    return (
      <InsightCard
        title="Consistency"
        summary="After your first session, this counts the days that met your target."
      />
    );
  }
  return (
    <InsightCard
      title="Consistency"
      summary={`You met your target on ${qualifiedCount} of the last ${CONSISTENCY_DAY_COUNT} days.`}
    >
      <ProgressBar fraction={qualifiedCount / CONSISTENCY_DAY_COUNT} />
    </InsightCard>
  );
}

export function Insights(): ReactElement {
  return (
    <ScrollView {...scrollViewProps} tabIndex={0}>
      <Column gap="md">
        <ConsistencyCard />
        <WeeklyMinutesCard />
        <ScoreTrendCard />
      </Column>
    </ScrollView>
  );
}
