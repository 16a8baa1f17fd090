import {drizzle, type NodePgQueryResultHKT} from 'drizzle-orm/node-postgres';
import type {PgDatabase} from 'drizzle-orm/pg-core';
import type {FastifyBaseLogger} from 'fastify';
import pg from 'pg';

export function createDatabase(databaseUrl: string, logger: FastifyBaseLogger) {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: 10_000,
    statement_timeout: 15_000,
    idle_in_transaction_session_timeout: 30_000,
  });
  // Without these listeners a dropped connection, idle or in use, terminates the process.
  const logConnectionError = (err: Error) => logger.warn({err}, 'PostgreSQL connection lost');
  pool.on('error', logConnectionError);
  pool.on('connect', client => client.on('error', logConnectionError));
  return drizzle({client: pool, casing: 'snake_case'});
}

export type Database = ReturnType<typeof createDatabase>;
export type Transaction = Parameters<Parameters<Database['transaction']>[0]>[0];
/** A database or an open transaction. */
export type Executor = PgDatabase<NodePgQueryResultHKT>;

/** Throws an error that names DATABASE_URL when PostgreSQL is unreachable or refuses the login. */
export async function checkConnection(database: Database): Promise<void> {
  try {
    await database.$client.query('select 1');
  } catch (error) {
    // A refused connection to a dual-stack host is an AggregateError with an empty message.
    const cause: unknown = error instanceof AggregateError ? error.errors[0] : error;
    const reason = cause instanceof Error ? cause.message : String(cause);
    throw new Error(
      `Cannot connect to PostgreSQL: ${reason}. Check that it is running and that DATABASE_URL has the right host, port, user, password and database.`,
      {cause: error},
    );
  }
}

/** Returns the row of a statement that always yields one, such as INSERT ... RETURNING. */
export function getOnlyRow<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined) throw new Error('Expected 1 row, received 0.');
  return row;
}
