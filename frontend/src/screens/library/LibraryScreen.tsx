import { useNavigation } from '@react-navigation/native';
import { filterBooks, type CategoryGroup } from '@reading-focus/domain/books';
import type { Book, BookStatus } from '@reading-focus/domain/records';
import LibraryBig from 'lucide-react-native/icons/library-big';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import X from 'lucide-react-native/icons/x';
import { useMemo, useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { GroupedList } from '../../components/GroupedList';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/ScreenHeader';
import { SearchField } from '../../components/SearchField';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useAppState } from '../../hooks/useApp';
import { selectCategoryGroups } from '../../store/selectors';
import { listOptions } from '../../utils/options';
import { STATUS_LABELS } from './bookLabels';
import { LibraryRow } from './LibraryRow';

type StatusFilter = BookStatus | 'all';

interface LibraryItem {
  key: string;
  book: Book;
  groupTitle: string;
}

const FILTER_OPTIONS = listOptions<StatusFilter>({
  all: 'All',
  ...STATUS_LABELS,
});

const EMPTY_MESSAGES: Record<
  StatusFilter,
  { title: string; description: string }
> = {
  all: {
    title: 'Your shelf is empty',
    description: 'Search for a book, scan its barcode or type it in.',
  },
  reading: {
    title: 'Nothing on the go',
    description: 'Add the book you want to read next.',
  },
  finished: {
    title: 'No finished books yet',
    description: 'A book moves here when you mark it finished.',
  },
  archived: {
    title: 'Your archive is empty',
    description: 'Swipe a book to the left to put it away. Its notes are kept.',
  },
};

function listLibraryItems(
  groups: CategoryGroup[],
  filter: StatusFilter,
  query: string,
): LibraryItem[] {
  return groups.flatMap(({ category, books }) => {
    const matches = filterBooks(
      books.filter(book => filter === 'all' || book.status === filter),
      query,
    );
    const groupTitle = `${category || 'No category'} · ${matches.length}`;
    return matches.map(book => ({ key: book.id, book, groupTitle }));
  });
}

export function LibraryScreen(): ReactElement {
  const navigation = useNavigation();
  const groups = useAppState(selectCategoryGroups);
  const [filter, setFilter] = useState<StatusFilter>('reading');
  /** Null while the search field is closed. */
  const [query, setQuery] = useState<string | null>(null);

  const items = useMemo(
    () => listLibraryItems(groups, filter, query ?? ''),
    [groups, filter, query],
  );
  const openAddBook = (): void => navigation.navigate('AddBook');

  function openSearch(): void {
    setFilter('all');
    setQuery('');
  }

  const emptyContent = query ? (
    <EmptyState
      icon={SearchX}
      tone="neutral"
      title="No books match"
      description="Try a word from the title, the author or the category."
    />
  ) : (
    <EmptyState
      icon={LibraryBig}
      {...EMPTY_MESSAGES[groups.length === 0 ? 'all' : filter]}
    >
      <Button icon={Plus} label="Add a book" onPress={openAddBook} />
    </EmptyState>
  );

  return (
    <Screen
      hasTabBar
      header={
        <>
          <TabHeader title="Library">
            {query === null ? (
              <IconButton
                icon={Search}
                label="Search library"
                onPress={openSearch}
              />
            ) : (
              <IconButton
                icon={X}
                label="Close search"
                onPress={() => setQuery(null)}
              />
            )}
            <IconButton
              isPrimary
              icon={Plus}
              label="Add book"
              onPress={openAddBook}
            />
          </TabHeader>
          {query !== null && (
            <SearchField
              label="Search your books"
              autoFocus
              value={query}
              onChangeText={setQuery}
            />
          )}
          <SegmentedControl
            label="Status"
            options={FILTER_OPTIONS}
            value={filter}
            onChange={setFilter}
          />
        </>
      }
    >
      <GroupedList
        key={filter}
        items={items}
        getGroupTitle={item => item.groupTitle}
        renderRow={item => <LibraryRow book={item.book} />}
        emptyContent={emptyContent}
      />
    </Screen>
  );
}
