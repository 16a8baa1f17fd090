import './production/environment.ts';
import {databaseSchema} from './config.ts';
import {migrateDatabase} from './db/migrate.ts';
import {readSettings} from './lib/settings.ts';
import {runCommand} from './production/runCommand.ts';

await runCommand(async () => {
  await migrateDatabase(readSettings(databaseSchema, process.env).DATABASE_URL);
  process.stdout.write('The database is up to date.\n');
});
