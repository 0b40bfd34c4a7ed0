import { getChapterTitle } from '@reading-focus/domain/chapters';
import type { Chapter } from '@reading-focus/domain/records';
import { useState, type ReactElement } from 'react';
import { FlatList } from 'react-native';
import { Button } from '../../components/Button';
import { CheckboxRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { useApp, useAppState } from '../../hooks/useApp';
import { tickChapter } from '../../store/checkIn';

const INLINE_CHAPTER_COUNT = 3;

function ChapterCheckbox({ chapter }: { chapter: Chapter }): ReactElement {
  const app = useApp();
  const isTicked = useAppState(
    state => state.checkInDraft?.chapterIds.includes(chapter.id) ?? false,
  );
  return (
    <CheckboxRow
      title={getChapterTitle(chapter)}
      isChecked={isTicked}
      onChange={isChecked => tickChapter(app, chapter.id, isChecked)}
    />
  );
}

/** The next few of the unfinished `chapters`, with the rest in a sheet. */
export function CheckInChapters({
  chapters,
}: {
  chapters: Chapter[];
}): ReactElement {
  const [isShowingAll, setIsShowingAll] = useState(false);
  const tickedCount = useAppState(
    state => state.checkInDraft?.chapterIds.length ?? 0,
  );
  const closeSheet = (): void => setIsShowingAll(false);
  return (
    <>
      {chapters.slice(0, INLINE_CHAPTER_COUNT).map(chapter => (
        <ChapterCheckbox key={chapter.id} chapter={chapter} />
      ))}
      {chapters.length > INLINE_CHAPTER_COUNT && (
        <Button
          variant="link"
          label={
            tickedCount > 0
              ? `More chapters · ${tickedCount} ticked`
              : 'More chapters'
          }
          onPress={() => setIsShowingAll(true)}
        />
      )}
      {isShowingAll && (
        <Sheet title="Chapters you finished" hasList onClose={closeSheet}>
          <FlatList
            data={chapters}
            renderItem={({ item }) => <ChapterCheckbox chapter={item} />}
          />
          <Button label="Done" onPress={closeSheet} />
        </Sheet>
      )}
    </>
  );
}
