import type { AuthProvider } from '@reading-focus/domain/api/auth';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useState, type ReactElement } from 'react';
import { Banner } from '../../components/Banner';
import { Column } from '../../components/Flex';
import { useAction } from '../../hooks/useAction';
import { useApp, useAppState } from '../../hooks/useApp';
import { signIn } from '../../store/account';
import { ProviderButton } from './ProviderButton';

const PROVIDERS: AuthProvider[] = ['apple', 'google'];

/** Both providers' buttons, with one inline error above them. */
export function SignInButtons(): ReactElement {
  const app = useApp();
  const hasSignInExpired = useAppState(state => state.hasSignInExpired);
  const [lastProvider, setLastProvider] = useState<AuthProvider | null>(null);
  const [hasFailed, setHasFailed] = useState(false);

  const attempt = useAction(
    (provider: AuthProvider) => {
      setLastProvider(provider);
      setHasFailed(false);
      return signIn(app, provider);
    },
    () => setHasFailed(true),
  );

  return (
    <Column gap="md">
      {hasFailed && lastProvider && (
        <Banner
          icon={CircleAlert}
          title="Couldn't sign you in"
          description="Check your connection and try again."
          action={{ label: 'Retry', onPress: () => attempt.run(lastProvider) }}
        />
      )}
      {hasSignInExpired && !hasFailed && (
        <Banner
          icon={CircleAlert}
          title="Please sign in again"
          description="Your sign-in has expired. Anything not yet synced is waiting on this phone."
        />
      )}
      {PROVIDERS.map(provider => (
        <ProviderButton
          key={provider}
          provider={provider}
          isLoading={attempt.isPending && provider === lastProvider}
          onPress={() => attempt.run(provider)}
        />
      ))}
    </Column>
  );
}
