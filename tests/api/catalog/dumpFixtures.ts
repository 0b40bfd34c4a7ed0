import { gzipSync } from 'node:zlib';

function formatRecord(type: string, key: string, fields: object) {
  const record = JSON.stringify({ key, ...fields });
  return `/type/${type}\t${key}\t1\t2030-01-01T00:00:00\t${record}`;
}

export function formatAuthor(id: number, fields: object) {
  return formatRecord('author', `/authors/OL${id}A`, fields);
}

/** The work is by author 1 unless `fields` says otherwise. */
export function formatWork(id: number, fields: object) {
  return formatRecord('work', `/works/OL${id}W`, {
    authors: [{ author: { key: '/authors/OL1A' } }],
    ...fields,
  });
}

/** The edition belongs to work 1 unless `fields` says otherwise. */
export function formatEdition(id: number, fields: object) {
  return formatRecord('edition', `/books/OL${id}M`, {
    works: [{ key: '/works/OL1W' }],
    ...fields,
  });
}

export function formatRedirect(key: string, location: string) {
  return formatRecord('redirect', key, { location });
}

/** `value` is a shelf in the reading log, and 1 to 5 in the ratings. */
export function formatReaderEntry(workId: number, value: string | number) {
  return `/works/OL${workId}W\t\\N\t${value}\t2030-01-01`;
}

export const ISBN = '9780451524935';
export const TITLE = 'Nineteen Eighty-Four';
export const DEFAULT_DUMPS = {
  authors: [formatAuthor(1, { name: 'George Orwell' })],
  works: [formatWork(1, { title: TITLE })],
  editions: [
    formatEdition(1, { title: TITLE, isbn_13: [ISBN], number_of_pages: 328 }),
  ],
};

/** Returns gzipped dumps by file name. `linesByKind` replaces the default lines of a kind. */
export function createDumpFiles(linesByKind: Record<string, string[]> = {}) {
  return Object.fromEntries(
    Object.entries({ ...DEFAULT_DUMPS, ...linesByKind }).map(
      ([kind, lines]) => [
        `ol_dump_${kind}_latest.txt.gz`,
        gzipSync(lines.map(line => `${line}\n`).join('')),
      ],
    ),
  );
}
