import type { NoteResult } from './evaluation';

export const TABLE_HEADER =
  '| Notes | In expected band | Median latency | Maximum latency |\n| --- | --- | --- | --- |';

export function formatTableRow(label: string, results: NoteResult[]): string {
  const passCount = results.filter(result => result.failure === null).length;
  const percent = Math.round((100 * passCount) / results.length);
  const latencies = results
    .map(result => Math.round(result.latencyMs))
    .sort((a, b) => a - b);
  const median = latencies[Math.floor(latencies.length / 2)];
  return `| ${label} | ${passCount}/${results.length} (${percent}%) | ${median} ms | ${latencies.at(-1)} ms |`;
}

export function formatFailures(results: NoteResult[]): string {
  return results
    .filter(result => result.failure !== null)
    .map(
      ({ categoryName, failure, note }) =>
        `\n${categoryName}: ${failure}\n  ${note}`,
    )
    .join('');
}
