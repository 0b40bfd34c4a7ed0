import {
  MAX_CHECK_IN_NOTE_LENGTH,
  MIN_CHECK_IN_NOTE_LENGTH,
} from '@reading-focus/domain/limits';
import { repeatsEarlierNote } from '@reading-focus/domain/notes';
import Copy from 'lucide-react-native/icons/copy';
import type { ReactElement } from 'react';
import { Banner } from '../../components/Banner';
import { NoteField } from '../../components/NoteField';
import { useApp, useAppState } from '../../hooks/useApp';
import { updateDraft } from '../../store/checkIn';
import { selectBookNotes } from '../../store/selectors';

export function CheckInNoteField({
  autoFocus,
}: {
  autoFocus?: boolean;
}): ReactElement | null {
  const app = useApp();
  const draft = useAppState(state => state.checkInDraft);
  const earlierNotes = useAppState(
    state =>
      state.openSession && selectBookNotes(state, state.openSession.bookId),
  );
  if (!draft || !earlierNotes) {
    return null;
  }
  return (
    <>
      <NoteField
        placeholder="What happened, what you learned, or what you would tell a friend."
        autoFocus={autoFocus}
        value={draft.note}
        minLength={MIN_CHECK_IN_NOTE_LENGTH}
        maxLength={MAX_CHECK_IN_NOTE_LENGTH}
        onChangeText={note => updateDraft(app, draft.sessionId, { note })}
      />
      {repeatsEarlierNote(draft.note, earlierNotes) && (
        <Banner
          icon={Copy}
          title="You have saved this note before"
          description="Write about the pages you just read."
        />
      )}
    </>
  );
}
