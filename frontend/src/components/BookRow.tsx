import {
  getProgressPercent,
  getProgressUnit,
} from '@reading-focus/domain/progress';
import type { Book } from '@reading-focus/domain/records';
import type { ReactElement, ReactNode } from 'react';
import { formatNumber } from '../utils/format';
import { BookCover } from './BookCover';
import { Column, Row } from './Flex';
import { ProgressBar } from './Progress';
import { Caption, Text } from './Text';

interface BookRowProps {
  book: Pick<Book, 'title' | 'authors' | 'coverUrl'>;
  coverWidth: number;
  /** Replaces the authors. */
  subtitle?: string;
  /** Shown under the subtitle. */
  children?: ReactNode;
  trailing?: ReactNode;
}

export function BookRow({
  book,
  coverWidth,
  subtitle,
  children,
  trailing,
}: BookRowProps): ReactElement {
  const caption = subtitle ?? book.authors.join(', ');
  return (
    <Row gap="md">
      <BookCover book={book} width={coverWidth} />
      <Column fill>
        <Text variant="title" numberOfLines={2}>
          {book.title}
        </Text>
        {caption ? <Caption numberOfLines={2}>{caption}</Caption> : null}
        {children}
      </Column>
      {trailing}
    </Row>
  );
}

/** The bar, "Page X / Y" and the percentage. */
export function BookProgress({ book }: { book: Book }): ReactElement {
  const percent = getProgressPercent(book);
  const pagePrefix =
    getProgressUnit(book) === 'percent' ? 'About page' : 'Page';
  return (
    <Column gap="xs" style={{ marginTop: 6 }}>
      <ProgressBar fraction={percent / 100} />
      <Row justify="space-between" wrap>
        <Caption>{`${pagePrefix} ${formatNumber(book.currentPage)} / ${formatNumber(book.totalPages)}`}</Caption>
        <Text variant="label" color="textSecondary">{`${percent}%`}</Text>
      </Row>
    </Column>
  );
}
