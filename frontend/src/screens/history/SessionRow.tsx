import { useNavigation } from '@react-navigation/native';
import type { Book, Session } from '@reading-focus/domain/records';
import {
  getDurationMinutes,
  getSessionScore,
} from '@reading-focus/domain/session';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { BookRow } from '../../components/BookRow';
import { ListRow } from '../../components/ListRow';
import { Pill } from '../../components/Pill';
import { PressableRow } from '../../components/PressableRow';
import { useAppState } from '../../hooks/useApp';
import type { AppState } from '../../store/appState';
import { formatDay, joinDetails } from '../../utils/format';

const DELETED_BOOK = { title: 'Deleted book', authors: [], coverUrl: null };

/** Sessions outlive their book. */
export function selectSessionBook(
  { library }: AppState,
  session: Session,
): Pick<Book, 'title' | 'authors' | 'coverUrl'> {
  return library.books.get(session.bookId) ?? DELETED_BOOK;
}

/** What a session without scores is marked as. */
export function getOutcomeLabel({ state }: Session): string {
  if (state === 'emergencyUnlocked') {
    return 'Emergency unlock';
  }
  return state === 'abandoned' ? 'Not saved' : 'Unscored';
}

function formatSessionDetails(session: Session): string {
  return joinDetails(
    `${getDurationMinutes(session)} min`,
    session.endPage !== null && `pages ${session.startPage}–${session.endPage}`,
  );
}

function OutcomePill({ session }: { session: Session }): ReactElement {
  const score = getSessionScore(session);
  if (!score) {
    return (
      <View style={styles.pill}>
        <Pill
          label={getOutcomeLabel(session)}
          tone={session.state === 'emergencyUnlocked' ? 'warning' : 'neutral'}
        />
      </View>
    );
  }
  return (
    <View
      accessible
      role="img"
      aria-label={`Focus ${score.focus}, comprehension ${score.comprehension}`}
    >
      <Pill label={`${score.focus} · ${score.comprehension}`} />
    </View>
  );
}

/** A session in a list that is grouped by day. */
export const SessionRow = memo(function SessionRow({
  session,
}: {
  session: Session;
}): ReactElement {
  const navigation = useNavigation();
  const book = useAppState(state => selectSessionBook(state, session));
  return (
    <PressableRow
      onPress={() =>
        navigation.navigate('SessionDetail', { sessionId: session.id })
      }
    >
      <BookRow
        book={book}
        coverWidth={32}
        subtitle={formatSessionDetails(session)}
        trailing={<OutcomePill session={session} />}
      />
    </PressableRow>
  );
});

/** A session in the list of its own book. */
export function BookSessionRow({
  session,
}: {
  session: Session;
}): ReactElement {
  const navigation = useNavigation();
  const today = useAppState(state => state.today);
  return (
    <ListRow
      title={formatDay(session.localDate, today)}
      description={formatSessionDetails(session)}
      trailing={<OutcomePill session={session} />}
      onPress={() =>
        navigation.navigate('SessionDetail', { sessionId: session.id })
      }
    />
  );
}

const styles = StyleSheet.create({ pill: { maxWidth: '42%' } });
