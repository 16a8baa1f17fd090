import {randomUUID} from 'node:crypto';
import {readdir} from 'node:fs/promises';
import {beforeEach, describe, expect, test} from 'vitest';
import {releasePhoto} from '../src/modules/disputes/releasedPhotos.ts';
import {findSellerVerification} from '../src/modules/verification/verificationQueries.ts';
import {deleteAccount} from './support/accountDeletion.ts';
import {closeParcelDispute, reportProblem, reviewDispute} from './support/disputes.ts';
import {
  confirmCarrierChange,
  confirmCollection,
  confirmPickup,
  sendPin,
} from './support/handover.ts';
import {createPhoto, registerParcel} from './support/parcels.ts';
import {signInReviewer} from './support/staff.ts';
import {createTestServer} from './support/testServer.ts';
import {submitVerification} from './support/verification.ts';

const PHONES = {
  seller: '+255712000001',
  buyer: '+255754000002',
  correctedBuyer: '+255754000003',
  carrier: '+255713000004',
  secondCarrier: '+255713000005',
  payer: '+255765000006',
};
/** A text written below, each of which starts with "private", one of PHONES, or a masked phone. */
const PERSONAL_DATA = /private[ -]\w+|\+2557\d\d00000[1-6]|\d{4} ••• \d{3}/g;

const server = await createTestServer();
let seller;

beforeEach(async () => {
  seller = await server.createSeller({
    plan: 'business',
    phone: PHONES.seller,
    handle: 'private-handle',
    displayName: 'private name',
  });
});

async function postSuccessfully(url, body) {
  expect(await seller.post(url, body)).toMatchObject({status: 200});
}

function registerPrivateParcel() {
  return registerParcel(seller, {
    description: 'private description',
    buyerPhone: PHONES.buyer,
    buyerName: 'private buyer',
    carrierPhone: PHONES.carrier,
    carrierName: 'private carrier',
    office: 'private office',
  });
}

async function createDeliveredParcel() {
  const parcel = await registerPrivateParcel();
  const url = `/parcels/${parcel.id}`;
  await confirmPickup(server, seller, parcel, {waybillNumber: 'private waybill'});
  await postSuccessfully(`${url}/office`, {office: 'private depot'});
  await postSuccessfully(`${url}/buyer-phone`, {buyerPhone: PHONES.correctedBuyer});
  await postSuccessfully(`${url}/carrier`, {carrierPhone: PHONES.secondCarrier});
  await confirmCarrierChange(server, seller, parcel);
  await confirmCollection(server, seller, parcel, {condition: 'damaged', note: 'private damage'});
  await reportProblem(server, PHONES.buyer, `TATIZO ${parcel.code} private complaint`);
  await closeParcelDispute(server, parcel, {note: 'private finding'});
}

/** Leaves a challenge, a cancellation request and undelivered SMS. */
async function createOpenParcel() {
  const parcel = await confirmPickup(server, seller, await registerPrivateParcel());
  await sendPin(seller, parcel, 'collection');
  await postSuccessfully(`/parcels/${parcel.id}/cancel-request`);
}

/** Writes audit entries about the seller. */
async function rejectInConsole() {
  const reviewer = await signInReviewer(server);
  const {id, selfieKey} = await findSellerVerification(server.database, seller.id);
  await reviewer.get(`/staff/verifications/${id}`);
  await reviewer.get(`/staff/images/${selfieKey}/photo`);
  await reviewer.post(`/staff/verifications/${id}/reject`, {reason: 'private reason'});
}

async function createDataInEveryTable() {
  await createDeliveredParcel();
  await createOpenParcel();
  await registerPrivateParcel();
  await createPhoto(seller);
  await submitVerification(seller);
  await rejectInConsole();
  await postSuccessfully('/plans/pay', {plan: 'business', payerPhone: PHONES.payer});
  await postSuccessfully('/api-keys', {id: randomUUID(), name: 'private key'});
  await server.anonymous.post('/auth/code', {phone: PHONES.seller});
  await server.anonymous.post('/auth/verify', {
    phone: PHONES.seller,
    code: server.readOtp(PHONES.seller),
  });
}

/** Returns the personal data in every table of every schema, by table name. */
async function findPersonalData() {
  const pool = server.database.$client;
  const {rows: tables} = await pool.query(
    `select format('%I.%I', schemaname, tablename) as name from pg_tables
     where schemaname not in ('pg_catalog', 'information_schema')`,
  );
  const matchesByTable = {};
  for (const {name} of tables) {
    const {rows} = await pool.query(`select string_agg(t::text, ' ') as text from ${name} t`);
    const matches = rows[0].text?.match(PERSONAL_DATA);
    if (matches) matchesByTable[name] = [...new Set(matches)];
  }
  return matchesByTable;
}

async function listStoredPhotoKeys() {
  await server.runPeriodicOperations();
  const paths = await readdir(server.mediaDirectory, {recursive: true});
  return [...new Set(paths.flatMap(path => path.match(/[\da-f-]{36}/) ?? []))];
}

test('no table and no stored file holds personal data after deletion', async () => {
  await createDataInEveryTable();
  expect(Object.keys(await findPersonalData()).toSorted()).toEqual([
    'public.api_keys',
    'public.cancel_requests',
    'public.contacts',
    'public.events',
    'public.former_carriers',
    'public.parcels',
    'public.pin_challenges',
    'public.queued_sms',
    'public.sellers',
    'public.subscriptions',
    'public.verifications',
  ]);

  await deleteAccount(server, seller);

  expect(await findPersonalData()).toEqual({});
  expect(await listStoredPhotoKeys()).toEqual([]);
});

describe('an open dispute', () => {
  let parcel;

  beforeEach(async () => {
    parcel = await registerPrivateParcel();
    await reportProblem(server, PHONES.buyer, `TATIZO ${parcel.code} private complaint`);
    await reportProblem(server, PHONES.carrier, `TATIZO ${parcel.code} private answer`);
    await reviewDispute(server, parcel, releasePhoto, {key: parcel.photoKeys[0]});
    await deleteAccount(server, seller);
  });

  test("keeps only its photos and its reporters' phones", async () => {
    expect(await findPersonalData()).toEqual({
      'public.dispute_reporters': [PHONES.buyer, PHONES.carrier],
    });
    expect(await listStoredPhotoKeys()).toEqual(parcel.photoKeys);
  });

  test('still opens in the console, with its photo', async () => {
    const reviewer = await signInReviewer(server);

    const page = await reviewer.get(`/staff/parcels/${parcel.code}`);

    expect(page.body).toContain(`/staff/images/${parcel.photoKeys[0]}`);
  });

  test('sends its outcome to the opener', async () => {
    await closeParcelDispute(server, parcel);
    await server.deliverQueuedSms();

    expect(server.listSms(PHONES.buyer).at(-1)).toContain('Outcome: the parcel was damaged');
  });

  test('loses what it kept when it closes', async () => {
    await closeParcelDispute(server, parcel, {note: 'private finding'});
    await server.deliverQueuedSms();

    expect(await findPersonalData()).toEqual({});
    expect(await listStoredPhotoKeys()).toEqual([]);
    expect((await server.anonymous.get(`/p/${parcel.code}`)).status).toBe(404);
  });
});
