import { useNavigation } from '@react-navigation/native';
import { getChapterTitle } from '@reading-focus/domain/chapters';
import { getDisplayText } from '@reading-focus/domain/notes';
import type { Note } from '@reading-focus/domain/records';
import { getLocalDate } from '@reading-focus/domain/time';
import type { ReactElement } from 'react';
import { PressableRow } from '../../components/PressableRow';
import { Caption, Text } from '../../components/Text';
import { useAppState } from '../../hooks/useApp';
import type { AppState } from '../../store/appState';
import { formatDay, joinDetails } from '../../utils/format';

const PREVIEW_LINE_COUNT = 5;

const KIND_LABELS: Record<Note['kind'], string> = {
  chapter: 'Note',
  takeaway: 'Takeaway',
  session: 'Check-in',
};

/** Empty for a note without a chapter, or whose chapter was removed. */
export function selectNoteChapterTitle(
  { library }: AppState,
  note: Note,
): string {
  const chapter = note.chapterId && library.chapters.get(note.chapterId);
  return chapter ? getChapterTitle(chapter) : '';
}

/** `bookTitle` is for lists that mix books. */
export function NoteRow({
  note,
  bookTitle,
}: {
  note: Note;
  bookTitle?: string;
}): ReactElement {
  const navigation = useNavigation();
  const today = useAppState(state => state.today);
  const chapterTitle = useAppState(state =>
    selectNoteChapterTitle(state, note),
  );
  return (
    <PressableRow
      onPress={() =>
        navigation.navigate('NoteEditor', {
          bookId: note.bookId,
          kind: note.kind,
          noteId: note.id,
        })
      }
    >
      {bookTitle ? (
        <Text variant="label" numberOfLines={1}>
          {bookTitle}
        </Text>
      ) : null}
      <Text numberOfLines={PREVIEW_LINE_COUNT}>{getDisplayText(note)}</Text>
      {note.aiSummary !== null && (
        <Caption numberOfLines={PREVIEW_LINE_COUNT}>
          In your words: {note.text}
        </Caption>
      )}
      <Caption numberOfLines={1}>
        {joinDetails(
          formatDay(getLocalDate(note.createdAt), today),
          KIND_LABELS[note.kind],

          chapterTitle,
        )}
      </Caption>
    </PressableRow>
  );
}
