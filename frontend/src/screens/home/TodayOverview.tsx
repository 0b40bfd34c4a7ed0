import { useNavigation } from '@react-navigation/native';
import {
  findNextWindow,
  type WindowOccurrence,
} from '@reading-focus/domain/readingWindows';
import { getLocalDate, MINUTE_MS } from '@reading-focus/domain/time';
import Clock from 'lucide-react-native/icons/clock';
import moment from 'moment';
import type { ReactElement } from 'react';
import { Column } from '../../components/Flex';
import { PillButton } from '../../components/Pill';
import { ProgressRing, RING_FONT_SCALE_LIMIT } from '../../components/Progress';
import { Caption, Text } from '../../components/Text';
import { useAppState } from '../../hooks/useApp';
import { useClock } from '../../hooks/useClock';
import {
  selectDailyTarget,
  selectTodayMinutes,
  selectWindows,
} from '../../store/selectors';
import { formatTime } from '../../utils/format';
import { WINDOW_SLOTS } from '../settings/windowSlots';

function getGreeting(now: Date): string {
  const hour = now.getHours();
  if (hour < 4 || hour >= 17) {
    return 'Good evening';
  }
  return hour < 12 ? 'Good morning' : 'Good afternoon';
}

function formatNextWindow(
  nextWindow: WindowOccurrence | undefined,
  now: Date,
): string {
  if (!nextWindow) {
    return 'Set a reading window';
  }
  if (nextWindow.start <= now) {
    return `Reading window until ${formatTime(nextWindow.end)}`;
  }
  return `Next window ${nextWindow.date === getLocalDate(now) ? '' : 'tomorrow '}${formatTime(nextWindow.start)}`;
}

/** Today's minutes against the target, the greeting and the next reading window. */
export function TodayOverview(): ReactElement {
  const navigation = useNavigation();
  const minutes = useAppState(selectTodayMinutes);
  const targetMin = useAppState(selectDailyTarget);
  const now = new Date(
    useClock(time => Math.floor(time.getTime() / MINUTE_MS) * MINUTE_MS),
  );
  const nextWindow = findNextWindow(useAppState(selectWindows), now);
  return (
    <Column gap="md" align="center">
      <ProgressRing
        fraction={minutes / targetMin}
        size={176}
        thickness={13}
        label={`${minutes} of ${targetMin} minutes today`}
      >
        <Text
          variant="numberLarge"
          maxFontSizeMultiplier={RING_FONT_SCALE_LIMIT}
        >
          {minutes}
        </Text>
        <Caption maxFontSizeMultiplier={RING_FONT_SCALE_LIMIT}>
          of {targetMin} min today
        </Caption>
      </ProgressRing>
      <Column align="center">
        <Caption>{moment(now).format('dddd, D MMMM')}</Caption>
        <Text variant="headline" role="heading" align="center">
          {getGreeting(now)}
        </Text>
        <PillButton
          icon={nextWindow ? WINDOW_SLOTS[nextWindow.slot].icon : Clock}
          label={formatNextWindow(nextWindow, now)}
          onPress={() => navigation.navigate('ReadingTarget')}
        />
      </Column>
    </Column>
  );
}
