import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { ScrollScreen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useAction } from '../../hooks/useAction';
import { useDiscardPrompt } from '../../hooks/useDiscardPrompt';
import type { ScreenProps } from '../../navigation/routes';
import { ReadingTargetFields } from './ReadingTargetFields';
import { useReadingTargetForm } from './useReadingTargetForm';

export function ReadingTargetScreen({
  navigation,
}: ScreenProps<'ReadingTarget'>): ReactElement {
  const form = useReadingTargetForm();
  const { discardSheet, allowLeaving } = useDiscardPrompt(form.hasChanges);
  const saving = useAction(async () => {
    await form.saveValues();
    allowLeaving();
    navigation.goBack();
  });
  return (
    <ScrollScreen
      header={<ScreenHeader title="Reading target" />}
      footer={
        <Button
          label="Save target"
          disabled={!form.isValid}
          isLoading={saving.isPending}
          onPress={saving.run}
        />
      }
    >
      <ReadingTargetFields form={form} />
      {discardSheet}
    </ScrollScreen>
  );
}
