import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';
import { MAX_CONTENT_WIDTH, radius, spacing } from '../theme/layout';
import { Banner } from './Banner';

export function showToast(
  message: string,
  type: 'success' | 'error' = 'success',
): void {
  Toast.show({ type, text1: message });
  AccessibilityInfo.announceForAccessibility(message);
}

function renderToast({
  type,
  text1 = '',
  isVisible,
}: ToastConfigParams<unknown>): ReactElement | null {
  const isError = type === 'error';
  return isVisible ? (
    <View style={styles.toast}>
      <Banner
        icon={isError ? TriangleAlert : CircleCheck}
        tone={isError ? 'warning' : 'primary'}
        title={text1}
      />
    </View>
  ) : null;
}

const TOAST_CONFIG = { success: renderToast, error: renderToast };

export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  // Below the header, so that the toast never covers the back button.
  return (
    <Toast
      config={TOAST_CONFIG}
      topOffset={insets.top + spacing.page + spacing.xl}
    />
  );
}

const styles = StyleSheet.create({
  toast: {
    width: '90%',
    maxWidth: MAX_CONTENT_WIDTH,
    borderRadius: radius.button,
    boxShadow: '0 6px 20px rgba(0, 0, 0, 0.2)',
  },
});
