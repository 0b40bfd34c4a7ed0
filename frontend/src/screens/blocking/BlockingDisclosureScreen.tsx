import Eye from 'lucide-react-native/icons/eye';
import Lock from 'lucide-react-native/icons/lock';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { CardGroup } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { ScrollScreen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Caption, Text } from '../../components/Text';
import { useAction } from '../../hooks/useAction';
import { useApp } from '../../hooks/useApp';
import type { ScreenProps } from '../../navigation/routes';
import { requestBlockingPermission } from '../../store/blocking';

/** Google Play requires this disclosure, and the user's consent, before Accessibility settings open. */
export function BlockingDisclosureScreen({
  navigation,
}: ScreenProps<'BlockingDisclosure'>): ReactElement {
  const app = useApp();
  const consent = useAction(async () => {
    await requestBlockingPermission(app);
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  });
  return (
    <ScrollScreen
      header={<ScreenHeader title="Allow app locking" />}
      footer={
        <>
          <Button
            label="Agree and open Settings"
            isLoading={consent.isPending}
            onPress={consent.run}
          />
          <Button
            variant="quiet"
            label="No thanks"
            onPress={navigation.goBack}
          />
        </>
      }
    >
      <Text color="textSecondary">
        Reading Focus uses Android's Accessibility service to lock the apps and
        websites you choose.
      </Text>
      <CardGroup>
        <ListRow
          icon={Eye}
          title="What it reads"
          description="During a session, even when this app is closed: which apps are on screen and, if you lock websites, the address in your browser."
        />
        <ListRow
          icon={Lock}
          title="What it does"
          description="When it finds one that you locked, it leaves it and shows a reminder to read."
        />
        <ListRow
          icon={ShieldCheck}
          title="What it never does"
          description="It doesn't read your messages or pages. Nothing it sees is saved, shared or sent from your phone."
        />
      </CardGroup>
      <Caption>
        In Settings, choose Reading Focus and turn it on. You can turn it off
        there at any time.
      </Caption>
    </ScrollScreen>
  );
}
