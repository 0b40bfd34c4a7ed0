import type { Changes } from './changes';
import type { Chapter } from './records';
import { editRecord } from './time';

export function getChapterTitle({
  title,
  index,
}: Pick<Chapter, 'title' | 'index'>): string {
  return title || `Chapter ${index + 1}`;
}

export function listBookChapters(
  chapters: Iterable<Chapter>,
  bookId: string,
): Chapter[] {
  return [...chapters]
    .filter(chapter => chapter.bookId === bookId)
    .sort((a, b) => a.index - b.index);
}

export function setChapterCompleted(
  chapter: Chapter,
  completed: boolean,
  now: Date,
): Chapter {
  return editRecord(
    chapter,
    { completed, completedAt: completed ? now.toISOString() : null },
    now,
  );
}

interface ChapterRevision {
  bookId: string;
  /** The book's chapters, in order. */
  chapters: Chapter[];
  /** One title for each chapter that the book should have. */
  titles: string[];
  createId: () => string;
}

/** Adds, renames and deletes chapters to match `titles`. The notes of a deleted chapter stay with the book. */
export function reviseChapters(
  { bookId, chapters, titles, createId }: ChapterRevision,
  now: Date,
): Pick<Changes, 'chapters' | 'deletions'> {
  const timestamp = now.toISOString();
  return {
    chapters: titles.flatMap((title, index) => {
      const chapter = chapters[index];
      if (!chapter) {
        return {
          id: createId(),
          bookId,
          index,
          title,
          completed: false,
          completedAt: null,
          updatedAt: timestamp,
        };
      }
      return chapter.title === title && chapter.index === index
        ? []
        : editRecord(chapter, { title, index }, now);
    }),
    deletions: chapters
      .slice(titles.length)
      .map(({ id }) => ({ recordType: 'chapter', id, deletedAt: timestamp })),
  };
}
