import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { BookCover } from '../../components/BookCover';
import { Button } from '../../components/Button';
import { Column } from '../../components/Flex';
import { Pill } from '../../components/Pill';
import { useAction } from '../../hooks/useAction';
import { useAppState } from '../../hooks/useApp';
import { selectReadingBooks } from '../../store/selectors';
import { BookFan } from '../auth/BookFan';
import { LockedAppsSetup } from '../blocking/LockedAppsSetup';
import { ReadingTargetFields } from '../settings/ReadingTargetFields';
import { useReadingTargetForm } from '../settings/useReadingTargetForm';
import { OnboardingStep, type StepProps } from './OnboardingStep';

export function BookStep(step: StepProps): ReactElement {
  const navigation = useNavigation();
  const book = useAppState(state => selectReadingBooks(state)[0]);
  return (
    <OnboardingStep
      {...step}
      title="What are you reading?"
      description="Paperback, hardcover, e-book or PDF. Read it wherever you like, and keep your place here."
      footer={
        book ? (
          <Button label="Continue" onPress={step.onNext} />
        ) : (
          <Button
            icon={Plus}
            label="Add a book"
            onPress={() => navigation.navigate('AddBook')}
          />
        )
      }
    >
      <Column gap="md" align="center" justify="center" style={{ flexGrow: 1 }}>
        {book ? (
          <>
            <BookCover book={book} width={140} />
            <Pill icon={Check} label={`Added ${book.title}`} />
          </>
        ) : (
          <BookFan />
        )}
      </Column>
    </OnboardingStep>
  );
}

export function LockedAppsStep(step: StepProps): ReactElement {
  const hasSelection = useAppState(state => state.blockedSelection !== null);
  return (
    <OnboardingStep
      {...step}
      title="What pulls you away?"
      description="These lock when a session starts, and open again when you check in."
      footer={hasSelection && <Button label="Continue" onPress={step.onNext} />}
    >
      <LockedAppsSetup />
    </OnboardingStep>
  );
}

export function TargetStep(step: StepProps): ReactElement {
  const form = useReadingTargetForm();
  const saving = useAction(() => form.saveValues().then(step.onNext));
  return (
    <OnboardingStep
      {...step}
      title="How much, and when?"
      description="Each day that meets your target adds to your streak. Reminders need your permission."
      footer={
        <Button
          label="Finish setup"
          disabled={!form.isValid}
          isLoading={saving.isPending}
          onPress={saving.run}
        />
      }
    >
      <ReadingTargetFields form={form} />
    </OnboardingStep>
  );
}
