import { getChapterTitle } from '@reading-focus/domain/chapters';
import Bookmark from 'lucide-react-native/icons/bookmark';
import { useState, type ReactElement } from 'react';
import { CardGroup } from '../../components/Card';
import { ChoiceSheet } from '../../components/ChoiceSheet';
import { ListRow } from '../../components/ListRow';
import { useAppState } from '../../hooks/useApp';
import { selectBookChapters } from '../../store/selectors';

const WHOLE_BOOK_OPTION = { value: null, label: 'Whole book' };

interface ChapterChoiceProps {
  bookId: string;
  chapterId: string | null;
  onChange: (chapterId: string | null) => void;
}

export function ChapterChoice({
  bookId,
  chapterId,
  onChange,
}: ChapterChoiceProps): ReactElement | null {
  const chapters = useAppState(state => selectBookChapters(state, bookId));
  const [isChoosing, setIsChoosing] = useState(false);
  if (chapters.length === 0) {
    return null;
  }
  const chapterOptions = chapters.map(chapter => ({
    value: chapter.id,
    label: getChapterTitle(chapter),
  }));
  const selected =
    chapterOptions.find(option => option.value === chapterId) ??
    WHOLE_BOOK_OPTION;
  return (
    <>
      <CardGroup>
        <ListRow
          icon={Bookmark}
          title="Chapter"
          description={selected.label}
          onPress={() => setIsChoosing(true)}
        />
      </CardGroup>
      {isChoosing && (
        <ChoiceSheet
          label="Which chapter?"
          options={[WHOLE_BOOK_OPTION, ...chapterOptions]}
          value={selected.value}
          onChange={onChange}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}
