import './production/environment.ts';
import {createInterface} from 'node:readline';
import {databaseSchema} from './config.ts';
import {checkConnection, createDatabase} from './db/client.ts';
import {assertMigrated} from './db/migrate.ts';
import {readSettings} from './lib/settings.ts';
import {systemClock} from './lib/time.ts';
import {createLogger} from './logger.ts';
import {runStaffCommand} from './modules/staff/staffCommand.ts';
import {runCommand} from './production/runCommand.ts';

/** Reads one line. Without an output stream, a terminal does not echo it. */
async function readPassword(): Promise<string> {
  const lines = createInterface({input: process.stdin, terminal: process.stdin.isTTY});
  process.stderr.write('Password: ');
  const {value} = await lines[Symbol.asyncIterator]().next();
  lines.close();
  process.stderr.write('\n');
  return value ?? '';
}

await runCommand(async () => {
  const {DATABASE_URL} = readSettings(databaseSchema, process.env);
  const database = createDatabase(DATABASE_URL, createLogger('warn'));
  await checkConnection(database);
  await assertMigrated(database);
  const dependencies = {database, clock: systemClock};
  const output = await runStaffCommand(dependencies, process.argv.slice(2), readPassword);
  process.stdout.write(`${output}\n`);
  await database.$client.end();
});
