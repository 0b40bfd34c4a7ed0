import { getTotalMinutes } from '@reading-focus/domain/insights';
import type { LocalDate } from '@reading-focus/domain/time';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyCard } from '../../components/EmptyCard';
import { Column } from '../../components/Flex';
import { GroupedList } from '../../components/GroupedList';
import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/ScreenHeader';
import { SegmentedControl } from '../../components/SegmentedControl';
import { StatTiles } from '../../components/StatTiles';
import { useAppState } from '../../hooks/useApp';
import {
  selectReadingDays,
  selectSessions,
  selectStreak,
} from '../../store/selectors';
import { spacing } from '../../theme/layout';
import { formatDay, formatDuration } from '../../utils/format';
import { listOptions } from '../../utils/options';
import { DayStepper } from './DayStepper';
import { Heatmap } from './Heatmap';
import { Insights } from './Insights';
import { SessionRow } from './SessionRow';

const TAB_OPTIONS = listOptions({ sessions: 'Sessions', insights: 'Insights' });

function StreakTiles(): ReactElement {
  const { current, longest } = useAppState(selectStreak);
  const days = useAppState(selectReadingDays);
  return (
    <StatTiles
      stats={[
        { label: 'Current streak', value: current },
        { label: 'Longest streak', value: longest },
        { label: 'Time read', value: formatDuration(getTotalMinutes(days)) },
      ]}
    />
  );
}

function SessionHistory(): ReactElement {
  const sessions = useAppState(selectSessions);
  const today = useAppState(state => state.today);
  const [selectedDate, setSelectedDate] = useState<LocalDate | null>(null);
  return (
    <GroupedList
      items={
        selectedDate
          ? sessions.filter(session => session.localDate === selectedDate)
          : sessions
      }
      getGroupTitle={session => formatDay(session.localDate, today)}
      renderRow={session => <SessionRow session={session} />}
      header={
        <Column gap="md">
          <StreakTiles />
          <Card>
            <Heatmap selectedDate={selectedDate} onSelect={setSelectedDate} />
            <DayStepper
              selectedDate={selectedDate}
              onSelect={setSelectedDate}
            />
            {selectedDate !== null && (
              <Button
                variant="secondary"
                label="Show all days"
                onPress={() => setSelectedDate(null)}
              />
            )}
          </Card>
        </Column>
      }
      emptyContent={
        <View style={{ marginTop: spacing.md }}>
          <EmptyCard
            message={
              selectedDate
                ? 'No sessions on this day.'
                : 'No sessions yet. Start one from Home, and your first day fills in.'
            }
          />
        </View>
      }
    />
  );
}

export function HistoryScreen(): ReactElement {
  const [tab, setTab] = useState<'sessions' | 'insights'>('sessions');
  return (
    <Screen
      hasTabBar
      header={
        <>
          <TabHeader title="History" />
          <SegmentedControl
            label="History view"
            options={TAB_OPTIONS}
            value={tab}
            onChange={setTab}
          />
        </>
      }
    >
      {tab === 'sessions' ? <SessionHistory /> : <Insights />}
    </Screen>
  );
}
