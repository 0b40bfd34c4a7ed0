import { parseIsbn } from '@reading-focus/domain/isbn';
import Search from 'lucide-react-native/icons/search';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Text } from '../../components/Text';
import { useApp } from '../../hooks/useApp';
import type { ScanFailure, ScreenProps } from '../../navigation/routes';
import { COLORS } from '../../theme/colors';
import { radius, spacing } from '../../theme/layout';

const HINTS = {
  aiming: 'Point the camera at the barcode on the back cover.',
  notIsbn:
    "That isn't a book's barcode. Look for one that starts with 978 or 979, sometimes inside the cover.",
  lookingUp: 'Looking up your book…',
};

export function ScanBookScreen({
  navigation,
}: ScreenProps<'ScanBook'>): ReactElement {
  const { backend, barcodeScanner } = useApp().services;
  const [status, setStatus] = useState<keyof typeof HINTS>('aiming');
  // The camera reports a code on every frame, and the first ISBN ends the scan.
  const hasReadIsbn = useRef(false);

  function returnToSearch(scanFailure: ScanFailure): void {
    navigation.popTo('AddBook', { scanFailure });
  }

  async function lookUpBook(isbn: string): Promise<void> {
    const [result] = await Promise.allSettled([backend.lookUpIsbn(isbn)]);
    if (!navigation.isFocused()) {
      return;
    }
    if (result.status === 'rejected') {
      returnToSearch('lookupFailed');
    } else if (result.value) {
      navigation.replace('ConfirmBook', { catalogBook: result.value });
    } else {
      returnToSearch('notFound');
    }
  }

  function handleBarcode(value: string): void {
    if (hasReadIsbn.current) {
      return;
    }
    const isbn = parseIsbn(value);
    setStatus(isbn ? 'lookingUp' : 'notIsbn');
    if (isbn) {
      hasReadIsbn.current = true;
      void lookUpBook(isbn);
    }
  }

  return (
    <Screen
      header={<ScreenHeader title="Scan barcode" />}
      footer={
        <>
          <Text
            role="status"
            aria-live="polite"
            align="center"
            color={status === 'notIsbn' ? 'streak' : 'textSecondary'}
            style={styles.hint}
          >
            {HINTS[status]}
          </Text>
          <Button
            variant="secondary"
            icon={Search}
            label="Search instead"
            onPress={navigation.goBack}
          />
        </>
      }
    >
      <View style={styles.camera}>
        <barcodeScanner.CameraView
          onBarcode={handleBarcode}
          onError={() => returnToSearch('cameraFailed')}
        />
        <View style={[StyleSheet.absoluteFill, styles.overlay]}>
          <View style={styles.viewfinder} />
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  camera: {
    flex: 1,
    overflow: 'hidden',
    marginHorizontal: spacing.xl,
    borderRadius: radius.card,
    backgroundColor: COLORS.dark.surfaceMuted,
  },
  overlay: {
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  viewfinder: {
    width: '78%',
    aspectRatio: 1.7,
    borderRadius: radius.button,
    borderWidth: 3,
    borderColor: COLORS.dark.primary,
    boxShadow: '0 0 0 600px rgba(0, 0, 0, 0.35)',
  },
  hint: { minHeight: 48 },
});
