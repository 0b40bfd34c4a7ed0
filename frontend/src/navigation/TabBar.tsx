import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import House from 'lucide-react-native/icons/house';
import LibraryBig from 'lucide-react-native/icons/library-big';
import Play from 'lucide-react-native/icons/play';
import Shield from 'lucide-react-native/icons/shield';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { Row } from '../components/Flex';
import { HapticPressable } from '../components/HapticPressable';
import { Icon, type Glyph } from '../components/Icon';
import { Text } from '../components/Text';
import { useApp, useAppState } from '../hooks/useApp';
import { selectHasOpenSession } from '../store/selectors';
import { radius, spacing } from '../theme/layout';
import { createThemedStyles } from '../theme/themeContext';
import { createReadingAction } from './readingRoute';
import type { TabParams } from './routes';
import { useTabPreloading } from './useTabPreloading';

interface TabButtonProps {
  name: keyof TabParams;
  label: string;
  glyph: Glyph;
  isSelected: boolean;
  onSelect: (name: keyof TabParams) => void;
}

function TabButton({
  name,
  label,
  glyph,
  isSelected,
  onSelect,
}: TabButtonProps): ReactElement {
  const styles = useStyles();
  const color = isSelected ? 'primary' : 'textSecondary';
  return (
    <HapticPressable
      role="tab"
      aria-selected={isSelected}
      onPress={() => onSelect(name)}
      style={styles.tab}
    >
      <Icon glyph={glyph} size={22} color={color} />
      <Text
        variant="labelSmall"
        color={color}
        align="center"
        maxFontSizeMultiplier={1.2}
        style={styles.label}
      >
        {label}
      </Text>
    </HapticPressable>
  );
}

export function TabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const app = useApp();
  const styles = useStyles();
  const hasOpenSession = useAppState(selectHasOpenSession);

  useTabPreloading(navigation);

  function renderTab(
    name: keyof TabParams,
    label: string,
    glyph: Glyph,
  ): ReactElement {
    return (
      <TabButton
        name={name}
        label={label}
        glyph={glyph}
        isSelected={state.routes[state.index]?.name === name}
        onSelect={navigation.navigate}
      />
    );
  }

  return (
    <Row style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <Row fill role="tablist" align="stretch">
        {renderTab('Home', 'Home', House)}
        {renderTab('Library', 'Library', LibraryBig)}
      </Row>
      <HapticPressable
        aria-label={hasOpenSession ? 'Open current session' : 'Read now'}
        hapticEffect="impact"
        onPress={() =>
          navigation.dispatch(createReadingAction(app.store.getState()))
        }
        style={styles.centerButton}
      >
        <Icon
          glyph={hasOpenSession ? Timer : Play}
          size={24}
          color="onPrimary"
        />
      </HapticPressable>
      <Row fill role="tablist" align="stretch">
        {renderTab('History', 'History', CalendarDays)}
        {renderTab('LockedApps', 'Locked apps', Shield)}
      </Row>
    </Row>
  );
}

const useStyles = createThemedStyles(colors => ({
  label: { letterSpacing: -0.3 },
  bar: {
    paddingHorizontal: spacing.xs,
    borderTopWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    minHeight: 58,
    paddingTop: 10,
  },
  centerButton: {
    top: -14,
    width: 54,
    height: 54,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.primary,
    boxShadow: '0 6px 14px rgba(0, 0, 0, 0.18)',
  },
}));
