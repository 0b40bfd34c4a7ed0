import { clampNumber } from '@reading-focus/domain/numbers';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import {
  COVER_COLORS,
  COVER_SPINE_COLOR,
  COVER_TEXT_COLOR,
} from '../theme/colors';
import { fontFamily } from '../theme/typography';

const HEIGHT_RATIO = 1.5;

/** Below this width the author's name would be too small to read. */
const MIN_WIDTH_WITH_AUTHOR = 56;

interface BookCoverProps {
  book: { title: string; authors: string[]; coverUrl?: string | null };
  width: number;
}

function chooseCoverColor(title: string): string | undefined {
  const hash = Array.from(title).reduce(
    (sum, character) => (sum * 31 + character.charCodeAt(0)) % 997,
    0,
  );
  return COVER_COLORS[hash % COVER_COLORS.length];
}

/** In hundredths of the cover's width, and small enough to keep a long word on one line. */
function getTitleSize(title: string): number {
  const longestWordLength = Math.max(
    ...title.split(' ').map(word => word.length),
  );
  return clampNumber(130 / longestWordLength, 9, 14);
}

/** A drawn cover. The cover image, if there is one and it loads, lies on top of it. */
export function BookCover({ book, width }: BookCoverProps): ReactElement {
  // Every dimension is a share of the width, so that the cover looks the same at each size.
  const unit = width / 100;
  const titleSize = getTitleSize(book.title) * unit;
  return (
    <View
      aria-hidden
      style={[
        styles.cover,
        {
          width,
          height: width * HEIGHT_RATIO,
          borderRadius: 6 * unit,
          backgroundColor: chooseCoverColor(book.title),
        },
      ]}
    >
      <View style={styles.spine} />
      <View
        style={[
          styles.face,
          { paddingHorizontal: 8 * unit, paddingVertical: 12 * unit },
        ]}
      >
        <Text
          allowFontScaling={false}
          numberOfLines={5}
          style={[
            styles.title,
            { fontSize: titleSize, lineHeight: 1.15 * titleSize },
          ]}
        >
          {book.title}
        </Text>
        {width >= MIN_WIDTH_WITH_AUTHOR && (
          <View style={[styles.byline, { paddingTop: 4 * unit }]}>
            <Text
              allowFontScaling={false}
              numberOfLines={2}
              style={[
                styles.author,
                { fontSize: 9.5 * unit, lineHeight: 12 * unit },
              ]}
            >
              {book.authors[0]}
            </Text>
          </View>
        )}
      </View>
      {book.coverUrl ? (
        <Image
          source={book.coverUrl}
          alt=""
          recyclingKey={book.coverUrl}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { flexDirection: 'row', overflow: 'hidden' },
  spine: { width: '7%', backgroundColor: COVER_SPINE_COLOR },
  face: { flex: 1, justifyContent: 'space-between' },
  title: { color: COVER_TEXT_COLOR, fontFamily: fontFamily.display },
  byline: {
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: `${COVER_TEXT_COLOR}66`,
  },
  author: { color: COVER_TEXT_COLOR, fontFamily: fontFamily.regular },
});
