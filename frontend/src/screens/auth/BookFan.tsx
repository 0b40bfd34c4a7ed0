import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { BookCover } from '../../components/BookCover';
import { Row } from '../../components/Flex';

/** The illustration of three classics. */
export function BookFan(): ReactElement {
  return (
    <Row justify="center" align="flex-end">
      <View style={styles.leftBook}>
        <BookCover
          book={{ title: 'Walden', authors: ['H. D. Thoreau'] }}
          width={78}
        />
      </View>
      <BookCover
        book={{ title: 'Jane Eyre', authors: ['Charlotte Brontë'] }}
        width={102}
      />
      <View style={styles.rightBook}>
        <BookCover
          book={{ title: 'Emma', authors: ['Jane Austen'] }}
          width={78}
        />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  leftBook: { marginRight: 8, transform: [{ rotate: '-7deg' }] },
  rightBook: { marginLeft: 8, transform: [{ rotate: '7deg' }] },
});
