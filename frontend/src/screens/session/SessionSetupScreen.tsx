import { MAX_SESSION_MIN, MIN_SESSION_MIN } from '@reading-focus/domain/limits';
import Lock from 'lucide-react-native/icons/lock';
import Play from 'lucide-react-native/icons/play';
import { useEffect, useState, type ReactElement } from 'react';
import { Banner } from '../../components/Banner';
import { BlockingBanner } from '../../components/BlockingBanner';
import { BookProgress, BookRow } from '../../components/BookRow';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ChoiceSheet } from '../../components/ChoiceSheet';
import { LastTimeCard } from '../../components/LastTimeCard';
import { MinutesPicker } from '../../components/MinutesPicker';
import { ScrollScreen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useAction } from '../../hooks/useAction';
import { useApp, useAppState } from '../../hooks/useApp';
import type { ScreenProps } from '../../navigation/routes';
import { selectBlockingState } from '../../store/blocking';
import {
  selectReadingBooks,
  selectSuggestedMinutes,
} from '../../store/selectors';
import { startSession } from '../../store/session';
import { formatSelection } from '../../utils/format';
import { DeletedBookScreen } from '../library/DeletedBookScreen';

function BlockingPreview(): ReactElement {
  const selection = useAppState(state =>
    selectBlockingState(state) === 'ready' ? state.blockedSelection : null,
  );
  return selection ? (
    <Banner
      icon={Lock}
      tone="neutral"
      title={`${formatSelection(selection)} will lock until you check in`}
    />
  ) : (
    <BlockingBanner />
  );
}

export function SessionSetupScreen({
  navigation,
  route,
}: ScreenProps<'SessionSetup'>): ReactElement {
  const app = useApp();
  const { bookId } = route.params;
  const book = useAppState(state => state.library.books.get(bookId));
  const readingBooks = useAppState(selectReadingBooks);
  const [plannedMin, setPlannedMin] = useState(() =>
    selectSuggestedMinutes(app.store.getState()),
  );
  const [isChoosingBook, setIsChoosingBook] = useState(false);

  const start = useAction(() => startSession(app, bookId, plannedMin));
  const isLibraryLoading = useAppState(state => state.loadStatus === 'partial');
  const sessionId = useAppState(state => state.openSession?.id);

  // Leaves as soon as the session is stored, without waiting for the phone to apply the block.
  useEffect(() => {
    if (sessionId) {
      navigation.replace('Session', { sessionId });
    }
  }, [navigation, sessionId]);

  if (!book) {
    return <DeletedBookScreen />;
  }
  return (
    <ScrollScreen
      header={<ScreenHeader title="New session" />}
      footer={
        <Button
          icon={Play}
          label="Start reading"
          isLoading={start.isPending && isLibraryLoading}
          onPress={start.run}
        />
      }
    >
      <Card>
        <BookRow book={book} coverWidth={60}>
          <BookProgress book={book} />
        </BookRow>
        {readingBooks.length > 1 && (
          <Button
            variant="secondary"
            label="Change book"
            onPress={() => setIsChoosingBook(true)}
          />
        )}
      </Card>
      <MinutesPicker
        unitLabel="minutes"
        value={plannedMin}
        minimum={MIN_SESSION_MIN}
        maximum={MAX_SESSION_MIN}
        onChange={setPlannedMin}
      />
      <BlockingPreview />
      <LastTimeCard bookId={bookId} />
      {isChoosingBook && (
        <ChoiceSheet
          label="Which book?"
          options={readingBooks.map(({ id, title }) => ({
            value: id,
            label: title,
          }))}
          value={bookId}
          onChange={id => navigation.setParams({ bookId: id })}
          onClose={() => setIsChoosingBook(false)}
        />
      )}
    </ScrollScreen>
  );
}
