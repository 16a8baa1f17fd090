import {randomUUID} from 'node:crypto';
import {mkdtemp, readdir, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {runOnce} from 'graphile-worker';
import {afterAll, beforeEach, inject} from 'vitest';
import {createSeller} from '../../dev/createSeller.ts';
import {
  createDatabaseIfMissing,
  dropDatabase,
  getDatabaseName,
  replaceDatabaseName,
} from '../../dev/databaseAdmin.ts';
import {loadDevConfig} from '../../dev/devConfig.ts';
import {createDevDependencies} from '../../dev/devDependencies.ts';
import {buildApp} from '../../src/app.ts';
import {runPeriodicOperations} from '../../src/jobs/periodicOperations.ts';
import {createWorkerOptions} from '../../src/jobs/worker.ts';
import {signAccessToken} from '../../src/plugins/authentication.ts';
import {createApiClient} from './apiClient.ts';

/** 10:00 on Sunday 10 January 2027 in Dar es Salaam. The clock moves only when a test moves it. */
export const START_TIME = new Date('2027-01-10T07:00:00Z');

async function deleteAllRows(pool) {
  const {rows} = await pool.query(
    `select format('%I.%I', schemaname, tablename) as name from pg_tables
     where schemaname = 'public' or tablename = '_private_jobs'`,
  );
  // One statement, so that foreign keys are checked after all tables are empty.
  const deletions = rows.map(({name}, index) => `t${index} as (delete from ${name})`);
  await pool.query(`with ${deletions.join(', ')} select`);
}

async function deleteAllFiles(directory) {
  const names = await readdir(directory);
  await Promise.all(names.map(name => rm(join(directory, name), {recursive: true})));
}

/**
 * Builds the app on a database of its own. Call it once, at the top level of a test file. Each test
 * starts with empty tables, no media files, SMS or log lines, and the clock at START_TIME.
 */
export async function createTestServer({settings = {}, generateOtp = undefined} = {}) {
  const templateUrl = inject('templateUrl');
  const databaseUrl = replaceDatabaseName(templateUrl, `kabidhi_test_${randomUUID().slice(0, 8)}`);
  await createDatabaseIfMissing(databaseUrl, getDatabaseName(templateUrl));
  const mediaDirectory = await mkdtemp(join(tmpdir(), 'kabidhi-media-'));
  const logLines = [];
  const dependencies = createDevDependencies({
    config: loadDevConfig({
      DATABASE_URL: databaseUrl,
      PUBLIC_URL: 'https://kabidhi.example',
      LOG_LEVEL: 'debug',
      ...settings,
    }),
    mediaDirectory,
    generateOtp,
    baseClock: {now: () => START_TIME},
    logDestination: {write: line => logLines.push(line)},
  });
  const {database, smsSender, paymentGateway, clock} = dependencies;
  const app = await buildApp(dependencies);

  beforeEach(async () => {
    await deleteAllRows(database.$client);
    await deleteAllFiles(mediaDirectory);
    clock.set(START_TIME);
    smsSender.messages.length = 0;
    smsSender.failingPhones.clear();
    paymentGateway.pushes.length = 0;
    paymentGateway.statusOverrides.clear();
    logLines.length = 0;
  });

  afterAll(async () => {
    await app.close();
    await database.$client.end();
    await dropDatabase(databaseUrl);
    await rm(mediaDirectory, {recursive: true});
  });

  function listSms(phone) {
    return smsSender.messages.filter(message => message.phone === phone).map(({text}) => text);
  }

  return {
    ...dependencies,
    dependencies,
    app,
    logLines,
    mediaDirectory,
    anonymous: createApiClient(app),
    listSms,
    /** The latest PIN or one-time code that was sent to `phone`. */
    readOtp: phone =>
      listSms(phone)
        .flatMap(text => text.match(/(?<![\w-])\d{6}\b/) ?? [])
        .at(-1),
    deliverQueuedSms: () => runOnce(createWorkerOptions(dependencies)),
    runPeriodicOperations: () => runPeriodicOperations(dependencies),
    /** Returns the seller's id, phone and handle, with get, post, patch and delete as that seller. */
    async createSeller(options = {}) {
      const seller = await createSeller(dependencies, options);
      const accessToken = signAccessToken(app, seller.id);
      return {...seller, ...createApiClient(app, accessToken), accessToken, dependencies};
    },
  };
}
