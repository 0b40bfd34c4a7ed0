import { shouldOfferFinish } from '@reading-focus/domain/progress';
import type { Book } from '@reading-focus/domain/records';
import BookCheck from 'lucide-react-native/icons/book-check';
import type { ReactElement } from 'react';
import { Banner } from '../../components/Banner';
import { showToast } from '../../components/Toast';
import { useAction } from '../../hooks/useAction';
import { useApp } from '../../hooks/useApp';
import { finishBook } from '../../store/books';

/** Shown once the bookmark is on the last page. */
export function FinishBookBanner({
  book,
}: {
  book: Book;
}): ReactElement | null {
  const app = useApp();
  const finishing = useAction(async () => {
    await finishBook(app, book.id);
    showToast('Another book finished. Well read!');
  });
  if (!shouldOfferFinish(book)) {
    return null;
  }
  return (
    <Banner
      icon={BookCheck}
      tone="primary"
      title="You reached the last page"
      action={{ label: 'Mark finished', onPress: finishing.run }}
    />
  );
}
