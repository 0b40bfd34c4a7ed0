import { createReadStream } from 'node:fs';
import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { pipeline } from 'node:stream';
import { createGunzip } from 'node:zlib';

export type DumpKind =
  'authors' | 'works' | 'editions' | 'redirects' | 'reading-log' | 'ratings';

/** Returns the path of `ol_dump_<kind>*.txt.gz` in `directory`, or null if there is none. */
export async function findDumpPath(
  directory: string,
  kind: DumpKind,
): Promise<string | null> {
  const fileNames = (await readdir(directory)).filter(
    fileName =>
      fileName.startsWith(`ol_dump_${kind}`) && /\.txt(\.gz)?$/.test(fileName),
  );
  if (fileNames.length > 1) {
    throw new Error(
      `${directory} has more than one ${kind} dump: ${fileNames.join(', ')}`,
    );
  }
  return fileNames[0] ? join(directory, fileNames[0]) : null;
}

/** Streams the lines of a dump. The file is read only as fast as they are consumed. */
export async function* readDumpLines(path: string): AsyncGenerator<string> {
  const file = createReadStream(path);
  // A failure destroys the last stream, whose iterator then throws it.
  const input = path.endsWith('.gz')
    ? pipeline(file, createGunzip({ chunkSize: 256 * 1024 }), () => {})
    : file;
  let partialLine = '';
  try {
    for await (const chunk of input.setEncoding('utf8')) {
      const lines = (partialLine + chunk).split('\n');
      partialLine = lines.pop() ?? '';
      yield* lines;
    }
  } catch (cause) {
    throw new Error(`Cannot read ${path}: ${(cause as Error).message}`, {
      cause,
    });
  }
  yield partialLine;
}
