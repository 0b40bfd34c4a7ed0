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

export interface CsvRecord {
  /** Such as `row 12`, numbered as a spreadsheet numbers it. */
  location: string;
  getField(column: (typeof COLUMNS)[number]): string;
}

interface Header {
  delimiter: string;
  rowNumber: number;
  columns: string[];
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
    relax_quotes: true,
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

async function findHeader(path: string): Promise<Header> {
  for (const delimiter of DELIMITERS) {
    let rowNumber = 0;
    const options = { delimiter, quote: false, to: MAX_HEADER_ROW_NUMBER };
    for await (const row of readRows(path, options)) {
      rowNumber += 1;
      const columns = row.map(parseColumnName);
      if (COLUMNS.filter(column => columns.includes(column)).length > 1) {
        return { delimiter, rowNumber, columns };
      }
    }
  }
  throw new Error(
    `${path} has no header row; expected the columns ${REQUIRED_COLUMNS.join(', ')}`,
  );
}

function validateColumns(path: string, columns: string[]): void {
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
}

/** Streams the non-empty data rows of the UTF-8 CSV file at `path`. */
export async function* readCsvRecords(
  path: string,
  report: ImportReport,
): AsyncGenerator<CsvRecord> {
  const header = await findHeader(path);
  const { columns, delimiter } = header;
  validateColumns(path, columns);
  const columnCount = columns.findLastIndex(column => column !== '') + 1;

  let rowNumber = 0;
  for await (const row of readRows(path, { delimiter })) {
    rowNumber += 1;
    const filledCount = row.findLastIndex(field => field.trim() !== '') + 1;
    if (rowNumber <= header.rowNumber || filledCount === 0) {
      continue;
    }
    const location = `row ${rowNumber}`;
    if (filledCount > columnCount) {
      report.skipRow('more fields than the header', location);
      continue;
    }
    yield {
      location,
      getField: column => row[columns.indexOf(column)]?.trim() ?? '',
    };
  }
}
