import {fileURLToPath} from 'node:url';
import {readMigrationFiles} from 'drizzle-orm/migrator';
import {drizzle} from 'drizzle-orm/node-postgres';
import {migrate} from 'drizzle-orm/node-postgres/migrator';
import {runMigrations} from 'graphile-worker';
import pg from 'pg';
import {createLogger} from '../logger.ts';
import {checkConnection, createDatabase, type Database} from './client.ts';

const UNDEFINED_TABLE = '42P01';
const defaultMigrationsDirectory = fileURLToPath(new URL('../../migrations', import.meta.url));

/** Concurrent calls run one after the other, and no statement has a time limit. */
export async function migrateDatabase(
  databaseUrl: string,
  migrationsDirectory = defaultMigrationsDirectory,
): Promise<void> {
  const database = createDatabase(databaseUrl, createLogger('warn'), {hasTimeouts: false});
  await checkConnection(database);
  const client = await database.$client.connect();
  try {
    await client.query(`select pg_advisory_lock(hashtext('kabidhi_migrations'))`);
    // A migration that waits for a table lock blocks every later query on that table.
    await client.query(`set lock_timeout = '10s'`);
    await runMigrations({pgPool: database.$client});
    await migrate(drizzle({client}), {migrationsFolder: migrationsDirectory});
  } finally {
    client.release();
    await database.$client.end();
  }
}

async function getLatestMigrationTime(database: Database): Promise<number> {
  try {
    const {rows} = await database.$client.query<{time: string | null}>(
      'select max(created_at) as time from drizzle.__drizzle_migrations',
    );
    return Number(rows[0]?.time);
  } catch (error) {
    if (error instanceof pg.DatabaseError && error.code === UNDEFINED_TABLE) return 0;
    throw error;
  }
}

/** Accepts a newer schema, so that the previous release can restart during a deployment. */
export async function assertMigrated(database: Database): Promise<void> {
  const latestTime = await getLatestMigrationTime(database);
  const migrations = readMigrationFiles({migrationsFolder: defaultMigrationsDirectory});
  if (migrations.some(({folderMillis}) => folderMillis > latestTime)) {
    throw new Error('The database at DATABASE_URL has pending migrations. Run `npm run migrate`.');
  }
}
