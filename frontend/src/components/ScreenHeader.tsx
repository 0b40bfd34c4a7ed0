import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE } from '../theme/layout';
import { Column, Row } from './Flex';
import type { Glyph } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface HeaderProps {
  title?: string;
  /** Buttons at the trailing edge. */
  children?: ReactNode;
}

/** A back button and a centred title. */
export function ScreenHeader({
  title,
  backIcon = ChevronLeft,
  onBack,
  children,
}: HeaderProps & { backIcon?: Glyph; onBack?: () => void }): ReactElement {
  const navigation = useNavigation();
  return (
    <Row gap="sm">
      <IconButton
        icon={backIcon}
        label="Back"
        onPress={onBack ?? navigation.goBack}
      />
      <Column fill>
        {title ? (
          <Text variant="title" role="heading" align="center" numberOfLines={2}>
            {title}
          </Text>
        ) : null}
      </Column>
      <Row gap="sm" style={styles.actions}>
        {children}
      </Row>
    </Row>
  );
}

/** The large title of a tab. */
export function TabHeader({ title, children }: HeaderProps): ReactElement {
  return (
    <Row gap="sm" justify="space-between">
      <Text variant="headline" role="heading">
        {title}
      </Text>
      <Row gap="sm" style={styles.actions}>
        {children}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  actions: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE },
});
