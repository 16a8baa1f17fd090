import {drizzle, type NodePgDatabase, type NodePgQueryResultHKT} from 'drizzle-orm/node-postgres';
import type {PgDatabase} from 'drizzle-orm/pg-core';
import type {FastifyBaseLogger} from 'fastify';
import pg from 'pg';
import {DatabaseConnectionError, isDatabaseUnavailable} from './availability.ts';

const casing = 'snake_case';

const timeouts = {
  statement_timeout: 15_000,
  // Applies in this process, for a PostgreSQL host that stops answering.
  query_timeout: 20_000,
  idle_in_transaction_session_timeout: 30_000,
} satisfies pg.PoolConfig;

function acquireClient(pool: pg.Pool): Promise<pg.PoolClient> {
  return pool.connect().catch(error => {
    throw new DatabaseConnectionError(error);
  });
}

/** Replaces Drizzle's pooled transaction, which never releases a connection that fails at BEGIN. */
function createTransactionRunner(pool: pg.Pool): NodePgDatabase['transaction'] {
  const databaseByClient = new WeakMap<pg.PoolClient, NodePgDatabase>();
  return async (operation, options) => {
    const client = await acquireClient(pool);
    const database = databaseByClient.get(client) ?? drizzle({client, casing});
    databaseByClient.set(client, database);
    let isBroken = false;
    try {
      return await database.transaction(operation, options);
    } catch (error) {
      isBroken = isDatabaseUnavailable(error);
      throw error;
    } finally {
      client.release(isBroken);
    }
  };
}

export function createDatabase(
  databaseUrl: string,
  logger: FastifyBaseLogger,
  {hasTimeouts = true} = {},
) {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: 10_000,
    keepAlive: true,
    ...(hasTimeouts && timeouts),
  });
  // Without these listeners a dropped connection, idle or in use, terminates the process.
  const logConnectionError = (err: Error) => logger.warn({err}, 'PostgreSQL connection lost');
  pool.on('error', logConnectionError);
  pool.on('connect', client => client.on('error', logConnectionError));

  const database = drizzle({client: pool, casing});
  database.transaction = createTransactionRunner(pool);
  return database;
}

export type Database = ReturnType<typeof createDatabase>;
export type Transaction = Parameters<Parameters<Database['transaction']>[0]>[0];
/** A database or an open transaction. */
export type Executor = PgDatabase<NodePgQueryResultHKT>;

/** Throws an error that names DATABASE_URL when PostgreSQL is unreachable or refuses the login. */
export async function checkConnection(database: Database): Promise<void> {
  await database.$client.query('select 1').catch(error => {
    throw new DatabaseConnectionError(error);
  });
}

/** Returns the row of a statement that always yields one, such as INSERT ... RETURNING. */
export function getOnlyRow<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined) throw new Error('Expected 1 row, received 0.');
  return row;
}
