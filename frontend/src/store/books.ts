import type { BookDetails } from '@reading-focus/domain/bookForm';
import {
  createBook,
  editBook,
  getUnarchivedStatus,
  markBookOpened,
} from '@reading-focus/domain/books';
import type { Changes } from '@reading-focus/domain/changes';
import {
  reviseChapters,
  setChapterCompleted,
} from '@reading-focus/domain/chapters';
import {
  getProgressUnit,
  setProgress,
  type Progress,
} from '@reading-focus/domain/progress';
import type { Book } from '@reading-focus/domain/records';
import { trackEvent } from './analytics';
import type { AppContext } from './appContext';
import type { AppState } from './appState';
import { writeProfile } from './persistence';
import { selectBookChapters, selectCanAddBook } from './selectors';

/** Resolves with false when the book is gone or `buildChanges` returned null. */
function changeBook(
  app: AppContext,
  bookId: string,
  buildChanges: (
    book: Book,
    now: Date,
    state: AppState,
  ) => Partial<Changes> | null,
): Promise<boolean> {
  return writeProfile(app, (state, now) => {
    const book = state.library.books.get(bookId);
    const changes = book && buildChanges(book, now, state);
    return changes && { changes };
  });
}

export function selectIsBookInSession(
  state: AppState,
  bookId: string,
): boolean {
  return state.openSession?.bookId === bookId;
}

/** Resolves with the id of the new book, or with null when the free limit is reached. */
export async function addBook(
  app: AppContext,
  details: BookDetails,
  source: Pick<Book, 'isbn' | 'coverUrl'>,
): Promise<string | null> {
  const { createId } = app.services;
  const id = createId();
  const isAdded = await writeProfile(app, (state, now) => {
    if (!selectCanAddBook(state)) {
      return null;
    }
    const { chapters } = reviseChapters(
      { bookId: id, chapters: [], titles: details.chapterTitles, createId },
      now,
    );
    return {
      changes: {
        books: [createBook({ id, ...source }, details, now)],
        chapters,
      },
    };
  });
  if (!isAdded) {
    return null;
  }
  trackEvent(app, 'book_added');
  return id;
}

/** Saves the parts that the user changed since `original`, so that a sync during the edit is not undone. */
export async function updateBook(
  app: AppContext,
  bookId: string,
  original: BookDetails | null,
  edited: BookDetails,
): Promise<void> {
  function hasChanged(part: keyof BookDetails): boolean {
    return JSON.stringify(original?.[part]) !== JSON.stringify(edited[part]);
  }

  await changeBook(app, bookId, (storedBook, now, state) => {
    const book = hasChanged('fields')
      ? editBook(storedBook, edited.fields, now)
      : storedBook;
    const hasMoved =
      hasChanged('progress') || book.currentPage > book.totalPages;
    const progress = hasChanged('progress')
      ? edited.progress
      : { page: book.currentPage, percent: book.currentPercent };
    const revision = {
      bookId,
      chapters: selectBookChapters(state, bookId),
      titles: edited.chapterTitles,
      createId: app.services.createId,
    };
    return {
      books: [hasMoved ? setProgress(book, progress, now) : book],
      ...(hasChanged('chapterTitles') && reviseChapters(revision, now)),
    };
  });
}

/** Makes this the book that Home resumes. The user did not ask for a write, so a failure is not reported. */
export async function openBook(app: AppContext, bookId: string): Promise<void> {
  await changeBook(app, bookId, (book, now) => ({
    books: [markBookOpened(book, now)],
  })).catch(() => {});
}

export async function updateProgress(
  app: AppContext,
  bookId: string,
  progress: Progress,
): Promise<void> {
  await changeBook(app, bookId, (book, now) => ({
    books: [setProgress(book, progress, now)],
  }));
}

export async function raiseTotalPages(
  app: AppContext,
  bookId: string,
  totalPages: number,
): Promise<void> {
  await changeBook(app, bookId, (book, now) =>
    totalPages > book.totalPages
      ? { books: [editBook(book, { totalPages }, now)] }
      : null,
  );
}

export async function completeChapter(
  app: AppContext,
  chapterId: string,
  isCompleted: boolean,
): Promise<void> {
  await writeProfile(app, ({ library }, now) => {
    const chapter = library.chapters.get(chapterId);
    return (
      chapter && {
        changes: { chapters: [setChapterCompleted(chapter, isCompleted, now)] },
      }
    );
  });
}

export async function finishBook(
  app: AppContext,
  bookId: string,
): Promise<void> {
  const isFinished = await changeBook(app, bookId, (book, now) =>
    book.status === 'reading'
      ? { books: [editBook(book, { status: 'finished' }, now)] }
      : null,
  );
  if (isFinished) {
    trackEvent(app, 'book_finished');
  }
}

/** Goes back to the first page and clears the checklist. Notes and sessions stay. */
export async function restartBook(
  app: AppContext,
  bookId: string,
): Promise<void> {
  await changeBook(app, bookId, (book, now, state) => {
    // Only `unarchiveBook` takes a book out of the archive, because it checks the free limit.
    if (book.status === 'archived') {
      return null;
    }
    const start: Progress = {
      page: 0,
      percent: getProgressUnit(book) === 'percent' ? 0 : null,
    };
    return {
      books: [
        setProgress(editBook(book, { status: 'reading' }, now), start, now),
      ],
      chapters: selectBookChapters(state, bookId)
        .filter(chapter => chapter.completed)
        .map(chapter => setChapterCompleted(chapter, false, now)),
    };
  });
}

/** Resolves with false for the book of the open session. */
export function archiveBook(app: AppContext, bookId: string): Promise<boolean> {
  return changeBook(app, bookId, (book, now, state) =>
    selectIsBookInSession(state, bookId)
      ? null
      : { books: [editBook(book, { status: 'archived' }, now)] },
  );
}

/** Resolves with false when the free limit is reached. */
export function unarchiveBook(
  app: AppContext,
  bookId: string,
): Promise<boolean> {
  return changeBook(app, bookId, (book, now, state) => {
    if (book.status !== 'archived') {
      return {};
    }
    return selectCanAddBook(state)
      ? { books: [editBook(book, { status: getUnarchivedStatus(book) }, now)] }
      : null;
  });
}

/** The tombstone takes the book's chapters and notes with it. Resolves with false for the book of the open session. */
export function deleteBook(app: AppContext, id: string): Promise<boolean> {
  return changeBook(app, id, (_book, now, state) =>
    selectIsBookInSession(state, id)
      ? null
      : {
          deletions: [{ recordType: 'book', id, deletedAt: now.toISOString() }],
        },
  );
}
