import {beforeEach, expect, test} from 'vitest';
import {reportProblem} from '../../../../test/support/disputes.ts';
import {confirmPickup} from '../../../../test/support/handover.ts';
import {BUYER_PHONE, getParcel, registerParcel} from '../../../../test/support/parcels.ts';
import {listAuditActions, signInReviewer} from '../../../../test/support/staff.ts';
import {createTestServer} from '../../../../test/support/testServer.ts';
import {findOpenDispute} from '../../../modules/disputes/disputeQueries.ts';

const server = await createTestServer();
let reviewer;
let seller;
let parcel;
let disputePath;
let goodsKey;
let pickupKey;

beforeEach(async () => {
  reviewer = await signInReviewer(server);
  seller = await server.createSeller({handle: 'neema-fashion'});
  parcel = await confirmPickup(server, seller, await registerParcel(seller));
  [goodsKey, pickupKey] = parcel.events.flatMap(({photoKeys}) => photoKeys);
  await reportProblem(server, BUYER_PHONE, `PROBLEM ${parcel.code} It never came`);
  disputePath = `/staff/disputes/${(await findOpenDispute(server.database, parcel.id)).id}`;
});

async function getPublicPhotoStatus(key, code = parcel.code) {
  return (await server.anonymous.get(`/p/${code}/photos/${key}`)).status;
}

function closeDispute(fields = {outcome: 'not_delivered', note: 'No collection is on record.'}) {
  return reviewer.post(`${disputePath}/close`, fields);
}

test('the queue lists an open dispute with its waiting time', async () => {
  server.clock.advance(25 * 60);

  expect((await reviewer.get('/staff/disputes')).text).toContain(
    `${parcel.code} TSh 145,000 In transit @neema-fashion Buyer 25 min`,
  );
});

test("the parcel's page shows the opener, the report and every photo", async () => {
  const {text, body} = await reviewer.get(`/staff/parcels/${parcel.code}`);

  expect(text).toContain('Dispute opened by the buyer');
  expect(text).toContain('Reports from: buyer 0754 111 218.');
  expect(text).toContain('It never came');
  expect(body.match(/(?<=<img src="\/staff\/images\/)[\w-]+/g)).toEqual([pickupKey, goodsKey]);
});

test("a photo's page warns before the release", async () => {
  const {text} = await reviewer.get(`/staff/parcels/${parcel.code}/photos/${pickupKey}`);

  expect(text).toContain('Releasing makes this photo public.');
});

test('only the released photo is public', async () => {
  await reviewer.post(`${disputePath}/photos/${pickupKey}/release`);

  const {body} = await server.anonymous.get(`/p/${parcel.code}`);

  expect(body.match(/(?<=<img src=")[^"]+/g)).toEqual([`/p/${parcel.code}/photos/${pickupKey}`]);
  expect(await getPublicPhotoStatus(pickupKey)).toBe(200);
  expect(await getPublicPhotoStatus(goodsKey)).toBe(404);
});

test("a released photo does not open under another parcel's code", async () => {
  const otherParcel = await registerParcel(seller);
  await reviewer.post(`${disputePath}/photos/${pickupKey}/release`);

  expect(await getPublicPhotoStatus(pickupKey, otherParcel.code)).toBe(404);
});

test('a withdrawn photo is private again', async () => {
  await reviewer.post(`${disputePath}/photos/${pickupKey}/release`);

  await reviewer.post(`${disputePath}/photos/${pickupKey}/withdraw`);

  expect(await getPublicPhotoStatus(pickupKey)).toBe(404);
  expect(await listAuditActions(server)).toEqual([
    'signed_in',
    'photo_released',
    'photo_withdrawn',
  ]);
});

test('closing records the outcome and makes released photos private', async () => {
  await reviewer.post(`${disputePath}/photos/${pickupKey}/release`);

  const {location} = await closeDispute();

  expect((await reviewer.get(location)).text).toMatch(/Dispute closed\..*No open disputes/);
  expect((await getParcel(seller, parcel)).events.at(-1).data).toEqual({
    outcome: 'not_delivered',
    note: 'No collection is on record.',
  });
  expect(await getPublicPhotoStatus(pickupKey)).toBe(404);
});

test('closing without an outcome keeps the typed note', async () => {
  const {status, text} = await closeDispute({note: 'Called the bus office.'});

  expect(status).toBe(422);
  expect(text).toMatch(/Choose an outcome\. Note Called the bus office\./);
});

test('closing without a note keeps the chosen outcome', async () => {
  const {text, body} = await closeDispute({outcome: 'settled', note: ' '});

  expect(text).toContain('Enter a note.');
  expect(body).toContain('value="settled" checked');
});

test('a second decision is refused and leaves no audit entry', async () => {
  await closeDispute();

  const {status, text} = await closeDispute({outcome: 'settled', note: 'Refunded.'});

  expect(status).toBe(409);
  expect(text).toContain('Already decided');
  expect(await listAuditActions(server)).toEqual(['signed_in', 'dispute_closed']);
});

test("a deleted account's open dispute still shows its photos and can be closed", async () => {
  await seller.post('/me/deletion-code', {});
  await seller.delete('/me', {code: server.readOtp(seller.phone)});

  const {text} = await reviewer.get(`/staff/parcels/${parcel.code}`);

  expect(text).toContain('The seller deleted their account');
  expect(await reviewer.get(`/staff/images/${pickupKey}/photo`)).toMatchObject({status: 200});
  expect(await closeDispute()).toMatchObject({location: '/staff/disputes?notice=closed'});
});
