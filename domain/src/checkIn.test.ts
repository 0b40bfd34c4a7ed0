import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  buildScoreRequest,
  canSaveCheckIn,
  confirmCheckIn,
  createCheckInDraft,
  parseCheckInProgress,
  recordScore,
  recordScoreFailure,
  shouldSuggestRereading,
  type CheckIn,
  type CheckInDraft,
} from './checkIn';
import {
  buildBook,
  buildChapter,
  buildSession,
  CREATED_AT,
  getTimeAfter,
  NOTE_ID,
} from './testing/fixedRecords';

const NOTE = 'Dorothea accepts Casaubon, to the dismay of her sister.';
const SCORE = { focus: 80, comprehension: 70, feedback: 'Specific.' };

function editDraft(checkIn: CheckIn, fields: Partial<CheckInDraft>) {
  return { ...checkIn, draft: { ...checkIn.draft, ...fields } };
}

function typePage(text: string): Partial<CheckInDraft> {
  return { progressInput: { text, unit: 'pages' } };
}

function buildCheckIn(fields: Partial<CheckInDraft> = {}, book = buildBook()) {
  const session = buildSession('2025-03-01', 20, {
    state: 'awaitingCheckin',
    endPage: null,
  });
  const chapters = [
    buildChapter(0, {
      title: 'Miss Brooke',
      completed: true,
      completedAt: CREATED_AT,
    }),
    buildChapter(1),
    buildChapter(2),
  ];
  return editDraft(
    { session, book, chapters, draft: createCheckInDraft(session, book) },
    { ...typePage('40'), note: NOTE, ...fields },
  );
}

function addScore(checkIn: CheckIn, score = SCORE) {
  return editDraft(checkIn, recordScore(checkIn, score));
}

function addFailure(checkIn: CheckIn) {
  return editDraft(
    checkIn,
    recordScoreFailure(checkIn.draft, { isTimeout: false }),
  );
}

function getSavedChanges(checkIn: CheckIn) {
  return confirmCheckIn(checkIn, NOTE_ID, getTimeAfter(25));
}

for (const [description, note, isAccepted] of [
  ['29 characters', 'a'.repeat(29), false],
  ['30 characters', 'a'.repeat(30), true],
  ['2,001 characters', 'a'.repeat(2_001), false],
  ['29 characters inside whitespace', ` \n${'a'.repeat(29)}\u3000`, false],
  ['15 emoji', '📚'.repeat(15), false],
  ['2,000 emoji', '📚'.repeat(2_000), true],
  ['30 Japanese characters', '猫は人間を観察する。'.repeat(3), true],
] as const) {
  test(`a note of ${description} ${isAccepted ? 'can' : 'cannot'} be scored`, () => {
    assert.equal(
      buildScoreRequest(buildCheckIn({ note })) !== null,
      isAccepted,
    );
  });
}

test('the score request has the book, the page range, the ticked chapters and the note', () => {
  const checkIn = buildCheckIn({
    chapterIds: ['chapter-1', 'deleted', 'chapter-0'],
    note: ` ${NOTE}\n`,
  });
  assert.deepEqual(buildScoreRequest(checkIn), {
    title: 'Middlemarch',
    authors: ['George Eliot'],
    pageFrom: 10,
    pageTo: 40,
    chapters: ['Miss Brooke', 'Chapter 2'],
    note: NOTE,
  });
});

test('Save needs a score', () => {
  assert.equal(getSavedChanges(buildCheckIn()), null);
});

test('a score of zero still allows Save', () => {
  const checkIn = addScore(buildCheckIn(), {
    ...SCORE,
    focus: 0,
    comprehension: 0,
  });
  assert.equal(getSavedChanges(checkIn).sessions[0].comprehensionScore, 0);
});

test('re-reading is suggested below a comprehension of 40', () => {
  assert.deepEqual(
    [39, 40].map(comprehension =>
      shouldSuggestRereading({ ...SCORE, comprehension }),
    ),
    [true, false],
  );
});

test('editing the note, the page or the chapters makes Save need a new score', () => {
  const scored = addScore(buildCheckIn());
  for (const edit of [
    { note: `${NOTE} More.` },
    typePage('41'),
    { chapterIds: ['chapter-1'] },
  ]) {
    assert.equal(canSaveCheckIn(editDraft(scored, edit)), false);
  }
});

test('retyping the same check-in keeps its score', () => {
  const scored = addScore(
    buildCheckIn({ chapterIds: ['chapter-1', 'chapter-2'] }),
  );
  const retyped = editDraft(scored, {
    ...typePage('p. 40'),
    note: `${NOTE} `,
    chapterIds: ['chapter-2', 'chapter-1'],
  });
  assert.equal(canSaveCheckIn(retyped), true);
});

test('a stale score is not saved when rescoring fails twice', () => {
  const stale = editDraft(addScore(buildCheckIn()), typePage('90'));
  assert.equal(
    getSavedChanges(addFailure(addFailure(stale))).sessions[0].focusScore,
    null,
  );
});

test('failures before a score do not allow an unscored Save after it', () => {
  const scored = addScore(addFailure(addFailure(buildCheckIn())));
  assert.equal(canSaveCheckIn(editDraft(scored, typePage('90'))), false);
});

test('an unscored Save still needs a valid note and page', () => {
  const unscored = addFailure(addFailure(buildCheckIn()));
  for (const edit of [
    { note: 'Too short.' },
    typePage(''),
    typePage('9'),
    typePage('301'),
  ]) {
    assert.equal(canSaveCheckIn(editDraft(unscored, edit)), false);
  }
});

test('the start page stays valid after the total was lowered below it', () => {
  const checkIn = buildCheckIn(
    typePage('10'),
    buildBook({ totalPages: 5, currentPage: 5 }),
  );
  assert.equal(parseCheckInProgress(checkIn).progress?.page, 10);
});

test('an accepted rewrite is saved beside the original text', () => {
  const checkIn = buildCheckIn({
    summary: { text: 'Rewritten.', isAccepted: true },
  });
  const [note] = getSavedChanges(addScore(checkIn)).notes;
  assert.deepEqual([note.text, note.aiSummary], [NOTE, 'Rewritten.']);
});

test('a rewrite that was not accepted is not saved', () => {
  const checkIn = buildCheckIn({
    summary: { text: 'Rewritten.', isAccepted: false },
  });
  assert.equal(getSavedChanges(addScore(checkIn)).notes[0].aiSummary, null);
});

test('Save completes only the ticked chapters that were incomplete', () => {
  const { chapters } = getSavedChanges(
    addScore(buildCheckIn({ chapterIds: ['chapter-0', 'chapter-1'] })),
  );
  assert.deepEqual(
    chapters.map(({ id, completed }) => [id, completed]),
    [['chapter-1', true]],
  );
});

test('the draft starts in the unit that the book remembers', () => {
  const book = buildBook({ format: 'ebook', progressUnit: 'percent' });
  assert.equal(
    createCheckInDraft(buildCheckIn().session, book).progressInput.unit,
    'percent',
  );
});
