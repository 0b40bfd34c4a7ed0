import type { CatalogBook } from '@reading-focus/domain/api/books';
import { parseAuthors, type BookForm } from '@reading-focus/domain/bookForm';
import { findSameBook } from '@reading-focus/domain/books';
import LibraryBig from 'lucide-react-native/icons/library-big';
import { useMemo, type ReactElement } from 'react';
import { Banner } from '../../components/Banner';
import { BookCover } from '../../components/BookCover';
import { Button } from '../../components/Button';
import { Column } from '../../components/Flex';
import { ScrollScreen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useAction } from '../../hooks/useAction';
import { useApp, useAppState } from '../../hooks/useApp';
import { useDiscardPrompt } from '../../hooks/useDiscardPrompt';
import { usePaywall } from '../../hooks/usePaywall';
import type { ScreenProps } from '../../navigation/routes';
import { addBook } from '../../store/books';
import { BookFormFields } from './BookFormFields';
import { useBookForm } from './useBookForm';

function getInitialValues({
  title,
  authors,
  totalPages,
}: CatalogBook): BookForm {
  return {
    title,
    authors: authors.join(', '),
    totalPages: String(totalPages ?? ''),
    progressInput: { text: '', unit: 'pages' },
    format: 'paperback',
    category: '',
    chapterCount: '',
    chapterTitles: '',
  };
}

export function ConfirmBookScreen({
  navigation,
  route,
}: ScreenProps<'ConfirmBook'>): ReactElement {
  const app = useApp();
  const { isbn, coverUrl } = route.params.catalogBook;
  const form = useBookForm(getInitialValues(route.params.catalogBook));
  const { discardSheet, allowLeaving } = useDiscardPrompt(form.hasChanges);
  const openPaywall = usePaywall('bookLimit');
  const books = useAppState(state => state.library.books);
  const { title, authors } = form.values;
  const sameBook = useMemo(
    () =>
      findSameBook(books.values(), {
        title,
        authors: parseAuthors(authors),
        isbn,
      }),
    [books, title, authors, isbn],
  );

  /** During onboarding, the next step follows instead. */
  function openBookDetail(bookId: string): void {
    allowLeaving();
    navigation.popToTop();
    if (app.store.getState().isOnboarded) {
      navigation.navigate('BookDetail', { bookId });
    }
  }

  const saving = useAction(async () => {
    const details = form.validate();
    if (!details || !navigation.isFocused()) {
      return;
    }
    let bookId = await addBook(app, details, { isbn, coverUrl });
    if (!bookId && (await openPaywall())) {
      bookId = await addBook(app, details, { isbn, coverUrl });
    }
    if (bookId) {
      openBookDetail(bookId);
    }
  });

  return (
    <ScrollScreen
      header={<ScreenHeader title="Confirm book" />}
      footer={
        <Button
          label="Save book"
          isLoading={saving.isPending}
          onPress={saving.run}
        />
      }
    >
      <Column align="center">
        <BookCover
          book={{ title: title || 'Your book', authors: [authors], coverUrl }}
          width={76}
        />
      </Column>
      {sameBook && !saving.isPending && (
        <Banner
          icon={LibraryBig}
          title="Already in your library"
          action={{
            label: 'Open it',
            onPress: () => openBookDetail(sameBook.id),
          }}
        />
      )}
      <BookFormFields form={form} />
      {discardSheet}
    </ScrollScreen>
  );
}
