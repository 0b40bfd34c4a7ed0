import { useNavigation } from '@react-navigation/native';
import { getPace, MIN_MINUTES_FOR_PACE } from '@reading-focus/domain/pace';
import type { Book } from '@reading-focus/domain/records';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState, type ReactElement } from 'react';
import { BookCover } from '../../components/BookCover';
import { BookProgress } from '../../components/BookRow';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Column, Row } from '../../components/Flex';
import { OpenSessionBanner } from '../../components/OpenSessionBanner';
import { StatTiles } from '../../components/StatTiles';
import { Caption, Text } from '../../components/Text';
import { useApp, useAppState } from '../../hooks/useApp';
import { restartBook, selectIsBookInSession } from '../../store/books';
import {
  selectBookSessions,
  selectDailyTarget,
  selectHasOpenSession,
} from '../../store/selectors';
import {
  formatDuration,
  formatShortDate,
  joinDetails,
} from '../../utils/format';
import { FORMAT_LABELS, formatStatus } from './bookLabels';
import { FinishBookBanner } from './FinishBookBanner';
import { UpdateProgressSheet } from './UpdateProgressSheet';
import { useBookActions } from './useBookActions';

const LONG_TITLE_LENGTH = 24;

function BookHeading({ book }: { book: Book }): ReactElement {
  const status = formatStatus(book);
  return (
    <Row gap="lg">
      <BookCover book={book} width={96} />
      <Column fill gap="xs">
        <Text
          variant={
            book.title.length > LONG_TITLE_LENGTH ? 'title' : 'headlineSmall'
          }
          role="heading"
        >
          {book.title}
        </Text>
        {book.authors.length > 0 && (
          <Text color="textSecondary" numberOfLines={2}>
            {book.authors.join(', ')}
          </Text>
        )}
        <Caption numberOfLines={2}>
          {joinDetails(status, FORMAT_LABELS[book.format], book.category)}
        </Caption>
        <BookProgress book={book} />
      </Column>
    </Row>
  );
}

function PrimaryAction({ book }: { book: Book }): ReactElement {
  const app = useApp();
  const navigation = useNavigation();
  const hasOpenSession = useAppState(selectHasOpenSession);
  const { toggleArchived } = useBookActions();
  const [isConfirmingRestart, setIsConfirmingRestart] = useState(false);

  switch (book.status) {
    case 'reading':
      return (
        <Button
          icon={Play}
          label="Start session"
          disabled={hasOpenSession}
          onPress={() =>
            navigation.navigate('SessionSetup', { bookId: book.id })
          }
        />
      );
    case 'archived':
      return (
        <Button
          icon={ArchiveRestore}
          label="Unarchive"
          onPress={() => toggleArchived(book)}
        />
      );
    case 'finished':
      return (
        <>
          <Button
            icon={RotateCcw}
            label="Read again"
            disabled={hasOpenSession}
            onPress={() => setIsConfirmingRestart(true)}
          />
          {isConfirmingRestart && (
            <ConfirmSheet
              title="Read it again?"
              description="Your place goes back to the start and the chapters are unticked. Your notes and sessions stay."
              confirmLabel="Start over"
              onConfirm={() => restartBook(app, book.id)}
              onClose={() => setIsConfirmingRestart(false)}
            />
          )}
        </>
      );
  }
}

function PaceTiles({ book }: { book: Book }): ReactElement {
  const sessions = useAppState(state => selectBookSessions(state, book.id));
  const today = useAppState(state => state.today);
  const { totalMinutes, pagesPerHour, finishDate } = getPace(
    book,
    sessions,
    useAppState(selectDailyTarget),
    today,
  );
  return (
    <>
      <StatTiles
        stats={[
          { label: 'Time read', value: formatDuration(totalMinutes) },
          { label: 'Pages an hour', value: pagesPerHour ?? '–' },
          {
            label: 'Likely finish',
            value: finishDate ? formatShortDate(finishDate, today) : '–',
          },
        ]}
      />
      {pagesPerHour === null && (
        <Caption align="center">
          Your pace shows after {MIN_MINUTES_FOR_PACE} minutes of reading.
        </Caption>
      )}
    </>
  );
}

/** The top of Book Detail: the book, its actions and the reader's pace. */
export function BookOverview({
  book,
  onAddNote,
}: {
  book: Book;
  onAddNote: () => void;
}): ReactElement {
  const isInSession = useAppState(state =>
    selectIsBookInSession(state, book.id),
  );
  const [isUpdatingProgress, setIsUpdatingProgress] = useState(false);
  return (
    <Column gap="md">
      <BookHeading book={book} />
      <OpenSessionBanner />
      <FinishBookBanner book={book} />
      <PrimaryAction book={book} />
      <Row gap="sm" wrap>
        <Button
          fill
          variant="secondary"
          label="Update progress"
          disabled={isInSession}
          onPress={() => setIsUpdatingProgress(true)}
        />
        <Button fill variant="secondary" label="Add note" onPress={onAddNote} />
      </Row>
      <PaceTiles book={book} />
      {isUpdatingProgress && (
        <UpdateProgressSheet
          book={book}
          onClose={() => setIsUpdatingProgress(false)}
        />
      )}
    </Column>
  );
}
