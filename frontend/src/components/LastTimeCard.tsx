import { getDisplayText } from '@reading-focus/domain/notes';
import { useState, type ReactElement } from 'react';
import { useAppState } from '../hooks/useApp';
import { selectHasOpenSession, selectPreviousNote } from '../store/selectors';
import { Card } from './Card';
import { HapticPressable } from './HapticPressable';
import { SectionLabel, Text } from './Text';

const COLLAPSED_LINE_COUNT = 4;

/** The previous note on a book. Hidden while a session is open, so that it cannot be copied into the check-in. */
export function LastTimeCard({
  bookId,
}: {
  bookId: string;
}): ReactElement | null {
  const note = useAppState(state => selectPreviousNote(state, bookId));
  const hasOpenSession = useAppState(selectHasOpenSession);
  const [isExpanded, setIsExpanded] = useState(false);

  if (!note || hasOpenSession) {
    return null;
  }
  return (
    <HapticPressable
      aria-expanded={isExpanded}
      onPress={() => setIsExpanded(!isExpanded)}
    >
      <Card isTinted>
        <SectionLabel>Last time</SectionLabel>
        <Text numberOfLines={isExpanded ? undefined : COLLAPSED_LINE_COUNT}>
          {getDisplayText(note)}
        </Text>
      </Card>
    </HapticPressable>
  );
}
