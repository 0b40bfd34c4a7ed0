import { sanitizeText } from '@reading-focus/domain/text';
import fc from 'fast-check';

const id = fc.noBias(fc.uuid());
const text = fc
  .string({ unit: 'binary', minLength: 1, maxLength: 30 })
  .map(sanitizeText)
  .filter(Boolean);
const timestamp = fc
  .date({ min: new Date(0), max: new Date('2100-01-01'), noInvalidDate: true })
  .map(date => date.toISOString());
const localDate = timestamp.map(time => time.slice(0, 10));
const dailyTargetMin = fc.integer({ min: 5, max: 240 });

const book = fc.record({
  id,
  title: text,
  authors: fc.array(text),
  isbn: fc.option(text),
  coverUrl: fc.option(fc.webUrl()),
  format: fc.constantFrom('paperback', 'hardcover', 'ebook', 'pdf'),
  category: fc.option(text, { nil: '' }),
  totalPages: fc.integer({ min: 500, max: 50_000 }),
  currentPage: fc.nat(500),
  currentPercent: fc.option(fc.nat(100)),
  progressUpdatedAt: fc.option(timestamp),
  progressUnit: fc.constantFrom(null, 'pages', 'percent'),
  status: fc.constantFrom('reading', 'finished', 'archived'),
  lastOpenedAt: timestamp,
  createdAt: timestamp,
  updatedAt: timestamp,
});

const chapter = fc.record({
  id,
  bookId: id,
  index: fc.nat(499),
  title: fc.option(text, { nil: '' }),
  completed: fc.boolean(),
  completedAt: fc.option(timestamp),
  updatedAt: timestamp,
});

const note = fc.record({
  id,
  bookId: id,
  chapterId: fc.option(id),
  sessionId: fc.option(id),
  kind: fc.constantFrom('chapter', 'takeaway', 'session'),
  text,
  aiSummary: fc.option(text),
  createdAt: timestamp,
  updatedAt: timestamp,
  baseUpdatedAt: fc.constant(null),
});

const readingWindow = fc
  .record({
    slot: fc.constantFrom('morning', 'afternoon', 'evening'),
    startMin: fc.nat(1439),
    endMin: fc.nat(1439),
    enabled: fc.boolean(),
    updatedAt: timestamp,
  })
  .map(fields => ({ id: fields.slot, ...fields }));

const session = fc.record({
  id,
  bookId: id,
  plannedMin: fc.integer({ min: 10, max: 180 }),
  startedAt: timestamp,
  endedAt: fc.option(timestamp),
  startPage: fc.nat(50_000),
  endPage: fc.option(fc.nat(50_000)),
  state: fc.constantFrom('confirmed', 'abandoned', 'emergencyUnlocked'),
  focusScore: fc.option(fc.nat(100)),
  comprehensionScore: fc.option(fc.nat(100)),
  aiFeedback: fc.option(text),
  noteId: fc.option(id),
  localDate,
  dailyTargetMin,
  updatedAt: timestamp,
});

const review = fc.record({
  id,
  recallCount: fc.nat(5),
  reviewedDate: localDate,
  updatedAt: timestamp,
});

const settings = fc.record({
  dailyTargetMin,
  timezone: fc.constantFrom('UTC', 'Europe/Paris', 'Asia/Kolkata'),
  analyticsOptIn: fc.boolean(),
  updatedAt: timestamp,
});

/** Valid records of every kind but tombstones. */
export const recordsArbitrary = fc.record({
  books: fc.array(book),
  chapters: fc.array(chapter),
  notes: fc.array(note),
  readingWindows: fc.uniqueArray(readingWindow, {
    selector: ({ slot }) => slot,
    maxLength: 3,
  }),
  sessions: fc.array(session),
  reviews: fc.array(review),
  settings: fc.option(settings),
});
