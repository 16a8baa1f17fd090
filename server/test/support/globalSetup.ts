import {randomUUID} from 'node:crypto';
import {
  createDatabaseIfMissing,
  dropDatabase,
  replaceDatabaseName,
} from '../../dev/databaseAdmin.ts';
import {devEnvironment} from '../../dev/devConfig.ts';
import {createDatabase} from '../../src/db/client.ts';
import {migrateDatabase} from '../../src/db/migrate.ts';
import {createLogger} from '../../src/logger.ts';

/** Migrates one template database, which each test file copies. */
export default async function createTemplateDatabase({provide}) {
  const templateUrl = replaceDatabaseName(
    process.env.DATABASE_URL ?? devEnvironment.DATABASE_URL,
    `kabidhi_template_${randomUUID().slice(0, 8)}`,
  );
  await createDatabaseIfMissing(templateUrl);
  const database = createDatabase(templateUrl, createLogger('warn'));
  await migrateDatabase(database);
  await database.$client.end();
  provide('templateUrl', templateUrl);
  return () => dropDatabase(templateUrl);
}
