import type { ReadingWindow } from '@reading-focus/domain/records';
import { useState, type ReactElement } from 'react';
import { Column, Row } from '../../components/Flex';
import { HapticPressable } from '../../components/HapticPressable';
import { SwitchRow } from '../../components/ListRow';
import { ErrorText, Text } from '../../components/Text';
import { useApp } from '../../hooks/useApp';
import { MIN_TOUCH_SIZE, radius, spacing } from '../../theme/layout';
import { createThemedStyles } from '../../theme/themeContext';
import { formatMinuteOfDay } from '../../utils/format';
import { WINDOW_SLOTS } from './windowSlots';

const EDGE_LABELS = { startMin: 'start', endMin: 'end' };

type Edge = keyof typeof EDGE_LABELS;

interface WindowRowProps {
  window: ReadingWindow;
  error: string | null;
  onChange: (window: ReadingWindow) => void;
}

export function WindowRow({
  window,
  error,
  onChange,
}: WindowRowProps): ReactElement {
  const { TimePicker } = useApp().services;
  const styles = useStyles();
  const [editedEdge, setEditedEdge] = useState<Edge | null>(null);
  const { label, icon } = WINDOW_SLOTS[window.slot];

  function renderTimeButton(edge: Edge): ReactElement {
    const time = formatMinuteOfDay(window[edge]);
    return (
      <HapticPressable
        aria-label={`${label} ${EDGE_LABELS[edge]}: ${time}`}
        onPress={() => setEditedEdge(edge)}
        style={[styles.timeButton, error !== null && styles.invalid]}
      >
        <Text align="center">{time}</Text>
      </HapticPressable>
    );
  }

  function closePicker(edge: Edge, minute: number): void {
    setEditedEdge(null);
    onChange({ ...window, [edge]: minute });
  }

  return (
    <>
      <SwitchRow
        icon={icon}
        title={label}
        isChecked={window.enabled}
        onChange={enabled => onChange({ ...window, enabled })}
      />
      {window.enabled && (
        <Column gap="sm" style={styles.times}>
          <Row gap="md">
            {renderTimeButton('startMin')}
            <Text color="textSecondary">to</Text>
            {renderTimeButton('endMin')}
          </Row>
          {error !== null && <ErrorText>{error}</ErrorText>}
        </Column>
      )}
      {editedEdge && (
        <TimePicker
          title={`${label} ${EDGE_LABELS[editedEdge]}`}
          initialMinute={window[editedEdge]}
          onClose={minute => closePicker(editedEdge, minute)}
        />
      )}
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  times: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  timeButton: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    borderRadius: radius.input,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  invalid: { borderColor: colors.error },
}));
