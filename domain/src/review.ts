import type { Library } from './library';
import { getDisplayText } from './notes';
import type { Note, Review } from './records';
import { countCharacters, truncateText } from './text';
import {
  countDaysBetween,
  editRecord,
  getLocalDate,
  type LocalDate,
} from './time';

/** Days until a takeaway comes back, indexed by how many times in a row it was remembered. */
const INTERVAL_DAYS = [1, 3, 7, 21, 60];
const MAX_REVIEWS_PER_DAY = 5;
const MAX_CUE_LENGTH = 40;

/** Negative while `takeaway` is not due, and for good once its schedule is complete. */
function countOverdueDays(
  takeaway: Note,
  review: Review | undefined,
  today: LocalDate,
): number {
  const intervalDays = INTERVAL_DAYS[review?.recallCount ?? 0] ?? Infinity;
  return (
    countDaysBetween(
      review?.reviewedDate ?? getLocalDate(takeaway.createdAt),
      today,
    ) - intervalDays
  );
}

/** What is left of today's reviews, most overdue first. */
export function listDueTakeaways(
  notes: Library['notes'],
  reviews: Library['reviews'],
  today: LocalDate,
): Note[] {
  const reviewedTodayCount = [...reviews.values()].filter(
    review => review.reviewedDate === today,
  ).length;
  return [...notes.values()]
    .filter(note => note.kind === 'takeaway')
    .map(note => ({
      note,
      overdueDays: countOverdueDays(note, reviews.get(note.id), today),
    }))
    .filter(({ overdueDays }) => overdueDays >= 0)
    .sort((a, b) => b.overdueDays - a.overdueDays)
    .slice(0, Math.max(0, MAX_REVIEWS_PER_DAY - reviewedTodayCount))
    .map(({ note }) => note);
}

export type ReviewAnswer = 'remembered' | 'forgot';

/** Forgetting restarts the schedule. */
export function recordReview(
  noteId: string,
  previous: Review | undefined,
  answer: ReviewAnswer,
  now: Date,
): Review {
  const fields = {
    recallCount: answer === 'remembered' ? (previous?.recallCount ?? 0) + 1 : 0,
    reviewedDate: getLocalDate(now),
  };
  return previous
    ? editRecord(previous, fields, now)
    : { id: noteId, ...fields, updatedAt: now.toISOString() };
}

/** The opening words of `takeaway`: never more than a third of it, so that something is left to recall. */
export function getRecallCue(takeaway: Note): string {
  const text = getDisplayText(takeaway);
  const opening = truncateText(
    text,
    Math.min(MAX_CUE_LENGTH, Math.ceil(countCharacters(text) / 3)),
  );
  return `${opening.replace(/\s+\S*$/, '')}…`;
}
