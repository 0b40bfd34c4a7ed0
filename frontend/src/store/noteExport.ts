import { formatNotesAsMarkdown } from '@reading-focus/domain/markdown';
import type { Book } from '@reading-focus/domain/records';
import { truncateText } from '@reading-focus/domain/text';
import type { AppContext } from './appContext';
import { selectBookChapters, selectBookNotes } from './selectors';

/** At four bytes a character, this stays under the 255 bytes that file systems allow. */
const MAX_FILE_NAME_LENGTH = 50;

function getFileName(title: string): string {
  const words =
    truncateText(title, MAX_FILE_NAME_LENGTH).match(/[\p{L}\p{M}\p{N}]+/gu) ??
    [];
  return `${[...words, 'notes'].join('-')}.md`;
}

export function shareBookNotes(app: AppContext, book: Book): Promise<void> {
  const state = app.store.getState();
  return app.services.fileSharing.shareFile({
    name: getFileName(book.title),
    mimeType: 'text/markdown',
    content: formatNotesAsMarkdown(
      book,
      selectBookChapters(state, book.id),
      selectBookNotes(state, book.id),
    ),
  });
}
