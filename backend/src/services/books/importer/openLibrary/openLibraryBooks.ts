import type { Pool } from 'pg';
import { copyRows, type CopyRow } from '../copyRows';
import { beginImportTransaction } from '../importConnection';
import type { ImportedBook } from '../importedBook';
import type { ImportReport } from '../importReport';
import { findDumpPath, readDumpLines, type DumpKind } from './dumpFiles';
import { LINE_PARSERS, MALFORMED_LINE } from './dumpRecords';
import {
  createStagingTables,
  readWorks,
  STAGING_TABLE_NAMES,
} from './openLibrary.repository';
import { createWorkBooks } from './workBooks';

const REQUIRED_KINDS: DumpKind[] = ['authors', 'works', 'editions'];
const OPTIONAL_KINDS: DumpKind[] = ['redirects', 'reading-log', 'ratings'];

interface Dump {
  kind: DumpKind;
  path: string;
}

async function findDumps(
  directory: string,
  report: ImportReport,
): Promise<Dump[]> {
  const dumps: Dump[] = [];
  for (const kind of [...REQUIRED_KINDS, ...OPTIONAL_KINDS]) {
    const path = await findDumpPath(directory, kind);
    if (path) {
      dumps.push({ kind, path });
    } else if (REQUIRED_KINDS.includes(kind)) {
      throw new Error(`${directory} has no ol_dump_${kind}_*.txt.gz`);
    } else {
      report.logProgress(`Continuing without the ${kind} dump`);
    }
  }
  return dumps;
}

async function* readStagingRows(
  { kind, path }: Dump,
  report: ImportReport,
): AsyncGenerator<CopyRow> {
  const progressLabel = `Lines of ${kind}`;
  let lineNumber = 0;
  let hasWellFormedLine = false;
  for await (const line of readDumpLines(path)) {
    lineNumber += 1;
    report.logRowCount(progressLabel, lineNumber);
    const text = line.trim();
    if (text === '') {
      continue;
    }
    const result = LINE_PARSERS[kind](text.split('\t'), report);
    hasWellFormedLine ||= result !== MALFORMED_LINE;
    if (typeof result === 'string') {
      report.skipRow(result, `${kind} line ${lineNumber}`);
    } else if (result) {
      yield result;
    }
  }
  if (!hasWellFormedLine) {
    throw new Error(
      `${path} is empty or is not a tab-separated Open Library ${kind} dump`,
    );
  }
}

/**
 * Streams the books of the Open Library dumps in `directory`. The dumps are unordered
 * and larger than memory, so PostgreSQL joins them, on a connection of their own.
 */
export async function* readOpenLibraryBooks(
  pool: Pool,
  directory: string,
  report: ImportReport,
): AsyncGenerator<ImportedBook> {
  const dumps = await findDumps(directory, report);
  const client = await beginImportTransaction(pool);
  try {
    await createStagingTables(client);
    for (const dump of dumps) {
      report.logProgress(`Reading ${dump.path}`);
      await copyRows(
        client,
        STAGING_TABLE_NAMES[dump.kind],
        readStagingRows(dump, report),
      );
    }
    report.logProgress('Joining works, editions and authors');
    for await (const work of readWorks(client)) {
      for (const book of createWorkBooks(work)) {
        if (book.title === '') {
          report.skipRow('no title', book.sourceId);
        } else {
          yield book;
        }
      }
    }
  } finally {
    client.release(true);
  }
}
