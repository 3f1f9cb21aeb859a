import { inspect } from 'node:util';

/** Runs a command's main function. A failure prints its message and exits with status 1. */
export function runCommand(runMain: () => Promise<void>): void {
  runMain().catch((error: unknown) => {
    // The `AggregateError` of a refused connection has an empty message.
    console.error(error instanceof Error && error.message ? error.message : inspect(error));
    process.exit(1);
  });
}
