import {DrizzleQueryError} from 'drizzle-orm';

/** Runs an entry point. A failure prints its message without a stack trace, and exits with 1. */
export async function runCommand(command: () => Promise<void>): Promise<void> {
  try {
    await command();
  } catch (error) {
    // Drizzle's own message lists the query's parameters and omits PostgreSQL's reason.
    const cause = error instanceof DrizzleQueryError ? error.cause : error;
    process.stderr.write(`${cause instanceof Error ? cause.message : cause}\n`);
    process.exit(1);
  }
}
