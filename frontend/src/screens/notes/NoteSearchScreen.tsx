import { indexNotes, searchNotes } from '@reading-focus/domain/notes';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import SearchX from 'lucide-react-native/icons/search-x';
import {
  useDeferredValue,
  useEffect,
  useState,
  type ReactElement,
} from 'react';
import { EmptyState } from '../../components/EmptyState';
import { GroupedList } from '../../components/GroupedList';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SearchField } from '../../components/SearchField';
import { useAppState } from '../../hooks/useApp';
import { formatCount } from '../../utils/format';
import { NoteRow } from './NoteRow';

/** After the screen's first frame, and before the user can type. */
const INDEX_DELAY_MS = 200;

function SearchResults({ query }: { query: string }): ReactElement {
  const notes = useAppState(state => state.library.notes);
  const books = useAppState(state => state.library.books);
  const matches = query ? searchNotes(notes.values(), query) : [];

  useEffect(() => {
    const timeoutId = setTimeout(
      () => indexNotes(notes.values()),
      INDEX_DELAY_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [notes]);

  return (
    <GroupedList
      items={matches}
      getGroupTitle={() => formatCount(matches.length, 'note')}
      renderRow={note => (
        <NoteRow note={note} bookTitle={books.get(note.bookId)?.title} />
      )}
      emptyContent={
        query ? (
          <EmptyState
            icon={SearchX}
            tone="neutral"
            title="No notes match"
            description="Try fewer or shorter words."
          />
        ) : (
          <EmptyState
            icon={NotebookText}
            title="Find what you wrote"
            description="Search the check-ins, notes and takeaways of every book."
          />
        )
      }
    />
  );
}

export function NoteSearchScreen(): ReactElement {
  const [query, setQuery] = useState('');
  // A keystroke shows in the field before the search runs.
  const deferredQuery = useDeferredValue(query.trim());
  return (
    <Screen
      header={
        <>
          <ScreenHeader title="Search notes" />
          <SearchField
            label="A word or a name"
            autoFocus
            value={query}
            onChangeText={setQuery}
          />
        </>
      }
    >
      <SearchResults query={deferredQuery} />
    </Screen>
  );
}
