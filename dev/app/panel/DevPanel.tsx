import Wrench from 'lucide-react-native/icons/wrench';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { HapticPressable } from '../../../frontend/src/components/HapticPressable';
import { Icon } from '../../../frontend/src/components/Icon';
import { MIN_TOUCH_SIZE, spacing } from '../../../frontend/src/theme/layout';
import { BlockedAppView } from './BlockedAppView';
import { DevControls, type DevPanelProps } from './DevControls';

/** A handle at the edge of the screen that opens the controls of the simulated phone. */
export function DevPanel(props: DevPanelProps): ReactElement {
  const [view, setView] = useState<'closed' | 'controls' | 'blockedApp'>(
    'closed',
  );
  const closePanel = (): void => setView('closed');
  if (view === 'closed') {
    return (
      <HapticPressable
        aria-label="Dev panel"
        hitSlop={spacing.md}
        onPress={() => setView('controls')}
        style={styles.handle}
      >
        <Icon glyph={Wrench} size={12} color="textSecondary" />
      </HapticPressable>
    );
  }
  return (
    <View
      role="dialog"
      aria-label="Simulated phone"
      style={StyleSheet.absoluteFill}
    >
      {view === 'controls' ? (
        <DevControls
          {...props}
          onOpenBlockedApp={() => setView('blockedApp')}
          onClose={closePanel}
        />
      ) : (
        <BlockedAppView device={props.device} onClose={closePanel} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  handle: {
    position: 'absolute',
    top: '30%',
    right: 0,
    width: 18,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopLeftRadius: 9,
    borderBottomLeftRadius: 9,
    backgroundColor: 'rgba(128, 128, 128, 0.25)',
  },
});
