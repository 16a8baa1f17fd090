import {randomUUID} from 'node:crypto';
import {mkdir, mkdtemp, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {afterEach, beforeEach, expect, inject, onTestFinished, test} from 'vitest';
import {
  createDatabaseIfMissing,
  dropDatabase,
  replaceDatabaseName,
} from '../../dev/databaseAdmin.ts';
import {createLogger} from '../logger.ts';
import {createDatabase} from './client.ts';
import {assertMigrated, migrateDatabase} from './migrate.ts';

let databaseUrl;
let database;

beforeEach(async () => {
  const name = `kabidhi_test_${randomUUID().slice(0, 8)}`;
  databaseUrl = replaceDatabaseName(inject('templateUrl'), name);
  await createDatabaseIfMissing(databaseUrl);
  database = createDatabase(databaseUrl, createLogger('silent'));
});

afterEach(async () => {
  await database.$client.end();
  await dropDatabase(databaseUrl);
});

async function migrateWithStatement(statement) {
  const directory = await mkdtemp(join(tmpdir(), 'kabidhi-migrations-'));
  onTestFinished(() => rm(directory, {recursive: true}));
  await mkdir(join(directory, 'meta'));
  const journal = {entries: [{tag: 'first', when: 1}]};
  await writeFile(join(directory, 'meta/_journal.json'), JSON.stringify(journal));
  await writeFile(join(directory, 'first.sql'), statement);
  await migrateDatabase(databaseUrl, directory);
}

test('an empty database is refused with the command to run', async () => {
  await expect(assertMigrated(database)).rejects.toThrow('Run `npm run migrate`.');
});

test('the database of an earlier release is refused', async () => {
  await migrateWithStatement('select 1');

  await expect(assertMigrated(database)).rejects.toThrow('has pending migrations');
});

test('three concurrent runs all succeed', async () => {
  await Promise.all([1, 2, 3].map(() => migrateDatabase(databaseUrl)));

  await expect(assertMigrated(database)).resolves.toBeUndefined();
});

test('a migration has no statement timeout', async () => {
  await migrateWithStatement(`create table seen as select current_setting('statement_timeout')`);

  const {rows} = await database.$client.query('table seen');
  expect(rows).toEqual([{current_setting: '0'}]);
});
