import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_CONTENT_WIDTH, spacing } from '../theme/layout';
import { createThemedStyles } from '../theme/themeContext';
import { DOUBLE_TAP_MS } from './DoubleTapGuard';
import { Text } from './Text';

const ANIMATION_MS = 220;

interface SheetProps {
  title: string;
  description?: string;
  onClose: () => void;
  /** Set when `children` is a list that scrolls by itself. */
  hasList?: boolean;
  children: ReactNode;
}

/** A bottom sheet, visible while it is mounted. */
export function Sheet({
  title,
  description,
  onClose,
  hasList,
  children,
}: SheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // react-native-modal replaces a duration of 0 with its default.
  const animationMs = useReducedMotion() ? 1 : ANIMATION_MS;
  // The tap that opened the sheet may be the first half of a double tap.
  const [acceptsTouches, setAcceptsTouches] = useState(false);
  useEffect(() => {
    const timeoutId = setTimeout(() => setAcceptsTouches(true), DOUBLE_TAP_MS);
    return () => clearTimeout(timeoutId);
  }, []);

  const content = (
    <View style={[styles.content, hasList && styles.shrinkable]}>
      <Text
        variant="headlineSmall"
        role="heading"
        numberOfLines={3}
        style={styles.title}
      >
        {title}
      </Text>
      {description ? <Text color="textSecondary">{description}</Text> : null}
      {children}
    </View>
  );
  return (
    <Modal
      isVisible
      aria-label={title}
      statusBarTranslucent
      animationInTiming={animationMs}
      backdropTransitionInTiming={animationMs}
      backdropOpacity={0.5}
      onBackdropPress={onClose}
      onBackButtonPress={onClose}
      style={[styles.modal, { marginTop: insets.top + spacing.lg }]}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.shrinkable}>
        <View
          onAccessibilityEscape={onClose}
          style={[styles.sheet, { paddingBottom: insets.bottom }]}
        >
          {hasList ? (
            content
          ) : (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              alwaysBounceVertical={false}
            >
              {content}
            </ScrollView>
          )}
          {!acceptsTouches && (
            <View collapsable={false} style={StyleSheet.absoluteFill} />
          )}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createThemedStyles(colors => ({
  modal: { justifyContent: 'flex-end', margin: 0 },
  shrinkable: { flexShrink: 1 },
  sheet: {
    flexShrink: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    borderTopLeftRadius: 28,
    borderTopRightRadius: 28,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.outline,
    backgroundColor: colors.background,
  },
  content: { gap: spacing.md, padding: spacing.xl, paddingTop: spacing.xxl },
  title: { flexShrink: 0 },
}));
