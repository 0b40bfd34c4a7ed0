import { useNavigation } from '@react-navigation/native';
import type { Note, Session } from '@reading-focus/domain/records';
import {
  countPagesRead,
  getCreditedMinutes,
  getSessionScore,
} from '@reading-focus/domain/session';
import BookCheck from 'lucide-react-native/icons/book-check';
import Check from 'lucide-react-native/icons/check';
import Flame from 'lucide-react-native/icons/flame';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { use, useEffect, useState, type ReactElement } from 'react';
import { Banner } from '../../components/Banner';
import { BookProgress, BookRow } from '../../components/BookRow';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Column } from '../../components/Flex';
import { HapticsContext } from '../../components/HapticPressable';
import { IconHeading } from '../../components/IconHeading';
import { ScrollScreen } from '../../components/Screen';
import { StatTiles } from '../../components/StatTiles';
import { useAction } from '../../hooks/useAction';
import { useApp, useAppState } from '../../hooks/useApp';
import { useInterstitial } from '../../hooks/useInterstitial';
import type { AppState } from '../../store/appState';
import { selectBlockingState } from '../../store/blocking';
import { keepAsTakeaway, selectHasTakeaway } from '../../store/notes';
import { claimAdSlot } from '../../store/premium';
import { selectReadingDays, selectStreak } from '../../store/selectors';
import { spacing } from '../../theme/layout';
import { FinishBookBanner } from '../library/FinishBookBanner';

function selectDayMessage(state: AppState, { localDate }: Session): string {
  const day = selectReadingDays(state).get(localDate);
  const remainingMin = day ? day.targetMin - day.minutes : 0;
  const unlockMessage =
    selectBlockingState(state) === 'ready' ? ' Your apps are unlocked.' : '';
  if (remainingMin <= 0) {
    return `Target met.${unlockMessage}`;
  }
  return `${localDate === state.today ? `${remainingMin} min more to meet today's target.` : 'Your reading is recorded.'}${unlockMessage}`;
}

function StreakHeadline({ session }: { session: Session }): ReactElement {
  const streakLength = useAppState(state => selectStreak(state).current);
  const message = useAppState(state => selectDayMessage(state, session));
  const hasStreak = streakLength > 0;
  return (
    <Column style={{ paddingTop: spacing.xl }}>
      <IconHeading
        icon={hasStreak ? Flame : BookCheck}
        tone={hasStreak ? 'warning' : 'primary'}
        title={hasStreak ? `${streakLength}-day streak` : 'Session saved'}
        titleVariant="headlineLarge"
        description={message}
      />
    </Column>
  );
}

function TakeawayButton({ note }: { note: Note }): ReactElement {
  const app = useApp();
  const isKept = useAppState(state => selectHasTakeaway(state, note));
  const keeping = useAction(() => keepAsTakeaway(app, note));
  return isKept ? (
    <Banner
      icon={Check}
      tone="primary"
      title="Kept as a takeaway"
      description="It comes back tomorrow for you to recall."
    />
  ) : (
    <Button
      variant="secondary"
      icon={Lightbulb}
      label="Keep my note as a takeaway"
      onPress={keeping.run}
    />
  );
}

export function SessionSummaryScreen({
  session,
  onLeave,
}: {
  session: Session;
  onLeave: () => void;
}): ReactElement {
  const app = useApp();
  const navigation = useNavigation();
  const book = useAppState(state => state.library.books.get(session.bookId));
  const note = useAppState(state =>
    state.library.notes.get(session.noteId ?? ''),
  );
  const score = getSessionScore(session);
  const interstitial = useInterstitial();
  const [isAdVisible, setIsAdVisible] = useState(false);
  const playHaptic = use(HapticsContext);
  useEffect(() => playHaptic('success'), [playHaptic]);

  const finishing = useAction(async () =>
    interstitial && (await claimAdSlot(app, session.id))
      ? setIsAdVisible(true)
      : onLeave(),
  );

  function openPaywall(): void {
    onLeave();
    navigation.navigate('Paywall');
  }

  if (isAdVisible && interstitial) {
    return <interstitial.View onClose={onLeave} onUpgrade={openPaywall} />;
  }
  return (
    <ScrollScreen footer={<Button label="Done" onPress={finishing.run} />}>
      <Column gap="xl" justify="center" style={{ flexGrow: 1 }}>
        <StreakHeadline session={session} />
        <Column gap="sm">
          <StatTiles
            stats={[
              { label: 'Minutes', value: getCreditedMinutes(session) },
              { label: 'Pages', value: countPagesRead(session) },
            ]}
          />
          {score ? (
            <StatTiles
              stats={[
                { label: 'Focus', value: score.focus },
                { label: 'Comprehension', value: score.comprehension },
              ]}
            />
          ) : (
            <Banner
              icon={WifiOff}
              tone="neutral"
              title="Unscored"
              description="Scoring was out of reach. Your minutes still count."
            />
          )}
          {book && (
            <Card>
              <BookRow book={book} coverWidth={44}>
                <BookProgress book={book} />
              </BookRow>
            </Card>
          )}
          {book && <FinishBookBanner book={book} />}
          {note && <TakeawayButton note={note} />}
        </Column>
      </Column>
    </ScrollScreen>
  );
}
