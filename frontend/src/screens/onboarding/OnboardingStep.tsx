import { useFocusEffect } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useCallback, type ReactElement, type ReactNode } from 'react';
import { BackHandler, Platform } from 'react-native';
import { Button } from '../../components/Button';
import { Column, Row } from '../../components/Flex';
import { IconButton } from '../../components/IconButton';
import { ProgressBar } from '../../components/Progress';
import { ScrollScreen } from '../../components/Screen';
import { SectionLabel, Text } from '../../components/Text';

export interface StepProps {
  stepIndex: number;
  stepCount: number;
  onBack: () => void;
  onNext: () => void;
}

interface OnboardingStepProps extends StepProps {
  title: string;
  description: string;
  footer?: ReactNode;
  children: ReactNode;
}

/** The frame of a step: progress, Back, Skip and a headline. */
export function OnboardingStep({
  stepIndex,
  stepCount,
  onBack,
  onNext,
  title,
  description,
  footer,
  children,
}: OnboardingStepProps): ReactElement {
  const canGoBack = stepIndex > 0;

  useFocusEffect(
    useCallback(() => {
      if (canGoBack && Platform.OS === 'android') {
        const subscription = BackHandler.addEventListener(
          'hardwareBackPress',
          () => {
            onBack();
            return true;
          },
        );
        return () => subscription.remove();
      }
    }, [canGoBack, onBack]),
  );

  return (
    <ScrollScreen
      footer={footer}
      header={
        <Row gap="md">
          {canGoBack && (
            <IconButton icon={ChevronLeft} label="Back" onPress={onBack} />
          )}
          <Column fill>
            <ProgressBar fraction={(stepIndex + 1) / stepCount} />
          </Column>
          <Button variant="quiet" label="Skip" onPress={onNext} />
        </Row>
      }
    >
      <Column gap="xs">
        <SectionLabel role={undefined}>
          {stepCount > 1
            ? `Step ${stepIndex + 1} of ${stepCount}`
            : 'Welcome back'}
        </SectionLabel>
        <Text variant="headline" role="heading">
          {title}
        </Text>
        <Text color="textSecondary">{description}</Text>
      </Column>
      {children}
    </ScrollScreen>
  );
}
