import { useState, type ComponentType, type ReactElement } from 'react';
import { useAction } from '../../hooks/useAction';
import { useApp, useAppState } from '../../hooks/useApp';
import type { AppState } from '../../store/appState';
import { selectIsAwaitingLibrary } from '../../store/selectors';
import { completeOnboarding } from '../../store/settings';
import { FirstSyncScreen } from './FirstSyncScreen';
import type { StepProps } from './OnboardingStep';
import { BookStep, LockedAppsStep, TargetStep } from './steps';

/** An account that has books needs only the setup that belongs to this phone. */
function selectSteps({
  identity,
  library,
}: AppState): ComponentType<StepProps>[] {
  return identity?.type === 'account' && library.books.size > 0
    ? [LockedAppsStep]
    : [BookStep, LockedAppsStep, TargetStep];
}

function OnboardingSteps(): ReactElement | undefined {
  const app = useApp();
  const [steps] = useState(() => selectSteps(app.store.getState()));
  const [stepIndex, setStepIndex] = useState(0);
  const completion = useAction(() => completeOnboarding(app));
  const Step = steps[stepIndex];
  return (
    Step && (
      <Step
        stepIndex={stepIndex}
        stepCount={steps.length}
        onBack={() => setStepIndex(stepIndex - 1)}
        onNext={() =>
          stepIndex === steps.length - 1
            ? completion.run()
            : setStepIndex(stepIndex + 1)
        }
      />
    )
  );
}

export function OnboardingScreen(): ReactElement {
  const isAwaitingLibrary = useAppState(selectIsAwaitingLibrary);
  const [hasSkippedSync, setHasSkippedSync] = useState(false);
  return isAwaitingLibrary && !hasSkippedSync ? (
    <FirstSyncScreen onSkip={() => setHasSkippedSync(true)} />
  ) : (
    <OnboardingSteps />
  );
}
