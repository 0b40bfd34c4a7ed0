import assert from 'node:assert/strict';
import { test } from 'node:test';
import { formatNotesAsMarkdown } from './markdown';
import { createNote } from './notes';

const BOOK = { title: 'Walden', authors: ['Henry David Thoreau'] };

function buildDatedNote(day: number, fields) {
  return createNote(
    { id: String(day), bookId: 'book', kind: 'chapter', ...fields },
    new Date(2026, 2, day),
  );
}

test('lists takeaways first, and each section oldest first', () => {
  const chapters = [{ id: 'economy', index: 0, title: 'Economy' }];
  const notes = [
    buildDatedNote(3, { text: 'Later', aiSummary: 'Rewritten' }),
    buildDatedNote(2, { text: 'Idea', kind: 'takeaway' }),
    buildDatedNote(1, { text: 'Earlier', chapterId: 'economy' }),
  ];

  assert.deepEqual(formatNotesAsMarkdown(BOOK, chapters, notes).split('\n\n'), [
    '# Walden',
    'Henry David Thoreau',
    '## Takeaways',
    '### 2026-03-02',
    'Idea',
    '## Notes',
    '### Economy, 2026-03-01',
    'Earlier',
    '### 2026-03-03',
    'Later',
    '**Summary:** Rewritten\n',
  ]);
});

for (const [text, expectedMarkdown] of [
  ['# not a heading', '\\# not a heading'],
  ['![x](http://example.com/x.png)', '!\\[x\\](http://example.com/x.png)'],
  ['<b>&amp;</b>', '\\<b\\>\\&amp;\\</b\\>'],
  ['1984. A year', '1984\\. A year'],
  ['2 * 3 * `x_y`', '2 \\* 3 \\* \\`x\\_y\\`'],
  ['Title\r\n---\n    indented', 'Title  \n\\---  \nindented'],
]) {
  test(`${JSON.stringify(text)} stays text`, () => {
    const markdown = formatNotesAsMarkdown(
      BOOK,
      [],
      [buildDatedNote(1, { text })],
    );

    assert.equal(markdown.split('\n\n').at(-1), `${expectedMarkdown}\n`);
  });
}
