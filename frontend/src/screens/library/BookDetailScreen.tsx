import { getChapterTitle } from '@reading-focus/domain/chapters';
import type {
  Book,
  Chapter,
  Note,
  Session,
} from '@reading-focus/domain/records';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import { useEffect, type ReactElement } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { EmptyCard } from '../../components/EmptyCard';
import { Column } from '../../components/Flex';
import { GroupedList } from '../../components/GroupedList';
import { IconButton } from '../../components/IconButton';
import { CheckboxRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useAction } from '../../hooks/useAction';
import { useApp, useAppState } from '../../hooks/useApp';
import type { BookDetailTab, ScreenProps } from '../../navigation/routes';
import type { AppState } from '../../store/appState';
import { completeChapter, openBook } from '../../store/books';
import { shareBookNotes } from '../../store/noteExport';
import {
  selectBookChapters,
  selectBookNotes,
  selectBookSessions,
} from '../../store/selectors';
import { spacing } from '../../theme/layout';
import { listOptions } from '../../utils/options';
import { BookSessionRow } from '../history/SessionRow';
import { NoteRow } from '../notes/NoteRow';
import { BookOverview } from './BookOverview';
import { DeletedBookScreen } from './DeletedBookScreen';

const TAB_LABELS: Record<BookDetailTab, string> = {
  chapters: 'Chapters',
  notes: 'Notes',
  takeaways: 'Takeaways',
  sessions: 'Sessions',
};

type BookRecord = Chapter | Note | Session;

const EMPTY_MESSAGES: Record<BookDetailTab, string> = {
  chapters:
    'No chapters yet. Edit the book and enter a chapter count to get a checklist.',
  notes: 'No notes yet. Your check-ins appear here, beside any note you add.',
  takeaways:
    'No takeaways yet. Add an idea worth keeping, and it comes back for you to recall.',
  sessions: 'No sessions yet. Start one and your reading is recorded here.',
};

function selectTabRecords(
  state: AppState,
  bookId: string,
  tab: BookDetailTab,
): BookRecord[] {
  switch (tab) {
    case 'chapters':
      return selectBookChapters(state, bookId);
    case 'notes':
      return selectBookNotes(state, bookId).filter(
        note => note.kind !== 'takeaway',
      );
    case 'takeaways':
      return selectBookNotes(state, bookId).filter(
        note => note.kind === 'takeaway',
      );
    case 'sessions':
      return selectBookSessions(state, bookId);
  }
}

function ChapterRow({ chapter }: { chapter: Chapter }): ReactElement {
  const app = useApp();
  const completion = useAction((isCompleted: boolean) =>
    completeChapter(app, chapter.id, isCompleted),
  );
  return (
    <CheckboxRow
      title={getChapterTitle(chapter)}
      isChecked={chapter.completed}
      onChange={completion.run}
    />
  );
}

function renderRecord(record: BookRecord): ReactElement {
  if ('completed' in record) {
    return <ChapterRow chapter={record} />;
  }
  return 'kind' in record ? (
    <NoteRow note={record} />
  ) : (
    <BookSessionRow session={record} />
  );
}

export function BookDetailScreen({
  navigation,
  route,
}: ScreenProps<'BookDetail'>): ReactElement {
  const app = useApp();
  const { bookId } = route.params;
  const book = useAppState(state => state.library.books.get(bookId));
  const hasNotes = useAppState(
    state => selectBookNotes(state, bookId).length > 0,
  );
  const hasChapters = useAppState(
    state => selectBookChapters(state, bookId).length > 0,
  );
  const tab = route.params.tab ?? (hasChapters ? 'chapters' : 'notes');
  const records = useAppState(
    useShallow(state => selectTabRecords(state, bookId, tab)),
  );
  const sharing = useAction((sharedBook: Book) =>
    shareBookNotes(app, sharedBook),
  );
  useEffect(() => void openBook(app, bookId), [app, bookId]);

  if (!book) {
    return <DeletedBookScreen />;
  }
  return (
    <Screen
      header={
        <ScreenHeader>
          {hasNotes && (
            <IconButton
              icon={Share}
              label="Share notes"
              onPress={() => sharing.run(book)}
            />
          )}
          <IconButton
            icon={Pencil}
            label="Edit book"
            onPress={() => navigation.navigate('EditBook', { bookId })}
          />
        </ScreenHeader>
      }
    >
      <GroupedList
        items={records}
        renderRow={renderRecord}
        header={
          <Column gap="md" style={{ marginBottom: spacing.md }}>
            <BookOverview
              book={book}
              onAddNote={() =>
                navigation.navigate('NoteEditor', {
                  bookId,
                  kind: tab === 'takeaways' ? 'takeaway' : 'chapter',
                })
              }
            />
            <SegmentedControl
              label="Book contents"
              options={listOptions(TAB_LABELS)}
              value={tab}
              onChange={chosenTab => navigation.setParams({ tab: chosenTab })}
            />
          </Column>
        }
        emptyContent={<EmptyCard message={EMPTY_MESSAGES[tab]} />}
      />
    </Screen>
  );
}
