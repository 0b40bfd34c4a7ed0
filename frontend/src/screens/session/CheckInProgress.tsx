import { parseTotalPages } from '@reading-focus/domain/bookForm';
import { parseCheckInProgress } from '@reading-focus/domain/checkIn';
import { MAX_TOTAL_PAGES } from '@reading-focus/domain/limits';
import { getProgressPercent } from '@reading-focus/domain/progress';
import type { Book } from '@reading-focus/domain/records';
import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Column } from '../../components/Flex';
import {
  formatProgressError,
  ProgressField,
} from '../../components/ProgressField';
import { Sheet } from '../../components/Sheet';
import { TextField } from '../../components/TextField';
import { useAction } from '../../hooks/useAction';
import { useApp } from '../../hooks/useApp';
import { useCheckIn } from '../../hooks/useCheckIn';
import { raiseTotalPages } from '../../store/books';
import { updateDraft } from '../../store/checkIn';
import { spacing } from '../../theme/layout';
import { formatNumber } from '../../utils/format';

function TotalPagesSheet({
  book,
  onClose,
}: {
  book: Book;
  onClose: () => void;
}): ReactElement {
  const app = useApp();
  const [text, setText] = useState('');
  const [error, setError] = useState<string | null>(null);

  const correction = useAction(async () => {
    const totalPages = parseTotalPages(text);
    if (totalPages === null || totalPages <= book.totalPages) {
      setError(
        `Enter a whole number above ${formatNumber(book.totalPages)}, up to ${formatNumber(MAX_TOTAL_PAGES)}.`,
      );
      return;
    }
    await raiseTotalPages(app, book.id, totalPages);
    onClose();
  });

  return (
    <Sheet
      title="How long is your copy?"
      description="Page counts differ between editions."
      onClose={onClose}
    >
      <TextField
        label="Total pages"
        inputMode="numeric"
        autoFocus
        value={text}
        onChangeText={setText}
        error={error}
      />
      <Button label="Update total" onPress={correction.run} />
      <Button variant="secondary" label="Cancel" onPress={onClose} />
    </Sheet>
  );
}

export function CheckInProgress(): ReactElement | null {
  const app = useApp();
  const checkIn = useCheckIn();
  const [isCorrectingTotal, setIsCorrectingTotal] = useState(false);
  if (!checkIn) {
    return null;
  }
  const { session, book, draft } = checkIn;
  const { error } = parseCheckInProgress(checkIn);
  const isPercent = draft.progressInput.unit === 'percent';
  return (
    <Column gap="sm" style={{ padding: spacing.lg }}>
      <ProgressField
        format={book.format}
        hint={
          isPercent
            ? `Started at ${getProgressPercent(book)}%`
            : `Started on ${formatNumber(session.startPage)} of ${formatNumber(book.totalPages)}`
        }
        error={formatProgressError(error, book.totalPages, session.startPage)}
        value={draft.progressInput}
        onChange={progressInput =>
          updateDraft(app, session.id, { progressInput })
        }
      />
      {error === 'beyondTotal' && (
        <Button
          variant="secondary"
          label="My copy has more pages"
          onPress={() => setIsCorrectingTotal(true)}
        />
      )}
      {isCorrectingTotal && (
        <TotalPagesSheet
          book={book}
          onClose={() => setIsCorrectingTotal(false)}
        />
      )}
    </Column>
  );
}
