import { getChapterTitle } from './chapters';
import { sortNewestFirst } from './ordering';
import type { Book, Chapter, Note } from './records';
import { getLocalDate } from './time';

const INLINE_SYNTAX = /[\\`*_[\]<>&|~#$]/g;
/** What would start a list, a heading underline or a rule. */
const LINE_START_SYNTAX = /^[-+=]/;
const ORDERED_LIST_MARKER = /^(\d+)([.)])/;

function escapeLine(line: string): string {
  return line
    .trim()
    .replace(INLINE_SYNTAX, '\\$&')
    .replace(LINE_START_SYNTAX, '\\$&')
    .replace(ORDERED_LIST_MARKER, '$1\\$2');
}

/** Markdown that renders as `text`, line breaks included. */
function escapeText(text: string): string {
  return text
    .split(/\r\n?|\n/)
    .map(escapeLine)
    .join('  \n');
}

function formatNote(note: Note, chapters: Chapter[]): string[] {
  const chapter = chapters.find(({ id }) => id === note.chapterId);
  const date = getLocalDate(note.createdAt);
  return [
    chapter
      ? `### ${escapeText(getChapterTitle(chapter))}, ${date}`
      : `### ${date}`,
    escapeText(note.text),
    ...(note.aiSummary ? [`**Summary:** ${escapeText(note.aiSummary)}`] : []),
  ];
}

/** The notes of `book` as a Markdown document: takeaways first, each section oldest first. */
export function formatNotesAsMarkdown(
  book: Book,
  chapters: Chapter[],
  notes: Note[],
): string {
  const sortedNotes = sortNewestFirst(notes, note => note.createdAt).reverse();

  function formatSection(title: string, kind: Note['kind']): string[] {
    const blocks = sortedNotes
      .filter(note => note.kind === kind)
      .flatMap(note => formatNote(note, chapters));
    return blocks.length > 0 ? [`## ${title}`, ...blocks] : [];
  }

  const blocks = [
    `# ${escapeText(book.title)}`,
    escapeText(book.authors.join(', ')),
    ...formatSection('Takeaways', 'takeaway'),
    ...formatSection('Notes', 'chapter'),
    ...formatSection('Check-ins', 'session'),
  ];
  return `${blocks.filter(Boolean).join('\n\n')}\n`;
}
