import { pipeline } from 'node:stream/promises';
import type { PoolClient } from 'pg';
import { from as copyFrom } from 'pg-copy-streams';

const CHUNK_LENGTH = 65_536;

export type CopyRow = (string | number | null)[];

/** In COPY's CSV format only an unquoted empty field is NULL. */
function formatField(value: CopyRow[number]): string {
  return typeof value === 'string'
    ? `"${value.replaceAll('"', '""')}"`
    : String(value ?? '');
}

async function* formatChunks(
  rows: AsyncIterable<CopyRow>,
): AsyncGenerator<string> {
  let chunk = '';
  for await (const row of rows) {
    chunk += `${row.map(formatField).join(',')}\n`;
    if (chunk.length >= CHUNK_LENGTH) {
      yield chunk;
      chunk = '';
    }
  }
  yield chunk;
}

/** Streams `rows` into `tableName`. Each row has a value for every column, in table order. */
export async function copyRows(
  client: PoolClient,
  tableName: string,
  rows: AsyncIterable<CopyRow>,
): Promise<void> {
  await pipeline(
    formatChunks(rows),
    client.query(copyFrom(`COPY ${tableName} FROM STDIN (FORMAT csv)`)),
  );
}
