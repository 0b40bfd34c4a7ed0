import type { ReactElement } from 'react';
import type { ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { scrollViewProps } from '../../../components/Screen';

function renderScrollComponent(
  props: ScrollViewProps,
): ReactElement<ScrollViewProps> {
  return <KeyboardAwareScrollView {...props} />;
}

/** For a list below a text field: its last rows can scroll above the keyboard. */
export const listProps = { ...scrollViewProps, renderScrollComponent };
