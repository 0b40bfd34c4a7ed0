import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component, type ComponentType, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ScrollScreen } from '../../components/Screen';
import { useApp, useAppState } from '../../hooks/useApp';
import { selectHasOpenSession } from '../../store/selectors';
import { abandonSession } from '../../store/session';

interface RestartOptions {
  isSessionOnly: boolean;
}

interface CrashScreenProps {
  hasCheckInCrashed: boolean;
  onRestart: (options: RestartOptions) => void;
}

function CrashScreen({
  hasCheckInCrashed,
  onRestart,
}: CrashScreenProps): ReactElement {
  const app = useApp();
  const hasOpenSession = useAppState(selectHasOpenSession);
  return (
    <ScrollScreen
      footer={
        <>
          {hasOpenSession && (
            <Button
              label="Go to check-in"
              onPress={() => onRestart({ isSessionOnly: true })}
            />
          )}
          <Button
            label="Try again"
            variant={hasOpenSession ? 'secondary' : 'primary'}
            onPress={() => onRestart({ isSessionOnly: false })}
          />
          {hasOpenSession && hasCheckInCrashed && (
            <Button
              variant="quiet"
              label="Unlock without saving"
              onPress={() => abandonSession(app)}
            />
          )}
        </>
      }
    >
      <EmptyState
        icon={TriangleAlert}
        tone="warning"
        title="Something went wrong"
        description="Your books and notes are safe on this phone."
      />
    </ScrollScreen>
  );
}

interface CrashState extends RestartOptions {
  hasCrashed: boolean;
}

/** Catches a rendering error anywhere in `Content`, and keeps a way open to the check-in. */
export class CrashBoundary extends Component<
  { Content: ComponentType<RestartOptions> },
  CrashState
> {
  override state: CrashState = { hasCrashed: false, isSessionOnly: false };

  static getDerivedStateFromError(): Partial<CrashState> {
    return { hasCrashed: true };
  }

  override render(): ReactElement {
    const { Content } = this.props;
    const { hasCrashed, isSessionOnly } = this.state;
    return hasCrashed ? (
      <CrashScreen
        hasCheckInCrashed={isSessionOnly}
        onRestart={options => this.setState({ ...options, hasCrashed: false })}
      />
    ) : (
      <Content isSessionOnly={isSessionOnly} />
    );
  }
}
