import { z } from 'zod';
import {
  checkInNoteSchema,
  scoreResponseSchema,
  type Score,
  type ScoreRequest,
} from './api/ai';
import type { Changes } from './changes';
import { getChapterTitle, setChapterCompleted } from './chapters';
import { createNote } from './notes';
import {
  getProgressUnit,
  parseProgress,
  setProgress,
  type Progress,
  type ProgressResult,
} from './progress';
import type { Book, Chapter, Session } from './records';
import { transitionSession } from './session';
import { sanitizeText } from './text';

/** The first score and three more. */
const MAX_SCORE_COUNT = 4;
const FAILURES_BEFORE_UNSCORED_SAVE = 2;
const LOW_COMPREHENSION_THRESHOLD = 40;

export const checkInDraftSchema = z.object({
  sessionId: z.string(),
  progressInput: z.object({
    text: z.string(),
    unit: z.enum(['pages', 'percent']),
  }),
  chapterIds: z.array(z.string()),
  note: z.string(),
  summary: z.object({ text: z.string(), isAccepted: z.boolean() }).nullable(),
  lastScore: z
    .object({ score: scoreResponseSchema, inputKey: z.string() })
    .nullable(),
  scoreCount: z.int(),
  /** Failed attempts since the last score. */
  failureCount: z.int(),
});

export type CheckInDraft = z.infer<typeof checkInDraftSchema>;

export interface CheckIn {
  session: Session;
  book: Book;
  /** Every chapter of the book, in order. */
  chapters: Chapter[];
  draft: CheckInDraft;
}

export function createCheckInDraft(session: Session, book: Book): CheckInDraft {
  return {
    sessionId: session.id,
    progressInput: { text: '', unit: getProgressUnit(book) },
    chapterIds: [],
    note: '',
    summary: null,
    lastScore: null,
    scoreCount: 0,
    failureCount: 0,
  };
}

export function parseCheckInProgress({
  draft,
  book,
  session,
}: CheckIn): ProgressResult {
  // An edit during the session can put the total below the start page, which would leave no valid page.
  const lastPage = Math.max(book.totalPages, session.startPage);
  return parseProgress(draft.progressInput, lastPage, session.startPage);
}

/** The position reached, once the page and the note are valid and no score is in flight. */
function getSubmittableProgress(checkIn: CheckIn): Progress | undefined {
  const isReady =
    checkIn.session.state === 'awaitingCheckin' &&
    checkInNoteSchema.safeParse(checkIn.draft.note).success;
  return isReady ? parseCheckInProgress(checkIn).progress : undefined;
}

function listTickedChapters({ chapters, draft }: CheckIn): Chapter[] {
  return chapters.filter(chapter => draft.chapterIds.includes(chapter.id));
}

/** Changes exactly when an edit makes a score stale. */
function getInputKey(checkIn: CheckIn): string {
  const { note, chapterIds } = checkIn.draft;
  return JSON.stringify([
    parseCheckInProgress(checkIn).progress?.page,
    [...chapterIds].sort(),
    sanitizeText(note),
  ]);
}

export function isScoreStale(checkIn: CheckIn): boolean {
  const { lastScore } = checkIn.draft;
  return lastScore !== null && lastScore.inputKey !== getInputKey(checkIn);
}

export function countScoresLeft(draft: CheckInDraft): number {
  return MAX_SCORE_COUNT - draft.scoreCount;
}

export function shouldSuggestRereading(score: Score): boolean {
  return score.comprehension < LOW_COMPREHENSION_THRESHOLD;
}

/** Null when the check-in cannot be scored now. */
export function buildScoreRequest(checkIn: CheckIn): ScoreRequest | null {
  const { book, session, draft } = checkIn;
  const progress = getSubmittableProgress(checkIn);
  if (!progress || countScoresLeft(draft) === 0) {
    return null;
  }
  return {
    title: book.title,
    authors: book.authors,
    pageFrom: session.startPage,
    pageTo: progress.page,
    chapters: listTickedChapters(checkIn).map(getChapterTitle),
    note: sanitizeText(draft.note),
  };
}

/** The draft fields after `scoredCheckIn` received `score`. */
export function recordScore(
  scoredCheckIn: CheckIn,
  score: Score,
): Partial<CheckInDraft> {
  return {
    lastScore: { score, inputKey: getInputKey(scoredCheckIn) },
    scoreCount: scoredCheckIn.draft.scoreCount + 1,
    failureCount: 0,
  };
}

/** The draft fields after a failed attempt. One timeout is enough to allow an unscored save. */
export function recordScoreFailure(
  draft: CheckInDraft,
  { isTimeout }: { isTimeout: boolean },
): Partial<CheckInDraft> {
  return {
    failureCount:
      draft.failureCount + (isTimeout ? FAILURES_BEFORE_UNSCORED_SAVE : 1),
  };
}

/** The score that Save would record: a current one, or the last one when no attempt is left. */
export function getScoreToSave(checkIn: CheckIn): Score | null {
  const { draft } = checkIn;
  return draft.lastScore &&
    (!isScoreStale(checkIn) || countScoresLeft(draft) === 0)
    ? draft.lastScore.score
    : null;
}

export function canSaveCheckIn(checkIn: CheckIn): boolean {
  const isAiUnreachable =
    checkIn.draft.failureCount >= FAILURES_BEFORE_UNSCORED_SAVE;
  return (
    getSubmittableProgress(checkIn) !== undefined &&
    (getScoreToSave(checkIn) !== null || isAiUnreachable)
  );
}

/** Everything that Save records, or null when the check-in cannot be saved yet. */
export function confirmCheckIn(
  checkIn: CheckIn,
  noteId: string,
  now: Date,
): Partial<Changes> | null {
  const { session, book, draft } = checkIn;
  const progress = getSubmittableProgress(checkIn);
  if (!progress || !canSaveCheckIn(checkIn)) {
    return null;
  }
  const score = getScoreToSave(checkIn);
  const aiSummary = draft.summary?.isAccepted ? draft.summary.text : null;
  return {
    sessions: [
      transitionSession(
        session,
        { type: 'confirm', endPage: progress.page, noteId, score },
        now,
      ),
    ],
    notes: [
      createNote(
        {
          id: noteId,
          bookId: book.id,
          sessionId: session.id,
          kind: 'session',
          text: draft.note,
          aiSummary,
        },
        now,
      ),
    ],
    books: [setProgress(book, progress, now)],
    chapters: listTickedChapters(checkIn)
      .filter(chapter => !chapter.completed)
      .map(chapter => setChapterCompleted(chapter, true, now)),
  };
}
