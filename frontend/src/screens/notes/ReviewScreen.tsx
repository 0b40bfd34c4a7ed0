import { getDisplayText } from '@reading-focus/domain/notes';
import type { Note } from '@reading-focus/domain/records';
import { getRecallCue, type ReviewAnswer } from '@reading-focus/domain/review';
import Check from 'lucide-react-native/icons/check';
import Eye from 'lucide-react-native/icons/eye';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { BookRow } from '../../components/BookRow';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Row } from '../../components/Flex';
import { ScrollScreen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Caption, SectionLabel, Text } from '../../components/Text';
import { useAction } from '../../hooks/useAction';
import { useApp, useAppState } from '../../hooks/useApp';
import type { ScreenProps } from '../../navigation/routes';
import { answerReview } from '../../store/notes';
import { selectDueTakeaways } from '../../store/selectors';
import { spacing } from '../../theme/layout';
import { selectNoteChapterTitle } from './NoteRow';

const MAX_HEADLINE_LENGTH = 160;

function RecallCard({
  takeaway,
  dueCount,
}: {
  takeaway: Note;
  dueCount: number;
}): ReactElement {
  const app = useApp();
  const book = useAppState(state => state.library.books.get(takeaway.bookId));
  const chapterTitle = useAppState(state =>
    selectNoteChapterTitle(state, takeaway),
  );
  const [isRevealed, setIsRevealed] = useState(false);
  const text = isRevealed ? getDisplayText(takeaway) : getRecallCue(takeaway);
  const answering = useAction((answer: ReviewAnswer) =>
    answerReview(app, takeaway.id, answer),
  );
  return (
    <ScrollScreen
      header={<ScreenHeader title={`Review · ${dueCount} left`} />}
      footer={
        <Row gap="sm" align="stretch" wrap>
          <Button
            fill
            variant="secondary"
            icon={RotateCcw}
            label="Forgot"
            disabled={!isRevealed}
            onPress={() => answering.run('forgot')}
          />
          <Button
            fill
            icon={Check}
            label="Remembered"
            disabled={!isRevealed}
            onPress={() => answering.run('remembered')}
          />
        </Row>
      }
    >
      {book && (
        <Card>
          <BookRow
            book={book}
            coverWidth={44}
            subtitle={chapterTitle || undefined}
          />
        </Card>
      )}
      <Card isTinted style={styles.takeaway}>
        <SectionLabel>
          {isRevealed ? 'Your takeaway' : 'How does it go on?'}
        </SectionLabel>
        <Text
          variant={text.length > MAX_HEADLINE_LENGTH ? 'body' : 'headlineSmall'}
          aria-live="polite"
        >
          {text}
        </Text>
      </Card>
      {isRevealed ? (
        <Caption align="center">
          If you forgot it, it comes back tomorrow.
        </Caption>
      ) : (
        <Button icon={Eye} label="Reveal" onPress={() => setIsRevealed(true)} />
      )}
    </ScrollScreen>
  );
}

export function ReviewScreen({
  navigation,
}: ScreenProps<'Review'>): ReactElement {
  const dueTakeaways = useAppState(selectDueTakeaways);
  const [takeaway] = dueTakeaways;
  if (takeaway) {
    return (
      <RecallCard
        key={takeaway.id}
        takeaway={takeaway}
        dueCount={dueTakeaways.length}
      />
    );
  }
  return (
    <ScrollScreen header={<ScreenHeader title="Review" />}>
      <EmptyState
        icon={Lightbulb}
        title="That's all for today"
        description="Each takeaway comes back a little later every time you remember it."
      >
        <Button label="Done" onPress={navigation.goBack} />
      </EmptyState>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  takeaway: { gap: spacing.md, minHeight: 160, padding: spacing.xl },
});
