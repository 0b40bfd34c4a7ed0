import { useNavigation } from '@react-navigation/native';
import Play from 'lucide-react-native/icons/play';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { BookProgress, BookRow } from '../../components/BookRow';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { HapticPressable } from '../../components/HapticPressable';
import { LastTimeCard } from '../../components/LastTimeCard';
import { SectionLabel, Text } from '../../components/Text';
import { useAppState } from '../../hooks/useApp';
import {
  selectHasOpenSession,
  selectReadingBooks,
  selectSuggestedMinutes,
} from '../../store/selectors';

function NoBookCard(): ReactElement {
  const navigation = useNavigation();
  const isLibraryEmpty = useAppState(state => state.library.books.size === 0);
  return (
    <Card>
      <Text variant="headlineSmall" align="center">
        What are you reading?
      </Text>
      <Text color="textSecondary" align="center">
        Paper, e-book or PDF. You read it wherever you like, and keep your place
        here.
      </Text>
      <Button
        icon={Plus}
        label={isLibraryEmpty ? 'Add your first book' : 'Add your next book'}
        onPress={() => navigation.navigate('AddBook')}
      />
    </Card>
  );
}

/** The last opened book, ready to resume. */
export function CurrentBookCard(): ReactElement {
  const navigation = useNavigation();
  const book = useAppState(state => selectReadingBooks(state)[0]);
  const suggestedMinutes = useAppState(selectSuggestedMinutes);
  const hasOpenSession = useAppState(selectHasOpenSession);
  if (!book) {
    return <NoBookCard />;
  }
  return (
    <>
      <Card>
        <SectionLabel>Continue reading</SectionLabel>
        <HapticPressable
          onPress={() => navigation.navigate('BookDetail', { bookId: book.id })}
        >
          <BookRow book={book} coverWidth={60}>
            <BookProgress book={book} />
          </BookRow>
        </HapticPressable>
        <Button
          icon={Play}
          label={`Start session · ${suggestedMinutes} min`}
          disabled={hasOpenSession}
          onPress={() =>
            navigation.navigate('SessionSetup', { bookId: book.id })
          }
        />
      </Card>
      <LastTimeCard bookId={book.id} />
    </>
  );
}
