import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Column } from '../../components/Flex';
import { ScrollScreen } from '../../components/Screen';
import { Caption, Text } from '../../components/Text';
import { useAction } from '../../hooks/useAction';
import { useApp } from '../../hooks/useApp';
import { continueAsGuest } from '../../store/account';
import { spacing } from '../../theme/layout';
import { BookFan } from './BookFan';
import { SignInButtons } from './SignInButtons';

export function WelcomeScreen(): ReactElement {
  const app = useApp();
  const guestEntry = useAction(() => continueAsGuest(app));
  return (
    <ScrollScreen>
      <Column
        gap="xxl"
        justify="center"
        style={{ flexGrow: 1, paddingVertical: spacing.xxl }}
      >
        <BookFan />
        <Column gap="sm">
          <Text variant="headlineLarge" role="heading" align="center">
            Reading{' '}
            <Text variant="headlineLarge" color="primary">
              Focus
            </Text>
          </Text>
          <Text color="textSecondary" align="center">
            Your distracting apps stay locked until you have read and written
            down what stuck.
          </Text>
        </Column>
      </Column>
      <Column gap="sm">
        <SignInButtons />
        <Button
          variant="link"
          label="Continue as guest"
          onPress={guestEntry.run}
        />
        <Caption align="center">
          As a guest, your library stays on this phone.
        </Caption>
      </Column>
    </ScrollScreen>
  );
}
