import pg from 'pg';
import {checkConnection, createDatabase} from '../src/db/client.ts';
import {createLogger} from '../src/logger.ts';

export function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

async function withMaintenancePool(
  databaseUrl: string,
  operation: (pool: pg.Pool) => Promise<unknown>,
) {
  const database = createDatabase(
    replaceDatabaseName(databaseUrl, 'postgres'),
    createLogger('warn'),
    {hasTimeouts: false},
  );
  try {
    await checkConnection(database);
    await operation(database.$client);
  } finally {
    await database.$client.end();
  }
}

export function createDatabaseIfMissing(databaseUrl: string, templateName = 'template1') {
  const name = getDatabaseName(databaseUrl);
  return withMaintenancePool(databaseUrl, async pool => {
    const {rowCount} = await pool.query('select from pg_database where datname = $1', [name]);
    if (rowCount) return;
    await pool.query(
      `create database ${pg.escapeIdentifier(name)} template ${pg.escapeIdentifier(templateName)}`,
    );
  });
}

export function dropDatabase(databaseUrl: string) {
  const name = pg.escapeIdentifier(getDatabaseName(databaseUrl));
  return withMaintenancePool(databaseUrl, pool =>
    pool.query(`drop database if exists ${name} with (force)`),
  );
}
