import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { spacing } from '../theme/layout';
import { Button } from './Button';
import { HapticPressable } from './HapticPressable';
import { Icon } from './Icon';
import type { ChoiceProps } from './Pill';
import { Sheet } from './Sheet';
import { Text } from './Text';

/** A single choice from a list of any length. Choosing closes the sheet. */
export function ChoiceSheet<T>({
  label,
  options,
  value,
  onChange,
  onClose,
}: ChoiceProps<T> & { onClose: () => void }): ReactElement {
  function chooseOption(chosenValue: T): void {
    onChange(chosenValue);
    onClose();
  }

  return (
    <Sheet title={label} onClose={onClose} hasList>
      <FlatList
        role="radiogroup"
        aria-label={label}
        data={options}
        keyExtractor={option => String(option.value)}
        renderItem={({ item }) => (
          <HapticPressable
            role="radio"
            aria-checked={item.value === value}
            onPress={() => chooseOption(item.value)}
            style={styles.option}
          >
            <Text
              numberOfLines={2}
              color={item.value === value ? 'primary' : 'text'}
            >
              {item.label}
            </Text>
            {item.value === value && <Icon glyph={Check} color="primary" />}
          </HapticPressable>
        )}
      />
      <Button variant="secondary" label="Cancel" onPress={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
});
