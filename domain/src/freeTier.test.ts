import assert from 'node:assert/strict';
import { test } from 'node:test';
import { canAddBook } from './freeTier';
import { buildBook } from './testing/fixedRecords';

const twoBooks = [buildBook(), buildBook()];

test('a finished book counts toward the three free books', () => {
  assert.equal(
    canAddBook([...twoBooks, buildBook({ status: 'finished' })], {
      isPremium: false,
    }),
    false,
  );
});

test('an archived book does not count toward the three free books', () => {
  assert.equal(
    canAddBook([...twoBooks, buildBook({ status: 'archived' })], {
      isPremium: false,
    }),
    true,
  );
});
