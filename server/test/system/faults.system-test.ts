import {readFile} from 'node:fs/promises';
import {afterAll, beforeAll, expect, test} from 'vitest';
import {createSeller} from '../../dev/createSeller.ts';
import {createDevDependencies} from '../../dev/devDependencies.ts';
import {COUNTER_MISMATCH_QUERY} from '../../dev/production/counterMismatches.ts';
import {waitUntil} from '../../dev/production/waitUntil.ts';
import {loadConfig} from '../../src/config.ts';
import {migrateDatabase} from '../../src/db/migrate.ts';
import {startHandoverLoad} from './handoverLoad.ts';
import {startSystemResources} from './systemResources.ts';

const SELLER_COUNT = 100;
const KILL_COUNT = 6;
const SMS_DEADLINE_MS = 240_000;

const {cluster, smsGateway, environment, logPath, serverUrls, startServer} =
  await startSystemResources();
const dependencies = createDevDependencies({
  config: loadConfig({...environment, LOG_LEVEL: 'silent'}),
  mediaDirectory: environment.MEDIA_DIRECTORY,
});
const pool = dependencies.database.$client;
const selectRows = async query => (await pool.query(query)).rows;
afterAll(() => pool.end());

let load;
let longRunningServer;
let lockedSmsPhone;

/** Kills the only running server while the gateway has not answered one of its queued SMS. */
async function killDuringSmsJob(server) {
  const heldMessages = smsGateway.startHolding();
  const {phone} = await waitUntil('an SMS job is running', () => heldMessages[0]);
  await server.stop('SIGKILL');
  smsGateway.stopHolding();
  return phone;
}

/** Lets running SMS jobs finish during the outage, so that the worker cannot store their results. */
async function restartPostgres() {
  const heldMessages = smsGateway.startHolding();
  await waitUntil('an SMS job is running', () => heldMessages[0]);
  await cluster.stop('immediate');
  smsGateway.stopHolding();
  heldMessages.forEach(({accept}) => accept());
  await load.waitForIncrease('unavailable', 200).finally(cluster.start);
}

beforeAll(async () => {
  await migrateDatabase(environment.DATABASE_URL);
  const sellerIds = [];
  while (sellerIds.length < SELLER_COUNT) {
    sellerIds.push((await createSeller(dependencies, {plan: 'business'})).id);
  }

  const firstServer = await startServer(1);
  load = await startHandoverLoad({serverUrls, smsGateway, sellerIds});
  lockedSmsPhone = await killDuringSmsJob(firstServer);
  longRunningServer = await startServer(2);
  for (let killNumber = 2; killNumber <= KILL_COUNT; killNumber++) {
    const restartedServer = await startServer(1);
    await load.waitForIncrease('acknowledged', 40);
    if (killNumber === KILL_COUNT / 2) await restartPostgres();
    await load.waitForIncrease('acknowledged', 20);
    await restartedServer.stop('SIGKILL');
  }
  await load.stop();

  // Only the process that was running during the outage is left to send these.
  const isQueueEmpty = async () => (await selectRows('select from queued_sms')).length === 0;
  await waitUntil('every queued SMS is sent', isQueueEmpty, SMS_DEADLINE_MS);
  console.info(load.counts);
});

test('the process that was never killed outlives the PostgreSQL restart', async () => {
  expect((await fetch(`${longRunningServer.url}/health`)).status).toBe(200);
});

test('every acknowledged registration and handover is stored exactly once', async () => {
  const storedParcels = await selectRows(`
    select parcels.id, buyer_phone as "buyerPhone",
      array_agg(type::text order by events.id) as "eventTypes"
    from parcels left join events on parcel_id = parcels.id and type <> 'sms_failed'
    group by parcels.id`);

  const indexById = parcels => Object.fromEntries(parcels.map(parcel => [parcel.id, parcel]));
  expect(storedParcels.length).toBeGreaterThan(100);
  expect(indexById(storedParcels)).toEqual(indexById(load.acknowledgedParcels));
});

test("every seller's counters equal the events", async () => {
  expect(await selectRows(COUNTER_MISMATCH_QUERY)).toEqual([]);
});

test('the buyer gets the SMS of every handover at least once', () => {
  const expectedTexts = {
    pickup_confirmed: 'has handed your parcel',
    collection_confirmed: 'has recorded that you received',
  };

  for (const {buyerPhone, eventTypes} of load.acknowledgedParcels) {
    for (const type of eventTypes.slice(1)) {
      expect(smsGateway.listTexts(buyerPhone).join(), buyerPhone).toContain(expectedTexts[type]);
    }
  }
});

test('an SMS is sent although the killed process still holds the lock of its job', async () => {
  const lockedJobs = await selectRows(`
    select from graphile_worker.jobs where task_identifier = 'deliver_sms' and locked_at is not null`);

  expect(lockedJobs.length).toBeGreaterThan(0);
  expect(smsGateway.listTexts(lockedSmsPhone).join()).toContain('has handed your parcel');
});

test('the log is JSON lines without a phone number or a parcel description', async () => {
  const log = await readFile(logPath, 'utf8');

  expect(log.split('\n').filter(line => line && !line.startsWith('{"level":'))).toEqual([]);
  // The last group of a random UUID can also be 12 digits that start with 255.
  expect(log).not.toMatch(/(?<![\w-])255[67]\d{8}\b|Running shoes|Checked at the office/);
});
