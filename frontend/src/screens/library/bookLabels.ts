import type {
  Book,
  BookFormat,
  BookStatus,
} from '@reading-focus/domain/records';

export const FORMAT_LABELS: Record<BookFormat, string> = {
  paperback: 'Paperback',
  hardcover: 'Hardcover',
  ebook: 'E-book',
  pdf: 'PDF',
};

export const STATUS_LABELS: Record<BookStatus, string> = {
  reading: 'Reading',
  finished: 'Finished',
  archived: 'Archived',
};

/** Empty for a book that is being read, which needs no mark. */
export function formatStatus({ status }: Book): string {
  return status === 'reading' ? '' : STATUS_LABELS[status];
}
