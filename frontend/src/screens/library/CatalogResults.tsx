import { useNavigation } from '@react-navigation/native';
import type { CatalogBook } from '@reading-focus/domain/api/books';
import BookOpen from 'lucide-react-native/icons/book-open';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import SearchX from 'lucide-react-native/icons/search-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { BookRow } from '../../components/BookRow';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { GroupedList } from '../../components/GroupedList';
import { Icon } from '../../components/Icon';
import { LoadingState } from '../../components/LoadingState';
import { PressableRow } from '../../components/PressableRow';
import { Caption } from '../../components/Text';
import { useAppState } from '../../hooks/useApp';
import {
  useCatalogSearch,
  type CatalogSearch,
} from '../../hooks/useCatalogSearch';
import { formatCount } from '../../utils/format';

function CatalogRow({ book }: { book: CatalogBook }): ReactElement {
  const navigation = useNavigation();
  return (
    <PressableRow
      onPress={() => navigation.navigate('ConfirmBook', { catalogBook: book })}
    >
      <BookRow
        book={book}
        coverWidth={44}
        trailing={<Icon glyph={ChevronRight} size={18} color="textSecondary" />}
      >
        {book.totalPages !== null && (
          <Caption>{formatCount(book.totalPages, 'page')}</Caption>
        )}
      </BookRow>
    </PressableRow>
  );
}

function SearchStatus({ search }: { search: CatalogSearch }): ReactElement {
  const isOnline = useAppState(state => state.isOnline);
  switch (search.status) {
    case 'idle':
      return (
        <EmptyState
          icon={BookOpen}
          title="Find your book"
          description="Search by title, author or ISBN, or scan the barcode on the back cover."
        />
      );
    case 'searching':
      return <LoadingState label="Searching…" />;
    case 'done':
      return (
        <EmptyState
          icon={SearchX}
          tone="neutral"
          title="No books found"
          description="Try fewer words, or add the book manually."
        />
      );
    case 'unavailable':
      return (
        <EmptyState
          icon={WifiOff}
          tone="warning"
          title="Offline — add manually"
          description="The catalog is out of reach. All you need is a title and a page count."
        >
          {isOnline && (
            <Button variant="link" label="Try again" onPress={search.retry} />
          )}
        </EmptyState>
      );
  }
}

export function CatalogResults({
  query,
  header,
}: {
  query: string;
  header: ReactElement;
}): ReactElement {
  const search = useCatalogSearch(query);
  return (
    <GroupedList
      header={header}
      items={search.books}
      renderRow={book => <CatalogRow book={book} />}
      emptyContent={<SearchStatus search={search} />}
    />
  );
}
