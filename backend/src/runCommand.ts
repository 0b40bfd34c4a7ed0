export function getErrorMessage(error: unknown): string {
  // A connection that fails on each address of a host name has an empty message of its own.
  if (error instanceof AggregateError) {
    return error.errors.map(getErrorMessage).join(', ');
  }
  return error instanceof Error ? error.message : String(error);
}

/** Runs an entry point. A failure prints its message without a stack trace and exits with code 1. */
export async function runCommand(command: () => Promise<void>): Promise<void> {
  try {
    await command();
  } catch (error) {
    console.error(getErrorMessage(error));
    process.exit(1);
  }
}
