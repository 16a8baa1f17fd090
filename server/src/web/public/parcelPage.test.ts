import {beforeEach, expect, test} from 'vitest';
import {deleteAccount} from '../../../test/support/accountDeletion.ts';
import {
  confirmCarrierChange,
  confirmCollection,
  confirmPickup,
  startHandover,
} from '../../../test/support/handover.ts';
import {readText} from '../../../test/support/html.ts';
import {registerParcel} from '../../../test/support/parcels.ts';
import {createTestServer} from '../../../test/support/testServer.ts';

const server = await createTestServer();
let seller;
let parcel;

beforeEach(async () => {
  seller = await server.createSeller({handle: 'neema-fashion'});
  parcel = await registerParcel(seller, {buyerName: 'Asha', office: 'Nyegezi'});
});

async function getPage(query = '') {
  return server.anonymous.get(`/p/${parcel.code}${query}`);
}

async function deliverDamaged() {
  await confirmPickup(server, seller, parcel, {waybillNumber: 'WB-77120'});
  server.clock.advance(26 * 3600);
  return confirmCollection(server, seller, parcel, {condition: 'damaged', note: 'Torn sole'});
}

test('a registered parcel says that it has not been handed over', async () => {
  expect(readText((await getPage()).body)).toContain(
    `${parcel.code} To Mwanza Registered This parcel has not been handed over yet.`,
  );
});

test('a damaged delivery shows its status, chain and events in local time, newest first', async () => {
  await deliverDamaged();

  const text = readText((await getPage()).body);

  expect(text).toContain('Delivered – damaged Both handovers were confirmed by SMS PIN.');
  expect(text).toContain('Seller 10 Jan Carrier 10 Jan Buyer 11 Jan');
  expect(text).toContain(
    'Buyer collected, damaged 12:00 11 Jan 2027 Carrier confirmed pickup 10:00 10 Jan 2027 Registered 10:00 10 Jan 2027',
  );
});

test('the page holds no phone number, photo, description or event data', async () => {
  const {events} = await deliverDamaged();

  const {body} = await getPage();

  expect(body).not.toMatch(/•••|<img|Asha|Nyegezi|Running shoes|145,000|WB-77120|Torn sole/);
  // The random code can contain the same digits as a phone's prefix.
  expect(readText(body).replaceAll(parcel.code, '')).not.toMatch(/754|713|\+255/);
  for (const key of events.flatMap(({photoKeys}) => photoKeys)) expect(body).not.toContain(key);
});

test('consecutive wrong PINs fold into one row', async () => {
  const handover = await startHandover(server, seller, parcel);
  await handover.confirmWrong();
  await handover.confirmWrong();

  expect(readText((await getPage()).body)).toContain('2 wrong PINs');
});

test('a failed delivery shows the broken link and the last holder', async () => {
  await confirmPickup(server, seller, parcel);
  await seller.post(`/parcels/${parcel.id}/eta`, {etaDate: '2027-01-10'});
  server.clock.set('2027-01-11T07:00:00Z');
  await seller.post(`/parcels/${parcel.id}/no-show`, {reason: 'buyer_absent'});

  const {body} = await getPage();

  expect(readText(body)).toContain('Failed It was last confirmed with the carrier.');
  expect(body.match(/aria-label="Handover [^"]+"/g)).toEqual([
    'aria-label="Handover confirmed"',
    'aria-label="Handover did not happen"',
  ]);
});

test('the page is in Swahili on request', async () => {
  const {body} = await getPage('?lang=sw');

  expect(body).toContain('<html lang="sw">');
  expect(readText(body)).toContain('Mzigo huu bado haujakabidhiwa.');
});

test('the page is noindex', async () => {
  expect((await getPage()).body).toContain('<meta name="robots" content="noindex"/>');
});

test('the page has no script, and its policy allows none', async () => {
  const {body, headers} = await getPage();

  expect(body).not.toContain('<script');
  expect(headers['content-security-policy']).toMatch(/^default-src 'none'; style-src 'sha256-/);
});

test('the page is at most 14 kB compressed', async () => {
  await deliverDamaged();

  const response = await server.app.inject({
    url: `/p/${parcel.code}?lang=sw`,
    headers: {'accept-encoding': 'gzip'},
  });

  expect(response.headers['content-encoding']).toBe('gzip');
  expect(response.rawPayload.length).toBeLessThanOrEqual(14_000);
});

test('a photo that no reviewer released is not found', async () => {
  const response = await server.anonymous.get(`/p/${parcel.code}/photos/${parcel.photoKeys[0]}`);

  expect(response.status).toBe(404);
});

test('a deleted parcel is not found', async () => {
  await seller.delete(`/parcels/${parcel.id}`);

  expect((await getPage()).status).toBe(404);
});

test("a deleted account's delivered parcel opens without its seller", async () => {
  await deliverDamaged();
  await deleteAccount(server, seller);

  const {body} = await getPage();

  expect(readText(body)).toMatch(/Delivered – damaged.*The seller has closed their account\./);
  expect(body).not.toContain('neema');
});

test('the chain shows each carrier', async () => {
  await confirmPickup(server, seller, parcel);
  await seller.post(`/parcels/${parcel.id}/carrier`, {carrierPhone: '0688 000 014'});
  await confirmCarrierChange(server, seller, parcel);

  expect(readText((await getPage()).body)).toContain(
    'Seller 10 Jan Carrier 1 10 Jan Carrier 2 10 Jan Buyer Not yet',
  );
});

test('during a dispute, the page still links to a prefilled problem report', async () => {
  await seller.post(`/parcels/${parcel.id}/disputes`, {reason: 'The bus is late'});

  expect((await getPage()).body).toContain(`href="sms:15055?body=PROBLEM%20${parcel.code}%20"`);
});
