import type { Book } from '@reading-focus/domain/records';
import { useState, type ReactNode } from 'react';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { showToast } from '../../components/Toast';
import { useAction } from '../../hooks/useAction';
import { useApp } from '../../hooks/useApp';
import { usePaywall } from '../../hooks/usePaywall';
import {
  archiveBook,
  deleteBook,
  selectIsBookInSession,
  unarchiveBook,
} from '../../store/books';

interface BookActions {
  toggleArchived: (book: Book) => void;
  /** Asks for confirmation first. */
  requestDeletion: (book: Book) => void;
  /** Render this in the screen. */
  deletionSheet: ReactNode;
}

function showOpenSessionToast(): void {
  showToast('Finish your session on this book first.', 'error');
}

export function useBookActions(onDeleted?: () => void): BookActions {
  const app = useApp();
  const openPaywall = usePaywall('bookLimit');
  const [bookToDelete, setBookToDelete] = useState<Book | null>(null);

  async function confirmDeletion(book: Book): Promise<void> {
    if (await deleteBook(app, book.id)) {
      showToast('Book deleted');
      onDeleted?.();
    }
  }

  const archiving = useAction(async (book: Book) =>
    (await archiveBook(app, book.id))
      ? showToast('Moved to your archive')
      : showOpenSessionToast(),
  );
  const unarchiving = useAction(async (book: Book) => {
    let isUnarchived = await unarchiveBook(app, book.id);
    if (!isUnarchived && (await openPaywall())) {
      isUnarchived = await unarchiveBook(app, book.id);
    }
    if (isUnarchived) {
      showToast('Back in your library');
    }
  });

  return {
    toggleArchived: book =>
      (book.status === 'archived' ? unarchiving : archiving).run(book),
    requestDeletion: book =>
      selectIsBookInSession(app.store.getState(), book.id)
        ? showOpenSessionToast()
        : setBookToDelete(book),
    deletionSheet: bookToDelete && (
      <ConfirmSheet
        title={`Delete “${bookToDelete.title}”?`}
        description="Its chapters and notes are deleted too. Your sessions and your streak stay."
        confirmLabel="Delete book"
        onConfirm={() => confirmDeletion(bookToDelete)}
        onClose={() => setBookToDelete(null)}
      />
    ),
  };
}
