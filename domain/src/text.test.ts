import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sanitizeText, truncateText } from './text';

test('emoji, Japanese, Arabic and line breaks are kept as typed', () => {
  const text = '👩‍👩‍👧 𠮷野家\n\nكتاب ❤️';
  assert.equal(sanitizeText(text), text);
});

test('NUL and unpaired surrogates are removed', () => {
  assert.equal(sanitizeText('\0 a\uDE00b \uD83D'), 'ab');
});

test('truncation never splits a surrogate pair', () => {
  assert.equal(truncateText('a📚📚', 2), 'a📚');
});
