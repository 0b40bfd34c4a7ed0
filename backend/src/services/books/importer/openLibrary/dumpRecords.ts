import { z } from 'zod';
import type { CopyRow } from '../copyRows';
import {
  cleanAuthor,
  cleanTitle,
  isValidPageCount,
  parseIsbns,
} from '../importedBook';
import type { ImportReport } from '../importReport';
import type { DumpKind } from './dumpFiles';
import type { Edition } from './openLibrary.repository';

export const MALFORMED_LINE = 'malformed line';
const READER_ENTRY_FIELD_COUNT = 4;
/** Undetermined, multiple and no linguistic content. */
const UNSPECIFIC_LANGUAGES = new Set(['und', 'mul', 'zxx']);
const MAX_ALIASES_PER_AUTHOR = 3;
/** A number alone, or each number shortly before "p", "pp" or "pages". */
const PAGE_NUMBERS = /^\d+$|\d+(?=.{0,40}(?<![a-z])(?:p|pp|pages)\b)/g;
const LATIN_LETTER = /[a-z]/i;

/** Returns the number in a key such as `/works/OL45804W`, or null if its type letter is not `typeLetter`. */
function parseKey(key: string | undefined, typeLetter: string): number | null {
  const match = /OL(\d{1,9})([AMW])$/.exec(key ?? '');
  return match?.[2] === typeLetter ? Number(match[1]) : null;
}

// Anyone can edit a record, so a field of the wrong type counts as absent.
const textSchema = z.string().default('').catch('');
const textListSchema = z.array(textSchema).default([]).catch([]);
const referenceSchema = z.union([
  z.object({ key: z.string() }).transform(({ key }) => key),
  textSchema,
]);
const referenceListSchema = z.array(referenceSchema).default([]).catch([]);
const coverListSchema = z.array(z.int().catch(0)).default([]).catch([]);

const authorSchema = z.object({
  name: textSchema,
  personal_name: textSchema,
  alternate_names: textListSchema,
});
const workSchema = z.object({
  title: textSchema,
  subtitle: textSchema,
  authors: z
    .array(z.object({ author: referenceSchema }).catch({ author: '' }))
    .default([])
    .catch([]),
  covers: coverListSchema,
});
const editionSchema = z.object({
  title: textSchema,
  works: referenceListSchema,
  authors: referenceListSchema,
  languages: referenceListSchema,
  covers: coverListSchema,
  isbn_13: textListSchema,
  isbn_10: textListSchema,
  number_of_pages: z.coerce.number().optional().catch(NaN),
  pagination: textSchema,
});
const redirectSchema = z.object({ location: textSchema });

function getCoverId(covers: number[]): string | null {
  return covers.find(coverId => coverId > 0)?.toString() ?? null;
}

function formatAuthorIds(keys: string[]): string {
  const ids = keys.map(key => parseKey(key, 'A')).filter(id => id !== null);
  return `{${ids.join(',')}}`;
}

/** Returns the code in a key such as `/languages/eng`. */
function parseLanguage(key: string | undefined): string | null {
  const code = /\/([a-z]{3})$/.exec(key ?? '')?.[1];
  return code && !UNSPECIFIC_LANGUAGES.has(code) ? code : null;
}

/** Reads "384" and "3 p. l., 384, [2] p." as 384. Returns NaN for "2 v." or "p. cm.". */
function parsePagination(pagination: string): number {
  const numbers = pagination.match(PAGE_NUMBERS);
  return numbers ? Math.max(...numbers.map(Number)) : NaN;
}

/**
 * Returns the staging row for the tab-separated `fields` of a line, the reason to
 * skip the line, or null for a valid line that the catalog does not need.
 */
type LineParser = (
  fields: string[],
  report: ImportReport,
) => CopyRow | string | null;

function createRecordParser<Value>(
  typeLetter: string,
  schema: z.ZodType<Value>,
  createRow: (
    id: number,
    record: Value,
    report: ImportReport,
  ) => CopyRow | string,
): LineParser {
  return (fields, report) => {
    const id = parseKey(fields[1], typeLetter);
    const record = parseRecord(schema, fields);
    return id === null || record === null
      ? MALFORMED_LINE
      : createRow(id, record, report);
  };
}

function parseRecord<Value>(
  schema: z.ZodType<Value>,
  fields: string[],
): Value | null {
  try {
    return schema.parse(JSON.parse(fields[4] ?? ''));
  } catch {
    return null;
  }
}

const parseAuthorLine = createRecordParser('A', authorSchema, (id, author) => {
  const name = cleanAuthor(author.name) || cleanAuthor(author.personal_name);
  // Readers of a translation search for "Murakami", not for "村上春樹".
  const aliases = LATIN_LETTER.test(name)
    ? []
    : [author.personal_name, ...author.alternate_names]
        .filter(alias => LATIN_LETTER.test(alias))
        .slice(0, MAX_ALIASES_PER_AUTHOR)
        .map(cleanAuthor);
  return name ? [id, name, JSON.stringify(aliases)] : 'author without a name';
});

const parseWorkLine = createRecordParser('W', workSchema, (id, work) => [
  id,
  cleanTitle(work.title),
  cleanTitle(work.subtitle),
  getCoverId(work.covers),
  formatAuthorIds(work.authors.map(({ author }) => author)),
]);

const parseEditionLine = createRecordParser(
  'M',
  editionSchema,
  (id, record, report) => {
    const location = `OL${id}M`;
    const statedPageCount = record.number_of_pages;
    if (statedPageCount !== undefined && !isValidPageCount(statedPageCount)) {
      report.ignoreValue('invalid number_of_pages', location);
    }
    const pageCounts = [
      statedPageCount ?? NaN,
      parsePagination(record.pagination),
    ];
    const edition: Edition = {
      title: cleanTitle(record.title),
      language: parseLanguage(record.languages[0]),
      pageCount: pageCounts.find(isValidPageCount) ?? null,
      coverId: getCoverId(record.covers),
      isbns: parseIsbns(
        [...record.isbn_13, ...record.isbn_10],
        location,
        report,
      ),
    };
    return [
      id,
      parseKey(record.works[0], 'W'),
      formatAuthorIds(record.authors),
      JSON.stringify(edition),
    ];
  },
);

const parseRedirectLine: LineParser = fields => {
  const record = parseRecord(redirectSchema, fields);
  if (record === null) {
    return MALFORMED_LINE;
  }
  const typeLetter = fields[1]?.at(-1);
  if (typeLetter !== 'A' && typeLetter !== 'W') {
    return null;
  }
  const sourceId = parseKey(fields[1], typeLetter);
  const targetId = parseKey(record.location, typeLetter);
  return sourceId === null || targetId === null
    ? 'invalid redirect'
    : [typeLetter, sourceId, targetId];
};

const parseReaderEntryLine: LineParser = fields => {
  const workId = parseKey(fields[0], 'W');
  return workId === null || fields.length !== READER_ENTRY_FIELD_COUNT
    ? MALFORMED_LINE
    : [workId];
};

export const LINE_PARSERS: Record<DumpKind, LineParser> = {
  authors: parseAuthorLine,
  works: parseWorkLine,
  editions: parseEditionLine,
  redirects: parseRedirectLine,
  'reading-log': parseReaderEntryLine,
  ratings: parseReaderEntryLine,
};
