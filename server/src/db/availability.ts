import {DrizzleQueryError} from 'drizzle-orm';
import pg from 'pg';

/** Connection exception, insufficient resources, and operator intervention (shutdown, timeout). */
const UNAVAILABLE_SQLSTATE = /^(08|53|57)/;

export class DatabaseConnectionError extends Error {
  constructor(error: unknown) {
    // A refused connection to a dual-stack host is an AggregateError with an empty message.
    const cause: unknown = error instanceof AggregateError ? error.errors[0] : error;
    super(
      `Cannot connect to PostgreSQL: ${cause instanceof Error ? cause.message : cause}. Check that it is running and that DATABASE_URL has the right host, port, user, password and database.`,
      {cause: error},
    );
  }
}

/** True when PostgreSQL is unreachable, stopping or overloaded, so that a retry can succeed. */
export function isDatabaseUnavailable(error: unknown): boolean {
  if (error instanceof DatabaseConnectionError) return true;
  if (!(error instanceof DrizzleQueryError)) return false;
  const {cause} = error;
  // A query that fails without an answer from PostgreSQL has lost or never had its connection.
  if (!(cause instanceof pg.DatabaseError)) return true;
  return cause.severity === 'FATAL' || UNAVAILABLE_SQLSTATE.test(cause.code ?? '');
}
