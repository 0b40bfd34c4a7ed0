import BookX from 'lucide-react-native/icons/book-x';
import type { ReactElement } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { ScrollScreen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';

/** Replaces a screen whose book was deleted while it was open, as by a sync. */
export function DeletedBookScreen(): ReactElement {
  return (
    <ScrollScreen header={<ScreenHeader />}>
      <EmptyState
        icon={BookX}
        tone="neutral"
        title="This book was deleted"
        description="Its sessions are still in your history."
      />
    </ScrollScreen>
  );
}
