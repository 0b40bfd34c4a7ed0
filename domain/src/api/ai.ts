import { z } from 'zod';
import {
  MAX_CHAPTER_COUNT,
  MAX_CHECK_IN_NOTE_LENGTH,
  MIN_CHECK_IN_NOTE_LENGTH,
} from '../limits';
import {
  authorsSchema,
  chapterTitleSchema,
  feedbackSchema,
  noteTextSchema,
  pageSchema,
  scoreSchema,
  titleSchema,
} from '../records';
import { countCharacters, createTextSchema } from '../text';

/** How long the app waits for `/ai/score` and `/ai/summary`. */
export const AI_TIMEOUT_MS = 20_000;

export const checkInNoteSchema = createTextSchema(
  MAX_CHECK_IN_NOTE_LENGTH,
).refine(
  note => countCharacters(note) >= MIN_CHECK_IN_NOTE_LENGTH,
  `must have at least ${MIN_CHECK_IN_NOTE_LENGTH} characters`,
);

export const scoreRequestSchema = z
  .object({
    title: titleSchema,
    authors: authorsSchema,
    pageFrom: pageSchema,
    pageTo: pageSchema,
    chapters: z.array(chapterTitleSchema).max(MAX_CHAPTER_COUNT),
    note: checkInNoteSchema,
  })
  .superRefine(({ pageFrom, pageTo }, context) => {
    if (pageTo < pageFrom) {
      context.addIssue(`pageTo (${pageTo}) must be >= pageFrom (${pageFrom})`);
    }
  });

export const scoreResponseSchema = z.object({
  focus: scoreSchema,
  comprehension: scoreSchema,
  feedback: feedbackSchema,
});

export const summaryRequestSchema = z.object({ note: noteTextSchema });
export const summaryResponseSchema = z.object({ summary: noteTextSchema });

export type ScoreRequest = z.infer<typeof scoreRequestSchema>;
export type Score = z.infer<typeof scoreResponseSchema>;
