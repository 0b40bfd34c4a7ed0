import { createReadStream } from 'node:fs';
import { pipeline, Readable } from 'node:stream';
import { parse, type Options } from 'csv-parse';
import type { ImportReport } from './importReport';

const REQUIRED_COLUMNS = [
  'id',
  'title',
  'authors',
  'page_count',
  'popularity_count',
  'cover_id',
  'isbns',
] as const;
const COLUMNS = [...REQUIRED_COLUMNS, 'alternative_titles'] as const;
const DELIMITERS = [',', ';', '\t'];
/** Spreadsheets often have a caption or empty rows above the header. */
const MAX_HEADER_ROW_NUMBER = 20;
/** Stops an unclosed quote from reading the rest of the file into memory. */
const MAX_RECORD_SIZE = 1_000_000;

export type CsvColumn = (typeof COLUMNS)[number];

export interface CsvRecord {
  /** Such as `row 12`, numbered as a spreadsheet numbers it. */
  location: string;
  getField(column: CsvColumn): string;
}

async function* readText(path: string): AsyncGenerator<string> {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  for await (const chunk of createReadStream(path)) {
    yield decoder.decode(chunk, { stream: true });
  }
  yield decoder.decode();
}

function readRows(path: string, options: Options): AsyncIterable<string[]> {
  const parser = parse({
    record_delimiter: ['\n', '\r\n', '\r'],
    relax_column_count: true,
    trim: true,
    max_record_size: MAX_RECORD_SIZE,
    ...options,
  });
  // A failure destroys the parser, whose iterator then throws it.
  return pipeline(Readable.from(readText(path)), parser, () => {});
}

/** "Page Count", "pageCount" and "page_count" name the same column. */
function parseColumnName(name: string): string {
  const letters = name.toLowerCase().replace(/[^a-z0-9]/g, '');
  return COLUMNS.find(column => column.replace('_', '') === letters) ?? letters;
}

function isHeader(row: string[]): boolean {
  const columns = row.map(parseColumnName);
  return COLUMNS.filter(column => columns.includes(column)).length > 1;
}

/** Returns the delimiter of the header row. */
async function findDelimiter(path: string): Promise<string> {
  for (const delimiter of DELIMITERS) {
    const options = { delimiter, quote: false, to: MAX_HEADER_ROW_NUMBER };
    for await (const row of readRows(path, options)) {
      if (isHeader(row)) {
        return delimiter;
      }
    }
  }
  throw new Error(
    `${path} has no header row; expected the columns ${REQUIRED_COLUMNS.join(', ')}`,
  );
}

function parseHeader(path: string, row: string[]): string[] {
  const columns = row.map(parseColumnName);
  const missingColumns = REQUIRED_COLUMNS.filter(
    column => !columns.includes(column),
  );
  if (missingColumns.length > 0) {
    throw new Error(`${path} lacks the columns ${missingColumns.join(', ')}`);
  }
  const repeatedColumn = COLUMNS.find(
    column => columns.indexOf(column) !== columns.lastIndexOf(column),
  );
  if (repeatedColumn) {
    throw new Error(`${path} has the column ${repeatedColumn} more than once`);
  }
  return columns;
}

/** Streams the non-empty data rows of the UTF-8 CSV file at `path`. */
export async function* readCsvRecords(
  path: string,
  report: ImportReport,
): AsyncGenerator<CsvRecord> {
  const delimiter = await findDelimiter(path);
  let columns: string[] = [];
  let rowNumber = 0;
  for await (const row of readRows(path, { delimiter })) {
    rowNumber += 1;
    if (row.every(field => field === '')) {
      continue;
    }
    const location = `row ${rowNumber}`;
    if (columns.length === 0) {
      columns = isHeader(row) ? parseHeader(path, row) : [];
    } else if (row.length > columns.length) {
      report.skipRow('more fields than the header', location);
    } else {
      yield {
        location,
        getField: column => row[columns.indexOf(column)]?.trim() ?? '',
      };
    }
  }
}
