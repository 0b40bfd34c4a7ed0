import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  buildNote,
  buildNoteEdit,
  getTimestamp,
} from './testing/recordBuilders';
import { mergeNote } from './mergeNote';

const note = buildNote();
const earlierEdit = buildNoteEdit(note, 'earlier edit', 1);
const laterEdit = buildNoteEdit(note, 'later edit', 2);

test('an edit that started from the stored version replaces it without a copy', () => {
  assert.deepEqual(mergeNote(note, laterEdit), {
    note: { ...laterEdit, baseUpdatedAt: null },
  });
});

test('an edit whose updatedAt did not change gets a later version', () => {
  const { note: merged } = mergeNote(note, buildNoteEdit(note, 'edit', 0));
  assert.equal(merged.text, 'edit');
  assert.ok(merged.updatedAt > note.updatedAt);
});

test('concurrent edits keep the later text and copy the earlier, in either order', () => {
  const result = mergeNote(earlierEdit, laterEdit);
  assert.equal(result.note.text, 'later edit');
  assert.equal(result.conflictCopy?.text, 'earlier edit');
  assert.notEqual(result.conflictCopy.id, note.id);
  assert.deepEqual(mergeNote(laterEdit, earlierEdit), result);
});

test('concurrent edits with one timestamp leave the stored text under that version', () => {
  const result = mergeNote(earlierEdit, buildNoteEdit(note, 'other edit', 1));
  assert.equal(result.note, earlierEdit);
  assert.equal(result.conflictCopy?.text, 'other edit');
});

test('concurrent edits to the same text create no copy', () => {
  const summarizedNote = {
    ...earlierEdit,
    aiSummary: 'summary',
    updatedAt: getTimestamp(3),
  };
  assert.deepEqual(mergeNote(earlierEdit, summarizedNote), {
    note: summarizedNote,
  });
});

test('a note without baseUpdatedAt never erases the stored text', () => {
  const result = mergeNote(note, { ...laterEdit, baseUpdatedAt: null });
  assert.equal(result.conflictCopy?.text, note.text);
});
