/** Prints the message of `error` without its stack, and sets the exit code to 1. */
export function reportFailure(error: unknown): void {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
