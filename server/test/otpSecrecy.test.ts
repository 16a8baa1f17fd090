import {expect, test} from 'vitest';
import {sendPin, startHandover} from './support/handover.ts';
import {CARRIER_PHONE, getParcel, registerParcel} from './support/parcels.ts';
import {createTestServer} from './support/testServer.ts';

const OTP = '739154';
// Not inside a longer number or hash, where any six digits can occur by chance.
const OTP_PATTERN = /(?<![\w.])739154(?!\w)/;

const server = await createTestServer({generateOtp: () => OTP});

/** Every row of every table as JSON, the job queue included. */
async function dumpTables() {
  const pool = server.database.$client;
  const {rows: tables} = await pool.query(
    `select format('%I.%I', schemaname, tablename) as name from pg_tables
     where schemaname in ('public', 'graphile_worker')`,
  );
  const results = await Promise.all(tables.map(({name}) => pool.query(`select * from ${name}`)));
  return JSON.stringify(results.map(({rows}) => rows));
}

function expectNoOtp(tableDumps, responses) {
  expect(tableDumps.join('\n')).not.toMatch(OTP_PATTERN);
  expect(server.logLines.join('\n')).not.toMatch(OTP_PATTERN);
  expect(JSON.stringify(responses)).not.toMatch(OTP_PATTERN);
}

test('a PIN appears in its SMS and in no table, log line or response', async () => {
  const seller = await server.createSeller();
  const parcel = await registerParcel(seller);
  server.smsSender.failingPhones.add(CARRIER_PHONE);
  const responses = [await sendPin(seller, parcel)];
  server.smsSender.failingPhones.clear();
  const handover = await startHandover(server, seller, parcel);
  server.clock.advance(60);
  responses.push(await handover.resend(), await handover.confirm({photoKeys: []}));
  const dumpWhileActive = await dumpTables();
  responses.push(await handover.confirm(), await getParcel(seller, parcel));

  expect(server.listSms(CARRIER_PHONE)[0]).toMatch(OTP_PATTERN);
  expect(dumpWhileActive).toContain(handover.challengeId);
  expectNoOtp([dumpWhileActive, await dumpTables()], responses);
});

test('a sign-in code appears in its SMS and in no table, log line or response', async () => {
  const phone = '+255712345678';
  server.smsSender.failingPhones.add(phone);
  const responses = [await server.anonymous.post('/auth/code', {phone})];
  server.smsSender.failingPhones.clear();
  responses.push(await server.anonymous.post('/auth/code', {phone}));
  const dumpWhileActive = await dumpTables();
  responses.push(await server.anonymous.post('/auth/verify', {phone, code: OTP}));

  expect(server.listSms(phone)[0]).toMatch(OTP_PATTERN);
  expect(responses.at(-1).status).toBe(200);
  expectNoOtp([dumpWhileActive, await dumpTables()], responses);
});
