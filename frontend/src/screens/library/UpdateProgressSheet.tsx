import {
  getProgressInput,
  parseProgress,
} from '@reading-focus/domain/progress';
import type { Book } from '@reading-focus/domain/records';
import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import {
  formatProgressError,
  ProgressField,
} from '../../components/ProgressField';
import { Sheet } from '../../components/Sheet';
import { useAction } from '../../hooks/useAction';
import { useApp } from '../../hooks/useApp';
import { updateProgress } from '../../store/books';
import { formatCount } from '../../utils/format';

export function UpdateProgressSheet({
  book,
  onClose,
}: {
  book: Book;
  onClose: () => void;
}): ReactElement {
  const app = useApp();
  const [input, setInput] = useState(() => getProgressInput(book));
  const { progress, error } = parseProgress(input, book.totalPages);

  const saving = useAction(async () => {
    if (progress) {
      await updateProgress(app, book.id, progress);
      onClose();
    }
  });

  return (
    <Sheet title="Update progress" onClose={onClose}>
      <ProgressField
        autoFocus
        format={book.format}
        hint={`This book has ${formatCount(book.totalPages, 'page')}`}
        error={formatProgressError(error, book.totalPages)}
        value={input}
        onChange={setInput}
      />
      <Button label="Save progress" disabled={!progress} onPress={saving.run} />
      <Button variant="secondary" label="Cancel" onPress={onClose} />
    </Sheet>
  );
}
