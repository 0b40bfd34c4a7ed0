import { parseIsbn } from '@reading-focus/domain/isbn';
import CameraOff from 'lucide-react-native/icons/camera-off';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import SearchX from 'lucide-react-native/icons/search-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState, type ReactElement } from 'react';
import { Keyboard, View } from 'react-native';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Row } from '../../components/Flex';
import type { Glyph } from '../../components/Icon';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SearchField } from '../../components/SearchField';
import { useAction } from '../../hooks/useAction';
import { useApp } from '../../hooks/useApp';
import type { ScanFailure, ScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme/layout';
import { CatalogResults } from './CatalogResults';

const SCAN_FAILURE_MESSAGES: Record<
  ScanFailure,
  { icon: Glyph; title: string; description: string }
> = {
  noPermission: {
    icon: CameraOff,
    title: 'Camera access is off',
    description:
      "The camera is needed to read a book's barcode, and takes no pictures. You can still search.",
  },
  notFound: {
    icon: SearchX,
    title: "That barcode isn't in our catalog",
    description: 'Search by title instead.',
  },
  lookupFailed: {
    icon: WifiOff,
    title: "Couldn't look up that barcode",
    description: 'Check your connection, or add the book manually.',
  },
  cameraFailed: {
    icon: CameraOff,
    title: "The camera didn't start",
    description: 'Search by title or type the ISBN instead.',
  },
};

function ScanFailureBanner({
  failure,
}: {
  failure?: ScanFailure;
}): ReactElement | null {
  const { barcodeScanner } = useApp().services;
  const settings = useAction(() => barcodeScanner.openSettings());
  if (!failure) {
    return null;
  }
  return (
    <View style={{ marginBottom: spacing.md }}>
      <Banner
        {...SCAN_FAILURE_MESSAGES[failure]}
        action={
          failure === 'noPermission'
            ? { label: 'Settings', onPress: settings.run }
            : undefined
        }
      />
    </View>
  );
}

export function AddBookScreen({
  navigation,
  route,
}: ScreenProps<'AddBook'>): ReactElement {
  const { barcodeScanner } = useApp().services;
  const [query, setQuery] = useState('');

  const scan = useAction(async () => {
    Keyboard.dismiss();
    const hasPermission = await barcodeScanner.requestPermission();
    navigation.setParams({
      scanFailure: hasPermission ? undefined : 'noPermission',
    });
    if (hasPermission) {
      navigation.navigate('ScanBook');
    }
  });

  function addManually(): void {
    const isbn = parseIsbn(query);
    navigation.navigate('ConfirmBook', {
      catalogBook: {
        title: isbn ? '' : query.trim(),
        authors: [],
        totalPages: null,
        isbn,
        coverUrl: null,
      },
    });
  }

  return (
    <Screen
      header={
        <>
          <ScreenHeader title="Add book" />
          <SearchField
            label="Title, author or ISBN"
            value={query}
            onChangeText={setQuery}
          />
        </>
      }
      footer={
        <Row gap="sm" wrap>
          <Button
            fill
            variant="secondary"
            icon={ScanBarcode}
            label="Scan"
            onPress={scan.run}
          />
          <Button
            fill
            variant="secondary"
            icon={PencilLine}
            label="Add manually"
            onPress={addManually}
          />
        </Row>
      }
    >
      <CatalogResults
        query={query}
        header={<ScanFailureBanner failure={route.params?.scanFailure} />}
      />
    </Screen>
  );
}
