import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Column, Row } from '../../components/Flex';
import { IconButton } from '../../components/IconButton';
import { Pill } from '../../components/Pill';
import { ScrollScreen } from '../../components/Screen';
import type { InterstitialProps } from '../../services/device/ads';
import { PremiumPitch } from './PremiumPitch';

/** The app's only ad, which can be closed at once. */
export function PremiumInterstitial({
  onClose,
  onUpgrade,
}: InterstitialProps): ReactElement {
  return (
    <ScrollScreen
      header={
        <Row justify="space-between">
          <Pill label="Ad" tone="neutral" />
          <IconButton icon={X} label="Close ad" onPress={onClose} />
        </Row>
      }
      footer={
        <>
          <Button label="See Premium" onPress={onUpgrade} />
          <Button variant="secondary" label="Not now" onPress={onClose} />
        </>
      }
    >
      <Column gap="xxl" justify="center" style={{ flexGrow: 1 }}>
        <PremiumPitch
          title="Read without limits"
          description="Premium makes room for your whole shelf."
        />
      </Column>
    </ScrollScreen>
  );
}
