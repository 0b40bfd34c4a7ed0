import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  DeviceActivitySelectionSheetView,
  type DeviceActivitySelectionEvent,
} from 'react-native-device-activity';
import type {
  AppPickerProps,
  AppSelection,
} from '../../services/device/appBlocker';
import { getValidToken } from './iosSelectionToken';

/** The library debounces a change by 100 ms but not a dismissal, so the last change can follow it. */
const CLOSE_DELAY_MS = 300;

const HEADER_TEXT = {
  block: 'Choose what to lock while you read.',
  allow:
    'Choose the apps that stay open while you read. Open a category to pick single apps.',
};

function createSelection(
  event: DeviceActivitySelectionEvent,
): AppSelection | null {
  if (!event.familyActivitySelection) {
    return null;
  }
  return {
    selectionToken: event.familyActivitySelection,
    appCount: event.applicationCount,
    categoryCount: event.categoryCount,
    webCount: event.webDomainCount,
  };
}

/** An invisible anchor from which iOS presents its own picker sheet. */
export function IosAppPicker({
  purpose,
  initialSelection,
  onClose,
}: AppPickerProps): ReactElement {
  const [selection, setSelection] = useState(initialSelection);
  const [isDismissed, setIsDismissed] = useState(false);
  const closePicker = useEffectEvent(() => onClose(selection));

  useEffect(() => {
    if (!isDismissed) {
      return;
    }
    const timer = setTimeout(() => closePicker(), CLOSE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isDismissed]);

  return (
    <DeviceActivitySelectionSheetView
      style={styles.anchor}
      headerText={HEADER_TEXT[purpose]}
      familyActivitySelection={getValidToken(initialSelection)}
      onSelectionChange={event =>
        setSelection(createSelection(event.nativeEvent))
      }
      onDismissRequest={() => setIsDismissed(true)}
    />
  );
}

const styles = StyleSheet.create({
  anchor: { position: 'absolute', width: 1, height: 1 },
});
