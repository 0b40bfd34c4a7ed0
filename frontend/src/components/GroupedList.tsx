import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { spacing } from '../theme/layout';
import { CardSegment } from './Card';
import { scrollViewProps } from './Screen';
import { SectionLabel } from './Text';

/** About one screen of rows. */
const INITIAL_ROW_COUNT = 6;

interface GroupedListProps<T> {
  /** The items of one group are adjacent. */
  items: T[];
  renderRow: (item: T) => ReactElement;
  /** Without it, the list is one untitled group. */
  getGroupTitle?: (item: T) => string;
  /** Scrolls with the rows. */
  header?: ReactElement;
  /** Shown when there are no `items`. */
  emptyContent?: ReactElement;
}

/** A virtualised list whose groups look like cards. */
export function GroupedList<T>({
  items,
  renderRow,
  getGroupTitle = () => '',
  header,
  emptyContent,
}: GroupedListProps<T>): ReactElement {
  function getTitleAt(index: number): string | undefined {
    const item = items[index];
    return item === undefined ? undefined : getGroupTitle(item);
  }

  function renderItem({
    item,
    index,
  }: {
    item: T;
    index: number;
  }): ReactElement {
    const title = getGroupTitle(item);
    const isFirst = title !== getTitleAt(index - 1);
    return (
      <>
        {isFirst && title !== '' && (
          <SectionLabel numberOfLines={2} style={styles.groupTitle}>
            {title}
          </SectionLabel>
        )}
        <CardSegment isFirst={isFirst} isLast={title !== getTitleAt(index + 1)}>
          {renderRow(item)}
        </CardSegment>
      </>
    );
  }

  return (
    <FlatList
      {...scrollViewProps}
      keyboardDismissMode="on-drag"
      data={items}
      renderItem={renderItem}
      initialNumToRender={INITIAL_ROW_COUNT}
      maxToRenderPerBatch={INITIAL_ROW_COUNT}
      windowSize={3}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyContent}
    />
  );
}

const styles = StyleSheet.create({
  groupTitle: { marginTop: spacing.lg, marginBottom: spacing.sm },
});
