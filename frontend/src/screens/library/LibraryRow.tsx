import { useNavigation } from '@react-navigation/native';
import type { Book } from '@reading-focus/domain/records';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Trash from 'lucide-react-native/icons/trash';
import { memo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Swipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import { BookProgress, BookRow } from '../../components/BookRow';
import { Row } from '../../components/Flex';
import { HapticPressable } from '../../components/HapticPressable';
import { Icon, type Glyph } from '../../components/Icon';
import { PressableRow } from '../../components/PressableRow';
import { Text } from '../../components/Text';
import type { ColorName } from '../../theme/colors';
import { spacing } from '../../theme/layout';
import { useColors } from '../../theme/themeContext';
import { joinDetails } from '../../utils/format';
import { formatStatus } from './bookLabels';
import { useBookActions } from './useBookActions';

interface SwipeActionProps {
  label: string;
  icon: Glyph;
  background: ColorName;
  onPress: () => void;
}

function SwipeAction({
  label,
  icon,
  background,
  onPress,
}: SwipeActionProps): ReactElement {
  const colors = useColors();
  return (
    <HapticPressable
      onPress={onPress}
      style={[styles.action, { backgroundColor: colors[background] }]}
    >
      <Icon glyph={icon} color="onPrimary" />
      <Text variant="labelSmall" color="onPrimary" maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </HapticPressable>
  );
}

/** A swipe reveals Archive and Delete. Screen readers get the same two as actions of the row. */
export const LibraryRow = memo(function LibraryRow({
  book,
}: {
  book: Book;
}): ReactElement {
  const actions = useBookActions();
  const navigation = useNavigation();
  const colors = useColors();
  const swipeable = useRef<SwipeableMethods>(null);
  const [isSwiped, setIsSwiped] = useState(false);
  const isArchived = book.status === 'archived';
  const archiveLabel = isArchived ? 'Unarchive' : 'Archive';

  function runAction(name: string): void {
    swipeable.current?.close();
    if (name === 'delete') {
      actions.requestDeletion(book);
    } else {
      actions.toggleArchived(book);
    }
  }

  function renderSwipeActions(): ReactElement {
    return (
      <Row align="stretch" style={styles.actions}>
        {isSwiped && (
          <>
            <SwipeAction
              label={archiveLabel}
              icon={isArchived ? ArchiveRestore : Archive}
              background="primary"
              onPress={() => runAction('archive')}
            />
            <SwipeAction
              label="Delete"
              icon={Trash}
              background="error"
              onPress={() => runAction('delete')}
            />
          </>
        )}
      </Row>
    );
  }

  function openDetail(): void {
    if (!isSwiped) {
      navigation.navigate('BookDetail', { bookId: book.id });
    }
  }

  const status = formatStatus(book);
  return (
    <>
      <Swipeable
        ref={swipeable}
        overshootRight={false}
        renderRightActions={renderSwipeActions}
        onSwipeableOpenStartDrag={() => setIsSwiped(true)}
        onSwipeableClose={() => setIsSwiped(false)}
        childrenContainerStyle={{ backgroundColor: colors.surface }}
      >
        <PressableRow
          accessibilityActions={[
            { name: 'archive', label: archiveLabel },
            { name: 'delete', label: 'Delete' },
          ]}
          onAccessibilityAction={event =>
            runAction(event.nativeEvent.actionName)
          }
          onPress={openDetail}
        >
          <BookRow
            book={book}
            coverWidth={44}
            subtitle={joinDetails(book.authors.join(', '), status)}
          >
            <BookProgress book={book} />
          </BookRow>
        </PressableRow>
      </Swipeable>
      {actions.deletionSheet}
    </>
  );
});

const styles = StyleSheet.create({
  actions: { width: 160 },
  action: {
    flex: 1,
    gap: spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
