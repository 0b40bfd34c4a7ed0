import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_CONTENT_WIDTH, spacing } from '../theme/layout';
import { useColors } from '../theme/themeContext';

interface ScreenProps {
  /** Stays fixed above the content. */
  header?: ReactNode;
  /** Stays fixed below the content, and rises with the keyboard. */
  footer?: ReactNode;
  /** The tab bar already covers the bottom safe area. */
  hasTabBar?: boolean;
  onFooterHeightChange?: (height: number) => void;
  children: ReactNode;
}

/** The frame of a screen whose content is its own list; give that list `scrollViewProps`. */
export function Screen({
  header,
  footer,
  hasTabBar,
  onFooterHeightChange,
  children,
}: ScreenProps): ReactElement {
  const { background: backgroundColor } = useColors();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.screen,
        {
          backgroundColor,
          paddingTop: insets.top,
          paddingBottom: hasTabBar ? 0 : insets.bottom,
        },
      ]}
    >
      <View style={styles.column}>
        {header && <View style={styles.header}>{header}</View>}
        <View style={styles.body}>{children}</View>
        {footer && (
          <KeyboardStickyView offset={{ opened: insets.bottom }}>
            <View
              style={[styles.footer, { backgroundColor }]}
              onLayout={event =>
                onFooterHeightChange?.(event.nativeEvent.layout.height)
              }
            >
              {footer}
            </View>
          </KeyboardStickyView>
        )}
      </View>
    </View>
  );
}

/** A screen that scrolls its children and keeps the focused field above the keyboard and the footer. */
export function ScrollScreen({
  children,
  scrollRef,
  ...props
}: ScreenProps & {
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
}): ReactElement {
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <Screen {...props} onFooterHeightChange={setFooterHeight}>
      <KeyboardAwareScrollView
        ref={scrollRef}
        {...scrollViewProps}
        bottomOffset={footerHeight + spacing.page}
        contentContainerStyle={[styles.content, styles.spacedContent]}
      >
        {children}
      </KeyboardAwareScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: 'center' },
  column: { flex: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH },
  header: {
    gap: spacing.md,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
  },
  body: { flex: 1 },
  content: {
    flexGrow: 1,
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.xs,
    paddingBottom: spacing.section,
  },
  spacedContent: { gap: spacing.lg },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.md,
  },
});

export const scrollViewProps = {
  contentContainerStyle: styles.content,
  keyboardShouldPersistTaps: 'handled',
  keyboardDismissMode: 'interactive',
} as const;
