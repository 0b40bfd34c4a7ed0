import { MAX_NOTE_LENGTH } from '@reading-focus/domain/limits';
import { noteTextSchema } from '@reading-focus/domain/records';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Row } from '../../components/Flex';
import { IconButton } from '../../components/IconButton';
import { NoteField } from '../../components/NoteField';
import { ScrollScreen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SegmentedControl } from '../../components/SegmentedControl';
import {
  SummaryCard,
  SummaryFailureBanner,
  type Summary,
} from '../../components/SummaryCard';
import { showToast } from '../../components/Toast';
import { useAction } from '../../hooks/useAction';
import { useApp } from '../../hooks/useApp';
import { useDiscardPrompt } from '../../hooks/useDiscardPrompt';
import { useFormValues } from '../../hooks/useFormValues';
import { usePaywall } from '../../hooks/usePaywall';
import { useScrollToReply } from '../../hooks/useScrollToReply';
import { useSummary } from '../../hooks/useSummary';
import type { ScreenProps } from '../../navigation/routes';
import { deleteNote, saveNote, type NoteFields } from '../../store/notes';
import { listOptions } from '../../utils/options';
import { ChapterChoice } from './ChapterChoice';

const KIND_OPTIONS = listOptions({ chapter: 'Note', takeaway: 'Takeaway' });

export function NoteEditorScreen({
  navigation,
  route,
}: ScreenProps<'NoteEditor'>): ReactElement {
  const app = useApp();
  const { bookId, noteId } = route.params;
  // The note as it was when the editor opened, so that a sync never replaces what is being typed.
  const [original] = useState(() =>
    app.store.getState().library.notes.get(noteId ?? ''),
  );
  const initialFields: NoteFields = {
    bookId,
    kind: route.params.kind,
    chapterId: original?.chapterId ?? null,
    text: original?.text ?? '',
    aiSummary: original?.aiSummary ?? null,
  };
  const {
    values: fields,
    updateValues: updateFields,
    hasChanges,
  } = useFormValues(initialFields);
  const [suggestedSummary, setSuggestedSummary] = useState<string | null>(null);
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const { discardSheet, allowLeaving } = useDiscardPrompt(hasChanges);
  const openPaywall = usePaywall('summaryLimit');
  const rewrite = useSummary(setSuggestedSummary);
  const scrollRef = useScrollToReply(rewrite.isPending);
  const isValid = noteTextSchema.safeParse(fields.text).success;
  const summaryText = suggestedSummary ?? fields.aiSummary;

  function handleSummaryChange(summary: Summary | null): void {
    setSuggestedSummary(null);
    updateFields({ aiSummary: summary?.text ?? null });
  }

  function requestRewrite(): void {
    Keyboard.dismiss();
    rewrite.run(fields.text);
  }

  async function upgradeAndRewrite(): Promise<void> {
    if (await openPaywall()) {
      requestRewrite();
    }
  }

  function closeEditor(): void {
    allowLeaving();
    if (original) {
      navigation.goBack();
    } else {
      navigation.popTo('BookDetail', {
        bookId,
        tab: fields.kind === 'takeaway' ? 'takeaways' : 'notes',
      });
    }
  }

  const saving = useAction(async () =>
    (await saveNote(app, fields, original))
      ? closeEditor()
      : showToast('This book was deleted. Copy your note to keep it.', 'error'),
  );

  return (
    <ScrollScreen
      scrollRef={scrollRef}
      header={
        <ScreenHeader title={original ? 'Edit note' : 'New note'}>
          {original && (
            <IconButton
              icon={Trash}
              label="Delete"
              onPress={() => setIsConfirmingDeletion(true)}
            />
          )}
        </ScreenHeader>
      }
      footer={
        <Row gap="sm" align="stretch" wrap>
          <Button
            fill
            variant="secondary"
            icon={Sparkles}
            label="Improve summary"
            disabled={!isValid}
            isLoading={rewrite.isPending}
            onPress={requestRewrite}
          />
          <Button
            fill
            label="Save note"
            disabled={!isValid}
            onPress={saving.run}
          />
        </Row>
      }
    >
      {fields.kind !== 'session' && (
        <>
          <SegmentedControl
            isFormField
            label="Kind of note"
            options={KIND_OPTIONS}
            value={fields.kind}
            onChange={kind => updateFields({ kind })}
          />
          <ChapterChoice
            bookId={bookId}
            chapterId={fields.chapterId}
            onChange={chapterId => updateFields({ chapterId })}
          />
        </>
      )}
      <NoteField
        autoFocus={!original}
        placeholder={
          fields.kind === 'takeaway'
            ? 'One idea you want to remember.'
            : 'What do you want to note down?'
        }
        maxLength={MAX_NOTE_LENGTH}
        value={fields.text}
        onChangeText={text => updateFields({ text })}
      />
      {summaryText !== null && (
        <SummaryCard
          summary={{ text: summaryText, isAccepted: suggestedSummary === null }}
          onChange={handleSummaryChange}
        />
      )}
      {rewrite.failure && (
        <SummaryFailureBanner
          failure={rewrite.failure}
          onUpgrade={upgradeAndRewrite}
        />
      )}
      {original && isConfirmingDeletion && (
        <ConfirmSheet
          title="Delete this note?"
          description="This cannot be undone."
          confirmLabel="Delete note"
          onConfirm={() => deleteNote(app, original.id).then(closeEditor)}
          onClose={() => setIsConfirmingDeletion(false)}
        />
      )}
      {discardSheet}
    </ScrollScreen>
  );
}
