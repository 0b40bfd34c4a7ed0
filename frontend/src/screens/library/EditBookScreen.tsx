import { useNavigation } from '@react-navigation/native';
import {
  parseBookForm,
  type BookDetails,
  type BookForm,
} from '@reading-focus/domain/bookForm';
import {
  getProgressInput,
  getProgressPercent,
} from '@reading-focus/domain/progress';
import type { Book, Chapter } from '@reading-focus/domain/records';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { CardGroup } from '../../components/Card';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { ListRow } from '../../components/ListRow';
import { ScrollScreen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useAction } from '../../hooks/useAction';
import { useApp, useAppState } from '../../hooks/useApp';
import { useDiscardPrompt } from '../../hooks/useDiscardPrompt';
import type { ScreenProps } from '../../navigation/routes';
import { selectIsBookInSession, updateBook } from '../../store/books';
import { selectBookChapters } from '../../store/selectors';
import { formatCount, formatNumber } from '../../utils/format';
import { BookFormFields } from './BookFormFields';
import { DeletedBookScreen } from './DeletedBookScreen';
import { useBookActions } from './useBookActions';
import { useBookForm } from './useBookForm';

function getInitialValues(book: Book, chapters: Chapter[]): BookForm {
  return {
    title: book.title,
    authors: book.authors.join(', '),
    totalPages: String(book.totalPages),
    progressInput: getProgressInput(book),
    format: book.format,
    category: book.category,
    chapterCount: chapters.length > 0 ? String(chapters.length) : '',
    chapterTitles: chapters
      .map(chapter => chapter.title)
      .join('\n')
      .trimEnd(),
  };
}

/** What saving `details` would discard, in the user's words. Empty when nothing. */
function describeLosses(
  book: Book,
  chapters: Chapter[],
  details: BookDetails,
): string {
  const removedCount = chapters.length - details.chapterTitles.length;
  // The same percentage of a shorter book is a lower page, but the same place.
  const hasMovedBack =
    details.progress.page < book.currentPage &&
    details.progress.percent !== getProgressPercent(book);
  const sentences = [
    removedCount > 0 &&
      `${formatCount(removedCount, 'chapter')} will leave the end of the checklist. Your notes stay with the book.`,
    hasMovedBack &&
      `Your place moves back from page ${formatNumber(book.currentPage)} to page ${formatNumber(details.progress.page)}.`,
  ];
  return sentences.filter(Boolean).join(' ');
}

function EditBookForm({ book }: { book: Book }): ReactElement {
  const app = useApp();
  const navigation = useNavigation<ScreenProps<'EditBook'>['navigation']>();
  const chapters = useAppState(state => selectBookChapters(state, book.id));
  const isInSession = useAppState(state =>
    selectIsBookInSession(state, book.id),
  );
  const [initialValues] = useState(() => getInitialValues(book, chapters));
  const form = useBookForm(initialValues);
  const { discardSheet, allowLeaving } = useDiscardPrompt(form.hasChanges);
  const [detailsToConfirm, setDetailsToConfirm] = useState<BookDetails | null>(
    null,
  );
  const { toggleArchived, requestDeletion, deletionSheet } = useBookActions(
    () => {
      allowLeaving();
      navigation.popToTop();
    },
  );

  async function saveDetails(details: BookDetails): Promise<void> {
    await updateBook(
      app,
      book.id,
      parseBookForm(initialValues).details,
      details,
    );
    allowLeaving();
    navigation.goBack();
  }

  const saving = useAction(async () => {
    const details = form.validate();
    if (details && describeLosses(book, chapters, details)) {
      setDetailsToConfirm(details);
    } else if (details) {
      await saveDetails(details);
    }
  });

  const isArchived = book.status === 'archived';
  return (
    <ScrollScreen
      header={<ScreenHeader title="Edit book" />}
      footer={
        <Button
          label="Save changes"
          isLoading={saving.isPending}
          onPress={saving.run}
        />
      }
    >
      <BookFormFields form={form} arePagesLocked={isInSession} />
      <CardGroup>
        <ListRow
          icon={isArchived ? ArchiveRestore : Archive}
          title={isArchived ? 'Unarchive' : 'Archive'}
          onPress={() => toggleArchived(book)}
        />
        <ListRow
          icon={Trash}
          isDestructive
          title="Delete"
          onPress={() => requestDeletion(book)}
        />
      </CardGroup>
      {detailsToConfirm && (
        <ConfirmSheet
          title="Save these changes?"
          description={describeLosses(book, chapters, detailsToConfirm)}
          confirmLabel="Save anyway"
          cancelLabel="Keep editing"
          onConfirm={() => saveDetails(detailsToConfirm)}
          onClose={() => setDetailsToConfirm(null)}
        />
      )}
      {deletionSheet}
      {discardSheet}
    </ScrollScreen>
  );
}

export function EditBookScreen({
  route,
}: ScreenProps<'EditBook'>): ReactElement {
  const book = useAppState(state =>
    state.library.books.get(route.params.bookId),
  );
  return book ? <EditBookForm book={book} /> : <DeletedBookScreen />;
}
