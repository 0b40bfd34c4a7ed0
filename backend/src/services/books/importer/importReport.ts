interface ProblemSummary {
  count: number;
  /** Such as `line 12` or `/works/OL1W`. */
  firstLocation: string;
}

type Problems = Map<string, ProblemSummary>;

const PROGRESS_INTERVAL = 100_000;

function addProblem(
  problems: Problems,
  reason: string,
  location: string,
  count: number,
): void {
  const summary = problems.get(reason) ?? { count: 0, firstLocation: location };
  summary.count += count;
  problems.set(reason, summary);
}

/** Collects what an import leaves out, by reason, and passes its progress to `logProgress`. */
export class ImportReport {
  readonly skippedRows: Problems = new Map();
  /** Values left out of rows that were imported. */
  readonly ignoredValues: Problems = new Map();

  constructor(readonly logProgress: (message: string) => void = () => {}) {}

  skipRow(reason: string, location: string, rowCount = 1): void {
    addProblem(this.skippedRows, reason, location, rowCount);
  }

  ignoreValue(reason: string, location: string): void {
    addProblem(this.ignoredValues, reason, location, 1);
  }

  /** Logs `rowCount` when it is a multiple of `PROGRESS_INTERVAL`. */
  logRowCount(label: string, rowCount: number): void {
    if (rowCount % PROGRESS_INTERVAL === 0) {
      this.logProgress(`${label}: ${rowCount.toLocaleString('en')}`);
    }
  }

  formatProblems(): string[] {
    const formatLines = (label: string, problems: Problems): string[] =>
      [...problems].map(
        ([reason, { count, firstLocation }]) =>
          `${label}, ${reason}: ${count.toLocaleString('en')} (first: ${firstLocation})`,
      );
    return [
      ...formatLines('Skipped rows', this.skippedRows),
      ...formatLines('Ignored values', this.ignoredValues),
    ];
  }
}
