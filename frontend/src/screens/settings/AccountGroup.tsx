import type { AuthProvider } from '@reading-focus/domain/api/auth';
import LogOut from 'lucide-react-native/icons/log-out';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState, type ReactElement } from 'react';
import { Card } from '../../components/Card';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Column } from '../../components/Flex';
import { ListRow } from '../../components/ListRow';
import { SettingsGroup } from '../../components/SettingsGroup';
import { Caption, SectionLabel, Text } from '../../components/Text';
import { useAction } from '../../hooks/useAction';
import { useApp, useAppState } from '../../hooks/useApp';
import { signOut } from '../../store/account';
import { selectHasOpenSession } from '../../store/selectors';
import { syncNow } from '../../store/sync';
import { formatCount } from '../../utils/format';
import { SignInButtons } from '../auth/SignInButtons';
import { SyncRow } from './SyncRow';

const PROVIDER_LABELS: Record<AuthProvider, string> = {
  apple: 'Apple',
  google: 'Google',
};

function GuestCard(): ReactElement {
  const hasOpenSession = useAppState(selectHasOpenSession);
  return (
    <Column gap="sm">
      <SectionLabel>Account</SectionLabel>
      <Card>
        <Column>
          <Text variant="title">You're reading as a guest</Text>
          <Caption>
            Sign in to move your library to an account, and have it on all your
            phones.
          </Caption>
        </Column>
        {hasOpenSession ? (
          <Caption>You can sign in once your session is finished.</Caption>
        ) : (
          <SignInButtons />
        )}
      </Card>
    </Column>
  );
}

function SignOutRow(): ReactElement {
  const app = useApp();
  const hasOpenSession = useAppState(selectHasOpenSession);
  const [unsentCount, setUnsentCount] = useState(0);
  const signingOut = useAction(async () => {
    await syncNow(app);
    const pendingCount = app.store.getState().pendingRecords.size;
    if (pendingCount > 0) {
      setUnsentCount(pendingCount);
    } else {
      await signOut(app);
    }
  });
  return (
    <>
      <ListRow
        icon={LogOut}
        title="Sign out"
        description={signingOut.isPending ? 'Syncing first…' : undefined}
        disabled={hasOpenSession}
        onPress={signingOut.run}
      />
      {unsentCount > 0 && (
        <ConfirmSheet
          title={`${formatCount(unsentCount, 'change')} didn't reach your account`}
          description="Signing out clears this phone, and anything unsent is lost. Sync again later, or export a backup first."
          confirmLabel="Sign out anyway"
          cancelLabel="Stay signed in"
          onConfirm={() => signOut(app)}
          onClose={() => setUnsentCount(0)}
        />
      )}
    </>
  );
}

export function AccountGroup(): ReactElement {
  const identity = useAppState(state => state.identity);
  const hasOpenSession = useAppState(selectHasOpenSession);
  if (identity?.type !== 'account') {
    return <GuestCard />;
  }
  const { displayName, authProvider } = identity.user;
  return (
    <SettingsGroup
      title="Account"
      footnote={
        hasOpenSession
          ? 'You can sign out once your session is finished.'
          : undefined
      }
    >
      <ListRow
        icon={UserRound}
        title={displayName || 'Your account'}
        description={`Signed in with ${PROVIDER_LABELS[authProvider]}`}
      />
      <SyncRow />
      <SignOutRow />
    </SettingsGroup>
  );
}
