import { MAX_SEARCH_QUERY_LENGTH } from '@reading-focus/domain/limits';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE } from '../theme/layout';
import { HapticPressable } from './HapticPressable';
import { Icon } from './Icon';
import { TextField } from './TextField';

interface SearchFieldProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  autoFocus?: boolean;
}

export function SearchField(props: SearchFieldProps): ReactElement {
  return (
    <View>
      <TextField
        {...props}
        isLabelHidden
        placeholder={props.label}
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={MAX_SEARCH_QUERY_LENGTH}
        style={styles.input}
      />
      <View style={[styles.adornment, styles.leading]}>
        <Icon glyph={Search} size={18} color="textSecondary" />
      </View>
      {props.value !== '' && (
        <HapticPressable
          aria-label="Clear search"
          onPress={() => props.onChangeText('')}
          style={[styles.adornment, styles.trailing]}
        >
          <Icon glyph={X} size={18} color="textSecondary" />
        </HapticPressable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  input: { paddingHorizontal: MIN_TOUCH_SIZE },
  adornment: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  leading: { start: 0, pointerEvents: 'none' },
  trailing: { end: 0 },
});
