import {randomUUID} from 'node:crypto';
import {
  createDatabaseIfMissing,
  dropDatabase,
  replaceDatabaseName,
} from '../../dev/databaseAdmin.ts';
import {devEnvironment} from '../../dev/devConfig.ts';
import {migrateDatabase} from '../../src/db/migrate.ts';

/** Migrates one template database, which each test file copies. */
export default async function createTemplateDatabase({provide}) {
  const templateUrl = replaceDatabaseName(
    process.env.DATABASE_URL ?? devEnvironment.DATABASE_URL,
    `kabidhi_template_${randomUUID().slice(0, 8)}`,
  );
  await createDatabaseIfMissing(templateUrl);
  await migrateDatabase(templateUrl);
  provide('templateUrl', templateUrl);
  return () => dropDatabase(templateUrl);
}
